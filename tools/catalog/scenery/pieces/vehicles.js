import { darken, GLOW, lighten, region } from "../../draw/color.js";
import { ball, box, cylinder, group, lathe, rod, slab } from "../../mesh/shapes.js";
import { fract } from "./chance.js";
import { CREAM, IRON, LAMPLIGHT } from "./tones.js";

const GLASS = 0x94b4c8;

/** A saloon that faces +z, with a roof light when it is a taxi. */
export function car(at, color, { turn = 0, isTaxi, isNight } = {}) {
  const cabin = (x, y, z) => {
    const isPane =
      Math.abs(z) > 0.715
        ? Math.abs(x + 0.2) < 1.5 - (y - 0.5) * 0.85 && Math.abs(x + 0.2) > 0.04
        : Math.abs(z) < 0.64;
    return y > 0.92 && y < 1.32 && isPane ? region(GLASS, 1) : color;
  };
  const parts = [
    box([1.7, 0.62, 4.1], color, { at: [0, 0.56, 0], round: 0.2 }),
    slab(
      [
        [-1.5, 0.8],
        [1.1, 0.8],
        [0.6, 1.36],
        [0.3, 1.42],
        [-0.7, 1.42],
        [-1, 1.36],
      ],
      1.44,
      cabin,
      { turn: -90 },
    ),
    box([1.72, 0.11, 4.24], 0xe4e4e4, { at: [0, 0.36, 0], round: 0.05 }),
    box([0.8, 0.13, 0.04], (x, y) => (fract(y * 24) < 0.3 ? 0xd8d8dc : IRON), { at: [0, 0.6, 2.05] }),
    isTaxi && box([0.5, 0.15, 0.2], isNight ? LAMPLIGHT : CREAM, { at: [0, 1.5, 0], round: 0.04 }),
    [-1, 1].map((side) => [
      ball(0.11, isNight ? 0xfff4d0 | GLOW : CREAM, { at: [side * 0.6, 0.64, 2], sides: 10 }),
      box([0.26, 0.1, 0.06], 0xe85848 | (isNight ? GLOW : 0), { at: [side * 0.56, 0.64, -2.04] }),
      [-1.25, 1.25].map((z) =>
        cylinder(0.33, 0.22, (u, v, w) => (u * u + w * w < 0.03 ? 0xe4e4e4 : IRON), {
          at: [side * 0.77, 0.33, z],
          turn: [0, 0, 90],
        }),
      ),
    ]),
  ];
  return group(parts, { at, turn });
}

/** A railway carriage 12 m long, along x, with its floor at y = 0. */
export function carriage(at, livery, isNight) {
  const paint = (x, centred) => {
    const y = centred + 1.15;
    const isDoor = Math.abs(Math.abs(x) - 5.1) < 0.42 && y < 2.05 && y > 0;
    const u = isDoor ? Math.abs(x) - 5.1 : Math.abs(x) < 4.5 ? (fract(x / 1.5) - 0.5) * 1.5 : 9;
    const outside =
      Math.hypot(Math.max(0, Math.abs(u) - (isDoor ? 0.12 : 0.42)), Math.max(0, Math.abs(y - 1.42) - 0.28)) -
      0.12;
    if (outside < 0) {
      if (Math.abs(u) > 0.47 - (y - 1.1) ** 2 * 0.4) return region(isNight ? 0xf8b070 | GLOW : 0xecd8b4, 1);
      return region(isNight ? LAMPLIGHT : fract(u - y * 0.6) < 0.3 ? lighten(GLASS, 0.25) : GLASS, 1);
    }
    if (outside < 0.04) return region(0xd8b468, 2);
    if (y > 2.2) return region(0xb0b0b8, 3);
    if (y < 0) return IRON;
    if (Math.abs(y - 0.72) < 0.018 || Math.abs(y - 0.16) < 0.012) return region(0xf0d488, isDoor ? 4 : 0);
    return region(y > 0.88 && y < 1.98 && !isDoor ? CREAM : livery, isDoor ? 4 : 0);
  };
  const vents = [-4.5, -1.5, 1.5, 4.5].map((x) =>
    box([0.6, 0.2, 0.5], 0x9898a4, { at: [x, 2.7, 0.5], round: 0.08 }),
  );
  return group(
    [
      box([12, 3, 2.6], paint, { at: [0, 1.15, 0], round: 0.42 }),
      box([0.9, 2.6, 1.7], (x) => (fract(x * 10) < 0.5 ? IRON : darken(IRON, 0.3)), { at: [6.2, 0.9, 0] }),
      vents,
    ],
    { at },
  );
}

export function canoe(at, color, turn = 0) {
  const hull = [
    [-2, 0.55],
    [-1.9, 0.2],
    [-1.5, -0.05],
    [1.5, -0.05],
    [1.9, 0.2],
    [2, 0.55],
    [1.5, 0.36],
    [0, 0.3],
    [-1.5, 0.36],
  ];
  return group(
    [
      slab(hull, 0.3, (x, y) => (y > 0.23 + x * x * 0.04 ? CREAM : color)),
      rod([-0.3, 0.2, 0], [0.8, 0.75, 0], 0.025, 0xc8a070),
    ],
    { at, turn },
  );
}

export function balloon(at, height, color) {
  const gores = (x, y, z) => (Math.floor(Math.atan2(x, z) * 2.55 + 8) % 2 ? CREAM : color);
  const profile = [
    [0.05, 0.14],
    [0.16, 0.28],
    [0.31, 0.46],
    [0.37, 0.62],
    [0.35, 0.78],
    [0.26, 0.91],
    [0.13, 0.98],
    [0, 1],
  ];
  const ropes = [-0.04, 0.04].map((x) => rod([x, 0.05, 0], [x, 0.15, 0], 0.004, IRON, { sides: 3 }));
  return group([lathe(profile, gores), box([0.09, 0.07, 0.09], 0x9c6c48, { at: [0, 0.03, 0] }), ropes], {
    at,
    scale: height,
  });
}
