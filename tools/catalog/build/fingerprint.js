// A picture is current while its plan's scene and the code that draws it are unchanged. Words can change freely.
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { WORD_FIELDS } from "./plans.js";

const DRAWING_FOLDERS = ["draw", "mesh", "figure", "pose", "shoot", "scenery"];
const NOT_DRAWN = new Set([...WORD_FIELDS, "title", "file", "mood"]);

const toolFile = (path) => new URL(`../${path}`, import.meta.url);
const hash = (texts) => createHash("sha1").update(texts.join("\n")).digest("hex").slice(0, 16);
const source = (path) =>
  existsSync(toolFile(path)) ? readFileSync(toolFile(path), "utf8").replaceAll("\r", "") : "";

const sharedCode = hash(
  DRAWING_FOLDERS.flatMap((folder) =>
    readdirSync(toolFile(folder), { recursive: true })
      .map((file) => `${folder}/${file.replaceAll("\\", "/")}`)
      .filter((path) => /(?<!\.test)\.js$/.test(path) && !/^scenery\/(sets|things)\//.test(path))
      .sort()
      .map(source),
  ),
);

export const sceneFingerprint = (plan) =>
  hash([JSON.stringify(Object.entries(plan).filter(([key]) => !NOT_DRAWN.has(key)))]);

export function fingerprint(plan) {
  const things = Object.entries(plan.things ?? {}).map(([name, { is = name }]) =>
    source(`scenery/things/${is}.js`),
  );
  return hash([sharedCode, source(`scenery/sets/${plan.set}.js`), ...things, sceneFingerprint(plan)]);
}
