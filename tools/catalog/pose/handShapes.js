// Each finger is [base, middle, tip] curl in degrees, index first; `spread` fans them, in degrees a finger.
// The thumb's three bones each point along [fingers, out of the palm, thumb side].
// A shape that `closes` starts open and curls only until it meets something; a finger that meets nothing
// goes back to its `idle` curl. One that `yields` straightens rather than sink into a thigh or a table.
// A pocketed hand is `hiddenFrom` so many metres past its knuckles.
// `aims` are ways that the whole hand may turn once the arm has settled, on the same axes as the thumb.
const THUMBS = {
  easy: [
    [0.76, 0.4, 0.5],
    [0.92, 0.34, 0.16],
    [0.96, 0.28, 0.04],
  ],
  flat: [
    [0.72, 0.16, 0.66],
    [0.88, 0.04, 0.44],
    [0.92, 0, 0.36],
  ],
  wide: [
    [0.55, 0.16, 0.8],
    [0.58, 0.04, 0.8],
    [0.5, -0.08, 0.86],
  ],
  up: [
    [0.45, 0.22, 0.85],
    [0.25, 0.1, 0.95],
    [0.05, 0, 1],
  ],
  across: [
    [0.62, 0.66, 0.32],
    [0.7, 0.55, -0.42],
    [0.35, 0.15, -0.9],
  ],
  beside: [
    [0.66, 0.48, 0.55],
    [0.85, 0.5, 0.08],
    [0.85, 0.45, -0.25],
  ],
  opposed: [
    [0.35, 0.72, 0.58],
    [0.35, 0.9, 0.22],
    [0.45, 0.88, 0.1],
  ],
  wrapped: [
    [0.55, 0.7, 0.42],
    [0.8, 0.58, -0.05],
    [0.9, 0.05, -0.4],
  ],
  pinching: [
    [0.6, 0.62, 0.48],
    [0.78, 0.6, 0.12],
    [0.85, 0.52, 0],
  ],
  low: [
    [0.45, 0.8, 0.35],
    [-0.1, 0.95, 0.1],
    [-0.35, 0.9, 0],
  ],
  crossing: [
    [0.86, 0.42, 0.28],
    [0.97, 0.25, 0],
    [0.94, -0.3, 0],
  ],
  lifted: [
    [0.82, -0.05, 0.55],
    [0.9, -0.3, 0.28],
    [0.95, -0.2, 0.15],
  ],
  cupping: [
    [0.4, 0.7, 0.58],
    [0.6, 0.68, 0.42],
    [0.85, 0.48, 0.2],
  ],
  hookedHigh: [
    [0.8, -0.1, 0.56],
    [0.86, -0.4, 0.28],
    [0.88, -0.42, 0.16],
  ],
  hooked: [
    [0.76, 0.36, 0.52],
    [0.92, 0.26, 0.26],
    [0.96, 0.2, 0.14],
  ],
  drawnBack: [
    [0.15, 0.8, 0.55],
    [-0.1, 0.98, 0.15],
    [0.35, 0.93, 0],
  ],
  alongside: [
    [0.86, 0.3, 0.4],
    [0.96, 0.26, 0.02],
    [0.96, 0.24, -0.12],
  ],
  level: [
    [0.78, 0, 0.62],
    [0.88, -0.16, 0.44],
    [0.96, -0.1, 0.26],
  ],
  resting: [
    [0.76, 0.3, 0.58],
    [0.88, 0.3, 0.36],
    [0.94, 0.3, 0.16],
  ],
  tucked: [
    [0.8, 0.55, 0.22],
    [0.9, 0.38, -0.2],
    [0.88, 0.25, -0.4],
  ],
  bracing: [
    [0.55, 0.68, 0.48],
    [0.75, 0.5, 0.42],
    [0.85, 0.25, 0.45],
  ],
  bracingWide: [
    [0.35, 0.7, 0.62],
    [0.4, 0.55, 0.72],
    [0.55, 0.3, 0.78],
  ],
  close: [
    [0.8, 0.22, 0.52],
    [0.96, 0.12, 0.18],
    [0.98, 0.05, 0.14],
  ],
};
const EASY = [
  [10, 18, 9],
  [16, 25, 12],
  [21, 30, 14],
  [25, 33, 16],
];
const STRAIGHT = [0, 3, 2];
const SHUT = [82, 98, 58];
const all = (curl) => [curl, curl, curl, curl];
const shape = (fingers, thumb, spread = 0, more = {}) => ({ fingers, thumb: THUMBS[thumb], spread, ...more });
const closing = (openThumb) => ({ closes: true, openThumb: THUMBS[openThumb] });

