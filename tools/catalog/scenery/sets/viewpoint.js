import { lighten, mix, smoothstep } from "../../draw/color.js";
import { sheet } from "../../mesh/shapes.js";
import { fract, hash, pick, swell } from "../pieces/chance.js";
import { arranged } from "../pieces/cutouts.js";
import { postAndRail } from "../pieces/fences.js";
import { flowers, LEAF, pine, strew, tufts } from "../pieces/foliage.js";
import { grass, masonry, paving } from "../pieces/grounds.js";
import { hills, mountains, ridge } from "../pieces/horizon.js";
import { boulder } from "../pieces/rocks.js";
import { IRON } from "../pieces/tones.js";
import { balloon } from "../pieces/vehicles.js";

const SCHEMES = [
  { rock: 0x8498c8, snowline: 5.2, fields: 0x9cc870, forest: 0x3c8470, accent: 0xe8684c },
  { rock: 0xc09cac, snowline: 7.4, fields: 0xc8c468, forest: 0x5c8858, accent: 0x4c8cb8 },
  { rock: 0x7c9cb8, snowline: 4, fields: 0xd8b860, forest: 0xb87c48, accent: 0xd85858 },
  { rock: 0x78a4a4, snowline: 99, fields: 0x88c484, forest: 0x348078, accent: 0xf0a840 },
];
const PEAKS = [
  [-78, 9],
  [-60, 11],
  [-44, 9],
  [-30, 11.5],
  [-19, 8],
  [-9, 11],
  [2, 6.4],
  [11, 9],
  [24, 11],
  [37, 8.5],
  [52, 11],
  [72, 9],
];
const DROP = 26;

function valley(color) {
  const plots = [color, lighten(color, 0.22), mix(color, 0x3c8460, 0.25), mix(color, 0xf4d878, 0.5)];
  return (x, y, z) => {
    if (Math.abs(x + 8 - z * 0.1 * Math.sin(Math.log(Math.abs(z) + 1) * 7)) < 6) return 0x88d0ec;
    const [u, v] = [(x + z * 0.3) / 22 + swell(z / 60), z / 34 + swell(x / 50)];
    return fract(v) < 0.1 ? mix(color, 0x2c7058, 0.5) : pick(plots, hash(Math.floor(u), Math.floor(v)));
  };
}

export default {
  situation: "travel",
  keywords: ["viewpoint", "mountains", "valley", "hike", "overlook"],
  lights: ["day", "golden", "backlight", "silhouette", "shade"],
  tip: "Expose for the face; a bright valley fools the meter.",
  isIndoors: false,
  build({ variant }) {
    const { rock, snowline, fields, forest, accent } = SCHEMES[variant];
    const [flags, turf] = [paving(0xe0d4c4, [0.62, 0.44], { round: 0.09, gap: 0.008 }), grass(fields)];
    const slope = (distance, lowest, tilt, color) =>
      ridge(
        distance,
        (bearing) =>
          lowest +
          7 * Math.tanh(Math.max(0, bearing * tilt - 1) / 30) +
          swell(bearing / 4) +
          Math.abs(fract(bearing / 0.8) - 0.5) * (0.5 + swell(bearing)) * 1.3 -
          12 * smoothstep(5, -14, bearing * tilt),
        color,
        { foot: -30 },
      );
    const meshes = arranged(
      variant,
      sheet([80, 33], (x, y, z, pixel) => (z > -2.1 + 0.4 * swell(x) ? flags : turf)(x, y, z, pixel), {
        at: [0, 0, 13.2],
      }),
      sheet([3000, 3000], valley(fields), { at: [0, -DROP, 0], ink: "none" }),
      mountains(620, PEAKS, rock, { snowline, foot: -3 }),
      hills(480, 4.4, mix(forest, rock, 0.65), { foot: -3.3 }),
      slope(260, -4.6, 1, mix(forest, rock, 0.3)),
      slope(130, -8.5, -1, forest),
      postAndRail(39.6, 0xb08c68, { at: [1.1, 0, -3.1], rails: [0.3, 0.62] }),
      [
        [-3.5, -10, 5.6],
        [-4.2, -14, 4.4],
        [-9.6, -6, 7.5],
        [-12, -7, 8],
        [4.6, -13, 4.6],
        [9.6, -6, 7],
        [12, -6, 8],
      ].map(([x, z, height]) => pine([x, -3, z], height, mix(forest, LEAF.deep, 0.6))),
      [
        [-1.9, 0.3],
        [2.6, 0.42],
        [-4.4, 0.5],
        [3.3, 0.22],
      ].map(([x, size]) => boulder([x, 0, -2.7], size, 0xb8b0b4)),
      tufts(strew(70, [-8, 8], [-3.2, -2.3]), 0.24, fields),
      flowers(strew(40, [-5, 5], [-3, -2.2]), 0.26, [0xfffaf0, 0xb498e0]),
      balloon([15, 12, -95], 5, accent),
    );
    return {
      meshes,
      palette: {
        wall: masonry(0xc8bcb0, [0.45, 0.22]),
        stone: 0xc4bcb8,
        wood: 0xa87c58,
        metal: IRON,
        fabric: 0xf0e0c8,
        accent,
      },
    };
  },
};
