// Chooses what someone wears. An outfit is plain data: { top, jacket, bottom, shoes, isTucked }.
import { chooseColors } from "./colorways.js";
import { hash, rotated } from "./deal.js";
import { LOOKS } from "./looks.js";

const JACKETS = ["blazer", "denimJacket"];
const LONG_SLEEVED = ["shirt", "blouse", "knit", "turtleneck", "hoodie", ...JACKETS];
const POCKETED = ["jeans", "chinos", "wideTrousers", "joggers", "shorts", "swimShorts"];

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
  const jacket = more.find((word) => JACKETS.includes(word));
  // Prints are kept to about half of the looks that have one, and to every other person, so that they don't clash.
  const isPlain = hash(`print ${seed}`) % 2 !== slot % 2;
  const print = isPlain ? undefined : more.find((word) => word !== jacket && word !== "tucked");
  const shoes = shoeKind === "none" || isBarefoot ? undefined : shoeKind;
  const colors = chooseColors({ jacket, bottom: bottomKind, shoes }, { person, style, seed, slot, avoid });
  const pattern = { accent: colors.accent, print };
  const outfit = {
    top: { kind: topKind, color: colors.top, ...pattern },
    isTucked: Boolean(jacket) || more.includes("tucked"),
  };
  if (jacket) outfit.jacket = { kind: jacket, color: colors.jacket };
  if (bottomKind !== "none")
    outfit.bottom = { kind: bottomKind, color: colors.bottom, ...(bottomKind === "sundress" && pattern) };
  if (shoes) outfit.shoes = { kind: shoes, color: colors.shoes, accent: colors.main };
  return outfit;
}
