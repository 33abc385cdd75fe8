// Folds as an illustrator draws them: a tapering stroke with a sliver of shadow along one side.
import { darken } from "../../draw/color.js";

/** Weaker folds than this would only be specks. */
const FAINTEST = 0.25;

/**
 * Strokes at a strength from 0 to 1. Each is [u, v, toU, toV, bow, shadow] in metres on the cloth laid flat, and grows
 * from its first end. `bow` and `shadow` lie to the left of its direction when positive.
 */
export const pulled = (strength, strokes) =>
  strength < FAINTEST
    ? []
    : strokes.map(([u, v, toU, toV, bow, shadow]) => {
        const share = 0.45 + 0.55 * strength;
        return [u, v, u + (toU - u) * share, v + (toV - v) * share, bow * share, shadow * share];
      });

/** Moves strokes that were written about a joint or a hem to where it is. */
export const from = (originU, originV, strokes) =>
  strokes.map(([u, v, toU, toV, ...shape]) => [
    originU + u,
    originV + v,
    originU + toU,
    originV + toV,
    ...shape,
  ]);

/** Returns (color, u, v, pixel) => the colour with the folds drawn on it. */
export function folds(strokes) {
  const lines = strokes.map(([u, v, toU, toV, bow, shadow]) => {
    const length = Math.hypot(toU - u, toV - v);
    return { u, v, length, bow, shadow, du: (toU - u) / length, dv: (toV - v) / length };
  });
  return (color, u, v, pixel) => {
    let isShaded = false;
    for (let i = 0; i < lines.length; i++) {
      const line = lines[i];
      const aside = (v - line.v) * line.du - (u - line.u) * line.dv;
      if (aside > 0.04 || aside < -0.04) continue;
      const t = ((u - line.u) * line.du + (v - line.v) * line.dv) / line.length;
      if (t <= 0 || t >= 1) continue;
      const off = aside - line.bow * 4 * t * (1 - t);
      // The pen lifts before the shadow runs out.
      const pressure = 6.25 * t * (0.8 - t);
      if (Math.abs(off) < pressure * (0.0008 + pixel * 0.7)) return darken(color, 0.52);
      const across = off / line.shadow;
      isShaded ||= across > 0 && across < 6.75 * t * (1 - t) * (1 - t);
    }
    return isShaded ? darken(color, 0.15) : color;
  };
}
