// Finds the nearest triangle at every pixel. Shading waits until that is known, so each pixel is painted once.
const NEAR = 0.04;

/** A mesh's vertices along a view's right, up and forward axes. */
export function toView({ positions }, { eye, right, up, forward }) {
  const view = new Float32Array(positions.length);
  for (let i = 0; i < positions.length; i += 3) {
    const x = positions[i] - eye.x;
    const y = positions[i + 1] - eye.y;
    const z = positions[i + 2] - eye.z;
    view[i] = x * right.x + y * right.y + z * right.z;
    view[i + 1] = x * up.x + y * up.y + z * up.z;
    view[i + 2] = x * forward.x + y * forward.y + z * forward.z;
  }
  return view;
}

/** Fills a triangle of screen points (x, y, nearness) at offsets a, b and c, where it is the nearest so far. */
export function fillTriangle(target, points, a, b, c, id) {
  if (points[a + 1] > points[b + 1]) return fillTriangle(target, points, b, a, c, id);
  if (points[b + 1] > points[c + 1]) return fillTriangle(target, points, a, c, b, id);
  const { width, height, nearness, ids } = target;
  const ay = points[a + 1];
  const by = points[b + 1];
  const cy = points[c + 1];
  const firstRow = Math.max(0, Math.ceil(ay - 0.5));
  const endRow = Math.min(height, Math.ceil(cy - 0.5));
  if (firstRow >= endRow) return;
  const ax = points[a];
  const bx = points[b];
  const cx = points[c];
  if ((ax < 0 && bx < 0 && cx < 0) || (ax > width && bx > width && cx > width)) return;
  const area = (bx - ax) * (cy - ay) - (cx - ax) * (by - ay);
  if (area === 0) return;
  const az = points[a + 2];
  const perX = ((points[b + 2] - az) * (cy - ay) - (points[c + 2] - az) * (by - ay)) / area;
  const perY = ((points[c + 2] - az) * (bx - ax) - (points[b + 2] - az) * (cx - ax)) / area;
  for (let row = firstRow; row < endRow; row++) {
    const y = row + 0.5;
    const long = ax + ((cx - ax) * (y - ay)) / (cy - ay);
    const short = y < by ? ax + ((bx - ax) * (y - ay)) / (by - ay) : bx + ((cx - bx) * (y - by)) / (cy - by);
    const first = Math.min(width, Math.max(0, Math.ceil(Math.min(long, short) - 0.5))) | 0;
    const end = (row * width + Math.max(0, Math.min(width, Math.ceil(Math.max(long, short) - 0.5)))) | 0;
    let z = az + (first + 0.5 - ax) * perX + (y - ay) * perY;
    for (let i = (row * width + first) | 0; i < end; i++, z += perX)
      if (z > nearness[i]) {
        nearness[i] = z;
        if (ids) ids[i] = id;
      }
  }
}

/** The part of a triangle in front of the lens, as view-space points. */
function frontPart(view, corners) {
  return corners.flatMap((from, k) => {
    const to = corners[(k + 1) % 3];
    const kept = view[from + 2] >= NEAR ? [...view.subarray(from, from + 3)] : [];
    if (view[from + 2] >= NEAR === view[to + 2] >= NEAR) return kept;
    const amount = (NEAR - view[from + 2]) / (view[to + 2] - view[from + 2]);
    return [...kept, ...[0, 1, 2].map((i) => view[from + i] + (view[to + i] - view[from + i]) * amount)];
  });
}

/** Returns each pixel's nearness (1 / depth, 0 for sky) and triangle id, and each id's mesh. */
export function rasterize(meshes, camera, width, height) {
  const focal = camera.focal * height;
  const target = {
    width,
    height,
    nearness: new Float32Array(width * height),
    ids: new Int32Array(width * height).fill(-1),
  };
  const project = (view) => {
    const points = new Float64Array(view.length);
    for (let i = 0; i < view.length; i += 3) {
      points[i] = width / 2 + (view[i] * focal) / view[i + 2];
      points[i + 1] = height / 2 - (view[i + 1] * focal) / view[i + 2];
      points[i + 2] = 1 / view[i + 2];
    }
    return points;
  };
  const meshOf = new Int32Array(meshes.reduce((sum, mesh) => sum + mesh.indices.length / 3, 0));
  const firstIds = [];
  let id = 0;
  const views = meshes.map((mesh, index) => {
    const view = toView(mesh, camera);
    const points = project(view);
    const { indices } = mesh;
    firstIds.push(id);
    meshOf.fill(index, id, id + indices.length / 3);
    for (let t = 0; t < indices.length; t += 3, id++) {
      const a = indices[t] * 3;
      const b = indices[t + 1] * 3;
      const c = indices[t + 2] * 3;
      const behind = (view[a + 2] < NEAR) + (view[b + 2] < NEAR) + (view[c + 2] < NEAR);
      if (behind === 0) fillTriangle(target, points, a, b, c, id);
      else if (behind < 3) {
        const part = project(frontPart(view, [a, b, c]));
        for (let k = 6; k < part.length; k += 3) fillTriangle(target, part, 0, k - 3, k, id);
      }
    }
    return view;
  });
  return { ...target, focal, meshes, views, meshOf, firstIds };
}
