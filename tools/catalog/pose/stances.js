// Starting points for a body. The solver keeps near these angles while it meets the supports and contacts.
// `base` lays the body down ([forward, toward its left] degrees), `rests` are the parts that carry the weight,
// and `weight` is the share over the left foot.
import { LEANING, STANDING, WALKING } from "./stances/onFeet.js";
import { KNEELING, LYING } from "./stances/onGround.js";
import { FLOOR_SITTING, SITTING } from "./stances/sitting.js";

const tagged = (kind, stances) =>
  Object.entries(stances).map(([name, stance]) => [name, { kind, ...stance }]);
export const STANCES = Object.fromEntries([
  ...tagged("standing", STANDING),
  ...tagged("leaning", LEANING),
  ...tagged("walking", WALKING),
  ...tagged("sitting", { ...SITTING, ...FLOOR_SITTING }),
  ...tagged("kneeling", KNEELING),
  ...tagged("lying", LYING),
]);

const OTHER = { L: "R", R: "L" };
const swapSides = (text) => text.replace(/[LR]\b/g, (side) => OTHER[side]);

/** The same stance on the other side. */
export function flipped(stance) {
  const { L, R, left, right, base = [0, 0], weight, rests, touch } = stance;
  const negated = ["bank", "side", "yaw", "twist"].map((name) => [name, -(stance[name] ?? 0)]);
  return {
    ...stance,
    ...Object.fromEntries(negated),
    ...{ L: R, R: L, left: right, right: left, base: [base[0], -base[1]] },
    weight: weight === undefined ? undefined : 1 - weight,
    rests: rests?.map(swapSides),
    touch: touch?.map(swapSides),
  };
}
