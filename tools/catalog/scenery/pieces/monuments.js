// Invented landmarks, each one unit tall until it is placed.
import { darken, GLOW, mix, region } from "../../draw/color.js";
import { ball, box, cylinder, group, lathe, ring, rod, slab } from "../../mesh/shapes.js";
import { fract, times } from "./chance.js";
import { outsideOpening } from "./frontage.js";
import { CREAM, floodlit, IRON, LAMPLIGHT, shaded } from "./tones.js";

const GILT = 0xf0c058;
/** A square or round stage of a building with `count` arches a side, and its cornice. */
function arcade([foot, top], width, count, { stone, isNight }, { isRound, x = 0 } = {}) {
  const [height, bay] = [top - foot, ((isRound ? Math.PI : 0.92) * width) / count];
  const paint = (px, y, pz) => {
    const isFlank = Math.abs(px) > width / 2 - 0.0001;
    const along = isRound ? (Math.atan2(px, pz) * width) / 2 : isFlank ? pz : px;
    const outside = outsideOpening(
      (fract(along / bay + count / 2) - 0.5) * bay,
      y + height * 0.34,
      Math.min(bay * 0.26, 0.03),
      height * 0.66,
      true,
    );
    if (outside < 0) return region(isNight ? 0xffecb0 | GLOW : mix(stone, 0x40507c, 0.62), 1);
    if (outside < 0.006) return floodlit(CREAM, isNight);
    return floodlit(
      y > height / 2 - 0.018 || (isFlank && isNight)
        ? shaded(stone)
        : fract(y * 34) < 0.2
          ? darken(stone, 0.05)
          : stone,
      isNight,
    );
  };
  const solid = (side, tall, color, y) =>
    isRound
      ? cylinder(side / 2, tall, color, { at: [x, y, 0] })
      : box([side, tall, side], color, { at: [x, y, 0] });
  return [
    solid(width, height, paint, foot + height / 2),
    solid(width + 0.02, 0.014, floodlit(CREAM, isNight), top),
  ];
}

const DOME = [
  [1, 0],
  [1, 0.25],
  [0.9, 0.6],
  [0.68, 0.92],
  [0.38, 1.15],
  [0.1, 1.28],
  [0, 1.3],
];
const ONION = [
  [0.8, 0],
  [1.05, 0.25],
  [1.12, 0.55],
  [0.98, 0.88],
  [0.6, 1.2],
  [0.22, 1.5],
  [0, 1.9],
];
const SPIRE = [
  [1.1, 0],
  [0.7, 0.5],
  [0.3, 1.8],
  [0, 3],
];

function cupola(profile, at, radius, { roof, isNight }) {
  const ribs = (x, y, z) =>
    floodlit(fract(Math.atan2(x, z) * 2.55) < 0.16 ? mix(roof, CREAM, 0.6) : roof, isNight);
  const tip = profile.at(-1)[1];
  return group(
    [
      lathe(profile, ribs, { sides: 20 }),
      ball(0.11, GILT, { at: [0, tip + 0.05, 0], sides: 8 }),
      rod([0, tip, 0], [0, tip + 0.55, 0], 0.04, GILT, { top: 0, sides: 5 }),
    ],
    { at, scale: radius },
  );
}

export function clockFace(at, radius, isNight) {
  const dial = (x, y) => {
    const reach = Math.hypot(x, y);
    const isHand =
      (Math.abs(x + y * 1.4) < 0.11 && y > 0 && reach < 0.48) ||
      (Math.abs(x - y * 1.6) < 0.09 && y > 0 && reach < 0.7);
    return isHand || (reach > 0.74 && reach < 0.88 && fract((Math.atan2(x, y) * 6) / Math.PI + 0.1) < 0.2)
      ? IRON
      : isNight
        ? LAMPLIGHT
        : 0xfffaf0;
  };
  return group([ball(1, dial, { scale: [1, 1, 0.08] }), ring(1, 0.09, IRON)], { at, scale: radius });
}

const turrets = (style, profile, x, top) =>
  [-x, x].map((side) => [
    arcade([0, top * 0.6], 0.11, 1, style, { x: side }),
    arcade([top * 0.6, top], 0.09, 6, style, { isRound: true, x: side }),
    cupola(profile, [side, top, 0], 0.052, style),
  ]);

