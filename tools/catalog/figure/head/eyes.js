import { MathUtils } from "three";
import { darken, lighten, mix, smoothstep } from "../../draw/color.js";
import { airbrush, arch, fill, LINE, stroke } from "./brush.js";

const CENTRE = 31.5;
const HALF_WIDTH = 14.8;
const IRIS = 7;
const WHITE = 0xfdf6ee;

/** Paints one eye, with x measured outward from the nose. `side` is 0 for the left eye and 1 for the right. */
export function eyePainter({ face, age = 0 }, tones, expression, gaze, side) {
  const { lashes, eyeHeight, eyeTilt, hasCrease, iris } = face;
  const outward = side === 0 ? 1 : -1;
  const isShut = expression.open[side] === 0;
  const { cheer } = expression;
  const lookUp = MathUtils.clamp(gaze.y, -0.7, 0.45);
  const rise = eyeHeight * expression.open[side] * (1 + lookUp * (lookUp < 0 ? 1.05 : 0.5));
  const drop = 4.3 - cheer * 2.9 - Math.min(0, lookUp) * 1.5;
  const irisX = MathUtils.clamp(gaze.x * 9.5, -6, 6) * outward - 0.5;
  const irisY = 1.6 + lookUp * (lookUp < 0 ? 5.5 : 0.8);
  const shutRise = cheer > 0.5 ? 4.8 : -4.2;
  const irisLight = lighten(iris, 0.14);
  const irisDark = darken(iris, 0.62);
  const wing = 1.06 + lashes * 0.24;

  function eyeball(x, y, underLid, px) {
    const radius = Math.sqrt((x - irisX) ** 2 + (y - irisY) ** 2);
    let color = fill(mix(WHITE, tones.shade, underLid < 1.6 ? 0.4 : 0.06), irisDark, IRIS - radius, px);
    color = fill(color, irisLight, IRIS - 0.9 - radius, px, smoothstep(3, -4, y - irisY));
    color = fill(color, LINE, 3 - radius, px);
    const glint = Math.sqrt(
      ((x - irisX) * outward - 2.3) ** 2 + (y - Math.min(irisY + 1.6, rise - 2.2)) ** 2,
    );
    return fill(color, 0xffffff, 1.3 - glint, px);
  }

  return (under, across, y, px) => {
    const x = across - CENTRE;
    const t = x / HALF_WIDTH;
    if (t < -1.3 || t > 1.8) return under;
    const base = eyeTilt * t - 0.4;
    const bow = arch(t);
    const lid = base + (isShut ? shutRise * bow : rise * bow ** 0.8 * (1 - 0.14 * t));
    let color = mix(under, tones.lid, airbrush(x - 2, y - 5, 20, 11) * (0.4 + lashes * 0.3));
    if (!isShut) {
      const lower = base - drop * bow * (1 + 0.25 * t);
      const inside = Math.min(lid - y, y - lower);
      if (bow > 0 && inside > -px) color = fill(color, eyeball(x, y, lid - y, px), inside, px);
      color = stroke(color, tones.line, y - lower + 0.3, 0.9 * arch((t - 0.3) / 0.8), px, 0.75);
      const crease = base + 2 + (eyeHeight * 0.6 + rise * 0.4 + 2.2) * arch(t / 1.15);
      if (hasCrease) color = stroke(color, tones.line, y - crease, 0.75 * arch((t - 0.05) / 0.95), px, 0.55);
    }
    if (age > 0 && t > 0) {
      const width = 0.7 * arch((t - 1.45) / 0.25);
      color = stroke(color, tones.line, Math.abs(y + 1.5) - (t - 0.9) * 4.5, width, px, 0.5);
    }
    if (age > 0 || cheer > 0.6)
      color = stroke(color, tones.line, y + 5.5 + 2.5 * bow, 0.7 * arch((t - 0.2) / 0.65), px, 0.35);
    const boldness = Math.max((isShut ? 2.4 : 1.9) + lashes * 1.1, px * 1.7);
    const width = boldness * (t < 0.7 ? 0.25 + 0.75 * smoothstep(-1.15, 0.3, t) : (wing - t) / (wing - 0.7));
    const flick = t > 0.8 ? lashes * (t - 0.8) * 3 : 0;
    const top = lid + width + flick + (t > 0.6 && !isShut ? lashes * 1.6 * arch((t - 1) / 0.4) : 0);
    const bottom = lid + (t > 1 ? flick * smoothstep(1, wing, t) : 0) - 0.3;
    return t < -1.04 || t > wing ? color : stroke(color, LINE, y - (top + bottom) / 2, top - bottom, px);
  };
}

export function browPainter({ face }, tones, expression, side) {
  const { browWeight, browArch } = face;
  const level = 16.5 + expression.brow[side];
  return (under, x, y, px) => {
    const t = (x - 12.5) / 40;
    if (t < 0 || t > 1) return under;
    const curve = 1 - (t < 0.6 ? ((0.6 - t) / 0.6) ** 2 : 1.25 * ((t - 0.6) / 0.4) ** 2);
    const middle = level + browArch * curve + expression.slant * (1 - t * 1.6);
    const width = (browWeight + px * 0.4) * Math.sqrt(Math.min(1, t * 14)) * (1 - 0.92 * t ** 3);
    return stroke(under, tones.brow, y - middle, width, px, 0.72 + 0.28 * smoothstep(0, 0.25, t));
  };
}
