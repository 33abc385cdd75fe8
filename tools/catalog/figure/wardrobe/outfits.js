// Chooses what someone wears. An outfit is plain data: { top, jacket, bottom, shoes, isTucked }.
import { channels } from "../../draw/color.js";
import { COLORS } from "./palette.js";

// A look is "top bottom shoes", then any of a jacket, "tucked", and a print for the top.
const SUMMER = {
  female: [
    "tank shorts sandals tucked",
    "campShirt shorts sandals tucked leaves",
    "tank wideTrousers sandals tucked",
    "rolledShirt shorts sandals tucked pinstripes",
    "tee shorts sneakers tucked stripes",
  ],
  male: [
    "campShirt shorts sandals leaves",
    "rolledShirt shorts loafers",
    "tee shorts sneakers stripes",
    "campShirt chinos sandals awning",
    "campShirt shorts sneakers flowers",
  ],
};
const LOOKS = {
  casual: {
    female: [
      "tee jeans sneakers tucked",
      "breton jeans loafers tucked stripes",
      "knit jeans sneakers",
      "rolledShirt jeans sneakers tucked",
      "blouse jeans loafers tucked dots",
      "tee wideTrousers sneakers tucked",
      "breton wideTrousers sneakers tucked",
    ],
    male: [
      "tee jeans sneakers",
      "breton chinos sneakers stripes",
      "knit jeans sneakers",
      "rolledShirt chinos sneakers",
      "rolledShirt jeans boots checks",
      "tee chinos sneakers tucked",
    ],
  },
  smart: {
    female: [
      "tee wideTrousers loafers blazer",
      "blouse wideTrousers loafers tucked",
      "turtleneck wideTrousers boots tucked",
      "shirt chinos loafers tucked pinstripes",
      "turtleneck jeans boots blazer",
    ],
    male: [
      "tee chinos loafers blazer",
      "shirt chinos loafers tucked",
      "turtleneck chinos boots tucked",
      "rolledShirt chinos loafers tucked pinstripes",
      "turtleneck chinos boots blazer",
    ],
  },
  street: {
    female: [
      "tee wideTrousers sneakers denimJacket",
      "hoodie jeans trainers",
      "tee jeans boots blazer",
      "turtleneck jeans boots tucked",
      "tee wideTrousers trainers tucked band",
    ],
    male: [
      "tee chinos sneakers denimJacket",
      "hoodie jeans trainers",
      "tee wideTrousers sneakers band",
      "tee jeans boots denimJacket",
      "shirt jeans boots checks",
    ],
  },
  cozy: {
    female: [
      "knit joggers none",
      "knit leggings none band",
      "hoodie leggings none",
      "breton wideTrousers none stripes",
      "knit jeans none",
    ],
    male: [
      "knit joggers none",
      "hoodie joggers none",
      "tee joggers none",
      "knit chinos none band",
      "rolledShirt joggers none checks",
    ],
  },
  travel: {
    female: [
      "breton chinos sneakers tucked stripes",
      "rolledShirt wideTrousers sneakers tucked",
      "tee chinos boots denimJacket",
      "knit jeans boots",
      "rolledShirt shorts trainers tucked checks",
    ],
    male: [
      "rolledShirt chinos boots checks",
      "tee chinos trainers denimJacket",
      "knit jeans boots band",
      "rolledShirt shorts trainers",
      "tee chinos sneakers stripes",
    ],
  },
  summer: SUMMER,
  swim: {
    female: [
      "swimsuit none none",
      "swimsuit none none stripes",
      "swimsuit shorts none tucked",
      "swimsuit none none dots",
    ],
    male: [
      "tank swimShorts none",
      "campShirt swimShorts none leaves",
      "tee swimShorts none",
      "tank swimShorts none stripes",
    ],
  },
  sport: {
    female: [
      "sportsTop leggings trainers tucked",
      "tee runningShorts trainers",
      "tank runningShorts trainers tucked",
      "tee leggings trainers band",
      "sportsTop joggers trainers tucked",
    ],
    male: [
      "tee runningShorts trainers",
      "tank runningShorts trainers",
      "tee joggers trainers band",
      "tee runningShorts trainers band",
    ],
  },
  yoga: {
    female: ["sportsTop leggings none tucked", "tank leggings none", "tank joggers none tucked"],
    male: ["tank joggers none", "tee joggers none", "tee runningShorts none"],
  },
  dress: {
    female: [
      "blouse wideTrousers sandals tucked",
      "tank wideTrousers sandals tucked",
      "blouse wideTrousers loafers tucked flowers",
    ],
    male: [
      "rolledShirt chinos loafers tucked",
      "campShirt chinos loafers",
      "rolledShirt chinos loafers pinstripes",
    ],
    skirted: [
      "bodice sundress sandals tucked",
      "bodice sundress sandals tucked flowers",
      "tee sundress sneakers tucked dots",
      "blouse midiSkirt loafers tucked",
      "breton midiSkirt sneakers tucked stripes",
      "blouse sundress sandals tucked leaves",
    ],
  },
};
export const STYLES = Object.keys(LOOKS);

