// A tailor's measurements of a body at rest. Clothes are symmetric, so every x here is a distance from the centre line.
import { smoothstep } from "../../draw/color.js";

/** How the neck's base falls toward the throat, and how it climbs toward the shoulders. */
const NECK_TILT = 0.42;
const NECK_CURVE = 5;

function highestWhere({ positions: p, normals }, test) {
  let best = { y: -Infinity };
  for (let i = 0; i < p.length; i += 3)
    if (p[i + 1] > best.y && test(p[i], p[i + 1], p[i + 2], normals[i + 1]))
      best = { x: p[i], y: p[i + 1], z: p[i + 2] };
  return best;
}

/** Half the width and the middle z of the left half of a body, across a level band. */
function crossSection({ positions: p }, y, reach) {
  let [inner, outer, back, front] = [Infinity, 0, Infinity, -Infinity];
  for (let i = 0; i < p.length; i += 3) {
    if (Math.abs(p[i + 1] - y) > 0.02 || p[i] < 0 || p[i] > reach) continue;
    [inner, outer] = [Math.min(inner, p[i]), Math.max(outer, p[i])];
    [back, front] = [Math.min(back, p[i + 2]), Math.max(front, p[i + 2])];
  }
  return { y, x: outer, z: (back + front) / 2, radius: (outer - inner + front - back) / 4 };
}

/**
 * A limb of two straight bones. A point lies `along` it, `beside` it on the joint's hinge, and `inward` toward the
 * crook of the joint. `axisAt` is the centre so far along.
 */
function limb(root, joint, end) {
  const upper = joint.clone().sub(root).normalize();
  const lower = end.clone().sub(joint).normalize();
  const bend = root.distanceTo(joint);
  const hinge = lower.clone().cross(upper).normalize();
  const offset = (x, y, z, to) => (x - joint.x) * to.x + (y - joint.y) * to.y + (z - joint.z) * to.z;
  const blended = (above, below) => (x, y, z) => {
    const past = smoothstep(-0.1, 0.1, offset(x, y, z, upper) + offset(x, y, z, lower));
    return offset(x, y, z, above) * (1 - past) + offset(x, y, z, below) * past;
  };
  const fromJoint = blended(upper, lower);
  return {
    bend,
    length: bend + joint.distanceTo(end),
    along: (x, y, z) => bend + fromJoint(x, y, z),
    beside: (x, y, z) => offset(x, y, z, hinge),
    inward: blended(upper.clone().cross(hinge), lower.clone().cross(hinge)),
    axisAt: (along, target) => target.copy(joint).addScaledVector(along < bend ? upper : lower, along - bend),
  };
}

export function measure(body) {
  const { neck, collarL, armL, forearmL, handL, thighL, shinL, footL, belly } = body.joints;
  const facesDown = (normalY) => normalY < -0.7;
  const armpit = highestWhere(
    body,
    (x, y, z, normalY) =>
      facesDown(normalY) && x > armL.x - 0.06 && y < armL.y && Math.abs(z - armL.z) < 0.02,
  );
  const crotch = highestWhere(
    body,
    (x, y, z, normalY) =>
      facesDown(normalY) && Math.abs(x) < 0.004 && y < thighL.y && Math.abs(z - thighL.z) < 0.03,
  );
  const knee = crossSection(body, shinL.y, 0.35);
  const throat = collarL.y + 0.026;
  const throatZ = neck.z + 0.065;
  // The calf bulges behind the bones, so trousers hang about a line set a little back.
  const setBack = (joint, depth) => joint.clone().setZ(joint.z - depth);
  return {
    isWoman: body.person.sex === "female",
    neck,
    throat,
    shoulder: armL,
    armpit,
    waist: crossSection(body, belly.y, 0.25),
    hip: crossSection(body, thighL.y, 0.3),
    crotch: crotch.y,
    knee,
    ankle: footL,
    arm: limb(armL, forearmL, handL),
    leg: limb(setBack(thighL, -0.015), setBack(shinL, 0.014), footL),
    /** How far past the armhole a point lies: positive on a sleeve. */
    pastArmhole: (x, y) => x - armpit.x - (armpit.y - y) * (y < armpit.y ? 0.35 : 0.14),
    behindNeck: (z) => smoothstep(neck.z, neck.z - 0.06, z),
    /** How far below the base of the neck a point lies. */
    belowNeck: (x, y, z) =>
      (throat + (throatZ - z) * NECK_TILT + NECK_CURVE * x * x - y) /
      Math.sqrt(1 + NECK_TILT ** 2 + (2 * NECK_CURVE * x) ** 2),
  };
}
