import { darken, GLOW, lighten, region } from "../../draw/color.js";
import { ball, box, group, ring, rod, slab } from "../../mesh/shapes.js";
import { fract, times } from "./chance.js";
import { cutouts } from "./cutouts.js";
import { CREAM, IRON } from "./tones.js";

export function surfboard(at, color, tilt = 0) {
  const outline = times(24, (i) => {
    const angle = (i / 12) * Math.PI;
    return [
      0.27 * Math.sin(angle) * Math.abs(Math.sin(angle)) ** 0.1 * (1 - 0.2 * Math.cos(angle)),
      0.85 + 1.15 * Math.cos(angle),
    ];
  });
  return slab(outline, 0.06, (x, y) => (Math.abs(x) < 0.035 || Math.abs(y - 1.35) < 0.07 ? CREAM : color), {
    at,
    turn: [-5, 0, tilt],
  });
}

export const lifeRing = (at) =>
  ring(0.24, 0.07, (x, y) => (Math.abs(Math.abs(x) - Math.abs(y)) < 0.11 ? 0xe8604c : CREAM), { at });

/** A gabled hut of boards. `isStriped` paints every other board white. */
export function hut(at, color, { isStriped, turn } = {}) {
  const boards = (x, y, z) => {
    const isFront = z > 1.09;
    if (isFront && Math.abs(x) < 0.48 && y < 1.92) {
      const fromPort = Math.hypot(x, y - 1.42);
      if (fromPort < 0.18) return region(fromPort < 0.13 ? 0x94b8cc : CREAM, 3);
      if (Math.hypot(x - 0.3, y - 0.98) < 0.03) return IRON;
      return Math.abs(x) > 0.4 || y > 1.84
        ? region(CREAM, 1)
        : region(fract(x * 6.25) < 0.08 ? darken(color, 0.25) : darken(color, 0.08), 2);
    }
    const along = isStriped ? (isFront ? x : z) * 5.2 + 0.5 : y * 6;
    if (isStriped) return Math.floor(along) % 2 ? 0xfffaf0 : color;
    return fract(along) < 0.12 ? darken(lighten(color, 0.2), 0.14) : lighten(color, 0.2);
  };
  const parts = [
    slab(
      [
        [-0.95, 0],
        [0.95, 0],
        [0.95, 2.05],
        [0, 2.7],
        [-0.95, 2.05],
      ],
      2.2,
      boards,
    ),
    slab(
      [
        [-1.12, 1.88],
        [0, 2.65],
        [1.12, 1.88],
        [1.12, 2.04],
        [0, 2.81],
        [-1.12, 2.04],
      ],
      2.5,
      (x, y, z) => (z > 1.24 ? CREAM : darken(color, 0.3)),
    ),
    box([1.9, 0.2, 0.5], 0xd8bc98, { at: [0, 0.1, 1.35] }),
    box([1, 0.1, 0.3], 0xd8bc98, { at: [0, 0.05, 1.75] }),
    rod([0, 2.6, 1.27], [0, 3.05, 1.27], 0.035, CREAM, { top: 0.005, sides: 5 }),
  ];
  return group(parts, { at, turn });
}

export function lounger(at, color, turn) {
  const stripes = (x) => (fract(x * 5 + 0.25) < 0.5 ? color : CREAM);
  const legs = [-0.28, 0.28].flatMap((x) =>
    [-0.5, 0.55].map((z) => box([0.05, 0.26, 0.05], 0xc49c70, { at: [x, 0.13, z] })),
  );
  return group(
    [
      legs,
      box([0.66, 0.1, 1.3], stripes, { at: [0, 0.3, 0] }),
      box([0.66, 0.1, 0.78], stripes, { at: [0, 0.56, -0.9], turn: [45, 0, 0] }),
    ],
    { at, turn },
  );
}

/** A few gulls around a point in the sky. */
export function gulls([x, y, z], span) {
  const wings = [
    [0, 0, 1],
    [2.6, 1.1, 0.8],
    [-1.9, 1.7, 0.65],
  ].flatMap(([across, up, size]) =>
    [-1, 1].map((side) =>
      [
        [0.4, 0.24],
        [0, 0],
        [0, 0.1],
        [0.4, 0.36],
        [1, 0.2],
      ].map(([u, v]) => [
        x + (across + u * side * size) * span,
        y + (up + (v + u * side * 0.15) * size) * span,
        z,
      ]),
    ),
  );
  return cutouts(wings, 0xffffff);
}

export function ferrisWheel(at, height, colors, isNight) {
  const steel = isNight ? 0xffd8b0 | GLOW : colors[0];
  const spokes = times(14, (i) => {
    const end = [Math.sin(i * 0.449) * 0.44, 0.55 + Math.cos(i * 0.449) * 0.44, 0];
    return [
      rod([0, 0.55, 0], end, 0.005, steel, { sides: 3 }),
      ball(0.036, colors[i % colors.length] | (isNight ? GLOW : 0), {
        at: [end[0], end[1] - 0.03, 0.03],
        sides: 8,
      }),
    ];
  });
  const legs = [-0.2, 0.2].map((x) => rod([x, 0, 0.03], [0, 0.55, 0.03], 0.012, CREAM, { sides: 5 }));
  return group(
    [spokes, legs, [0.44, 0.3].map((radius) => ring(radius, 0.006, steel, { at: [0, 0.55, 0] }))],
    { at, scale: height },
  );
}
