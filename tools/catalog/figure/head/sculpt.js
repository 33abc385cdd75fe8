// Turns the modelled head into a smooth ground for a painted face.
import { Vector3 } from "three";
import { smoothstep } from "../../draw/color.js";
import { relax, vertexNormals } from "../../mesh/mesh.js";
import { influence } from "../bones.js";
import { flatten, fromBall, pointsOf, through, toBall } from "./space.js";

// A slightly large head keeps the face readable in a full-length picture.
// `nose`, `mouth` and `chin` are the heights that those features are moved to.
const PROPORTIONS = {
  female: { modelled: 0.001, enlargement: 1.07, nose: -31, mouth: -63, chin: -103 },
  male: { modelled: 0.00102, enlargement: 1.1, nose: -34, mouth: -67, chin: -112 },
};
const EYE_X = 31;

const onHead = influence(/^head$/);
const oval = (x, y, width, height) => (x / width) ** 2 + (y / height) ** 2;
const mound = (...place) => Math.exp(-oval(...place));
const most = (points, score) => points.reduce((best, point) => (score(point) > score(best) ? point : best));

function neighboursOf({ indices, positions }) {
  const neighbours = Array.from({ length: positions.length / 3 }, () => []);
  indices.forEach((vertex, t) => neighbours[vertex].push(indices[t - (t % 3) + ((t + 1) % 3)]));
  return neighbours;
}

/** Stretches a membrane over each opening. The cavity behind it is whatever the crown can't reach around it. */
function closeOpenings(points, neighbours, isOpening) {
  const outside = new Set([points.indexOf(most(points, ({ y }) => y))]);
  for (const vertex of outside)
    for (const other of neighbours[vertex]) if (!isOpening(points[other])) outside.add(other);
  const loose = [...points.keys()].filter((vertex) => !outside.has(vertex));
  const mean = new Vector3();
  for (let round = 0; round < 130; round++)
    for (const vertex of loose) {
      mean.set(0, 0, 0);
      for (const other of neighbours[vertex]) mean.add(points[other]);
      points[vertex].lerp(mean.divideScalar(neighbours[vertex].length), 1.85);
    }
}

function landmarks(points, mouth) {
  const profile = points.filter(({ x, y, z }) => Math.abs(x) < 4 && y > -150 && z > 0);
  const nose = most(profile, ({ y, z }) => (y > mouth + 24 && y < 0 ? z : 0));
  return {
    mouth,
    nose: nose.y,
    chin: most(profile, ({ y }) => -y).y,
    bridge: most(profile, ({ y, z }) => (Math.abs(y) < 8 ? z : 0)).z,
  };
}

function levelFeatures(points, body, measured, levels) {
  const shift = through([
    ...["chin", "mouth", "nose"].map((name) => [measured[name], levels[name] - measured[name]]),
    [-5, 0],
  ]);
  points.forEach((point, vertex) => (point.y += shift(point.y) * onHead(body, vertex)));
}

function modelFeatures(point, head, { jawTaper }) {
  const { x, y, z } = point;
  if (y < -130) return;
  if (z > -25) {
    const lips = 3.4 * mound(x, y - head.mouth - 4, 17, 5) + 3.8 * mound(x, y - head.mouth + 6, 16, 5.5);
    point.z += lips + 3.5 * mound(x, y - head.mouth, 24, 14) + 1.5 * mound(Math.abs(x) - EYE_X, y, 14, 11);
    point.z += 3.5 * mound(Math.abs(x) - 40, y + 30, 20, 18) + 1.5 * mound(x, y - head.nose - 2, 11, 12);
    point.z += 3 * mound(x, y - head.chin - 12, 20, 13);
    // The outer corners turn away, so that an eye still shows in profile.
    point.z -= 5 * mound(Math.abs(x) - 48, y, 13, 13);
  }
  const lowerFace = smoothstep(-35, -105, y) * faceShare(point, head) * smoothstep(-90, -50, z);
  point.x *= 1 - jawTaper * lowerFace;
  point.y += jawTaper * 45 * lowerFace * smoothstep(15, -35, z);
  const scalp = smoothstep(0, 45, y - 15 + 65 * smoothstep(-60, -135, z));
  point.lerp(fromBall(toBall(point).normalize()), scalp);
}

/** The face is lit as a plain egg with a nose, so that one clean shadow runs down its side. */
function faceNormal(point, modelled, head) {
  const { x, y, z } = point;
  const egg = new Vector3(x * (1.15 + smoothstep(-20, -110, y) * 0.5), (y + 42) * 0.32, z + 58).normalize();
  return egg.lerp(modelled, 0.85 * mound(x, y - head.nose - 5, 17, 24)).normalize();
}

/** The height of the jaw's edge, from the chin back to the ear. */
export const jawline = ({ chin }, z) => chin + 2 + Math.max(0, 8 - z) * 0.3 + 34 * smoothstep(-45, -85, z);

function faceShare({ y, z }, head) {
  return smoothstep(-14, 3, y - jawline(head, z));
}

/** Returns the body with `head`: its space and landmarks. The vertex count and order stay the same. */
export function sculptHead(body) {
  const { modelled, enlargement, ...levels } = PROPORTIONS[body.person.sex];
  const eyes = body.jointAt("eye.L____head").setX(0);
  const toHead = (point) => point.sub(eyes).divideScalar(modelled);
  let points = pointsOf(body.positions).map(toHead);
  const mouth = toHead(body.jointAt("oris01____head").lerp(body.jointAt("oris05____head"), 0.5)).y;
  const measured = landmarks(points, mouth + 2);
  const ear = most(points, ({ x, y }) => (y > -60 ? x : 0)).z + 5;

  closeOpenings(
    points,
    neighboursOf(body),
    ({ x, y, z }) =>
      (z > -25 && oval(Math.abs(x) - EYE_X, y - 1, 21, 15) < 1) ||
      (z > -10 && oval(x, y - mouth, 31, 14) < 1) ||
      (Math.abs(x) > 50 && oval(y + 21, z - ear - 2, 44, 31) < 1) ||
      (z > 10 && oval(Math.abs(x) - 8, y - measured.nose + 9, 6, 4) < 1),
  );
  levelFeatures(points, body, measured, levels);
  const head = { origin: eyes, unit: modelled * enlargement, bridge: measured.bridge, ...levels };
  const face = points.map((point) => faceShare(point, head));
  const easing = (vertex) => face[vertex] * (points[vertex].z > 5 ? 1 : 0.5);
  points = pointsOf(relax(body, flatten(points), 4, (vertex) => Math.min(1, easing(vertex))));
  points.forEach((point) => modelFeatures(point, head, body.person.face));

  const positions = flatten(
    points.map((point, vertex) =>
      point
        .clone()
        .multiplyScalar(modelled * (1 + (enlargement - 1) * onHead(body, vertex)))
        .add(eyes),
    ),
  );
  const plain = vertexNormals({ positions, indices: body.indices });
  const normals = pointsOf(relax(body, plain, 7)).map((normal, vertex) =>
    normal.lerp(faceNormal(points[vertex], normal, head), face[vertex]).normalize(),
  );
  return {
    ...body,
    head,
    positions,
    normals: flatten(normals),
    keepsNormals: true,
    // The ridge of the nose keeps its line against the far cheek.
    soft: Float32Array.from(
      points,
      ({ x, y }, vertex) => face[vertex] * (1 - 0.6 * mound(x, y - head.nose - 5, 9, 14)),
    ),
  };
}
