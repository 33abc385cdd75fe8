// A dressed cast member, ready to be posed.
import { vertexNormals } from "../mesh/mesh.js";
import { shapeBody } from "./body.js";
import { CAST } from "./cast.js";
import { headMeshes, paintSkin, sculptHead } from "./head/index.js";
import { withNails } from "./nails.js";
import { skin } from "./skinning.js";
import { dress } from "./wardrobe/index.js";

const bodies = new Map();

export function bodyOf(who) {
  if (!CAST[who]) throw new Error(`nobody in the cast is named "${who}"`);
  if (!bodies.has(who)) bodies.set(who, sculptHead(shapeBody({ name: who, ...CAST[who] })));
  return bodies.get(who);
}

export function dressFigure(who, outfit, extras = []) {
  const body = bodyOf(who);
  const { meshes, bare, sole } = dress(body, outfit, { isTwirling: extras.includes("twirling") });
  const onHead = extras.filter((extra) => extra !== "twirling");
  return { body, bare, clothes: meshes, hair: headMeshes(body, onHead), sole };
}

/**
 * A worn mesh in a skeleton's pose. One with a `drape(posedMesh, skeleton, surroundings)` function gets to move
 * its own positions afterwards, so that hair and skirts can hang and lie on things.
 */
export function poseMesh(mesh, skeleton, surroundings) {
  const posed = { ink: "figure", ...skin(mesh, skeleton) };
  mesh.drape?.(posed, skeleton, surroundings);
  return { ...posed, normals: posed.normals ?? vertexNormals(posed) };
}

/** The figure's posed meshes, skin first. `look` is { expression, gaze }. */
export function poseFigure({ body, bare, clothes, hair }, skeleton, look, surroundings) {
  const painted = {
    ...bare,
    positions: bare.drawnPositions(bare),
    paint: withNails(paintSkin(body, look), body),
    isSkin: true,
  };
  return [painted, ...clothes, ...hair].map((mesh) => poseMesh(mesh, skeleton, surroundings));
}
