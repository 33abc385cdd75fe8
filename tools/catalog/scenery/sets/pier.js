import { darken } from "../../draw/color.js";
import { box, group, rod, sheet } from "../../mesh/shapes.js";
import { times } from "../pieces/chance.js";
import { arranged, mirrored } from "../pieces/cutouts.js";
import { postAndRail } from "../pieces/fences.js";
import { decking, masonry } from "../pieces/grounds.js";
import { headland } from "../pieces/horizon.js";
import { ferrisWheel, gulls, hut, lifeRing } from "../pieces/seaside.js";
import { bunting, lampPost, stringLights } from "../pieces/street.js";
import { CREAM } from "../pieces/tones.js";
import { sailboat, water } from "../pieces/water.js";

const SCHEMES = [
  { boards: 0xdcb890, rail: 0xfffaf0, accent: 0xe06858, deep: 0x2488b8 },
  { boards: 0xccc0b4, rail: 0x78bcb8, accent: 0xf0b448, deep: 0x2c78b0 },
  { boards: 0xd0a480, rail: 0xb08c68, accent: 0x4c8cb0, deep: 0x1c9cac },
  { boards: 0xe8d4b8, rail: 0xfffaf0, accent: 0x58a898, deep: 0x3c80bc },
];
const HALF = 2.7;
const END = -7;

export default {
  situation: "beach",
  keywords: ["pier", "boardwalk", "jetty", "sea", "seaside"],
  lights: ["golden", "day", "backlight", "silhouette", "night"],
  tip: "Water on both sides bounces extra light into the shadows.",
  isIndoors: false,
  build({ variant, isNight }) {
    const { boards, rail, accent, deep } = SCHEMES[variant];
    const planks = decking(boards);
    const swag = [
      [0.1 - HALF, 2.6, -1],
      [0.1 - HALF, 2.6, END],
    ];
    const side = [
      postAndRail(32, rail, { at: [-HALF + 0.1, 0, END + 16], turn: 90, rails: [0.32, 0.64, 0.96], span: 2 }),
      [-1, END].map((z) => lampPost([-HALF + 0.1, 0, z], isNight, darken(accent, 0.3))),
      isNight ? stringLights(...swag, isNight) : bunting(...swag, [accent, CREAM]),
    ];
    const funfair = [
      box([44, 0.5, 5], boards, { at: [0, 0.4, 0] }),
      times(22, (i) => rod([i * 2 - 21, -2, 2], [i * 2 - 21, 0.4, 2], 0.14, 0x887068, { sides: 5 })),
      ferrisWheel([-18, 0.6, 0], 13, [accent, 0xf4c458, 0xf090a0], isNight),
      times(6, (i) => hut([i * 4.4 - 9, 0.6, 1], i % 2 ? accent : 0xf090a0, { isStriped: true })),
    ];
    const meshes = arranged(
      variant,
      sheet([HALF * 2, 32], (x, y, z, pixel) => planks(z, y, x, pixel), { at: [0, 0, END + 16] }),
      sheet([6000, 6000], water(0x70ccd0, deep, 4), { at: [0, -1.6, 0], ink: "none" }),
      side,
      mirrored(side),
      postAndRail(HALF * 2, rail, { at: [0, 0, END], rails: [0.32, 0.64, 0.96] }),
      lifeRing([-1.6, 0.66, END + 0.12]),
      group(funfair, { at: [30, 0, -76] }),
      headland(400, [-70, -9], 3, 0x70a090),
      sailboat([-34, -1.6, -70], 5, accent),
      !isNight && gulls([-5, 7, -30], 0.45),
    );
    return {
      meshes,
      palette: {
        wall: masonry(0xf8f0e4, [9, 0.16], 0xd4c8bc),
        stone: 0xc8bcb4,
        wood: darken(boards, 0.15),
        metal: rail,
        fabric: CREAM,
        accent,
      },
    };
  },
};
