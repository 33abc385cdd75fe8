// A mesh is { positions, indices, paint } plus optional per-vertex arrays and drawing options:
//   normals   computed when missing
//   rest      the coordinates that a paint function receives; positions when missing
//   weights   one row of bone weights a vertex, for meshes worn by a figure
//   soft      0 to 1 a vertex: lifts shadows and drops inner lines, for faces
//   ink       "figure", "thing", "set" or "none"
//   seam      meshes that share this key get no line where they merely meet
//   casts     false for surfaces that must not shade the stage
import { Matrix3, Vector3 } from "three";

const VERTEX_ARRAYS = ["positions", "normals", "rest", "weights", "soft"];
const arraysOf = (mesh) =>
  VERTEX_ARRAYS.filter((name) => mesh[name]).map((name) => [
    name,
    (mesh[name].length * 3) / mesh.positions.length,
  ]);

export function vertexNormals({ positions: p, indices }) {
  const normals = new Float32Array(p.length);
  for (let t = 0; t < indices.length; t += 3) {
    const a = indices[t] * 3;
    const b = indices[t + 1] * 3;
    const c = indices[t + 2] * 3;
    for (let axis = 0; axis < 3; axis++) {
      const u = (axis + 1) % 3;
      const v = (axis + 2) % 3;
      const area =
        (p[b + u] - p[a + u]) * (p[c + v] - p[a + v]) - (p[b + v] - p[a + v]) * (p[c + u] - p[a + u]);
      normals[a + axis] += area;
      normals[b + axis] += area;
      normals[c + axis] += area;
    }
  }
  for (let i = 0; i < normals.length; i += 3) {
    const length = Math.sqrt(normals[i] ** 2 + normals[i + 1] ** 2 + normals[i + 2] ** 2) || 1;
    for (let axis = 0; axis < 3; axis++) normals[i + axis] /= length;
  }
  return normals;
}

/** Builds a mesh whose vertices are blends of the old ones: `blends` holds (from, to, amount) triples. */
function reblend(mesh, blends, indices) {
  const result = { ...mesh, indices: Uint32Array.from(indices) };
  for (const [name, width] of arraysOf(mesh)) {
    const source = mesh[name];
    const target = new Float32Array((blends.length / 3) * width);
    for (let i = 0, out = 0; i < blends.length; i += 3) {
      const from = blends[i] * width;
      const to = blends[i + 1] * width;
      const amount = blends[i + 2];
      for (let k = 0; k < width; k++)
        target[out++] = source[from + k] + (source[to + k] - source[from + k]) * amount;
    }
    result[name] = target;
  }
  return result;
}

function blendCollector(vertexCount) {
  const blends = [];
  const kept = new Int32Array(vertexCount).fill(-1);
  const onEdges = new Map();
  const add = (from, to, amount) => blends.push(from, to, amount) / 3 - 1;
  return {
    blends,
    keep: (vertex) => (kept[vertex] < 0 ? (kept[vertex] = add(vertex, vertex, 0)) : kept[vertex]),
    between(from, to, amount) {
      const key = Math.min(from, to) * vertexCount + Math.max(from, to);
      if (!onEdges.has(key)) onEdges.set(key, add(from, to, amount));
      return onEdges.get(key);
    },
  };
}

/** Keeps the part where field(x, y, z, vertex) is positive, cutting triangles along the boundary. */
export function clip(mesh, field) {
  const { positions: p, indices } = mesh;
  const values = new Float32Array(p.length / 3).map((_, i) => field(p[i * 3], p[i * 3 + 1], p[i * 3 + 2], i));
  const { blends, keep, between } = blendCollector(values.length);
  const triangles = [];
  for (let t = 0; t < indices.length; t += 3) {
    const corners = [];
    for (let k = 0; k < 3; k++) {
      const from = indices[t + k];
      const to = indices[t + ((k + 1) % 3)];
      if (values[from] > 0) corners.push(keep(from));
      if (values[from] > 0 !== values[to] > 0)
        corners.push(between(from, to, values[from] / (values[from] - values[to])));
    }
    for (let k = 2; k < corners.length; k++) triangles.push(corners[0], corners[k - 1], corners[k]);
  }
  return reblend(mesh, blends, triangles);
}

