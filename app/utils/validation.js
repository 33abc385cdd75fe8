export const LIMITS = { title: 80, step: 300, extraSteps: 20, note: 1000 };

// Keyboards differ on whether an accent is a character of its own, and pasted text can hide zero-width spaces.
export const tidyText = (text) =>
  text
    .replace(/\u200b/g, "")
    .normalize("NFC")
    .trim();

export const tidyTitle = (text) => tidyText(text).replace(/\s+/g, " ");

function tooLong(text, limit) {
  // By code point, so that an emoji doesn't count twice.
  const { length } = Array.from(text);
  return length > limit ? `Use ${limit} characters or fewer. This has ${length}.` : undefined;
}

/** Each rule takes text as it was typed, and returns what is wrong with it or undefined. */
export const rules = {
  shotTitle: (text) => tooLong(tidyTitle(text), LIMITS.title),
  poseTitle: (text) => (tidyTitle(text) ? rules.shotTitle(text) : "Give the pose a title."),
  step: (text) => tooLong(tidyText(text), LIMITS.step),
  extraStep: (text) => (tidyText(text) ? rules.step(text) : "Write this step, or delete it."),
  note: (text) => tooLong(tidyText(text), LIMITS.note),
};
