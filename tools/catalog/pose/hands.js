// The points of a hand that touch things, and the props that ride on it.
import { Quaternion, Vector3 } from "three";
import { BONE, SIGN } from "../figure/bones.js";
import { solidBody } from "../scenery/solids.js";
import { riding, turning } from "./goals.js";
import { align } from "./skeleton.js";

// Along the hand (1 is the knuckles), out of the palm in metres, and the touching side as [fingers, palm].
const CONTACTS = {
  palm: [0.68, 0.021, [0, 1]],
  fingers: [1.42, 0.02, [0.12, 1]],
  knuckles: [1.16, 0.022, [1, 0.1]],
  back: [0.75, -0.016, [0, -1]],
  tucked: [0.98, 0.001, [0.22, 1]],
};

function restContact({ skeleton, figure }, side, kind) {
  if (!CONTACTS[kind])
    throw new Error(`a hand touches with ${Object.keys(CONTACTS).join(", ")}, not "${kind}"`);
  const [along, out, [byFingers, byPalm]] = CONTACTS[kind];
  const { fingers, palm } = skeleton.limbs[side];
  const { joints } = figure.body;
  return {
    point: joints[`hand${side}`].clone().lerp(joints[`middle1${side}`], along).addScaledVector(palm, out),
    normal: fingers.clone().multiplyScalar(byFingers).addScaledVector(palm, byPalm).normalize(),
  };
}

/** Functions for a hand's touching point and side, and the way its palm and fingers point. */
export function handOf(actor, side, kind = "palm") {
  const bone = BONE[`hand${side}`];
  const { point, normal } = restContact(actor, side, kind);
  const { fingers, palm } = actor.skeleton.limbs[side];
  return {
    point: riding(actor, bone, point),
    normal: turning(actor, bone, normal),
    palm: turning(actor, bone, palm),
    fingers: turning(actor, bone, fingers),
  };
}

/** Where a hand goes on a prop, in the prop's coordinates. Grips are written for the right hand. */
export function gripOf(prop, side, name) {
  const { grips = {} } = prop.model;
  const grip = name ? grips[name] : Object.values(grips)[0];
  if (!grip) throw new Error(`${prop.name} has no grip "${name}"; it has ${Object.keys(grips).join(", ")}`);
  const mirror = grip.isOneSided ? 1 : -SIGN[side];
  const sided = ([x, y, z]) => new Vector3(x * mirror, y, z);
  return {
    ...grip,
    at: sided(grip.at),
    palm: sided(grip.palm).normalize(),
    fingers: sided(grip.fingers).normalize(),
  };
}

/** Puts a prop in a hand, where it then follows the wrist. */
export function holdProp(actor, side, name, model) {
  const bone = BONE[`hand${side}`];
  const prop = { ...solidBody(name, model, new Vector3(), new Quaternion()), holder: actor, side };
  const grip = gripOf(prop, side, actor.arms[side].grip);
  const { fingers, palm } = actor.skeleton.limbs[side];
  const turn = align(grip.palm, grip.fingers, palm, fingers);
  const origin = restContact(actor, side, "palm").point.sub(grip.at.clone().applyQuaternion(turn));
  prop.grip = grip;
  prop.follow = () => {
    actor.skeleton.carry(bone, origin, prop.position);
    prop.rotation.multiplyQuaternions(actor.skeleton.spin[bone], turn);
  };
  actor.held.push(prop);
  prop.follow();
  return prop;
}
