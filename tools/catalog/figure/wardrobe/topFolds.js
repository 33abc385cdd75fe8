// Where one side of a top creases in a pose. Folds fan out from where cloth is pinched or pulled.
import { folds, from, pulled } from "./folds.js";

// On a sleeve, u runs round from the crook of the elbow and v toward the wrist.
const CROOK = [
  [0.012, -0.004, 0.108, -0.026, 0.008, 0.011],
  [0.02, 0.016, 0.1, 0.05, -0.008, 0.009],
  [-0.01, -0.04, 0.085, -0.09, 0.01, 0.011],
];
const SLACK_ELBOW = [[-0.01, -0.025, 0.085, 0.03, 0.01, 0.01]];
const UNDER_ARM = [[0.005, 0.075, 0.07, 0.2, -0.008, 0.012]];
const ABOVE_CUFF = [
  [0.02, 0.004, 0.034, -0.07, 0.004, 0.008],
  [0.075, 0.004, 0.066, -0.05, -0.003, 0.007],
  [0.115, 0.004, 0.125, -0.08, 0.004, 0.008],
];

export function sleeveFolds({ arm }, cut, { elbowBent, armRaised, sign }) {
  const end = cut.sleeve * arm.length;
  return folds([
    ...pulled(end > arm.bend ? 1 : 0.5 * armRaised, UNDER_ARM),
    ...from(0, arm.bend + sign * 0.004, pulled(elbowBent, CROOK)),
    ...from(0, arm.bend + sign * 0.015, pulled(1 - 2 * elbowBent, SLACK_ELBOW)),
    ...from(sign * 0.006, end - cut.band, pulled(cut.band && !cut.isRolled ? 1 : 0, ABOVE_CUFF)),
  ]);
}

// On the trunk, u runs round from the centre of the front or back, and v upward.
const HANGING = [[-0.008, 0.005, -0.05, -0.17, -0.008, 0.014]];
const DRAGGED = [
  [0.004, 0.01, -0.115, -0.2, 0.014, 0.018],
  [-0.008, -0.06, -0.06, -0.23, 0.008, 0.011],
  [0.004, 0.03, -0.075, -0.035, 0.007, 0.008],
];
const WRUNG = [[-0.01, 0.11, -0.13, -0.03, 0.012, 0.016]];
const SQUEEZED = [
  [0.015, 0.055, -0.085, 0.02, 0.007, 0.011],
  [0.015, 0.022, -0.055, -0.012, 0.006, 0.009],
];
const STOOPED = [[0.01, 0.09, -0.125, 0.05, 0.012, 0.013]];
const TUCKED = [
  [0.04, -0.008, 0.05, 0.075, 0.003, -0.009],
  [0.082, -0.008, 0.11, 0.125, 0.006, -0.013],
];
const ABOVE_HEM = [[0.1, -0.015, 0.08, 0.17, -0.006, -0.015]];
const ABOVE_RIBBING = [
  [0.06, 0.036, 0.068, 0.095, 0.003, -0.008],
  [0.112, 0.036, 0.13, 0.125, 0.004, -0.011],
];

export function trunkFolds({ armpit, waist }, cut, posture) {
  const { armRaised, shoulderLeading, flankSqueezed, stooped, sign } = posture;
  if (!cut.hang) return folds([]);
  const dragged = cut.sleeve ? armRaised : 0;
  const fromArmpit = [
    ...pulled((1 - dragged * 3) * (0.75 + sign * 0.25), HANGING),
    ...pulled(cut.gap ? dragged / 2 : dragged, DRAGGED),
  ];
  const upper = from(armpit.x, armpit.y - (cut.sleeve ? 0 : 0.05), fromArmpit);
  if (cut.gap) return folds(upper);
  // Only the strongest strain at the waist is drawn, and none under a raised arm, so that folds never cross.
  const [strain, strokes] = [
    [shoulderLeading, WRUNG],
    [flankSqueezed, SQUEEZED],
    [stooped, STOOPED],
  ].reduce((most, one) => (one[0] > most[0] ? one : most));
  if (strain > 0.4 && dragged < 0.5)
    return folds([
      ...pulled(0.25, upper),
      ...from(waist.x, Math.max(waist.y, cut.tuckedAt + 0.03), pulled(strain, strokes)),
    ]);
  const low = cut.tuckedAt ? TUCKED : cut.gather ? ABOVE_RIBBING : ABOVE_HEM;
  return folds([
    ...upper,
    ...from(sign * 0.008, cut.tuckedAt || cut.hemY, pulled(0.8 - sign * 0.2 - dragged * 0.6, low)),
  ]);
}
