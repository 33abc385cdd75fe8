// The camera facts of a scene, in a photographer's words.
import { HEIGHTS } from "../shoot/framing.js";

const PACE = 0.75;
export const NUMBERS = [
  "no",
  "one",
  "two",
  "three",
  "four",
  "five",
  "six",
  "seven",
  "eight",
  "nine",
  "ten",
  "eleven",
];
const HEIGHT_NAMES = {
  ...{ floor: "Ground level", knee: "Knee height", hip: "Hip height", waist: "Waist height" },
  ...{ chest: "Chest height", eye: "Eye level", raised: "Arms raised" },
};
const CROP_LINES = {
  wide: "Full length, with plenty of the place around.",
  full: "Full length, feet in.",
  belowKnees: "Knees in, feet out.",
  threeQuarter: "Crop through the thighs.",
  half: "Crop just below the waist.",
  chest: "Crop below the chest.",
  headshot: "Head and shoulders only.",
  hands: "Hands only, no face.",
};

export const capitalized = (text) => text[0].toUpperCase() + text.slice(1);

function heightName({ view, height, aboveEyes, lens }) {
  if (view === "overhead" || (view === "selfie" && aboveEyes > 60)) return "Overhead";
  if (view === "selfie")
    return aboveEyes > (lens === "front" ? 28 : 12)
      ? "Held high"
      : aboveEyes > 6
        ? "Just above the eyes"
        : aboveEyes > -8
          ? "Eye level"
          : "Held low";
  const [nearest] = Object.keys(HEIGHTS).sort(
    (a, b) => Math.abs(HEIGHTS[a] - height) - Math.abs(HEIGHTS[b] - height),
  );
  return HEIGHT_NAMES[nearest];
}

const paces = ({ view, distance }) =>
  Math.max(1, Math.round(distance / (view === "reflected" ? 2 : 1) / PACE));
const pacesText = (count, written = count) => `${written} ${count === 1 ? "pace" : "paces"}`;

export function setupOf(facts) {
  const distances = {
    selfie: "Arm's length",
    upward: "Underneath",
    overhead: `${facts.height.toFixed(1)} m up`,
  };
  return {
    lens: facts.lens === "front" ? "Front" : `${facts.lens}×`,
    height: heightName(facts),
    distance: distances[facts.view] ?? pacesText(paces(facts)),
  };
}

/** Where the phone goes, in one short sentence. */
export function stanceLine(facts) {
  const { lens, height } = setupOf(facts);
  const away = pacesText(paces(facts), NUMBERS[paces(facts)]);
  return {
    level: `${height}, ${away} back, ${lens}.`,
    overhead: `Straight down from ${facts.height.toFixed(1)} m, ${lens}.`,
    upward: `Looking up from the ground, ${lens}.`,
    reflected: `Rear camera, ${away} from the mirror, ${lens}.`,
    selfie: `${lens === "Front" ? "Front camera" : `Rear ${lens} lens`} at arm's length, ${height.toLowerCase()}.`,
  }[facts.view];
}

export function cropLine({ crop, view }, position) {
  // At arm's length or from below, the lens decides the crop, and a lying body is not cut across a height.
  if (view === "selfie" || view === "upward") return "";
  if (position === "lying" && !["wide", "full", "hands", "headshot"].includes(crop))
    return "Let the legs run out of frame.";
  // Someone who sits or kneels may have their feet behind them, or behind the furniture.
  if (crop === "full" && ["sitting", "kneeling", "lying"].includes(position)) return "Fit the whole body in.";
  return CROP_LINES[crop];
}

/** What to do on a phone that lacks the lens, or when the phone is out of easy reach. */
export function fallbackLine({ lens, view, height }) {
  const reach =
    view === "overhead" && height > 2.15
      ? "Stand on a steady chair or step, or use a selfie stick and the countdown. "
      : "";
  if (lens === "front" || lens === 1) return reach.trim();
  if (lens > 1) return `${reach}With only 1×, stand in the same spot and crop afterwards.`;
  return (
    reach +
    (view === "selfie"
      ? "With only 1×, use the front camera and stretch further."
      : "With only 1×, go twice as far away.")
  );
}
