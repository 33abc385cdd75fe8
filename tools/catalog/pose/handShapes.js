// Each finger is [base, middle, tip] curl in degrees, index first; `spread` fans them, in degrees a finger.
// The thumb's three bones each point along [fingers, out of the palm, thumb side].
// A shape that `closes` starts open and curls only until it meets something.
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
    [0.62, 0.6, 0.45],
    [0.78, 0.58, -0.15],
    [0.42, 0.25, -0.85],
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
    [0.3, 0.75, 0.55],
    [0.1, 0.9, 0.35],
    [0.05, 0.95, 0.25],
  ],
};
const STRAIGHT = [0, 3, 2];
const SHUT = [82, 98, 58];
const all = (curl) => [curl, curl, curl, curl];
const shape = (fingers, thumb, spread = 0, more = {}) => ({ fingers, thumb: THUMBS[thumb], spread, ...more });
const closing = (openThumb) => ({ closes: true, openThumb: THUMBS[openThumb] });

export const HAND_SHAPES = {
  relaxed: shape(
    [
      [12, 20, 10],
      [18, 28, 14],
      [23, 34, 16],
      [27, 38, 18],
    ],
    "easy",
    -0.5,
  ),
  soft: shape(
    [
      [2, 10, 6],
      [9, 16, 8],
      [13, 20, 10],
      [10, 22, 12],
    ],
    "easy",
    2,
  ),
  open: shape(all([0, 5, 3]), "wide", 9),
  flat: shape(all(STRAIGHT), "flat", -0.5),
  curl: shape(
    [
      [48, 72, 38],
      [58, 80, 42],
      [64, 84, 44],
      [68, 84, 44],
    ],
    "beside",
  ),
  fist: shape(all(SHUT), "across", -1),
  point: shape([STRAIGHT, SHUT, SHUT, SHUT], "across"),
  peace: shape([STRAIGHT, STRAIGHT, SHUT, SHUT], "across", 0, { fan: [13, -10, 0, 0] }),
  thumbsUp: shape(all(SHUT), "up", -1),
  shaka: shape([SHUT, SHUT, SHUT, STRAIGHT], "up", 0, { fan: [0, 0, 0, -24] }),
  pinch: shape(
    [
      [36, 42, 20],
      [32, 44, 22],
      [34, 50, 24],
      [30, 50, 24],
    ],
    "pinching",
    2,
  ),
  fingerHeart: shape([[42, 30, 8], SHUT, SHUT, SHUT], "beside"),
  halfHeart: shape(all([22, 58, 42]), "low"),
  frame: shape([STRAIGHT, SHUT, SHUT, SHUT], "up"),
  pocket: shape(all([14, 4, 0]), "flat", -1, { isTucked: true }),
  rest: shape(
    [
      [26, 26, 14],
      [30, 30, 16],
      [32, 32, 16],
      [32, 32, 16],
    ],
    "easy",
    1.5,
    closing("flat"),
  ),
  clasp: shape(all([52, 72, 40]), "beside", 1, closing("wide")),
  grip: shape(all([72, 88, 50]), "wrapped", 1, closing("opposed")),
  edges: shape(all([50, 70, 40]), "beside", 3, closing("up")),
};
