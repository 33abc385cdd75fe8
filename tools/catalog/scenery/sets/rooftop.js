import { box, cylinder, group, rod, sheet } from "../../mesh/shapes.js";
import { fract, times } from "../pieces/chance.js";
import { arranged } from "../pieces/cutouts.js";
import { house } from "../pieces/facades.js";
import { decking, masonry, paving } from "../pieces/grounds.js";
import { pottedPlant } from "../pieces/pots.js";
import { CITY_COLORS, skyline } from "../pieces/skyline.js";
import { stringLights } from "../pieces/street.js";
import { CREAM, IRON } from "../pieces/tones.js";

const SCHEMES = [
  { floor: decking(0xd8b48c), parapet: 0xd08c74, accent: 0x4c8c88 },
  { floor: paving(0xe4b498, [0.45, 0.45], { stagger: 0 }), parapet: 0xf4e8d8, accent: 0xe0a440 },
  { floor: paving(0xdcd8d4, [0.8, 0.8], { stagger: 0 }), parapet: 0xb0b8c0, accent: 0xdc6c58 },
  { floor: decking(0xc8b8ac), parapet: 0xe4c498, accent: 0x5878a8 },
];

function waterTower(at) {
  const staves = (x, y, z) =>
    fract(y * 1.8) < 0.08 ? IRON : fract(Math.atan2(x, z) * 5) < 0.5 ? 0xc09470 : 0xb48664;
  const legs = [-1, 1].map((side) => [
    rod([side, 0, 0], [side * 0.85, 2, 0], 0.06, IRON),
    rod([side, 0, 0], [-side * 0.85, 2, 0], 0.025, IRON),
  ]);
  return group(
    [
      box([3.2, 8, 3], 0xe0c4ac, { at: [0, -4.1, 0] }),
      box([3.5, 0.2, 3.3], CREAM, { at: [0, -0.1, 0] }),
      legs,
      cylinder(1.1, 2.1, staves, { at: [0, 3, 0] }),
      cylinder(1.25, 0.8, 0x787488, { top: 0, at: [0, 4.45, 0] }),
    ],
    { at },
  );
}

export default {
  situation: "city",
  keywords: ["rooftop", "skyline", "terrace", "city view"],
  lights: ["golden", "night", "day", "backlight", "silhouette"],
  tip: "Nothing blocks the low sun up here, so it lingers.",
  isIndoors: false,
  build({ variant, isNight }) {
    const { floor, parapet, accent } = SCHEMES[variant];
    const colors = CITY_COLORS[variant];
    const wall = masonry(parapet);
    const edge = [
      box([18, 0.62, 0.3], wall, { at: [0, 0.31, 0] }),
      box([18.2, 0.08, 0.42], CREAM, { at: [0, 0.66, 0] }),
    ];
    const neighbours = times(13, (i) =>
      house({
        wall: colors[i % 5],
        bays: 4,
        storeys: 4,
        isNight,
        at: [i * 9 - 53, -12.4 - (i % 3) * 1.1, -27 - (i % 2) * 9 + Math.abs(i - 6) ** 2 * 0.4],
      }),
    );
    const meshes = arranged(
      variant,
      sheet([18, 24], floor, { at: [0, 0, 8.4] }),
      sheet([3000, 3000], 0xa8acc0, { at: [0, -30, 0] }),
      group(edge, { at: [0, 0, -3.6] }),
      [-9, 9].map((x) => group(edge, { at: [x, 0, 5.4], turn: 90 })),
      neighbours,
      waterTower([-6.6, -1.4, -30]),
      skyline(110, 11, colors, { isNight, foot: -30 }),
      [-3.2, 3.2].map((x) => [
        rod([x, 0, -3.3], [x, 3.1, -3.3], 0.028, IRON),
        stringLights([x, 3.05, -3.3], [x * 2.8, 3.05, -2], isNight),
      ]),
      stringLights([-3.2, 3.05, -3.3], [3.2, 3.05, -3.3], isNight, 0.4),
      [
        [1.9, 1, "palm"],
        [1.25, 0.7, "shrub"],
        [-2.6, 1.5, "tree"],
        [-4.4, 1.1, "spiky"],
        [5, 1.5, "broad"],
      ].map(([x, height, kind]) => pottedPlant([x, 0, -3], height, { kind, pot: x > 1.5 ? CREAM : accent })),
    );
    return { meshes, palette: { wall, stone: 0xdcd4cc, wood: 0xb48458, metal: IRON, fabric: CREAM, accent } };
  },
};
