// Redraws the bone weights at shoulders, elbows and knees from the body's own joints.
// The package's weights spread so far that a raised arm drags the ribs along and a bent limb curves like a hose.
import { Vector3 } from "three";
import { smoothstep } from "../draw/color.js";
import { relax } from "../mesh/mesh.js";
import { BONE, BONES } from "./bones.js";

const SPINE = ["pelvis", "waist", "belly", "ribs", "chest", "neck", "nape", "head"].map((name) => BONE[name]);
const offset = new Vector3();

/** How far a point lies past a joint, along the mean direction of the two bones that meet there. */
function pastJoint(root, joint, end) {
  const along = joint.clone().sub(root).normalize().add(end.clone().sub(joint).normalize()).normalize();
  return (point) => offset.subVectors(point, joint).dot(along);
}

/** Shares out again the weight that two bones hold between them. */
function split(row, upper, lower, share) {
  const total = row[upper] + row[lower];
  row[upper] = total * (1 - share);
  row[lower] = total * share;
}

function weighShoulder(row, side, { x, y }, { armL: arm, neck }) {
  const [collar, shoulder, upper, twist] = ["collar", "shoulder", "arm", "armTwist"].map(
    (n) => BONE[n + side],
  );
  const onSpine = SPINE.reduce((sum, bone) => sum + row[bone], 0);
  const total = onSpine + row[collar] + row[shoulder] + row[upper] + row[twist];
  if (total === 0) return;
  const [out, up] = [x - arm.x, y - arm.y];
  const aboveArmpit = smoothstep(-0.075, -0.01, up);
  // Arm and ribs lie side by side below the armpit, where only the old weights tell them apart.
  const below = ((row[upper] + row[twist]) / total) ** 1.35;
  const onArm = below + (smoothstep(-0.065, 0.06, out) - below) * aboveArmpit;
  const onGirdle =
    smoothstep(0.03, arm.x - 0.01, x) * smoothstep(-0.2, -0.01, up) * smoothstep(0.03, -0.02, y - neck.y);
  const rest = total * (1 - onArm);
  for (const bone of SPINE) row[bone] *= onSpine > 0.01 ? (rest * (1 - onGirdle)) / onSpine : 0;
  if (onSpine <= 0.01) row[BONE.chest] = rest * (1 - onGirdle);
  row.fill(0, collar, twist + 1);
  row[collar] = rest * onGirdle;
  split(row, shoulder, collar, smoothstep(-0.06, 0.03, up));
  row[upper] = total * onArm;
  split(row, upper, twist, smoothstep(0.02, 0.2, Math.hypot(Math.max(0, out), Math.min(0, up))));
}

export function refineWeights(body) {
  const { positions, weights, joints } = body;
  const refined = weights.slice();
  const pastElbow = pastJoint(joints.armL, joints.forearmL, joints.handL);
  const pastKnee = pastJoint(joints.thighL, joints.shinL, joints.footL);
  const point = new Vector3();
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const row = refined.subarray(vertex * BONES.length, (vertex + 1) * BONES.length);
    const side = point.fromArray(positions, vertex * 3).x < 0 ? "R" : "L";
    point.x = Math.abs(point.x);
    weighShoulder(row, side, point, joints);
    split(row, BONE[`armTwist${side}`], BONE[`forearm${side}`], smoothstep(-0.032, 0.032, pastElbow(point)));
    split(row, BONE[`thigh${side}`], BONE[`shin${side}`], smoothstep(-0.055, 0.055, pastKnee(point)));
  }
  const nearArmpit = (vertex) => {
    point.fromArray(positions, vertex * 3);
    return smoothstep(
      0.14,
      0.06,
      point.set(Math.abs(point.x), point.y + 0.07, point.z).distanceTo(joints.armL),
    );
  };
  return relax(body, refined, 8, nearArmpit);
}
