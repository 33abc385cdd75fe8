import { darken, lighten } from "../../draw/color.js";
import { ball, box, cylinder, group, lathe, rod, slab } from "../../mesh/shapes.js";
import { housePlant, windowWall } from "../pieces/cabinets.js";
import { hash, times } from "../pieces/chance.js";
import { boarding, pegboard, terrazzo } from "../pieces/finishes.js";
import { masonry, paving } from "../pieces/grounds.js";
import { along, bothSides, corners } from "../pieces/joinery.js";
import { pendant } from "../pieces/lamps.js";
import { windowAt } from "../pieces/openings.js";
import { shelves, stillLife, vessel } from "../pieces/ornaments.js";
import { placed, room } from "../pieces/room.js";
import { CHARCOAL, IVORY, SCHEMES } from "../pieces/schemes.js";
import { STEEL } from "../pieces/weights.js";
import easel from "../things/easel.js";
import stool from "../things/stool.js";

const LOOKS = [SCHEMES.clay, SCHEMES.olive, SCHEMES.sky, SCHEMES.ochre];
const WET_CLAY = 0xc8906c;

const pottersWheel = (x, z, color) =>
  group(
    [
      times(3, (i) => rod([0, 0, 0.3], [0, 0.4, 0.16], 0.025, CHARCOAL, { turn: i * 120 + 60 })),
      lathe(
        [
          [0, 0.38],
          [0.26, 0.38],
          [0.32, 0.44],
          [0.33, 0.54],
          [0.31, 0.54],
          [0.29, 0.46],
          [0, 0.46],
        ],
        color,
      ),
      cylinder(0.17, 0.04, STEEL, { at: [0, 0.55, 0] }),
      vessel("urn", WET_CLAY, { at: [0, 0.57, 0], scale: 1.3, sides: 20 }),
    ],
    { at: [x, 0, z] },
  );

const workbench = (x, width, scheme) => [
  box([width, 0.06, 0.62], lighten(scheme.wood, 0.2), { at: [x, 0.85, 0.33] }),
  box([width - 0.1, 0.03, 0.5], scheme.wood, { at: [x, 0.2, 0.33] }),
  corners((u, w) =>
    box([0.07, 0.82, 0.07], scheme.deep, { at: [x + u * (width / 2 - 0.08), 0.41, 0.33 + w * 0.24] }),
  ),
  along(x - width * 0.3, x + width * 0.3, 3, (u, i) =>
    vessel(i % 2 ? "jar" : "urn", scheme.wares[i], { at: [u, 0.215, 0.38], scale: 1.8 }),
  ),
];

const toolBoard = (x, y, wood) => [
  box([1.1, 0.6, 0.02], pegboard(0xe8cca0), { at: [x, y, 0.01] }),
  along(x - 0.45, x + 0.45, 8, (u, i) => {
    const foot = y - 0.02 - hash(i, 4) * 0.16;
    return [
      rod([u, y + 0.22, 0.035], [u, foot, 0.035], 0.012, i % 2 ? wood : 0xc8685c, { sides: 6 }),
      i % 3
        ? ball(0.022, CHARCOAL, { at: [u, foot - 0.03, 0.035], scale: [1, 2, 0.5], sides: 8 })
        : box([0.07, 0.08, 0.01], STEEL, { at: [u, foot - 0.03, 0.035] }),
    ];
  }),
];

const apron = (x, y, color) =>
  group(
    [
      slab(
        [
          [-0.11, -0.2],
          [-0.14, -0.4],
          [-0.23, -0.48],
          [-0.25, -1.05],
          [0.25, -1.05],
          [0.23, -0.48],
          [0.14, -0.4],
          [0.11, -0.2],
        ],
        0.02,
        color,
      ),
      box([0.26, 0.16, 0.026], lighten(color, 0.25), { at: [0, -0.7, 0] }),
      bothSides((side) => rod([0, 0, 0], [side * 0.1, -0.21, 0], 0.008, 0x9a6c4c)),
    ],
    { at: [x, y, 0.04] },
  );

export default {
  situation: "creator",
  keywords: ["workshop", "pottery", "craft", "art studio", "maker"],
  lights: ["window", "golden"],
  tip: "Low side light from a window shows texture in handmade work.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { pale, deep, accent, wood } = scheme;
    const isBarn = take.variant > 1;
    const pots = { ...scheme, wares: [...scheme.wares, WET_CLAY, 0xe8d0b0] };
    const window = { frame: darken(deep, 0.2), panes: [4, 3], isArched: !isBarn };
    return room(take, scheme, {
      wall: isBarn ? boarding(pale, 0.2) : masonry(lighten(pale, 0.3), [0.24, 0.085], darken(pale, 0.07)),
      floor: isBarn ? terrazzo(0xe0d6c8, [deep, accent, IVORY], 2) : paving(0xe0b090, [0.4, 0.2]),
      beams: wood,
      back: {
        openings: [windowAt([-1.35, 1.1], [1.5, 1.85], window)],
        decor: [
          shelves(
            [
              "urn bowl urn urn bowl",
              "bowl cups dish vase cups",
              "vase urn bottles bowl urn",
              "dish vase cups urn dish",
              "urn ivy vase bottles vase",
            ],
            1.45,
            [1.3, 0.55],
            pots,
            0.4,
          ),
          bothSides((side) => box([0.04, 2.45, 0.22], wood, { at: [1.3 + side * 0.745, 1.225, 0.11] })),
          pottersWheel(0.95, 1, lighten(deep, 0.2)),
          placed(stool({ height: 0.45 }, scheme), 1.6, 0.95),
          workbench(-1.35, 1.7, pots),
          workbench(-3.05, 1.5, pots),
          stillLife("blooms jars bowl brushes vase", 1.6, [-1.35, 0.88, 0.4], pots),
          stillLife("brushes bottles bowl cups", 1.3, [-3.05, 0.88, 0.4], pots),
          toolBoard(-3, 1.6, wood),
          shelves(["jars ivy jars bags"], 1.1, [-3, 2.1], pots),
          apron(2.42, 1.95, accent),
          placed(easel({}, scheme), 3.1, 0.8, -25),
          housePlant(3.7, 0.4, 1.9, "tree", WET_CLAY),
          [-2.3, 0.95, 2.5].map((x) => pendant([x, 2.62, 1], "dome", deep)),
        ],
      },
      left: windowWall(window),
      right: {
        decor: [
          workbench(0, 2, pots),
          stillLife("urn vase bowl urn dish", 1.8, [0, 0.88, 0.35], pots),
          shelves(["cups bowl cups vase urn", "ivy dish vase dish urn"], 1.9, [0, 1.5], pots),
        ],
      },
    });
  },
};
