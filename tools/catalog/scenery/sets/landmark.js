import { box, cylinder, group, lathe, tube } from "../../mesh/shapes.js";
import { fract, times } from "../pieces/chance.js";
import { backdrop, mirrored } from "../pieces/cutouts.js";
import { terrace } from "../pieces/facades.js";
import { bush, cypress, LEAF, tree } from "../pieces/foliage.js";
import { ground, masonry, paving } from "../pieces/grounds.js";
import { treeline } from "../pieces/horizon.js";
import { monument } from "../pieces/monuments.js";
import { lampPost } from "../pieces/street.js";
import { CREAM, IRON } from "../pieces/tones.js";

const SCHEMES = [
  { design: "basilica", stone: 0xf0c890, roof: 0x3ca090, leaves: LEAF.fresh },
  { design: "belfry", stone: 0xe09c7c, roof: 0x4c8c94, leaves: LEAF.lime },
  { design: "palace", stone: 0xf4c4b0, roof: 0x48a0c4, leaves: LEAF.blossom },
  { design: "rotunda", stone: 0xe8ac80, roof: 0xe8ac40, leaves: LEAF.olive },
];
const WALLS = [0xf4dcb4, 0xecbca4, 0xf8ecd8, 0xe8c890];

function fountain(at) {
  const profile = [
    [1.5, 0],
    [1.5, 0.4],
    [1.35, 0.4],
    [1.35, 0.3],
    [0.25, 0.3],
    [0.14, 1],
    [0.75, 1.25],
    [0.1, 1.27],
    [0.08, 1.7],
    [0.36, 1.85],
    [0.05, 1.87],
    [0, 2.2],
  ];
  const jets = times(8, (i) =>
    tube(
      [
        [0.7, 1.27, 0],
        [0.95, 1, 0],
        [1.08, 0.3, 0],
      ],
      0.018,
      0xd4f0f8,
      { turn: i * 45, sides: 4, ink: "none" },
    ),
  );
  return group([lathe(profile, 0xd8c0a8), cylinder(1.36, 0.02, 0x8cd0dc, { at: [0, 0.34, 0] }), jets], {
    at,
  });
}

export default {
  situation: "travel",
  keywords: ["landmark", "monument", "square", "tower", "sightseeing"],
  lights: ["day", "golden", "night", "shade", "backlight"],
  tip: "Come early, when low sun lights both monument and face.",
  isIndoors: false,
  build({ variant, isNight }) {
    const { design, stone, roof, leaves } = SCHEMES[variant];
    const [pale, inlay] = [
      paving(0xf0e2cc, [0.6, 0.6], { stagger: 0 }),
      paving(0xdcbca8, [0.3, 0.3], { stagger: 0 }),
    ];
    const wing = terrace(
      times(8, (i) => ({ wall: WALLS[i % 4], bays: 3, storeys: 2 + (i % 2), shop: i % 2 ? roof : 0xc87860 })),
      { roof: 0xc8806c, isArched: true, isNight, at: [-46, 0, -14], turn: 55 },
    );
    const meshes = backdrop(
      ground((x, y, z, pixel) =>
        (fract((x + 2.1) / 3.6) < 1 / 12 || fract((z + 2) / 3.6) < 1 / 12 ? inlay : pale)(x, y, z, pixel),
      ),
      treeline(95, 3.6, 0x80ac90),
      // Left of the axis and under 13° high, so that it is whole beside a standing figure and above a selfie.
      monument(design, [-6, 0, -40], design === "belfry" ? 11.4 : 10.4, { stone, roof, isNight }),
      wing,
      mirrored(wing),
      fountain([2.9, 0, -12]),
      [
        [-12.6, -38],
        [-14, -37],
        [5.4, -44],
        [7, -43],
      ].map(([x, z]) => cypress([x, 0, z], 5.5)),
      [
        [9, -26],
        [-12, -20],
        [13, -14],
        [-16, -9],
      ].map(([x, z]) => tree([x, 0, z], 5.4, leaves)),
      [
        [-5.4, -10],
        [5.8, -9],
        [-10.5, -30],
      ].map(([x, z]) => lampPost([x, 0, z], isNight)),
      [-3.9, 6.2].map((x) => [
        box([5, 0.2, 1.4], 0xe8d8c0, { at: [x, 0.1, -6] }),
        times(7, (i) => bush([x - 2.1 + i * 0.7, 0.15, -5.8], 0.45, LEAF.deep, i % 2 ? 0xf07878 : 0xfff0e0)),
      ]),
    );
    return {
      meshes,
      palette: {
        wall: masonry(stone, [0.7, 0.32]),
        stone: 0xe8d8c0,
        wood: 0xa87450,
        metal: IRON,
        fabric: CREAM,
        accent: roof,
      },
    };
  },
};
