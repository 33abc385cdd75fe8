// Styles that hang loose. Guides are [bearing, y, lift] stops from root to tip.
import { blunt, bothSides, fan } from "./locks.js";
import { scalp } from "./scalp.js";

export function waves(person) {
  const part = -14;
  const side = (sign) => [
    [
      [part, 72, 2],
      [part / 2 + sign * 25, 56, 12],
      [sign * 58, 18, 10],
      [sign * 72, -45, 6],
      [sign * 64, -125, 6],
      [sign * 44, -280, 22],
    ],
    [
      [part * 1.4, 92, 5],
      [part / 2 + sign * 44, 87, 17],
      [sign * 72, 36, 19],
      [sign * 82, -40, 21],
      [sign * 70, -120, 18],
      [sign * 56, -270, 34],
    ],
    [
      [part * 5, 108, 7],
      [sign * 80, 95, 17],
      [sign * 94, 38, 19],
      [sign * 104, -40, 20],
      [sign * 128, -120, 20],
      [sign * 140, -265, 34],
    ],
    [
      [-170, 103, 7],
      [sign * 140, 86, 15],
      [sign * 142, 34, 15],
      [sign * 145, -40, 13],
      [sign * 154, -120, 14],
      [sign * 158, -280, 22],
    ],
    [
      [-178, 98, 7],
      [sign * 176, 80, 13],
      [sign * 176, 30, 13],
      [sign * 176, -40, 11],
      [sign * 176, -120, 10],
      [sign * 177, -285, 14],
    ],
  ];
  const options = { width: 18, depth: 6, rows: 28, wave: 10, ragged: 36, hangsBelow: -45 };
  return [
    scalp(person, () => 8),
    ...[1, -1].flatMap((sign) => [
      // The hair divides at the shoulder: no lock may land on top of it.
      ...fan(side(sign).slice(0, 2), 5, { ...options, width: 20 }),
      ...fan(side(sign).slice(2), 7, { ...options, width: 22 }),
    ]),
  ];
}

export function bob(person) {
  const sides = [
    [
      [8, 104, 6],
      [48, 84, 13],
      [64, 26, 11],
      [72, -45, 9],
      [66, -94, -8],
    ],
    [
      [70, 109, 7],
      [88, 90, 15],
      [92, 28, 18],
      [94, -45, 21],
      [92, -94, 2],
    ],
    [
      [176, 104, 7],
      [176, 82, 14],
      [176, 26, 14],
      [176, -38, 9],
      [176, -80, -14],
    ],
  ];
  const fringe = [-1, 0, 1].map((sign) => [
    [sign * 20, 107, 7],
    [sign * 33, 88, 13],
    [sign * 39, 56, 11],
    [sign * 43, 25 - Math.abs(sign) * 5, 5],
  ]);
  return [
    scalp(person, () => 8),
    ...bothSides(sides, 11, { width: 19, depth: 5, rows: 18, taper: blunt, hangsBelow: -50 }),
    ...fan(fringe, 9, { width: 11, depth: 3, taper: blunt, ragged: 3 }),
  ];
}

export function sweptBob(person) {
  const side = (sign) => [
    [
      [20, 70, 1],
      [12 + sign * 22, 66, 16],
      [sign * 54, 32, 13],
      [sign * 76, -8, 13],
      [sign * 76, -60, -2],
    ],
    [
      [28, 90, 5],
      [16 + sign * 42, 90, 21],
      [sign * 74, 48, 21],
      [sign * 92, -4, 25],
      [sign * 96, -68, 2],
    ],
    [
      [90, 106, 8],
      [sign * 100, 97, 19],
      [sign * 116, 48, 21],
      [sign * 124, -6, 22],
      [sign * 130, -70, -4],
    ],
    [
      [176, 100, 8],
      [sign * 174, 84, 16],
      [sign * 174, 40, 17],
      [sign * 175, -10, 14],
      [sign * 176, -70, -8],
    ],
  ];
  const options = { width: 17, depth: 6, rows: 18, taper: blunt, ragged: 6, hangsBelow: -Infinity };
  return [scalp(person, () => 9), ...[1, -1].flatMap((sign) => fan(side(sign), 12, options))];
}
