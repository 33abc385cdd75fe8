// Shoes are built on a last, as level rings from the sole up to the ankle.
import { Vector3 } from "three";
import { smoothstep } from "../../draw/color.js";
import { clip } from "../../mesh/mesh.js";
import { BONE, SIDES, SIGN } from "../bones.js";
import { loft } from "./loft.js";
import { paintShoe } from "./shoePaint.js";

const AROUND = 40;
const INSIDE_HEM = 0.008;
// A ring is [height, heel, toe, width], as shares of the ankle's height and of the foot's length and width.
const VAMP = [
  [0.1, -0.02, 1.035, 1],
  [0.25, -0.025, 1.02, 0.99],
  [0.38, -0.025, 0.975, 0.95],
  [0.48, -0.02, 0.89, 0.9],
  [0.58, -0.015, 0.77, 0.86],
  [0.75, -0.01, 0.65, 0.83],
];
const SLIM_VAMP = [
  [0.04, -0.015, 1.025, 0.95],
  [0.18, -0.028, 1.015, 0.95],
  [0.3, -0.03, 0.97, 0.92],
  [0.39, -0.028, 0.87, 0.88],
  [0.52, -0.02, 0.74, 0.85],
  [0.76, -0.005, 0.62, 0.83],
];
const LACED = [...VAMP, [0.95, 0, 0.56, 0.82], [1.14, 0, 0.49, 0.8], [1.14, 0.12, 0.35, 0.3]];
const LASTS = {
  sneakers: { sole: 0.016, rings: LACED },
  trainers: { sole: 0.022, rings: LACED },
  loafers: { sole: 0.012, taper: 0.3, arch: 0.011, rings: [...SLIM_VAMP, [0.76, 0.12, 0.35, 0.3]] },
  boots: {
    sole: 0.018,
    taper: 0.28,
    arch: 0.015,
    rings: [
      ...SLIM_VAMP,
      [1, 0.015, 0.5, 0.78],
      [1.25, 0.02, 0.42, 0.76],
      [1.55, 0.01, 0.37, 0.74],
      [1.9, 0.01, 0.37, 0.74],
      [1.9, 0.12, 0.3, 0.3],
    ],
  },
  sandals: {
    sole: 0.013,
    spread: 1.16,
    taper: 0,
    rings: [
      [0.03, -0.02, 1.035, 1],
      [0.03, 0.3, 0.7, 0],
    ],
  },
};

/** The left foot's size, and `local`, which gives a point's place across it and along it from the heel. */
function footOf({ positions: p, joints: { footL, toesL } }) {
  const ahead = toesL.clone().sub(footL).setY(0).normalize();
  const instep = [];
  let [heel, toe, inner, outer] = [0, 0, 0, 0];
  for (let i = 0; i < p.length; i += 3) {
    if (p[i] < 0 || p[i + 1] > footL.y * 2) continue;
    const along = (p[i] - footL.x) * ahead.x + (p[i + 2] - footL.z) * ahead.z;
    if (p[i + 1] > footL.y * 0.6) {
      instep.push([p[i + 1], along]);
      continue;
    }
    const across = (p[i] - footL.x) * ahead.z - (p[i + 2] - footL.z) * ahead.x;
    [heel, toe] = [Math.min(heel, along), Math.max(toe, along)];
    [inner, outer] = [Math.min(inner, across), Math.max(outer, across)];
  }
  const length = toe - heel;
  return {
    length,
    height: footL.y,
    halfWidth: (outer - inner) / 2 - 0.001,
    lean: (outer + inner) / 2,
    ball: (toesL.clone().sub(footL).dot(ahead) - heel) / length,
    shareAlong: (x, z) => ((x - footL.x) * ahead.x + (z - footL.z) * ahead.z - heel) / length,
    /** How far forward the foot reaches above a height. */
    instep: (y) =>
      instep.reduce((most, [up, along]) => (up > y ? Math.max(most, (along - heel) / length) : most), 0),
    place(across, y, share) {
      const along = heel + share * length;
      return [footL.x + ahead.x * along + ahead.z * across, y, footL.z + ahead.z * along - ahead.x * across];
    },
  };
}

