import assert from "node:assert/strict";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { fingerprint } from "../build/fingerprint.js";
import { IMAGE_KINDS, imagePath } from "../build/records.js";
import { shootPlan } from "../build/shootPlan.js";
import { photographerRecipe } from "../words/recipe.js";
import { libraryFaults } from "./library.js";
import { outputFaults } from "./outputs.js";
import { samplePlan } from "./samplePlan.js";
import { countPoses } from "./samePose.js";

const entryOf = async (changes, person) => {
  const plan = samplePlan(changes, person);
  return { plan, facts: (await shootPlan(plan)).facts };
};
const base = await entryOf();
const worded = (id, changes) => ({
  id,
  title: id,
  body: `Body of ${id}.`,
  recipe: `Easier: ${id}.`,
  ...changes,
});
const copy = (id, changes) => ({ ...base, plan: { ...base.plan, ...worded(id, changes) } });
const faultsOf = (entries, chosen) => libraryFaults(entries, chosen).join("\n");

test("a sound plan has no faults", () => assert.equal(faultsOf([base]), ""));

test("another person, turned and mirrored, is the same pose", async () => {
  const twin = await entryOf(worded("twin"), {
    who: "theo",
    flip: true,
    turn: 20,
    left: "hang",
    right: "hip",
  });
  assert.match(
    faultsOf([base, twin]),
    /solo\/city\/standing.js "twin": it is the same pose as "Hand on hip"/,
  );
  assert.equal(countPoses([base, twin]), 1);
});

test("a raised arm makes a different pose", async () => {
  const waving = await entryOf(worded("waving"), { right: "wave" });
  assert.equal(faultsOf([base, waving]), "");
  assert.equal(countPoses([base, waving]), 2);
});

test("a pose serves three situations but not four", () => {
  const uses = ["city", "beach", "gym", "travel"].map((situation) => copy(situation, { situation }));
  assert.equal(faultsOf(uses.slice(1)), "");
  assert.match(faultsOf(uses), /its pose is also used by/);
});

test("repeated words are refused", () => {
  const repeats = (count, changes) =>
    faultsOf(Array.from({ length: count }, (_, i) => copy(`plan${"i".repeat(i)}`, changes(i))));
  assert.match(
    repeats(2, () => ({ body: "Stand still." })),
    /the body step "Stand still." serves 2 plans/,
  );
  const run = (i) => ({ body: `Turn a little and look over your shoulder, take ${"i".repeat(i + 1)}.` });
  assert.doesNotMatch(repeats(5, run), /the run/);
  assert.match(repeats(6, run), /the run "turn a little and look over your shoulder" serves 6/);
  assert.match(
    repeats(13, () => ({})),
    /the composition step .* serves 13/,
  );
});

for (const [changes, cause] of [
  [{ body: "word ".repeat(36) }, /body step is over 35 words/],
  [{ body: "Take her hand." }, /name people by position/],
  [{ body: "Raise your left hand." }, /mirrored preview/],
  [{ frame: "Crop at the knee." }, /which the scene supplies/],
  [{ mistake: undefined }, /it has no mistake/],
  [{ capture: "todo" }, /it has no capture/],
])
  test(`words are refused for ${cause.source}`, () => assert.match(faultsOf([copy("one", changes)]), cause));

test("the recipe's camera facts are measured from the scene", async () => {
  const low = await entryOf({ camera: { crop: "full", height: "knee", lens: 1 } });
  assert.match(photographerRecipe(low.plan, low.facts), /^Knee height, two paces back, 1×\. Full length/);
  const close = await entryOf({ camera: { crop: "headshot", height: "eye", lens: 3 } }, { left: "hang" });
  assert.match(
    photographerRecipe(close.plan, close.facts),
    /^Eye level, \w+ paces? back, 3×\. Head and shoulders.*With only 1×/,
  );
});

test("outputs go stale with the scene, not with the words", (context) => {
  const folder = mkdtempSync(join(tmpdir(), "poses-"));
  context.after(() => rmSync(folder, { recursive: true }));
  for (const kind of IMAGE_KINDS) {
    mkdirSync(join(folder, kind));
    writeFileSync(join(folder, imagePath(kind, base.plan.id)), "");
  }
  writeFileSync(join(folder, "catalog.json"), base.plan.body);
  const faults = (changes) =>
    outputFaults(
      [{ plan: { ...base.plan, ...changes }, fingerprint: fingerprint(base.plan) }],
      pathToFileURL(`${folder}/`),
      ([{ plan }]) => ({ "catalog.json": plan.body }),
    );
  assert.deepEqual(faults({}), []);
  assert.match(faults({ light: "window" })[0], /"Hand on hip": its pictures are out of date/);
  assert.deepEqual(faults({ body: "New words." }), ["catalog.json is out of date"]);
  writeFileSync(join(folder, "outline/retired.webp"), "");
  assert.deepEqual(faults({}), ["outline/retired.webp belongs to no plan"]);
});
