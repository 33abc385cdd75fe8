import { lighten, mix } from "../../draw/color.js";
import { swell } from "../pieces/chance.js";
import { arranged } from "../pieces/cutouts.js";
import { house } from "../pieces/facades.js";
import { flowers, LEAF, pine, strew, tufts } from "../pieces/foliage.js";
import { grass, ground, masonry, shingle } from "../pieces/grounds.js";
import { firs, mountains } from "../pieces/horizon.js";
import { boulder } from "../pieces/rocks.js";
import { CREAM, IRON } from "../pieces/tones.js";
import { canoe } from "../pieces/vehicles.js";
import { water } from "../pieces/water.js";

const SCHEMES = [
  { rock: 0x8ca0c8, snowline: 5, forest: 0x3c8870, shallow: 0x88dcd4, deep: 0x30a4b8, boat: 0xdc5848 },
  { rock: 0xa89cbc, snowline: 6.5, forest: 0xd08c48, shallow: 0xa4d0dc, deep: 0x5088b8, boat: 0x3c8878 },
  { rock: 0x80a8a8, snowline: 99, forest: 0x50946c, shallow: 0xa8dcc8, deep: 0x48a09c, boat: 0xf0b440 },
  { rock: 0xc0a4a4, snowline: 4, forest: 0x40787c, shallow: 0xa8d8ec, deep: 0x4c94cc, boat: 0xe87c48 },
];
const PEAKS = [
  [-72, 10],
  [-52, 8],
  [-36, 10.5],
  [-23, 8],
  [-11, 8.4],
  [-2, 5.6],
  [9, 10.5],
  [21, 7.5],
  [33, 10],
  [50, 8],
  [70, 10],
];

/** Mirrors ridges, nearest first, in a water paint, as seen from the stage. */
const reflecting = (surface, ridges) => (x, y, z) => {
  const color = surface(x, y, z);
  const elevation = 120 / Math.hypot(x, z - 3) - 1;
  const bearing = Math.atan2(x, 3 - z) * 57.3 + Math.sin(elevation * 9) * 0.35;
  for (const { rise, paint } of ridges)
    if (elevation < rise(bearing))
      return mix(color, typeof paint === "function" ? paint(bearing, elevation) : paint, 0.42);
  return lighten(color, 0.2);
};

export default {
  situation: "travel",
  keywords: ["lake", "mountains", "forest", "nature", "cabin"],
  lights: ["golden", "day", "shade", "backlight", "silhouette"],
  tip: "Still water throws soft light up from below, filling shadows.",
  isIndoors: false,
  build({ variant }) {
    const { rock, snowline, forest, shallow, deep, boat } = SCHEMES[variant];
    const ridges = [firs(90, 2.4, forest), mountains(380, PEAKS, rock, { snowline })];
    const [surface, beach] = [reflecting(water(shallow, deep, -3), ridges), shingle(0xd8ccb8)];
    const turf = grass(mix(forest, 0xc4d888, 0.75));
    const paint = (x, y, z, pixel) => {
      const out = -3 - z - Math.min(9, x * x * 0.09) + 0.6 * swell(x * 0.8);
      if (out > 0) return out < 0.07 ? 0xf8fcf4 : surface(x, y, z);
      if (out < -2 - 0.12 * swell(x * 7)) return turf(x, y, z, pixel);
      return mix(beach(x, y, z, pixel), 0x988878, out > -0.35 ? 0.22 : 0);
    };
    const meshes = arranged(
      variant,
      ground(paint),
      ridges,
      firs(150, 4, mix(forest, rock, 0.55)),
      canoe([-3.3, 0, -15], boat, 12),
      house({
        wall: masonry(0xc0644c, [9, 0.25]),
        roof: 0x687080,
        door: CREAM,
        storeys: 1,
        bays: 3,
        at: [14, 0, -86],
        scale: 0.8,
      }),
      [
        [-6.4, -4, 5],
        [-8.6, -5.5, 7],
        [-10, -4, 6],
        [7.6, -5, 5.6],
        [9.5, -8, 8],
        [11, -3, 6],
      ].map(([x, z, height]) => pine([x, 0, z], height, mix(forest, LEAF.deep, 0.5))),
      [
        [1.7, -3.6, 0.3],
        [2.3, -3.3, 0.18],
        [-3.4, -3.4, 0.5],
        [4.4, -4.4, 0.6],
        [2.6, -8, 0.3],
      ].map(([x, z, size]) => boulder([x, 0, z], size, 0xb4acb4)),
      tufts(
        [...strew(14, [-2.8, -1.3], [-3.4, -2.7]), ...strew(12, [2.8, 5], [-3.8, -2.8])],
        0.75,
        LEAF.olive,
      ),
      flowers(strew(14, [-2.6, -1.3], [-3.3, -2.8]), 0.85, [0x946044], { spikes: true, stem: LEAF.olive }),
    );
    return {
      meshes,
      palette: {
        wall: masonry(0xb88c64, [9, 0.2], 0x8c6448),
        stone: 0xb8b0b4,
        wood: 0xb08458,
        metal: IRON,
        fabric: 0xf0e0c8,
        accent: boat,
      },
    };
  },
};