function shoe(foot, last, side) {
  const { sole, taper = 0.06, spread = 1, arch = 0 } = last;
  const underfoot = -sole / foot.height;
  const rings = [
    [underfoot, 0.3, 0.7, 0],
    [underfoot, -0.01, 1.025, 0.98],
    [underfoot + 0.04, -0.025, 1.04, 1.04],
    [0, -0.025, 1.04, 1.04],
    ...last.rings,
  ];
  const toes = rings.map(([height, , toe, width]) =>
    height > 0.7 && width > 0.5 ? Math.max(toe, foot.instep(height * foot.height - 0.006) + 0.015) : toe,
  );
  const rest = [];
  const mesh = loft(rings.length, AROUND, (ring, k, weights) => {
    const [height, heel, , width] = rings[ring];
    const turn = (SIGN[side] * k * 2 * Math.PI) / AROUND;
    const share = heel + ((toes[ring] - heel) * (1 + Math.cos(turn))) / 2;
    const round = Math.sign(Math.sin(turn)) * Math.abs(Math.sin(turn)) ** 0.72;
    const fullness =
      0.8 +
      0.28 * smoothstep(0.25, 0.7, share) * smoothstep(1.1, 0.4, height) -
      taper * smoothstep(0.7, 1, share) +
      0.14 * smoothstep(0.4, 0.9, height);
    const across = round * width * fullness * spread * foot.halfWidth;
    const y = height * foot.height;
    const toeSpring = last.spread ? 0 : 0.008 * smoothstep(0.75, 1.1, share);
    // The sole steps up in front of the heel, and comes down again at the ball.
    const hollow =
      arch *
      smoothstep(0.25, 0.3, share) *
      smoothstep(0.68, 0.36, share) *
      smoothstep(0.4, underfoot, height);
    const onToes = smoothstep(foot.ball - 0.1, foot.ball + 0.08, share);
    const onShin = smoothstep(0.9, 1.7, height);
    weights[BONE[`toes${side}`]] = onToes;
    weights[BONE[`shin${side}`]] = onShin;
    weights[BONE[`foot${side}`]] = 1 - onToes - onShin;
    rest.push(across, y, share * foot.length);
    const bigToeward = foot.lean * smoothstep(1, 0.4, height) - 0.009 * smoothstep(0.7, 1.05, share);
    const [x, , z] = foot.place(across + bigToeward, y, share);
    return [x * SIGN[side], y + toeSpring + hollow, z];
  });
  return { ...mesh, rest: Float32Array.from(rest) };
}

function sandalStraps({ positions, normals, indices, weights }, foot) {
  const lifted = positions.map((value, i) => value + normals[i] * 0.003);
  const feet = clip({ positions: lifted, indices, weights }, (x, y) => foot.height * 1.1 - y);
  const strap = (from, to) =>
    clip(
      clip(feet, (x, y, z) => foot.shareAlong(Math.abs(x), z) - from),
      (x, y, z) => to - foot.shareAlong(Math.abs(x), z),
    );
  return [strap(0.48, 0.58), strap(0.65, 0.75)];
}

/** Draws a boot's posed shaft in toward the shin, where it would come through a trouser leg. */
const slimShaft =
  (foot, side, hemRadius) =>
  ({ positions, rest }, { at }) => {
    const ankle = at[BONE[`foot${side}`]];
    const shin = at[BONE[`shin${side}`]].clone().sub(ankle);
    const [point, outward] = [new Vector3(), new Vector3()];
    for (let i = 0; i < positions.length; i += 3) {
      outward.subVectors(point.fromArray(positions, i), ankle).projectOnPlane(shin);
      const excess = Math.max(0, outward.length() - hemRadius + INSIDE_HEM);
      const share = smoothstep(0.75, 1.25, rest[i + 1] / foot.height);
      point.addScaledVector(outward.normalize(), -excess * share).toArray(positions, i);
    }
  };

/**
 * Returns the pair's meshes, how far the soles lift the feet, and how much skin they cover.
 * `hemRadius` is that of any trouser leg that hangs over them.
 */
export function shoes(body, choice, hemRadius) {
  const last = LASTS[choice.kind];
  const foot = footOf(body);
  const paint = paintShoe(choice, foot, last);
  const isUnderHem = choice.kind === "boots" && hemRadius;
  const pair = SIDES.map((side) => ({
    ...shoe(foot, last, side),
    paint,
    drape: isUnderHem ? slimShaft(foot, side, hemRadius) : undefined,
  }));
  const isOpen = choice.kind === "sandals";
  const straps = isOpen ? sandalStraps(body, foot).map((strap) => ({ ...strap, paint: choice.color })) : [];
  const topline = last.rings.at(-1)[0] * foot.height;
  return {
    meshes: [...pair, ...straps].map((mesh) => ({ ...mesh, garment: "shoes" })),
    sole: last.sole,
    covers: (x, y) => (isOpen ? -1 : topline + 0.007 - y),
  };
}
