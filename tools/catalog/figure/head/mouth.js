import { darken, lighten, mix, smoothstep } from "../../draw/color.js";
import { airbrush, arch, fill, stroke } from "./brush.js";

const TEETH = 0xfffaf2;
const THROAT = 0x54202a;
const TONGUE = 0xd9666a;

/** Paints the lips and what shows between them, with y measured from the line where they rest. */
export function mouthPainter({ face }, tones, { width, curl, skew, gap, teeth, purse }) {
  const fullness = face.lipFullness * (1 - Math.min(gap, 10) * 0.028 + purse * 0.25);
  const upperLip = darken(tones.lip, 0.12);
  const gloss = lighten(tones.lip, 0.45);
  const parting = darken(tones.lip, 0.68);
  const level = gap * 0.3 - curl * 0.3;

  function between(x, y, top, bottom, px) {
    const tongue = level - gap + (gap - teeth) * 0.55 * arch(x / (width * 0.55)) - y;
    const color = gap - teeth > 4 ? fill(THROAT, TONGUE, tongue, px) : THROAT;
    const white = Math.min(y - top + teeth * Math.sqrt(arch(x / (width * 0.9))) - 0.2, (y - bottom) * 2);
    return fill(color, TEETH, white, px);
  }

  return (under, x, y, px) => {
    const t = x / width;
    if (t * t > 1.5) return under;
    const bow = arch(t);
    // A small, distant smile needs a deeper curve to read as one.
    const seam =
      level +
      curl * (1 + 0.4 * smoothstep(0.6, 1.6, px)) * t * t +
      skew * t * (1 + 0.4 * t * Math.sign(skew));
    const top = gap > 0 ? seam + gap * 0.1 * Math.sqrt(bow) : seam - 0.7 * arch(x / 5);
    const bottom = gap > 0 ? seam - gap * 0.9 * bow ** 0.68 : top;
    const upperEdge = top + fullness * (5.6 * bow ** (1.1 - purse * 0.5) - 1.1 * arch(x / 4.5) ** 2);
    const lowerEdge = bottom - fullness * 8 * (gap > 0 ? bow ** 0.7 : arch(t * 1.04) ** (0.95 - purse * 0.4));
    let color = stroke(under, tones.shade, y - lowerEdge + 2.6, 2.2 * arch(x / 10), px, 0.6);
    if (bow > 0) {
      const shine = airbrush(x - 2, y - bottom + fullness * 3.4, 9, 2) * face.gloss;
      const lip = y > top ? upperLip : mix(tones.lip, gloss, shine);
      color = fill(color, lip, Math.min(upperEdge - y, y - lowerEdge), px);
      if (gap > 0) color = fill(color, between(x, y, top, bottom, px), Math.min(top - y, y - bottom), px);
      color = stroke(color, parting, y - top, Math.max(gap > 0 ? 0.7 : 1.1, px * (gap > 0 ? 0.5 : 1.3)), px);
    }
    if (purse > 0) return fill(color, THROAT, (1 - (x / 3) ** 2 - ((y - top) / 1.5) ** 2) * 0.8, px);
    const tuck = Math.abs(x) - width - 0.4 + (y - seam) * 0.7;
    return stroke(color, parting, tuck, 1.3 * arch((y - seam) / (1 + curl * 0.32)), px, 0.7);
  };
}
