import { lighten, mix, region, smoothstep } from "../../draw/color.js";
import { group, slab } from "../../mesh/shapes.js";
import { WATER } from "../sky.js";
import { fract, hash, swell } from "./chance.js";

const FOAM = region(0xfffdf6, WATER);

/** True on lens-shaped dashes that keep a readable size all the way to the horizon. */
export function isGlint(x, z, share) {
  const distance = Math.abs(z - 6) + Math.abs(x) * 0.25;
  const rank = Math.log(distance) * 13;
  const row = Math.floor(rank);
  const along = x / (Math.exp(row / 13) * 0.075) + hash(row) * 9;
  const across = fract(along) * 2 - 1;
  return hash(Math.floor(along), row) < share && Math.abs(rank - row - 0.5) < 0.24 * (1 - across * across);
}

/** Open water, in bands from `shallow` at z = `from` to `deep` at `reach` metres beyond. */
export function water(shallow, deep, from, { reach = 40, glint = lighten(shallow, 0.7) } = {}) {
  return (x, y, z) => {
    const out = Math.max(0, from - z);
    const depth = Math.sqrt(out / reach) + 0.2 * swell(x / (2 + out * 0.2), Math.log(out + 2) * 4);
    const color = region(mix(shallow, deep, Math.floor(depth * 5) / 5), WATER);
    if (isGlint(x, z, 0.17)) return mix(color, glint, 0.75);
    return isGlint(x + 31, z * 1.04, 0.22) ? mix(color, deep, 0.45) : color;
  };
}

/** Land that meets the sea at z = shoreline(x): wet sand, a lace of foam, breakers, then open water. */
export function surf(land, shoreline, shallow, deep) {
  const open = water(shallow, deep, shoreline(0) - 1);
  return (x, y, z, pixel) => {
    const inland = z - shoreline(x);
    if (inland > 1.2) return land(x, y, z, pixel);
    const out = -inland + 0.5 * swell(x * 0.6) + 0.2 * Math.abs(Math.sin(x * 2.6 + Math.sin(x))) - 0.4;
    if (out < 0) return mix(land(x, y, z, 1), 0xa88870, inland < 0.5 + 0.6 * swell(x * 0.5 + 4) ? 0.26 : 0);
    if (out < 0.16 + 0.3 * swell(x * 1.4, 5)) return FOAM;
    if (out < 2 && Math.abs(swell(x * 2.6, z * 2.8) - 0.5) < 0.11 - out * 0.055) return FOAM;
    const sea = open(x, y, z);
    if (out > 26) return sea;
    const wave = Math.log(out + 2.5) * 2.2 + 0.3 * swell(x * 0.22, out * 0.15);
    const crest = swell(x * 0.3, Math.floor(wave) * 7) * 0.36 - 0.07 + 0.05 * Math.abs(Math.sin(x * 3.3));
    if (out > 1.5 && fract(wave) < crest) return fract(wave) < crest * 0.3 ? mix(sea, deep, 0.4) : FOAM;
    return mix(sea, 0xe4f0d4, 0.6 * smoothstep(2.4, 0, out));
  };
}

export function sailboat(at, height, color = 0xe8705c) {
  const parts = [
    slab(
      [
        [-0.34, 0],
        [0.3, 0],
        [0.44, 0.1],
        [-0.4, 0.08],
      ],
      0.1,
      0x38506c,
    ),
    slab(
      [
        [-0.36, 0.14],
        [0.02, 0.14],
        [0.02, 1],
        [-0.2, 0.6],
      ],
      0.01,
      FOAM,
    ),
    slab(
      [
        [0.06, 0.13],
        [0.42, 0.14],
        [0.27, 0.52],
        [0.06, 0.88],
      ],
      0.01,
      color,
    ),
  ];
  return group(parts, { at, scale: height });
}
