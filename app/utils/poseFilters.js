import { BODY_POSITIONS, labelOf, SITUATIONS, SUBJECTS } from "./tags";

export const FACETS = [
  { key: "subject", label: "Subject", values: SUBJECTS },
  { key: "situation", label: "Situation", values: SITUATIONS },
  { key: "bodyPosition", label: "Body position", values: BODY_POSITIONS },
];

export const SWITCHES = [
  { key: "favoritesOnly", label: "Favorites only", icon: "heart-outline" },
  { key: "customOnly", label: "Custom only", icon: "create-outline" },
];

/** A filter is on when its key holds a tag or true. */
export const NO_FILTERS = {};

export function filterPoses(
  poses,
  { subject, situation, bodyPosition, favoritesOnly, customOnly },
  favorites,
) {
  return poses.filter(
    (pose) =>
      (!subject || pose.subject === subject) &&
      (!situation || pose.situation === situation) &&
      (!bodyPosition || pose.bodyPosition === bodyPosition) &&
      (!favoritesOnly || favorites.has(pose.id)) &&
      (!customOnly || !pose.builtIn),
  );
}

// "Beach", not "Beach/resort", so that several fit beside the result count.
const shortLabel = (tag) => labelOf(tag).split("/")[0];

/** `{ key, label }` for each filter that is on. Those without a chip row in Poses come first, to stay in view. */
export const activeFilters = (filters) => [
  ...SWITCHES.filter(({ key }) => filters[key]),
  ...["bodyPosition", "subject", "situation"]
    .filter((key) => filters[key])
    .map((key) => ({ key, label: shortLabel(filters[key]) })),
];
