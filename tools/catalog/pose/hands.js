// The points of a hand that touch things, and the props that ride on it.
import { Quaternion, Vector3 } from "three";
import { BONE, SIGN } from "../figure/bones.js";
import { solidBody } from "../scenery/solids.js";
import { riding, turning } from "./goals.js";
import { align } from "./skeleton.js";

// Where: along the hand (1 is the knuckles), then out of the palm and toward the thumb in metres.
// Then the touching side, as [fingers, palm, thumb].
const CONTACTS = {
  palm: [
    [0.68, 0.021, 0],
    [0, 1, 0],
  ],
  roots: [
    [0.98, 0.014, 0],
    [0, 1, 0],
  ],
  fingers: [
    [1.42, 0.02, 0],
    [0.12, 1, 0],
  ],
  fingertips: [
    [1.68, 0.032, 0.008],
    [0.4, 1, 0],
  ],
  pinch: [
    [1.3, 0.06, 0.022],
    [0.5, 1, 0],
  ],
  web: [
    [0.85, 0.02, 0.022],
    [0.25, 0.85, 0.5],
  ],
  knuckles: [
    [1.24, 0.026, 0.008],
    [1, 0.1, 0],
  ],
  back: [
    [0.75, -0.016, 0],
    [0, -1, 0],
  ],
  tucked: [
    [1.1, -0.007, 0],
    [0.25, 1, -0.22],
  ],
  buried: [
    [0.74, -0.009, 0],
    [0.4, 1, -0.2],
  ],
};

function restContact({ skeleton, figure }, side, kind) {
  if (!CONTACTS[kind])
    throw new Error(`a hand touches with ${Object.keys(CONTACTS).join(", ")}, not "${kind}"`);
  const [[along, out, aside], [byFingers, byPalm, byThumb]] = CONTACTS[kind];
  const { fingers, palm } = skeleton.limbs[side];
  const thumbSide = palm.clone().cross(fingers).multiplyScalar(SIGN[side]);
  const { joints } = figure.body;
  return {
    point: joints[`hand${side}`]
      .clone()
      .lerp(joints[`middle1${side}`], along)
      .addScaledVector(palm, out)
      .addScaledVector(thumbSide, aside),
    normal: fingers
      .clone()
      .multiplyScalar(byFingers)
      .addScaledVector(palm, byPalm)
      .addScaledVector(thumbSide, byThumb)
      .normalize(),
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

/** Held high or out to the lens, a thing needs a grip that suits an upright forearm, or the elbow flies out. */
function naturalGrip({ grips, hasLabel }, { near = "chest", at, fore = "" }) {
  const isHigh =
    ["face", "lips", "chin", "cheek"].includes(near) ||
    (near === "chest" && at?.[1] >= -12) ||
    fore.startsWith("up");
  const isHeldOut = near === "lens" || at?.[2] >= 34;
  if (grips.display && (isHigh || isHeldOut)) return "display";
  return grips.raised && (isHigh || (isHeldOut && hasLabel)) ? "raised" : undefined;
}

/** Puts a prop in a hand, where it then follows the wrist. */
export function holdProp(actor, side, name, model) {
  const bone = BONE[`hand${side}`];
  const prop = { ...solidBody(name, model, new Vector3(), new Quaternion()), holder: actor, side };
  const arm = actor.arms[side];
  const grip = gripOf(prop, side, arm.grip ?? naturalGrip(model, arm));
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
