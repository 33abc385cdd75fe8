// Drafts one plan into the cache. A draft runs this in several processes.
import { Vector3 } from "three";
import { drawPicture, QUALITY } from "../draw/picture.js";
import { cameraAt } from "../shoot/camera.js";
import { fingerprint, sceneFingerprint } from "./fingerprint.js";
import { cached, writeWhole } from "./records.js";
import { shootPlan } from "./shootPlan.js";

/** The same scene from above and to one side, which shows what is really touching what. */
function sideView(scene) {
  const { centre } = scene.subject;
  const meshes = scene.meshes.filter(({ actor, thing }) => actor || thing);
  return { ...scene, meshes, camera: cameraAt(centre.clone().add(new Vector3(-2.2, 1.3, 0.7)), centre, 1) };
}

export default async function draftPlan({ plan, options }) {
  const { scene, facts, faults } = await shootPlan(plan);
  const save = async (view, name) =>
    (await drawPicture(view, options.large ? QUALITY.final : QUALITY.draft)).image
      .jpeg({ quality: 92 })
      .toFile(cached(name));
  if (scene) await save(scene, `${plan.id}.jpg`);
  if (scene && options.side) await save(sideView(scene), `${plan.id}.side.jpg`);
  const record = { fingerprint: fingerprint(plan), scene: sceneFingerprint(plan), facts, faults };
  writeWhole(cached(`${plan.id}.json`), JSON.stringify(record));
  return record;
}
