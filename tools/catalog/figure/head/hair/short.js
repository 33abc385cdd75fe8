// Short straight styles.
import { smoothstep } from "../../../draw/color.js";
import { withMirror } from "./guides.js";
import { fan, leaf } from "./locks.js";
import { hairline, scalp } from "./scalp.js";
import { sheet } from "./sheet.js";

/** A close base, with the sides brushed back over the ears and the back combed down. */
function backAndSides(person, lift) {
  const guides = [
    [
      [58, 34, 0],
      [82, 26, lift * 0.7],
      [114, 12, lift * 0.5],
    ],
    [
      [48, 62, 0],
      [84, 62, lift],
      [128, 26, lift * 0.7],
    ],
    [
      [110, 100, lift],
      [132, 55, lift + 2],
      [138, -36, 2],
    ],
    [
      [175, 104, lift],
      [175, 55, lift + 2],
      [175, -52, 3],
    ],
  ];
  return [
    scalp(person, ({ y }) => 2 + lift * smoothstep(-0.3, 0.7, y)),
    ...withMirror(guides).flatMap((side) => fan(side, 8, { width: 16, depth: 3, rows: 10, taper: leaf })),
  ];
}

/** The top brushed up from the hairline and back over the crown, in two halves that lean to one side. */
function brushedBack(person, height, lean, options) {
  const guide = (sign, out) => {
    const rise = height * (1 - 0.6 * out ** 5);
    return [
      [sign * out * 44, hairline(person)(out * 44) - 1, -1],
      [sign * out * 52 + lean * 0.5 * (1 - out * out), 76 - out * out * 14, rise * 0.86],
      [sign * out * 72 + lean * 1.5 * (1 - out), 98 - out * out * 30, rise],
      [sign * (180 - 70 * Math.sqrt(out)), 109 - out * out * 40, rise * 0.72],
      [sign * (180 - out * 40), 72 - out * out * 22, 7],
    ];
  };
  const half = (sign) => [0, 0.25, 0.5, 0.75, 1].map((out) => guide(sign, out));
  return [1, -1].map((sign) => sheet(half(sign), 4, { rows: 24, points: 0.1, shineAt: 34, ...options }));
}

export function sidePart(person) {
  const across = [
    [
      [-34, 62, 0],
      [-20, 63, 12],
      [6, 57, 13],
      [36, 50, 10],
      [66, 33, 4],
    ],
    [
      [-42, 74, 5],
      [-22, 82, 23],
      [14, 80, 27],
      [52, 68, 19],
      [82, 42, 8],
    ],
    [
      [-80, 91, 8],
      [-58, 104, 20],
      [50, 106, 20],
      [90, 85, 17],
      [108, 50, 9],
    ],
    [
      [-150, 86, 8],
      [-166, 96, 15],
      [172, 97, 17],
      [152, 80, 16],
      [146, 48, 9],
    ],
  ];
  const belowParting = [
    [
      [-36, 62, 0],
      [-52, 50, 8],
      [-78, 26, 5],
    ],
    [
      [-50, 80, 6],
      [-72, 68, 15],
      [-100, 34, 8],
    ],
    [
      [-90, 91, 8],
      [-106, 72, 16],
      [-122, 36, 8],
    ],
    [
      [-150, 86, 8],
      [-150, 68, 13],
      [-152, 36, 8],
    ],
  ];
  return [
    ...backAndSides(person, 6),
    sheet(belowParting, 6, { rows: 10, points: 0.2, shineAt: 24 }),
    sheet(across, 8, { rows: 22, ridge: 4, points: 0.14, rim: 4, shineAt: 62 }),
  ];
}

export function curtains(person) {
  const side = (sign) => [
    [
      [12, 66, 1],
      [12 + sign * 7, 63, 13],
      [9 + sign * 16, 44, 13],
      [6 + sign * 30, 23, 6],
    ],
    [
      [15, 88, 9],
      [12 + sign * 26, 85, 24],
      [sign * 48, 56, 22],
      [sign * 64, 16, 9],
    ],
    [
      [80, 109, 13],
      [sign * 88, 98, 23],
      [sign * 96, 64, 20],
      [sign * 102, 16, 8],
    ],
    [
      [180, 103, 13],
      [sign * 181, 90, 19],
      [sign * 181, 58, 17],
      [sign * 181, 10, 8],
    ],
  ];
  const options = { rows: 18, ridge: 3, rim: 4, points: 0.16, shineAt: 42 };
  return [...backAndSides(person, 6), ...[1, -1].map((sign) => sheet(side(sign), 9, options))];
}

export const quiff = (person) => [
  ...backAndSides(person, 5),
  ...brushedBack(person, 25, 22, { ridge: 5 }),
  // A few locks break from the crest, which keeps it from looking lacquered.
  ...fan(
    [
      [
        [-36, 64, 0],
        [-34, 80, 24],
        [-14, 98, 28],
        [30, 106, 25],
      ],
      [
        [-6, 64, 2],
        [2, 76, 26],
        [26, 86, 30],
        [54, 86, 28],
      ],
      [
        [8, 74, 14],
        [22, 72, 25],
        [36, 58, 17],
        [34, 40, 6],
      ],
    ],
    6,
    { width: 12, depth: 5, rows: 16, taper: leaf, tousle: 5, shineAt: 36 },
  ),
];

export const slickBack = (person) => [
  ...backAndSides(person, 4),
  ...brushedBack(person, 19, -10, { ridge: 3 }),
];
