import { Vector3 } from "three";
import { smoothstep } from "./color.js";
import { fillTriangle, toView } from "./raster.js";

/** Looks along `forward` at a square of the scene, and keeps the nearest surface in each cell. */
function depthMap(meshes, { centre, radius }, forward, size) {
  // Upright edges run along the cells' diagonal, where filtering leaves no steps in their shadows.
  const right = new Vector3(0, 1, 1e-6)
    .cross(forward)
    .normalize()
    .applyAxisAngle(forward, Math.PI / 4);
  const view = { eye: centre, right, up: forward.clone().cross(right), forward };
  const scale = size / (2 * radius);
  const target = { width: size, height: size, nearness: new Float32Array(size * size).fill(-1e9), ids: null };
  for (const mesh of meshes) {
    const points = Float64Array.from(toView(mesh, view));
    for (let i = 0; i < points.length; i += 3) {
      points[i] = points[i] * scale + size / 2;
      points[i + 1] = points[i + 1] * scale + size / 2;
      points[i + 2] *= -1;
    }
    const { indices } = mesh;
    for (let t = 0; t < indices.length; t += 3)
      fillTriangle(target, points, indices[t] * 3, indices[t + 1] * 3, indices[t + 2] * 3, 0);
  }
  return { ...view, size, scale, nearness: target.nearness };
}

const hardShadow = (gap) => (gap > 0 ? 0 : 1);
// On a body, the shadow of something far off reads as a stain, so it fades with the gap that it crosses.
const fadingShadow = (gap) => (gap > 0 ? 0.86 * smoothstep(0.09, 0.26, gap) : 1);

/** The share of light that reaches a point, or -1 outside the map. */
function sample({ eye, right, up, forward, size, scale, nearness }, px, py, pz, nx, ny, nz, isFigure) {
  const lift = 2 / scale + (isFigure ? 0.006 : 0);
  const passed = isFigure ? fadingShadow : hardShadow;
  const x = px + nx * lift - eye.x;
  const y = py + ny * lift - eye.y;
  const z = pz + nz * lift - eye.z;
  const u = (x * right.x + y * right.y + z * right.z) * scale + size / 2 - 1;
  const v = (x * up.x + y * up.y + z * up.z) * scale + size / 2 - 1;
  if (u < 0 || v < 0 || u >= size - 2 || v >= size - 2) return -1;
  const own = lift - (x * forward.x + y * forward.y + z * forward.z);
  const across = u - (u | 0);
  const down = v - (v | 0);
  let lit = 0;
  for (let row = 0, i = (v | 0) * size + (u | 0); row < 3; row++, i += size)
    lit +=
      (row === 0 ? 1 - down : row === 1 ? 1 : down) *
      (passed(nearness[i] - own) * (1 - across) +
        passed(nearness[i + 1] - own) +
        passed(nearness[i + 2] - own) * across);
  return lit / 4;
}

const ROOM = { centre: new Vector3(0, 1, -2), radius: 5.5 };
const LANDSCAPE = { centre: new Vector3(0, 0, -9), radius: 20 };

/** Cast shadows, from the finest map that covers a point: the subject's, the room's or the landscape's. */
export function castShadows(meshes, subject, toSun, size) {
  const casters = meshes.filter((mesh) => mesh.casts !== false);
  const forward = toSun.clone().negate();
  const maps = [subject, ROOM, LANDSCAPE].map((area) => depthMap(casters, area, forward, size));
  return (x, y, z, nx, ny, nz, isFigure) => {
    let lit = -1;
    for (let i = 0; i < maps.length && lit < 0; i++) lit = sample(maps[i], x, y, z, nx, ny, nz, isFigure);
    return Math.abs(lit);
  };
}

const CONTACT_SIZE = 320;
const CONTACT_REACH = 0.13;

function blurLines(values, along, across) {
  return values.map((_, i) => {
    const place = Math.floor(i / along) % across;
    if (place < 2 || place >= across - 2) return 0;
    return (
      (values[i - 2 * along] + values[i - along] + values[i] + values[i + along] + values[i + 2 * along]) / 5
    );
  });
}

/** The soft dark that gathers on the ground under whatever is close to it. It keeps feet from floating. */
export function contactShade(meshes, centre) {
  const area = { centre: new Vector3(centre.x, 0, centre.z), radius: 3.2 };
  const casters = meshes.filter((mesh) => mesh.casts !== false && mesh.ink !== "set");
  const { right, up, scale, nearness } = depthMap(casters, area, new Vector3(0, 1, 0), CONTACT_SIZE);
  const closeness = nearness.map((value) => Math.max(0, Math.min(1, 1 + value / CONTACT_REACH)));
  const dark = blurLines(blurLines(closeness, 1, CONTACT_SIZE), CONTACT_SIZE, CONTACT_SIZE);
  return (x, z) => {
    const u = ((x - centre.x) * right.x + (z - centre.z) * right.z) * scale + CONTACT_SIZE / 2 - 0.5;
    const v = ((x - centre.x) * up.x + (z - centre.z) * up.z) * scale + CONTACT_SIZE / 2 - 0.5;
    if (u < 0 || v < 0 || u >= CONTACT_SIZE - 1 || v >= CONTACT_SIZE - 1) return 0;
    const i = (v | 0) * CONTACT_SIZE + (u | 0);
    const across = u - (u | 0);
    const upper = dark[i] + (dark[i + 1] - dark[i]) * across;
    const lower = dark[i + CONTACT_SIZE] + (dark[i + CONTACT_SIZE + 1] - dark[i + CONTACT_SIZE]) * across;
    return upper + (lower - upper) * (v - (v | 0));
  };
}
