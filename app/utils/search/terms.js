import { ALSO_FINDS, FILLERS, NEGATIONS, SYNONYMS } from "./thesaurus";
import { splitWords, stem } from "./words";

// A term is what the index stores: a stem, or for a word or phrase with synonyms, the first of them.

const keyOf = (phrase) => splitWords(phrase).map(stem).join(" ");
const groups = [...ALSO_FINDS.map(([phrase]) => [phrase]), ...SYNONYMS];
const termByKey = new Map(groups.flatMap((group) => group.map((phrase) => [keyOf(phrase), keyOf(group[0])])));
const phraseStarts = new Set([...termByKey.keys()].map((key) => key.split(" ")[0]));
const LONGEST_PHRASE = 4;

export const termOf = (phrase) => termByKey.get(keyOf(phrase)) ?? keyOf(phrase);

const fillers = new Set(FILLERS.map(stem));
const related = new Map(ALSO_FINDS.map(([phrase, others]) => [termOf(phrase), others.map(termOf)]));

export const isFiller = (term) => fillers.has(term);
export const isNegation = (term) => NEGATIONS.includes(term);
export const relatedTerms = (term) => related.get(term) ?? [];

export const THESAURUS_WORDS = [...groups.flat().flatMap(splitWords), ...FILLERS, ...NEGATIONS];

/** The terms of a phrase's own words. A negated phrase has none: "no face" is not about faces. */
export function partsOf(term) {
  const stems = term.split(" ");
  if (stems.length === 1 || isNegation(stems[0])) return [];
  return stems.map((each) => termByKey.get(each) ?? each).filter((each) => !isFiller(each));
}

/** Reads words left to right into `{ term, word }`, taking the longest known phrase at each step. */
export function readTerms(words) {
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
