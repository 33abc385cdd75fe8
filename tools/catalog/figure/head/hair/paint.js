import { darken, mix, smoothstep } from "../../../draw/color.js";
import { arch, fill, stroke } from "../brush.js";
import { bearingOf, scatter } from "../space.js";
import { hairline } from "./scalp.js";

/** The length of one wave of hair, and so the distance from one highlight to the next. */
const WAVELENGTH = 136;

/**
 * Flat colour, with a tapered shadow between locks and leaves of light that line up into a band.
 * It is given the lock's number plus the place across it, the distance past the first highlight, and the height.
 */
export function strandPaint({ color, sheen, shadow = darken(color, 0.55) }) {
  return (place, along, height, pixelSize) => {
    const seed = Math.floor(place);
    const across = place - seed;
    const chance = scatter(seed);
    const px = pixelSize * 45;
    const wave = Math.round(along / WAVELENGTH);
    const fromShine = along - wave * WAVELENGTH;
    const staggered = fromShine + (chance - 0.5) * 12;
    const brightness = 0.7 + 0.3 * smoothstep(0, 50, height);
    let tone = mix(color, sheen, 0.22 * arch(fromShine / 42) ** 2 * brightness);
    tone = stroke(
      tone,
      sheen,
      across - 0.42,
      0.4 * arch(staggered / (15 + chance * 12)),
      px,
      0.5 * brightness,
    );
    tone = stroke(
      tone,
      sheen,
      across - 0.76,
      0.15 * arch((staggered - 5) / (24 - chance * 12)),
      px,
      0.5 * brightness,
    );
    const gap = Math.sin(along / 34 + chance * 6.3) * 0.07 + 0.07;
    return stroke(tone, shadow, across - 0.13, gap, px, 0.75);
  };
}

/** Two open turns of a coil on each tuft, which catch more light toward the top of the head. */
export function curlPaint({ color, sheen }) {
  return (x, y, height, pixelSize) => {
    const px = pixelSize * 80;
    const radius = Math.sqrt(x * x + y * y) - x * 0.12;
    const light = 0.24 + 0.3 * smoothstep(-0.3, 0.8, height);
    const outer = stroke(color, sheen, radius - 0.6, 0.15 * y + 0.04, px, light);
    return stroke(outer, sheen, radius - 0.32, 0.22 * y - 0.2 * x + 0.04, px, light);
  };
}

/** Lays the hair's colour on the skin above the hairline. A fade thins toward the ears and the nape. */
export function rootPainter(person) {
  const { color, isFaded } = person.hair;
  const edge = hairline(person);
  return (under, x, y, z, px) => {
    const above = y - edge(bearingOf(Math.abs(x), z));
    // Over the brow it stays under the hair, whose inked edge is the hairline.
    if (!isFaded) return fill(under, color, above - 5 * smoothstep(10, 40, y), px);
    const density = 0.3 + 0.7 * smoothstep(-22, 32, y + 30 * smoothstep(-80, -150, z));
    return fill(under, color, above, Math.max(px, 2 + 12 * smoothstep(-90, -130, z)), density);
  };
}
