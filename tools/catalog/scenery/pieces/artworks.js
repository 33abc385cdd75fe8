import { box, group } from "../../mesh/shapes.js";

// Each picture takes u across and v up, both from -1 to 1 on its shorter side, and returns an index into the inks.
const PICTURES = [
  function sunOverHills(u, v) {
    if (v < -0.55 + 0.22 * Math.sin(u * 2 + 2.5)) return 3;
    if (v < -0.1 + 0.26 * Math.sin(u * 1.9 - 0.6)) return 1;
    return (u + 0.25) ** 2 + (v - 0.42) ** 2 < 0.13 ? 2 : 0;
  },
  function nestedArches(u, v) {
    const out = v > 0.15 ? Math.sqrt(u * u + (v - 0.15) ** 2) : Math.abs(u);
    if (v < -0.85 || out > 0.8 || out < 0.17 || (out - 0.17) % 0.21 < 0.03) return 0;
    return 1 + Math.floor((out - 0.17) / 0.21);
  },
  function sprig(u, v) {
    const across = Math.abs(u - 0.12 * Math.sin(v * 1.6));
    if (across < 0.02 && v > -1 && v < 0.62) return 3;
    const rise = v - across * 0.8 + 0.8;
    if (rise > 0 && rise < 1.36 && ((across - 0.28) / 0.28) ** 2 + (((rise % 0.34) - 0.17) / 0.115) ** 2 < 1)
      return 3;
    return (u - 0.25) ** 2 + (v - 0.3) ** 2 < 0.3 ? 2 : 0;
  },
  function stackedBowls(u, v) {
    if (u * u + (v - 0.58) ** 2 < 0.09) return 2;
    if (v < 0.26 && u * u + (v - 0.26) ** 2 < 0.4) return 1;
    return v > -0.92 && u * u + (v + 0.92) ** 2 < 0.3 ? 3 : 0;
  },
];

/** A paint for a print centred on the origin. `inks` are the paper and three colours. */
export function artwork(index, [width, height], inks) {
  const picture = PICTURES[index % PICTURES.length];
  const scale = 2 / Math.min(width, height);
  return (x, y) => inks[picture(x * scale, y * scale)];
}

/** A framed print whose back is on the plane of `at`. */
export const framedArt = (index, [width, height], inks, options) =>
  group(
    [
      box([width, height, 0.03], 0xb98a5c, { at: [0, 0, 0.015] }),
      box([width - 0.04, height - 0.04, 0.004], 0xfdf8ee, { at: [0, 0, 0.031] }),
      box([width - 0.13, height - 0.13, 0.004], artwork(index, [width - 0.13, height - 0.13], inks), {
        at: [0, 0, 0.033],
        ink: "none",
      }),
    ],
    options,
  );
