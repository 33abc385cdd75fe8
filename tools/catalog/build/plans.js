// Loads plans/<subject>/<situation>/<position>.js. A plan's tags come from where it is filed.
import { readdirSync } from "node:fs";

const FOLDER = new URL("../plans/", import.meta.url);
export const WORD_FIELDS = ["body", "recipe", "expression", "capture", "frame", "mistake", "keywords"];

export const idOf = (title) =>
  title
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, "_")
    .replace(/^_|_$/g, "");

export const planFiles = () =>
  readdirSync(FOLDER, { recursive: true })
    .filter((file) => file.endsWith(".js"))
    .sort();

export async function loadFile(file) {
  const [subject, situation, position] = file.replace(".js", "").split(/[\\/]/);
  const { default: plans } = await import(new URL(file, FOLDER));
  // A released plan that is retitled keeps its old id by naming it.
  return plans.map((plan) => ({ id: idOf(plan.title), file, subject, situation, position, ...plan }));
}

export const loadPlans = async (files = planFiles()) => (await Promise.all(files.map(loadFile))).flat();
