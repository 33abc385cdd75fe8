// Joins what an author wrote with what the scene measured.
import { CAST } from "../figure/cast.js";
import { cropLine, fallbackLine, NUMBERS, stanceLine } from "./camera.js";
import { lightSource, lightStep } from "./light.js";

const THING_NAMES = {
  ...{
    steps: "some steps",
    ledge: "a low wall",
    serum: "a small bottle of product",
    lotion: "a pump bottle",
  },
  ...{
    parcel: "a box",
    openBox: "an open box",
    lid: "its lid",
    drink: "a cold drink",
    cup: "a coffee cup",
  },
  ...{ mat: "an exercise mat", rolledMat: "a rolled mat", rack: "a squat rack", plyoBox: "a gym box" },
  ...{
    brush: "a makeup brush",
    watermelon: "a slice of watermelon",
    crate: "a sturdy box",
    bottle: "a water bottle",
  },
};
const LIGHT_KEYWORDS = {
  ...{
    day: ["sunny"],
    golden: ["golden hour"],
    backlight: ["golden hour", "backlit", "sunset"],
    shade: ["open shade"],
  },
  ...{
    silhouette: ["silhouette", "sunset", "backlit"],
    window: ["window light"],
    studio: ["studio light"],
    night: ["night"],
  },
};
const CROP_KEYWORDS = {
  ...{ wide: "full body", full: "full body", belowKnees: "three quarter", threeQuarter: "three quarter" },
  ...{ half: "half body", chest: "close up", headshot: "headshot", hands: "detail" },
};

const FACE_KEYWORDS = { smile: "smiling", grin: "smiling", laugh: "laughing", dreamy: "eyes closed" };

// A tight picture of a product, or of someone lying down, is not what people mean by a headshot.
const cropKeyword = ({ crop, view, hasLabel }) =>
  crop === "headshot" && (hasLabel || view !== "level") ? "close up" : CROP_KEYWORDS[crop];

const spaced = (key) => key.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
const sentences = (...parts) => parts.filter(Boolean).join(" ");

function thingsLine({ things, view }) {
  const kinds = [...new Set(things)].filter((kind) => !(kind === "phone" && view === "reflected"));
  const names = kinds.map((kind) => {
    const name = THING_NAMES[kind] ?? `${/^[aeiou]/.test(kind) ? "an" : "a"} ${spaced(kind)}`;
    const count = things.filter((other) => other === kind).length;
    return count > 1 && /^an? /.test(name) && !name.includes(" of ")
      ? `${NUMBERS[count]} ${name.replace(/^an? /, "").replace(/(x|ch|sh)$/, "$1e")}s`
      : name;
  });
  return names.length ? `You need ${new Intl.ListFormat("en-US").format(names)}.` : "";
}

export const stepsOf = (plan, facts) => ({
  composition: sentences(stanceLine(facts), cropLine(facts, plan.position), plan.frame),
  light: lightStep(facts, plan.people.length),
  body: plan.body ?? "",
  expression: plan.expression ?? "",
  capture: plan.capture ?? "",
});

export function photographerRecipe(plan, facts) {
  const showsLabel = facts.hasLabel && facts.view !== "reflected";
  return sentences(
    stanceLine(facts),
    cropLine(facts, plan.position),
    plan.frame,
    lightSource(facts, plan.people.length),
    thingsLine(facts),
    fallbackLine(facts),
    showsLabel && "On the front camera, turn mirroring off so that the label reads.",
  );
}

export function keywordsOf(plan, facts) {
  const people = plan.people.length;
  const isAlone = people === 1;
  const suitsTimer =
    plan.subject === "solo" && facts.view === "level" && facts.height < 1.7 && facts.distance > 1.7;
  const keywords = [
    ...(plan.keywords ?? "").split(",").map((keyword) => keyword.trim().toLowerCase()),
    ...[plan.subject, plan.situation, plan.position, plan.mood, cropKeyword(facts)],
    ...facts.place.keywords,
    ...facts.things.filter((kind) => kind !== "phone" || facts.view !== "reflected").map(spaced),
    ...LIGHT_KEYWORDS[facts.light],
    plan.people.every(({ who }) => CAST[who].sex === facts.leadSex) &&
      { male: "men", female: "women" }[facts.leadSex],
    !isAlone && `${NUMBERS[people]} people`,
    facts.showsFace && FACE_KEYWORDS[plan.people[0].face ?? "smile"],
    { reflected: "mirror", overhead: "overhead" }[facts.view],
    suitsTimer && "timer",
    !facts.showsFace && "no face",
    isAlone && facts.hasBusyHands && "hands",
    facts.hasLabel && "product",
  ];
  return [...new Set(keywords.filter(Boolean))];
}