/** Splits each triangle in four, bowing new vertices toward the surface that the normals describe. */
export function subdivide(mesh) {
  const normals = mesh.normals ?? vertexNormals(mesh);
  const { positions: p, indices } = mesh;
  const { blends, keep, between } = blendCollector(p.length / 3);
  const triangles = [];
  for (let t = 0; t < indices.length; t += 3) {
    const a = indices[t];
    const b = indices[t + 1];
    const c = indices[t + 2];
    const ab = between(a, b, 0.5);
    const bc = between(b, c, 0.5);
    const ca = between(c, a, 0.5);
    triangles.push(keep(a), ab, ca, keep(b), bc, ab, keep(c), ca, bc, ab, bc, ca);
  }
  const finer = reblend(mesh, blends, triangles);
  for (let i = 0; i < blends.length; i += 3) {
    const from = blends[i] * 3;
    const to = blends[i + 1] * 3;
    let riseFrom = 0;
    let riseTo = 0;
    for (let k = 0; k < 3; k++) {
      riseFrom += (p[from + k] - p[to + k]) * normals[from + k];
      riseTo += (p[to + k] - p[from + k]) * normals[to + k];
    }
    for (let k = 0; k < 3; k++)
      finer.positions[i + k] += (riseFrom * normals[from + k] + riseTo * normals[to + k]) / 8;
  }
  if (!mesh.bones) return finer;
  // Each new triangle keeps the bone of the one that it was cut from.
  const bones = new Uint8Array(finer.positions.length / 3);
  finer.indices.forEach((vertex, i) => (bones[vertex] = mesh.bones[indices[Math.floor(i / 12) * 3]]));
  return { ...finer, bones };
}

/** Returns a copy of a per-vertex array, eased toward each vertex's neighbours by amount(vertex), from 0 to 1. */
export function relax(mesh, values, rounds, amount = () => 1) {
  const count = mesh.positions.length / 3;
  const width = values.length / count;
  const { starts, neighbours } = adjacency(mesh.indices, count);
  const amounts = new Float32Array(count).map((_, vertex) => amount(vertex) * 0.6);
  const moving = new Uint32Array(count)
    .map((_, vertex) => vertex)
    .filter((v) => amounts[v] > 0 && starts[v + 1] > starts[v]);
  const result = Float32Array.from(values);
  const column = new Float32Array(count);
  const eased = new Float32Array(moving.length);
  for (let k = 0; k < width; k++) {
    for (let vertex = 0; vertex < count; vertex++) column[vertex] = values[vertex * width + k];
    // Most columns of bone weights are level wherever the mesh is being eased, and stop after one round.
    for (let round = 0, isMoving = true; round < rounds && isMoving; round++) {
      isMoving = easeColumn(column, eased, moving, amounts, starts, neighbours);
    }
    for (let i = 0; i < moving.length; i++) result[moving[i] * width + k] = column[moving[i]];
  }
  return result;
}

function easeColumn(column, eased, moving, amounts, starts, neighbours) {
  let change = 0;
  for (let i = 0; i < moving.length; i++) {
    const vertex = moving[i];
    let sum = 0;
    for (let n = starts[vertex]; n < starts[vertex + 1]; n++) sum += column[neighbours[n]];
    const step = (sum / (starts[vertex + 1] - starts[vertex]) - column[vertex]) * amounts[vertex];
    eased[i] = column[vertex] + step;
    change += Math.abs(step);
  }
  for (let i = 0; i < moving.length; i++) column[moving[i]] = eased[i];
  return change > 0;
}

const adjacencies = new WeakMap();

/** Each vertex's neighbours, one entry for each triangle that joins them. */
function adjacency(indices, count) {
  if (adjacencies.has(indices)) return adjacencies.get(indices);
  const starts = new Uint32Array(count + 1);
  for (let t = 0; t < indices.length; t++) starts[indices[t] + 1] += 2;
  for (let vertex = 0; vertex < count; vertex++) starts[vertex + 1] += starts[vertex];
  const next = starts.slice();
  const neighbours = new Uint32Array(indices.length * 2);
  for (let t = 0; t < indices.length; t++)
    for (let k = 1; k < 3; k++) neighbours[next[indices[t]]++] = indices[t - (t % 3) + ((t + k) % 3)];
  adjacencies.set(indices, { starts, neighbours });
  return adjacencies.get(indices);
}

/** Moves a mesh by a Matrix4. Its paint stays attached. */
export function transform(mesh, matrix) {
  const vector = new Vector3();
  const moved = (source, move) => {
    const target = new Float32Array(source.length);
    for (let i = 0; i < source.length; i += 3) move(vector.fromArray(source, i)).toArray(target, i);
    return target;
  };
  const normalMatrix = new Matrix3().getNormalMatrix(matrix);
  return {
    ...mesh,
    rest: mesh.rest ?? mesh.positions,
    positions: moved(mesh.positions, (point) => point.applyMatrix4(matrix)),
    normals: mesh.normals && moved(mesh.normals, (normal) => normal.applyNormalMatrix(normalMatrix)),
  };
}
