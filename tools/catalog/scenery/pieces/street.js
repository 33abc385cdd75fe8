import { GLOW } from "../../draw/color.js";
import { ball, box, cylinder, group, lathe, ring, rod, tube } from "../../mesh/shapes.js";
import { times } from "./chance.js";
import { cutouts } from "./cutouts.js";
import { CREAM, IRON, LAMPLIGHT } from "./tones.js";

export function lantern(at, isNight, color = IRON) {
  const parts = [
    cylinder(0.1, 0.32, isNight ? LAMPLIGHT : 0xf6eed4, { top: 0.17, sides: 6, at: [0, 0.2, 0] }),
    lathe(
      [
        [0.21, 0.35],
        [0.07, 0.48],
        [0.02, 0.52],
        [0.03, 0.57],
        [0, 0.62],
      ],
      color,
      { sides: 6 },
    ),
    cylinder(0.04, 0.08, color, { top: 0.11, sides: 6 }),
    rod([0, 0.04, 0.1], [0, 0.36, 0.175], 0.009, color, { sides: 4 }),
  ];
  return group(parts, { at });
}

export function lampPost(at, isNight, color = IRON) {
  const profile = [
    [0.13, 0],
    [0.13, 0.1],
    [0.08, 0.16],
    [0.07, 0.7],
    [0.09, 0.74],
    [0.042, 0.84],
    [0.03, 2.5],
    [0.06, 2.54],
    [0.025, 2.6],
    [0.025, 2.75],
  ];
  return group([lathe(profile, color, { sides: 10 }), lantern([0, 2.75, 0], isNight, color)], { at });
}

const sagging = (from, to, sag) => (along) =>
  from.map(
    (start, axis) => start + (to[axis] - start) * along - (axis === 1 ? 4 * sag * along * (1 - along) : 0),
  );
const cord = (pointAt) =>
  tube(
    times(5, (i) => pointAt(i / 4)),
    0.007,
    IRON,
    { sides: 3, ink: "none" },
  );
const spanOf = (from, to) => Math.hypot(to[0] - from[0], to[2] - from[2]);

export function stringLights(from, to, isNight, sag = 0.45) {
  const pointAt = sagging(from, to, sag);
  const count = Math.round(spanOf(from, to) / 0.45);
  const bulbs = times(count, (i) =>
    ball(0.048, isNight ? 0xffe4a0 | GLOW : CREAM, {
      at: pointAt((i + 0.5) / count),
      sides: 7,
      ink: isNight ? "none" : "set",
    }),
  );
  return [cord(pointAt), group(bulbs, { at: [0, -0.05, 0] })];
}

export function bunting(from, to, colors, sag = 0.5) {
  const pointAt = sagging(from, to, sag);
  const count = Math.round(spanOf(from, to) / 0.36);
  const flag = (i) => [
    pointAt((i + 0.1) / count),
    pointAt((i + 0.9) / count),
    pointAt((i + 0.5) / count).map((value, axis) => value - (axis === 1 ? 0.3 : 0)),
  ];
  return [
    cord(pointAt),
    colors.map((color, k) =>
      cutouts(
        times(count, flag).filter((_, i) => i % colors.length === k),
        color,
      ),
    ),
  ];
}

export function bicycle(at, color, turn = 0) {
  const [rear, crank, seat, head, front] = [
    [-0.52, 0.34, 0],
    [-0.08, 0.3, 0],
    [-0.24, 0.84, 0],
    [0.36, 0.86, 0],
    [0.54, 0.34, 0],
  ];
  const wheel = (hub) => [
    ring(0.32, 0.02, IRON, { at: hub }),
    times(6, (i) => box([0.62, 0.005, 0.005], 0xb8b8c0, { at: hub, turn: [0, 0, i * 30], ink: "none" })),
  ];
  const frame = [
    [rear, crank],
    [rear, seat],
    [crank, seat],
    [crank, head],
    [[-0.2, 0.7, 0], head],
    [front, [0.32, 1, 0]],
  ];
  const parts = [
    wheel(rear),
    wheel(front),
    frame.map(([from, to]) => rod(from, to, 0.016, color, { sides: 6 })),
    tube(
      [
        [0.15, 1.02, 0.22],
        [0.32, 1, 0],
        [0.15, 1.02, -0.22],
      ],
      0.012,
      IRON,
      { sides: 4 },
    ),
    ball(0.12, 0x7c5038, { at: [-0.26, 0.88, 0], scale: [1.1, 0.3, 0.6], sides: 10 }),
    cylinder(0.11, 0.2, 0xd4a86c, { top: 0.15, at: [0.54, 0.86, 0], sides: 10 }),
  ];
  return group(parts, { at, turn });
}

export function parasol(at, color, { tilt = 0, scale = 1 } = {}) {
  const gores = (x, y, z) => (Math.floor((Math.atan2(x, z) / Math.PI + 1) * 6) % 2 ? CREAM : color);
  const canopy = lathe(
    [
      [1.1, 1.8],
      [1.1, 1.9],
      [0.8, 2.1],
      [0.4, 2.24],
      [0, 2.3],
    ],
    gores,
    { sides: 12 },
  );
  return group([rod([0, -0.1, 0], [0, 2.4, 0], 0.02, 0xc8a478), canopy], { at, scale, turn: [-8, 0, tilt] });
}

export function floodlight(at, height, isNight) {
  const lamps = times(8, (i) =>
    ball(0.019, isNight ? 0xfffcec | GLOW : CREAM, {
      at: [((i % 4) - 1.5) * 0.044, 0.955 + (i >> 2) * 0.044, 0.012],
      sides: 8,
    }),
  );
  return group(
    [
      rod([0, 0, 0], [0, 0.95, 0], 0.011, 0x98a4b0, { top: 0.006 }),
      box([0.19, 0.1, 0.015], 0x708090, { at: [0, 0.977, 0] }),
      lamps,
    ],
    { at, scale: height },
  );
}
