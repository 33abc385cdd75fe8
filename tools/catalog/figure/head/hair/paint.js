import { darken, mix } from "../../../draw/color.js";
import { arch, fill, stroke } from "../brush.js";
import { scatter } from "../space.js";

const SHEEN_HEIGHT = 76;

/** Flat colour, a line down each lock's edge, a finer strand inside it, and a broken band of sheen. */
export function strandPaint({ color, sheen }) {
  const line = darken(color, 0.5);
  return (place, along, height, pixelSize) => {
    const seed = Math.floor(place);
    const across = place - seed;
    const chance = scatter(seed);
    const px = pixelSize * 36;
    let tone = mix(color, sheen, chance * 0.2);
    const flick = arch(((across * 3) % 1) * 2 - 1) * (5 + 9 * scatter(Math.floor(place * 3)));
    const band = height > 0 ? SHEEN_HEIGHT : -95;
    const reach = flick * (height > 0 ? 1 : 2.2) - Math.abs(height - band - (chance - 0.5) * 9);
    tone = fill(tone, sheen, reach, pixelSize * 2000, height > 0 ? 0.5 : 0.25);
    tone = stroke(
      tone,
      line,
      Math.abs(across - 0.5) - 0.3,
      0.05 * arch((along - 0.3 - chance * 0.5) / 0.5),
      px,
      0.7,
    );
    return stroke(
      tone,
      sheen,
      across - 0.4 - chance * 0.2,
      0.04 * arch((along - 0.8 + chance * 0.4) / 0.3),
      px,
      0.7,
    );
  };
}

/** A crescent of light on each tuft, stronger toward the top of the head. */
export function curlPaint({ color, sheen }) {
  return (x, y, height, pixelSize) => {
    const offset = Math.sqrt(x * x + y * y) - 0.5;
    return stroke(color, sheen, offset, 0.13 * (y * 2 + 0.35), pixelSize * 65, 0.5 + height * 0.3);
  };
}
