import { darken, GLOW, lighten } from "../../draw/color.js";
import { ball, box, cylinder, group, lathe, rod, tube } from "../../mesh/shapes.js";
import { times } from "./chance.js";
import { backdrop } from "./cutouts.js";
import { bothSides } from "./joinery.js";
import { CEILING } from "./room.js";
import { BRASS, CHARCOAL } from "./schemes.js";

const BULB = 0xfff0c4 | GLOW;

// `halo` is how far the lamp warms the wall behind it at night.
const bulb = (radius, at, halo) => ball(radius, BULB, { at, halo, sides: 18, casts: false });

const SHADES = {
  dome: [
    [0.19, 0],
    [0.175, 0.07],
    [0.12, 0.14],
    [0.035, 0.175],
    [0.03, 0.23],
    [0, 0.23],
  ],
  cone: [
    [0.2, 0],
    [0.035, 0.16],
    [0.03, 0.24],
    [0, 0.24],
  ],
  basket: [
    [0.22, 0],
    [0.26, 0.1],
    [0.23, 0.24],
    [0.12, 0.36],
    [0, 0.38],
  ],
};

/** A lamp on a flex from the ceiling: a "globe", or a key of SHADES. */
export function pendant([x, y, z], kind, color) {
  const woven = (u, v, w) => (Math.floor(Math.atan2(u, w) * 6) & 1 ? color : darken(color, 0.12));
  const flex = rod([x, y + 0.1, z], [x, CEILING, z], 0.005, CHARCOAL, { sides: 4 });
  if (kind === "globe")
    return backdrop(
      flex,
      bulb(0.125, [x, y, z], 0.7),
      cylinder(0.04, 0.06, BRASS, { at: [x, y + 0.14, z], sides: 10 }),
    );
  const shade = lathe(SHADES[kind], kind === "basket" ? woven : color, { at: [x, y, z], sides: 20 });
  return backdrop(flex, shade, bulb(0.055, [x, y - 0.005, z], 0.7));
}

const pleatedShade = (radius, height, at, halo) =>
  cylinder(radius, height, (x, y, z) => (Math.floor(Math.atan2(x, z) * 7) & 1 ? 0xfdeec8 : 0xf6e0b4) | GLOW, {
    top: radius * 0.6,
    at,
    halo,
  });

export const tableLamp = (at, color) =>
  group(
    [
      lathe(
        [
          [0.05, 0],
          [0.095, 0.08],
          [0.085, 0.16],
          [0.025, 0.23],
          [0.015, 0.3],
        ],
        color,
        { sides: 14 },
      ),
      pleatedShade(0.18, 0.2, [0, 0.38, 0], 0.75),
    ],
    { at },
  );

export const floorLamp = (x, z, wood) =>
  group(
    [
      times(3, (i) => rod([0, 0, 0.24], [0, 1.42, 0], 0.013, wood, { turn: i * 120 + 20 })),
      pleatedShade(0.26, 0.32, [0, 1.54, 0], 0.95),
    ],
    { at: [x, 0, z] },
  );

export const sconce = (x, y) => [
  rod([x, y - 0.16, 0], [x, y - 0.16, 0.02], 0.05, BRASS),
  tube(
    [
      [x, y - 0.16, 0],
      [x, y - 0.17, 0.1],
      [x, y - 0.06, 0.13],
    ],
    0.009,
    BRASS,
    { sides: 5 },
  ),
  bulb(0.075, [x, y, 0.13], 0.6),
];

/** A glowing line through [x, y] points on a wall. */
export const neon = (points, color, options) =>
  tube(
    points.map(([x, y]) => [x, y, 0.05]),
    0.013,
    lighten(color, 0.3) | GLOW,
    { sides: 5, ink: "none", ...options },
  );

export const stripLight = ([x, y, z], length) =>
  backdrop(
    box([length, 0.04, 0.1], CHARCOAL, { at: [x, y + 0.035, z] }),
    box([length - 0.04, 0.035, 0.08], BULB, { at: [x, y, z] }),
    bothSides((side) =>
      rod([x + side * length * 0.4, y, z], [x + side * length * 0.4, CEILING, z], 0.004, CHARCOAL, {
        sides: 4,
      }),
    ),
  );

/** Bare bulbs at [x, y] points on a wall. */
export const bulbsAt = (points) => points.map(([x, y]) => bulb(0.035, [x, y, 0.08], 0.4));
