// drawn.json says what each picture was drawn from, and what its scene measured. One line a plan keeps diffs small.
import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

const FILE = fileURLToPath(new URL("../drawn.json", import.meta.url));
export const ASSETS = new URL("../../../assets/poses/", import.meta.url);
export const IMAGE_KINDS = ["reference", "thumbnail", "outline"];
export const imagePath = (kind, id) => `${kind}/${id}.webp`;
export const cached = (name) => fileURLToPath(new URL(`../.cache/${name}`, import.meta.url));

export const readJson = (file, fallback) =>
  existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : fallback;
export const readRecords = () => readJson(FILE, {});

/** Written aside and renamed, so that a build stopped midway, or a draft beside it, never sees half a file. */
export function writeWhole(file, text) {
  writeFileSync(`${file}.part`, text);
  renameSync(`${file}.part`, file);
}

export function writeRecords(records) {
  const lines = Object.keys(records)
    .sort()
    .map((id) => `${JSON.stringify(id)}:${JSON.stringify(records[id])}`);
  writeWhole(FILE, `{\n${lines.join(",\n")}\n}\n`);
}
