// Where one trouser leg creases in a pose. u runs round the leg from its front, outward when positive, and v upward.
import { folds, from, pulled } from "./folds.js";

/** The leg is unrolled as if it had this radius, which puts its side seams at u = ±0.11. */
export const LEG_RADIUS = 0.07;

const bothSides = (strokes) =>
  strokes.flatMap(([u, v, toU, toV, bow, shadow]) => [
    [u, v, toU, toV, bow, shadow],
    [-u, v - 0.008, -toU, toV - 0.012, -bow, -shadow],
  ]);

const BEHIND_KNEE = bothSides([
  [0.2, 0.005, 0.055, 0.02, -0.008, 0.014],
  [0.19, 0.03, 0.07, 0.125, -0.01, 0.014],
  [0.19, -0.02, 0.075, -0.1, 0.01, 0.012],
]);
const FROM_KNEECAP = [[0.035, -0.04, -0.045, -0.27, 0.012, -0.018]];
const SLACK_KNEE = [
  [-0.1, 0.01, 0.03, -0.06, -0.012, -0.012],
  [0.23, 0.015, 0.12, -0.005, 0.006, 0.01],
];
const LAP = [
  [-0.1, -0.035, 0.06, -0.01, -0.012, -0.013],
  [-0.11, -0.06, -0.01, -0.19, 0.01, -0.014],
  [0.04, 0.075, 0.15, 0.01, 0.01, -0.014],
  [0.045, 0.03, 0.125, -0.09, 0.01, -0.012],
];
const DOWN_THIGH = [
  [0.075, 0.04, 0.02, -0.24, 0.008, 0.016],
  [-0.14, -0.02, -0.22, -0.045, 0.006, 0.012],
];
const BREAK = [
  [-0.09, 0.095, 0.045, 0.035, -0.008, -0.012],
  [0.12, 0.14, 0.005, 0.085, 0.008, 0.011],
];
const FLUTES = [
  [0.05, -0.04, 0.03, 0.33, 0.004, -0.022],
  [-0.06, -0.03, -0.045, 0.2, -0.004, 0.016],
  [0.17, -0.04, 0.16, 0.28, 0.004, -0.02],
];

export function legFolds({ knee, crotch }, cut, { kneeBent, hipBent, sign }) {
  if (!cut.knee) return folds(from(0, knee.y, pulled(kneeBent * 0.35, BEHIND_KNEE)));
  const atHip = from(0, crotch + sign * 0.008, [
    ...pulled(hipBent, LAP),
    ...pulled(1 - 3 * hipBent, DOWN_THIGH),
  ]);
  if (cut.hemY > knee.y) return folds(atHip);
  const isWide = cut.cuff > cut.knee;
  return folds([
    ...atHip,
    ...from(0, knee.y + sign * 0.008, [
      ...pulled(kneeBent, BEHIND_KNEE),
      ...pulled(isWide ? 0 : kneeBent, FROM_KNEECAP),
      ...pulled(isWide ? 0 : 1 - 3 * kneeBent, SLACK_KNEE),
    ]),
    ...from(sign * 0.01, cut.hemY + cut.hemBand - 0.015 + sign * 0.008, isWide ? FLUTES : BREAK),
  ]);
}
