// Windows, doors and shopfronts, painted by metres across from their middle (u) and up (v).
import { darken, GLOW, mix, region } from "../../draw/color.js";
import { fract, hash } from "./chance.js";
import { CREAM, LAMPLIGHT, shaded } from "./tones.js";

const WARES = [0xf0a060, CREAM, 0xd86c64, 0xf0cc70];

/** How far a point lies outside an opening whose sill's middle is the origin. */
export function outsideOpening(u, v, half, height, isArched) {
  const spring = height - half;
  if (isArched && v > spring) return Math.sqrt(u * u + (v - spring) ** 2) - half;
  return Math.max(Math.abs(u) - half, -v, v - height);
}

const glass = (u, v, isLit) =>
  isLit ? mix(LAMPLIGHT, 0xf8a060, 0.5 - v * 0.25) : fract((u - v * 0.6) * 0.8) < 0.28 ? 0xa9c6d4 : 0x84a6bc;

/** A framed window with curtains, a sill and optional shutters; 0 beside it. */
export function windowAt(u, v, pixel, { trim, shutter, isArched }, isLit) {
  const across = Math.abs(u);
  if (across > 0.88 || v < -0.22 || v > 1.55) return 0;
  const outside = outsideOpening(u, v, 0.4, 1.42, isArched);
  if (outside < 0) {
    if (outside > -0.04 || across < 0.02 || Math.abs(v - 0.95) < 0.016 || Math.abs(v - 0.48) < 0.012)
      return region(CREAM, 2);
    const pane = across > 0.34 - v * v * 0.13 ? (isLit ? 0xffecc0 | GLOW : 0xe4e4dc) : glass(u, v, isLit);
    return region(
      outsideOpening(u - 0.05, v + 0.1, 0.4, 1.42, isArched) > -0.04 && v > 0.1 ? shaded(pane) : pane,
      2,
    );
  }
  if (v < 0) return across < 0.54 && v > -0.09 ? region(trim, 3) : 0;
  if (outside < 0.08) return region(trim, 4);
  if (!shutter || v > (isArched ? 1.25 : 1.44) || across < 0.48) return 0;
  const isSlat = pixel < 0.025 && Math.abs(across - 0.68) < 0.14 && fract(v * 11) < 0.35;
  return region(isSlat ? darken(shutter, 0.2) : shutter, 5);
}

export function doorAt(u, v, { trim, door, isArched }, isNight) {
  const outside = outsideOpening(u, v + 0.2, 0.52, 2.55, isArched);
  if (outside > 0.13) return 0;
  if (outside > 0) return region(trim, 4);
  if (v > 1.9)
    return region(
      v < 1.95 || Math.abs(Math.abs(u) - (v - 1.9) * 0.7) < 0.015 ? CREAM : glass(u, v, isNight),
      6,
    );
  if ((u - 0.06) ** 2 + (v - 0.95) ** 2 < 0.001) return 0xf0c868;
  const isPanel = Math.abs(Math.abs(u) - 0.26) < 0.15 && Math.abs(Math.abs(v - 0.95) - 0.45) < 0.33;
  return isPanel ? region(darken(door, 0.1), 7) : region(door, u > 0 ? 8 : 9);
}

/** A bay of a shop: a painted front around a window of stocked shelves. */
export function shopAt(u, v, half, { shop }, isNight) {
  const outside = outsideOpening(u, v - 0.55, half - 0.16, 1.65, false);
  if (outside > 0)
    return region(
      v < 0.42 && v > 0.14 && Math.abs(u) < half - 0.2 ? darken(shop, 0.14) : shop,
      v < 0.42 && v > 0.14 && Math.abs(u) < half - 0.2 ? 7 : 8,
    );
  if (Math.abs(v - 1.85) < 0.025) return region(shop, 8);
  const pane = glass(u, v, isNight);
  const [shelf, slot] = [(v - 0.55) / 0.42, u / 0.21];
  const luck = hash(Math.floor(slot) + shop, Math.floor(shelf));
  const girth = fract(shelf) < 0.25 + luck * 0.3 ? 0.36 : fract(shelf) < 0.75 && luck > 0.5 ? 0.13 : 0;
  if (shelf < 3 && fract(shelf) < 0.07) return region(mix(pane, CREAM, 0.7), 2);
  const isWare = shelf < 3 && luck > 0.2 && Math.abs(fract(slot) - 0.5) < girth;
  return region(isWare ? mix(pane, WARES[Math.floor(luck * 41) % 4], 0.6) : pane, 2);
}
