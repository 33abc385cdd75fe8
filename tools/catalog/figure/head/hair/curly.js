// Short curly styles.
import { Vector3 } from "three";
import { smoothstep } from "../../../draw/color.js";
import { onSkull } from "../space.js";
import { curls } from "./curls.js";
import { outwardAt } from "./guides.js";
import { leaf, lock } from "./locks.js";

/** One curl that falls from the mass and hooks to the left or right by the sign of `turn`. */
function ringlet([bearing, y, turn], seed) {
  const centre = onSkull(bearing, y, 13);
  const out = outwardAt(centre);
  const up = new Vector3(0, 1, 0).projectOnPlane(out).normalize();
  const spine = Array.from({ length: 15 }, (_, row) =>
    up
      .clone()
      .applyAxisAngle(out, turn * row * 0.3)
      .multiplyScalar(14 - row * 0.35)
      .addScaledVector(out, 7 - row)
      .add(centre),
  );
  return lock(spine, { width: 7, depth: 4, taper: leaf, seed, shineAt: 18 });
}

export const fade = (person) =>
  curls(person, ({ y }) => 3 + 17 * smoothstep(0.2, 0.8, y), {
    count: 520,
    radius: 7,
    lowest: 34,
    isTrimmed: true,
  });

export const looseCurls = (person) => [
  ...curls(person, ({ y, z }) => 7 + (17 + z * 6) * smoothstep(0, 0.7, y), {
    count: 210,
    radius: 14,
    isTrimmed: true,
  }),
  ...[
    [-42, 58, 1],
    [-22, 64, 1],
    [-2, 61, 1],
    [20, 66, -1],
    [40, 60, -1],
  ].map(ringlet),
];

export const closeCrop = (person) =>
  curls(person, ({ y }) => 3 + 4.5 * smoothstep(0, 0.7, y), { count: 360, radius: 7, isTrimmed: true });
