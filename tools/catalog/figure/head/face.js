// Lays out the features, which are drawn on the head from the front.
import { mix, smoothstep } from "../../draw/color.js";
import { airbrush, arch, fill, stroke } from "./brush.js";
import { browPainter, eyePainter } from "./eyes.js";
import { mouthPainter } from "./mouth.js";
import { nosePainter } from "./nose.js";
import { scatter } from "./space.js";

const FRECKLE_SPACING = 6.5;

function freckle(color, tone, x, y, px) {
  const column = Math.floor(x / FRECKLE_SPACING);
  const row = Math.floor(y / FRECKLE_SPACING);
  const seed = column * 17 + row;
  const across = x - (column + 0.2 + scatter(seed) * 0.6) * FRECKLE_SPACING;
  const up = y - (row + 0.2 + scatter(seed + 0.5) * 0.6) * FRECKLE_SPACING;
  const radius = 0.55 + scatter(seed + 0.2) * 0.45;
  const strength = Math.sqrt(airbrush(x, y + 22, 54, 12));
  return fill(color, tone, radius - Math.sqrt(across * across + up * up), px, strength);
}

/** The light, blush and creases that lie under the features and any beard. */
export function complexionPainter({ person: { face, age = 0 }, head }, tones, { cheer, width, curl }) {
  const smileLines = Math.min(1, age * 1.2 + Math.max(0, cheer - 0.4) * 1.6);
  const corner = Math.max(23, width);
  const foldReach = corner + 4 - face.noseWidth - 4;
  return (under, x, y, px) => {
    const across = Math.abs(x);
    if (y > 0) {
      const brow = mix(under, tones.light, airbrush(x, y - 30, 52, 30) * tones.glow * 0.8);
      const furrow = Math.abs(y - 41 + x * x * 0.003) - 3.5;
      return age > 0 ? stroke(brow, tones.shade, furrow, 1.1 * arch(x / (62 - y * 0.9)), px, 0.7) : brow;
    }
    let color = mix(under, tones.light, airbrush(across - 34, y + 17, 28, 17) * tones.glow);
    color = mix(color, tones.blush, airbrush(across - 43, y + 31 - cheer * 4, 26, 19) * face.blush);
    if (face.hasFreckles && px < 1 && y < -10 && y > -34) color = freckle(color, tones.shade, x, y, px);
    const down = (head.nose - 2 - y) / (head.nose - 2 - head.mouth);
    if (down < 0 || down > 1.3) return color;
    const fold = across - face.noseWidth - 4 - foldReach * down * (2 - down);
    // A young face creases only beside the mouth.
    const depth = age > 0 ? arch(down * 2 - 1.05) : arch((down - 0.62) / 0.3);
    color = stroke(color, tones.shade, fold, 1.8 * depth, px, smileLines);
    if (!face.hasDimples || curl < 4) return color;
    const dimple = arch((y - head.mouth - 4) / 4);
    return stroke(color, tones.shade, across - corner - 7 - dimple, 1.8 * dimple, px, 0.7);
  };
}

export function featurePainter({ person, head }, tones, expression, { gaze, view = gaze }) {
  const { eyeSize, eyeSpacing } = person.face;
  // Eyes that look far below the lens are drawn as lowered lashes, since a slit of white reads as scheming.
  const isDowncast = gaze.y < 0 && view.y - gaze.y > 0.5 && expression.open.every(Boolean);
  const lids = isDowncast ? { ...expression, open: [0, 0], cheer: 0 } : expression;
  const eyes = [0, 1].map((side) => eyePainter(person, tones, lids, gaze, side));
  const brows = [0, 1].map((side) => browPainter(person, tones, expression, side));
  const nose = nosePainter(person, tones, view);
  const mouth = mouthPainter(person, tones, expression);
  // Seen from above, the curve of a face lifts its outer corners into a sly look, so they are drawn lower.
  const fromAbove = Math.min(0.65, Math.max(0, view.y));
  // Eyes and lips are drawn taller too, since foreshortening would narrow them to slits.
  const stretch = 1 + fromAbove * (0.2 + fromAbove * 0.7);
  // In profile the near eye and brow are drawn further round the head, where they can still be seen.
  const wraps = [view.x, -view.x].map((turn) => 1 + 0.1 * smoothstep(0.6, 0.95, turn));
  return (under, x, y, px) => {
    const side = x > 0 ? 0 : 1;
    const across = Math.abs(x) / wraps[side];
    const level = y + fromAbove * (x * x - 900) * 0.008;
    // Distant eyes are drawn larger, so that a thumbnail still shows where they look.
    const size = eyeSize * (1 + 0.09 * smoothstep(0.6, 1.5, px));
    const eyeLevel = (level + 1 + fromAbove * 3) / (size * stretch);
    let color = under;
    if (across < 22 && y > head.nose - 13 && y < 16) color = nose(color, x, y - head.nose, px);
    if (eyeLevel > -13 && eyeLevel < 16)
      color = eyes[side](color, (across - eyeSpacing) / size, eyeLevel, px / size);
    if (level > 8) return brows[side](color, across, level - fromAbove * 8, px);
    const lipLevel = (y - head.mouth + fromAbove * (x * x - 480) * 0.012) / stretch;
    return Math.abs(lipLevel + 6) < 22 ? mouth(color, x, lipLevel, px) : color;
  };
}
