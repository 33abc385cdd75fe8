// A run of letters and digits in any script, or one emoji. Everything else separates words.
const WORD = /[a-z0-9\u00df-\u1fff\u3040-\ud7ff]+|[\u2600-\u27bf]|[\ud83c-\ud83e][\udc00-\udfff]/g;
// A contraction loses its ending, or "we'd" would be a form of "wedding".
const ACCENTS_AND_APOSTROPHES = /['’](?:d|ll|re|ve)\b|[\u0300-\u036f'’]/g;

export const list = (text) => text.split(/,\s*/);

export const splitWords = (text) =>
  text.normalize("NFKD").toLowerCase().replace(ACCENTS_AND_APOSTROPHES, "").match(WORD) ?? [];

export const isEmoji = (word) => /^[\u2600-\u27bf\ud83c-\ud83e]/.test(word);

// These mean something other than their stem.
const WHOLE = new Set(list("steps, glasses, shorts, shades, fours, dating, training, boxing, fitting"));
// One syllable with a short vowel, where a final e changes the word: hat and hate, cap and cape.
const SHORT = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

function withoutVerbEnding(word) {
  const base = /^(.*[aeiouy].*?)(?:ing|ed)$/.exec(word)?.[1];
  if (!base) return word;
  if (/([^aeioulsz])\1$/.test(base)) return base.slice(0, -1);
  return SHORT.test(base) ? `${base}e` : base;
}

/** One form for a word's plural, -ing and -ed. It need not be a real word. */
export function stem(word) {
  if (word.length < 4 || WHOLE.has(word)) return word;
  const singular = word.replace(/ies$/, "ie").replace(/([^su])s$/, "$1");
  const base = withoutVerbEnding(singular).replace(/([^aeiou])y$/, "$1ie");
  return base.endsWith("e") && !SHORT.test(base.slice(0, -1)) ? base.slice(0, -1) : base;
}
