// Turns joint angles into bone positions. Angles are degrees from standing straight with the arms hanging.
import { Euler, Matrix4, Quaternion, Vector3 } from "three";
import { BONE, BONES, SIDES, SIGN } from "../figure/bones.js";

const RAD = Math.PI / 180;
const X = new Vector3(1, 0, 0);
const Y = new Vector3(0, 1, 0);
const Z = new Vector3(0, 0, 1);
const DOWN = new Vector3(0, -1, 0);

// Each joint's human range. Sided angles read the same on both sides: `out` is away from the body.
const TRUNK_RANGES = {
  bend: [-42, 62],
  twist: [-48, 48],
  side: [-36, 36],
  nod: [-52, 50],
  turn: [-76, 76],
  tilt: [-36, 36],
};
const LIMB_RANGES = {
  shrug: [-8, 22],
  hunch: [-16, 26],
  armOut: [-62, 172],
  armForward: [-62, 172],
  armTwist: [-105, 70],
  elbow: [2, 148],
  palmDown: [-90, 100],
  wristFlex: [-78, 65],
  wristSide: [-32, 22],
  lift: [-38, 142],
  out: [-26, 72],
  toeOut: [-38, 72],
  knee: [0, 156],
  point: [-40, 62],
  roll: [-28, 28],
};
const ROOT = ["x", "y", "z", "pitch", "yaw", "bank"];

export const RANGES = {
  ...Object.fromEntries(ROOT.map((name) => [name, [-Infinity, Infinity]])),
  ...TRUNK_RANGES,
  ...Object.fromEntries(
    SIDES.flatMap((side) => Object.entries(LIMB_RANGES).map(([name, range]) => [name + side, range])),
  ),
};
/** An angle's index by name, such as ANGLE.kneeL. The root's x, y and z are centimetres. */
export const ANGLE = Object.fromEntries(Object.keys(RANGES).map((name, index) => [name, index]));

/** The rotation that carries one pair of directions onto another; the first of each pair matches exactly. */
export function align(from, fromBeside, to, toBeside) {
  const frame = (along, beside) => {
    const x = along.clone().normalize();
    const z = x.clone().cross(beside).normalize();
    return new Quaternion().setFromRotationMatrix(new Matrix4().makeBasis(x, z.clone().cross(x), z));
  };
  return frame(to, toBeside).multiply(frame(from, fromBeside).invert());
}

const euler = new Euler();
const [first, second, hang, upper, lower] = Array.from({ length: 5 }, () => new Quaternion());
const axis = new Vector3();
const angled = (target, x, y, z, order = "YXZ") =>
  target.setFromEuler(euler.set(x * RAD, y * RAD, z * RAD, order));
const about = (direction, degrees) => second.setFromAxisAngle(direction, degrees * RAD);

/** What each limb needs to get from the rest pose to hanging straight. */
function limbRest(joints, side) {
  const toward = (from, to) =>
    joints[to + side]
      .clone()
      .sub(joints[from + side])
      .normalize();
  const hinge = toward("arm", "forearm").cross(toward("forearm", "hand")).normalize();
  const fingers = toward("hand", "middle1");
  const palm = fingers.clone().cross(toward("little1", "index1")).multiplyScalar(SIGN[side]).normalize();
  const inward = new Vector3(-SIGN[side], 0, 0);
  const back = X.clone().negate();
  const hangsFrom = (from, to) => new Quaternion().setFromUnitVectors(toward(from, to), DOWN);
  const footAhead = toward("foot", "toes").setY(0).normalize();
  return {
    side,
    sign: SIGN[side],
    angle: ANGLE[`shrug${side}`],
    bone: BONE[`collar${side}`],
    fingers,
    palm,
    arm: align(toward("arm", "forearm"), hinge, DOWN, back),
    forearm: align(toward("forearm", "hand"), hinge, DOWN, back),
    wrist: align(toward("forearm", "hand"), palm, DOWN, inward),
    hand: align(fingers, palm, DOWN, inward),
    thigh: hangsFrom("thigh", "shin"),
    shin: hangsFrom("shin", "foot"),
    foot: new Quaternion().setFromUnitVectors(footAhead, Z),
  };
}

/** The twist at which a raised arm is at ease, so that one range serves every direction. */
function easyTwist(raise, out, forward) {
  const bearing = Math.max(-10, Math.atan2(forward, out) / RAD);
  return (raise / 180) ** 1.6 * (45 - (forward < 0 && out < 0 ? -10 : bearing)) * 2;
}

