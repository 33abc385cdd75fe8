// Styles that are tied, or can be.
import { Vector3 } from "three";
import { smoothstep } from "../../../draw/color.js";
import { onSkull, through } from "../space.js";
import { curls, puff } from "./curls.js";
import { curveThrough, withMirror } from "./guides.js";
import { blunt, fan, leaf, lock } from "./locks.js";
import { parted } from "./parting.js";
import { hairline, scalp } from "./scalp.js";
import { sheet } from "./sheet.js";

/** Hair combed from the whole hairline to one point at the back of the head. */
function sweptTo(person, height) {
  const halfwayBearing = through([
    [0, 0],
    [30, 66],
    [56, 95],
    [92, 125],
    [135, 150],
    [180, 180],
  ]);
  const halfwayY = through([
    [0, 107],
    [30, 88],
    [56, 42 + height * 0.2],
    [92, 15 + height * 0.35],
    [180, height * 0.5 - 30],
  ]);
  const guides = Array.from({ length: 19 }, (_, step) => [
    [step * 10, hairline(person)(step * 10) + 1, -1],
    [halfwayBearing(step * 10), halfwayY(step * 10), 10],
    [180, height, 6],
  ]);
  return [scalp(person, () => 3), ...withMirror(guides).map((side) => sheet(side, 11, { shineAt: 42 }))];
}

/** Two full wings from a parting, which dip over the temples to behind the ears. `part` is the parting's bearing. */
function wings(person, part) {
  const guides = (side) => [
    [
      [part, 65, 0],
      [part * 0.6 + side * 20, 55, 9],
      [side * 52, 24, 9],
      [side * 84, 4, 9],
      [side * 125, -2, 3],
    ],
    [
      [part * 1.2, 86, 7],
      [part * 0.6 + side * 32, 80, 16],
      [side * 66, 46, 15],
      [side * 98, 24, 14],
      [side * 138, 12, 6],
    ],
    [
      [part * 3, 107, 9],
      [part * 0.6 + side * 66, 100, 14],
      [side * 100, 76, 11],
      [side * 128, 56, 11],
      [side * 156, 36, 6],
    ],
  ];
  return parted(person, guides, 5, { rows: 22, ridge: 2.5, rim: 4, shineAt: 46 });
}

/** A lock left out of the tie, which curves round the cheekbone on the side of `sign`. */
function looseLock(sign) {
  const guide = [
    [sign * 14, 66, 8],
    [sign * 38, 42, 13],
    [sign * 56, 8, 10],
    [sign * 67, -30, 6],
    [sign * 63, -70, -7],
  ];
  return fan([guide], 1, { width: 9, depth: 5, rows: 20, taper: leaf, hangsBelow: -Infinity });
}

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
  ...wings(person, -14),
  ...[1, -1].flatMap(looseLock),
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
  return [...sweptTo(person, height), ...wings(person, 16), ...looseLock(-1), ...tail];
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
    return {
      ...lock(spine, { width: 13, depth: 11, taper, seed, shineAt: 70 + seed * 45, hangsBelow: -70 }),
      standsApart: true,
    };
  });
  return [...sweptTo(person, -15), ...wings(person, 0), ...looseLock(-1), ...strands];
}

export const afro = (person, { hasHat }) =>
  hasHat
    ? [...sweptTo(person, -20), ...[-132, 132].flatMap((bearing) => puff(onSkull(bearing, -44, 24), 44))]
    : curls(person, ({ y, z }) => 42 + y * 6 - z * 4, { count: 150, radius: 21 });

export const topPuff = (person, { hasHat }) => [
  ...sweptTo(person, hasHat ? -20 : 100),
  ...puff(onSkull(180, hasHat ? -40 : 100, 28), 52),
];
