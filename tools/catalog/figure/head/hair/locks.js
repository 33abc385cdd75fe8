// Locks are flattened tubes with tapered ends. Their paint coordinates are (lock and place across it, along, height).
import { CatmullRomCurve3, Vector3 } from "three";
import { smoothstep } from "../../../draw/color.js";
import { direction, flatten, fromBall, ringIndices, scatter, SKULL } from "../space.js";

export const RING = 6;

const pointed = (t) => (0.55 + 0.45 * smoothstep(0, 0.25, t)) * (1 - Math.max(0, t * 2.5 - 1.5) ** 2.2);
export const blunt = (t) => (0.55 + 0.45 * smoothstep(0, 0.25, t)) * (1 - 0.75 * smoothstep(0.86, 1, t));

/** Away from the skull, or from the column below it. */
const outwardAt = (point) =>
  point
    .clone()
    .sub(SKULL.centre)
    .setY(Math.max(point.y - SKULL.centre.y, -12))
    .normalize();

/** One lock along a spine of points. With `hangsBelow`, what lies under that height swings with gravity. */
export function lock(
  spine,
  { width, depth = 4, taper = pointed, seed = 0, hangsBelow, outward = outwardAt },
) {
  const points = [];
  const normals = [];
  const rest = [];
  spine.forEach((centre, row) => {
    const t = row / (spine.length - 1);
    const along = spine[Math.min(row + 1, spine.length - 1)].clone().sub(spine[Math.max(row - 1, 0)]);
    const out = outward(centre);
    const across = along.clone().cross(out).normalize();
    const up = across.clone().cross(along).normalize();
    const size = taper(t);
    for (let corner = 0; corner < RING; corner++) {
      const angle = (corner / RING) * Math.PI * 2;
      const offset = across
        .clone()
        .multiplyScalar(Math.cos(angle) * width)
        .addScaledVector(up, Math.sin(angle) * depth);
      const roundness = depth / width > 0.6 ? 2 : 0.16;
      points.push(centre.clone().addScaledVector(offset, size));
      normals.push(offset.setLength(roundness).add(out).normalize());
      rest.push(seed + 0.5 + Math.cos(angle) * 0.499, t, centre.y);
    }
  });
  const firstLoose = spine.findIndex(({ y }) => y < hangsBelow);
  return {
    positions: flatten(points),
    normals: flatten(normals),
    rest: Float32Array.from(rest),
    indices: ringIndices(spine.length, RING),
    firstLoose: firstLoose < 0 ? undefined : Math.max(1, firstLoose),
  };
}

export const curveThrough = (points, rows) =>
  new CatmullRomCurve3(points.map((point) => new Vector3(...point))).getSpacedPoints(rows);

/** Follows [bearing, y, lift] stops over the skull, and straight down from its widest part if the hair hangs. */
function comb(stops, rows, hangs) {
  const path = new CatmullRomCurve3(stops.map(([bearing, y]) => direction(bearing, y, hangs)));
  const lifts = new CatmullRomCurve3(stops.map(([, , lift], i) => new Vector3(i * 50, lift, 0)));
  path.arcLengthDivisions = 40;
  return Array.from({ length: rows + 1 }, (_, row) => {
    const t = path.getUtoTmapping(row / rows);
    const toward = path.getPoint(t);
    const lift = lifts.getPoint(t).y;
    if (!hangs || toward.y > 0) return fromBall(toward.normalize(), lift);
    return fromBall(toward.clone().setY(0).normalize(), lift).setY(SKULL.centre.y + toward.y * SKULL.radii.y);
  });
}

/**
 * `count` locks spread evenly between guides, each a list of [bearing, y, lift] stops from root to tip.
 * `ragged` varies their lengths, `tousle` lifts their tips, and `wave` swings the hanging part.
 */
export function fan(guides, count, { rows = 12, ragged = 0, tousle = 0, wave = 0, ...options }) {
  return Array.from({ length: count }, (_, index) => {
    const place = (index / Math.max(1, count - 1)) * (guides.length - 1);
    const from = guides[Math.floor(place)];
    const to = guides[Math.ceil(place)];
    const stops = from.map((stop, i) => stop.map((value, k) => value + (to[i][k] - value) * (place % 1)));
    const seed = index + Math.abs(Math.round(guides[0][0][0] + guides[0][1][0]));
    const tip = stops.at(-1);
    tip[1] += ragged * scatter(seed);
    tip[2] += tousle * scatter(seed + 0.3);
    const spine = comb(stops, rows, options.hangsBelow !== undefined);
    for (const point of spine) {
      const swing = wave * smoothstep(-10, -110, point.y) * Math.sin(point.y / 19 + index * 0.35);
      const out = outwardAt(point).setY(0);
      point.addScaledVector(out, swing * 0.6).x += swing * 0.7 * Math.sign(stops[1][0]);
    }
    return lock(spine, { seed, ...options });
  });
}

const mirrored = (guides) => guides.map((stops) => stops.map(([bearing, ...rest]) => [-bearing, ...rest]));

export const bothSides = (guides, count, options) =>
  [guides, mirrored(guides)].flatMap((side) => fan(side, count, options));
