// Makes a piece of clothing into meshes. A piece gives, for points with x measured from the centre line:
//   covers(x, y, z)  how far inside its edges the point lies, in metres
//   ease(x, y, z)    how far it stands off the form
//   hang(y)          0 where it follows the trunk, 1 where it falls straight
//   tube(x, y, z)    where it is a sleeve or leg: { limb, along, radius, share }
//   reshape(point)   any last change of shape, with x signed
//   give             how far it may sink where it is pulled taut
//   posed(posture)   how one side hangs and is painted in a pose: see drape.js
import { MathUtils, Vector3 } from "three";
import { darken, smoothstep } from "../../draw/color.js";
import { clip, relax, subdivide, vertexNormals } from "../../mesh/mesh.js";
import { BONES } from "../bones.js";
import { drapeCloth } from "./drape.js";

/** How far a layer runs on under the one that covers it. */
const OVERLAP = 0.012;
/** Cloth is first cut this roughly, so that only what will be kept is refined. */
const ALLOWANCE = 0.03;

const point = new Vector3();
const axis = new Vector3();
const softMax = (a, b) => (a + b + Math.sqrt((a - b) ** 2 + 0.00004)) / 2;

function letOut({ mesh, close, hung, normals }, piece) {
  const p = new Float32Array(close.length);
  for (let i = 0; i < p.length; i += 3) {
    const hang = piece.hang?.(close[i + 1]) ?? 0;
    const ease = piece.ease(Math.abs(close[i]), close[i + 1], close[i + 2]);
    for (let k = i; k < i + 3; k++) p[k] = close[k] + (hung[k] - close[k]) * hang + normals[k] * ease;
    piece.reshape?.(point.fromArray(p, i)).toArray(p, i);
    const tube = piece.tube?.(Math.abs(close[i]), close[i + 1], close[i + 2]);
    if (!tube) continue;
    const side = Math.sign(mesh.positions[i]);
    point.set(p[i] * side, p[i + 1], p[i + 2]).sub(tube.limb.axisAt(tube.along, axis));
    const radius = point.length();
    point.setLength(radius + (softMax(radius, tube.radius) - radius) * tube.share).add(axis);
    point.setX(Math.max(0.002, point.x) * side).toArray(p, i);
  }
  return p;
}

/** The form let out to the piece. Its `rest` holds the point on the skin straight beneath each vertex. */
function fitted(form, piece) {
  const { mesh, size } = form;
  const positions = letOut(form, piece);
  // Eased normals give the broad, clean shadow shapes of a drawing.
  const normals = relax(mesh, vertexNormals({ positions, indices: mesh.indices }), 5);
  const rest = new Float32Array(positions.length);
  for (let i = 0; i < rest.length; i += 3) {
    // The fork of the legs is lit as if flat, since a pool of shadow there would draw the eye.
    const flat = smoothstep(0.11, 0.04, Math.hypot(positions[i], positions[i + 1] - size.crotch - 0.03));
    normals[i + 1] *= 1 - flat;
    normals[i + 2] += flat * (positions[i + 2] - size.hip.z) * 8;
    axis.fromArray(normals, i).normalize().toArray(normals, i);
    const gap = point.fromArray(positions, i).dot(axis) - point.fromArray(mesh.positions, i).dot(axis);
    point
      .fromArray(positions, i)
      .addScaledVector(axis, -Math.max(0, gap) - 0.007)
      .toArray(rest, i);
  }
  return { ...mesh, positions, normals, rest };
}

function roughCut(mesh, field) {
  const p = mesh.positions;
  const isNear = new Uint8Array(p.length / 3).map(
    (_, i) => field(p[i * 3], p[i * 3 + 1], p[i * 3 + 2]) > -ALLOWANCE,
  );
  const { indices } = mesh;
  const keeps = (t) => isNear[indices[t]] || isNear[indices[t + 1]] || isNear[indices[t + 2]];
  return { ...mesh, indices: indices.filter((_, t) => keeps(t - (t % 3))) };
}

