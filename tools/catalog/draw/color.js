// A paint is a 0xRRGGBB integer, or a function (x, y, z, pixelSize) of a mesh's own coordinates that returns one.

/** Added to a colour: the surface gives its own light (lamps, screens, lit windows). */
export const GLOW = 1 << 30;

/** Tags a colour with a region from 0 to 63. A fine ink line runs wherever two regions meet. */
export const region = (color, id) => (color & ~(63 << 24)) | ((id & 63) << 24);

export const channels = (color) => [(color >> 16) & 255, (color >> 8) & 255, color & 255];

/** Blends two colours, keeping the first one's region and glow. */
export function mix(from, to, amount) {
  if (amount <= 0) return from;
  const t = amount > 1 ? 1 : amount;
  const red = ((from >> 16) & 255) * (1 - t) + ((to >> 16) & 255) * t;
  const green = ((from >> 8) & 255) * (1 - t) + ((to >> 8) & 255) * t;
  const blue = (from & 255) * (1 - t) + (to & 255) * t;
  return (from & 0x7f000000) | (red << 16) | (green << 8) | blue;
}

// Toward plum and cream rather than black and white, which would grey the palette.
export const darken = (color, amount) => mix(color, 0x2a1626, amount);
export const lighten = (color, amount) => mix(color, 0xfff8ec, amount);

export function smoothstep(from, to, value) {
  const t = (value - from) / (to - from);
  return t <= 0 ? 0 : t >= 1 ? 1 : t * t * (3 - 2 * t);
}
