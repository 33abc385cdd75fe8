import { arranged } from "../pieces/cutouts.js";
import { bush, flowers, LEAF, strew, tree, tufts } from "../pieces/foliage.js";
import { dappled, grass, ground, masonry } from "../pieces/grounds.js";
import { treeline } from "../pieces/horizon.js";
import { lampPost } from "../pieces/street.js";
import { water } from "../pieces/water.js";

const SCHEMES = [
  { lawn: 0xa8cc74, near: LEAF.fresh, far: LEAF.deep, bloom: 0xfff4e4, wood: 0x6ca484 },
  { lawn: 0xb4d488, near: LEAF.blossom, far: 0xf8d0d4, bloom: 0xf490a4, wood: 0x80b48c },
  { lawn: 0xc8c478, near: LEAF.amber, far: LEAF.rust, bloom: 0xf8d060, wood: 0xc4a468 },
  { lawn: 0x9cc880, near: LEAF.lime, far: LEAF.lilac, bloom: 0xc4a0e4, wood: 0x68a090 },
];

export default {
  situation: "everyday",
  keywords: ["park", "grass", "trees", "lawn", "outdoors"],
  lights: ["golden", "day", "shade", "backlight"],
  tip: "Step out of dappled shade, which leaves blotches on faces.",
  isIndoors: false,
  build({ variant, isNight }) {
    const { lawn, near, far, bloom, wood } = SCHEMES[variant];
    const trees = [
      [-2.9, -8, 5.4, near],
      [4.9, -15, 6, far],
      [-8.6, -11, 6, far],
      [7.6, -7, 5.5, near],
      [-5.2, -30, 6.5, far],
      [12, -19, 7, LEAF.fresh],
      [-15, -20, 7.5, near],
      [-11, -3, 6, near],
      [15, -5, 6, far],
    ];
    const [turf, pond] = [grass(lawn), water(0xa8dcd8, 0x68b0c8, -15)];
    const paint = (x, y, z, pixel) => {
      const bank = ((x - 1) / 11) ** 2 + ((z + 25) / 7.5) ** 2;
      if (bank < 1.1) return bank < 1 ? pond(x, y, z) : 0xe8dcb8;
      const offPath = Math.abs(z + 5.6 + 2.4 * Math.sin(x * 0.24));
      return offPath < 0.85 ? (offPath > 0.76 ? 0xd8c098 : 0xf2e0bc) : turf(x, y, z, pixel);
    };
    const meshes = arranged(
      variant,
      ground(
        dappled(
          paint,
          trees.map(([x, z]) => [x, z, 2.6]),
        ),
      ),
      treeline(48, 7, wood),
      trees.map(([x, z, height, color]) => tree([x, 0, z], height, color)),
      [
        [-3.9, -8.6, 1],
        [3.3, -11, 0.9],
        [5.6, -10, 1.2],
        [-6.6, -7, 1.1],
        [-3.4, -17, 1.1],
      ].map(([x, z, height]) => bush([x, 0, z], height, LEAF.deep, bloom)),
      lampPost([2.5, 0, -9], isNight),
      flowers([...strew(26, [-3.4, -1], [-3, -2.2]), ...strew(22, [1.1, 3.6], [-3, -2.2])], 0.3, [
        bloom,
        0xfffaf0,
      ]),
      tufts(strew(60, [-7, 7], [-3.4, -1.9]), 0.17, lawn),
    );
    return {
      meshes,
      palette: {
        wall: masonry(0xd8c4a4, [0.5, 0.22]),
        stone: 0xd4c8b4,
        wood: 0xb88458,
        metal: 0x466058,
        fabric: 0xf4e4cc,
        accent: 0xdc6c58,
      },
    };
  },
};
