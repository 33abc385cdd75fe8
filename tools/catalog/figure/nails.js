// Fingernails, which show at a glance which side of a hand faces the lens.
import { Vector3 } from "three";
import { darken, mix, smoothstep } from "../draw/color.js";
import { FINGERS } from "./bones.js";

/** The left hand's nails at rest, each with its middle, axes and half sizes in metres. */
function leftNails({ joints, jointAt }) {
  const toThumb = joints.index1L.clone().sub(joints.little1L).normalize();
  const back = toThumb.clone().cross(joints.middle1L.clone().sub(joints.handL)).normalize();
  return FINGERS.map((finger, index) => {
    const [knuckle, tip] = [joints[`${finger}3L`], jointAt(`finger${index + 1}-3.L____tail`)];
    const along = tip.clone().sub(knuckle).normalize();
    const up = back
      .clone()
      .addScaledVector(toThumb, finger === "thumb" ? 1.2 : 0)
      .projectOnPlane(along)
      .normalize();
    return {
      ...{ along, up, across: up.clone().cross(along) },
      middle: knuckle.clone().lerp(tip, 0.68),
      length: knuckle.distanceTo(tip) * 0.27,
      width: { thumb: 0.0058, little: 0.0038 }[finger] ?? 0.0046,
    };
  });
}

/** Adds nails to the skin's paint. */
export function withNails(paint, body) {
  const nails = leftNails(body);
  const wrist = body.joints.handL.x - 0.06;
  const offset = new Vector3();
  return (x, y, z, pixelSize) => {
    const skin = paint(x, y, z, pixelSize);
    if (Math.abs(x) < wrist) return skin;
    for (const { middle, along, up, across, length, width } of nails) {
      offset.set(Math.abs(x), y, z).sub(middle);
      if (offset.lengthSq() > 0.014 ** 2 || offset.dot(up) < 0) continue;
      const spread = Math.cbrt(
        Math.abs(offset.dot(along) / length) ** 3 + Math.abs(offset.dot(across) / width) ** 3,
      );
      if (spread > 1.2) continue;
      const nail = mix(mix(skin, 0xffdcd4, 0.42), darken(skin, 0.22), smoothstep(0.85, 1, spread));
      return mix(skin, nail, smoothstep(1.2, 1.05, spread));
    }
    return skin;
  };
}
