// Paints for level ground. Each drops its fine marks once a pixel covers too much to hold them.
import { darken, lighten, mix, smoothstep } from "../../draw/color.js";
import { sheet } from "../../mesh/shapes.js";
import { fract, hash, pick, swell } from "./chance.js";

export const ground = (paint) => sheet([6000, 6000], paint, { ink: "none" });

/** Strews one mark in a share of the cells of a grid. mark(u, v, luck) takes metres from its centre, and returns a colour or 0. */
export const sprinkle = (cell, share, mark) => (x, z) => {
  const column = Math.floor(x / cell);
  const row = Math.floor(z / cell);
  const luck = hash(column, row) / share;
  if (luck >= 1) return 0;
  return mark(
    x - (column + 0.28 + 0.44 * fract(luck * 37)) * cell,
    z - (row + 0.28 + 0.44 * fract(luck * 91)) * cell,
    luck,
  );
};

export function grass(color, petal = 0xfffaf0, bloomShare = 0.16) {
  const [dark, light] = [mix(color, 0x2c7058, 0.09), mix(color, 0xf4f0a0, 0.17)];
  const tuft = sprinkle(0.26, 0.6, (u, v, luck) => {
    const along = (0.06 - v) / 0.125;
    if (along < 0 || along > 1) return 0;
    const off = Math.min(Math.abs(u), Math.abs(Math.abs(u) - 0.012 - along * along * 0.04));
    return off < 0.007 * (1 - along) ? mix(color, luck < 0.7 ? 0x2c7058 : 0xf4f0a0, 0.42) : 0;
  });
  const daisy = sprinkle(0.26, bloomShare, (u, v) => {
    const reach = Math.sqrt(u * u + v * v);
    if (reach > 0.03) return 0;
    return reach < 0.008
      ? 0xf4c048
      : reach < 0.016 + 0.013 * Math.abs(Math.cos(Math.atan2(u, v) * 3))
        ? petal
        : 0;
  });
  return (x, y, z, pixel) => {
    const patch = swell(x * 0.3 + 7, z * 0.55) + 0.14 * swell(x * 3.5, z * 2.2);
    return (
      (pixel < 0.008 && (daisy(x, z) || tuft(x, z))) || (patch < 0.36 ? dark : patch > 0.74 ? light : color)
    );
  };
}

export function sand(color, { shells = true } = {}) {
  const [trough, pale, grit] = [mix(color, 0xc08060, 0.17), lighten(color, 0.25), mix(color, 0x986048, 0.35)];
  const shell = sprinkle(0.5, 0.5, (u, v, luck) => {
    const reach = Math.sqrt(u * u + v * v);
    if (reach > 0.06) return 0;
    const angle = Math.atan2(u, v) + luck * 4;
    if (!shells) return reach < 0.018 + 0.014 * luck + 0.004 * Math.sin(angle * 2) ? grit : 0;
    if (luck < 0.15) return reach < 0.058 - 0.038 * Math.abs(Math.sin(angle * 2.5)) ** 0.7 ? 0xec9270 : 0;
    return reach < 0.042 && Math.abs(angle - 1.5) < 0.85 ? (fract(angle * 3) < 0.3 ? 0xd89c88 : 0xfff4ec) : 0;
  });
  const grain = sprinkle(0.13, 0.14, (u, v) => (u * u + v * v < 0.00002 ? grit : 0));
  return (x, y, z, pixel) => {
    const mark = pixel < 0.006 && (shell(x + 3.1, z + 1.24) || grain(x, z));
    if (mark) return mark;
    const drift = swell(x * 0.45, z * 0.7 + 3);
    const base = drift > 0.62 ? pale : color;
    if (pixel > 0.014) return base;
    return fract(z * 3.4 + x * 0.7 + swell(x * 1.7, z * 0.9) * 1.7) < swell(x * 1.5 + 9, z * 2) * 0.5 - 0.17
      ? trough
      : base;
  };
}

/** The colour of one unit in a coursed pattern, or of the joint beside it. */
function coursed(color, joint, [width, height], { stagger = 0.5, gap = 0.006, variety = 0.09, round = 0 }) {
  const tones = [
    color,
    darken(color, variety * 0.6),
    lighten(color, variety * 2),
    mix(color, 0xe09870, variety),
  ];
  return (u, v, pixel) => {
    const row = Math.floor(v / height);
    const along = u / width + row * stagger;
    const across = Math.max(0, round + gap - (0.5 - Math.abs(fract(along) - 0.5)) * width);
    const up = Math.max(0, round + gap - (0.5 - Math.abs(fract(v / height) - 0.5)) * height);
    const unit =
      across * across + up * up > round * round ? joint : tones[Math.floor(hash(Math.floor(along), row) * 4)];
    return mix(unit, color, smoothstep(gap * 0.7, gap * 3.5, pixel));
  };
}

/** Slabs, setts or tiles of [width, depth]; `round` is their corner radius. */
export function paving(color, size = [0.9, 0.6], options = {}) {
  const unit = coursed(color, darken(color, 0.2), size, options);
  return (x, y, z, pixel) => unit(x + 0.3, z + 0.2, pixel);
}

export const cobbles = (color) => paving(color, [0.26, 0.19], { round: 0.05, gap: 0.007, variety: 0.12 });

/** Boards that run away from the camera. */
export function decking(color) {
  const unit = coursed(color, darken(color, 0.36), [2.6, 0.17], { stagger: 0.37, gap: 0.005 });
  return (x, y, z, pixel) => {
    const board = unit(z, x, pixel);
    return pixel < 0.005 && fract(x * 31 + swell(x * 6, z * 1.1) * 2.5) < 0.1 ? darken(board, 0.06) : board;
  };
}

/** A wall's paint, by x and y. */
export function masonry(color, size = [0.24, 0.085], joint = lighten(color, 0.36)) {
  const unit = coursed(color, joint, size, { variety: 0.11, round: size[1] * 0.1 });
  return (x, y, z, pixel) => unit(x, y, pixel);
}

/** Lays pools of leaf shade over a ground paint, at [x, z, radius]. */
export const dappled = (paint, pools) => (x, y, z, pixel) => {
  const color = paint(x, y, z, pixel);
  for (let i = 0; i < pools.length; i++) {
    const reach = ((x - pools[i][0]) ** 2 + (z - pools[i][1]) ** 2) / pools[i][2] ** 2;
    if (reach < 1 && reach * 0.7 + swell(x * 2.6, z * 2.2) * 0.6 < 0.68) return mix(color, 0x34507c, 0.22);
  }
  return color;
};

export function shingle(color) {
  const stones = [lighten(color, 0.5), darken(color, 0.14), mix(color, 0x8890a8, 0.4)];
  const pebble = sprinkle(0.2, 0.75, (u, v, luck) =>
    u * u + v * v < 0.001 + 0.002 * fract(luck * 13) ? pick(stones, luck) : 0,
  );
  return (x, y, z) => pebble(x * 0.75, z) || color;
}
