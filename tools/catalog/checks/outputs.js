// Are the committed images and catalog what today's plans and code would make?
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { fingerprint } from "../build/fingerprint.js";
import { IMAGE_KINDS, imagePath } from "../build/records.js";

export const isCurrent = (entry, assets) =>
  entry.fingerprint === fingerprint(entry.plan) &&
  IMAGE_KINDS.every((kind) => existsSync(new URL(imagePath(kind, entry.plan.id), assets)));

/** Images that belong to no plan. */
export function strayImages(entries, assets) {
  const wanted = new Set(entries.flatMap(({ plan }) => IMAGE_KINDS.map((kind) => imagePath(kind, plan.id))));
  return IMAGE_KINDS.flatMap((kind) =>
    readdirSync(new URL(kind, assets)).map((file) => `${kind}/${file}`),
  ).filter((path) => !wanted.has(path));
}

/** `compile` makes the catalog's files from the entries. */
export function outputFaults(entries, assets, compile) {
  const stale = entries.filter((entry) => !isCurrent(entry, assets));
  if (stale.length)
    return stale.map(({ plan }) => `${plan.file} "${plan.title}": its pictures are out of date`);
  const differs = ([name, text]) => readFileSync(new URL(name, assets), "utf8").replaceAll("\r", "") !== text;
  return [
    ...strayImages(entries, assets).map((path) => `${path} belongs to no plan`),
    ...Object.entries(compile(entries))
      .filter(differs)
      .map(([name]) => `${name} is out of date`),
  ];
}
