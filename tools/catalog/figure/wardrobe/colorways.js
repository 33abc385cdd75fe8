// Deals colours so that each garment stands out from the place, from its wearer and from the next person's.
import { channels } from "../../draw/color.js";
import { hash, rotated } from "./deal.js";
import { COLORS } from "./palette.js";

const BLUES = ["cobalt", "sky", "cornflower"];
// Each person in a picture wears a different family of colour, and neighbours in this ring are far apart.
const FAMILIES = [
  ["terracotta", "cherry", "coral"],
  ["cream", "chalk"],
  ["teal", "seafoam", "petrol"],
  ["rose", "raspberry", "blush"],
  ["sage", "forest", "pistachio"],
  ["plum", "lilac", "violet"],
  ["butter", "mustard", "lemon"],
  BLUES,
];
// Neighbours' legs are told apart by tone, whatever each wears: these are the dark, pale and middle choices.
const TAILORING = [
  ["navy", "charcoal", "cocoa", "wine"],
  ["cream", "stone", "chalk", "paleDenim"],
  ["olive", "camel", "slate", "rust"],
];
const BOTTOM_TONES = {
  jeans: [["indigo", "charcoal"], ["paleDenim"], ["denim", "olive"]],
  chinos: TAILORING,
  wideTrousers: TAILORING,
  midiSkirt: TAILORING,
  shorts: [
    ["navy", "indigo", "charcoal"],
    ["paleDenim", "chalk"],
    ["denim", "olive", "slate"],
  ],
  joggers: [
    ["charcoal", "navy", "wine"],
    ["mist", "stone"],
    ["olive", "slate"],
  ],
  leggings: [
    ["navy", "charcoal", "wine"],
    ["sage", "violet"],
    ["teal", "raspberry"],
  ],
  swimShorts: [
    ["navy", "wine"],
    ["sky", "seafoam"],
    ["coral", "teal", "cherry"],
  ],
  runningShorts: [
    ["navy", "charcoal"],
    ["cornflower", "sage"],
    ["teal", "cherry", "slate"],
  ],
};
const SHOE_COLORS = {
  sneakers: ["chalk", "chalk", "navy", "cherry"],
  trainers: ["chalk", "coral", "sky", "charcoal"],
  loafers: ["tan", "cocoa", "wine"],
  boots: ["cocoa", "tan", "camel"],
  sandals: ["tan", "cocoa", "chalk"],
};
const SANDY_STYLES = ["summer", "swim"];
const SAND = [0xf2dcac, 0xe8c080];
/** The least distance, in red, green and blue, at which two colours are told apart at thumbnail size. */
const CONTRAST = 72;
/** Trousers any nearer than this to the wearer's skin read as bare legs. */
const NUDE = 50;

const distance = (one, other) => Math.hypot(...channels(one).map((value, k) => value - channels(other)[k]));
const contrast = (color, others) => Math.min(CONTRAST, ...others.map((other) => distance(color, other)));
const isLight = (color) => distance(color, COLORS.chalk) < 175;

/** The first of the named colours that stands out from all the others, or else the one that comes nearest to it. */
function standingOut(names, others) {
  return names
    .map((name) => COLORS[name])
    .reduce((best, color) => (contrast(color, others) > contrast(best, others) ? color : best));
}

/** Families go to the slots in turn, and those that would be lost against the background go last. */
function familiesBySlot(seed, behind) {
  const ring = rotated(FAMILIES, hash(`family ${seed}`));
  const isClear = (family) => family.some((name) => contrast(COLORS[name], behind) === CONTRAST);
  return [...ring.filter(isClear), ...ring.filter((family) => !isClear(family))];
}

/** A colour for each of the `kinds` { jacket, bottom, shoes } that is worn, and the `main`, `accent` and `top` colours. */
export function chooseColors(kinds, { person, style, seed, slot, avoid }) {
  const pick = (names, others) =>
    standingOut(rotated(names, hash(`${names} ${seed} ${person.name}`)), others);
  const ground = SANDY_STYLES.includes(style) ? SAND : [];
  const behind = [...avoid, ...ground];
  const families = familiesBySlot(seed, behind);
  const family = families[slot % families.length];
  const tones = BOTTOM_TONES[kinds.bottom];
  const bottoms = (tones?.[(hash(`tone ${seed}`) + slot) % tones.length] ?? []).filter(
    (name) => distance(COLORS[name], person.skin) > NUDE,
  );
  const main = pick(family, [person.skin, ...behind, ...bottoms.slice(0, 1).map((name) => COLORS[name])]);
  const accent = isLight(main) ? pick(["navy", "terracotta", "petrol"], [main]) : COLORS.cream;
  const colors = { main, accent, top: main };
  if (kinds.jacket) {
    // The lead may wear true denim as long as nobody near them is in blue.
    const mayWearBlue = families.indexOf(BLUES) > 2 ? slot === 0 : family === BLUES;
    const isBlue = kinds.jacket === "denimJacket" && mayWearBlue && kinds.bottom !== "jeans";
    colors.jacket = isBlue ? standingOut(["denim", "indigo"], avoid) : main;
    colors.top = pick(isLight(colors.jacket) ? ["navy", "charcoal"] : ["chalk"], [person.skin]);
  }
  const besideLegs = [colors.jacket ?? main, colors.top, ...ground];
  // Jeans are blue unless that would lose them.
  colors.bottom = tones ? (kinds.bottom === "jeans" ? standingOut : pick)(bottoms, besideLegs) : main;
  if (kinds.shoes) colors.shoes = pick(SHOE_COLORS[kinds.shoes], [colors.bottom, person.skin]);
  return colors;
}
