// Paints trousers and shorts: waistband, belt, fly, pockets, seams, cuffs and folds.
import { darken, lighten, mix, region, smoothstep } from "../../draw/color.js";
import { LEG_RADIUS, legFolds } from "./legFolds.js";
import { onButton, onLine, patch, ribbed, seamed } from "./marks.js";
import { BRASS, COLORS } from "./palette.js";

const BAND = 0.034;
const backPocket = patch([
  [0.04, -0.15],
  [0.082, -0.168],
  [0.124, -0.145],
  [0.128, -0.066],
  [0.036, -0.074],
]);

function waistband({ color }, { waist }, side, down, ahead, pixel) {
  const isFront = ahead > 0;
  const x = Math.abs(side);
  if (waist === "elastic") return ribbed(color, x - Math.abs(ahead), pixel);
  if (waist === "plain") return region(color, 1);
  if (Math.abs(x - 0.07) < 0.005 || (!isFront && x < 0.005)) return region(color, 2);
  if (waist === "button") return isFront && onButton(x, down - BAND / 2, 0.006) ? BRASS : region(color, 1);
  if (down < 0.005) return color;
  const isBuckle = isFront && x < 0.02 && (x > 0.014 || Math.abs(down - 0.0195) > 0.0095);
  return region(isBuckle ? BRASS : COLORS.cocoa, 3);
}

/** Whether a point lies on the fly or a front pocket's mouth. `down` is measured from the top of the waistband. */
function onFrontSeam({ hip }, cut, side, down, rise, pixel) {
  const x = Math.abs(side);
  if (cut.waist !== "elastic") {
    const flyEnd = rise * 0.68;
    if (side > 0 && onLine(Math.hypot(side, Math.max(0, down - flyEnd + 0.026)) - 0.026, pixel)) return true;
  }
  const fromSide = hip.x * 0.93 - x;
  if (cut.pockets === "scooped") return onLine(Math.hypot(fromSide * 0.85, down - BAND) - 0.058, pixel);
  return down < 0.14 && onLine(fromSide - (0.14 - down) * 0.45, pixel);
}

export function paintBottom(size, choice, cut, posture) {
  const { leg, hip, knee, crotch, ankle } = size;
  const { topY, hemY } = cut;
  const { color } = choice;
  const line = seamed(color);
  const faded = lighten(color, 0.12);
  const creased = legFolds(size, cut, posture);
  const axis = ankle.clone();
  return (side, y, z, pixel) => {
    const x = Math.abs(side);
    const down = topY - y;
    leg.axisAt(leg.along(x, y, z), axis);
    const ahead = z - axis.z - (size.waist.z - axis.z) * smoothstep(crotch, hip.y, y);
    const across = x - axis.x;
    if (down < BAND) return waistband(choice, cut, side, down, ahead, pixel);
    if (y - hemY < cut.hemBand) {
      if (cut.gather) return ribbed(color, across, pixel);
      return region(cut.piped ? COLORS.cream : lighten(color, cut.pockets === "scooped" ? 0.36 : 0.06), 1);
    }
    if (cut.piped && across > 0 && Math.abs(ahead) < 0.007) return COLORS.cream;
    if (onLine(ahead, pixel) || (y > crotch && onLine(x, pixel))) return line;
    const around = Math.atan2(across, ahead) * LEG_RADIUS;
    if (!cut.knee) return creased(color, around, y, pixel);
    if (ahead < 0) {
      if (cut.waist !== "elastic" && y > crotch && backPocket(x, (size.isWoman ? 0.04 : 0) - down) > 0)
        return region(color, 4);
      return creased(color, around, y, pixel);
    }
    if (cut.waist === "elastic" && down < 0.095 && Math.abs(x - down * 0.2) < 0.0025) return COLORS.cream;
    if (y > crotch && onFrontSeam(size, cut, side, down, topY - crotch, pixel)) return line;
    if (cut.isPressed && y < hip.y + 0.03 && onLine(across, pixel)) return darken(color, 0.18);
    const wear =
      cut.pockets === "scooped"
        ? smoothstep(0.055, 0.01, Math.abs(across)) * smoothstep(0.34, 0.12, Math.abs(y - knee.y - 0.1))
        : 0;
    return creased(mix(color, faded, wear), around, y, pixel);
  };
}
