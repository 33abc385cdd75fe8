// Paints the skin: one flat colour, with the face drawn on it from the front.
import { mix, smoothstep } from "../../draw/color.js";
import { airbrush, arch, fill, stroke } from "./brush.js";
import { EXPRESSIONS } from "./expressions.js";
import { browPainter, eyePainter } from "./eyes.js";
import { hairline } from "./hair/scalp.js";
import { mouthPainter } from "./mouth.js";
import { jawline } from "./sculpt.js";
import { bearingOf, scatter, through } from "./space.js";
import { tonesOf } from "./tones.js";

const EYE_SIZE = 1.08;

function nosePainter({ face: { noseWidth } }, tones) {
  return (under, x, y, px) => {
    const t = x / noseWidth;
    let color = mix(under, tones.blush, airbrush(x, y, 15, 12) * 0.35);
    color = mix(color, tones.light, airbrush(x, y - 9, 4.5, 18) * 0.6);
    color = mix(color, tones.shade, airbrush(x - 9.5 + y * 0.06, y - 10, 5.5, 20) * 0.36);
    const base = -9.2 + 3.4 * t * t;
    color = stroke(color, tones.shade, y - base - 0.6, 4.4 * arch(t), px, 0.75);
    const nostril = (t - 0.56) / 0.32;
    color = stroke(color, tones.line, y + 7.6 - arch(nostril), Math.max(1.7, px) * arch(nostril), px, 0.9);
    const wing = arch((y + 3.4) / 4.6);
    return stroke(color, tones.line, x - noseWidth + 1 - 2 * wing, 0.9 * wing, px, 0.55);
  };
}

function beardPainter({ face: { beard }, hair }, head) {
  const { mouth, nose } = head;
  const { density, color = hair.color } = beard;
  const upperEdge = through([
    [0, nose - 14],
    [14, nose - 14],
    [26, mouth + 13],
    [35, mouth + 7],
    [46, mouth + 13],
    [58, mouth + 29],
    [66, -8],
    [70, 10],
  ]);
  const feather = density < 0.6 ? 6 : 1.2;
  return (under, x, y, z, px) => {
    const reach = z + 54 + Math.min(0, y + 50) * 0.12;
    const inside = Math.min(upperEdge(x) - y, y - jawline(head, z) + 9, reach);
    const bearded = fill(under, color, inside, Math.max(px, feather), density);
    // The beard thins around the lips, which keeps a smile readable.
    return mix(bearded, under, Math.min(0.8, airbrush(x, y - mouth + 4, 31, 16) * 1.5));
  };
}

function freckle(color, tone, x, y, px) {
  const seed = Math.floor(x / 5) * 17 + Math.floor(y / 5);
  const across = x - Math.floor(x / 5) * 5 - 1 - scatter(seed) * 3;
  const up = y - Math.floor(y / 5) * 5 - 1 - scatter(seed + 0.5) * 3;
  const strength = Math.sqrt(airbrush(x, y + 21, 58, 13));
  return fill(color, tone, 0.7 - Math.sqrt(across * across + up * up), px, strength);
}

function facePainter({ person, head }, tones, { expression: name, gaze, view = gaze }) {
  const expression = EXPRESSIONS[name];
  if (!expression) throw new Error(`no expression is named "${name}"`);
  // Eyes that look far below the lens are drawn as lowered lashes, since a slit of white reads as scheming.
  const isDowncast = gaze.y < 0 && view.y - gaze.y > 0.5 && expression.open.every(Boolean);
  const lids = isDowncast ? { ...expression, open: [0, 0], cheer: 0 } : expression;
  const eyes = [0, 1].map((side) => eyePainter(person, tones, lids, gaze, side));
  const brows = [0, 1].map((side) => browPainter(person, tones, expression, side));
  const nose = nosePainter(person, tones);
  // Seen from above, the curve of a face lifts its outer corners into a sly look, so they are drawn lower.
  const fromAbove = Math.min(0.65, Math.max(0, view.y));
  // Eyes and lips are drawn taller too, since foreshortening would narrow them to slits.
  const stretch = 1 + fromAbove * (0.3 + fromAbove * 0.9);
  const mouth = mouthPainter(person, tones, expression);
  const smileLines = (person.age > 0 ? 0.3 : 0) + Math.max(0, expression.cheer - 0.4) * 0.5;
  return (under, x, y, px) => {
    const across = Math.abs(x);
    const side = x > 0 ? 0 : 1;
    let color = mix(under, tones.blush, airbrush(across - 42, y + 29, 28, 20) * person.face.blush);
    if (person.face.hasFreckles && px < 0.9 && y < -8 && y > -34)
      color = freckle(color, tones.shade, x, y, px);
    const level = y + fromAbove * (x * x - 900) * 0.008;
    const eyeLevel = (level + fromAbove * 3) / (EYE_SIZE * stretch);
    if (eyeLevel > -12 && eyeLevel < 17.5) color = eyes[side](color, across, eyeLevel, px);
    if (level > 8) return brows[side](color, across, level - fromAbove * 9, px);
    if (across < 20 && y > head.nose - 13) color = nose(color, across, y - head.nose, px);
    const fold = (y - head.mouth - 11) / 11;
    const foldX = Math.max(23, expression.width) + 2.5 - 4.5 * fold - 2 * fold * fold;
    color = stroke(color, tones.line, across - foldX, 0.9 * arch(fold), px, smileLines);
    const lipLevel = (y - head.mouth + fromAbove * (x * x - 250) * 0.012) / stretch;
    return Math.abs(lipLevel + 6) < 22 ? mouth(color, x, lipLevel, px) : color;
  };
}

/** The whole skin's paint. `look.gaze` and `look.view`, toward the lens, are unit vectors in the head's rest space. */
export function paintSkin(body, look) {
  const { person, head } = body;
  const { skin, hair } = person;
  const tones = tonesOf(person);
  const face = facePainter(body, tones, look);
  const beard = person.face.beard && beardPainter(person, head);
  const hairEdge = hairline(person);
  const scale = 1 / head.unit;
  const lowest = head.origin.y + (head.chin - 34) * head.unit;

  return (restX, restY, restZ, pixelSize) => {
    if (restY < lowest) return skin;
    const x = restX * scale;
    const y = (restY - head.origin.y) * scale;
    const z = (restZ - head.origin.z) * scale;
    const px = pixelSize * scale;
    const across = Math.abs(x);
    const underJaw = jawline(head, z) - y;
    let color = fill(
      skin,
      tones.shade,
      underJaw,
      px,
      0.6 * smoothstep(30, 4, underJaw) * smoothstep(-84, -56, z),
    );
    if (beard && z > -60) color = beard(color, across, y, z, px);
    if (z > -35 && y < 46) color = face(color, x, y, px);
    const density = hair.isFaded ? 0.25 + 0.75 * smoothstep(-15, 50, y) : 1;
    return fill(color, hair.color, y - hairEdge(bearingOf(across, z)), px, density);
  };
}
