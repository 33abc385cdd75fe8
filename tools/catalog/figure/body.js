// A cast member's bare body at rest: arms half raised, soles at y = 0, facing +z, with +x their left.
import { Vector3 } from "three";
import { smoothstep } from "../draw/color.js";
import { relax, vertexNormals } from "../mesh/mesh.js";
import { BONES, influence, SIDES } from "./bones.js";
import { indices, jointVertices, morph, SKIN_VERTICES, weights } from "./makehuman.js";
import { refineWeights } from "./weights.js";

// An illustrator's proportions, in metres: how far each shoulder moves in and down, and the hips up.
const STYLE = {
  female: { narrowing: 0.011, slope: 0.002, legs: 0.03 },
  male: { narrowing: 0.023, slope: 0.005, legs: 0.025 },
};

/** Splits a value from -1 to 1 between a low, an average and a high target. */
const spread = (value, name) => [
  [`min${name}`, Math.max(0, -value)],
  [`average${name}`, 1 - Math.abs(value)],
  [`max${name}`, Math.max(0, value)],
];

function shapeTargets({ sex, origin, age = 0, muscle = 0, weight = 0, shape = {} }) {
  // Slightly small hands read as graceful in a drawing, where true ones look heavy.
  const targets = { "armslegs/l-hand-scale-decr": 0.3, "armslegs/r-hand-scale-decr": 0.3, ...shape };
  for (const [stage, share] of Object.entries({ young: 1 - age, old: age })) {
    for (const [name, amount] of Object.entries(origin))
      targets[`macrodetails/${name}-${sex}-${stage}`] = amount * share;
    for (const [muscleName, muscleShare] of spread(muscle, "muscle"))
      for (const [weightName, weightShare] of spread(weight, "weight")) {
        const build = `${sex}-${stage}-${muscleName}-${weightName}`;
        const amount = share * muscleShare * weightShare;
        targets[`macrodetails/universal-${build}`] = amount;
        targets[`macrodetails/proportions/${build}-idealproportions`] = amount * 0.6;
      }
  }
  return targets;
}

const jointOf = (vertices, name) =>
  jointVertices(name)
    .reduce((sum, vertex) => sum.add(new Vector3().fromArray(vertices, vertex * 3)), new Vector3())
    .divideScalar(jointVertices(name).length);

/** Narrows and slopes the shoulders and lengthens the legs. Arms move whole, and the head stays as it is. */
function stylise(vertices, { narrowing, slope, legs }) {
  const [arm, hip, neck] = ["upperarm01.L", "upperleg01.L", "neck01"].map((name) =>
    jointOf(vertices, `${name}____head`),
  );
  for (let i = 0; i < vertices.length; i += 3) {
    const [x, y] = [Math.abs(vertices[i]), vertices[i + 1]];
    const onArm = y > hip.y - 0.2 ? smoothstep(0.04, 0.12, x - arm.x) : 0;
    const onChest = smoothstep(hip.y + 0.05, arm.y - 0.1, y) * smoothstep(neck.y + 0.04, neck.y - 0.02, y);
    const share = Math.max(onArm, onChest) * smoothstep(0, arm.x + 0.02, x);
    const rise = smoothstep(0.05, hip.y, y) * smoothstep(arm.y, hip.y + 0.1, y) * (1 - onArm);
    vertices[i] -= Math.sign(vertices[i]) * narrowing * share;
    vertices[i + 1] += legs * rise - slope * share;
  }
}

const onLimb = influence(/^(arm|forearm|thigh|shin|collar|shoulder)/);

/** Irons out small muscles and bones, which would wobble the line, then puts back the girth that ironing takes. */
function smoothLimbs(positions) {
  const skin = { positions, indices, weights };
  const iron = (values) => relax(skin, values, 5, (vertex) => smoothstep(0.4, 1, onLimb(skin, vertex)));
  const once = iron(positions);
  return iron(once).map((twice, i) => 2 * once[i] - twice);
}

/** Returns the skin mesh with `joints` by bone name, and `jointAt` for any other joint of the rig. */
export function shapeBody(person) {
  const vertices = morph(shapeTargets(person));
  const heights = vertices.subarray(0, SKIN_VERTICES * 3).filter((_, i) => i % 3 === 1);
  const floor = Math.min(...heights);
  const scale = person.height / (Math.max(...heights) - floor);
  const placed = vertices.map((value, i) => (value - (i % 3 === 1 ? floor : 0)) * scale);
  stylise(placed, STYLE[person.sex]);
  const jointAt = (name) => jointOf(placed, name);
  const joints = Object.fromEntries(BONES.map(({ name, joint }) => [name, jointAt(`${joint}____head`)]));
  // The shoulder bone sits in the arm's socket, so that it lifts the armpit without swinging it outward.
  for (const side of SIDES) joints[`shoulder${side}`].copy(joints[`arm${side}`]);
  const positions = smoothLimbs(placed.slice(0, SKIN_VERTICES * 3));
  return {
    person,
    positions,
    indices,
    weights: refineWeights({ positions, indices, weights, joints }),
    normals: vertexNormals({ positions, indices }),
    joints,
    jointAt,
  };
}
