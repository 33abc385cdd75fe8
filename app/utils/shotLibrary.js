import { labelOf, SITUATIONS, SUBJECTS } from "./tags";

export const NO_SHOT_FILTERS = { bodyPosition: null, shotType: null, isSelfie: null };

/** Keeps the shots that equal every filter that is set. */
export function filterShots(shots, filters) {
  const active = Object.entries(filters).filter(([, value]) => value !== null);
  return shots.filter((shot) => active.every(([field, value]) => shot[field] === value));
}

const placeIn = (values, value) => (value === null ? values.length : values.indexOf(value));

const sceneRank = ({ subject, situation }) =>
  placeIn(SUBJECTS, subject) * (SITUATIONS.length + 1) + placeIn(SITUATIONS, situation);

const sceneTitle = ({ subject, situation }) =>
  [subject, situation].filter(Boolean).map(labelOf).join(" · ") || "Unsorted";

/** One group for each subject × situation, in the tags' own order, with untagged shots last. */
export function groupShots(shots) {
  const groups = new Map();
  for (const shot of shots) {
    const rank = sceneRank(shot);
    if (!groups.has(rank)) groups.set(rank, { title: sceneTitle(shot), items: [] });
    groups.get(rank).items.push(shot);
  }
  return [...groups].sort(([a], [b]) => a - b).map(([, group]) => group);
}
