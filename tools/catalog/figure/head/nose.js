import { mix, smoothstep } from "../../draw/color.js";
import { airbrush, arch, fill, stroke } from "./brush.js";

/**
 * Paints the nose, with y measured from its tip. As in a drawing, it depends on the view:
 * the side away from the lens gets a line, and the side toward it a flat shadow.
 */
export function nosePainter({ face: { noseWidth, noseBridge } }, tones, view) {
  const nearSide = view.x > 0.02 ? 1 : -1;
  const turn = Math.abs(view.x);
  const turned = smoothstep(0.05, 0.55, turn);
  // In profile the nose has an outline of its own.
  const ridgeStrength = (noseBridge * 0.6 + turned * (0.9 - noseBridge * 0.6)) * smoothstep(0.85, 0.65, turn);
  const tip = noseWidth * 0.52;

  function planes(under, near, y, px) {
    const ridge = 3.6 + (tip - 3.6) * smoothstep(20, 0, y) + 7 * smoothstep(26, 50, y);
    const flank = 6.5 * arch((y - 17) / 26) * (1 - y / 70);
    let color = mix(under, tones.blush, airbrush(near, y, 15, 12) * 0.4);
    color = stroke(
      color,
      tones.shade,
      near - ridge - flank / 2,
      flank,
      Math.max(px, 1.4),
      0.3 + noseBridge * 0.25,
    );
    color = stroke(color, tones.light, near + 0.6, 3 * arch((y - 16) / 12), Math.max(px, 1.4), 0.55);
    color = fill(
      color,
      tones.light,
      2.4 - Math.sqrt(((near + 0.8) * 0.8) ** 2 + (y - 1) ** 2),
      Math.max(px, 1.2),
      0.85,
    );
    const weight = Math.max(1.1, px * 0.9) * (1 + turned * 1.3) * arch((y - 13 - turned * 3) / 16);
    return stroke(
      color,
      tones.line,
      near + ridge + 1.6 + turned * (2.5 * smoothstep(18, 2, y) - 0.6),
      weight,
      px,
      ridgeStrength,
    );
  }

  return (under, x, y, px) => {
    let color = planes(under, x * nearSide, y, px);
    if (y > 5) return color;
    const across = Math.abs(x);
    const t = across / noseWidth;
    const pen = Math.max(1.15, px * 1.05);
    color = stroke(color, tones.shade, y + 7.6 - 2.6 * t * t, 6.4 * arch(t / 1.05), px, 0.8);
    const nostril = arch((t - 0.52) / 0.3);
    const base = -8.8 + 2.4 * smoothstep(0, 0.55, t) - 0.9 * smoothstep(0.55, 0.9, t);
    color = stroke(color, tones.line, y - base, pen * (0.7 * arch(t / 0.6) + 1.7 * nostril), px, 0.95);
    const wing = arch((y + 2.6) / 5.4);
    return stroke(
      color,
      tones.line,
      across - noseWidth + 2.2 - 3.2 * wing,
      pen * 1.1 * Math.sqrt(wing),
      px,
      0.8,
    );
  };
}
