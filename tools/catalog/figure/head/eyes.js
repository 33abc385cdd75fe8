import { MathUtils } from "three";
import { darken, lighten, mix, smoothstep } from "../../draw/color.js";
import { arch, fill, LINE, stroke } from "./brush.js";

const HALF_WIDTH = 14.4;
const IRIS = 7.3;
const WHITE = 0xfdf6ee;

/** Paints what shows between lids that part by `rise`. */
function eyeballPainter({ iris }, tones, { across, lookUp, rise, outward }) {
  const irisX = MathUtils.clamp(across * 9, -5.6, 5.6) * outward - 0.7;
  const irisY = 2.1 + lookUp * (lookUp < 0 ? 5.5 : 1.2);
  const irisLight = lighten(iris, 0.08);
  const irisDark = darken(iris, 0.72);
  const white = mix(WHITE, tones.shade, 0.05);
  const glintY = Math.min(irisY + 1.8, rise - 2.6);
  return (x, y, underLid, px) => {
    const radius = Math.sqrt((x - irisX) ** 2 + (y - irisY) ** 2);
    // From afar, a plain dark iris shows the gaze better than a detailed one.
    const detail = smoothstep(2, 0.9, px);
    let color = fill(white, tones.shade, 1.9 - underLid, px, 0.42 * detail);
    color = fill(color, irisDark, IRIS - radius, px);
    color = fill(color, irisLight, IRIS - 1 - radius, px, smoothstep(2.5, -4.5, y - irisY) * detail);
    color = fill(color, LINE, 3.5 - radius, px);
    const glint = Math.sqrt(((x - irisX) * outward - 2.6) ** 2 + (y - glintY) ** 2);
    return fill(color, 0xffffff, 1.45 - glint, px, 0.4 + 0.6 * detail);
  };
}

/** Paints one eye about its own middle, with x measured outward. `side` is 0 for the left eye and 1 for the right. */
export function eyePainter({ face, age = 0 }, tones, expression, gaze, side) {
  const { lashes, eyeHeight, eyeTilt, lidFold } = face;
  const { cheer } = expression;
  const isShut = expression.open[side] === 0;
  const lookUp = MathUtils.clamp(gaze.y, -0.7, 0.45);
  const rise = (eyeHeight - cheer * 0.7) * expression.open[side] * (1 + lookUp * (lookUp < 0 ? 0.9 : 0.35));
  const drop = 4.8 - cheer * 3.8 - Math.min(0, lookUp) * 1.5;
  const eyeball = eyeballPainter(face, tones, { across: gaze.x, lookUp, rise, outward: side === 0 ? 1 : -1 });
  const shutRise = cheer > 0.5 ? 4.8 : -4.2;
  const foldRise = (isShut ? 4.5 : eyeHeight * 0.5 + rise * 0.5) + lidFold * 0.7;
  const wing = 1.1 + lashes * 0.2;

  return (under, x, y, px) => {
    const t = x / HALF_WIDTH;
    if (t < -1.3 || t > 1.5) return under;
    const base = eyeTilt * t - 0.6;
    const bow = arch(t);
    const lid = base + (isShut ? shutRise * bow : rise * bow ** 0.72 * (1 - 0.12 * t));
    const fold = base + 1.6 + lashes + foldRise * arch(t / 1.2) ** 0.8;
    const lidShade = (0.3 + lashes * 0.3) * smoothstep(1.25, 0.8, Math.abs(t));
    let color = fill(under, tones.shade, Math.min(fold - y, y - lid), px, lidShade);
    if (!isShut) {
      const lower = base - drop * bow ** 0.9 * (1 + 0.2 * t);
      const inside = Math.min(lid - y, y - lower);
      if (bow > 0 && inside > -px) color = fill(color, eyeball(x, y, lid - y, px), inside, px);
      color = stroke(color, tones.line, y - lower + 0.3, 1.1 * arch((t - 0.35) / 0.72), px, 0.85);
      if (lidFold > 0) color = stroke(color, tones.line, y - fold, 0.8 * arch(t / 1.05), px, 0.6);
    }
    if (age > 0 && t > 1) {
      const crowsFeet = Math.abs(y + 2) - (t - 0.9) * 4.5;
      color = stroke(color, tones.line, crowsFeet, 0.8 * arch((t - 1.3) / 0.17), px, 0.55);
    }
    // The cheek pushing up under the eye is what makes a smile look meant.
    const cheek = y + 6.4 + (drop - 1) * arch((t - 0.1) / 1.1) - eyeTilt * t;
    color = stroke(
      color,
      tones.shade,
      cheek,
      1.2 * arch((t - 0.15) / 0.75),
      px,
      Math.min(1, cheer * 0.8 + age),
    );
    if (t < -1.04 || t > wing) return color;
    const boldness = Math.max((isShut ? 2.3 : 2) + lashes * 0.9, px * (isShut ? 2.5 : 2));
    const width = boldness * (t < 0.7 ? 0.3 + 0.7 * smoothstep(-1.15, 0.1, t) : (wing - t) / (wing - 0.7));
    const flick = t > 0.8 ? lashes * (t - 0.8) * 4 : 0;
    const top = lid + width + flick + (isShut ? 0 : lashes * 1.5 * smoothstep(0.35, 0, Math.abs(t - 1)));
    const bottom = lid + (t > 1 ? flick * smoothstep(1, wing, t) : 0) - 0.3;
    return stroke(color, LINE, y - (top + bottom) / 2, top - bottom, px);
  };
}

/** Paints one brow, with x measured outward from the nose. */
export function browPainter({ face }, tones, expression, side) {
  const { browWeight, browArch, browHeight, browPeak } = face;
  const level = browHeight + expression.brow[side];
  return (under, x, y, px) => {
    const t = (x - 11.5) / 42;
    if (t < 0 || t > 1) return under;
    const curve =
      1 - (t < browPeak ? (1 - t / browPeak) ** 1.7 : 1.3 * ((t - browPeak) / (1 - browPeak)) ** 1.8);
    const offset = y - level - browArch * curve - expression.slant * (1 - t * 1.6);
    const head = Math.sqrt(MathUtils.clamp(t * 14 - offset * 0.12, 0, 1));
    const width = (browWeight + px * 0.6) * head * (1 - 0.94 * t ** 3.4);
    return stroke(under, tones.brow, offset, width, px, 0.8 + 0.2 * smoothstep(0, 0.2, t));
  };
}
