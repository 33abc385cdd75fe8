import { lighten, mix } from "../../draw/color.js";
import { fract } from "../pieces/chance.js";
import { arranged } from "../pieces/cutouts.js";
import { bush, LEAF, strew, tree, tufts } from "../pieces/foliage.js";
import { dappled, grass, ground, masonry } from "../pieces/grounds.js";
import { treeline } from "../pieces/horizon.js";
import { CITY_COLORS, skyline } from "../pieces/skyline.js";
import { bicycle, lampPost } from "../pieces/street.js";
import { CREAM, IRON } from "../pieces/tones.js";

const SCHEMES = [
  { lawn: 0xa4cc74, crowns: [LEAF.fresh, LEAF.deep, LEAF.lime] },
  { lawn: 0xbcc878, crowns: [LEAF.amber, LEAF.rust, LEAF.olive] },
  { lawn: 0xacd48c, crowns: [LEAF.blossom, LEAF.fresh, 0xf8dce0] },
  { lawn: 0x98c884, crowns: [LEAF.deep, LEAF.lilac, LEAF.fresh] },
];
const TREES = [
  [-6.6, -25],
  [7.6, -28],
  [-13, -27],
  [14, -23],
  [-17, -18],
  [21, -18],
  [-10.5, -8],
  [11.5, -8],
  [-24, -12],
];

export default {
  situation: "city",
  keywords: ["lawn", "city park", "skyline", "grass", "towers"],
  lights: ["day", "golden", "backlight", "shade"],
  tip: "Towers cut the sun off early; arrive well before sunset.",
  isIndoors: false,
  build({ variant }) {
    const { lawn, crowns } = SCHEMES[variant];
    const [turf, mown] = [grass(lawn), grass(lighten(lawn, 0.12))];
    const paint = (x, y, z, pixel) => {
      if (Math.abs(Math.hypot(x * 0.7, z - 4) - 16) < 0.9) return 0xf0e0c0;
      return (fract((x + z * 0.35) / 2.6) < 0.5 ? turf : mown)(x, y, z, pixel);
    };
    const meshes = arranged(
      variant,
      ground(
        dappled(
          paint,
          TREES.map(([x, z]) => [x, z, 2.4]),
        ),
      ),
      skyline(105, 17, CITY_COLORS[variant]),
      treeline(48, 4.2, mix(crowns[0], 0x68a088, 0.55)),
      TREES.map(([x, z], i) => tree([x, 0, z], 4.6 + (i % 3) * 0.4, crowns[i % 3])),
      [-3.2, 8.6].map((x) => lampPost([x, 0, -13.4], false)),
      [
        [5.8, -14],
        [7, -13.6],
        [-6, -13],
      ].map(([x, z]) => bush([x, 0, z], 0.9, LEAF.deep, 0xfff0e0)),
      bicycle([2, 0, -9], 0xe07058, -18),
      tufts(strew(50, [-7, 7], [-5, -1.9]), 0.14, lawn),
    );
    return {
      meshes,
      palette: {
        wall: masonry(0xd8ccbc, [0.6, 0.28]),
        stone: 0xd4ccc4,
        wood: 0xb08058,
        metal: IRON,
        fabric: CREAM,
        accent: 0xe07058,
      },
    };
  },
};
