// Measures a dressed figure at rest, so that contacts land on the clothes and hair that are drawn.
import { Vector3 } from "three";
import { BONES } from "../figure/bones.js";

const AREAS = [
  [/^(neck|nape)/, "neck"],
  [/^head/, "head"],
  [/^arm/, "arm"],
  [/^forearm/, "forearm"],
  [/^(hand|thumb|index|middle|ring|little)/, "hand"],
  [/^thigh/, "thigh"],
  [/^shin/, "shin"],
  [/^(foot|toes)/, "foot"],
  [/./, "trunk"],
];
/** The area of the body that each bone moves. */
export const AREA_OF = BONES.map(({ name }) => AREAS.find(([pattern]) => pattern.test(name))[1]);

/** The bone that moves each vertex of a worn mesh most. */
export function mainBones({ weights }) {
  return new Uint8Array(weights.length / BONES.length).map((_, vertex) => {
    const row = vertex * BONES.length;
    let best = 0;
    for (let bone = 1; bone < BONES.length; bone++)
      if (weights[row + bone] > weights[row + best]) best = bone;
    return best;
  });
}

/**
 * Returns probe(from, direction, areas), which finds the outermost vertex along a ray among those areas,
 * with its distance and bone weights. Hair counts as the area "hair".
 */
export function surfaceProbe({ bare, clothes, hair }) {
  const byArea = Object.fromEntries([...AREAS.map(([, area]) => area), "hair"].map((area) => [area, []]));
  for (const mesh of [bare, ...clothes, ...hair.filter(({ isHat }) => !isHat)])
    mainBones(mesh).forEach((bone, vertex) =>
      byArea[hair.includes(mesh) ? "hair" : AREA_OF[bone]].push(mesh, vertex),
    );

  const offset = new Vector3();
  return function probe(from, direction, areas, width = 0.02) {
    let found = null;
    for (const area of areas) {
      const list = byArea[area];
      for (let i = 0; i < list.length; i += 2) {
        const distance = offset
          .fromArray(list[i].positions, list[i + 1] * 3)
          .sub(from)
          .dot(direction);
        if (
          distance > (found?.distance ?? 0) &&
          distance < 0.26 &&
          offset.lengthSq() - distance ** 2 < width ** 2
        )
          found = { distance, mesh: list[i], vertex: list[i + 1] };
      }
    }
    if (!found) return probe(from, direction, areas, width * 1.6);
    const row = found.mesh.weights.subarray(found.vertex * BONES.length, (found.vertex + 1) * BONES.length);
    return { distance: found.distance, weights: row };
  };
}
