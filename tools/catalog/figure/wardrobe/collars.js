// What is sewn round a neck. Each returns a colour, or 0 where the cloth beneath shows.
// `y` is measured from the throat, `depth` from the neck's base and `edge` from the neckline.
import { darken, lighten, region } from "../../draw/color.js";
import { onLine, patch, ribbed } from "./marks.js";

/** Turned-down flaps in front, each with a shadow under it, joined by a band behind the neck. */
function turnedDown(flaps, color) {
  const shapes = flaps.map(patch);
  const face = lighten(color, 0.12);
  const shadow = darken(color, 0.26);
  return ({ x, y, depth, isFront }) => {
    if (!isFront) return depth < 0.026 ? region(face, 2) : depth < 0.032 ? shadow : 0;
    if (x > 0.14) return 0;
    for (let i = 0; i < shapes.length; i++) if (shapes[i](x, y) > 0) return region(face, 2 + i);
    for (let i = 0; i < shapes.length; i++) if (shapes[i](x, y + 0.008) > 0) return shadow;
    return 0;
  };
}

const ribBand =
  (width) =>
  ({ color }) =>
  ({ x, z, edge, pixel, isFront }) =>
    edge < width ? ribbed(color, isFront ? x - z : x + z, pixel) : 0;

export const COLLARS = {
  binding:
    ({ color }) =>
    ({ edge }) =>
      edge < 0.011 ? region(darken(color, 0.06), 1) : 0,
  contrast:
    ({ accent }) =>
    ({ edge }) =>
      edge < 0.009 ? region(accent, 1) : 0,
  crew: ribBand(0.02),
  roll: ribBand(0.042),
  pointed: ({ color }) =>
    turnedDown(
      [
        [
          [0.012, -0.018],
          [0.058, -0.056],
          [0.094, 0.045],
          [0.06, 0.12],
          [0, 0.12],
        ],
      ],
      color,
    ),
  camp: ({ color }) =>
    turnedDown(
      [
        [
          [0.03, -0.012],
          [0.092, -0.022],
          [0.092, 0.06],
          [0.05, 0.12],
          [0, 0.12],
        ],
        [
          [-0.002, -0.1],
          [0.074, -0.042],
          [0.04, -0.01],
          [-0.002, -0.01],
        ],
      ],
      color,
    ),
  trucker: ({ color }) =>
    turnedDown(
      [
        [
          [0.04, -0.01],
          [0.102, -0.048],
          [0.104, 0.05],
          [0.06, 0.12],
          [0, 0.12],
        ],
      ],
      color,
    ),
  lapels: ({ color }) =>
    turnedDown(
      [
        [
          [0.04, -0.012],
          [0.104, -0.03],
          [0.098, 0.06],
          [0.06, 0.12],
          [0, 0.12],
        ],
        [
          [0.028, -0.31],
          [0.088, -0.16],
          [0.116, -0.058],
          [0.05, -0.005],
          [0, -0.005],
        ],
      ],
      color,
    ),
  hood:
    ({ color, accent }) =>
    (at) => {
      const { x, y, pixel } = at;
      const inside = withinHood(x, at.depth, at.behind);
      if (at.isFront && y < -0.025 && y > -0.16 && Math.abs(x - 0.03 + y * 0.04) < 0.0032) return accent;
      if (inside > 0)
        return region(onLine(x, pixel) || onLine(at.edge - 0.016, pixel) ? darken(color, 0.36) : color, 2);
      return inside > -0.01 ? darken(color, 0.26) : 0;
    },
};

/** How far inside a hood a point lies: it rings the neck, and `behind` it, from 0 to 1, lies down the back. */
export const withinHood = (x, depth, behind) => 0.032 + behind * Math.max(0, 0.125 - x * x * 7) - depth;
