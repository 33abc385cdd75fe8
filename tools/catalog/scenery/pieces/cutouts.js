// Flat shapes in layers, like cut paper: thousands of leaves cost a few meshes.
import { group } from "../../mesh/shapes.js";
import { times } from "./chance.js";

// Tilted toward the sky, so that a whole shape takes one tone under any light from the front.
export const SKYWARD = [0, 0.68, 0.73];

/** One mesh from outlines of [x, y, z] points. Each is filled as a fan from its first point. */
export function cutouts(outlines, paint, { normal = SKYWARD, ...options } = {}) {
  const count = outlines.reduce((sum, outline) => sum + outline.length, 0);
  const positions = new Float32Array(count * 3);
  const normals = new Float32Array(count * 3);
  const indices = [];
  let vertex = 0;
  for (const outline of outlines)
    for (let k = 0; k < outline.length; k++, vertex++) {
      for (let axis = 0; axis < 3; axis++) {
        positions[vertex * 3 + axis] = outline[k][axis];
        normals[vertex * 3 + axis] = normal[axis];
      }
      if (k > 1) indices.push(vertex - k, vertex - 1, vertex);
    }
  return { positions, normals, indices: Uint32Array.from(indices), paint, ...options };
}

/** An upright oval with a scalloped edge. */
export function scallop([x, y, z], width, height, { lobes = 9, phase = 0, depth = 0.2, steps = 5 } = {}) {
  const rim = times(lobes * steps + 1, (i) => {
    const even = (i / (lobes * steps)) * Math.PI * 2;
    const angle = even + phase + 0.14 * Math.sin(even * 3 + phase);
    const reach = 1 - depth + depth * Math.sin(((i % steps) / steps) * Math.PI);
    return [x + Math.cos(angle) * reach * width, y + Math.sin(angle) * reach * height, z];
  });
  return [[x, y, z], ...rim];
}

/** A pointed leaf that stands at `angle` radians from upright. */
export function leaf([x, y, z], length, angle, slimness = 0.24) {
  const [sin, cos] = [Math.sin(angle) * length, Math.cos(angle) * length];
  const point = (along, across) => [x + sin * along + cos * across, y + cos * along - sin * across, z];
  const [wide, narrow] = [slimness, slimness * 0.85];
  return [
    point(0, 0),
    point(0.3, wide),
    point(0.65, narrow),
    point(1, 0),
    point(0.65, -narrow),
    point(0.3, -wide),
  ];
}

/** A grass blade that bows over by `lean` of its height. */
export function blade([x, y, z], height, lean, width) {
  const point = (along, across) => [
    x + lean * height * along * along + across * width,
    y + height * along,
    z,
  ];
  return [
    point(0.4, 0),
    point(0, -1),
    point(0.4, -0.9),
    point(0.72, -0.55),
    point(1, 0),
    point(0.72, 0.55),
    point(0.4, 0.9),
    point(0, 1),
    point(0, -1),
  ];
}

/** Stands flat work at a place, turned to face the stage. */
export const facingStage = (meshes, at, scale = 1) =>
  group(meshes, { at, scale, turn: (Math.atan2(-at[0], 4 - at[2]) * 180) / Math.PI, casts: false });

/** Flattens nested scenery, none of which may shade the stage. */
export const backdrop = (...meshes) =>
  meshes
    .flat(Infinity)
    .filter(Boolean)
    .map((mesh) => ({ ...mesh, casts: false }));

export const mirrored = (meshes) => group(meshes, { scale: [-1, 1, 1] });

/** A backdrop that swaps left and right in odd variants. */
export const arranged = (variant, ...meshes) => backdrop(variant % 2 ? mirrored(meshes) : meshes);
