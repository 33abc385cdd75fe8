import { tube } from "../../mesh/shapes.js";
import { swell, times } from "../pieces/chance.js";
import { arranged } from "../pieces/cutouts.js";
import { house } from "../pieces/facades.js";
import { pickets } from "../pieces/fences.js";
import { bush, creeper, flowers, LEAF, strew, tree, tufts } from "../pieces/foliage.js";
import { grass, ground, masonry, paving } from "../pieces/grounds.js";
import { treeline } from "../pieces/horizon.js";
import { CREAM } from "../pieces/tones.js";

const SCHEMES = [
  { rose: 0xf0849c, blooms: [0xb498e0, 0xf4a0b8], cottage: 0xf8e4c4, trim: 0x78a8a0, orchard: LEAF.fresh },
  { rose: 0xfff4e4, blooms: [0x88a0e4, 0xfff4e4], cottage: 0xe8b4a0, trim: 0x6888b0, orchard: LEAF.blossom },
  { rose: 0xf8cc58, blooms: [0xf08858, 0xf8d060], cottage: 0xf4f0e4, trim: 0xc86850, orchard: LEAF.lime },
  { rose: 0xc0a0ec, blooms: [0xe878a0, 0xfad0dc], cottage: 0xc8dcd8, trim: 0xfbf1de, orchard: LEAF.olive },
];
const ARCH = [
  [-1.45, 0],
  [-1.45, 0.8],
  [-1.45, 1.6],
  ...times(7, (i) => [-1.45 * Math.cos((i * Math.PI) / 6), 2.1 + 1.15 * Math.sin((i * Math.PI) / 6)]),
  [1.45, 1.6],
  [1.45, 0.8],
  [1.45, 0],
];

export default {
  situation: "everyday",
  keywords: ["garden", "backyard", "flowers", "roses", "home"],
  lights: ["golden", "shade", "day", "backlight"],
  tip: "Face the open sky, since lawns bounce green onto skin.",
  isIndoors: false,
  build({ variant }) {
    const { rose, blooms, cottage, trim, orchard } = SCHEMES[variant];
    const [turf, flags] = [grass(0xa8cc7c), paving(0xecdcc4, [0.62, 0.46], { round: 0.1, gap: 0.012 })];
    const border = (from, to) => [
      flowers(strew(32, [from, to], [-5.2, -4.3]), 0.95, blooms, { spikes: true }),
      flowers(strew(50, [from, to], [-4.2, -3]), 0.46, [rose, ...blooms]),
      tufts(strew(30, [from, to], [-4, -2.8]), 0.3, LEAF.fresh),
    ];
    const meshes = arranged(
      variant,
      ground((x, y, z, pixel) =>
        (z > -14 && Math.abs(x - 0.25 * Math.sin(z * 0.6)) < 0.8 + 0.06 * swell(z * 3) ? flags : turf)(
          x,
          y,
          z,
          pixel,
        ),
      ),
      treeline(34, 7, 0x74ac84),
      [0, -0.4].map((z) =>
        tube(
          ARCH.map(([x, y]) => [x, y, z - 5.8]),
          0.03,
          CREAM,
          { sides: 4 },
        ),
      ),
      creeper(
        ARCH.slice(1, -1).flatMap(([x, y], i) => [
          [x, y],
          [(x + ARCH[i][0]) / 2, (y + ARCH[i][1]) / 2],
        ]),
        -5.8,
        LEAF.deep,
        rose,
        0.26,
      ),
      [-8.5, 8.5].map((x) => pickets(14, 0xfffaf0, { at: [x, 0, -6], height: 1.05 })),
      border(-6, -1),
      border(1, 6),
      [
        [-3, -7, 1.7],
        [3.4, -7, 1.5],
        [-5.8, -4.4, 1.1],
        [6, -4, 1.2],
        [1.9, -15, 1.3],
      ].map(([x, z, height]) => bush([x, 0, z], height, LEAF.deep, rose)),
      house({
        wall: cottage,
        shutter: trim,
        door: trim,
        roof: 0xc87860,
        bloom: rose,
        bays: 3,
        storeys: 2,
        doorBay: 1,
        at: [7.2, 0, -12],
        turn: -22,
      }),
      tree([-5, 0, -13], 5.6, orchard),
      tree([-10.5, 0, -7], 5.2),
      tree([11, 0, -5], 5, orchard),
    );
    return {
      meshes,
      palette: {
        wall: masonry(0xd89878),
        stone: 0xe0d4c0,
        wood: 0xc89c70,
        metal: CREAM,
        fabric: 0xf8ecd8,
        accent: trim,
      },
    };
  },
};
