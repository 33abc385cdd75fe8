import { mix, smoothstep } from "../draw/color.js";

/** Returns the sky's colour for a unit direction. */
export function paintSky({ sky: [horizon, middle, top] }, toSun) {
  return (x, y, z) => {
    const color = mix(mix(horizon, middle, smoothstep(0, 0.16, y)), top, smoothstep(0.12, 0.55, y));
    return mix(color, 0xfff4d4, smoothstep(0.96, 1, x * toSun.x + y * toSun.y + z * toSun.z) * 0.7);
  };
}
