// Strokes for painting in head space. `px` is the size of a pixel there.
import { mix } from "../../draw/color.js";

export const LINE = 0x24121a;

/** Lays a colour where `inside`, a distance from the shape's edge, is positive. */
export const fill = (under, color, inside, px, strength = 1) =>
  mix(under, color, Math.min(1, inside / (px * 0.6) + 0.5) * strength);

/** Lays a line of a width that may taper to nothing, at `offset` from its middle. */
export const stroke = (under, color, offset, width, px, strength = 1) =>
  width <= 0
    ? under
    : fill(under, color, width / 2 - Math.abs(offset), px, strength * Math.min(1, (width * 2) / px));

/** 1 in the middle of a span from -1 to 1, falling to 0 at its ends. */
export const arch = (t) => (t * t < 1 ? 1 - t * t : 0);

/** 1 at the centre of an oval, fading smoothly to 0 at its edge. */
export function airbrush(x, y, width, height) {
  const left = 1 - (x * x) / (width * width) - (y * y) / (height * height);
  return left > 0 ? left * left : 0;
}
