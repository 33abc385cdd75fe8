// A cast member's bare body at rest: arms half raised, soles at y = 0, facing +z, with +x their left.
import { Vector3 } from "three";
import { vertexNormals } from "../mesh/mesh.js";
import { BONES } from "./bones.js";
import { indices, jointVertices, morph, SKIN_VERTICES, weights } from "./makehuman.js";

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
        targets[`macrodetails/proportions/${build}-idealproportions`] = amount * 0.8;
      }
  }
  return targets;
}

/** Returns the skin mesh with `joints` by bone name, and `jointAt` for any other joint of the rig. */
export function shapeBody(person) {
  const vertices = morph(shapeTargets(person));
  const heights = vertices.subarray(0, SKIN_VERTICES * 3).filter((_, i) => i % 3 === 1);
  const floor = Math.min(...heights);
  const scale = person.height / (Math.max(...heights) - floor);
  const placed = vertices.map((value, i) => (value - (i % 3 === 1 ? floor : 0)) * scale);
  const jointAt = (name) =>
    jointVertices(name)
      .reduce((sum, vertex) => sum.add(new Vector3().fromArray(placed, vertex * 3)), new Vector3())
      .divideScalar(jointVertices(name).length);
  const positions = placed.slice(0, SKIN_VERTICES * 3);
  return {
    person,
    positions,
    indices,
    weights,
    normals: vertexNormals({ positions, indices }),
    joints: Object.fromEntries(BONES.map(({ name, joint }) => [name, jointAt(`${joint}____head`)])),
    jointAt,
  };
}
