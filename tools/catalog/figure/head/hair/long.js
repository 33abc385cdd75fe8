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
  return [scalp(person, () => 4, { strands: 0 }), ...bothSides(guides, 11, { width: 15, depth: 3 })];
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
        [46, 46, 2],
        [58, 18, 5],
        [62, -20, 1],
        [61, -48, -1],
        [64, -72, -5],
      ],
    ],
    1,
    { width: 3.6, depth: 1.6, hangsBelow: -45 },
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
  ...knot(onSkull(180, hasHat ? -32 : 96, 27), 35),
];

export function ponytail(person, { hasHat }) {
  const height = hasHat ? -12 : 80;
  const { y, z } = onSkull(180, height);
  const tail = Array.from({ length: 7 }, (_, seed) => {
    const x = Math.sin(seed * 0.9) * 15;
    const back = Math.cos(seed * 0.9) * 12;
    const path = [
      [0, y - 4, z + 4],
      [x * 0.4, y + (hasHat ? -4 : 22) + back * 0.4, z - 26],
      [x + 8, y - 16, -205 - back],
      [x * 1.4 + 20, y - 95, -204 - back],
      [x + 26, y - 160, -190 - back],
      [x * 1.3 + 40, y - 200 - (seed % 3) * 16, -196 - back],
    ];
    return lock(curveThrough(path, 20), { width: 17, depth: 13, seed, hangsBelow: y - 12 });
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
      return point.clone().add(new Vector3(Math.sin(phase) * 13 * swing, 0, Math.sin(phase * 2) * 7 * swing));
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
      [part, 69, 1],
      [part / 2 + sign * 27, 62, 12],
      [sign * 56, 22, 10],
      [sign * 68, -45, 7],
      [sign * 62, -125, 8],
      [sign * 48, -245, 20],
    ],
    [
      [part * 1.4, 92, 5],
      [part / 2 + sign * 44, 87, 17],
      [sign * 72, 36, 19],
      [sign * 82, -40, 21],
      [sign * 76, -120, 24],
      [sign * 62, -235, 32],
    ],
    [
      [part * 5, 108, 7],
      [sign * 92, 94, 17],
      [sign * 104, 38, 19],
      [sign * 110, -40, 21],
      [sign * 120, -120, 25],
      [sign * 130, -235, 32],
    ],
    [
      [-170, 103, 7],
      [sign * 140, 86, 15],
      [sign * 142, 34, 15],
      [sign * 145, -40, 13],
      [sign * 150, -120, 14],
      [sign * 156, -255, 18],
    ],
    [
      [-178, 98, 7],
      [sign * 176, 80, 13],
      [sign * 176, 30, 13],
      [sign * 176, -40, 11],
      [sign * 176, -120, 10],
      [sign * 177, -270, 14],
    ],
  ];
  const options = { width: 18, depth: 6, rows: 28, wave: 8, ragged: 36, hangsBelow: -45 };
  return [scalp(person, () => 8, { strands: 0 }), ...[1, -1].flatMap((sign) => fan(side(sign), 12, options))];
}

export function bob(person) {
  const sides = [
    [
      [8, 104, 6],
      [48, 84, 13],
      [60, 26, 11],
      [66, -45, 9],
      [58, -96, -8],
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
    scalp(person, () => 8, { strands: 0 }),
    ...bothSides(sides, 11, { width: 16, depth: 5, rows: 18, taper: blunt, hangsBelow: -50 }),
    ...fan(fringe, 9, { width: 11, depth: 3, taper: blunt, ragged: 3 }),
  ];
}

export const afro = (person) => curls(person, ({ y, z }) => 40 + y * 10 - z * 4, { count: 170, radius: 19 });

export const topPuff = (person, { hasHat }) => [
  ...sweptTo(person, hasHat ? -20 : 100),
  ...puff(onSkull(180, hasHat ? -28 : 106, 36), 52),
];
