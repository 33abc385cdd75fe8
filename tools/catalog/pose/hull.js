// The tapered capsules that stand for a dressed body in collisions, contacts and framing.
import { Vector3 } from "three";
import { BONE, SIDES, SIGN } from "../figure/bones.js";

const v = (x, y, z) => new Vector3(x, y, z);

function capsule(name, bone, from, to, fromRadius, toRadius = fromRadius) {
  const side = /[LR]$/.exec(name)?.[0];
  const kind = name.replace(/[LR]$/, "");
  const isArm = ["shoulder", "arm", "forearm", "hand", "handEdge"].includes(kind);
  return {
    ...{ name, kind, side, isArm, bone: BONE[bone], restFrom: from, restTo: to, fromRadius, toRadius },
    ...{
      from: from.clone(),
      to: to.clone(),
      middle: v(),
      reach: from.distanceTo(to) / 2 + Math.max(fromRadius, toRadius),
    },
  };
}

function trunk(joints, probe) {
  const hipY = joints.thighL.y;
  const rise = joints.armL.y - hipY;
  const level = (name, bone, share) => {
    const centre = v(0, hipY + rise * share, joints.thighL.z + 0.01);
    const extent = (direction, x = 0) =>
      probe(centre.clone().setX(x), direction, ["trunk", "thigh"]).distance;
    const [front, back] = [extent(v(0, 0, 1), 0.055), extent(v(0, 0, -1), 0.055)];
    const radius = Math.min((front + back) / 2 - 0.004, 0.135);
    const half = Math.max(0.01, Math.min(extent(v(1, 0, 0)), 0.19) - radius - 0.004);
    centre.z += (front - back) / 2;
    return capsule(name, bone, centre.clone().setX(half), centre.clone().setX(-half), radius);
  };
  const sitBone = (side) =>
    joints[`thigh${side}`]
      .clone()
      .setX(SIGN[side] * 0.07)
      .add(v(0, -0.005, -0.015));
  return [
    capsule("seat", "pelvis", sitBone("L"), sitBone("R"), 0.088),
    level("hips", "pelvis", 0.08),
    level("belly", "belly", 0.32),
    level("ribs", "ribs", 0.56),
    level("chest", "ribs", 0.78),
    capsule("yoke", "chest", joints.armL.clone().setX(0.1), joints.armL.clone().setX(-0.1), 0.062),
  ];
}

function head(body, probe) {
  const eyes = body.jointAt("eye.L____head").setX(0);
  const from = (y, z) => eyes.clone().add(v(0, y, z));
  const crown = probe(from(0.025, -0.085), v(0.7, 0.7, 0).normalize(), ["head", "hair"]).distance;
  const nose = probe(from(-0.036, -0.02), v(0, 0, 1), ["head"]).distance - 0.02;
  return [
    capsule("neck", "neck", body.joints.neck, body.joints.head, 0.05),
    capsule("head", "head", from(0.03, -0.06), from(0.025, -0.085), 0.088, Math.min(0.125, crown - 0.012)),
    capsule("jaw", "head", from(-0.02, -0.038), from(-0.082, -0.016), 0.064, 0.042),
    capsule("nose", "head", from(-0.005, 0.008), from(-0.036, nose - 0.013), 0.014),
  ];
}

