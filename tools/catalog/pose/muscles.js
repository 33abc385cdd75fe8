// Bones only bend a limb, so the shoulder of a raised arm and the swell of a flexed one are added afterwards.
import { MathUtils, Quaternion, Vector3 } from "three";
import { smoothstep } from "../draw/color.js";
import { BONE, SIDES, SIGN } from "../figure/bones.js";
import { vertexNormals } from "../mesh/mesh.js";

const BULK = { female: 0.65, male: 1 };
/** A sleeve has slack, which takes up part of a swell. */
const THROUGH_SLEEVE = 0.5;
const swell = (along, middle, width) => Math.exp(-(((along - middle) / width) ** 2));

/** An upper arm in its pose. `top` points out through the cap of the shoulder, away from the armpit. */
function upperArm({ arms, skeleton: { at, rest, spin } }, side) {
  const [root, joint] = [BONE[`arm${side}`], BONE[`forearm${side}`]];
  const bone = at[joint].clone().sub(at[root]);
  const [out, down] = [new Vector3(SIGN[side], 0, 0), new Vector3(0, -1, 0)].map((direction) =>
    direction.applyQuaternion(spin[BONE.chest]),
  );
  const swing = new Quaternion().setFromUnitVectors(out, bone.clone().normalize());
  const lift = MathUtils.radToDeg(bone.angleTo(down));
  const flexed = arms[side].isFlexing ? 1 : 0;
  return {
    bone,
    flexed,
    shoulder: at[root],
    middleAtRest: rest[root].clone().lerp(rest[joint], 0.4),
    top: down.negate().applyQuaternion(swing),
    raised: Math.max(flexed, smoothstep(65, 105, lift)),
    overhead: smoothstep(100, 140, lift),
  };
}

/** How far the flesh moves out from the bone. `facing` runs from -1 under the arm to 1 on top of it. */
function riseOf({ raised, overhead, flexed }, along, radius, facing) {
  const [above, below] = [smoothstep(-0.3, 1, facing), smoothstep(0, -1, facing)];
  const deltoid =
    (0.018 + 0.012 * flexed) * (raised - overhead) * above * swell(along, 0.02, 0.18) +
    0.02 * overhead * (1 - 0.5 * below) * swell(along, 0.15, 0.22);
  const biceps =
    above * (0.038 * Math.max(0, 1 - ((along - 0.47) / 0.29) ** 2) - 0.008 * swell(along, 0.76, 0.1));
  const triceps = 0.011 * below * swell(along, 0.5, 0.25);
  const armpit =
    (0.028 * raised + 0.008 * flexed) *
    below *
    swell(along, -0.12 * overhead, 0.26) *
    swell(radius, 0.11, 0.065);
  return (deltoid + flexed * (biceps + triceps)) * smoothstep(0.15, 0.07, radius) - armpit;
}

function shapeArm({ positions, rest }, arm, bulk) {
  const { shoulder, bone, top, middleAtRest } = arm;
  const outward = new Vector3();
  for (let i = 0; i < positions.length; i += 3) {
    // Measured at rest, so that a cheek or a fist that lies beside the arm keeps its shape.
    const share = smoothstep(0.23, 0.17, outward.fromArray(rest, i).distanceTo(middleAtRest));
    if (share === 0) continue;
    const along = outward.fromArray(positions, i).sub(shoulder).dot(bone) / bone.lengthSq();
    const radius = outward.projectOnPlane(bone).length();
    const rise = share * bulk * riseOf(arm, along, radius, outward.normalize().dot(top));
    for (let k = 0; k < 3; k++) positions[i + k] += outward.getComponent(k) * rise;
  }
}

/** On a posed mesh, caps the shoulder and tightens the armpit of each raised arm, and peaks a flexed biceps. */
export function flexMuscles(mesh, actor) {
  const arms = SIDES.map((side) => upperArm(actor, side)).filter(({ raised }) => raised > 0);
  if (arms.length === 0) return;
  const before = vertexNormals(mesh);
  const { body, clothes } = actor.figure;
  const isSleeved = clothes.some(({ garment, seam }) => garment === "top" && !seam.isSleeveless);
  for (const arm of arms) shapeArm(mesh, arm, BULK[body.person.sex] * (isSleeved ? THROUGH_SLEEVE : 1));
  // Only the change is added, since cloth is lit by calmer normals than its own.
  const change = vertexNormals(mesh).map((value, i) => value - before[i]);
  const [normal, turn] = [new Vector3(), new Vector3()];
  for (let i = 0; i < change.length; i += 3)
    normal.fromArray(mesh.normals, i).add(turn.fromArray(change, i)).normalize().toArray(mesh.normals, i);
}
