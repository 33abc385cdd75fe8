// Locks are flattened tubes with tapered ends, for hair that moves or stands free of the head.
import { MathUtils } from "three";
import { smoothstep } from "../../../draw/color.js";
import { flatten, ringIndices, scatter } from "../space.js";
import { between, comb, distancesAlong, outwardAt, seedOf } from "./guides.js";

const RING = 8;

const pointed = (t) => (0.55 + 0.45 * smoothstep(0, 0.25, t)) * (1 - Math.max(0, t * 2.5 - 1.5) ** 2.2);
export const blunt = (t) => (0.55 + 0.45 * smoothstep(0, 0.25, t)) * (1 - 0.75 * smoothstep(0.86, 1, t));
/** Pointed at the root too, so that it grows out of the hair beneath without a step. */
export const leaf = (t) => (4 * t * (1 - t)) ** 0.8;

/**
 * One lock along a spine of points. With `hangsBelow`, what lies under that height swings with gravity.
 * Below the ears it thickens to `hangingDepth`, since a flat lock seen edge on is a string.
 */
export function lock(spine, options) {
  const { width, depth = 4, hangingDepth = depth, taper = pointed } = options;
  const { seed = 0, shineAt = 50, hangsBelow, outward = outwardAt } = options;
  const distances = distancesAlong(spine);
  const roundness = depth / width > 0.6 ? 1.2 : 0.16;
  const stripes = Math.ceil((width + hangingDepth) / 22);
  const points = [];
  const normals = [];
  const rest = [];
  spine.forEach((centre, row) => {
    const along = spine[Math.min(row + 1, spine.length - 1)].clone().sub(spine[Math.max(row - 1, 0)]);
    const out = outward(centre);
    const across = along.clone().cross(out).normalize();
    const up = across.clone().cross(along).normalize();
    const size = taper(distances[row] / distances.at(-1));
    const thickness = MathUtils.lerp(depth, hangingDepth, smoothstep(0, -100, centre.y));
    for (let corner = 0; corner < RING; corner++) {
      const angle = (corner / RING) * Math.PI * 2;
      const offset = across
        .clone()
        .multiplyScalar(Math.cos(angle) * width)
        .addScaledVector(up, Math.sin(angle) * thickness);
      points.push(centre.clone().addScaledVector(offset, size));
      normals.push(offset.setLength(roundness).add(out).normalize());
      rest.push((seed + Math.abs(angle / Math.PI - 1)) * stripes, distances[row] - shineAt, centre.y);
    }
  });
  const firstLoose = spine.findIndex(({ y }) => y < hangsBelow);
  return {
    positions: flatten(points),
    normals: flatten(normals),
    rest: Float32Array.from(rest),
    indices: ringIndices(spine.length, RING),
    hanging: firstLoose >= 0 && { firstLoose: Math.max(1, firstLoose), rows: spine.length, ringSize: RING },
  };
}

/**
 * `count` locks spread evenly between guides.
 * `ragged` varies their lengths, `tousle` lifts their tips, and `wave` swings the hanging part.
 */
export function fan(guides, count, { rows = 12, ragged = 0, tousle = 0, wave = 0, ...options }) {
  return Array.from({ length: count }, (_, index) => {
    const stops = between(guides, index / Math.max(1, count - 1));
    const seed = index + seedOf(guides);
    const tip = stops.at(-1);
    tip[1] += ragged * scatter(seed);
    tip[2] += tousle * scatter(seed + 0.3);
    const pointAt = comb(stops, options.hangsBelow !== undefined);
    const spine = Array.from({ length: rows + 1 }, (_, row) => pointAt(row / rows));
    for (const point of spine) {
      // Neighbours swing nearly in step, so that they stay one mass.
      const swing = wave * smoothstep(10, -90, point.y) * Math.sin(point.y / 21 - 0.6 + index * 0.14);
      const out = outwardAt(point).setY(0);
      point.addScaledVector(out, swing * 0.6).x += swing * 0.7 * Math.sign(stops[2][0]);
    }
    return lock(spine, { seed, ...options });
  });
}
