// The cut of trousers and shorts.
import { smoothstep } from "../../draw/color.js";
import { drapeBottom } from "./bottomDrape.js";
import { paintBottom } from "./bottomPaint.js";

// length: 0 at the crotch, 1 at the ankle bone     knee, cuff: the leg's radius there, in knee radii
const TAILORED = { waist: "belt", pockets: "slanted", hemBand: 0.026 };
const SPORTY = { waist: "elastic", pockets: "slanted", hemBand: 0.008, piped: true };
const CUTS = {
  jeans: { length: 0.975, knee: 1.16, cuff: 0.88, waist: "button", pockets: "scooped", hemBand: 0.036 },
  chinos: { ...TAILORED, length: 0.97, knee: 1.2, cuff: 0.86, isPressed: true },
  wideTrousers: { ...TAILORED, length: 0.985, knee: 1.48, cuff: 1.5, isPressed: true, hemBand: 0 },
  joggers: { ...SPORTY, length: 0.955, knee: 1.26, cuff: 0.95, gather: 0.6, hemBand: 0.042, piped: false },
  leggings: { length: 0.9, waist: "plain", hemBand: 0 },
  shorts: { ...TAILORED, length: 0.33, knee: 1.22, cuff: 1.2, waist: "button" },
  swimShorts: { ...SPORTY, length: 0.27, knee: 1.3, cuff: 1.2 },
  runningShorts: { ...SPORTY, length: 0.24, knee: 1.3, cuff: 1.2 },
};

/** Women's waistbands sit at the waist, and men's just above the hips. */
export const waistline = ({ isWoman, waist, hip }) => hip.y + (waist.y - hip.y) * (isWoman ? 1.05 : 0.62);

/** How far a point lies between a waistband and a hem. The hands, at rest, hang outside this. */
export const between = (size, topY, hemY) => (x, y) =>
  Math.min(topY - y, y - hemY, y > size.crotch ? -size.pastArmhole(x, y) : 1);

function legOf({ leg, knee, crotch }, cut, hemY) {
  return (x, y, z) => {
    if (y > crotch + 0.03) return null;
    const along = leg.along(x, y, z);
    const radii =
      along < leg.bend
        ? cut.knee + (1.52 - cut.knee) * (1 - along / leg.bend)
        : cut.knee + ((cut.cuff - cut.knee) * (along - leg.bend)) / (leg.length - leg.bend);
    const gathered = cut.gather ? (cut.gather - radii) * smoothstep(hemY + 0.085, hemY + 0.04, y) : 0;
    return {
      limb: leg,
      along,
      radius: (radii + gathered) * knee.radius,
      share: smoothstep(crotch + 0.03, crotch - 0.1, y),
    };
  };
}

/** Trouser legs meet in a narrow fork, a little below the body's own. */
function dropFork({ crotch }, point) {
  const near = smoothstep(0.075, 0, Math.abs(point.x)) * smoothstep(0.11, 0.01, Math.abs(point.y - crotch));
  return point.set(
    point.x * (1 - 0.75 * near * smoothstep(crotch + 0.03, crotch, point.y)),
    point.y - 0.016 * near,
    point.z,
  );
}

export function bottom(size, choice) {
  const cut = CUTS[choice.kind];
  const topY = waistline(size);
  const length = cut.length * (size.isWoman && cut.length < 0.5 ? 0.62 : 1);
  const hemY = size.crotch + (size.ankle.y - size.crotch) * length;
  const worn = { ...cut, topY, hemY };
  return {
    garment: "bottom",
    color: choice.color,
    covers: between(size, topY, hemY),
    hemRadius: cut.knee && !cut.gather && hemY < size.knee.y ? cut.cuff * size.knee.radius : undefined,
    ease: () => (cut.knee ? 0.006 : 0.004),
    reshape: cut.knee ? (point) => dropFork(size, point) : undefined,
    tube: cut.knee ? legOf(size, cut, hemY) : undefined,
    posed: (posture) => ({
      ...drapeBottom(size, worn, posture),
      paint: paintBottom(size, choice, worn, posture),
    }),
  };
}
