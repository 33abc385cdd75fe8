import { EMOJI } from "./emoji";
import { DETERMINERS, FILLERS, NEGATIONS, NOT_TYPOS } from "./plainWords";
import { ALSO_FINDS } from "./related";
import { SYNONYMS } from "./thesaurus";
import { list, splitWords, stem } from "./words";

// A term is what the index stores: a stem, or for a word or phrase with synonyms, the first of them.

function withoutDeterminers(words) {
  const rest = words.filter((word) => !DETERMINERS.includes(word));
  return rest.length > 0 ? rest : words;
}

const keyOf = (phrase) => withoutDeterminers(splitWords(phrase)).map(stem).join(" ");
const groups = [...ALSO_FINDS.flat(2).map((phrase) => [phrase]), ...SYNONYMS, NEGATIONS];
const termByKey = new Map(groups.flatMap((group) => group.map((phrase) => [keyOf(phrase), keyOf(group[0])])));

export const termOf = (phrase) => termByKey.get(keyOf(phrase)) ?? keyOf(phrase);

for (const [word, ...signs] of EMOJI) signs.forEach((sign) => termByKey.set(keyOf(sign), termOf(word)));

const phraseStarts = new Set([...termByKey.keys()].map((key) => key.split(" ")[0]));
const LONGEST_PHRASE = 5;

const fillers = new Set(FILLERS.map(stem));
const HEAD_COUNTS = list("two, three, four, five, six").map(termOf);
const related = new Map(ALSO_FINDS.map(([phrase, others]) => [termOf(phrase), others.map(termOf)]));

export const isFiller = (term) => fillers.has(term);
export const isNegation = (term) => term === NEGATIONS[0];
export const relatedTerms = (term) => related.get(term) ?? [];

export const THESAURUS_WORDS = [...groups.flat().flatMap(splitWords), ...FILLERS, ...NOT_TYPOS];

/** The terms of a phrase's own words, but "no face" is not about faces, nor "three-quarter" about three people. */
export function partsOf(term) {
  const stems = term.split(" ");
  if (stems.length === 1 || isNegation(stems[0])) return [];
  return stems
    .map((each) => termByKey.get(each) ?? each)
    .filter((each) => !isFiller(each) && !HEAD_COUNTS.includes(each));
}

/** Reads words left to right into `{ term, word }`, taking the longest known phrase at each step. */
export function readTerms(typed) {
  const words = withoutDeterminers(typed);
  const stems = words.map(stem);
  const found = [];
  for (let at = 0; at < words.length;) {
    let length = phraseStarts.has(stems[at]) ? Math.min(LONGEST_PHRASE, words.length - at) : 1;
    const key = () => stems.slice(at, at + length).join(" ");
    while (length > 1 && !termByKey.has(key())) length -= 1;
    found.push({ term: termByKey.get(key()) ?? key(), word: words.slice(at, at + length).join(" ") });
    at += length;
  }
  return found;
}