function poseArm({ angles, spin }, { sign, angle, bone, ...rest }) {
  const [shrug, hunch, out, forward, twist, elbow, palmDown, flex, sideways] = angles.subarray(angle);
  const chest = spin[BONE.chest];
  const raise = Math.sqrt(out * out + forward * forward) + 1e-6;
  // The shoulder girdle follows the arm: it drops as the arm hangs and rises once the arm passes level.
  const lift = shrug - 6 + 38 * (raise / 180) ** 1.6;
  const reach = hunch + Math.min(forward, 90) * 0.07 - Math.min(out, 0) * 0.2;
  spin[bone].multiplyQuaternions(chest, angled(first, 0, -sign * reach, sign * lift));
  hang.setFromAxisAngle(axis.set(-forward / raise, 0, (sign * out) / raise), raise * RAD).premultiply(chest);
  const turned = sign * (twist + easyTwist(raise, out, forward));
  const settled = sign * easyTwist(raise, out, forward);
  spin[bone + 2]
    .copy(hang)
    .multiply(about(Y, settled + (turned - settled) * 0.4))
    .multiply(rest.arm);
  spin[bone + 1].copy(chest).slerp(spin[bone], 0.3);
  upper.copy(hang).multiply(about(Y, turned));
  spin[bone + 3].multiplyQuaternions(upper, rest.arm);
  lower.copy(upper).multiply(about(X, -elbow));
  spin[bone + 4].multiplyQuaternions(lower, rest.forearm);
  lower.multiply(about(Y, -sign * palmDown));
  spin[bone + 5].copy(spin[bone + 4]).slerp(first.multiplyQuaternions(lower, rest.wrist), 0.65);
  spin[bone + 6]
    .copy(lower)
    .multiply(angled(first, -sideways, 0, -sign * flex))
    .multiply(rest.hand);
}

function poseLeg({ angles, spin }, { sign, angle, bone, ...rest }) {
  const [lift, out, toeOut, knee, point, roll] = angles.subarray(angle + 9);
  upper.multiplyQuaternions(spin[BONE.pelvis], angled(first, -lift, sign * toeOut, sign * out, "XZY"));
  spin[bone + 7].multiplyQuaternions(upper, rest.thigh);
  lower.copy(upper).multiply(about(X, knee));
  spin[bone + 8].multiplyQuaternions(lower, rest.shin);
  spin[bone + 9]
    .copy(lower)
    .multiply(angled(first, point, 0, sign * roll))
    .multiply(rest.foot);
  spin[bone + 10].copy(spin[bone + 9]);
}

const TRUNK_SHARES = [0.25, 0.52, 0.78, 1];
const NECK_SHARES = [0.35, 0.7, 1];
const LIMB_BONES = 11;

export class Skeleton {
  angles = new Float64Array(Object.keys(ANGLE).length);
  /** The stance's orientation; the root's pitch, yaw and bank are small turns from it. */
  base = new Quaternion();
  at = BONES.map(() => new Vector3());
  spin = BONES.map(() => new Quaternion());

  constructor(joints) {
    this.rest = BONES.map(({ name }) => joints[name]);
    this.hips = joints.thighL.clone().lerp(joints.thighR, 0.5);
    this.limbs = Object.fromEntries(SIDES.map((side) => [side, limbRest(joints, side)]));
  }

  /** Carries a rest-pose point along with a bone. */
  carry(bone, point, target = new Vector3()) {
    return target.subVectors(point, this.rest[bone]).applyQuaternion(this.spin[bone]).add(this.at[bone]);
  }

  follow(bone) {
    this.carry(BONES[bone].parent, this.rest[bone], this.at[bone]);
  }

  /** Places every bone but the fingers, which are curled once the body has settled. */
  update() {
    const { at, spin, rest } = this;
    const [x, y, z, pitch, yaw, bank, bend, twist, side, nod, turn, tilt] = this.angles;
    spin[0].multiplyQuaternions(this.base, angled(first, pitch, yaw, -bank));
    at[0]
      .subVectors(rest[0], this.hips)
      .applyQuaternion(spin[0])
      .addScaledVector(axis.set(x, y, z), 0.01);
    TRUNK_SHARES.forEach((share, i) =>
      spin[1 + i].multiplyQuaternions(
        spin[0],
        angled(first, bend * share, twist * share, -side * share, "XZY"),
      ),
    );
    NECK_SHARES.forEach((share, i) =>
      spin[5 + i].multiplyQuaternions(spin[4], angled(first, nod * share, turn * share, -tilt * share)),
    );
    for (let bone = 1; bone <= BONE.head; bone++) this.follow(bone);
    for (const limb of [this.limbs.L, this.limbs.R]) {
      poseArm(this, limb);
      poseLeg(this, limb);
      for (let bone = limb.bone; bone < limb.bone + LIMB_BONES; bone++) this.follow(bone);
    }
    return this;
  }

  /** Lets the fingers ride on the hands, uncurled. */
  restFingers() {
    for (const { bone: collar } of Object.values(this.limbs))
      for (let bone = collar + LIMB_BONES; bone < collar + LIMB_BONES + 15; bone++) {
        this.spin[bone].copy(this.spin[BONES[bone].parent]);
        this.follow(bone);
      }
    return this;
  }
}
