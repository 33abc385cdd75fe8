import { GLOW, mix } from "../../draw/color.js";
import { box, group, sheet, slab } from "../../mesh/shapes.js";
import { backdrop } from "./cutouts.js";
import { lamplit } from "./finishes.js";
import { along, bothSides } from "./joinery.js";
import { portalOutline, WALL_DEPTH } from "./openings.js";
import { outlook } from "./outlooks.js";
import { IVORY } from "./schemes.js";

export const CEILING = 3.6;
const HALF_WIDTH = 4;
// The side walls stop here and the room widens, so that a camera can swing round without leaving it.
const SIDES_END = 1.4;
const OUTER = 10;

const flat = (meshes) => [meshes].flat(Infinity).filter(Boolean);

/** A wall along x with its openings and furnishings. Lamps near it warm it at night. */
function furnishedWall(length, { paint, trim, isNight }, { openings = [], decor = [] }) {
  const furnishings = flat(decor);
  const lamps = furnishings
    .filter((mesh) => mesh.halo && mesh.positions[2] < 1)
    .map(({ positions, halo }) => [positions[0], positions[1], halo]);
  const face = slab(
    portalOutline([0, -0.3], [length, CEILING + 0.5]),
    WALL_DEPTH,
    isNight ? lamplit(paint, lamps) : paint,
    {
      holes: openings.map(({ outline }) => outline),
      at: [0, 0, -WALL_DEPTH / 2],
    },
  );
  return [
    backdrop(
      face,
      openings.map(({ meshes }) => meshes),
      box([length, 0.12, 0.04], trim, { at: [0, 0.06, 0] }),
      box([length, 0.14, 0.16], trim, { at: [0, CEILING - 0.07, 0] }),
    ),
    furnishings,
  ];
}

/**
 * A whole interior, as a set's build returns it. `back`, `left` and `right` are each { openings, decor } in
 * the wall's own frame: x runs along it and z comes out into the room. Odd variants are mirrored.
 */
export function room({ variant, isNight }, scheme, plan) {
  const { wall, floor, back, left, right, view = "garden", depth = 3, trim = IVORY, beams = IVORY } = plan;
  const finish = { paint: wall, trim, isNight };
  const side = (sign, contents) =>
    group(furnishedWall(depth + SIDES_END, finish, contents), {
      at: [sign * HALF_WIDTH, 0, (SIDES_END - depth) / 2],
      turn: -sign * 90,
      casts: false,
    });
  const outerWall = (length, at, turn) => group(furnishedWall(length, finish, {}), { at, turn });
  const ground = (paint, y) =>
    sheet([2 * OUTER, OUTER + depth + 0.3], paint, { at: [0, y, (OUTER - depth - 0.3) / 2] });
  const parts = [
    ground(floor, 0),
    // Lit from within: facing down, it would always take the light's shadow colour.
    ground(isNight ? scheme.pale : mix(scheme.pale, 0xe0d0c4, 0.45) | GLOW, CEILING),
    along(-4.5, 4.5, 10, (x) =>
      box([0.12, 0.15, OUTER + depth], beams, {
        at: [x, CEILING - 0.075, (OUTER - depth) / 2],
        casts: false,
      }),
    ),
    outlook(view, isNight),
    group(furnishedWall(2 * HALF_WIDTH + 0.4, finish, back), { at: [0, 0, -depth] }),
    side(-1, left),
    side(1, right),
    bothSides((sign) => [
      outerWall(OUTER - HALF_WIDTH, [(sign * (OUTER + HALF_WIDTH + 0.01)) / 2, 0, SIDES_END + 0.01], 0),
      outerWall(OUTER, [sign * OUTER, 0, OUTER / 2 + SIDES_END], -sign * 90),
    ]),
    outerWall(2 * OUTER, [0, 0, OUTER], 180),
  ];
  const { stone, wood, metal, fabric, accent } = scheme;
  return {
    meshes: variant % 2 ? group(parts, { scale: [-1, 1, 1] }) : flat(parts),
    palette: { wall, stone, wood, metal, fabric, accent },
  };
}

/** Stands a piece of furniture on the floor as scenery. */
export const placed = ({ meshes }, x, z, turn = 0) => group(meshes, { at: [x, 0, z], turn });
