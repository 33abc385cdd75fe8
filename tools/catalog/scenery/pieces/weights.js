import { darken, lighten, region } from "../../draw/color.js";
import { ball, cylinder, group, rod, tube } from "../../mesh/shapes.js";
import { bothSides, bulk, feltAs, pole, standing } from "./joinery.js";

export const IRON = 0x3c3e4c;
export const STEEL = 0xc3c7d0;

/** A weight plate facing along z. */
export function plate(radius, thickness, color, options) {
  const face = (x, y, z) => {
    const out = Math.sqrt(x * x + z * z) / radius;
    return out < 0.22 ? region(STEEL, 1) : out < 0.78 ? region(darken(color, 0.14), 2) : color;
  };
  return group(cylinder(radius, thickness, face, { turn: [90, 0, 0], sides: 28 }), options)[0];
}

/** A 2.2 m bar along x, with two plates a side. */
export const loadedBar = (y, z, color) => [
  pole([-1.1, y, z], [1.1, y, z], 0.015, STEEL),
  bothSides((side) => [
    rod([side * 0.67, y, z], [side * 1.1, y, z], 0.025, STEEL),
    feltAs(bulk([0.11, 0.4, 0.4], [side * 0.755, y, z]), [
      plate(0.225, 0.06, color, { at: [side * 0.73, y, z], turn: 90 }),
      plate(0.17, 0.045, IRON, { at: [side * 0.785, y, z], turn: 90 }),
    ]),
  ]),
];

/** A hexagonal dumbbell along z. */
export const dumbbell = (radius, color, options) =>
  group(
    [
      rod([0, 0, -0.08], [0, 0, 0.08], 0.015, STEEL, { sides: 6 }),
      bothSides((end) =>
        rod([0, 0, end * 0.07], [0, 0, end * (0.08 + radius * 1.2)], radius, color, { sides: 6 }),
      ),
    ],
    options,
  );

export const kettlebell = (color, options) =>
  group(
    [
      ball(0.1, color, { at: [0, 0.09, 0] }),
      tube(
        [
          [-0.06, 0.15, 0],
          [-0.075, 0.25, 0],
          [0.075, 0.25, 0],
          [0.06, 0.15, 0],
        ],
        0.016,
        IRON,
        { sides: 6 },
      ),
    ],
    options,
  );

/** A square steel upright with a row of pin holes. */
export function rackPost(height, color, at) {
  const hole = lighten(color, 0.45);
  const drilled = (x, y) => (x * x + (((y + 9) % 0.1) - 0.05) ** 2 < 0.00009 ? hole : color);
  return standing([0.07, height, 0.07], drilled, { at });
}
