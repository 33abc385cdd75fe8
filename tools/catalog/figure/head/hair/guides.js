// A guide is a list of [bearing, y, lift] stops from root to tip. Hair is combed along guides and between them.
import { CatmullRomCurve3, Vector3 } from "three";
import { direction, fromBall, SKULL } from "../space.js";

/** Away from the skull, or from the column below it. */
export const outwardAt = (point) =>
  point
    .clone()
    .sub(SKULL.centre)
    .setY(Math.max(point.y - SKULL.centre.y, -12))
    .normalize();

const curveOf = (points) => new CatmullRomCurve3(points.map((point) => new Vector3(...point)));

export const curveThrough = (points, rows) => curveOf(points).getSpacedPoints(rows);

/** The guide that lies a share of the way from the first to the last. */
export const between = (guides, share) =>
  guides[0].map((stop, i) =>
    guides.length === 1
      ? [...stop]
      : curveOf(guides.map((stops) => stops[i]))
          .getPoint(share)
          .toArray(),
  );

/** A guide's point from 0 at the root to 1 at the tip: over the skull, and down from its widest part if it hangs. */
export function comb(stops, hangs) {
  const path = new CatmullRomCurve3(stops.map(([bearing, y]) => direction(bearing, y, hangs)));
  const lifts = curveOf(stops.map(([, , lift], i) => [i * 50, lift, 0]));
  return (t) => {
    const toward = path.getPoint(t);
    const lift = lifts.getPoint(t).y;
    if (!hangs || toward.y > 0) return fromBall(toward.normalize(), lift);
    return fromBall(toward.clone().setY(0).normalize(), lift).setY(SKULL.centre.y + toward.y * SKULL.radii.y);
  };
}

/** How far along a line each of its points lies. */
export function distancesAlong(line) {
  let distance = 0;
  return line.map((point, i) => (distance += point.distanceTo(line[Math.max(0, i - 1)])));
}

export const withMirror = (guides) => [
  guides,
  guides.map((stops) => stops.map(([bearing, ...rest]) => [-bearing, ...rest])),
];

/** Tells one set of guides from another, so that their locks vary differently. */
export const seedOf = ([[root, next]]) => Math.abs(Math.round(root[0] + next[0] + 7));
