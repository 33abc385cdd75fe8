// Styles cut level with the jaw.
import { withMirror } from "./guides.js";
import { scalp } from "./scalp.js";
import { sheet } from "./sheet.js";

export function bob(person) {
  const sides = [
    [
      [20, 109.9, 11],
      [30, 90, 16],
      [52, 36, 13],
      [68, -30, 9],
      [68, -76, 1],
      [61, -97, -10],
      [63, -99, -17],
    ],
    [
      [70, 109.9, 11],
      [72, 90, 19],
      [82, 34, 21],
      [90, -30, 24],
      [90, -72, 17],
      [88, -93, 1],
      [88, -94, -18],
    ],
    [
      [125, 109.9, 11],
      [126, 90, 19],
      [130, 34, 21],
      [132, -24, 20],
      [132, -64, 10],
      [132, -84, -6],
      [132, -85, -26],
    ],
    [
      [180, 109.9, 11],
      [180, 88, 18],
      [180, 32, 19],
      [180, -20, 16],
      [180, -58, 4],
      [180, -78, -12],
      [180, -79, -32],
    ],
  ];
  // The fringe's pieces meet at the roots, and part a little at the tips.
  const fall = (root, tip) => [
    [root, 109.9, 11],
    [root, 90, 16],
    [root, 58, 14],
    [tip, 34 - tip * tip * 0.0056, 5],
  ];
  const fringe = [
    [fall(-56, -56), fall(-38, -40), fall(-19, -24)],
    [fall(-20, -20.5), fall(2, 1), fall(25, 24)],
    [fall(24, 26.5), fall(40, 42), fall(56, 56)],
  ];
  return [
    scalp(person, () => 7),
    ...withMirror(sides).map((side) =>
      sheet(side, 8, { rows: 30, ridge: 1, rim: 6, shineAt: 72, hangsBelow: -50 }),
    ),
    ...fringe.map((piece) => sheet(piece, 3, { ridge: 0.6, shineAt: 80 })),
  ];
}

export function sweptBob(person) {
  const side = (sign) => [
    [
      [20, 64, 0],
      [13 + sign * 19, 61, 15],
      [sign * 47, 33, 13],
      [sign * 66, -6, 11],
      [sign * 70, -44, 5],
      [sign * 63, -68, -9],
    ],
    [
      [26, 88, 9],
      [16 + sign * 38, 88, 26],
      [sign * 70, 50, 26],
      [sign * 88, 0, 29],
      [sign * 92, -46, 21],
      [sign * 88, -74, -8],
    ],
    [
      [90, 106, 13],
      [sign * 100, 96, 24],
      [sign * 118, 50, 26],
      [sign * 126, -2, 27],
      [sign * 130, -48, 15],
      [sign * 128, -74, -14],
    ],
    [
      [180, 100, 13],
      [sign * 181, 83, 21],
      [sign * 181, 42, 22],
      [sign * 181, -6, 19],
      [sign * 181, -48, 7],
      [sign * 181, -72, -18],
    ],
  ];
  const options = { rows: 26, ridge: 3, rim: 6, hangsBelow: -Infinity };
  return [scalp(person, () => 8), ...[1, -1].map((sign) => sheet(side(sign), 9, options))];
}
