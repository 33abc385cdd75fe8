import catalog from "../../assets/poses/catalog.json";
import { createPoseIndex } from "./search/poseIndex";

const FIRST_SCREEN = 9;

const index = createPoseIndex();
catalog.forEach(index.add);

const ids = (poses) => poses.map(({ id }) => id).sort();
const says = (pattern) => (pose) => pattern.test([pose.title, ...pose.keywords].join("\n").toLowerCase());
const has = (keyword) => (pose) => pose.keywords.includes(keyword);
const is = (tag) => (pose) => [pose.subject, pose.situation, pose.bodyPosition].includes(tag);
const not = (rule) => (pose) => !rule(pose);

test("every title finds its own pose first", () => {
  const missed = catalog.filter(({ title }) => index.search(title)[0]?.title !== title);
  expect(ids(missed)).toEqual([]);
});

test.each([
  ["engagement poses", [has("romantic"), ({ people }) => people === 2]],
  ["holding hands walking", [({ people }) => people > 1, says(/walk/), says(/hand/)]],
  ["piggy back", [says(/piggyback/)]],
  ["hug from behind", [({ people }) => people > 1, says(/hug/), says(/behind|back/)]],
  ["sunset silhouete", [says(/silhouette/)]],
  ["golden hour", [says(/golden.hour/)]],
  ["poses for men", [has("men")]],
  ["what to do with hands", [has("hands")]],
  ["no face", [has("no face")]],
  ["sitting on stairs", [is("sitting"), says(/stair|steps/)]],
  ["squatting", [says(/squat|crouch/)]],
  ["mirror selfie", [is("selfie"), says(/mirror/)]],
  ["yoga", [says(/yoga/)]],
  ["headshot", [says(/headshot/)]],
  ["linkedin", [says(/professional|linkedin|business|corporate/)]],
  ["ootd", [says(/outfit|ootd|fashion|fit check|lookbook/)]],
  ["full-body", [says(/full.(body|length)/)]],
  ["café", [says(/caf[eé]|coffee shop/)]],
  ["vacation", [(pose) => is("travel")(pose) || is("beach")(pose)]],
  ["tripod", [says(/timer|tripod/)]],
  ["best friends", [says(/friend/), not(has("romantic")), not(says(/kiss/))]],
  ["family of 4", [says(/family/), ({ people }) => people === 4]],
  ["holding product", [is("creator"), says(/product/)]],
  ["  BEACH  Sittting ", [is("beach"), is("sitting")]],
  ["bride and groom", [has("romantic")]],
  ["valentine's day", [has("romantic")]],
  ["30th birthday", [says(/birthday/)]],
  ["xmas", [says(/christmas|gift|family/)]],
  ["tinder profile", [says(/dating|headshot|profile picture/)]],
  ["me and my fiancé", [is("couple")]],
  ["grandmother", [says(/grand/)]],
  ["3 girls", [({ people }) => people === 3, says(/women|girl/)]],
  ["two guys", [({ people }) => people === 2, says(/\bmen\b|guys/)]],
  ["group of 10", [({ people }) => people >= 5]],
  ["how to hide a double chin", [says(/flattering|high angle|chin|jawline/)]],
  ["plus size", [says(/flattering|confident|hands? on hip|weight shift|curvy|plus.size/)]],
  ["camera shy", [says(/shy|no face/)]],
  ["don’t look at the camera", [says(/look(ing)? (away|up|down)/)]],
  ["i hate my smile", [not(has("smiling"))]],
  ["goofy", [says(/funny|playful|silly|goofy/)]],
  ["👫 🏖️", [is("couple"), is("beach")]],
  [
    "Hi! My boyfriend and I are going to Bali next week and we'd love some romantic photos on the beach at sunset.",
    [({ people }) => people === 2, is("beach")],
  ],
])("%j fills its first screen with the right poses", (query, rules) => {
  const shown = index.search(query).slice(0, FIRST_SCREEN);
  expect(shown).not.toEqual([]);
  expect(ids(shown.filter((pose) => !rules.every((rule) => rule(pose))))).toEqual([]);
});

test("a head count doesn't find three-quarter framing", () => {
  expect(
    index
      .search("3 people")
      .filter(is("solo"))
      .filter(not(says(/\b(three|trio|3)\b(?!.quarter)/))),
  ).toEqual([]);
});

test("three tags find exactly the poses that carry them all", () => {
  const tagged = catalog.filter(is("couple")).filter(is("beach")).filter(is("sitting"));
  expect(tagged).not.toEqual([]);
  expect(ids(index.search("couple beach sitting"))).toEqual(ids(tagged));
});

test.each([
  ["sitting couple beach", "couple beach sitting"],
  ["couples", "couple"],
  ["head shot", "headshot"],
  ["full-body", "full body"],
  ["full length", "full body"],
  ["café", "cafe"],
  ["holiday", "vacation"],
])("%j finds the same poses as %j", (query, other) => {
  expect(ids(index.search(query))).toEqual(ids(index.search(other)));
});
