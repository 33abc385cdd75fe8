// Styles that hang or are tied. Guides are [bearing, y, lift] stops from root to tip.
import { Vector3 } from "three";
import { smoothstep } from "../../../draw/color.js";
import { onSkull } from "../space.js";
import { curls, puff } from "./curls.js";
import { blunt, curveThrough, fan, lock, mirrored } from "./locks.js";
import { hairline, scalp } from "./scalp.js";

const bothSides = (guides, count, options) =>
  [guides, mirrored(guides)].flatMap((side) => fan(side, count, options));

/** Hair combed from the whole hairline to one point at the back of the head. */
function sweptTo(person, height) {
  const from = (bearing, middle, middleY) => [
    [bearing, hairline(person)(bearing) + 1, -1],
    [middle, middleY, 8],
    [176, height, 5],
  ];
  const guides = [
    from(3, 40, 106),
    from(30, 68, 88),
    from(56, 95, 42 + height * 0.2),
    from(92, 125, 15 + height * 0.35),
    from(135, 150, height * 0.5 - 20),
    from(172, 175, height * 0.5 - 28),
  ];
  return [scalp(person, () => 4), ...bothSides(guides, 11, { width: 15, depth: 3 })];
}

/** Two soft wings from a parting to behind the ears. `part` is the parting's bearing. */
const wings = (part) =>
  [1, -1].flatMap((side) =>
    fan(
      [
        [
          [part, 70, 2],
          [part * 0.5 + side * 27, 56, 7],
          [side * 57, 27, 7],
          [side * 88, 14, 7],
          [side * 125, 4, 3],
        ],
        [
          [part * 1.4, 96, 6],
          [part * 0.5 + side * 48, 86, 13],
          [side * 78, 58, 12],
          [side * 108, 40, 10],
          [side * 145, 24, 5],
        ],
      ],
      4,
      { width: 13, rows: 16 },
    ),
  );

const tendrils = () =>
  bothSides(
    [
      [
        [52, 40, 3],
        [64, 14, 6],
        [69, -18, 5],
        [68, -44, 2],
        [73, -68, -3],
      ],
    ],
    1,
    { width: 3.6, depth: 1.6, hangsBelow: -Infinity },
  );

/** Locks coiled round a ball. */
function knot(centre, radius) {
  const outward = (point) => point.clone().sub(centre).normalize();
  return Array.from({ length: 9 }, (_, seed) => {
    const spine = Array.from({ length: 13 }, (_, row) =>
      new Vector3()
        .setFromSphericalCoords(radius - 5, 0.1 + row * 0.24, seed * 0.7 + row * 0.2)
        .applyAxisAngle(new Vector3(1, 0, 0), -0.9)
        .add(centre),
    );
    return lock(spine, { width: radius * 0.48, depth: 6, taper: blunt, seed, outward });
  });
}

export const bun = (person, { hasHat }) => [
  ...sweptTo(person, hasHat ? -25 : 90),
  ...wings(-8),
  ...tendrils(),
  ...knot(onSkull(180, hasHat ? -40 : 92, 27), 35),
];

export function ponytail(person, { hasHat }) {
  const height = hasHat ? -20 : 80;
  const { y, z } = onSkull(180, height);
  const tail = Array.from({ length: 7 }, (_, seed) => {
    const x = Math.sin(seed * 0.9) * 15;
    const back = Math.cos(seed * 0.9) * 12;
    const path = [
      [0, y - 8, z + 8],
      [x * 0.5, y + (hasHat ? -4 : 24) + back * 0.4, z - 24],
      [x * 0.8 + 5, y + (hasHat ? -10 : 22) + back * 0.6, z - 52 - back * 0.5],
      [x + 16, y - 28, -205 - back],
      [x * 1.5 + 38, y - 95, -200 - back],
      [x * 1.2 + 50, y - 160, -186 - back],
      [x * 1.3 + 66, y - 235 - (seed % 3) * 16, -192 - back],
    ];
    return lock(curveThrough(path, 30), { width: 20, depth: 15, seed, hangsBelow: y - 12 });
  });
  return [...sweptTo(person, height), ...wings(16), ...tendrils(), ...tail];
}

export function braid(person) {
  const line = curveThrough(
    [
      [20, -10, -140],
      [58, -52, -112],
      [74, -110, -62],
      [84, -180, -14],
      [86, -250, 16],
      [84, -330, 34],
    ],
    60,
  );
  const strands = [0, 1, 2].map((seed) => {
    const spine = line.map((point, row) => {
      const phase = row * 0.42 + (seed * Math.PI * 2) / 3;
      const swing = (1 - row / 130) * smoothstep(56, 48, row);
      return point.clone().add(new Vector3(Math.sin(phase) * 17 * swing, 0, Math.sin(phase * 2) * 7 * swing));
    });
    const taper = (t) => (t < 0.86 ? 1 - t * 0.45 : 0.3 + 0.8 * Math.sin(((t - 0.86) / 0.14) * 3.4));
    return { ...lock(spine, { width: 13, depth: 11, taper, seed, hangsBelow: -70 }), standsApart: true };
  });
  return [...sweptTo(person, -15), ...wings(0), ...tendrils(), ...strands];
}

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

export const afro = (person, { hasHat }) =>
  hasHat
    ? [...sweptTo(person, -20), ...[-132, 132].flatMap((bearing) => puff(onSkull(bearing, -44, 24), 44))]
    : curls(person, ({ y, z }) => 42 + y * 6 - z * 4, { count: 150, radius: 21 });

export const topPuff = (person, { hasHat }) => [
  ...sweptTo(person, hasHat ? -20 : 100),
  ...puff(onSkull(180, hasHat ? -40 : 100, 28), 52),
];
