import { lighten, mix } from "../../draw/color.js";
import { box, group, lathe, ring, rod, slab, tube } from "../../mesh/shapes.js";
import { bookcase, cabinet, housePlant, windowWall } from "../pieces/cabinets.js";
import { dado, flowerTiles, glazedTiles } from "../pieces/finishes.js";
import { masonry, paving } from "../pieces/grounds.js";
import { along } from "../pieces/joinery.js";
import { pendant } from "../pieces/lamps.js";
import { windowAt } from "../pieces/openings.js";
import { shelves, stillLife, wallClock } from "../pieces/ornaments.js";
import { CEILING, room } from "../pieces/room.js";
import { BRASS, CHARCOAL, IVORY, SCHEMES } from "../pieces/schemes.js";
import { striped } from "../pieces/upholstery.js";
import { STEEL } from "../pieces/weights.js";

const LOOKS = [SCHEMES.sage, SCHEMES.sky, SCHEMES.ochre, SCHEMES.blush];
const COPPER = 0xd48c5c;

const cooker = (x, color) =>
  group(
    [
      box([0.78, 0.88, 0.62], IVORY, { at: [0, 0.48, 0.33], round: 0.02 }),
      box([0.76, 0.025, 0.58], CHARCOAL, { at: [0, 0.93, 0.33] }),
      box([0.54, 0.32, 0.02], 0x6c6874, { at: [0, 0.44, 0.64] }),
      rod([-0.3, 0.7, 0.68], [0.3, 0.7, 0.68], 0.012, BRASS),
      box([0.17, 0.3, 0.035], striped(IVORY, color, 0.045, 0.35), { at: [0.15, 0.57, 0.68] }),
      along(-0.28, 0.28, 5, (u) => rod([u, 0.82, 0.63], [u, 0.82, 0.67], 0.022, BRASS)),
      lathe(
        [
          [0.12, 0],
          [0.135, 0.13],
          [0.145, 0.135],
          [0.03, 0.17],
          [0.025, 0.2],
          [0, 0.2],
        ],
        color,
        { at: [-0.17, 0.94, 0.42] },
      ),
      lathe(
        [
          [0.095, 0],
          [0.09, 0.08],
          [0.05, 0.14],
          [0, 0.16],
        ],
        COPPER,
        { at: [0.2, 0.94, 0.38] },
      ),
      ring(0.065, 0.007, CHARCOAL, { at: [0.2, 1.11, 0.38] }),
      rod([0.27, 1, 0.38], [0.35, 1.08, 0.38], 0.016, COPPER, { top: 0.009 }),
      slab(
        [
          [-0.44, 1.9],
          [0.44, 1.9],
          [0.44, 2],
          [0.2, 2.4],
          [0.2, CEILING],
          [-0.2, CEILING],
          [-0.2, 2.4],
          [-0.44, 2],
        ],
        0.42,
        IVORY,
        { at: [0, 0, 0.21], casts: false },
      ),
      box([0.92, 0.06, 0.46], COPPER, { at: [0, 1.91, 0.22], casts: false }),
    ],
    { at: [x, 0, 0] },
  );

const panRail = (x, y) => [
  rod([x - 0.32, y, 0.04], [x + 0.32, y, 0.04], 0.008, BRASS),
  along(-0.22, 0.2, 3, (u, i) => [
    rod([x + u, y, 0.05], [x + u, y - 0.16, 0.05], 0.009, CHARCOAL),
    rod([x + u, y - 0.25 + i * 0.02, 0.02], [x + u, y - 0.25 + i * 0.02, 0.07], 0.105 - i * 0.02, COPPER, {
      sides: 18,
    }),
  ]),
];

const sink = (x) => [
  box([0.62, 0.24, 0.5], IVORY, { at: [x, 0.81, 0.41], round: 0.02 }),
  tube(
    [
      [x, 0.92, 0.12],
      [x, 1.2, 0.12],
      [x + 0.07, 1.28, 0.2],
      [x + 0.14, 1.18, 0.28],
    ],
    0.013,
    BRASS,
  ),
];

const fridge = (x, color) => [
  [
    [1.15, 0.62],
    [0.5, 1.455],
  ].map(([tall, y]) => box([0.72, tall, 0.66], color, { at: [x, y, 0.35], round: 0.06 })),
  [1.08, 1.32].map((y) => rod([x - 0.28, y, 0.7], [x - 0.08, y, 0.7], 0.014, STEEL)),
  box([0.12, 0.15, 0.004], IVORY, { at: [x + 0.14, 1.46, 0.682], turn: [0, 0, 8] }),
];

export default {
  situation: "everyday",
  keywords: ["kitchen", "home", "cooking", "breakfast"],
  lights: ["window", "golden", "night"],
  tip: "Switch off the ceiling lights; pale counters bounce daylight upward.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { pale, deep, accent, wood } = scheme;
    const isCottage = take.variant < 2;
    const worktop = isCottage ? wood : IVORY;
    const splashback = isCottage
      ? masonry(0xfcf7ec, [0.2, 0.1], 0xe0d6c8)
      : glazedTiles(lighten(accent, 0.62));
    return room(take, scheme, {
      wall: dado(splashback, pale, 1.5, IVORY),
      floor: isCottage
        ? flowerTiles(0xf4ead8, mix(deep, 0xf4ead8, 0.55))
        : paving(0xe4b494, [0.34, 0.34], { stagger: 0 }),
      beams: wood,
      view: isCottage ? "garden" : "sea",
      back: {
        openings: [windowAt([-1.25, 1.15], [1.25, 1.55], { isArched: !isCottage, panes: [2, 2] })],
        decor: [
          cabinet(-1.42, [4.15, 0.92, 0.6], deep, { fronts: [8, 1], top: worktop }),
          cabinet(2.05, [1.2, 0.92, 0.6], deep, { fronts: [2, 3], top: worktop }),
          cooker(1.05, accent),
          panRail(1.05, 1.74),
          sink(-1.25),
          fridge(3.1, lighten(accent, 0.3)),
          stillLife("fruit bottles jars brushes", 1.35, [-0.08, 0.92, 0.3], scheme),
          stillLife("blooms jars dish plant", 1.6, [-2.55, 0.92, 0.25], scheme),
          stillLife("plant plant", 1.1, [-1.25, 1.155, -0.03], scheme),
          stillLife("dish cups fruit", 1, [2.05, 0.92, 0.25], scheme),
          stillLife("ivy urn", 0.6, [3.1, 1.7, 0.5], scheme),
          shelves(["cups bowl jars", "dish jars ivy"], 0.95, [2.1, 1.62], scheme),
          shelves(["jars cups dish bowl", "ivy books vase jars"], 1.3, [-2.75, 1.62], scheme),
          wallClock(-3, 2.7, 0.17, accent),
          [-0.75, -1.9, 2].map((x) =>
            pendant([x, 2.45, 0.9], isCottage ? "cone" : "basket", isCottage ? accent : 0xdcb47c),
          ),
        ],
      },
      left: windowWall({}),
      right: {
        decor: [
          bookcase(
            0,
            1.6,
            [
              "urn bowl urn",
              "jars bottles jars bags",
              "dish dish cups dish",
              "books bowl jars plant",
              "ivy vase dish urn",
            ],
            scheme,
          ),
          housePlant(1.4, 0.4, 1.6, "tree"),
        ],
      },
    });
  },
};
