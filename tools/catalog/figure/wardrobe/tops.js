// The cut of each top. Lengths are in metres.
import { smoothstep } from "../../draw/color.js";
import { withinHood } from "./collars.js";
import { drapeTop } from "./topDrape.js";
import { paintTop } from "./topPaint.js";

// sleeve  its share of the arm's length      cuff    the sleeve's radius at its end, or `gather` if drawn in
// hem     height above the hip joints        neck    how far the neckline lies below the neck's base
// vee     how far the front dips             stand   how far the collar stands off the neck
// scoop   a sleeveless top's neck depth      gap     half the width of a jacket's opening
const TOP = { ease: 0.008, hang: 0.8, hem: 0.005, neck: 0.002, stand: 0, band: 0, collar: "binding" };
const LONG = { sleeve: 0.985, cuff: 0.034 };
const SHIRT = { neck: -0.019, stand: 0.007, vee: 0.06, collar: "pointed", front: "shirt" };
const KNIT = { ...LONG, gather: 0.031, band: 0.05, isRibbed: true };
const FITTED = { ease: 0.005, hang: 0 };
const JACKET = { ...LONG, ease: 0.015, neck: -0.019, stand: 0.004, cuff: 0.038 };
const CUTS = {
  tee: { sleeve: 0.28, cuff: 0.052 },
  breton: { sleeve: 0.74, cuff: 0.039, neck: 0.014 },
  tank: { ease: 0.006, hang: 0.4, scoop: 0.07, strap: 0.048 },
  shirt: { ...SHIRT, ...LONG, band: 0.055 },
  rolledShirt: { ...SHIRT, sleeve: 0.68, cuff: 0.045, band: 0.045, isRolled: true },
  campShirt: { ...SHIRT, sleeve: 0.35, cuff: 0.056, vee: 0.085, hang: 1, hem: 0, collar: "camp" },
  blouse: { sleeve: 0.9, cuff: 0.054, gather: 0.03, band: 0.03, neck: 0.006, vee: 0.075, front: "blouse" },
  knit: { ...KNIT, ease: 0.012, cuff: 0.044, neck: -0.005, stand: 0.002, collar: "crew" },
  turtleneck: { ...KNIT, ease: 0.007, hang: 0.45, neck: -0.054, stand: 0.003, collar: "roll" },
  hoodie: {
    ...KNIT,
    ease: 0.014,
    hang: 1,
    cuff: 0.048,
    neck: -0.018,
    vee: 0.02,
    collar: "hood",
    front: "pouch",
  },
  sportsTop: { ...FITTED, scoop: 0.055, strap: 0.042, collar: "contrast" },
  swimsuit: { ...FITTED, scoop: 0.075, strap: 0.034, collar: "contrast", hasLegs: true },
  bodice: { ...FITTED, scoop: 0.08, strap: 0.04 },
  blazer: { ...JACKET, hang: 0.6, hem: -0.04, gap: 0.035, collar: "lapels", front: "blazer" },
  denimJacket: { ...JACKET, hem: 0.045, gap: 0.052, band: 0.04, collar: "trucker", front: "trucker" },
};

/** Each edge of a top as a field that is positive on the cloth's side. */
function edgesOf(size, cut, hemY) {
  const { neck, throat, armpit, arm, crotch, waist } = size;
  const behind = (z) => Math.max(0, neck.z + 0.025 - z) * 2;
  const strapStart = size.isWoman ? 0.074 : 0.082;
  const strapEdge = strapStart + cut.strap;
  return {
    neckline(x, y, z) {
      const round = size.belowNeck(x, y, z) - cut.neck;
      if (cut.strap) {
        const depth = 0.035 + (cut.scoop - 0.015) * smoothstep(neck.z - 0.03, neck.z + 0.03, z);
        return Math.min(
          round,
          (Math.hypot(x / strapStart, Math.max(0, throat + 0.02 - y) / depth) - 1) * 0.07,
        );
      }
      if (!cut.vee) return round;
      return Math.min(round, x * 0.86 - (y - throat + cut.vee) * 0.46 + behind(z));
    },
    cuff(x, y, z) {
      const past = size.pastArmhole(x, y);
      if (cut.sleeve) return Math.max(-past, cut.sleeve * arm.length - arm.along(x, y, z));
      const across = Math.max(0, armpit.x + 0.02 - x) / (armpit.x + 0.02 - strapEdge);
      const down = Math.max(0, armpit.y + 0.09 - y) / 0.118;
      return Math.min(-past, (Math.hypot(across, down) - 1) * 0.08);
    },
    hem(x, y) {
      if (cut.hasLegs) return y - (crotch - 0.065 + x * 0.22);
      return size.pastArmhole(x, y) > 0 && y > crotch ? 1 : y - hemY;
    },
    front(x, y, z) {
      if (!cut.gap) return 1;
      const flare =
        0.022 * smoothstep(waist.y + 0.05, throat - 0.04, y) +
        0.016 * smoothstep(throat - 0.02, throat + 0.04, y) +
        Math.max(0, waist.y - 0.05 - y) ** 2 * 2.5;
      return x - cut.gap - flare * (0.035 / cut.gap) + behind(z);
    },
  };
}

