import { GLOW, mix, smoothstep } from "../../draw/color.js";
import { cylinder, group, ring, rod, tube } from "../../mesh/shapes.js";
import { times } from "../pieces/chance.js";
import { arranged } from "../pieces/cutouts.js";
import { terrace } from "../pieces/facades.js";
import { CREAM, IRON } from "../pieces/tones.js";
import { ground, masonry, paving } from "../pieces/grounds.js";
import { pottedPlant } from "../pieces/pots.js";
import { CITY_COLORS, skyline } from "../pieces/skyline.js";
import { bicycle } from "../pieces/street.js";

const SCHEMES = [
  { walls: [0xf4d4c4, 0xf8ecd4, 0xc8dcd4], fronts: [0x4c8c80, 0xdc7468, 0xe8b450] },
  { walls: [0xf0e4d0, 0xd8a088, 0xe8d0a8], fronts: [0x486898, 0xb85058, 0x5c9474] },
  { walls: [0xd0dcec, 0xf8e0b0, 0xf4ccd0], fronts: [0xe890a0, 0x68b0b0, 0x8c7cb8] },
  { walls: [0xe4d8cc, 0xb8c8b8, 0xecc0a0], fronts: [0xe09848, 0x50606c, 0xc86450] },
];
const NEON = [0xff78b4, 0x70ecf0, 0xffe070];
const EMBLEMS = [
  (angle) => [
    0.2 * Math.sin(angle) ** 3,
    0.16 * Math.cos(angle) - 0.06 * Math.cos(2 * angle) - 0.025 * Math.cos(3 * angle) + 0.02,
  ],
  (angle) => [Math.sin(angle), Math.cos(angle)].map((part) => part * (0.16 + 0.06 * Math.cos(angle * 5))),
  (angle) => [0.22 * Math.sin(angle) ** 3, 0.24 * Math.cos(angle) ** 3],
];

/** A round hanging sign whose emblem is a neon tube. */
function sign(at, kind, color, isNight) {
  const gas = (index) => (isNight ? NEON[index % 3] | GLOW : CREAM);
  const emblem = times(20, (i) => [...EMBLEMS[kind]((i * Math.PI) / 10), 0.05]);
  const parts = [
    cylinder(0.34, 0.05, isNight ? mix(0x382858, NEON[kind], 0.25) | GLOW : color, { turn: [90, 0, 0] }),
    tube(emblem, 0.017, gas(kind), { closed: true, sides: 4, ink: "none" }),
    ring(0.33, 0.014, gas(kind + 1), { at: [0, 0, 0.04], ink: "none" }),
    rod([0, 0.3, 0], [0, 0.42, 0], 0.03, IRON),
    rod([0, 0.4, 0.04], [0, 0.4, -1.15], 0.024, IRON),
  ];
  return group(parts, { at });
}

export default {
  situation: "city",
  keywords: ["shops", "shopping", "storefront", "street", "neon", "awning"],
  lights: ["shade", "night", "day", "golden"],
  tip: "Shop windows give a broad, soft light after dark.",
  isIndoors: false,
  build({ variant, isNight }) {
    const { walls, fronts } = SCHEMES[variant];
    const flags = paving(0xe8dcd0, [0.55, 0.55]);
    const spill = (x, y, z, pixel) =>
      mix(flags(x, y, z, pixel), 0xffc060, isNight ? smoothstep(-1, -6, z) * 0.8 : 0);
    const shops = times(11, (i) => ({
      wall: walls[i % 3],
      shop: fronts[i % 3],
      door: fronts[i % 3],
      doorBay: 1,
      canopy: fronts[i % 3],
      isArched: i % 2 === 0,
      hasBalconies: i % 3 === 1,
      bloom: i % 3 === 0 && 0xf08890,
    }));
    const frontage = [
      ground(spill),
      terrace(shops, { isNight, at: [-16.4, 0, -6.4] }),
      times(7, (i) => {
        const x = i * 4 - 8.4;
        return [
          sign([x, 2.5, -5.4], i % 3, fronts[(i + 1) % 3], isNight),
          isNight &&
            rod([x + 0.4, 2.94, -6.3], [x + 3.6, 2.94, -6.3], 0.028, NEON[(i + 2) % 3] | GLOW, {
              ink: "none",
            }),
          pottedPlant([x, 0, -6], 1.25, { kind: i % 2 ? "palm" : "tree", pot: CREAM }),
          [0.7, 1.15, 1.6].map(
            (along, k) =>
              i % 3 === 2 &&
              pottedPlant([x + along, 0, -5.9], 0.7, {
                kind: "shrub",
                bloom: [0xf08890, 0xf8d060, 0xfff4e4][k],
              }),
          ),
        ];
      }),
      bicycle([5, 0, -5.6], fronts[1]),
    ];
    const meshes = arranged(
      variant,
      group(frontage, { turn: 16 }),
      skyline(120, 14, CITY_COLORS[variant], { isNight }),
    );
    return {
      meshes,
      palette: {
        wall: masonry(walls[1]),
        stone: 0xdcd0c4,
        wood: 0xb07c54,
        metal: IRON,
        fabric: CREAM,
        accent: fronts[0],
      },
    };
  },
};
