// Draws one plan's three images. The build runs this in several processes.
import { fileURLToPath } from "node:url";
import { drawOutline } from "../draw/outline.js";
import { drawPicture, QUALITY } from "../draw/picture.js";
import { fingerprint } from "./fingerprint.js";
import { ASSETS, imagePath } from "./records.js";
import { shootPlan } from "./shootPlan.js";

const WEBP = { quality: 72, effort: 5, preset: "photo", smartSubsample: true };

export default async function drawPlan({ plan }) {
  const { scene, facts, faults } = await shootPlan(plan);
  if (!scene) return { faults };
  const file = (kind) => fileURLToPath(new URL(imagePath(kind, plan.id), ASSETS));
  const { image } = await drawPicture(scene, QUALITY.final);
  await image.clone().webp(WEBP).toFile(file("reference"));
  await image.clone().resize(360, 480).webp(WEBP).toFile(file("thumbnail"));
  await (await drawOutline(scene)).webp({ lossless: true }).toFile(file("outline"));
  const tint = `#${(await image.clone().resize(1, 1, { fit: "fill" }).raw().toBuffer()).toString("hex")}`;
  return { fingerprint: fingerprint(plan), facts, tint, faults };
}
