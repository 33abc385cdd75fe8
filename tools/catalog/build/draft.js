// Quick pictures for authors: node build/draft.js <file prefix or plan id>... [--changed] [--side] [--large]
import { mkdirSync } from "node:fs";
import { parseArgs } from "node:util";
import { libraryFaults } from "../checks/library.js";
import { stepsOf } from "../words/recipe.js";
import { fingerprint, sceneFingerprint } from "./fingerprint.js";
import { loadFile, planFiles } from "./plans.js";
import { runSideBySide } from "./pool.js";
import { cached, readJson, readRecords } from "./records.js";
import { contactSheet } from "./sheet.js";

const flag = { type: "boolean" };
const { positionals: names, values: options } = parseArgs({
  allowPositionals: true,
  options: { changed: flag, side: flag, large: flag },
});
const isNamed = ({ file, id }) => names.some((name) => file.startsWith(name) || id === name);

async function writeSheets(entries) {
  const tiles = entries.flatMap(({ plan, facts }) => {
    const { composition, body } = stepsOf(plan, facts);
    const tile = { image: cached(`${plan.id}.jpg`), title: plan.title, text: `${body}\n${composition}` };
    return options.side ? [tile, { image: cached(`${plan.id}.side.jpg`), title: "From the side" }] : tile;
  });
  const layout = options.large
    ? { columns: 1, width: 900, captionHeight: 100 }
    : { columns: options.side ? 2 : 3, width: 480, captionHeight: 150 };
  for (let first = 0; first < tiles.length; first += layout.columns) {
    const file = cached(`sheets/${names[0].replace(/\W+/g, "-")}-${first / layout.columns + 1}.png`);
    await (
      await contactSheet(tiles.slice(first, first + layout.columns), layout)
    )
      .png({ compressionLevel: 1 })
      .toFile(file);
    console.log(file);
  }
}

mkdirSync(cached("sheets"), { recursive: true });
// Someone else's half-written file must not stop this draft.
const loaded = await Promise.all(
  planFiles().map((file) =>
    loadFile(file).catch((error) => {
      console.log(`${file} was skipped: ${error}`);
      process.exitCode = 1;
      return [];
    }),
  ),
);
const drawn = readRecords();
const entries = loaded
  .flat()
  .map((plan) => ({ plan, ...readJson(cached(`${plan.id}.json`), drawn[plan.id]) }));
const chosen = entries.filter(({ plan }) => isNamed(plan));
const shown = options.changed ? chosen.filter(({ plan, scene }) => scene !== sceneFingerprint(plan)) : chosen;
const tasks = shown
  .filter(
    (entry) => options.side || options.large || !entry.scene || entry.fingerprint !== fingerprint(entry.plan),
  )
  .map((entry) => Object.assign(entry, { options }));
await runSideBySide("draftPlan.js", tasks, (record, entry) => Object.assign(entry, record));
await writeSheets(shown.filter(({ facts }) => facts));
const faults = libraryFaults(entries, chosen);
console.log([...faults, `${chosen.length} plans, ${faults.length} faults`].join("\n"));