// Neighbours in this ring differ in hue and in lightness, and any six in a row sit well together.
const TOP_COLORS =
  "terracotta cream teal mustard plum sky cherry butter forest rose cobalt coral sage navy lilac".split(" ");
const BOTTOM_COLORS = {
  jeans: ["denim", "indigo", "paleDenim"],
  chinos: ["sand", "navy", "olive", "camel", "charcoal", "cream"],
  wideTrousers: ["cream", "navy", "camel", "forest", "cocoa", "terracotta"],
  joggers: ["charcoal", "navy", "olive", "sand"],
  leggings: ["navy", "charcoal", "plum", "forest"],
  shorts: ["denim", "cream", "olive", "navy", "paleDenim"],
  swimShorts: ["coral", "navy", "teal", "mustard"],
  runningShorts: ["navy", "charcoal", "forest"],
  midiSkirt: ["terracotta", "forest", "mustard", "navy", "cream"],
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
const isLight = (color) => distance(color, COLORS.chalk) < 175;

function hash(text) {
  let value = 2166136261;
  for (const letter of text) value = Math.imul(value ^ letter.charCodeAt(0), 16777619);
  return value >>> 8;
}

/** The first of the named colours that stands out from all the others, or else the one that comes nearest to it. */
function standingOut(names, others) {
  const contrast = (color) => Math.min(CONTRAST, ...others.map((other) => distance(color, other)));
  return names
    .map((name) => COLORS[name])
    .reduce((best, color) => (contrast(color) > contrast(best) ? color : best));
}

const rotated = (list, start) => list.map((_, i) => list[(start + i) % list.length]);

/**
 * The ring's colours that stand out from the background go to the slots in turn. One that is too near the wearer's
 * skin gives way to a spare from the far end, which small groups never reach.
 */
function topColor(person, seed, slot, avoid) {
  const ring = rotated(TOP_COLORS, hash(`top ${seed}`));
  const isClear = (name) => avoid.every((color) => distance(COLORS[name], color) >= CONTRAST);
  const clear = ring.filter(isClear);
  const usable = [...clear, ...ring.filter((name) => !isClear(name))];
  const spares = rotated(usable.slice(0, Math.max(clear.length, 9)).slice(3).reverse(), slot);
  return standingOut([usable[slot % usable.length], ...spares], [person.skin]);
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
  const print = more.find((word) => word !== jacket && word !== "tucked");
  const color = topColor(person, seed, slot, avoid);
  const accent = isLight(color) ? pick(["navy", "terracotta", "forest"], [color]) : COLORS.cream;
  const main = { color, accent, print };
  const outfit = { top: { kind: topKind, ...main }, isTucked: Boolean(jacket) || more.includes("tucked") };
  if (jacket) {
    const isBlue = jacket === "denimJacket" && slot === 0 && bottomKind !== "jeans";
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
