import { BONES } from "../bones.js";

/** A weighted tube of closed rings. `vertexAt(ring, k, weights)` fills in a vertex's bone weights and returns its place. */
export function loft(ringCount, around, vertexAt) {
  const positions = new Float32Array(ringCount * around * 3);
  const weights = new Float32Array(ringCount * around * BONES.length);
  const indices = [];
  for (let ring = 0, vertex = 0; ring < ringCount; ring++)
    for (let k = 0; k < around; k++, vertex++) {
      const row = weights.subarray(vertex * BONES.length, (vertex + 1) * BONES.length);
      positions.set(vertexAt(ring, k, row), vertex * 3);
      const next = ring * around + ((k + 1) % around);
      if (ring > 0) indices.push(vertex - around, next - around, next, vertex - around, next, vertex);
    }
  return { positions, weights, indices: Uint32Array.from(indices) };
}
