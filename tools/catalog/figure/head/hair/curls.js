// Curly hair is a cloud: a mass with round tufts that scallop its outline.
import { SphereGeometry, Vector3 } from "three";
import { bearingOf, flatten, fromBall, pointsOf, scatter } from "../space.js";
import { hairline, scalp } from "./scalp.js";

const tuftShape = (sides, rings) => new SphereGeometry(1, sides, rings).rotateX(Math.PI / 2);
const SMALL_TUFT = tuftShape(8, 5);
const LARGE_TUFT = tuftShape(10, 6);
const AHEAD = new Vector3(0, 0, 1);

/** Directions spread evenly over a ball, in a sunflower spiral. */
const spiral = (count) =>
  Array.from({ length: count }, (_, i) =>
    new Vector3().setFromSphericalCoords(1, Math.acos(1 - (2 * i + 1) / count), i * 2.39996),
  );

/** Its paint coordinates are those of a unit disc that faces outward, then its height on the cloud. */
function tuft(centre, outward, radius, seed) {
  const shape = radius > 12 ? LARGE_TUFT : SMALL_TUFT;
  const corners = pointsOf(shape.attributes.position.array);
  const axis = AHEAD.clone().add(outward).normalize();
  const offsets = corners.map((point) =>
    point.clone().applyAxisAngle(AHEAD, seed).applyAxisAngle(axis, Math.PI),
  );
  const size = radius * (0.8 + 0.4 * scatter(seed));
  return {
    positions: flatten(offsets.map((offset) => centre.clone().addScaledVector(offset, size))),
    normals: flatten(offsets.map((offset) => outward.clone().addScaledVector(offset, 0.3).normalize())),
    rest: flatten(corners.map((point) => point.clone().setZ(outward.y))),
    indices: shape.index.array,
    isCurl: true,
  };
}

/** With `isTrimmed`, tufts sink into the mass toward its edge, which leaves a barber's clean hairline. */
export function curls(person, lift, { count, radius, lowest = -99, isTrimmed }) {
  const tufts = spiral(count).flatMap((toward, seed) => {
    const root = fromBall(toward);
    const above = root.y - Math.max(lowest, hairline(person)(Math.abs(bearingOf(root.x, root.z))));
    if (above < radius * (isTrimmed ? 0.8 : 0.3)) return [];
    const share = Math.min(1, isTrimmed ? 0.15 + above / 28 : 0.45 + above / 40);
    const depth = lift(toward) * share - radius * (isTrimmed ? 0.6 : 0.45);
    return [tuft(fromBall(toward, depth), toward, radius, seed)];
  });
  return [scalp(person, (toward) => lift(toward) - 2, lowest), ...tufts];
}

export const puff = (centre, size) => [
  tuft(centre, AHEAD, size * 0.85, 1),
  ...spiral(36).map((toward, seed) =>
    tuft(centre.clone().addScaledVector(toward, size * 0.72), toward, size * 0.39, seed),
  ),
];
