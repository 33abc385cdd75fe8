// Chooses what someone wears. An outfit is plain data: { top, jacket, bottom, shoes, isTucked }.
import { channels } from "../../draw/color.js";
import { LOOKS } from "./looks.js";
import { COLORS } from "./palette.js";

const BLUES = ["cobalt", "sky", "navy"];
// Each person in a picture wears a different family of colour, and neighbours in this ring are far apart.
const FAMILIES = [
  ["terracotta", "cherry", "coral"],
  ["cream", "chalk"],
  ["forest", "teal", "sage"],
  ["mustard", "butter"],
  BLUES,
  ["plum", "rose", "lilac"],
];
const BOTTOM_COLORS = {
  jeans: ["denim", "indigo", "paleDenim"],
  chinos: ["sand", "navy", "olive", "camel", "charcoal", "cream"],
  wideTrousers: ["cream", "navy", "camel", "charcoal", "cocoa", "sand"],
  joggers: ["charcoal", "navy", "olive", "sand"],
  leggings: ["navy", "charcoal", "plum", "indigo"],
  shorts: ["denim", "cream", "olive", "navy", "paleDenim"],
  swimShorts: ["coral", "navy", "teal", "mustard"],
  runningShorts: ["navy", "charcoal", "indigo"],
  midiSkirt: ["camel", "denim", "mustard", "navy", "cream"],
};
const SHOE_COLORS = {
  sneakers: ["chalk", "chalk", "navy", "cherry"],
  trainers: ["chalk", "coral", "sky", "charcoal"],
  loafers: ["tan", "cocoa"],
  boots: ["cocoa", "tan", "charcoal"],
  sandals: ["tan", "cocoa", "chalk"],
};
const JACKETS = ["blazer", "denimJacket"];
const LONG_SLEEVED = ["shirt", "blouse", "knit", "turtleneck", "hoodie", ...JACKETS];
const POCKETED = ["jeans", "chinos", "wideTrousers", "joggers", "shorts", "swimShorts"];
/** The least distance, in red, green and blue, at which two colours are told apart at thumbnail size. */
const CONTRAST = 72;

const distance = (one, other) => Math.hypot(...channels(one).map((value, k) => value - channels(other)[k]));
const contrast = (color, others) => Math.min(CONTRAST, ...others.map((other) => distance(color, other)));
const isLight = (color) => distance(color, COLORS.chalk) < 175;

function hash(text) {
  let value = 2166136261;
  for (const letter of text) value = Math.imul(value ^ letter.charCodeAt(0), 16777619);
  return Math.imul(value ^ (value >>> 15), 0x85ebca6b) >>> 12;
}

/** The first of the named colours that stands out from all the others, or else the one that comes nearest to it. */
function standingOut(names, others) {
  return names
    .map((name) => COLORS[name])
    .reduce((best, color) => (contrast(color, others) > contrast(best, others) ? color : best));
}

const rotated = (list, start) => list.map((_, i) => list[(start + i) % list.length]);

/** Families go to the slots in turn, and those that would be lost against the background go last. */
function familiesBySlot(seed, avoid) {
  const ring = rotated(FAMILIES, hash(`family ${seed}`));
  const isClear = (family) => family.some((name) => contrast(COLORS[name], avoid) === CONTRAST);
  return [...ring.filter(isClear), ...ring.filter((family) => !isClear(family))];
}

function chooseLook({ person, style, seed, slot, allowsSkirt, needsPockets, needsLongSleeves }) {
  if (!LOOKS[style]) throw new Error(`no outfit style is named "${style}"`);
  const wearsSkirt = allowsSkirt && !needsPockets && person.sex === "female";
  const looks = ((wearsSkirt && LOOKS[style].skirted) || LOOKS[style][person.sex]).map((look) =>
    look.split(" "),
  );
  const hasSleeves = (look) => !needsLongSleeves || look.some((word) => LONG_SLEEVED.includes(word));
  const hasPockets = (look) => !needsPockets || POCKETED.includes(look[1]);
  const candidates = rotated(looks, hash(`look ${seed}`) + slot);
  const look = candidates.find((one) => hasSleeves(one) && hasPockets(one)) ?? candidates[0];
  if (!hasSleeves(look)) look[0] = style === "sport" || style === "yoga" ? "hoodie" : "shirt";
  if (look[1] === "none" && look[0] !== "swimsuit") look[1] = "shorts";
  if (!hasPockets(look)) look[1] = look[1] === "leggings" ? "joggers" : "shorts";
  return look;
}

/** `seed` stands for the plan and `slot` for the person's place in it; `avoid` lists the colours behind them. */
export function chooseOutfit({ style = "casual", seed = 0, slot = 0, avoid = [], ...needs }) {
  const { person, isBarefoot } = needs;
  const [topKind, bottomKind, shoeKind, ...more] = chooseLook({ ...needs, style, seed, slot });
  const pick = (names, others) =>
    standingOut(rotated(names, hash(`${names} ${seed} ${person.name}`)), others);
  const jacket = more.find((word) => JACKETS.includes(word));
  // Prints are kept to about half of the looks that have one, and to every other person, so that they don't clash.
  const isPlain = hash(`print ${seed}`) % 2 !== slot % 2;
  const print = isPlain ? undefined : more.find((word) => word !== jacket && word !== "tucked");
  const families = familiesBySlot(seed, avoid);
  const family = families[slot % families.length];
  const color = standingOut(rotated(family, hash(`shade ${seed} ${slot}`)), [person.skin, ...avoid]);
  const accent = isLight(color) ? pick(["navy", "terracotta", "forest"], [color]) : COLORS.cream;
  const main = { color, accent, print };
  const outfit = { top: { kind: topKind, ...main }, isTucked: Boolean(jacket) || more.includes("tucked") };
  if (jacket) {
    // The lead may wear true denim as long as nobody near them is in blue.
    const mayWearBlue = families.indexOf(BLUES) > 2 ? slot === 0 : family === BLUES;
    const isBlue = jacket === "denimJacket" && mayWearBlue && bottomKind !== "jeans";
    outfit.jacket = { kind: jacket, color: isBlue ? standingOut(["denim", "indigo"], avoid) : color };
    outfit.top.color = pick(isLight(outfit.jacket.color) ? ["navy", "charcoal"] : ["chalk"], [person.skin]);
  }
  if (bottomKind === "sundress") outfit.bottom = { kind: bottomKind, ...main };
  else if (bottomKind !== "none")
    outfit.bottom = {
      kind: bottomKind,
      color: pick(BOTTOM_COLORS[bottomKind], [outfit.jacket?.color ?? color, outfit.top.color, person.skin]),
    };
  if (shoeKind !== "none" && !isBarefoot)
    outfit.shoes = {
      kind: shoeKind,
      color: pick(SHOE_COLORS[shoeKind], [outfit.bottom.color]),
      accent: color,
    };
  return outfit;
}
