import { lighten, mix } from "../../draw/color.js";
import { dice, fract, swell, times } from "../pieces/chance.js";
import { arranged } from "../pieces/cutouts.js";
import { cypress, flowers, LEAF, leafMass, leafTones, strew, tree, tufts } from "../pieces/foliage.js";
import { grass, ground, masonry } from "../pieces/grounds.js";
import { hills } from "../pieces/horizon.js";
import { windmill } from "../pieces/monuments.js";
import { CREAM, IRON } from "../pieces/tones.js";

const SCHEMES = [
  { crops: [0xa488d8, 0xb89ce4], spikes: true, land: 0xc4cc80, roof: 0xc8785c },
  { crops: [0xf0708c, 0xfad060, 0xf8b4c8, 0xf08858], land: 0xa4cc7c, roof: 0x506880 },
  { crops: [0xf8cc40, 0xf4b838], land: 0xb4c870, roof: 0xb86450 },
  { crops: [0xec5c48, 0xfff4e4, 0xec5c48], land: 0xccc878, roof: 0x5c8890 },
];
const ROW = 1.5;

export default {
  situation: "travel",
  keywords: ["meadow", "flower field", "lavender", "countryside", "flowers"],
  lights: ["golden", "backlight", "day", "shade", "silhouette"],
  tip: "Low sun behind the flowers makes their petals glow.",
  isIndoors: false,
  build({ variant }) {
    const { crops, spikes, land, roof } = SCHEMES[variant];
    const turf = grass(land, crops[0], 0.7);
    const cropOf = (row) => crops[(row + 600) % crops.length];
    const paint = (x, y, z, pixel) => {
      if (z > -2.6 || z < -60) return turf(x, y, z, pixel);
      const across = Math.abs(fract(x / ROW) - 0.5) + 0.1 * swell(z * 2, x);
      if (across > 0.4) return mix(land, LEAF.deep, 0.3);
      return z > -9 && Math.abs(x) < 7.5
        ? LEAF.deep
        : leafTones(cropOf(Math.floor(x / ROW)))[across > 0.3 ? 0 : swell(x * 5, z * 1.5) > 0.6 ? 2 : 1];
    };
    const rows = times(10, (i) => {
      const [x, color] = [(i - 4.5) * ROW, cropOf(i - 5)];
      const mounds = times(13, (k) => [
        x + 0.1 * Math.sin(k * 5 + i),
        0.12,
        -3.4 - k * (0.55 + k * 0.07),
        0.43,
      ]);
      return [
        leafMass(mounds, color, { roll: dice(i), leafSize: 0.11, leaves: 3 }),
        flowers(
          strew(Math.abs(x) < 4 ? 48 : 16, [x - 0.42, x + 0.42], [-4.6, Math.abs(x) > 2.5 ? -0.6 : -1.9]),
          0.58,
          leafTones(color).slice(1),
          { spikes },
        ),
        tufts(strew(7, [x - 0.55, x + 0.55], [-3, -2.3]), 0.36, LEAF.fresh),
      ];
    });
    const meshes = arranged(
      variant,
      ground(paint),
      rows,
      hills(400, 5.5, 0x8ca8c4),
      hills(190, 3.6, mix(land, 0x68a490, 0.6)),
      hills(90, 2.4, (bearing, elevation, top) =>
        fract(bearing / 9 + (elevation / top) * 1.2) < 0.4 ? lighten(land, 0.25) : land,
      ),
      windmill([-9, 0, -56], 10.5, roof),
      [
        [8, -58, 6.5],
        [10, -60, 8],
        [12.4, -58, 6],
        [-26, -55, 7],
        [-29, -54, 6],
        [34, -48, 7],
      ].map(([x, z, height]) => cypress([x, 0, z], height)),
      tree([27, 0, -30], 6, LEAF.olive),
      tree([-24, 0, -25], 6),
    );
    return {
      meshes,
      palette: {
        wall: masonry(0xe0d0b0, [0.45, 0.2]),
        stone: 0xd4c8b4,
        wood: 0xb89068,
        metal: IRON,
        fabric: CREAM,
        accent: roof,
      },
    };
  },
};
