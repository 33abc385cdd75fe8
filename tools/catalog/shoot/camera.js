import { Vector3 } from "three";

const SENSOR_HEIGHT_MM = 34.6;
/** The full-frame equivalents of a phone's lenses. */
export const LENS_MM = { 0.5: 14, 1: 26, 2: 50, 3: 75, front: 23 };

/** A view from `eye` to `aim`. `focal` is in picture heights. */
export function cameraAt(eye, aim, lens, top = new Vector3(0, 1, 0)) {
  const forward = aim.clone().sub(eye).normalize();
  const right = forward.clone().cross(top).normalize();
  return { eye, forward, right, up: right.clone().cross(forward), focal: LENS_MM[lens] / SENSOR_HEIGHT_MM };
}

/** Where a point falls in the 3:4 picture: x and y run from -1 to 1, and y is up. */
export function project({ eye, forward, right, up, focal }, point) {
  const offset = point.clone().sub(eye);
  const depth = offset.dot(forward);
  const scale = (2 * focal) / Math.max(depth, 0.01);
  return { x: (offset.dot(right) * scale) / 0.75, y: offset.dot(up) * scale, depth, scale };
}
