// Paints for a room's floors (by x and z) and walls (by x and y).
import { darken, GLOW, lighten, mix, region, smoothstep } from "../../draw/color.js";
import { fract, hash } from "./chance.js";
import { sprinkle } from "./grounds.js";

const paintAt = (paint, x, y, z, pixel) => (typeof paint === "function" ? paint(x, y, z, pixel) : paint);
const offCentre = (value) => Math.abs(fract(value) - 0.5);

export function parquet(wood) {
  const base = lighten(wood, 0.3);
  const tones = [base, lighten(base, 0.14), mix(base, wood, 0.45), lighten(base, 0.06)];
  const joint = darken(base, 0.2);
  return (x, y, z, pixel) => {
    const board = (z + offCentre(x / 0.8) * 0.8) / 0.16;
    const tone = tones[Math.floor(hash(Math.floor(board), Math.floor(x / 0.4)) * 4)];
    return offCentre(board) > 0.475 || offCentre(x / 0.4) > 0.493 ? mix(joint, tone, pixel * 130) : tone;
  };
}

export const chequer =
  (light, dark, size = 0.5) =>
  (x, y, z) =>
    (Math.floor((x + z) / size) + Math.floor((x - z) / size)) & 1 ? dark : light;

/** Cement tiles, each with a four-petalled flower. */
export const flowerTiles =
  (ground, petal, size = 0.42) =>
  (x, y, z) => {
    const u = offCentre(x / size);
    const v = offCentre(z / size);
    if (u > 0.49 || v > 0.49) return darken(ground, 0.1);
    const isPetal = (u - 0.5) ** 2 + v * v < 0.25 && u * u + (v - 0.5) ** 2 < 0.25;
    return isPetal && u + v > 0.1 && u + v < 0.9 ? petal : ground;
  };

export function terrazzo(ground, colors, slabSize = 1.2) {
  const chips = [
    ...colors.map((color) => mix(color, ground, 0.66)),
    lighten(ground, 0.6),
    darken(ground, 0.06),
  ];
  const chip = sprinkle(0.13, 0.92, (u, v, luck) => {
    const skew = fract(luck * 29) * 1.6 - 0.8;
    const across = u + v * skew;
    const down = v - u * skew;
    const reach = Math.max(
      across + down * 0.5,
      down * 0.9 - across * 0.5,
      -across - down * 0.3,
      across * 0.4 - down,
    );
    return reach < 0.009 + fract(luck * 13) * 0.022 ? chips[Math.floor(luck * chips.length)] : 0;
  });
  return (x, y, z, pixel) => {
    if (offCentre(x / slabSize + 0.5) > 0.496 || offCentre(z / slabSize) > 0.496) return darken(ground, 0.14);
    return (pixel < 0.008 && chip(x, z)) || ground;
  };
}

/** Lays a rug's paint, centred on [0, z], over a floor's. */
export const withRug =
  (floor, [width, depth], middle, pattern) =>
  (x, y, z, pixel) =>
    Math.abs(x) < width / 2 && Math.abs(z - middle) < depth / 2
      ? region(pattern(x, y, z - middle, pixel), 9)
      : floor(x, y, z, pixel);

/** A flowered rug with a scalloped border, in the middle of the stage. */
export const withRoundRug = (floor, radius, color, border) => (x, y, z, pixel) => {
  const inset = radius - Math.sqrt(x * x + z * z);
  if (inset < 0) return floor(x, y, z, pixel);
  if (inset > 0.26) {
    const [u, v] = [offCentre((x + z) / 0.5), offCentre((x - z) / 0.5)];
    const isDaisy = Math.min((u - 0.06) ** 2 + v * v, u * u + (v - 0.06) ** 2) < 0.0018;
    return region(isDaisy && inset > 0.32 ? mix(color, border, 0.7) : color, 9);
  }
  const scallop = 0.11 * (1 - Math.abs(Math.sin(Math.atan2(x, z) * 18)));
  if (inset < scallop) return floor(x, y, z, pixel);
  return region(inset > 0.19 && inset < 0.23 ? color : border, 9);
};

/** One finish below a rail and another above it. */
export const dado = (lower, upper, height, rail) => (x, y, z, pixel) => {
  if (y > height) return paintAt(upper, x, y, z, pixel);
  return y > height - 0.05 ? region(rail, 7) : paintAt(lower, x, y, z, pixel);
};

export const boarding =
  (color, width = 0.11) =>
  (x) =>
    fract(x / width) < 0.1 ? darken(color, 0.13) : color;

export const slats = (wood) => (x) =>
  fract(x / 0.075) < 0.26 ? darken(wood, 0.3) : lighten(wood, 0.1 + hash(Math.floor(x / 0.075)) * 0.14);

/** Picture-frame mouldings, one for each [bottom, top]. */
export const panelling =
  (color, rows, width = 1) =>
  (x, y) => {
    const fromSide = (0.5 - offCentre(x / width + 0.5)) * width - 0.09;
    for (let i = 0; i < rows.length; i++) {
      const inset = Math.min(fromSide, y - rows[i][0], rows[i][1] - y);
      if (inset > 0 && inset < 0.034) return inset < 0.02 ? lighten(color, 0.3) : darken(color, 0.12);
    }
    return color;
  };

export function glazedTiles(color, [width, height] = [0.12, 0.12]) {
  const tones = [color, lighten(color, 0.12), darken(color, 0.035), lighten(color, 0.2)];
  return (x, y) =>
    offCentre(x / width) * width > width / 2 - 0.004 || offCentre(y / height) * height > height / 2 - 0.004
      ? lighten(color, 0.5)
      : tones[Math.floor(hash(Math.floor(x / width), Math.floor(y / height)) * 4)];
}

/** Wallpaper with rows of small leaves. */
export const sprigs = (ground, color) => (x, y) => {
  const u = offCentre(x / 0.3 + Math.floor(y / 0.26) / 2) * 0.3;
  const v = (fract(y / 0.26) - 0.5) * 0.26;
  const isLeaf = ((u - 0.026) / 0.022) ** 2 + ((v - u * 0.8 + 0.02) / 0.015) ** 2 < 1;
  return isLeaf || (u / 0.011) ** 2 + ((v - 0.03) / 0.026) ** 2 < 1 ? color : ground;
};

export const pegboard = (color) => (x, y) =>
  offCentre(x / 0.08) ** 2 + offCentre(y / 0.08) ** 2 < 0.012 ? darken(color, 0.3) : color;

/** Dims a wall toward dusk, except in a warm pool around each lamp at [x, y, radius]. */
export const lamplit = (paint, lamps) => (x, y, z, pixel) => {
  const color = paintAt(paint, x, y, z, pixel);
  let warmth = 0;
  for (let i = 0; i < lamps.length; i++)
    warmth += smoothstep(lamps[i][2] * 2, 0, Math.sqrt((x - lamps[i][0]) ** 2 + (y - lamps[i][1]) ** 2));
  return mix(mix(color, 0x70444c, 0.5), mix(color, 0xffc070, 0.5), warmth * 0.9) | GLOW;
};
