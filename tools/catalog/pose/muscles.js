// Bones only bend a limb, so the swell of a flexed arm is added afterwards.
import { Vector3 } from "three";
import { BONE, SIDES } from "../figure/bones.js";

const ARM_RADIUS = 0.085;
const swell = (along, middle, width) => Math.exp(-(((along - middle) / width) ** 2));

/** Raises the biceps and the cap of the shoulder on a posed mesh, for each arm that flexes. */
export function flexMuscles({ positions }, { arms, skeleton: { at } }) {
  for (const side of SIDES.filter((one) => arms[one].isFlexing)) {
    const [shoulder, elbow, wrist] = ["arm", "forearm", "hand"].map((name) => at[BONE[name + side]]);
    const bone = elbow.clone().sub(shoulder);
    const top = wrist.clone().sub(elbow).projectOnPlane(bone).normalize();
    const outward = new Vector3();
    for (let i = 0; i < positions.length; i += 3) {
      const along = outward.fromArray(positions, i).sub(shoulder).dot(bone) / bone.lengthSq();
      if (outward.projectOnPlane(bone).length() > ARM_RADIUS || along < -0.3 || along > 0.95) continue;
      const facing = outward.normalize().dot(top);
      const above = 0.026 * swell(along, 0.56, 0.18) + 0.016 * swell(along, 0.06, 0.16);
      const rise = facing * (facing > 0 ? above : -0.008 * swell(along, 0.55, 0.25));
      for (let k = 0; k < 3; k++) positions[i + k] += outward.getComponent(k) * rise;
    }
  }
}
