import { BODY_POSITIONS, SITUATIONS, SUBJECTS } from "../tags";
import { createSpelling } from "./spelling";
import { isFiller, isNegation, partsOf, readTerms, relatedTerms, termOf } from "./terms";
import { isEmoji, splitWords } from "./words";

const WEIGHT = { tag: 16, title: 6, keyword: 6, partOfKeyword: 4, indirect: 1, exactTitle: 1000 };
const LONGEST_QUERY = 200;
const ENOUGH_WORDS = 3 / 4;

const facetByTerm = new Map(
  [SUBJECTS, SITUATIONS, BODY_POSITIONS].flatMap((tags, facet) => tags.map((tag) => [termOf(tag), facet])),
);

function namesTags(wanted) {
  const facets = new Set(wanted.map(({ term }) => facetByTerm.get(term)));
  return wanted.length > 1 && facets.size === wanted.length && !facets.has(undefined);
}

const reach = (weights) => weights.filter(Boolean).length;

/** Search over titles, tags and keywords. Poses are added one by one, so that building can be spread out. */
export function createPoseIndex() {
  const poses = [];
  // term -> (pose's number -> weight)
  const postings = new Map();
  const numbersByTitle = new Map();
  const termsByText = new Map();
  const uses = (term) => postings.get(term)?.size ?? 0;
  const spelling = createSpelling(uses);

  function termsIn(text) {
    if (!termsByText.has(text)) {
      const words = splitWords(text);
      words.forEach(spelling.learn);
      const whole = readTerms(words).map(({ term }) => term);
      termsByText.set(text, {
        all: [...whole, ...whole.flatMap(partsOf)],
        only: whole.length === 1 && whole[0],
      });
    }
    return termsByText.get(text);
  }

  function add(pose) {
    const number = poses.push(pose) - 1;
    const weights = new Map();
    const raise = (term, weight) => weights.set(term, Math.max(weights.get(term) ?? 0, weight));
    for (const keyword of pose.keywords) {
      const { all, only } = termsIn(keyword);
      for (const term of all) raise(term, term === only ? WEIGHT.keyword : WEIGHT.partOfKeyword);
    }
    for (const term of new Set(termsIn(pose.title).all)) raise(term, (weights.get(term) ?? 0) + WEIGHT.title);
    for (const tag of [pose.subject, pose.situation, pose.bodyPosition]) raise(termsIn(tag).only, WEIGHT.tag);
    // "5 friends" asks for five people before it asks for a high five.
    if (pose.people > 1) raise(termsIn(String(pose.people)).only, WEIGHT.tag);

    weights.forEach((weight, term) => {
      if (!postings.has(term)) postings.set(term, new Map());
      postings.get(term).set(number, weight);
    });
    const title = splitWords(pose.title).join(" ");
    if (!numbersByTitle.has(title)) numbersByTitle.set(title, []);
    numbersByTitle.get(title).push(number);
  }

  /** Each pose's weight for one word or phrase of a query; 0 where it doesn't match. */
  function weigh({ term, word }) {
    const weights = new Uint8Array(poses.length);

    // Only an unknown word is the start of another: "men" must not find "menu".
    const whole = !isFiller(term) && (uses(term) > 0 || relatedTerms(term).length > 0);
    const meanings = whole ? [term] : spelling.completions(word).filter((other) => !isFiller(other));
    for (const meaning of meanings) {
      postings.get(meaning)?.forEach((weight, number) => {
        if (weight > weights[number]) weights[number] = weight;
      });
    }
    for (const related of new Set(meanings.flatMap(relatedTerms))) {
      postings.get(related)?.forEach((_, number) => (weights[number] += WEIGHT.indirect));
    }

    const [first, ...others] = partsOf(term);
    if (others.length === 0) return weights;
    postings.get(first)?.forEach((_, number) => {
      if (others.every((part) => postings.get(part)?.has(number))) weights[number] += WEIGHT.indirect;
    });
    return weights;
  }

  function readQuery(words) {
    const terms = readTerms(spelling.mend(words));
    const wanted = [];
    const unwanted = [];
    let negated = false;
    for (const each of terms) {
      if (isNegation(each.term)) negated = true;
      else if (!isFiller(each.term) && !(isEmoji(each.term) && uses(each.term) === 0)) {
        const side = negated ? unwanted : wanted;
        if (!side.some(({ term }) => term === each.term)) side.push(each);
        negated = false;
      }
    }
    // A lone "be" or "cu" is the start of a word, where a lone "poses" asks for everything.
    const starting =
      terms.length === 1 && wanted.length === 0 && terms[0].word.length <= 2 && !isEmoji(words[0]);
    return { wanted: starting ? terms : wanted, unwanted };
  }

  /** How many of the words each pose has, and their total weight. */
  function tally(weighed, least = 1) {
    const hits = new Uint8Array(poses.length);
    const scores = new Uint16Array(poses.length);
    let most = 0;
    for (const weights of weighed) {
      for (let number = 0; number < weights.length; number += 1) {
        if (weights[number] < least) continue;
        scores[number] += weights[number];
        if (++hits[number] > most) most = hits[number];
      }
    }
    return { hits, scores, most, needed: weighed.length };
  }

  function match(wanted) {
    const weighed = wanted.map(weigh);
    // "Couple beach sitting" names tags, so a standing pose with "sitting" in its title won't do.
    if (namesTags(wanted)) return tally(weighed, WEIGHT.tag);
    const found = tally(weighed);
    if (found.most === found.needed) return found;
    // "Engagement po" is on its way to "engagement poses".
    if (spelling.completions(wanted.at(-1).word).some(isFiller)) return match(wanted.slice(0, -1));
    if (found.most === 0) return found;
    // A sentence has stray words, so the few poses with the very most of them aren't the only good ones.
    if (found.most > 1) return { ...found, needed: Math.ceil(found.most * ENOUGH_WORDS), closest: true };
    // No two words go together, and the rarest says the most.
    const [rarest] = weighed.filter(reach).sort((a, b) => reach(a) - reach(b));
    return { ...tally([rarest]), closest: true };
  }

  /** `found` is best first, and otherwise in the order of adding. `closest` means that none has every word. */
  function lookUp(query) {
    const words = splitWords(query.slice(0, LONGEST_QUERY));
    if (words.length === 0) return { found: poses, closest: false };
    const { wanted, unwanted } = readQuery(words);
    const { hits, scores, needed, closest = false } = match(wanted);

    const matches = hits.map((count) => count >= needed);
    for (const { term } of unwanted) postings.get(term)?.forEach((_, number) => (matches[number] = 0));
    for (const number of numbersByTitle.get(words.join(" ")) ?? []) {
      matches[number] = 1;
      scores[number] = WEIGHT.exactTitle;
    }

    const byScore = [];
    matches.forEach((matched, number) => matched && (byScore[scores[number]] ??= []).push(poses[number]));
    return { found: [].concat(...Object.values(byScore).reverse()), closest };
  }

  return { add, lookUp, search: (query) => lookUp(query).found };
}
