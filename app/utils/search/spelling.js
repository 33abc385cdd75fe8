import SearchableMap from "minisearch/SearchableMap";
import { termOf, THESAURUS_WORDS } from "./terms";
import { stem } from "./words";

const SHORTEST_TYPO = 4;
const SHORTEST_WITH_TWO_TYPOS = 9;
const SHORTEST_HALF = 2;

const swaps = (word) =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  );

/** The words that search knows, for completing and correcting what is typed. `uses(term)` counts its poses. */
export function createSpelling(uses) {
  const termByWord = new SearchableMap();
  const stems = new Set();

  function learn(word) {
    if (termByWord.has(word)) return;
    termByWord.set(word, termOf(word));
    stems.add(stem(word));
  }
  THESAURUS_WORDS.forEach(learn);

  const knows = (word) => stems.has(stem(word));
  const completions = (start) => [...new Set(termByWord.atPrefix(start).values())];

  function correction(word) {
    if (word.length < SHORTEST_TYPO) return undefined;
    // People rarely miss the first letter; after that, the commoner word is the likelier.
    const likelihood = (other) => (other[0] === word[0] ? 1e6 : 0) + uses(termOf(other));
    const near = [...termByWord.fuzzyGet(word, 1).keys(), ...swaps(word).filter(knows)];
    if (near.length === 0 && word.length >= SHORTEST_WITH_TWO_TYPOS)
      near.push(...termByWord.fuzzyGet(word, 2).keys());
    return near.sort((a, b) => likelihood(b) - likelihood(a))[0];
  }

  function halves(word) {
    for (let at = SHORTEST_HALF; at <= word.length - SHORTEST_HALF; at += 1) {
      const pair = [word.slice(0, at), word.slice(at)];
      if (pair.every(knows)) return pair;
    }
    return undefined;
  }

  /** Joins "piggy back", splits "goldenhour" and fixes typos. Known words and their starts stay. */
  function mend(words) {
    const mended = [];
    for (let at = 0; at < words.length; at += 1) {
      const word = words[at];
      const next = words[at + 1] ?? "";
      if (word.length > SHORTEST_HALF && next.length >= SHORTEST_HALF && knows(word + next)) {
        mended.push(word + next);
        at += 1;
      } else if (knows(word) || completions(word).length > 0) {
        mended.push(word);
      } else {
        mended.push(...[correction(word) ?? halves(word) ?? word].flat());
      }
    }
    return mended;
  }

  return { learn, completions, mend };
}
