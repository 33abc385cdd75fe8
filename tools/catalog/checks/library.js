// Checks on the library as a whole. An entry is { plan, facts, faults }, where faults came from posing it.
import { stepsOf } from "../words/recipe.js";
import { poseFaults } from "./samePose.js";
import { repeatFaults, wordFaults } from "./words.js";

/** Lines that name a plan and a cause, for the `chosen` entries among all of them. */
export function libraryFaults(entries, chosen = entries) {
  const posed = entries.filter(({ facts }) => facts);
  const repeats = repeatFaults(posed.map(({ plan, facts }) => ({ plan, steps: stepsOf(plan, facts) })));
  return chosen.flatMap((entry) => {
    const { plan, facts, faults = [] } = entry;
    const shared = facts ? [...wordFaults(plan, stepsOf(plan, facts)), ...poseFaults(entry, posed)] : [];
    const repeated = repeats.filter(([id]) => id === plan.id).map(([, fault]) => fault);
    return [...faults, ...shared, ...repeated.slice(0, 1)].map(
      (fault) => `${plan.file} "${plan.title}": ${fault}`,
    );
  });
}
