// Bones only bend a limb, so the swell of a flexed arm is added afterwards.
import { Vector3 } from "three";
import { smoothstep } from "../draw/color.js";
import { BONE, SIDES } from "../figure/bones.js";

const ARM_RADIUS = 0.11;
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
      // The swell fades out toward the neck, ribs and forearm, where a hard limit would leave a step.
      const share =
        smoothstep(ARM_RADIUS, ARM_RADIUS * 0.7, outward.projectOnPlane(bone).length()) *
        smoothstep(-0.3, 0, along) *
        smoothstep(0.95, 0.65, along);
      if (share === 0) continue;
      const facing = outward.normalize().dot(top);
      const above = 0.017 * swell(along, 0.52, 0.3) + 0.005 * swell(along, 0.06, 0.2);
      const rise = share * facing * (facing > 0 ? above : -0.008 * swell(along, 0.55, 0.25));
      for (let k = 0; k < 3; k++) positions[i + k] += outward.getComponent(k) * rise;
    }
  }
}
