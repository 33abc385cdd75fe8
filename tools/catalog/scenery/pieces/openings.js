// Holes in a room's walls. Each is { outline, meshes }, with the wall's face at z = 0.
import { GLOW, lighten } from "../../draw/color.js";
import { box, cylinder, rod, slab } from "../../mesh/shapes.js";
import { fract, times } from "./chance.js";
import { along, bothSides } from "./joinery.js";
import { BRASS, IVORY } from "./schemes.js";

export const WALL_DEPTH = 0.24;

/** An upright shape standing on [x, y], round-headed when arched. */
export function portalOutline([x, y], [width, height], isArched) {
  const half = width / 2;
  const head = isArched
    ? along(0, Math.PI, 25, (angle) => [
        x + Math.cos(angle) * half,
        y + height - half + Math.sin(angle) * half,
      ])
    : [
        [x + half, y + height],
        [x - half, y + height],
      ];
  return [[x - half, y], [x + half, y], ...head];
}

export function windowAt([x, sill], [width, height], { isArched, panes = [2, 3], frame = IVORY } = {}) {
  const outline = portalOutline([x, sill], [width, height], isArched);
  const glass = portalOutline([x, sill + 0.05], [width - 0.1, height - 0.1], isArched);
  const spring = isArched ? height - width / 2 : height;
  const mullion = (across) => {
    const tall = isArched ? spring + Math.sqrt((width / 2) ** 2 - across ** 2) : height;
    return box([0.03, tall, 0.03], frame, { at: [x + across, sill + tall / 2, -0.14] });
  };
  return {
    outline,
    meshes: [
      slab(outline, 0.06, frame, { holes: [glass], at: [0, 0, -0.14] }),
      times(panes[0] - 1, (i) => mullion(((i + 1) / panes[0] - 0.5) * width)),
      times(panes[1], (i) =>
        box([width, 0.028, 0.026], frame, { at: [x, sill + ((i + 1) / panes[1]) * spring - 0.014, -0.14] }),
      ),
      box([width + 0.12, 0.04, 0.26], frame, { at: [x, sill - 0.015, -0.06] }),
    ],
  };
}

/** A recess lined with a paint. */
export const nicheAt = ([x, y], [width, height], paint, isArched = true) => ({
  outline: portalOutline([x, y], [width, height], isArched),
  meshes: slab(portalOutline([x, y - 0.1], [width + 0.4, height + 0.2]), 0.02, paint, {
    at: [0, 0, -WALL_DEPTH],
  }),
});

/** A gathered curtain, hanging from `top` to the floor. */
export function curtain(x, width, top, color) {
  const folds = Math.round(width / 0.085);
  const seam = {};
  return times(folds, (i) =>
    cylinder(0.052, top - 0.03, i % 2 ? color : lighten(color, 0.2), {
      top: 0.042,
      sides: 8,
      seam,
      at: [x + ((i + 0.5) / folds - 0.5) * width, top / 2 + 0.015, 0.09 + (i % 2) * 0.025],
    }),
  );
}

export const curtainsAround = (x, width, top, color) => [
  rod([x - width / 2 - 0.3, top, 0.1], [x + width / 2 + 0.3, top, 0.1], 0.014, BRASS, { casts: false }),
  bothSides((side) => curtain(x + side * (width / 2 + 0.06), 0.36, top, color)),
];

/** A looking glass, drawn as pale glass with slanting gleams. */
export function mirrorAt([x, y], [width, height], { isArched = true, frame = BRASS, isNight } = {}) {
  const tint = isNight ? 0x77709c : 0xcfe0e2;
  const glass = (across, up) => {
    const slant = fract((up - (across - x) * 1.1) / 1.3);
    return (slant < 0.13 || (slant > 0.18 && slant < 0.21) ? lighten(tint, 0.3) : tint) | GLOW;
  };
  return [
    slab(portalOutline([x, y], [width, height], isArched), 0.04, frame, { at: [0, 0, 0.02] }),
    slab(portalOutline([x, y + 0.03], [width - 0.06, height - 0.06], isArched), 0.01, glass, {
      at: [0, 0, 0.04],
    }),
  ];
}
