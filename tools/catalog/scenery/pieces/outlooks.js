// What a room's windows look out on: paints of metres around a distant drum, and height.
import { GLOW, mix } from "../../draw/color.js";
import { lathe } from "../../mesh/shapes.js";
import { fract, hash, swell } from "./chance.js";
import { sprinkle } from "./grounds.js";

const DUSK = 0x2e3468;
const LIT_PANE = 0xf8cf86;

function skyAt(u, y) {
  const cloud = y - 4.2 - Math.floor(swell(u * 0.16 + 3) * 3) * 1.1;
  const puff = swell(u * 0.42) * 1.9 - 0.95 + Math.abs(Math.sin(u * 3)) * 0.16;
  return cloud > 0 && cloud < puff ? 0xfdfaf2 : mix(0xeaf4ee, 0xa4d0e8, (y - 1.5) / 6);
}

const crowns = (u, size, seed) =>
  swell(u * 0.35, seed) * 1.6 +
  Math.abs(Math.sin(u / size + seed)) * size * 0.8 +
  Math.abs(Math.sin(u * 9)) * 0.06;

/** A row of buildings: the colour at a point, or 0 above it. */
const buildings = (width, low, high, colors, roof) => (u, y, isNight) => {
  const index = Math.floor(u / width);
  const top = low + hash(index, colors.length) * (high - low);
  const across = fract(u / width);
  if (y > top) return roof && y < top + Math.min(0.4, Math.min(across, 1 - across) * 2.4) ? roof : 0;
  const color = colors[Math.floor(hash(index, 9) * colors.length)];
  const [column, row] = [across * 4 - 0.5, (top - y) / (width * 0.33)];
  if (column < 0 || column > 3 || Math.abs(fract(column) - 0.5) > 0.22 || fract(row) < 0.48) return color;
  return isNight && hash(Math.floor(column) + index * 4, Math.floor(row)) < 0.5
    ? LIT_PANE
    : mix(color, 0x6c84a8, 0.4);
};

const houses = buildings(1.7, 1.7, 3.5, [0xf4d8b4, 0xf0bca4, 0xf8ecd4, 0xd4dcc4], 0xd8947c);
const nearTowers = buildings(1.15, 0.8, 3.6, [0xc4ccdc, 0xe4d4cc, 0xb4c4d4]);
const farTowers = buildings(0.8, 2.4, 5.6, [0xd0dfe8, 0xc8dae6]);

const OUTLOOKS = {
  garden(u, y) {
    if (y < crowns(u, 0.4, 1) - 0.5) return 0x8fbc88;
    if (y < crowns(u, 0.6, 5) + 0.6) return 0xaed09c;
    return y < crowns(u, 0.8, 9) + 1.6 ? 0xcce2bc : 0;
  },
  street: (u, y, isNight) => (y < crowns(u, 0.45, 2) - 0.5 ? 0xa4c894 : houses(u, y, isNight)),
  skyline: (u, y, isNight) => nearTowers(u, y, isNight) || farTowers(u, y, isNight),
  sea(u, y) {
    if (y < crowns(u, 0.4, 3) * 0.6 - 1.2) return 0x9cc494;
    if (y < 1.5) return swell(u * 1.2, y * 16) > 0.84 ? 0xdcf2ee : mix(0xa4dcd8, 0x74b8d0, y / 1.5);
    return y < swell(u * 0.22, 4) * 2.6 + 0.5 ? 0xb4ccd0 : 0;
  },
  airfield(u, y, isNight) {
    if (y > 1.15) return y < swell(u * 0.25, 2) * 1.1 + 1.1 ? 0xbcd4d0 : 0;
    if (y > 0.85) return 0xbcd4a4;
    if (Math.abs(y - 0.55) < 0.025 && fract(u) < (isNight ? 0.08 : 0.55))
      return isNight ? LIT_PANE : 0xfaf6ea;
    return Math.abs(y + 0.9 + Math.sin(u * 0.3) * 0.5) < 0.03 ? 0xf0d078 : 0xd4d4d8;
  },
};

const star = sprinkle(0.6, 0.3, (u, v, luck) => (u * u + v * v < 0.0002 + luck * 0.0004 ? 0xe8e0e8 : 0));

const RADIUS = 16;

export function outlook(name, isNight) {
  const land = OUTLOOKS[name];
  const paint = (x, y, z) => {
    const u = Math.atan2(x, -z) * RADIUS;
    const color = land(u, y, isNight);
    if (!isNight) return (color || skyAt(u, y)) | GLOW;
    if (!color) return (star(u, y) || mix(0x6c5c94, 0x242c60, y / 6)) | GLOW;
    return (color === LIT_PANE ? color : mix(color, DUSK, 0.85)) | GLOW;
  };
  return lathe(
    [
      [RADIUS, -30],
      [RADIUS, 40],
    ],
    paint,
    { ink: "none", casts: false },
  );
}
