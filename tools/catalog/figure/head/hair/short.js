// Short styles. Guides are [bearing, y, lift] stops from root to tip.
import { smoothstep } from "../../../draw/color.js";
import { curls } from "./curls.js";
import { bothSides, fan } from "./locks.js";
import { scalp } from "./scalp.js";

/** A close base, with the sides brushed back over the ears and the back combed down. */
function backAndSides(person, lift) {
  const guides = [
    [
      [54, 32, 0],
      [80, 24, lift * 0.7],
      [112, 10, lift * 0.6],
    ],
    [
      [46, 62, 0],
      [84, 62, lift],
      [128, 26, lift * 0.8],
    ],
    [
      [110, 100, lift],
      [132, 55, lift + 2],
      [138, -36, 3],
    ],
    [
      [175, 104, lift],
      [175, 55, lift + 2],
      [175, -52, 7],
    ],
  ];
  return [
    scalp(person, ({ y }) => 2 + lift * smoothstep(-0.3, 0.7, y)),
    ...bothSides(guides, 9, { width: 15, depth: 3, rows: 9 }),
  ];
}

/** The top combed across from a parting on the right. */
const sweptAcross = () =>
  fan(
    [
      [
        [-36, 66, 0],
        [-14, 72, 16],
        [24, 66, 17],
        [60, 48, 5],
      ],
      [
        [-54, 84, 5],
        [-14, 99, 19],
        [48, 92, 19],
        [86, 56, 9],
      ],
      [
        [-105, 94, 7],
        [-110, 109, 16],
        [105, 100, 16],
        [118, 62, 10],
      ],
      [
        [-150, 88, 7],
        [-172, 98, 13],
        [160, 88, 13],
        [150, 55, 10],
      ],
    ],
    11,
    { width: 15, depth: 5, rows: 14, tousle: 6 },
  );

const belowParting = (lift) =>
  fan(
    [
      [
        [-39, 68, 1],
        [-56, 56, lift],
        [-82, 30, lift - 3],
      ],
      [
        [-62, 86, 5],
        [-84, 72, lift + 2],
        [-108, 38, lift - 1],
      ],
      [
        [-130, 92, 6],
        [-132, 74, lift + 1],
        [-138, 38, lift - 2],
      ],
    ],
    6,
    { width: 14, rows: 8 },
  );

/** The top brushed up from the hairline and back. */
function brushedBack(height, lean, options) {
  const front = [-1, 0, 1].map((sign) => {
    const rise = height * (sign ? 0.8 : 1);
    return [
      [sign * 38, 64, -2],
      [sign * 38 + lean * 0.4, 76, rise * 0.8],
      [sign * 50 + lean, 98 - Math.abs(sign) * 8, rise],
      [sign * 88 + lean * 2, 109 - Math.abs(sign) * 17, rise * 0.8],
    ];
  });
  const crown = [
    [
      [40, 86, 8],
      [95, 90, height * 0.55],
      [140, 66, 10],
    ],
    [
      [4, 100, 10],
      [100, 109, height * 0.7],
      [174, 84, 11],
    ],
  ];
  return [
    ...fan(front, 8, { width: 14, depth: 7, ...options }),
    ...bothSides(crown, 4, { width: 16, depth: 6, ...options }),
  ];
}

export const sidePart = (person) => [...backAndSides(person, 6), ...belowParting(10), ...sweptAcross()];

export const quiff = (person) => [...backAndSides(person, 5), ...brushedBack(24, 22, { tousle: 5 })];

export const slickBack = (person) => [...backAndSides(person, 4), ...brushedBack(17, -6, {})];

export function curtains(person) {
  const side = (sign) => [
    [
      [12, 72, 2],
      [12 + sign * 9, 70, 15],
      [8 + sign * 20, 48, 13],
      [6 + sign * 29, 24, 7],
    ],
    [
      [16, 92, 6],
      [12 + sign * 30, 89, 20],
      [sign * 52, 58, 17],
      [sign * 64, 20, 9],
    ],
    [
      [80, 109, 8],
      [sign * 88, 99, 19],
      [sign * 96, 66, 16],
      [sign * 102, 24, 10],
    ],
    [
      [175, 104, 8],
      [sign * 168, 92, 15],
      [sign * 168, 62, 14],
      [sign * 170, 18, 10],
    ],
  ];
  const options = { width: 14, depth: 5, ragged: 10, tousle: 6 };
  return [...backAndSides(person, 6), ...[1, -1].flatMap((sign) => fan(side(sign), 11, options))];
}

export const fade = (person) =>
  curls(person, ({ y }) => 3 + 16 * smoothstep(0.3, 0.8, y), { count: 400, radius: 8, lowest: 46 });

export const looseCurls = (person) =>
  curls(person, ({ y, z }) => 8 + (16 + z * 6) * smoothstep(0, 0.7, y), {
    count: 210,
    radius: 14,
    lowest: 8,
  });

export const closeCrop = (person) =>
  curls(person, ({ y }) => 1 + 6 * smoothstep(0.1, 0.7, y), { count: 380, radius: 5.5, lowest: 36 });
