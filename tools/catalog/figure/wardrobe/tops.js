// The cut of each top. Lengths are in metres.
import { smoothstep } from "../../draw/color.js";
import { paintTop } from "./topPaint.js";

// sleeve: its share of the arm's length      cuff: the sleeve's radius at its end    hem: height above the hip joints
// neck: how far below the neck's base        scoop, vee: how far the front dips      collar: how far it stands off
const TOP = { ease: 0.009, hang: 0.8, hem: 0.035, neck: 0.004, scoop: 0, vee: 0, collar: 0, band: 0 };
const SHORT = { sleeve: 0.3, cuff: 0.056 };
const LONG = { sleeve: 0.95, cuff: 0.034 };
const SHIRT = { neck: -0.022, collar: 0.009, vee: 0.06 };
const FITTED = { ease: 0.004, hang: 0 };
const JACKET = { ...LONG, ...SHIRT, ease: 0.017, collar: 0.008, vee: 0, cuff: 0.042 };
const CUTS = {
  tee: SHORT,
  breton: { sleeve: 0.74, cuff: 0.041, neck: 0.018 },
  tank: { ease: 0.007, hang: 0.3, neck: 0.018, scoop: 0.04, strap: 0.05 },
  shirt: { ...SHIRT, ...LONG, band: 0.055 },
  rolledShirt: { ...SHIRT, sleeve: 0.68, cuff: 0.047, band: 0.045 },
  campShirt: { ...SHIRT, sleeve: 0.36, cuff: 0.06, vee: 0.085, hang: 1, hem: 0.015 },
  blouse: { ...LONG, sleeve: 0.9, cuff: 0.052, gather: 0.03, band: 0.03, neck: 0.008, vee: 0.085 },
  knit: { ...LONG, ease: 0.013, cuff: 0.045, gather: 0.033, band: 0.05, neck: -0.004, collar: 0.002 },
  turtleneck: { ...LONG, ease: 0.007, hang: 0.45, band: 0.04, neck: -0.048, collar: 0.004 },
  hoodie: {
    ...LONG,
    ease: 0.015,
    hang: 1,
    cuff: 0.05,
    gather: 0.033,
    band: 0.05,
    neck: -0.018,
    collar: 0.016,
    vee: 0.02,
  },
  sportsTop: { ...FITTED, ease: 0.005, neck: 0.016, scoop: 0.025, strap: 0.04 },
  swimsuit: { ...FITTED, neck: 0.026, scoop: 0.035, strap: 0.032, hasLegs: true },
  bodice: { ...FITTED, neck: 0.03, scoop: 0.035, strap: 0.036 },
  blazer: { ...JACKET, hang: 0.6, hem: -0.015, gap: 0.035 },
  denimJacket: { ...JACKET, hem: 0.06, gap: 0.055, band: 0.04 },
};

/** Each edge of a top as a field that is positive on the cloth's side. */
function edgesOf(size, cut, hemY) {
  const { neck, throat, armpit, arm, crotch, waist } = size;
  const behind = (z) => Math.max(0, neck.z + 0.025 - z) * 2;
  const strapEdge = 0.066 + cut.neck + cut.strap;
  return {
    neckline(x, y, z) {
      const dip = cut.scoop * smoothstep(neck.z, neck.z + 0.09, z);
      const round = size.belowNeck(x, y, z) - cut.neck - dip;
      if (!cut.vee) return round;
      return Math.min(round, x * 0.86 - (y - throat + cut.vee) * 0.46 + behind(z));
    },
    cuff(x, y, z) {
      const past = size.pastArmhole(x, y);
      if (cut.sleeve) return Math.max(-past, cut.sleeve * arm.length - arm.along(x, y, z));
      const across = Math.max(0, armpit.x + 0.02 - x) / (armpit.x + 0.02 - strapEdge);
      const down = Math.max(0, armpit.y + 0.075 - y) / 0.11;
      return Math.min(-past, (Math.hypot(across, down) - 1) * 0.08);
    },
    hem(x, y) {
      if (cut.hasLegs) return y - (crotch - 0.035 + x * 0.42);
      return size.pastArmhole(x, y) > 0 && y > crotch ? 1 : y - hemY;
    },
    front(x, y, z) {
      if (!cut.gap) return 1;
      const flare =
        0.022 * smoothstep(waist.y + 0.05, throat - 0.04, y) + Math.max(0, waist.y - 0.05 - y) ** 2 * 2.5;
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
export function top(size, choice, tuckedAt) {
  const cut = { ...TOP, ...CUTS[choice.kind] };
  const hemY = tuckedAt ? tuckedAt - 0.03 : size.hip.y + cut.hem;
  const edges = edgesOf(size, cut, hemY);
  const { neckline, cuff, hem, front } = edges;
  const free = (y) => (tuckedAt ? smoothstep(tuckedAt - 0.005, tuckedAt + 0.06, y) : 1);
  const drawnIn = (y) => (cut.gather ? smoothstep(hemY + 0.03, hemY + 0.1, y) : 1);
  const overShoulder = cut.gap ? 0.009 : 0.004;
  return {
    garment: "top",
    color: choice.color,
    overlap: cut.strap ? 0.004 : undefined,
    covers: (x, y, z) => Math.min(neckline(x, y, z), cuff(x, y, z), hem(x, y), front(x, y, z)),
    hang: (y) =>
      cut.hang *
      (size.isWoman ? 0.7 : 1) *
      (tuckedAt ? smoothstep(tuckedAt, tuckedAt + 0.16, y) : drawnIn(y)),
    ease(x, y, z) {
      const collar = cut.collar * smoothstep(0.035, 0.005, size.belowNeck(x, y, z));
      if (size.pastArmhole(x, y) > 0)
        return overShoulder + (cut.ease - overShoulder) * 0.4 * smoothstep(0, 0.1, size.arm.along(x, y, z));
      const overWaistband =
        cut.hasLegs || tuckedAt ? 0 : 0.013 * smoothstep(size.waist.y + 0.1, size.waist.y, y);
      const slack = (cut.ease - overShoulder) * smoothstep(size.shoulder.y, size.armpit.y - 0.06, y);
      return Math.max(overWaistband, (overShoulder + slack) * free(y)) + collar;
    },
    tube: cut.sleeve ? sleeveOf(size, cut) : undefined,
    paint: paintTop(size, choice, { ...cut, hemY, tuckedAt, edges }),
  };
}
