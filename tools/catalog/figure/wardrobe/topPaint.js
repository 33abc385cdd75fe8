// Paints a top: its print, collar, bands, fastenings, pockets and folds.
import { darken, lighten, region, smoothstep } from "../../draw/color.js";
import { COLLARS } from "./collars.js";
import { onButton, onLine, patch, ribbed, seamed, wrapped } from "./marks.js";
import { BRASS, COLORS } from "./palette.js";
import { printOf } from "./prints.js";
import { sleeveFolds, trunkFolds } from "./topFolds.js";

function placket({ side, y, pixel }, color) {
  if (Math.abs(side) > 0.014) return 0;
  if (y < -0.08 && onButton(side, wrapped(y, 0.078) - 0.055, 0.0048)) return region(COLORS.chalk, 5);
  return onLine(Math.abs(side) - 0.012, pixel) ? seamed(color) : 0;
}

const chestPocket = patch([
  [0.058, -0.185],
  [0.093, -0.198],
  [0.128, -0.185],
  [0.128, -0.115],
  [0.058, -0.115],
]);
const pocketFlap = patch([
  [0.085, -0.135],
  [0.117, -0.15],
  [0.149, -0.135],
  [0.149, -0.11],
  [0.085, -0.11],
]);
const pouch = patch([
  [-1, 0.06],
  [0.115, 0.06],
  [0.115, 0.1],
  [0.075, 0.19],
  [-1, 0.19],
]);

// Details on the front of the body. Each returns a colour, or 0 to leave the cloth plain.
const FRONTS = {
  shirt: (at, color) =>
    placket(at, color) || (at.side > 0 && onLine(chestPocket(at.x, at.y), at.pixel) ? seamed(color) : 0),
  blouse: ({ x, y, pixel }, color) => {
    if (y < -0.09 && onButton(x, wrapped(y, 0.05) - 0.025, 0.0042)) return region(COLORS.chalk, 5);
    return onLine(x, pixel) ? seamed(color) : 0;
  },
  pouch: ({ x, aboveHem }, color) => (pouch(x, aboveHem) > 0 ? region(color, 5) : 0),
  blazer({ x, y, side, aboveHem, fromOpening }, color) {
    if (
      side < 0 &&
      onButton(fromOpening - 0.014, wrapped(aboveHem, 0.07) - 0.035, 0.007) &&
      aboveHem > 0.08 &&
      aboveHem < 0.21
    )
      return region(darken(color, 0.5), 5);
    const isFlap = x > 0.09 && x < 0.17 && Math.abs(aboveHem - 0.115) < 0.015;
    const isWelt = side > 0.105 && side < 0.155 && Math.abs(y + 0.155 - (x - 0.1) * 0.12) < 0.006;
    return isFlap || isWelt ? region(color, 5) : 0;
  },
  trucker({ x, y, side, pixel, fromOpening }, color) {
    const isStud = side < 0 && y < -0.05 && onButton(fromOpening - 0.011, wrapped(y, 0.08) - 0.04, 0.0055);
    if (isStud || onButton(x - 0.117, y + 0.134, 0.005)) return BRASS;
    if (pocketFlap(x, y) > 0) return region(color, 5);
    const isPanel = y < -0.14 && onLine(Math.abs(x - 0.122 - y * 0.04) - 0.024 - y * 0.04, pixel);
    return isPanel || onLine(y + 0.1, pixel) || onLine(fromOpening - 0.023, pixel) ? lighten(color, 0.4) : 0;
  },
};

function sleevePaint({ arm }, choice, cut, print, creased) {
  const end = cut.sleeve * arm.length;
  return (x, y, z, pixel) => {
    const along = arm.along(x, y, z);
    const over = arm.beside(x, y, z);
    const ahead = arm.inward(x, y, z);
    const across = Math.atan2(ahead, over) * 0.048;
    if (end - along < cut.band) {
      if (cut.isRibbed) return ribbed(choice.color, across, pixel);
      return cut.isRolled
        ? region(lighten(choice.color, 0.25), end - along + over * 0.15 < 0.014 ? 2 : 1)
        : region(choice.color, 1);
    }
    // A region of its own inks the armhole, and parts the sleeve from the body wherever they touch.
    const color = region(choice.print === "band" ? choice.color : print(across, -along, pixel), 6);
    if (!cut.band && onLine(end - along - 0.016, pixel)) return darken(color, 0.2);
    return creased(color, Math.abs(Math.atan2(over, ahead)) * 0.048, along, pixel);
  };
}

export function paintTop(size, choice, cut, posture) {
  const { neck, throat, waist, armpit } = size;
  const { edges, hemY } = cut;
  const print = printOf(choice, armpit.y + 0.02);
  const sleeve = sleevePaint(size, choice, cut, print, sleeveFolds(size, cut, posture));
  const collar = COLLARS[cut.collar](choice);
  const front = FRONTS[cut.front];
  const creased = trunkFolds(size, cut, posture);
  const hasHemBand = !cut.tuckedAt && (cut.isRibbed || cut.front === "trucker");
  // One record is reused for every pixel.
  const at = {
    x: 0,
    y: 0,
    z: 0,
    side: 0,
    pixel: 0,
    depth: 0,
    edge: 0,
    behind: 0,
    aboveHem: 0,
    fromOpening: 0,
    isFront: true,
  };
  return (side, y, z, pixel) => {
    const x = Math.abs(side);
    if (cut.sleeve && size.pastArmhole(x, y) > 0) return sleeve(x, y, z, pixel);
    at.x = x;
    at.y = y - throat;
    at.z = z;
    at.side = side;
    at.pixel = pixel;
    at.depth = size.belowNeck(x, y, z);
    at.edge = cut.sleeve
      ? edges.neckline(x, y, z)
      : Math.min(edges.neckline(x, y, z), edges.cuff(x, y, z), edges.hem(x, y));
    at.behind = size.behindNeck(z);
    at.aboveHem = y - hemY;
    at.fromOpening = edges.front(x, y, z);
    at.isFront = z > neck.z + 0.005;
    const trim = collar(at) || (at.isFront && front?.(at, choice.color));
    if (trim) return trim;
    // Seen from the front the pattern runs with x; round the flanks it runs with z.
    const depth = z - waist.z;
    const across =
      side +
      Math.sign(side) *
        Math.max(0, 0.04 - Math.abs(depth) * 0.6) *
        smoothstep(0.07, 0.15, x) *
        smoothstep(armpit.y + 0.05, armpit.y - 0.03, y);
    if (hasHemBand && at.aboveHem < 0.042)
      return cut.isRibbed ? ribbed(choice.color, across, pixel) : region(choice.color, 1);
    const around = Math.atan2(x, Math.abs(depth) * 1.4) * armpit.x * 0.92;
    const color = creased(print(across, y, pixel), around, y, pixel);
    return y < armpit.y && onLine(depth, pixel) ? darken(color, 0.2) : color;
  };
}
