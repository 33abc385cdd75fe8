// What a pose does to clothes: how far each joint is bent, mostly as shares from 0 to 1.
import { Euler, MathUtils, Vector3 } from "three";
import { smoothstep } from "../../draw/color.js";
import { BONE, SIDES, SIGN } from "../bones.js";

const DOWN = new Vector3(0, -1, 0);
const between = (from, to, radians) => smoothstep(from, to, MathUtils.radToDeg(radians));

/** One side of a posed skeleton. */
export function postureOf({ at, spin }, side) {
  const toward = (from, to, on = side) => at[BONE[to + on]].clone().sub(at[BONE[from + on]]);
  const downOf = (bone) => DOWN.clone().applyQuaternion(spin[BONE[bone]]);
  const [arm, forearm] = [toward("arm", "forearm"), toward("forearm", "hand")];
  const [thigh, shin] = [toward("thigh", "shin"), toward("shin", "foot")];
  const hipBend = (on) => toward("thigh", "shin", on).angleTo(downOf("pelvis"));
  const spine = new Euler().setFromQuaternion(
    spin[BONE.pelvis].clone().invert().multiply(spin[BONE.chest]),
    "XZY",
  );
  return {
    sign: SIGN[side],
    armRaised: between(28, 85, arm.angleTo(downOf("chest"))),
    elbowBent: between(15, 80, arm.angleTo(forearm)),
    hipBent: between(28, 70, hipBend(side)),
    seated: between(35, 80, Math.max(...SIDES.map(hipBend))),
    kneeBent: between(8, 65, thigh.angleTo(shin)),
    kneeFolded: between(100, 140, thigh.angleTo(shin)),
    shinTipped: between(15, 75, shin.angleTo(DOWN)),
    stooped: between(4, 20, spine.x),
    flankSqueezed: between(1, 9, -SIGN[side] * spine.z),
    shoulderLeading: between(3, 16, -SIGN[side] * spine.y),
  };
}