export const HAND_SHAPES = {
  relaxed: shape(EASY, "easy", -4.5, { yields: true }),
  soft: shape(
    [
      [3, 10, 6],
      [13, 18, 8],
      [17, 23, 10],
      [12, 24, 12],
    ],
    "easy",
    -1,
    { yields: true },
  ),
  open: shape(
    [
      [0, 5, 3],
      [3, 7, 4],
      [5, 9, 5],
      [4, 9, 5],
    ],
    "flat",
    5,
  ),
  flat: shape(all(STRAIGHT), "close", -4, { yields: true }),
  curl: shape(
    [
      [48, 72, 38],
      [58, 80, 42],
      [64, 84, 44],
      [68, 84, 44],
    ],
    "beside",
    -2,
  ),
  // Under a chin or jaw. The tips stay nearly straight, since hooked ones make a claw.
  propping: shape(
    [
      [54, 40, 12],
      [60, 44, 14],
      [62, 50, 16],
      [62, 54, 16],
    ],
    "tucked",
    -4,
  ),
  fist: shape(all(SHUT), "across", -1),
  point: shape([STRAIGHT, SHUT, SHUT, SHUT], "across"),
  peace: shape([STRAIGHT, STRAIGHT, SHUT, SHUT], "across", 0, { fan: [13, -10, 0, 0] }),
  thumbsUp: shape(all(SHUT), "up", -1),
  shaka: shape([SHUT, SHUT, SHUT, STRAIGHT], "up", 0, { fan: [0, 0, 0, -24] }),
  pinch: shape(
    [
      [40, 44, 20],
      [36, 50, 24],
      [38, 58, 28],
      [36, 60, 30],
    ],
    "pinching",
    -1,
  ),
  fingerHeart: shape([[66, 28, 4], SHUT, SHUT, SHUT], "crossing"),
  halfHeart: shape(all([30, 66, 42]), "low", -3),
  frame: shape([STRAIGHT, SHUT, SHUT, SHUT], "up"),
  pocket: shape(all([6, 4, 0]), "hooked", -3, {
    hiddenFrom: -0.012,
    aims: [[1, 0.1, 0]],
    openThumb: THUMBS.hookedHigh,
  }),
  // Lies on the ribs under the other elbow, where its fingers can be seen.
  buried: shape(all([20, 22, 10]), "tucked", -5, {
    yields: true,
    aims: [-0.35, -0.55, -0.8].flatMap((out) => [-0.25, -0.45, 0].map((aside) => [1, out, aside])),
  }),
  rest: shape(all([52, 52, 26]), "easy", -4, { ...closing("lifted"), idle: EASY }),
  draped: shape(all([62, 40, 18]), "resting", -6, { ...closing("level"), idle: EASY, fan: [0, 0, 0, -3] }),
  // The thumb never lifts here, since the chest is right behind it.
  folded: shape(all([62, 40, 18]), "alongside", -5, { closes: true, idle: EASY }),
  span: shape(all([40, 36, 18]), "resting", -3.5, { ...closing("level"), idle: EASY }),
  display: shape(
    [
      [44, 46, 22],
      [50, 56, 26],
      [56, 70, 34],
      [56, 76, 38],
    ],
    "pinching",
    -3,
    closing("cupping"),
  ),
  clasp: shape(all([52, 72, 40]), "beside", -2, closing("close")),
  grip: shape(all([72, 88, 50]), "wrapped", -3, closing("opposed")),
  // The thumb runs up the back of a bottle, since a wrapped one shows as a loose tip on the far side.
  presenting: shape(all([52, 58, 26]), "bracing", -4, closing("bracingWide")),
  wideGrip: shape(all([72, 88, 50]), "wrapped", -3, closing("drawnBack")),
  // Set rather than closed by touch, since opening fingers would catch on the load or on a thigh.
  carry: shape(
    [
      [54, 74, 46],
      [54, 78, 50],
      [46, 74, 48],
      [28, 60, 44],
    ],
    "wrapped",
    -2,
  ),
  // The index finger steadies the back, while the others and the thumb reach round opposite edges.
  phone: shape(all([50, 80, 55]), "pinching", -3, {
    ...closing("wide"),
    aims: [[1, 0, -0.16]],
    fan: [8, -8, -8, -8],
  }),
  edges: shape(all([50, 70, 40]), "beside", -3, closing("flat")),
};