/** A facing from each open edge in to the skin, which `rest` holds, so that no opening shows a void. */
function facing({ positions, rest, weights, indices }, isOnEdge) {
  const count = positions.length / 3;
  const open = new Set();
  for (let t = 0; t < indices.length; t++) {
    const from = indices[t];
    const to = indices[t % 3 === 2 ? t - 2 : t + 1];
    if (isOnEdge[from] && isOnEdge[to] && !open.delete(to * count + from)) open.add(from * count + to);
  }
  const corners = [...open].flatMap((edge) => [Math.floor(edge / count), edge % count]);
  const strip = {
    positions: new Float32Array(corners.length * 6),
    weights: new Float32Array(corners.length * 2 * BONES.length),
    indices: Uint32Array.from([...open].flatMap((_, n) => [0, 1, 2, 2, 1, 3].map((k) => n * 4 + k))),
  };
  corners.forEach((vertex, n) => {
    point.fromArray(positions, vertex * 3).toArray(strip.positions, n * 6);
    point.fromArray(rest, vertex * 3).toArray(strip.positions, n * 6 + 3);
    const row = weights.subarray(vertex * BONES.length, (vertex + 1) * BONES.length);
    for (const copy of [0, 1]) strip.weights.set(row, (n * 2 + copy) * BONES.length);
  });
  return { strip, corners };
}

/** A field that is positive wherever none of the pieces hides what lies beneath. */
const uncovered = (pieces) => (x, y, z) => {
  let least = 1;
  for (const { covers } of pieces) least = Math.min(least, OVERLAP - covers(Math.abs(x), y, z));
  return least;
};

/** The skin's positions, sunk under each sleeveless top by `depthAt` the distance inside its edge. */
function dipped({ rest, normals }, pieces, depthAt) {
  const p = rest.slice();
  for (const { covers } of pieces.filter((piece) => piece.isSleeveless))
    for (let i = 0; i < p.length; i += 3) {
      const dip = depthAt(covers(Math.abs(p[i]), p[i + 1], p[i + 2]));
      for (let k = i; k < i + 3; k++) p[k] -= normals[k] * dip;
    }
  return p;
}

/** The skin that the pieces leave showing. It dips away under a sleeveless top, whose edges lie closest to it. */
export function skinShowing(body, pieces) {
  const bare = clip({ ...body, rest: body.positions }, uncovered(pieces));
  return {
    ...bare,
    positions: dipped(bare, pieces, (inside) => 0.011 * smoothstep(0, OVERLAP, inside)),
    // A dip narrower than the skin's triangles inks as a ragged edge, so it is drawn as a long, even slope.
    drawnPositions: (mesh) =>
      dipped(mesh, pieces, (inside) => 0.15 * MathUtils.clamp(inside + 0.02, 0, 0.04)),
  };
}

/** The piece's meshes, without the parts that the `outer` pieces hide. */
export function sew(form, piece, outer) {
  const shows = uncovered(outer);
  const field = (x, y, z) => Math.min(piece.covers(Math.abs(x), y, z), shows(x, y, z));
  const whole = fitted(form, piece);
  // Only tops are seen close enough to need finer triangles.
  const cut = clip(piece.garment === "top" ? subdivide(roughCut(whole, field)) : whole, field);
  const p = cut.positions;
  const isOnEdge = new Uint8Array(p.length / 3).map(
    (_, i) => field(p[i * 3], p[i * 3 + 1], p[i * 3 + 2]) < 0.006,
  );
  const shared = { garment: piece.garment, seam: piece };
  const { strip, corners } = facing(cut, isOnEdge);
  // The cloth is posed first, and its facing then follows its edge.
  let draped;
  const drape = (posed, skeleton, { actors }) => {
    drapeCloth(posed, cut, { ...piece, covers: field, shows }, skeleton, actors);
    draped = posed.positions;
  };
  const follow = ({ positions }) =>
    corners.forEach((vertex, n) => point.fromArray(draped, vertex * 3).toArray(positions, n * 6));
  return [
    { ...cut, ...shared, rest: p, keepsNormals: true, isOnEdge, drape },
    { ...strip, ...shared, paint: darken(piece.color, 0.3), drape: follow },
  ];
}
