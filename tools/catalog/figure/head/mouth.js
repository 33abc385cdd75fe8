import { darken, lighten, mix, smoothstep } from "../../draw/color.js";
import { arch, fill, stroke } from "./brush.js";

const TEETH = 0xfff8ee;
const TEETH_SHADE = 0xc4a09c;
const THROAT = 0x481824;
const TONGUE = 0xd9666a;

/** An expression as this face makes it: everyone's smile has its own width, depth and slant. */
export function withOwnSmile(expression, { smile }) {
  const { width = 1, curl = 1, gap = 1, skew = 0 } = smile;
  return {
    ...expression,
    width: expression.width * width,
    curl: expression.curl * curl,
    gap: expression.gap * gap,
    teeth: expression.teeth * gap,
    skew: expression.skew || (skew * expression.curl) / 5,
  };
}

/** The upper teeth curve away into dark corners, over the tongue if the jaw drops enough. */
function openingPainter({ width, gap, teeth }, level) {
  return (x, y, top, px) => {
    const t = Math.abs(x) / width;
    const tongue = level - gap + (gap - teeth) * 0.62 * arch(t / 0.58) - y;
    const behind = gap - teeth > 4.5 ? fill(THROAT, TONGUE, tongue, px) : THROAT;
    const detail = smoothstep(1.1, 0.5, px);
    const aboveEdge = y - top + teeth * (1 - 0.56 * t * t);
    let enamel = mix(TEETH, TEETH_SHADE, smoothstep(0.35, 0.9, t) * 0.85);
    enamel = fill(enamel, TEETH_SHADE, y - top + 1.5, px, 0.45 * detail);
    return fill(behind, enamel, Math.min(aboveEdge, (0.88 - t) * width - (top - y) * 0.35), px);
  };
}

/** Paints the lips and what shows between them, with y measured from the line where they rest. */
export function mouthPainter({ face }, tones, expression) {
  const { width, curl, skew, gap, purse } = expression;
  const fullness = face.lipFullness * (1 - Math.min(gap, 10) * 0.026 + purse * 0.25);
  const upperLip = darken(tones.lip, 0.18);
  const gloss = lighten(tones.lip, 0.45);
  const parting = darken(tones.lip, 0.8);
  const level = gap * 0.36 - curl * 0.3 + 0.6;
  const opening = openingPainter(expression, level);

  return (under, x, y, px) => {
    const t = x / width;
    if (t * t > 1.5) return under;
    const bow = arch(t);
    // A small, distant smile needs a deeper curve to read as one.
    const seam =
      level +
      curl * (1 + 0.3 * smoothstep(0.6, 1.6, px)) * t * t * (0.75 + 0.25 * t * t) +
      skew * t * (1 + 0.4 * t * Math.sign(skew));
    const top = seam + gap * 0.08 * Math.sqrt(bow) - 0.6 * arch(x / 7) ** 2;
    const bottom = gap > 0 ? seam - gap * 0.92 * bow ** 0.66 : top;
    const upperEdge = top + fullness * (5.8 * bow ** (1.1 - purse * 0.5) - 0.8 * arch(x / 4.5) ** 2);
    const lowerEdge =
      bottom - fullness * 8.2 * (gap > 0 ? bow ** 0.7 : arch(t * 1.06) ** (0.95 - purse * 0.4));
    let color = stroke(under, tones.shade, y - lowerEdge + 1.3, 3.6 * arch(x / 12), px, 0.85);
    if (bow > 0) {
      const shine = 2 * fullness * arch((x - 2) / 7);
      const lip =
        y > top ? upperLip : stroke(tones.lip, gloss, y - bottom + fullness * 3.2, shine, px, face.gloss);
      color = fill(color, lip, Math.min(upperEdge - y, y - lowerEdge), px);
      const inside = Math.min(top - y, y - bottom);
      if (gap > 0 && inside > -px) color = fill(color, opening(x, y, top, px), inside, px);
      if (gap > 0) color = stroke(color, parting, y - bottom, 0.7, px, 0.8);
      color = stroke(
        color,
        parting,
        y - top,
        gap > 0 ? Math.max(1.1, px * 0.9) : Math.max(1.5, px * 1.7),
        px,
      );
    }
    if (purse > 0) return fill(color, THROAT, (1 - (x / 3) ** 2 - ((y - top) / 1.5) ** 2) * 0.8, px);
    const tuck = Math.abs(x) - width - 0.2 + (y - seam) * 0.7;
    return stroke(color, parting, tuck, 1.4 * arch((y - seam) / (1 + curl * 0.32)), px, 0.75);
  };
}
