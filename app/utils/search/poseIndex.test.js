import fc from "fast-check";
import { buildIndexInSlices } from "./buildIndex";
import { createPoseIndex } from "./poseIndex";

const poses = `
  Portrait leaning wall side | solo city leaning | women, wall
  Leaning wall portrait | solo city leaning | women, wall, full body
  Towel for two | couple beach sitting | romantic, two people
  Sitting on shoulders | couple beach standing | friends, two people
  Hand-in-hand walk | couple travel walking | romantic, golden hour
  Coffee to go | solo city walking | men, hands, holding cup
  Piggyback | couple everyday standing | friends
  Back hug | couple everyday standing | romantic
  Arms wide | solo travel standing | silhouette, golden hour, no face, timer
  Quiet moment | solo everyday sitting | women, café, menu
  Hands on face | selfie everyday sitting | women, headshot, hands
  Tiered on steps | group city sitting | family, four people
  Step forward | group city sitting | family, five people
  Street crouch | solo city kneeling | men, outfit, full body
  Folded arms | solo creator standing | men, headshot, professional
  Held out to the lens | solo creator standing | product
  Warrior two | solo gym standing | yoga
  Outfit check | selfie everyday standing | mirror
  Закат 🦩 | solo gym lying | 海边`
  .trim()
  .split("\n")
  .map((line) => {
    const [title, tags, keywords] = line.trim().split(" | ");
    const [subject, situation, bodyPosition] = tags.split(" ");
    return { title, subject, situation, bodyPosition, keywords: keywords.split(", ") };
  });

const index = createPoseIndex();
poses.forEach(index.add);
const titles = (query) => index.search(query).map(({ title }) => title);

test.each([
  ["an exact title, first", "LEANING wall portrait", ["Leaning wall portrait", "Portrait leaning wall side"]],
  ["tags, not words of a title", "couple beach sitting", ["Towel for two"]],
  ["a synonym and a filler", "engagement poses", ["Towel for two", "Hand-in-hand walk", "Back hug"]],
  ["a phrase above its scattered words", "holding hands walking", ["Hand-in-hand walk", "Coffee to go"]],
  ["a split compound", "piggy back", ["Piggyback"]],
  ["a run-together phrase", "goldenhour", ["Hand-in-hand walk", "Arms wide"]],
  ["a pose by another name", "hug from behind", ["Back hug"]],
  ["a typo", "sunset silhouete", ["Arms wide"]],
  ["swapped letters", "yoag", ["Warrior two"]],
  [
    "a whole word, not women, menu or moment",
    "poses for men",
    ["Coffee to go", "Street crouch", "Folded arms"],
  ],
  ["a question", "what to do with hands", ["Hands on face", "Hand-in-hand walk", "Coffee to go"]],
  ["a negated phrase", "no face", ["Arms wide"]],
  ["a word, not its negation", "face", ["Hands on face"]],
  ["a negated word", "couple standing not romantic", ["Sitting on shoulders", "Piggyback"]],
  ["steps, not a step", "sitting on stairs", ["Tiered on steps"]],
  ["a verb form of a synonym", "squatting", ["Street crouch"]],
  ["a keyword with a tag", "mirror selfie", ["Outfit check"]],
  ["a purpose", "linkedin", ["Folded arms"]],
  ["slang", "ootd", ["Street crouch", "Outfit check"]],
  ["equipment", "tripod", ["Arms wide"]],
  ["friends, not lovers", "best friends", ["Sitting on shoulders", "Piggyback"]],
  ["a number", "family of 4", ["Tiered on steps"]],
  ["a phrase with a wider meaning", "holding product", ["Held out to the lens", "Folded arms"]],
  ["the start of a word", "pigg", ["Piggyback"]],
  ["the start of a synonym", "linked", ["Folded arms"]],
  ["the start of a filler", "yoga po", ["Warrior two"]],
  ["most of a long query", "family sitting in the rain", ["Tiered on steps", "Step forward"]],
  ["another script", "закат", ["Закат 🦩"]],
  ["an emoji in a title", "🦩", ["Закат 🦩"]],
  ["an emoji's word, whatever its skin tone", "🧘🏽‍♀️", ["Warrior two"]],
  ["two typos in a long word", "proffesional", ["Folded arms"]],
  ["nothing, for nonsense", "qqqq zzzz", []],
  ["nothing, for a real word that is a letter from a filler", "snow", []],
  ["nothing, for tags that no pose has", "couple gym standing", []],
])("finds %s", (_, query, expected) => {
  expect(titles(query)).toEqual(expected);
});

test.each([
  ["sitting beach couple", "couple beach sitting"],
  ["couples", "couple"],
  ["families", "family"],
  ["head shot", "headshot"],
  ["full-body", "full body"],
  ["full length", "full body"],
  ["without showing my face", "no face"],
  ["CAFÉ", "cafe"],
  ["holiday", "vacation"],
  ["  BEACH  Sittting ", "beach sitting"],
  ["yoga 😀 (.*", "yoga"],
])("%j finds the same as %j", (query, plain) => {
  expect(titles(plain)).not.toEqual([]);
  expect(titles(query)).toEqual(titles(plain));
});

test.each([
  ["an unknown word", "yoga zzzz", ["Warrior two"]],
  ["words that never meet, by the rarer", "couple yoga", ["Warrior two"]],
  ["a sentence", "We'd like a romantic one sitting on the beach in Bali!", ["Towel for two"]],
])("offers the closest poses for %s, and says so", (_, query, expected) => {
  expect(titles(query)).toEqual(expected);
  expect(index.lookUp(query).closest).toBe(true);
});

test.each(["yoga", "yoga po", "zzzz", ""])("%j is not answered with the closest poses", (query) => {
  expect(index.lookUp(query).closest).toBe(false);
});

test("vacation finds the travel and beach poses", () => {
  expect(index.search("vacation")).toEqual(poses.filter(({ situation }) => /travel|beach/.test(situation)));
});

test.each(["", "   ", "poses", "😀", "[(*\\"])("%j leaves every pose", (query) => {
  expect(index.search(query)).toEqual(poses);
});

test("any text gives poses of the index, each once", () => {
  const word = fc.oneof(fc.string({ unit: "binary" }), fc.constantFrom("no", "the", "beach", "constructor"));
  fc.assert(
    fc.property(fc.array(word, { maxLength: 80 }), (words) => {
      const found = index.search(words.join(" "));
      expect(poses.filter((pose) => found.includes(pose))).toHaveLength(found.length);
    }),
    { seed: 3, numRuns: 200 },
  );
});

test("building starts later, and can be called off", async () => {
  const cancelled = jest.fn();
  buildIndexInSlices(poses, cancelled)();
  const built = await new Promise((resolve) => buildIndexInSlices(poses, resolve));
  expect(built.search("yoga")).toEqual(index.search("yoga"));
  expect(cancelled).not.toHaveBeenCalled();
});