const DESIGNS = {
  basilica: (style) => [
    arcade([0, 0.22], 0.5, 5, style),
    arcade([0.22, 0.36], 0.4, 5, style),
    slab(
      [
        [-0.17, 0.23],
        [0.17, 0.23],
        [0, 0.32],
      ],
      0.04,
      floodlit(CREAM, style.isNight),
      { at: [0, 0, 0.25] },
    ),
    arcade([0.36, 0.54], 0.33, 14, style, { isRound: true }),
    cupola(DOME, [0, 0.54, 0], 0.17, style),
    arcade([0.74, 0.85], 0.07, 6, style, { isRound: true }),
    cupola(DOME, [0, 0.85, 0], 0.045, style),
    turrets(style, DOME, 0.31, 0.46),
  ],
  belfry: (style) => [
    arcade([0, 0.22], 0.2, 1, style),
    arcade([0.22, 0.44], 0.18, 2, style),
    box([0.19, 0.17, 0.19], floodlit(style.stone, style.isNight), { at: [0, 0.53, 0] }),
    clockFace([0, 0.53, 0.1], 0.06, style.isNight),
    arcade([0.61, 0.75], 0.17, 3, style),
    cupola(SPIRE, [0, 0.755, 0], 0.078, style),
    [-0.2, 0.2].map((x) => [
      arcade([0, 0.2], 0.2, 3, style, { x }),
      cylinder(0.15, 0.08, style.roof, { top: 0.04, sides: 4, turn: 45, at: [x, 0.245, 0] }),
    ]),
  ],
  palace: (style) => [
    arcade([0, 0.2], 0.52, 7, style),
    arcade([0.2, 0.42], 0.34, 3, style),
    arcade([0.42, 0.54], 0.25, 12, style, { isRound: true }),
    cupola(ONION, [0, 0.54, 0], 0.16, style),
    turrets(style, ONION, 0.33, 0.6),
  ],
  rotunda: (style) => [
    times(5, (i) =>
      arcade([i * 0.155, (i + 1) * 0.155], 0.44 - i * 0.075, 18 - i * 3, style, { isRound: true }),
    ),
    cupola(ONION, [0, 0.78, 0], 0.08, style),
  ],
};

/** `style` holds stone, roof and isNight. */
export const monument = (design, at, height, style) =>
  group(DESIGNS[design](style), { at, scale: height, turn: -8 });

export function lighthouse(at, height, color, isNight) {
  const parts = [
    cylinder(0.13, 0.72, (x, y) => (Math.floor(y * 7 + 4.5) % 2 ? color : CREAM), {
      top: 0.08,
      at: [0, 0.36, 0],
    }),
    cylinder(0.09, 0.04, IRON, { top: 0.125, at: [0, 0.73, 0] }),
    cylinder(
      0.062,
      0.12,
      (x, y, z) => (fract(Math.atan2(x, z) * 1.3) < 0.15 ? IRON : isNight ? LAMPLIGHT : 0xf8ecc0),
      { at: [0, 0.81, 0] },
    ),
    cupola(DOME, [0, 0.87, 0], 0.072, { roof: color }),
    slab(
      [
        [0.08, 0],
        [0.42, 0],
        [0.42, 0.13],
        [0.25, 0.24],
        [0.08, 0.13],
      ],
      0.14,
      (x, y) =>
        y > 0.2 - Math.abs(x - 0.25) * 0.65 ? color : Math.abs(x - 0.27) < 0.03 && y < 0.1 ? IRON : CREAM,
    ),
  ];
  return group(parts, { at, scale: height });
}

export function windmill(at, height, color) {
  const lattice = (x, y) => (fract(y * 22) < 0.25 || fract(x * 30) < 0.25 ? 0x8c6850 : CREAM);
  const sails = times(4, (i) =>
    group(
      slab(
        [
          [0, 0],
          [0.012, 0.08],
          [0.09, 0.08],
          [0.1, 0.42],
          [0, 0.42],
        ],
        0.005,
        lattice,
      ),
      { at: [0, 0.62, 0.17], turn: [0, 0, i * 90 + 32] },
    ),
  );
  const tower = (x, y) => (Math.abs(x) < 0.028 && (y < -0.17 || Math.abs(y) < 0.04) ? IRON : CREAM);
  return group(
    [
      cylinder(0.17, 0.58, tower, { top: 0.1, at: [0, 0.29, 0] }),
      lathe(DOME, color, { at: [0, 0.57, 0], scale: 0.12 }),
      sails,
    ],
    { at, scale: height },
  );
}
