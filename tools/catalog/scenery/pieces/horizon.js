// Far layers that circle the stage, so that no view finds their ends.
import { lighten, mix, smoothstep } from "../../draw/color.js";
import { fract, swell, times } from "./chance.js";
import { SKYWARD } from "./cutouts.js";

const STEP = 0.2;

/**
 * A band `distance` away whose top is rise(bearing) degrees high; bearings are degrees right of the axis.
 * A paint function receives the bearing, the elevation, and the top's elevation there.
 */
export function ridge(distance, rise, paint, { foot = 0, ...options } = {}) {
  const columns = 240 / STEP + 1;
  const [positions, normals, rest] = times(3, () => new Float32Array(columns * 6));
  const indices = [];
  for (let i = 0; i < columns; i++) {
    const bearing = i * STEP - 120;
    const [sin, cos] = [Math.sin((bearing * Math.PI) / 180), Math.cos((bearing * Math.PI) / 180)];
    const top = Math.max(foot - 0.1, rise(bearing));
    [foot - 0.1, top].forEach((elevation, k) => {
      positions.set([sin * distance, (elevation * Math.PI * distance) / 180, -cos * distance], i * 6 + k * 3);
      normals.set([-sin * 0.3, SKYWARD[1], cos * SKYWARD[2]], i * 6 + k * 3);
      rest.set([bearing, elevation, top], i * 6 + k * 3);
    });
    if (i) indices.push(i * 2 - 2, i * 2, i * 2 - 1, i * 2, i * 2 + 1, i * 2 - 1);
  }
  return { positions, normals, rest, indices: Uint32Array.from(indices), paint, rise, ...options };
}

export const hills = (distance, height, color, options) =>
  ridge(
    distance,
    (bearing) => (options?.foot ?? 0) + height * (0.3 + 0.7 * swell(bearing / 11, distance)),
    color,
    options,
  );

/** The rounded tops of a wood, with a second row in its shade. */
export function treeline(distance, height, color) {
  const crowns = (seed, tall) => (bearing) =>
    tall *
    (0.45 +
      0.35 * swell(bearing / 7, seed) +
      0.22 * Math.abs(Math.sin(bearing * 0.62 + seed + swell(bearing / 4) * 2)) +
      0.04 * Math.abs(Math.sin(bearing * 2.9)));
  const leafy = (tone) => (bearing, elevation, top) => {
    const clump =
      swell(bearing * 0.7, elevation * 1.1) +
      0.22 * swell(bearing * 3.4, elevation * 4) +
      (0.3 * elevation) / top;
    return clump > 0.95 ? mix(tone, 0xf4f0a0, 0.2) : clump < 0.52 ? mix(tone, 0x1c5460, 0.14) : tone;
  };
  return [
    ridge(distance * 1.25, crowns(distance, height), leafy(mix(color, 0xb8d8d0, 0.35))),
    ridge(distance, crowns(distance + 2, height * 0.66), leafy(color)),
  ];
}

/** The saw edge of a fir forest on rolling ground. */
export const firs = (distance, height, color, options) =>
  ridge(
    distance,
    (bearing) =>
      (options?.foot ?? 0) +
      height * (0.2 + 0.8 * swell(bearing / 13, distance)) +
      (0.4 + swell(bearing * 1.3)) * Math.abs(fract(bearing / 0.8) - 0.5) * 1.6,
    color,
    options,
  );

/** Peaks at [bearing, height] in degrees, each with a shaded face, and snow above `snowline`. */
export function mountains(distance, peaks, color, { snowline = 99, ...options } = {}) {
  const flank = (peak, bearing) => peak[1] - Math.abs(bearing - peak[0]) * 0.62;
  const owner = (bearing) => {
    let best = peaks[0];
    for (let i = 1; i < peaks.length; i++)
      if (flank(peaks[i], bearing) > flank(best, bearing)) best = peaks[i];
    return best;
  };
  const zigzag = (value) => Math.abs(fract(value) - 0.5);
  const rise = (bearing) =>
    Math.max(1.5, flank(owner(bearing), bearing)) +
    zigzag(bearing / 3.1) * 0.9 +
    zigzag(bearing / 1.3) * 0.25;
  const [shaded, mist] = [mix(color, 0x3c4488, 0.3), lighten(color, 0.5)];
  const paint = (bearing, elevation) => {
    const peak = owner(bearing + zigzag(elevation / 2.3) * 2);
    const spine = peak[0] + (peak[1] - elevation) * (zigzag(elevation / 2.6 + peak[0]) * 0.5 - 0.02);
    const isGully =
      zigzag(((bearing - peak[0]) / (peak[1] + 2 - elevation)) * 2.6 + zigzag(elevation / 1.7) * 0.3) <
      0.1 * swell(bearing * 0.6, elevation * 0.5) * 2 - 0.06;
    const isShaded = bearing < spine !== isGully;
    if (elevation > snowline + zigzag(bearing / 1.9) * 2.6 + zigzag(bearing / 0.7) * 0.8)
      return isShaded ? 0xbcc8ec : 0xffffff;
    return mix(isShaded ? shaded : color, mist, smoothstep(4, -3, elevation));
  };
  return ridge(distance, rise, paint, options);
}

/** Land that rises from the sea between two bearings, with cliffs under its green top. */
export function headland(distance, [from, to], height, color) {
  const rise = (bearing) => {
    const inside = Math.min(bearing - from, to - bearing);
    return inside < 0
      ? -1
      : height * (1 - Math.exp(-inside / 2.6)) * (0.65 + 0.45 * swell(bearing / 4, distance));
  };
  const paint = (bearing, elevation, top) => {
    if (elevation > top * (0.15 + 0.5 * swell(bearing * 0.7)))
      return swell(bearing * 0.8, elevation * 2) > 0.58 ? mix(color, 0x1c5460, 0.22) : color;
    return swell(bearing * 2.5 + elevation) > 0.5 ? 0xe4c8a4 : 0xbc9c90;
  };
  return ridge(distance, rise, paint);
}
