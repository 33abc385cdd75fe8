import assert from "node:assert/strict";
import { test } from "node:test";
import { shootPlan } from "../build/shootPlan.js";
import { CAST } from "../figure/cast.js";
import { obstacles } from "../pose/collisions.js";
import { unmet } from "../pose/settle.js";
import { buildStage } from "../shoot/stage.js";
import { samplePlan } from "./samplePlan.js";

const faultsOf = async (changes, person) => (await shootPlan(samplePlan(changes, person))).faults.join("\n");
const trips = (name, changes, person, cause) =>
  test(name, async () => assert.match(await faultsOf(changes, person), cause));

test("one description of a pose is met by everyone in the cast", async () => {
  for (const who of Object.keys(CAST)) assert.equal(await faultsOf({}, { who, right: "nape" }), "", who);
});

trips(
  "a goal out of reach",
  { things: { pullUpBar: { height: 3.4 } } },
  { left: "pullUpBar.bar" },
  /left hand does not reach pullUpBar\.bar/,
);
trips("a joint past its limit", {}, { leftLeg: { knee: -40 } }, /kneeL of -40° is past its limit/);
trips("a body with no support", {}, { leftLeg: { foot: "air" }, rightLeg: { foot: "air" } }, /kenji floats/);
trips(
  "feet that can't reach the ground",
  { position: "sitting", things: { ledge: { height: 1.9 } } },
  { on: "ledge.top", stance: "sit" },
  /does not rest on/,
);
trips(
  "a limb through furniture",
  { things: { crate: { size: 1.2, at: [0, 0.3] }, plinth: { at: [0, 0.3], height: 0.9 } } },
  { left: "plinth.top", right: "plinth.top" },
  /passes through the crate/,
);
test("a limb through a body, which the solver would otherwise move apart", async () => {
  const people = [{ who: "kenji" }, { who: "mei", at: [0.2, 0] }];
  const stage = await buildStage(samplePlan({ people }));
  assert.match(unmet(obstacles(stage)).join("\n"), /mei's armR passes through kenji's \w+ \(\d+ cm\)/);
  assert.equal(await faultsOf({ subject: "couple", people }), "");
});
trips("a face behind a thing", { things: { column: { at: [0, 1] } } }, {}, /face is hidden by the column/);
trips("a face turned away", {}, { turn: 180, look: "forward" }, /face is turned away/);
trips("a face cut by the frame", { camera: { crop: "headshot", room: 0.3 } }, {}, /cuts kenji's face/);
trips("a pose cut by the frame", { camera: { crop: "full", room: 0.7 } }, {}, /cuts the pose/);
trips(
  "a phone out of reach",
  { position: "lying", camera: { height: "overhead", lens: 3 } },
  { stance: "back" },
  /nobody can hold a phone/,
);
trips("the wrong position", { position: "sitting" }, {}, /is standing, not sitting/);
trips("leaning on nothing", { position: "leaning" }, { stance: "leanSide" }, /not leaning/);
trips("the wrong number of people", { subject: "couple" }, {}, /a couple plan can't have 1 people/);
trips("a selfie seen from afar", { subject: "selfie" }, {}, /seen from the phone/);
trips("a misspelt field", {}, { stanse: "wide" }, /"stanse" is not something that a person has/);

test("a declared back view passes", async () => {
  assert.equal(await faultsOf({}, { turn: 180, look: "forward", isFaceless: true }), "");
});
