// Furniture parts that carry their own collision solid, so the drawn and the touched surface cannot drift apart.
import { box, cylinder, rod } from "../../mesh/shapes.js";
import { times } from "./chance.js";

export const block = (size, paint, options = {}) => ({
  ...box(size, paint, options),
  solids: [{ box: size, at: options.at ?? [0, 0, 0], turn: options.turn ?? 0 }],
});

/** A block whose underside is at the height of `at`. */
export const standing = (size, paint, { at: [x, y, z] = [0, 0, 0], ...options } = {}) =>
  block(size, paint, { ...options, at: [x, y + size[1] / 2, z] });

export const pole = (from, to, radius, paint, options) => ({
  ...rod(from, to, radius, paint, { sides: radius > 0.06 ? 24 : 10, ...options }),
  solids: [{ from, to, radius }],
});

/** A flat-topped round, felt as a fan of boxes. `top` is the height of its upper face. */
export function drum(radius, height, top, paint, blades = 6) {
  const half = Math.PI / blades / 2;
  const at = [0, top - height / 2, 0];
  const size = [2 * radius * Math.cos(half / 2), height, 2 * radius * Math.sin(half)];
  return {
    ...cylinder(radius, height, paint, { at, sides: 72 }),
    solids: times(blades, (i) => ({ box: size, at, turn: (180 * i) / blades })),
  };
}

export function assemble(parts, spots = {}) {
  const all = parts.flat(Infinity).filter(Boolean);
  return {
    meshes: all.map(({ solids, ...mesh }) => mesh),
    solids: all.flatMap((part) => part.solids ?? []),
    spots,
  };
}

export const upward = (at, half) => ({ at, normal: [0, 1, 0], half });
export const forward = (at, half) => ({ at, normal: [0, 0, 1], half });
export const sideways = (side, at, half) => ({ at, normal: [side, 0, 0], half });

/** A backrest whose face starts at [y, z] and leans back by `lean` degrees, with the spots on its face and top. */
export function backrest([width, height, depth], [y, z], lean) {
  const sin = Math.sin((lean * Math.PI) / 180);
  const cos = Math.cos((lean * Math.PI) / 180);
  const point = (up, behind, x = 0) => [x, y + up * cos - behind * sin, z - up * sin - behind * cos];
  const place = { at: point(height / 2, depth / 2), turn: [-lean, 0, 0] };
  return {
    point,
    turn: place.turn,
    place,
    body: { solids: [{ box: [width, height, depth], ...place }] },
    back: { at: point(height / 2, 0), normal: [0, sin, cos], half: [width / 2 - 0.08, height / 2 - 0.02] },
    backTop: { at: point(height, depth / 2), normal: [0, cos, -sin], half: [width / 2 - 0.04, depth / 4] },
  };
}

/** Makes drawn parts collide as one simpler body. */
export const feltAs = ({ solids }, parts) =>
  parts.flat(Infinity).map((part, i) => ({ ...part, solids: i === 0 ? solids : [] }));
export const bulk = (size, at) => ({ solids: [{ box: size, at, turn: 0 }] });

export const bothSides = (make) => [make(-1), make(1)];
export const corners = (make) => bothSides((x) => bothSides((z) => make(x, z)));
/** Calls make(position, index) at `count` even steps from one end to the other. */
export const along = (from, to, count, make) =>
  times(count, (i) => make(from + ((to - from) * i) / (count - 1), i));
