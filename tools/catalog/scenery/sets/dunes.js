import { mix } from "../../draw/color.js";
import { lathe } from "../../mesh/shapes.js";
import { dice, fract, swell, times } from "../pieces/chance.js";
import { arranged } from "../pieces/cutouts.js";
import { pickets } from "../pieces/fences.js";
import { tufts } from "../pieces/foliage.js";
import { ground, masonry, sand } from "../pieces/grounds.js";
import { headland } from "../pieces/horizon.js";
import { lighthouse } from "../pieces/monuments.js";
import { gulls } from "../pieces/seaside.js";
import { CREAM } from "../pieces/tones.js";
import { surf } from "../pieces/water.js";

const SCHEMES = [
  { beach: 0xf6e0b8, marram: 0xa8b470, beacon: 0xdc5c50 },
  { beach: 0xf8ecd8, marram: 0x88b090, beacon: 0x44608c },
  { beach: 0xf0d0a0, marram: 0xd0b060, beacon: 0x3c8884 },
  { beach: 0xf4dcc8, marram: 0x98ac7c, beacon: 0xe08848 },
];
// The x, z, radius and height of each.
const DUNES = [
  [-4, -5.6, 3.6, 0.9],
  [4.6, -7.5, 4.2, 1.1],
  [-6.5, -14, 6, 1.5],
  [10, -15, 7, 1.7],
  [-10, -4, 5, 1.7],
  [10.5, -3, 5, 1.5],
  [-19, -14, 9, 2.6],
  [21, -11, 9, 2.4],
];
const riseAt = (reach) => 0.5 + 0.5 * Math.cos(Math.PI * reach);

function dune([x, z, radius, height], beach, marram) {
  const roll = dice(x);
  const profile = times(13, (i) => [radius * (1 - i / 12), height * riseAt(1 - i / 12) - 0.02]);
  const lee = mix(beach, 0xa87880, 0.36);
  const paint = (u, y, v) =>
    u + Math.sin(v * 1.2) * 0.4 < 0.22 * radius * Math.sign(-x)
      ? lee
      : fract(y * 9 + swell(u, v) * 1.5) < 0.12
        ? mix(beach, lee, 0.5)
        : beach;
  const places = times(20, () => {
    const [angle, reach] = [roll(-2, 2), roll(0.05, 0.78)];
    return [
      x + Math.sin(angle) * reach * radius,
      height * riseAt(reach) - 0.05,
      z + Math.cos(angle) * reach * radius,
    ];
  });
  return [lathe(profile, paint, { at: [x, 0, z] }), tufts(places, 0.62, marram, 27)];
}

export default {
  situation: "beach",
  keywords: ["dunes", "sand", "beach grass", "lighthouse", "coast"],
  lights: ["golden", "day", "backlight", "shade", "silhouette"],
  tip: "Low side light draws out every ripple in the sand.",
  isIndoors: false,
  build({ variant }) {
    const { beach, marram, beacon } = SCHEMES[variant];
    const meshes = arranged(
      variant,
      ground(surf(sand(beach), () => -13, 0x80ccd0, 0x3080b0)),
      DUNES.map((shape) => dune(shape, beach, marram)),
      pickets(4.4, 0xc0a488, { at: [2.4, 0, -4], turn: -35, height: 0.85, wear: 0.25, pale: 0.026 }),
      tufts(
        [
          [-1.3, 0, -2.2],
          [-1.7, 0, -2.5],
          [1.6, 0, -2.4],
          [-2.9, 0, -1.6],
          [3.1, 0, -1.2],
        ],
        0.6,
        marram,
        36,
      ),
      headland(125, [-60, -4], 2.3, marram),
      lighthouse([-21, 2.6, -121], 19, beacon),
      gulls([4.4, 6.6, -28], 0.4),
    );
    return {
      meshes,
      palette: {
        wall: masonry(0xd4c0a4, [0.14, 3], 0xa8907c),
        stone: 0xc8b8ac,
        wood: 0xc0a488,
        metal: CREAM,
        fabric: CREAM,
        accent: beacon,
      },
    };
  },
};
