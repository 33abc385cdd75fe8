// The cut of trousers and shorts.
import { smoothstep } from "../../draw/color.js";
import { paintBottom } from "./bottomPaint.js";

// length: 0 at the crotch, 1 at the ankle bone     knee, cuff: the leg's radius there, in knee radii
const CUTS = {
  jeans: { length: 0.955, knee: 1.2, cuff: 0.92 },
  chinos: { length: 0.945, knee: 1.24, cuff: 0.88 },
  wideTrousers: { length: 0.96, knee: 1.55, cuff: 1.55 },
  joggers: { length: 0.945, knee: 1.3, cuff: 0.95, gather: 0.6 },
  leggings: { length: 0.9, ease: 0.003 },
  shorts: { length: 0.33, knee: 1.42, cuff: 1.4 },
  swimShorts: { length: 0.27, knee: 1.5, cuff: 1.4 },
  runningShorts: { length: 0.22, knee: 1.5, cuff: 1.4 },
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
        ? cut.knee + (1.6 - cut.knee) * (1 - along / leg.bend)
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

export function bottom(size, choice) {
  const cut = CUTS[choice.kind];
  const topY = waistline(size);
  const length = cut.length * (size.isWoman && cut.length < 0.5 ? 0.62 : 1);
  const hemY = size.crotch + (size.ankle.y - size.crotch) * length;
  return {
    garment: "bottom",
    color: choice.color,
    covers: between(size, topY, hemY),
    ease: (x, y) => (cut.ease ?? 0.006) + (cut.ease ? 0.002 * smoothstep(size.hip.y, topY, y) : 0),
    tube: cut.knee ? legOf(size, cut, hemY) : undefined,
    paint: paintBottom(size, choice, { topY, hemY }),
  };
}
