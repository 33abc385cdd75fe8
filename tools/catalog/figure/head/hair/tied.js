// Styles that are tied, or can be. Guides are [bearing, y, lift] stops from root to tip.
import { Vector3 } from "three";
import { smoothstep } from "../../../draw/color.js";
import { onSkull } from "../space.js";
import { curls, puff } from "./curls.js";
import { blunt, bothSides, curveThrough, fan, lock } from "./locks.js";
import { hairline, scalp } from "./scalp.js";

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

export const afro = (person, { hasHat }) =>
  hasHat
    ? [...sweptTo(person, -20), ...[-132, 132].flatMap((bearing) => puff(onSkull(bearing, -44, 24), 44))]
    : curls(person, ({ y, z }) => 42 + y * 6 - z * 4, { count: 150, radius: 21 });

export const topPuff = (person, { hasHat }) => [
  ...sweptTo(person, hasHat ? -20 : 100),
  ...puff(onSkull(180, hasHat ? -40 : 100, 28), 52),
];
