// Lets loose locks fall: each ring follows the one above it, bent by gravity and pushed off the body and the place.
import { Quaternion, Vector3 } from "three";
import { BONE, influence } from "../../bones.js";
import { flatten, pointsOf } from "../space.js";

const OVER_CLOTHES = 0.024;
const OVER_GROUND = 0.012;
// Short of 1, so that hair keeps some of its cut and does not curtain a bowed face.
const GRAVITY = 0.75;
const DOWN = new Vector3(0, -1, 0);
const AXES = [new Vector3(1, 0, 0), new Vector3(0, 1, 0), new Vector3(0, 0, 1)];
const onTrunk = influence(/^(ribs|chest|neck|collar|shoulder)/);

/** The upper body's surface at rest, as points with normals. */
export function trunkSurface(body) {
  const normals = pointsOf(body.normals);
  return pointsOf(body.positions)
    .map((point, vertex) => ({ point, normal: normals[vertex] }))
    .filter(({ point }, vertex) => point.y > body.joints.armL.y - 0.2 && onTrunk(body, vertex) > 0.5);
}

const inChestSpace = (point, { at, spin, rest }) =>
  point.clone().sub(at[BONE.chest]).applyQuaternion(spin[BONE.chest].clone().invert()).add(rest[BONE.chest]);

function pushOffTrunk(point, skeleton, { surface, clearance, side }) {
  const spin = skeleton.spin[BONE.chest];
  const atRest = inChestSpace(point, skeleton);
  const normal = new Vector3();
  const nearby = new Vector3();
  let total = 0;
  for (const sample of surface) {
    const square = sample.point.distanceToSquared(atRest);
    if (square > 0.008) continue;
    const weight = 1 / (square + 1e-4) ** 4;
    normal.addScaledVector(sample.normal, weight);
    nearby.addScaledVector(sample.point, weight);
    total += weight;
  }
  if (total === 0) return;
  const height = atRest.sub(nearby.divideScalar(total)).dot(normal.normalize());
  if (height >= clearance) return;
  // On top of a shoulder, hair slips off to the front or the back instead of fanning out along it.
  const onTop = Math.max(0, normal.y) ** 2;
  const slip = new Vector3(
    normal.x * (1 - onTop) ** 2,
    normal.y * 0.5,
    normal.z + side * onTop * 1.3,
  ).normalize();
  point.addScaledVector(slip.applyQuaternion(spin), (clearance - height) * 1.15);
}

function pushOffPlace(point, surroundings) {
  const distance = surroundings.distance(point);
  if (distance > OVER_GROUND) return;
  const slope = AXES.map(
    (axis) => surroundings.distance(point.clone().addScaledVector(axis, 0.002)) - distance,
  );
  point.add(new Vector3(...slope).setLength(OVER_GROUND - distance));
}

function hang(spine, { firstLoose, surface, thickness }, skeleton, surroundings) {
  const fall = new Quaternion().setFromUnitVectors(
    DOWN.clone().applyQuaternion(skeleton.spin[BONE.head]),
    DOWN,
  );
  const hung = spine.slice(0, firstLoose);
  const side = Math.sign(inChestSpace(spine.at(-1), skeleton).z - skeleton.rest[BONE.neck].z - 0.01);
  for (let row = firstLoose; row < spine.length; row++) {
    const looseness = Math.min(1, (row - firstLoose + 1) / 4);
    const step = spine[row].clone().sub(spine[row - 1]);
    step.applyQuaternion(new Quaternion().slerp(fall, looseness * GRAVITY));
    // Hair has no stiffness of its own, so what is left of its cut gives way toward the tip.
    step.lerp(DOWN.clone().multiplyScalar(step.length()), 0.25 * looseness);
    const point = hung[row - 1].clone().add(step);
    for (let round = 0; round < 5; round++) {
      const unpushed = point.clone();
      pushOffTrunk(point, skeleton, { surface, side, clearance: (OVER_CLOTHES + thickness) * looseness });
      pushOffPlace(point, surroundings);
      if (point.equals(unpushed)) break;
      if (round < 4)
        point
          .sub(hung[row - 1])
          .setLength(step.length())
          .add(hung[row - 1]);
    }
    hung.push(point);
  }
  return hung;
}

const tangent = (line, row) =>
  line[Math.min(row + 1, line.length - 1)]
    .clone()
    .sub(line[row - 1])
    .normalize();

const inRunsOf = (size, items) =>
  Array.from({ length: items.length / size }, (_, run) => items.slice(run * size, (run + 1) * size));

/** Drapes a mesh of one or more strands, each made of `rows` rings of `ringSize` vertices. */
export const drapeStrands = (hanging) => (mesh, skeleton, surroundings) => {
  const { firstLoose, rows, ringSize } = hanging;
  const points = pointsOf(mesh.positions);
  for (const rings of inRunsOf(rows, inRunsOf(ringSize, points))) {
    const spine = rings.map((ring) =>
      ring.reduce((sum, point) => sum.addScaledVector(point, 1 / ringSize), new Vector3()),
    );
    const hung = hang(spine, hanging, skeleton, surroundings);
    for (let row = firstLoose; row < rows; row++) {
      const turn = new Quaternion().setFromUnitVectors(tangent(spine, row), tangent(hung, row));
      for (const point of rings[row]) point.sub(spine[row]).applyQuaternion(turn).add(hung[row]);
    }
  }
  mesh.positions.set(flatten(points));
};
