import { lighten } from "../../draw/color.js";
import { group } from "../../mesh/shapes.js";
import { times } from "../pieces/chance.js";
import { arranged } from "../pieces/cutouts.js";
import { LEAF, tufts } from "../pieces/foliage.js";
import { ground, masonry, sand } from "../pieces/grounds.js";
import { headland } from "../pieces/horizon.js";
import { gulls, hut, lifeRing, surfboard } from "../pieces/seaside.js";
import { bunting, parasol } from "../pieces/street.js";
import { CREAM } from "../pieces/tones.js";
import { surf } from "../pieces/water.js";

const SCHEMES = [
  [0xf08878, 0x78c4c0, 0xf4c860, 0x84acdc, 0xf4a8bc],
  [0x5c90c8, 0xe87060, 0x88c0dc, 0xf4d488, 0x5c90c8],
  [0xf4b0c0, 0xa8dcc4, 0xc4b0e4, 0xf8dc94, 0xa0d0e8],
  [0xf0a048, 0x50a898, 0xe87868, 0xf4cc68, 0x6898b8],
];

export default {
  situation: "beach",
  keywords: ["beach huts", "cabana", "seaside", "colorful", "beach"],
  lights: ["day", "golden", "shade"],
  tip: "Painted huts tint nearby skin, so stand a few paces out.",
  isIndoors: false,
  build({ variant }) {
    const colors = SCHEMES[variant];
    const row = [
      times(13, (i) => hut([i * 2.5 - 12.5, 0, -8.4], colors[i % 5], { isStriped: (i + variant) % 2 === 0 })),
      surfboard([1.28, 0, -6.7], colors[2], -5),
      surfboard([-3.7, 0, -6.7], colors[0], 6),
      lifeRing([-1.8, 1.25, -7.24]),
      bunting([-5, 2.95, -7.1], [-2.5, 2.95, -7.1], colors, 0.3),
      bunting([2.5, 2.95, -7.1], [5, 2.95, -7.1], colors, 0.3),
      tufts(
        times(12, (i) => [i * 2.5 - 11.3, 0, -6.9]),
        0.6,
        LEAF.olive,
        24,
      ),
    ];
    const meshes = arranged(
      variant,
      ground(surf(sand(0xf6e2b8), () => -15, 0x74d4cc, 0x2088b8)),
      group(row, { at: [0, 0, 1], turn: 12 }),
      headland(300, [-80, -30], 4, 0x68a078),
      parasol([5.6, 0, -3.2], colors[0], { tilt: 8 }),
      gulls([4, 7.4, -26], 0.4),
    );
    return {
      meshes,
      palette: {
        wall: masonry(lighten(colors[1], 0.3), [9, 0.16], colors[1]),
        stone: 0xd0c0b0,
        wood: 0xd0ac84,
        metal: CREAM,
        fabric: CREAM,
        accent: colors[0],
      },
    };
  },
};
