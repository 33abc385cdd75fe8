import { labelOf, STEP_KEYS } from "./tags";

/** The steps to read out for a pose: those of the five that have words, then its extra steps. */
export const directionsFor = ({ steps, extraSteps }) =>
  [
    ...STEP_KEYS.map((key) => ({ label: labelOf(key), text: steps[key] })),
    ...extraSteps.map((text) => ({ label: "Extra step", text })),
  ].filter(({ text }) => text.trim());
