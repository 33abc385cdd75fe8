// A poster sky: a graded wash, flat-bottomed clouds in two tones, a ringed low sun, and stars at night.
import { GLOW, mix, smoothstep } from "../draw/color.js";
import { dice, hash, times } from "./pieces/chance.js";

/** Clouds by bearing and height (the sine of elevation), each a row of puffs. Lower ones are smaller, as if farther. */
function cloudBank(seed, flatness) {
  const roll = dice(seed);
  const start = Math.floor(roll(0, 7));
  return times(42, (i) => {
    const base = [0.045, 0.17, 0.09, 0.26, 0.13, 0.36, 0.5][(i + start) % 7] * roll(0.88, 1.12);
    const half = (0.07 + base * 0.26) * roll(0.75, 1.2) * Math.sqrt(flatness);
    const summit = roll(-0.35, 0.35);
    const puffs = times(13, (k) => {
      const along = (k - 6) / 6.2 + roll(-0.03, 0.03);
      const mass = Math.exp(-5 * (along - summit) ** 2);
      const radius = half * (0.105 + mass * roll(0.09, 0.2));
      return { offset: along * half, radius, lift: radius * (mass * roll(0.4, 1.3) - 0.1) };
    });
    return {
      bearing: (i / 42 - 0.5) * 6 + roll(-0.05, 0.05),
      base,
      half: half * 1.2,
      top: base + (half * 0.8) / flatness,
      puffs,
    };
  });
}

/** 0 in clear sky, 1 in a cloud's shaded belly and 2 on its lit top. */
function cloudAt(clouds, bearing, y, flatness) {
  for (let i = 0; i < clouds.length; i++) {
    const cloud = clouds[i];
    const u = bearing - cloud.bearing;
    if (u > cloud.half || u < -cloud.half || y < cloud.base || y > cloud.top) continue;
    const v = (y - cloud.base) * flatness;

    for (let k = 0; k < cloud.puffs.length; k++) {
      const { offset, radius, lift } = cloud.puffs[k];
      if ((u - offset) ** 2 + (v - lift) ** 2 > radius * radius) continue;
      return v < cloud.half * (0.035 + 0.05 * Math.abs(Math.sin((u / cloud.half) * 6))) ? 1 : 2;
    }
  }
  return 0;
}

function nightSky(color, bearing, y) {
  const [u, v] = [bearing - 0.17, y - 0.215];
  const fromMoon = Math.sqrt(u * u + v * v);
  if (fromMoon < 0.017 && (u + 0.008) ** 2 + (v - 0.005) ** 2 > 0.00023) return 0xfff4d0;
  const [column, row] = [Math.floor(bearing * 34), Math.floor(y * 34)];
  const luck = hash(column, row);
  const across = bearing * 34 - column - 0.15 - 0.7 * hash(row, column);
  const up = y * 34 - row - 0.15 - 0.7 * hash(column + 7, row);
  if (luck < 0.45 && across * across + up * up < 0.0003 + luck * luck * 0.009)
    return mix(color, 0xfff4e0, smoothstep(0.03, 0.2, y));
  return mix(color, 0x8890d0, 0.3 * smoothstep(0.08, 0, fromMoon));
}

/** Returns the sky's colour for a unit direction. */
export function paintSky(
  { sky: [horizon, middle, top], clouds: { lit, belly, flatness }, glow, isNight },
  toSun,
) {
  // Seeded by the sun's bearing, so that pictures of one set differ in weather.
  const clouds = cloudBank(toSun.x * 50 + toSun.z * 20, flatness);
  return (x, y, z) => {
    let color = mix(mix(horizon, middle, smoothstep(-0.02, 0.15, y)), top, smoothstep(0.09, 0.46, y));
    const bearing = Math.atan2(x, -z);
    const fromSun = Math.sqrt(Math.max(0, 2 - 2 * (x * toSun.x + y * toSun.y + z * toSun.z)));
    const part = cloudAt(clouds, bearing, y, flatness);
    if (part) color = mix(color, part === 2 ? lit : belly, 0.55 + 0.4 * smoothstep(0.03, 0.2, y));
    if (isNight) return part ? color : nightSky(color, bearing, y);
    if (fromSun < 0.034) return 0xfffbe4;
    const rings = fromSun < 0.056 ? 0.4 : fromSun < 0.09 ? 0.24 : fromSun < 0.14 ? 0.1 : 0;
    return mix(color, glow, rings + 0.5 * smoothstep(0.6, 0, fromSun));
  };
}

/** The region that marks a colour as water. */
export const WATER = 63;

/** Returns reflect(color, x, y, z): water seen along a ray takes a low sun's colours, with a path of light beneath it. */
export function paintReflection({ water }, toSun) {
  if (!water) return (color) => color;
  const sunBearing = Math.atan2(toSun.x, -toSun.z);
  return (color, x, y, z) => {
    // Foam and glints are the only parts of water with much red in them.
    const paleness = ((color >> 16) & 255) / 255;
    const path = smoothstep(0.07 - y * 0.5, 0, Math.abs(Math.atan2(x, -z) - sunBearing));
    const gleam = mix(water.dark, water.bright, paleness * paleness + path * (0.2 + paleness));
    return mix(color, gleam, water.share + path * 0.3) | GLOW;
  };
}
