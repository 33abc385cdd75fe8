import { darken, lighten, mix } from "../../draw/color.js";
import { ball, box, cylinder, group, lathe, rod } from "../../mesh/shapes.js";
import { galleryWall, windowWall } from "../pieces/cabinets.js";
import { fract, hash } from "../pieces/chance.js";
import { boarding, chequer, dado, flowerTiles, glazedTiles, slats } from "../pieces/finishes.js";
import { masonry } from "../pieces/grounds.js";
import { along, bothSides } from "../pieces/joinery.js";
import { pendant } from "../pieces/lamps.js";
import { windowAt } from "../pieces/openings.js";
import { shelves, stillLife, vessel } from "../pieces/ornaments.js";
import { placed, room } from "../pieces/room.js";
import { BRASS, CHARCOAL, IVORY, SCHEMES } from "../pieces/schemes.js";
import { STEEL } from "../pieces/weights.js";
import chair from "../things/chair.js";
import stool from "../things/stool.js";
import table from "../things/table.js";

const LOOKS = [SCHEMES.sage, SCHEMES.clay, SCHEMES.teal, SCHEMES.ochre];

const espressoMachine = (color, at) =>
  group(
    [
      box([0.62, 0.2, 0.36], color, { at: [0, 0.32, 0], round: 0.04 }),
      box([0.58, 0.24, 0.2], STEEL, { at: [0, 0.12, -0.07] }),
      box([0.62, 0.05, 0.38], STEEL, { at: [0, 0.025, 0.01] }),
      bothSides((side) => [
        cylinder(0.04, 0.06, STEEL, { at: [side * 0.14, 0.2, 0.11], sides: 10 }),
        rod([side * 0.14, 0.18, 0.12], [side * 0.14 + 0.07, 0.17, 0.27], 0.013, CHARCOAL),
        vessel("cup", IVORY, { at: [side * 0.14, 0.05, 0.11] }),
        rod([side * 0.14, 0.33, 0.17], [side * 0.14, 0.33, 0.19], 0.034, IVORY),
      ]),
      along(-0.2, 0.2, 4, (x) => vessel("cup", IVORY, { at: [x, 0.42, 0] })),
    ],
    { at },
  );

const cakeStand = (icing, at) =>
  group(
    [
      lathe(
        [
          [0.07, 0],
          [0.018, 0.03],
          [0.018, 0.09],
          [0.16, 0.11],
          [0, 0.112],
        ],
        IVORY,
        { sides: 16 },
      ),
      cylinder(
        0.12,
        0.12,
        (x, y) =>
          y > 0.025 + Math.sin(x * 110) * 0.012 ? icing : Math.abs(y + 0.02) < 0.008 ? IVORY : 0xe0b070,
        { at: [0, 0.17, 0] },
      ),
      along(-0.07, 0.07, 3, (x) => ball(0.017, 0xc8484c, { at: [x, 0.243, 0.03], sides: 6 })),
    ],
    { at },
  );

function menuBoard(x, y, wood) {
  const chalked = (u, v) => {
    const [cupU, cupV] = [u, v - 0.27];
    if (
      cupV < 0 &&
      (cupU * cupU + cupV * cupV < 0.0064 || (Math.abs(cupV + 0.092) < 0.005 && Math.abs(cupU) < 0.1))
    )
      return IVORY;
    if (Math.abs(Math.sqrt((cupU - 0.085) ** 2 + (cupV + 0.03) ** 2) - 0.022) < 0.005) return IVORY;
    const row = (0.12 - v) / 0.085;
    const isEntry = u > -0.22 && (u < hash(Math.floor(row)) * 0.18 - 0.06 || (u > 0.16 && u < 0.22));
    return row > 0 && row < 5 && fract(row) > 0.8 && isEntry ? 0xdcdcd0 : 0x566864;
  };
  return [
    box([0.64, 0.82, 0.03], wood, { at: [x, y, 0.015] }),
    box([0.58, 0.76, 0.01], chalked, { at: [x, y, 0.032] }),
  ];
}

const tableForTwo = (x, z, scheme) => [
  placed(table({ radius: 0.32 }, scheme), x, z),
  stillLife("cups blooms", 0.42, [x, 0.74, z], scheme),
  bothSides((side) => placed(chair({}, scheme), x + side * 0.55, z - 0.05, -side * 70)),
];

export default {
  situation: "everyday",
  keywords: ["cafe", "coffee shop", "coffee", "brunch", "restaurant"],
  lights: ["window", "golden", "night"],
  tip: "Take the window table and turn your face toward the glass.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { pale, deep, accent, wood } = scheme;
    const isBistro = take.variant < 2;
    const style = { isArched: isBistro, frame: darken(deep, 0.25), panes: [3, 2] };
    return room(take, scheme, {
      wall: dado(glazedTiles(lighten(deep, 0.15), [0.08, 0.2]), isBistro ? pale : masonry(pale), 1.25, wood),
      floor: isBistro
        ? chequer(0xf4ead8, mix(deep, 0xe8dcc8, 0.55))
        : flowerTiles(0xf2e8d6, mix(deep, 0xf2e8d6, 0.55)),
      view: "street",
      beams: wood,
      depth: 3.2,
      back: {
        openings: [-1.3, -3].map((x) => windowAt([x, 0.8], [1.35, 2.15], style)),
        decor: [
          box([3.3, 0.95, 0.55], isBistro ? slats(wood) : boarding(deep), { at: [2.05, 0.475, 0.85] }),
          box([3.4, 0.045, 0.64], IVORY, { at: [2.05, 0.97, 0.85] }),
          rod([0.42, 0.18, 1.2], [3.7, 0.18, 1.2], 0.014, BRASS),
          espressoMachine(accent, [0.98, 0.99, 0.85]),
          cakeStand(0xf4c0b8, [1.65, 0.99, 0.95]),
          stillLife("cups jars fruit blooms", 1.6, [2.75, 0.99, 0.9], scheme),
          shelves(["bags cups jars bags", "ivy jars bags plant"], 1.2, [1.25, 1.72], scheme),
          menuBoard(2.35, 1.98, wood),
          shelves(["bottles cups dish", "jars bottles ivy"], 1, [3.35, 1.72], scheme),
          [0.75, 1.75, 2.95, -1.3, -3].map((x) =>
            pendant([x, x < 0 ? 2.75 : 2.45, 0.85], isBistro ? "globe" : "dome", accent),
          ),
          [2, 2.7].map((x) => placed(stool({}, scheme), x, 1.38)),
          tableForTwo(-1.3, 0.75, scheme),
          tableForTwo(-3.05, 0.9, scheme),
        ],
      },
      left: windowWall(style, tableForTwo(-0.6, 1.1, scheme)),
      right: galleryWall(scheme, "bottles bags blooms"),
    });
  },
};