function limbs(joints, probe, sole, { side, fingers, palm }) {
  const at = (name) => joints[name + side];
  const girth = (from, to, share, area) => {
    const centre = at(from).clone().lerp(at(to), share);
    const across = at(to)
      .clone()
      .sub(at(from))
      .cross(v(1, 0, 0))
      .normalize();
    const depth =
      probe(centre, across, [area]).distance + probe(centre, across.clone().negate(), [area]).distance;
    return Math.min(depth / 2, 0.1);
  };
  const limb = (name, bone, from, to, fromRadius, toRadius) =>
    capsule(name + side, bone + side, from, to, fromRadius, toRadius);
  const upper = Math.min(0.056, girth("arm", "forearm", 0.6, "arm"));
  const wrist = Math.min(0.032, girth("forearm", "hand", 0.85, "forearm"));
  const thigh = girth("thigh", "shin", 0.45, "thigh");
  const knee = Math.min(0.056, thigh * 0.68);
  const handSide = (name, knuckle) => {
    const start = at("hand").clone().lerp(at(knuckle), 0.3).addScaledVector(palm, 0.002);
    return limb(name, "hand", start, at(knuckle).clone().addScaledVector(fingers, 0.03), 0.017, 0.011);
  };
  const ahead = at("toes").clone().sub(at("foot")).setY(0).normalize();
  const onSole = (from, along, radius) =>
    from
      .clone()
      .addScaledVector(ahead, along)
      .setY(radius - sole);
  return [
    limb("shoulder", "arm", at("arm"), at("arm").clone().lerp(at("forearm"), 0.45), upper + 0.004, upper),
    limb("arm", "arm", at("arm").clone().lerp(at("forearm"), 0.55), at("forearm"), upper, upper * 0.8),
    limb("forearm", "forearm", at("forearm"), at("hand"), upper * 0.85, wrist),
    handSide("hand", "index1"),
    handSide("handEdge", "little1"),
    limb("thigh", "thigh", at("thigh").clone().lerp(at("shin"), 0.3), at("shin"), thigh, knee),
    limb("shin", "shin", at("shin"), at("shin").clone().lerp(at("foot"), 0.92), knee, 0.04),
    limb("foot", "foot", onSole(at("foot"), -0.025, 0.036), onSole(at("toes"), -0.015, 0.028), 0.036, 0.028),
  ];
}

/** The capsules by name. Their `from` and `to` follow the skeleton through `moveHull`. */
export function buildHull({ body, sole }, skeleton, probe) {
  const capsules = [
    ...trunk(body.joints, probe),
    ...head(body, probe),
    ...SIDES.flatMap((side) => limbs(body.joints, probe, sole, skeleton.limbs[side])),
  ];
  return Object.fromEntries(capsules.map((one) => [one.name, one]));
}

export function moveHull(capsules, skeleton) {
  for (const { bone, restFrom, restTo, from, to, middle } of capsules)
    middle.lerpVectors(skeleton.carry(bone, restFrom, from), skeleton.carry(bone, restTo, to), 0.5);
}

export const radiusAt = ({ fromRadius, toRadius }, share) => fromRadius + (toRadius - fromRadius) * share;

const clamp01 = (value) => (value < 0 ? 0 : value > 1 ? 1 : value);
const [first, second, between] = [v(), v(), v()];

/** The distance between two capsules' surfaces; negative when they overlap. */
export function gap(one, other) {
  first.subVectors(one.to, one.from);
  second.subVectors(other.to, other.from);
  between.subVectors(one.from, other.from);
  const [a, e, b] = [first.lengthSq() + 1e-9, second.lengthSq() + 1e-9, first.dot(second)];
  const [c, f] = [first.dot(between), second.dot(between)];
  const t = clamp01((b * clamp01((b * f - c * e) / (a * e - b * b + 1e-12)) + f) / e);
  const s = clamp01((b * t - c) / a);
  const distance = between.addScaledVector(first, s).addScaledVector(second, -t).length();
  return distance - radiusAt(one, s) - radiusAt(other, t);
}

/** The parts that can rest on something: a capsule, and how far along it. Sided ones take L or R. */
export const PARTS = {
  seat: ["seat", 0.5],
  hips: ["hips", 0.5],
  belly: ["belly", 0.5],
  chest: ["chest", 0.5],
  back: ["chest", 0.5],
  head: ["head", 1],
  ...Object.fromEntries(
    SIDES.flatMap((side, end) =>
      Object.entries({
        seat: ["seat", end],
        hip: ["hips", end],
        ribs: ["ribs", end],
        shoulder: [`shoulder${side}`, 0.1],
        arm: [`arm${side}`, 0],
        elbow: [`forearm${side}`, 0],
        forearm: [`forearm${side}`, 0.45],
        wrist: [`forearm${side}`, 0.92],
        thigh: [`thigh${side}`, 0.4],
        knee: [`shin${side}`, 0],
        shin: [`shin${side}`, 0.45],
        ankle: [`shin${side}`, 1],
        heel: [`foot${side}`, 0],
        toes: [`foot${side}`, 1],
      }).map(([name, part]) => [name + side, part]),
    ),
  ),
};
