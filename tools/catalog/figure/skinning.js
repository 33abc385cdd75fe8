// Bends worn meshes with the bones, by dual quaternions: plain blending would pinch shoulders and twist wrists thin.
import { Quaternion, Vector3 } from "three";
import { BONES } from "./bones.js";

// Dual quaternions alone bulge at a deep bend, so a share of the plain blend is mixed back in.
const PLAIN_SHARE = 0.5;

/** Each bone's move from rest, as a unit dual quaternion of eight numbers. */
export function boneMoves({ rest, at, spin }) {
  const moves = new Float64Array(BONES.length * 8);
  BONES.forEach((_, bone) => {
    const shift = at[bone].clone().sub(rest[bone].clone().applyQuaternion(spin[bone]));
    spin[bone].toArray(moves, bone * 8);
    new Quaternion(shift.x / 2, shift.y / 2, shift.z / 2, 0)
      .multiply(spin[bone])
      .toArray(moves, bone * 8 + 4);
  });
  return moves;
}

const sum = new Float64Array(8);
const turn = new Quaternion();
const dual = new Quaternion();
const inverse = new Quaternion();
const plain = new Vector3();
const part = new Vector3();
const point = new Vector3();

/** Returns the mesh posed by a skeleton, with its rest positions kept for its paint. */
export function skin(mesh, skeleton) {
  const { rest, at, spin } = skeleton;
  const moves = boneMoves(skeleton);
  const { weights, ...unweighted } = mesh;
  const positions = new Float32Array(mesh.positions.length);
  const normals = mesh.keepsNormals ? new Float32Array(positions.length) : undefined;
  for (let i = 0, row = 0; i < positions.length; i += 3, row += BONES.length) {
    point.fromArray(mesh.positions, i);
    sum.fill(0);
    plain.set(0, 0, 0);
    let total = 0;
    for (let bone = 0; bone < BONES.length; bone++) {
      const weight = weights[row + bone];
      if (weight < 0.002) continue;
      let agreement = 0;
      for (let k = 0; k < 4; k++) agreement += sum[k] * moves[bone * 8 + k];
      for (let k = 0; k < 8; k++) sum[k] += moves[bone * 8 + k] * (agreement < 0 ? -weight : weight);
      plain.addScaledVector(
        part.subVectors(point, rest[bone]).applyQuaternion(spin[bone]).add(at[bone]),
        weight,
      );
      total += weight;
    }
    const length = turn.fromArray(sum).length();
    dual.fromArray(sum, 4).multiply(inverse.copy(turn.normalize()).conjugate());
    point
      .applyQuaternion(turn)
      .addScaledVector(dual, 2 / length)
      .lerp(plain.divideScalar(total), PLAIN_SHARE)
      .toArray(positions, i);
    if (normals) part.fromArray(mesh.normals, i).applyQuaternion(turn).toArray(normals, i);
  }
  return { ...unweighted, rest: mesh.rest ?? mesh.positions, positions, normals };
}
