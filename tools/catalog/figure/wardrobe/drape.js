// Lets posed cloth hang. Poses are solved against the clothes as sewn, so cloth stays put wherever it is touched.
// A piece's `posed(posture)` describes one side of it, for points at rest with x measured from the centre line:
//   swell(x, y, z, facesUp)  how far the cloth moves out from the body; `facesUp` runs from -1 to 1
//   drop(x, y, z)            how far it slides toward the feet
//   taut(x, y, z)            0 where it follows the body into hollows, 1 where it spans them
//   paint(x, y, z, pixel)    its colour, with x signed
import { Vector3 } from "three";
import { smoothstep } from "../../draw/color.js";
import { relax, vertexNormals } from "../../mesh/mesh.js";
import { BONE, SIDES, SIGN } from "../bones.js";
import { postureOf } from "./posture.js";

/** How far from a hand or another body cloth is free to move. */
const HELD_WITHIN = 0.06;
const HOLDING = ["hand", "handEdge", "forearm"];
/** The share of the light that follows the draped shape. The rest follows the sewn one, which is calmer. */
const RELIT = 0.6;

const point = new Vector3();
const normal = new Vector3();

/** 1 at the middle, and 0 from `reach` either side of it. */
export const hump = (offset, reach) => smoothstep(reach, 0, Math.abs(offset));

/** For each vertex, 0 where something presses on it and 1 where it hangs free. */
function freedom({ positions, rest }, piece, skeleton, actors) {
  const free = new Float32Array(positions.length / 3).fill(1);
  for (const actor of actors)
    for (const { kind, side, from, to, middle, reach, fromRadius, toRadius } of actor.capsules) {
      const isOwn = actor.skeleton === skeleton;
      if (isOwn && !HOLDING.includes(kind)) continue;
      const bone = to.clone().sub(from);
      const range = (reach + HELD_WITHIN) ** 2;
      for (let i = 0; i < positions.length; i += 3) {
        if (point.fromArray(positions, i).distanceToSquared(middle) > range) continue;
        // An arm doesn't pin its own sleeve.
        if (isOwn && piece.isSleeve?.(rest[i] * SIGN[side], rest[i + 1])) continue;
        const share = Math.min(1, Math.max(0, point.sub(from).dot(bone) / bone.lengthSq()));
        const radius = fromRadius + (toRadius - fromRadius) * share;
        const gap = point.addScaledVector(bone, -share).length() - radius;
        free[i / 3] = Math.min(free[i / 3], smoothstep(0.005, HELD_WITHIN, gap));
      }
    }
  return free;
}

/** Smooths the cloth so that hollows fill, while what stands out sinks by no more than `give`. */
function spanHollows(mesh, tautness, give) {
  const { positions, normals } = mesh;
  let spanned = positions;
  for (let round = 0; round < 3; round++) {
    spanned = relax(mesh, spanned, 14, (vertex) => tautness[vertex] * 1.6);
    for (let i = 0; i < positions.length; i += 3) {
      let sunk = -give;
      for (let k = i; k < i + 3; k++) sunk += (positions[k] - spanned[k]) * normals[k];
      if (sunk > 0) for (let k = i; k < i + 3; k++) spanned[k] += normals[k] * sunk;
    }
  }
  return spanned;
}

function relight(mesh) {
  const draped = relax(mesh, vertexNormals(mesh), 3);
  for (let i = 0; i < draped.length; i += 3)
    normal
      .fromArray(mesh.normals, i)
      .lerp(point.fromArray(draped, i), RELIT)
      .normalize()
      .toArray(mesh.normals, i);
}

/** Reshapes and paints a piece's posed mesh. `sewn` is that mesh at rest, and `actors` is everyone on the stage. */
export function drapeCloth(mesh, sewn, piece, skeleton, actors) {
  const { positions, normals, rest } = mesh;
  const [left, right] = SIDES.map((side) => piece.posed(postureOf(skeleton, side)));
  mesh.paint = (x, y, z, pixel) => (x > 0 ? left : right).paint(x, y, z, pixel);
  const free = freedom(mesh, piece, skeleton, actors);
  const down = new Vector3(0, -1, 0).applyQuaternion(skeleton.spin[BONE.pelvis]);
  const tautness = new Float32Array(free.length);
  for (let vertex = 0, i = 0; vertex < free.length; vertex++, i += 3) {
    const { swell, drop, taut } = rest[i] > 0 ? left : right;
    const [x, y, z] = [Math.abs(rest[i]), rest[i + 1], rest[i + 2]];
    // Cloth must not slide out from under the layer above, where it was cut away.
    const slide = drop(x, y, z) * smoothstep(0.012, 0.06, piece.shows(x, y, z));
    normal.fromArray(normals, i);
    point
      .fromArray(positions, i)
      .addScaledVector(normal, swell(x, y, z, normal.y) * free[vertex])
      .addScaledVector(down, slide * free[vertex])
      .toArray(positions, i);
    const pull = taut(x, y, z) * free[vertex];
    // Smoothing would draw an open edge back from the skin that it has to meet.
    if (pull > 0) tautness[vertex] = pull * smoothstep(0.008, 0.03, piece.covers(x, y, z));
  }
  mesh.positions = spanHollows(mesh, tautness, piece.give ?? 0);
  // Smoothing slides vertices along the cloth, so the paint slides alike to keep its seams straight.
  mesh.rest = spanHollows(sewn, tautness, piece.give ?? 0);
  relight(mesh);
}
