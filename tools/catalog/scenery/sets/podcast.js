import { darken, lighten } from "../../draw/color.js";
import { ball, box, cylinder, rod, tube } from "../../mesh/shapes.js";
import { cabinet, galleryWall, housePlant } from "../pieces/cabinets.js";
import { times } from "../pieces/chance.js";
import { slats, withRoundRug } from "../pieces/finishes.js";
import { decking } from "../pieces/grounds.js";
import { along, bothSides } from "../pieces/joinery.js";
import { floorLamp, neon, pendant, tableLamp } from "../pieces/lamps.js";
import { curtain } from "../pieces/openings.js";
import { shelves, stillLife } from "../pieces/ornaments.js";
import { placed, room } from "../pieces/room.js";
import { CHARCOAL, SCHEMES } from "../pieces/schemes.js";
import { GEAR_BLACK, microphone } from "../pieces/stands.js";
import { plate } from "../pieces/weights.js";
import chair from "../things/chair.js";
import micStand from "../things/micStand.js";
import table from "../things/table.js";

const LOOKS = [SCHEMES.teal, SCHEMES.plum, SCHEMES.slate, SCHEMES.sage];

const acousticTiles = (x, y, colors) =>
  times(7, (i) => {
    const [angle, out] = [(i * Math.PI) / 3, i < 6 ? 0.335 : 0];
    const at = [x + Math.cos(angle) * out, y + Math.sin(angle) * out, 0.025];
    return cylinder(0.185, 0.05, colors[i % colors.length], { sides: 6, turn: [90, 0, 0], at });
  });

const boomMic = (x, z, side) => [
  rod([x, 0.74, z], [x + side * 0.04, 1.32, z], 0.011, GEAR_BLACK),
  rod([x + side * 0.04, 1.32, z], [x + side * 0.3, 1.42, z], 0.011, GEAR_BLACK),
  microphone({ at: [x + side * 0.34, 1.33, z], turn: [0, 0, side * 205], scale: 1.8 }),
];

const headphones = (x, y, color) => [
  tube(
    along(0, Math.PI, 5, (angle) => [x + Math.cos(angle) * 0.085, y + Math.sin(angle) * 0.12, 0.07]),
    0.012,
    GEAR_BLACK,
  ),
  bothSides((side) =>
    ball(0.055, color, { at: [x + side * 0.075, y - 0.03, 0.07], scale: [0.6, 1, 1], sides: 10 }),
  ),
];

const speaker = (x, y) => [
  box([0.22, 0.34, 0.2], 0x646070, { at: [x, y + 0.17, 0.2] }),
  [
    [0.12, 0.075],
    [0.27, 0.035],
  ].map(([up, radius]) => plate(radius, 0.01, 0xf0dcb4, { at: [x, y + up, 0.3] })),
];

const soundWave = (x, y, color) =>
  [0.04, 0.1, 0.2, 0.12, 0.26, 0.16, 0.08, 0.14, 0.04].map((reach, i) => {
    const u = x + (i - 4) * 0.085;
    return neon(
      [
        [u, y - reach],
        [u, y + reach],
      ],
      color,
    );
  });

export default {
  situation: "creator",
  keywords: ["podcast", "recording studio", "interview", "streaming"],
  lights: ["studio", "night"],
  tip: "Keep one soft light on your face and lamps behind you.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { pale, deep, accent, fabric, wood } = scheme;
    const timber = slats(lighten(wood, 0.15));
    const painted = lighten(deep, 0.15);
    const isSlatted = (x) => (take.variant < 2 ? x < -0.55 : Math.abs(x) > 1.85);
    return room(take, scheme, {
      wall: (x) => (isSlatted(x) ? timber(x) : painted),
      floor: withRoundRug(decking(lighten(wood, 0.15)), 1.55, lighten(fabric, 0.45), lighten(accent, 0.2)),
      trim: darken(deep, 0.15),
      beams: wood,
      back: {
        decor: [
          box([0.95, 0.7, 0.03], darken(deep, 0.45), { at: [1.15, 2, 0.015], round: 0.014 }),
          soundWave(1.15, 2, accent),
          placed(table({ radius: 0.42, color: lighten(wood, 0.3) }, scheme), 1.2, 0.85),
          bothSides((side) => [
            boomMic(1.2 + side * 0.08, 0.85, side),
            placed(chair({ color: CHARCOAL }, scheme), 1.2 + side * 0.68, 0.7, -side * 65),
          ]),
          stillLife("cups", 0.2, [1.2, 0.74, 1.1], scheme),
          acousticTiles(-1.2, 1.95, [accent, pale, fabric, darken(deep, 0.15)]),
          cabinet(-1.45, [1.7, 0.72, 0.42], darken(deep, 0.1), { fronts: [4, 1], legs: 0.16, top: wood }),
          speaker(-0.78, 0.72),
          speaker(-2.1, 0.72),
          tableLamp([-1.2, 0.72, 0.24], accent),
          stillLife("books", 0.3, [-1.65, 0.72, 0.2], scheme),
          [accent, fabric].map((color, i) => headphones(2 + i * 0.3, 1.75, color)),
          shelves(["books print plant", "pile books urn", "ivy books print"], 1, [3.15, 1.2], scheme),
          placed(micStand({}), -2.45, 0.95),
          housePlant(-3, 0.5, 1.5, "broad"),
          floorLamp(-3.5, 0.5, wood),
          housePlant(2.6, 0.6, 1.1, "spiky"),
          [0.6, 1.9].map((x) => pendant([x, 2.6, 0.8], "globe")),
        ],
      },
      left: { decor: [curtain(0, 3.2, 3.4, darken(deep, 0.1))] },
      right: galleryWall(scheme, "books pile plant"),
    });
  },
};
