// Painted solids in metres: +y is up, +z is toward the camera, +x is the picture's right.
// Each takes options last: at [x, y, z], turn (degrees about y, or [x, y, z]), scale, and any mesh option.
import * as THREE from "three";
import { RoundedBoxGeometry } from "three/addons/geometries/RoundedBoxGeometry.js";
import { transform } from "./mesh.js";

const { degToRad } = THREE.MathUtils;
const vector = (point) => new THREE.Vector3(...point);
const flatPoints = (points) => points.map((point) => new THREE.Vector2(...point));

export function placement({ at = [0, 0, 0], turn = 0, scale = 1 }) {
  const angles = (Array.isArray(turn) ? turn : [0, turn, 0]).map(degToRad);
  return new THREE.Matrix4().compose(
    vector(at),
    new THREE.Quaternion().setFromEuler(new THREE.Euler(...angles, "YXZ")),
    vector(Array.isArray(scale) ? scale : [scale, scale, scale]),
  );
}

/** Moves a mesh, or nested lists of meshes, as one; other options are set on each. Returns a flat list. */
export function group(meshes, { at, turn, scale, ...options } = {}) {
  const matrix = placement({ at, turn, scale });
  return [meshes]
    .flat(Infinity)
    .filter(Boolean)
    .map((mesh) => ({ ...transform(mesh, matrix), ...options }));
}

export function fromGeometry(geometry, paint, options) {
  const { position, normal } = geometry.attributes;
  const indices = geometry.index?.array ?? new Uint32Array(position.count).map((_, i) => i);
  return group({ positions: position.array, normals: normal.array, indices, paint }, options)[0];
}

/** Centred on `at`. `round` is the corner radius. */
export function box(size, paint, { round = 0, ...options } = {}) {
  const geometry = round ? new RoundedBoxGeometry(...size, 2, round) : new THREE.BoxGeometry(...size);
  return fromGeometry(geometry, paint, options);
}

/** Upright and centred on `at`. `top` is the upper radius, for cones. */
export const cylinder = (radius, height, paint, { top = radius, sides = 32, ...options } = {}) =>
  fromGeometry(new THREE.CylinderGeometry(top, radius, height, sides), paint, options);

export const ball = (radius, paint, { sides = 26, ...options } = {}) =>
  fromGeometry(new THREE.SphereGeometry(radius, sides, Math.ceil(sides * 0.6)), paint, options);

/** Gentle corners become curves, so that a few points make a round pot. Sharp ones, such as rims, stay. */
const eased = (points) =>
  points.flatMap((point, i) => {
    if (i === 0 || i === points.length - 1) return point;
    const [before, after] = [points[i - 1], points[i + 1]].map((other) => other.clone().sub(point));
    if (before.angleTo(after) < degToRad(115)) return point;
    const reach = 0.48 * Math.min(before.length(), after.length());
    const [from, to] = [before, after].map((side) => side.setLength(reach).add(point));
    return new THREE.QuadraticBezierCurve(from, point, to).getPoints(3);
  });

/** A profile of [radius, y] points, bottom first, spun about y. */
export const lathe = (profile, paint, { sides = 28, ...options } = {}) =>
  fromGeometry(new THREE.LatheGeometry(eased(flatPoints(profile)), sides), paint, options);

/** An outline of [x, y] points given a depth along z, centred on its own plane. */
export function slab(outline, depth, paint, { holes = [], ...options } = {}) {
  const shape = new THREE.Shape(flatPoints(outline));
  shape.holes = holes.map((hole) => new THREE.Path(flatPoints(hole)));
  const geometry = new THREE.ExtrudeGeometry(shape, { depth, bevelEnabled: false });
  return fromGeometry(geometry.translate(0, 0, -depth / 2), paint, options);
}

/** A straight round bar between two points. */
export function rod(from, to, radius, paint, { top = radius, sides = 10, ...options } = {}) {
  const along = vector(to).sub(vector(from));
  const geometry = new THREE.CylinderGeometry(top, radius, along.length(), sides)
    .translate(0, along.length() / 2, 0)
    .applyQuaternion(new THREE.Quaternion().setFromUnitVectors(vector([0, 1, 0]), along.normalize()))
    .translate(...from);
  return fromGeometry(geometry, paint, options);
}

/** A smooth round bar through the points. */
export function tube(points, radius, paint, { closed = false, sides = 8, ...options } = {}) {
  const curve = new THREE.CatmullRomCurve3(points.map(vector), closed);
  return fromGeometry(
    new THREE.TubeGeometry(curve, points.length * 6, radius, sides, closed),
    paint,
    options,
  );
}

/** A ring in the xy plane. */
export const ring = (radius, thickness, paint, options) =>
  fromGeometry(new THREE.TorusGeometry(radius, thickness, 10, 36), paint, options);

/** A level sheet of [width, depth]. Its paint receives the place's x and z, so that neighbours line up. */
export function sheet(size, paint, options) {
  const mesh = fromGeometry(new THREE.PlaneGeometry(...size).rotateX(-Math.PI / 2), paint, options);
  return { casts: false, ...mesh, rest: mesh.positions };
}
