// A dress form: the body without head, hands and feet, smoothed to the shapes that cloth takes over it.
import { smoothstep } from "../../draw/color.js";
import { clip, relax, vertexNormals } from "../../mesh/mesh.js";
import { BONE, BONES, influence, SIDES } from "../bones.js";
import { girth } from "./girth.js";
import { measure } from "./measure.js";

const onHead = influence(/^head/);

/** Lays the trunk's vertices on a girth, easing off toward the arms, the neck and the legs. */
function wrap(mesh, size, radiusAt) {
  const { crotch, hip, waist, shoulder, throat, armpit } = size;
  const share = (x, y) =>
    smoothstep(crotch - 0.005, crotch + 0.06, y) *
    (1 - smoothstep(0.04, 0.1, Math.abs(x)) * smoothstep(hip.y + 0.05, hip.y - 0.02, y)) *
    smoothstep(throat, shoulder.y - 0.03, y) *
    smoothstep(0, -0.02 - 0.05 * smoothstep(armpit.y - 0.08, armpit.y, y), size.pastArmhole(Math.abs(x), y));
  const skin = mesh.positions;
  const shares = new Float32Array(skin.length / 3).map((_, i) => share(skin[i * 3], skin[i * 3 + 1]));
  // Only bust and fork are ironed hard: elsewhere cloth must stay over the skin whose bone weights it shares.
  const ironing = shares.map((_, vertex) => {
    const [x, y, z] = [Math.abs(skin[vertex * 3]), skin[vertex * 3 + 1], skin[vertex * 3 + 2]];
    const nearFork = smoothstep(0.13, 0.06, Math.hypot(x * 1.3, y - crotch - 0.03));
    const nearBust =
      smoothstep(armpit.y + 0.03, armpit.y - 0.01, y) * smoothstep(armpit.x, armpit.x - 0.04, x);
    return Math.max(nearFork, z > waist.z && y > waist.y - 0.06 ? nearBust : 0);
  });
  let p = skin;
  for (let round = 0; round < 4; round++) {
    p = relax(mesh, p, 4, (vertex) => Math.max(0.1, ironing[vertex]));
    for (let i = 0; i < p.length; i += 3) {
      if (shares[i / 3] === 0) continue;
      const depth = p[i + 2] - waist.z;
      const stretch = radiusAt(p[i + 1], Math.atan2(p[i], depth)) / Math.hypot(p[i], depth) - 1;
      const amount = stretch * (1 - (1 - shares[i / 3]) ** (round === 3 ? 1 : 0.3));
      p[i] += p[i] * amount;
      p[i + 2] += depth * amount;
    }
  }
  // Smoothing shrinks shoulders and limbs, so they are let back out to the skin.
  const normals = vertexNormals(mesh);
  const sunk = ironing.map((ironed, vertex) => {
    let depth = 0;
    for (let k = vertex * 3; k < vertex * 3 + 3; k++) depth += (skin[k] - p[k]) * normals[k];
    return Math.max(0, depth) * smoothstep(0.7, 0.3, ironed);
  });
  const lift = relax(mesh, sunk, 1);
  return relax(mesh, p, 1, (vertex) => ironing[vertex]).map(
    (value, k) => value + normals[k] * lift[Math.floor(k / 3)],
  );
}

/** A trouser hem hangs from the shin: it must not turn with the foot. */
function freeHems({ weights }) {
  for (let row = 0; row < weights.length; row += BONES.length)
    for (const side of SIDES) {
      weights[row + BONE[`shin${side}`]] += weights[row + BONE[`foot${side}`]];
      weights[row + BONE[`foot${side}`]] = 0;
    }
}

function buildForm(body) {
  const size = measure(body);
  const { positions, indices, weights } = body;
  const mesh = clip({ positions, indices, weights }, (x, y, z, vertex) =>
    Math.min(
      y - size.ankle.y,
      size.belowNeck(Math.abs(x), y, z) + 0.075,
      0.9 - onHead(body, vertex),
      size.pastArmhole(Math.abs(x), y) > 0 && y > size.crotch
        ? size.arm.length + 0.01 - size.arm.along(Math.abs(x), y, z)
        : 1,
    ),
  );
  freeHems(mesh);
  const closeGirth = girth(mesh, size, () => 0.42);
  const close = wrap(mesh, size, closeGirth);
  const hungGirth = girth(mesh, size, (y) => (y > size.waist.y - 0.05 ? 0.05 : 0.2));
  const hung = wrap(mesh, size, hungGirth);
  const normals = relax(mesh, vertexNormals({ positions: close, indices: mesh.indices }), 2);
  return { size, mesh, close, hung, normals, closeGirth, hungGirth };
}

const forms = new WeakMap();

/** `close` and `hung` are the mesh's positions under a fitted garment and under one that hangs from the chest. */
export function formOf(body) {
  if (!forms.has(body)) forms.set(body, buildForm(body));
  return forms.get(body);
}
