import { darken } from "../../draw/color.js";
import { ball, box, group, lathe, ring, rod, slab } from "../../mesh/shapes.js";

const outlineOf = (half) => [...half, ...half.map(([x, y]) => [-x, y]).reverse()];
const SHOULDER = [
  [0.02, -0.13],
  [0.06, -0.08],
];
const CUTS = [
  [
    [0.17, -0.11],
    [0.16, -0.25],
    [0.12, -0.45],
    [0.27, -1.12],
  ],
  [
    [0.2, -0.12],
    [0.28, -0.66],
    [0.21, -0.68],
    [0.18, -0.34],
    [0.19, -0.78],
  ],
  [
    [0.2, -0.12],
    [0.3, -0.3],
    [0.22, -0.36],
    [0.18, -0.29],
    [0.19, -0.68],
  ],
  [
    [0.21, -0.12],
    [0.29, -0.7],
    [0.22, -0.72],
    [0.19, -0.4],
    [0.24, -1.05],
  ],
].map((side) => outlineOf([...SHOULDER, ...side]));

/** A dress, shirt, tee or coat on a hanger whose hook is at the origin. */
export const garment = (cut, paint, options) =>
  group(
    [
      slab(CUTS[cut % CUTS.length], 0.035, paint),
      slab(
        [
          [-0.18, -0.115],
          [0, -0.05],
          [0.18, -0.115],
          [0, -0.085],
        ],
        0.014,
        0xc99a68,
      ),
      rod([0, -0.06, 0], [0, 0.02, 0], 0.004, 0x8a8088, { sides: 5 }),
    ],
    options,
  );

export const foldedStack = (colors, options) =>
  group(
    colors.map((color, i) =>
      box([0.28, 0.05, 0.24], color, { at: [(i % 2) * 0.012, 0.025 + i * 0.05, 0], round: 0.022 }),
    ),
    options,
  );

export const handbag = (color, options) =>
  group(
    [
      slab(
        [
          [-0.13, 0],
          [0.13, 0],
          [0.105, 0.18],
          [-0.105, 0.18],
        ],
        0.09,
        color,
      ),
      box([0.21, 0.075, 0.098], darken(color, 0.14), { at: [0, 0.145, 0] }),
      ring(0.07, 0.007, darken(color, 0.25), { at: [0, 0.2, 0] }),
      ball(0.013, 0xe2bd6c, { at: [0, 0.11, 0.05], sides: 8 }),
    ],
    options,
  );

export const hat = (color, options) =>
  lathe(
    [
      [0.18, 0],
      [0.09, 0.015],
      [0.088, 0.045],
      [0.08, 0.1],
      [0, 0.11],
    ],
    (x, y) => (y > 0.015 && y < 0.045 ? 0x4a3840 : color),
    options,
  );
