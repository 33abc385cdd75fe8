// Draws what changed, on every core, and compiles the catalog. It can be stopped and run again at any point.
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { isCurrent, strayImages } from "../checks/outputs.js";
import { compile } from "./compile.js";
import { loadPlans } from "./plans.js";
import { runSideBySide } from "./pool.js";
import { ASSETS, IMAGE_KINDS, readRecords, writeRecords } from "./records.js";
import { report } from "./report.js";

for (const kind of IMAGE_KINDS) mkdirSync(new URL(kind, ASSETS), { recursive: true });
const plans = await loadPlans();
const known = readRecords();
const records = Object.fromEntries(plans.filter(({ id }) => known[id]).map(({ id }) => [id, known[id]]));
const entries = () => plans.map((plan) => ({ plan, ...records[plan.id] }));
const stale = entries().filter((entry) => !isCurrent(entry, ASSETS));

const started = Date.now();
await runSideBySide("drawPlan.js", stale, (record, { plan }) => {
  records[plan.id] = record;
  writeRecords(records);
});
console.log(`Drew ${stale.length} plans in ${Math.round((Date.now() - started) / 1000)} s`);

writeRecords(records);
for (const path of strayImages(entries(), ASSETS)) rmSync(new URL(path, ASSETS));
for (const [name, text] of Object.entries(compile(entries().filter(({ facts }) => facts))))
  writeFileSync(new URL(name, ASSETS), text);
report(entries());
