// Long hair that hangs loose.
import { smoothstep } from "../../../draw/color.js";
import { withMirror } from "./guides.js";
import { fan } from "./locks.js";
import { parted } from "./parting.js";
import { scalp } from "./scalp.js";

const onSide = (guides, sign) => withMirror(guides)[sign > 0 ? 0 : 1];

/** Hair that falls to one side from a parting, as far as the ear. */
const partedCrown = (part, sign) => [
  [
    [part, 66, 1],
    [part / 2 + sign * 17, 57, 12],
    [sign * 44, 24, 11],
    [sign * 60, -14, 7],
    [sign * 70, -55, 4],
  ],
  [
    [part * 1.3, 88, 8],
    [part / 2 + sign * 38, 85, 19],
    [sign * 66, 42, 23],
    [sign * 77, -6, 23],
    [sign * 82, -55, 20],
  ],
  [
    [part * 5, 108, 11],
    [sign * 84, 96, 19],
    [sign * 100, 45, 22],
    [sign * 108, -4, 24],
    [sign * 112, -55, 19],
  ],
  [
    [-172, 101, 12],
    [sign * 140, 84, 20],
    [sign * 142, 42, 20],
    [sign * 144, -4, 19],
    [sign * 146, -55, 12],
  ],
  [
    [-180, 98, 12],
    [sign * 181, 78, 18],
    [sign * 181, 40, 18],
    [sign * 181, -4, 16],
    [sign * 181, -55, 9],
  ],
];

/** The same hair swept over the top of the ear and down behind it. */
function tuckedCrown(part, sign) {
  const swept = [
    [
      [52, 32, 10],
      [98, 15, 6],
      [116, -50, 2],
    ],
    [
      [68, 52, 19],
      [108, 20, 15],
      [122, -55, 11],
    ],
    [
      [106, 54, 21],
      [124, 6, 20],
      [131, -55, 15],
    ],
  ];
  return partedCrown(part, sign).map((stops, guide) =>
    swept[guide] ? [...stops.slice(0, 2), ...onSide(swept, sign)[guide]] : stops,
  );
}

const fullToTheEnd = (t) => smoothstep(-0.05, 0.22, t) * (1 - Math.max(0, t * 3.3 - 2.3) ** 2.4);

/** `tucks` lists the sides where the hair goes behind the ear: 1 for their left, -1 for their right. */
export function waves(person, { tucks }) {
  // The hair divides at the shoulder: no lock may land on top of it.
  const inFront = [
    [
      [66, 30, 2],
      [76, -40, 0],
      [72, -115, -6],
      [50, -190, 6],
      [40, -270, 20],
    ],
    [
      [78, 35, 14],
      [84, -40, 18],
      [78, -115, 19],
      [64, -190, 25],
      [56, -262, 34],
    ],
  ];
  const behind = [
    [
      [100, 35, 15],
      [106, -40, 18],
      [120, -115, 20],
      [130, -190, 28],
      [138, -258, 34],
    ],
    [
      [140, 35, 12],
      [143, -40, 13],
      [148, -115, 14],
      [153, -195, 19],
      [157, -278, 22],
    ],
    [
      [173, 35, 10],
      [173, -40, 10],
      [173, -115, 10],
      [174, -200, 12],
      [175, -285, 14],
    ],
  ];
  const besideNeck = [
    [
      [104, 0, 2],
      [106, -70, -4],
      [116, -130, -8],
      [134, -200, 10],
    ],
  ];
  const behindEar = [
    [
      [122, 30, 6],
      [122, -40, 10],
      [122, -115, 18],
      [130, -190, 28],
      [138, -258, 34],
    ],
    ...behind.slice(1),
  ];
  const options = {
    width: 23,
    depth: 7,
    hangingDepth: 15,
    rows: 24,
    ragged: 30,
    hangsBelow: -45,
    shineAt: 95,
    taper: fullToTheEnd,
  };
  const untucked = [1, -1].filter((sign) => !tucks.includes(sign));
  const hang = (signs, guides, count, wave) =>
    signs.flatMap((sign) => fan(onSide(guides, sign), count, { ...options, wave }));
  const crown = (sign) => (tucks.includes(sign) ? tuckedCrown : partedCrown)(-14, sign);
  return [
    scalp(person, () => 7),
    ...parted(person, crown, 9, { rows: 22, rim: 6, ridge: 2.5, points: 0.22 }),
    ...hang(untucked, inFront, 3, 7),
    ...hang(untucked, behind, 5, 7),
    ...hang(tucks, behindEar, 5, 7),
    ...hang([1, -1], besideNeck, 1, 0),
  ];
}
