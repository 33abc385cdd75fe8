// Heads are designed in head space: about millimetres from between the eyes, with +z ahead and +x their left.
import { MathUtils, Vector3 } from "three";
import { smoothstep } from "../../draw/color.js";
import { BONE, BONES } from "../bones.js";

/** Every cranium is fitted to this ellipsoid, so that any hair or hat fits any head. */
export const SKULL = { centre: new Vector3(0, 20, -68), radii: new Vector3(73, 90, 95) };
const MEAN_RADIUS = 86;

export const toBall = (point) => point.clone().sub(SKULL.centre).divide(SKULL.radii);

/** The point `lift` above the skull, for a direction on the unit ball. */
export const fromBall = (direction, lift = 0) =>
  SKULL.radii.clone().addScalar(lift).multiply(direction).add(SKULL.centre);

export const liftOf = (point) => (toBall(point).length() - 1) * MEAN_RADIUS;

/** The direction at height y and `bearing` degrees from the nose. Hair that hangs keeps the skull's full width. */
export function direction(bearing, y, hangs = false) {
  const rise = (y - SKULL.centre.y) / SKULL.radii.y;
  const reach = hangs && rise < 0 ? 1 : Math.sqrt(Math.max(0, 1 - rise * rise));
  const angle = MathUtils.degToRad(bearing);
  return new Vector3(Math.sin(angle) * reach, rise, Math.cos(angle) * reach);
}

export const onSkull = (bearing, y, lift = 0) => fromBall(direction(bearing, y), lift);

export const bearingOf = (x, z) =>
  MathUtils.radToDeg(Math.atan2(x / SKULL.radii.x, (z - SKULL.centre.z) / SKULL.radii.z));

/** A function that eases through [input, output] stops. */
export const through = (stops) => (input) => {
  let i = 1;
  while (i < stops.length - 1 && input > stops[i][0]) i++;
  const share = MathUtils.clamp(MathUtils.inverseLerp(stops[i - 1][0], stops[i][0], input), 0, 1);
  return MathUtils.lerp(stops[i - 1][1], stops[i][1], (share + smoothstep(0, 1, share) * 0.3) / 1.3);
};

/** Like `through` for inputs from 0 up, with its corners rounded off over `radius`. */
export function smoothlyThrough(stops, radius = 5) {
  const cornered = through(stops);
  const table = Float32Array.from({ length: stops.at(-1)[0] + radius + 2 }, (_, input) => {
    let sum = 0;
    for (let step = -radius; step <= radius; step++) sum += cornered(Math.abs(input + step));
    return sum / (2 * radius + 1);
  });
  return (input) => {
    const below = Math.min(table.length - 2, Math.floor(input));
    return MathUtils.lerp(table[below], table[below + 1], input - below);
  };
}

/** A repeatable number from 0 to 1. */
export const scatter = (seed) => Math.abs(Math.sin(seed * 12.9898 + 4.1) * 43758.5453) % 1;

export const pointsOf = (positions) =>
  Array.from({ length: positions.length / 3 }, (_, i) => new Vector3().fromArray(positions, i * 3));

export function flatten(points) {
  const values = new Float32Array(points.length * 3);
  points.forEach((point, i) => point.toArray(values, i * 3));
  return values;
}

/** Triangles over rows of `columns` vertices, each row a closed ring. */
export function ringIndices(rows, columns) {
  const indices = [];
  for (let i = 0; i < (rows - 1) * columns; i++) {
    const beside = i - (i % columns) + ((i + 1) % columns);
    indices.push(i, beside, i + columns, beside, beside + columns, i + columns);
  }
  return Uint32Array.from(indices);
}

/** Carries a mesh from head space onto a body, fixed to the head bone. */
export function wear({ head: { origin, unit } }, mesh) {
  const weights = new Float32Array((mesh.positions.length / 3) * BONES.length);
  for (let i = BONE.head; i < weights.length; i += BONES.length) weights[i] = 1;
  return {
    rest: mesh.positions,
    ...mesh,
    positions: mesh.positions.map((value, i) => value * unit + origin.getComponent(i % 3)),
    keepsNormals: Boolean(mesh.normals),
    weights,
  };
}
