// Trousers have no real pockets, so a patch of their cloth is drawn up over the knuckles of a hand that is in one.
import { Vector3 } from "three";
import { smoothstep } from "../draw/color.js";
import { BONE, SIDES } from "../figure/bones.js";

const STEPS = 14;
/** In metres: from the knuckles back to the mouth, then the patch's length, and its spread past each side of the hand. */
const [MOUTH, LENGTH, MARGIN] = [0.026, 0.13, 0.03];
/** From the knuckles' centres to the cloth that lies over them. */
const OVER_KNUCKLES = 0.017;
/** How far the cloth falls by the patch's sides, as the back of a hand does. */
const ARCH = 0.03;
const BLEND_RADIUS = 0.011;

function clothAround({ positions, normals, rest }, centre) {
  const samples = [];
  for (let i = 0; i < positions.length; i += 3) {
    const read = (values) => new Vector3().fromArray(values, i);
    if (read(positions).distanceTo(centre) < LENGTH * 2) samples.push([positions, normals, rest].map(read));
  }
  return samples;
}

/** The cloth beneath a point, as [position, normal, rest position]. */
function beneath(cloth, point) {
  const blended = [new Vector3(), new Vector3(), new Vector3()];
  const squares = cloth.map(([position]) => position.distanceToSquared(point));
  const least = Math.min(...squares);
  let total = 0;
  cloth.forEach((sample, i) => {
    const weight = Math.exp((least - squares[i]) / BLEND_RADIUS ** 2);
    sample.forEach((value, k) => blended[k].addScaledVector(value, weight));
    total += weight;
  });
  return blended.map((value) => value.divideScalar(total));
}

function extended(values, extra) {
  const longer = new values.constructor(values.length + extra);
  longer.set(values);
  return longer;
}

/** The patch joins the trousers' own mesh, since ink would outline a separate one. */
function withPocket(trousers, { at, spin, limbs }, side) {
  const [first, last] = ["index1", "little1"].map((name) => at[BONE[name + side]]);
  const centre = first.clone().lerp(last, 0.5);
  const across = first.clone().sub(last).normalize();
  const [fingers, palm] = [limbs[side].fingers, limbs[side].palm].map((direction) =>
    direction.clone().applyQuaternion(spin[BONE[`hand${side}`]]),
  );
  const half = first.distanceTo(last) / 2 + MARGIN;
  const cloth = clothAround(trousers, centre);
  if (cloth.length === 0) return trousers;
  const [count, added] = [trousers.bones.length, (STEPS + 1) ** 2];
  const [positions, normals, rest] = ["positions", "normals", "rest"].map((key) =>
    extended(trousers[key], added * 3),
  );
  const indices = Array.from(trousers.indices);
  for (let row = 0, vertex = count; row <= STEPS; row++)
    for (let column = 0; column <= STEPS; column++, vertex++) {
      const aside = ((2 * column) / STEPS - 1) * half * limbs[side].sign;
      const overHand = centre
        .clone()
        .addScaledVector(across, aside)
        .addScaledVector(fingers, (row / STEPS) * LENGTH - MOUTH)
        .addScaledVector(palm, ARCH * (aside / half) ** 2 - OVER_KNUCKLES);
      const [position, normal, restPosition] = beneath(cloth, overHand);
      const lift = smoothstep(half, half - MARGIN * 0.8, Math.abs(aside)) * smoothstep(1, 0.05, row / STEPS);
      // The edges end just under the trousers, so that no seam shows.
      position.addScaledVector(normal.normalize(), -0.001);
      position.lerp(overHand, lift).toArray(positions, vertex * 3);
      normal.toArray(normals, vertex * 3);
      restPosition.toArray(rest, vertex * 3);
      const above = vertex - STEPS - 1;
      if (row && column) indices.push(above - 1, above, vertex, above - 1, vertex, vertex - 1);
    }
  const bones = extended(trousers.bones, added).fill(BONE[`thigh${side}`], count);
  return { ...trousers, positions, normals, rest, bones, indices: Uint32Array.from(indices) };
}

/** Posed trousers, with a patch for each hand that is in a pocket. */
export const withPockets = (trousers, { arms, skeleton }) =>
  SIDES.filter((side) => arms[side].shape === "pocket").reduce(
    (mesh, side) => withPocket(mesh, skeleton, side),
    trousers,
  );
