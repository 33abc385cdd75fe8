// The gallery's default order, and each plan's row of similar poses.
import { poseDistance } from "../checks/samePose.js";
import { FEATURED } from "./featured.js";

const MEMORY = 9;
const SIMILAR = 8;
const TRAITS = [
  [({ plan }) => plan.set, 6],
  [({ plan }) => plan.people[0].who, 3],
  [({ plan }) => plan.situation, 2],
  [({ plan }) => plan.subject, 1.5],
  [({ plan }) => plan.position, 1.5],
  [({ facts }) => facts.light, 0.7],
  [({ facts }) => facts.crop, 0.7],
];

/** Featured plans first, then the rest dealt so that each screenful is varied and no kind is left to the end. */
export function galleryOrder(entries) {
  const ordered = FEATURED.flatMap((title) => entries.filter(({ plan }) => plan.title === title));
  const rest = entries.filter((entry) => !ordered.includes(entry));
  const cellOf = ({ plan }) => `${plan.subject} ${plan.position}`;
  const sizes = {};
  for (const entry of rest) sizes[cellOf(entry)] = (sizes[cellOf(entry)] ?? 0) + 1;
  const dealt = {};
  while (rest.length) {
    const recent = ordered.slice(-MEMORY);
    const sameness = (entry) =>
      recent.reduce(
        (sum, other, age) =>
          sum +
          ((age + 1) / MEMORY) *
            TRAITS.reduce((shared, [of, weight]) => shared + (of(entry) === of(other)) * weight, 0),
        0,
      );
    const scores = rest.map(
      (entry) => sameness(entry) + (60 * ((dealt[cellOf(entry)] ?? 0) + 1)) / sizes[cellOf(entry)],
    );
    const [next] = rest.splice(scores.indexOf(Math.min(...scores)), 1);
    dealt[cellOf(next)] = (dealt[cellOf(next)] ?? 0) + 1;
    ordered.push(next);
  }
  return ordered;
}

/** Plans for the same people that are an easy change of pose away, preferring the same kind of place. */
export function similarTo(entry, entries) {
  const { plan, facts } = entry;
  const unlikeness = (other) =>
    poseDistance(facts.poses.slice(0, 1), other.facts.poses.slice(0, 1)) +
    (other.plan.position !== plan.position) * 60 +
    (other.plan.situation !== plan.situation) *
      ([plan, other.plan].some(({ situation }) => ["gym", "creator"].includes(situation)) ? 45 : 12) +
    (other.plan.mood !== plan.mood) * 25 +
    (other.facts.view !== facts.view) * 25;
  return entries
    .filter((other) => other !== entry && other.plan.subject === plan.subject)
    .map((other) => [other.plan.id, unlikeness(other)])
    .sort((one, other) => one[1] - other[1])
    .slice(0, SIMILAR)
    .map(([id]) => id);
}
