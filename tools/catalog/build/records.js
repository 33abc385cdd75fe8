// drawn.json says what each picture was drawn from, and what its scene measured. One line a plan keeps diffs small.
import { existsSync, readFileSync, writeFileSync } from "node:fs";

const FILE = new URL("../drawn.json", import.meta.url);
export const ASSETS = new URL("../../../assets/poses/", import.meta.url);
export const IMAGE_KINDS = ["reference", "thumbnail", "outline"];
export const imagePath = (kind, id) => `${kind}/${id}.webp`;

export const readJson = (file, fallback) =>
  existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : fallback;
export const readRecords = () => readJson(FILE, {});

export function writeRecords(records) {
  const lines = Object.keys(records)
    .sort()
    .map((id) => `${JSON.stringify(id)}:${JSON.stringify(records[id])}`);
  writeFileSync(FILE, `{\n${lines.join(",\n")}\n}\n`);
}
