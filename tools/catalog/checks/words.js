// The words must be short enough to read aloud, and written for their own picture.
import { WORD_FIELDS } from "../build/plans.js";

const FEWEST_WORDS = 2;
const LONGEST_STEP = 35;
const RUN = { words: 8, plans: 5 };
const MOST_SHARED = { composition: 12, light: 25, expression: 12, capture: 12, body: 1 };
const MOODS = ["romantic", "friends", "family"];
// The camera facts are measured from the scene, so a plan that states its own could contradict them.
const CAMERA_FACT =
  /\d×|\bpaces?\b|\bcrop|full[- ]length|half[- ]body|head to toe|(chest|waist|hip|knee|eye)[- ](height|level)/i;

const wordsIn = (text) => text.toLowerCase().match(/[\p{L}\d'’×-]+/gu) ?? [];

/** Faults in one plan's words. `steps` are its five finished steps. */
export function wordFaults(plan, steps) {
  const missing = WORD_FIELDS.filter((field) => wordsIn(plan[field] ?? "").length < FEWEST_WORDS);
  if (missing.length) return [`it has no ${missing.join(", ")}`];
  const prose = WORD_FIELDS.map((field) => plan[field]).join(" ");
  return [
    ...Object.entries(steps).map(
      ([name, text]) =>
        wordsIn(text).length > LONGEST_STEP && `its ${name} step is over ${LONGEST_STEP} words`,
    ),
    /\b(he|she|him|his|her|hers)\b/i.test(prose) && 'it says "him" or "her"; name people by position',
    /\b(left|right) (hand|arm|foot|leg|knee|elbow|shoulder|hip)/i.test(prose) &&
      "it says left or right, which a mirrored preview swaps",
    CAMERA_FACT.test(plan.frame) &&
      "its frame line states a crop, height, lens or distance, which the scene supplies",
    !plan.recipe.includes("Easier:") && 'its recipe has no "Easier:" way',
    plan.people.length > 1 && !MOODS.includes(plan.mood) && `it needs a mood: ${MOODS.join(", ")}`,
    /\s\d+$/.test(plan.title) && "its title is numbered",
  ].filter(Boolean);
}

/** Repeats across the library. `entries` are { plan, steps }; returns [id, fault] pairs. */
export function repeatFaults(entries) {
  const uses = new Map();
  const note = (what, most, id) => {
    if (!uses.has(what)) uses.set(what, { most, ids: [] });
    uses.get(what).ids.push(id);
  };
  for (const { plan, steps } of entries) {
    note(`the title or id "${plan.id}"`, 1, plan.id);
    note(`the recipe "${plan.recipe}"`, 1, plan.id);
    for (const [name, most] of Object.entries(MOST_SHARED))
      note(`the ${name} step "${steps[name]}"`, most, plan.id);
    const runs = [plan.title, plan.body, plan.recipe]
      .map((text = "") => wordsIn(text))
      .flatMap((words) =>
        words.slice(RUN.words - 1).map((_, start) => words.slice(start, start + RUN.words).join(" ")),
      );
    for (const run of new Set(runs)) note(`the run "${run}"`, RUN.plans, plan.id);
  }
  return [...uses].flatMap(([what, { most, ids }]) =>
    ids.length > most ? ids.map((id) => [id, `${what} serves ${ids.length} plans`]) : [],
  );
}