function sleeveOf(size, cut) {
  const { arm } = size;
  const end = cut.sleeve * arm.length;
  const scale = size.isWoman ? 0.88 : 1;
  return (x, y, z) => {
    const past = size.pastArmhole(x, y);
    if (past < 0 || y < size.crotch) return null;
    const along = arm.along(x, y, z);
    const full = 0.052 + (cut.cuff - 0.052) * Math.min(1, along / end);
    const gathered = cut.gather ? smoothstep(end - cut.band - 0.03, end - cut.band, along) : 0;
    const radius = (full + ((cut.gather ?? 0) - full) * gathered) * scale;
    return { limb: arm, along, radius, share: smoothstep(0.02, 0.13, along) * smoothstep(0, 0.03, past) };
  };
}

/** The piece for a top or jacket. `tuckedAt` is the height of the waistband that it goes into, if any. */
export function top(form, choice, { tuckedAt = 0, isUnderJacket = false } = {}) {
  const { size } = form;
  const cut = { ...TOP, ...CUTS[choice.kind] };
  const hemY = tuckedAt ? tuckedAt - 0.03 : size.hip.y + cut.hem;
  const edges = edgesOf(size, cut, hemY);
  const { neckline, cuff, hem, front } = edges;
  const free = (y) => (tuckedAt ? smoothstep(tuckedAt - 0.005, tuckedAt + 0.06, y) : 1);
  const drawnIn = (y) => (cut.gather ? smoothstep(hemY + 0.03, hemY + 0.1, y) : 1);
  const overShoulder = cut.gap ? 0.008 : cut.sleeve ? 0.004 : 0.0025;
  const hang = (y) =>
    cut.hang * (size.isWoman ? 0.7 : 1) * (tuckedAt ? smoothstep(tuckedAt, tuckedAt + 0.16, y) : drawnIn(y));
  const worn = { ...cut, hemY, tuckedAt, isUnderJacket, edges };
  return {
    garment: "top",
    color: choice.color,
    isSleeveless: !cut.sleeve,
    give: 0.01,
    isSleeve: (x, y) => size.pastArmhole(x, y) > 0,
    covers: (x, y, z) => Math.min(neckline(x, y, z), cuff(x, y, z), hem(x, y), front(x, y, z)),
    hang,
    ease(x, y, z) {
      const depth = size.belowNeck(x, y, z);
      const hood = cut.collar === "hood" ? withinHood(x, depth, size.behindNeck(z)) : 0;
      const collar = cut.stand * smoothstep(0.035, 0.005, depth) + 0.017 * smoothstep(0, 0.025, hood);
      // No skin is left under a sleeve's cap, so it can round off the corner of the shoulder.
      const cap = cut.sleeve
        ? smoothstep(0.1, 0.02, Math.hypot(x - size.shoulder.x - 0.035, y - size.shoulder.y - 0.025))
        : 0;
      const slope = cap * (size.isWoman ? 0.005 : 0.011);
      if (size.pastArmhole(x, y) > 0) return overShoulder - slope;
      const overWaistband =
        cut.hasLegs || tuckedAt ? 0 : 0.013 * smoothstep(size.waist.y + 0.1, size.waist.y, y);
      const slack = (cut.ease - overShoulder) * smoothstep(size.shoulder.y, size.armpit.y - 0.06, y);
      return Math.max(overWaistband, (overShoulder + slack) * free(y)) + collar - slope;
    },
    tube: cut.sleeve ? sleeveOf(size, cut) : undefined,
    posed: (posture) => ({
      ...drapeTop(form, worn, hang, posture),
      paint: paintTop(size, choice, worn, posture),
    }),
  };
}
