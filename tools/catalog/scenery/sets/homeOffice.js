import { GLOW, lighten } from "../../draw/color.js";
import { ball, box, cylinder, rod } from "../../mesh/shapes.js";
import { artwork, framedArt } from "../pieces/artworks.js";
import { bookcase, cabinet, galleryWall, housePlant, windowWall } from "../pieces/cabinets.js";
import { hash, times } from "../pieces/chance.js";
import { dado, parquet, withRug } from "../pieces/finishes.js";
import { floorLamp, pendant } from "../pieces/lamps.js";
import { windowAt } from "../pieces/openings.js";
import { shelves, stillLife } from "../pieces/ornaments.js";
import { placed, room } from "../pieces/room.js";
import { IVORY, SCHEMES } from "../pieces/schemes.js";
import { checked } from "../pieces/upholstery.js";
import { STEEL } from "../pieces/weights.js";
import chair from "../things/chair.js";
import desk from "../things/desk.js";

const LOOKS = [SCHEMES.sage, SCHEMES.slate, SCHEMES.mint, SCHEMES.ochre];

const computer = (x, z, { inks, deep }) => [
  box([0.62, 0.42, 0.025], lighten(deep, 0.4), { at: [x, 1.08, z], round: 0.012 }),
  box(
    [0.58, 0.33, 0.004],
    artwork(
      0,
      [0.58, 0.33],
      inks.map((ink) => ink | GLOW),
    ),
    { at: [x, 1.105, z + 0.013] },
  ),
  box([0.13, 0.16, 0.02], STEEL, { at: [x, 0.82, z - 0.02] }),
  box([0.36, 0.014, 0.12], IVORY, { at: [x, 0.75, z + 0.26] }),
];

const deskLamp = (x, z, color) => [
  cylinder(0.07, 0.02, color, { at: [x, 0.75, z] }),
  rod([x, 0.75, z], [x + 0.1, 1.05, z], 0.009, color),
  rod([x + 0.1, 1.05, z], [x - 0.08, 1.28, z], 0.009, color),
  rod([x - 0.07, 1.3, z], [x - 0.16, 1.17, z + 0.03], 0.025, color, { top: 0.08, sides: 14 }),
  ball(0.04, 0xfff0c4 | GLOW, { at: [x - 0.165, 1.165, z + 0.03], halo: 0.7, sides: 8 }),
];

const moodBoard = (x, y, { inks, wares }) => [
  box([1.15, 0.66, 0.025], 0xdcb890, { at: [x, y, 0.012] }),
  times(8, (i) => {
    const size = i % 3 ? [0.17, 0.22] : [0.13, 0.13];
    const at = [x - 0.41 + (i % 4) * 0.275, y - 0.17 + (i >> 2) * 0.3 + hash(i) * 0.05, 0.028];
    return box([...size, 0.004], i % 3 ? artwork(i, size, inks) : wares[i % 4], {
      at,
      turn: [0, 0, hash(i, 2) * 14 - 7],
    });
  }),
];

export default {
  situation: "creator",
  keywords: ["home office", "desk", "workspace", "study"],
  lights: ["window", "studio", "night"],
  tip: "Put the window beside the desk, never behind your head.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { pale, deep, accent, fabric, wood } = scheme;
    const isLibrary = take.variant % 3 !== 0;
    const books = [
      "books pile books",
      "books books urn",
      "print books books",
      "books plant pile",
      "vase books ivy",
    ];
    return room(take, scheme, {
      wall: dado(lighten(deep, 0.35), pale, isLibrary ? 2.55 : 1.2, IVORY),
      floor: withRug(parquet(wood), [3.2, 2.6], 0, checked(0xf6ecda, lighten(fabric, 0.4), 0.2)),
      view: "skyline",
      back: {
        openings: [windowAt([isLibrary ? -2.5 : -1.3, 0.8], [1.3, 2], { panes: [3, 3] })],
        decor: [
          placed(desk({ length: 1.6 }, scheme), 1.25, 0.36),
          computer(1.05, 0.25, scheme),
          deskLamp(1.75, 0.25, accent),
          stillLife("brushes", 0.2, [0.58, 0.74, 0.35], scheme),
          stillLife("pile", 0.2, [1.55, 0.74, 0.5], scheme),
          placed(chair({ color: accent }, scheme), 1.45, 0.95, 205),
          moodBoard(1.25, 1.74, scheme),
          shelves(["books vase pile ivy"], 1.3, [1.3, 2.22], scheme),
          bookcase(isLibrary ? -1.1 : -2.85, 1.05, books, scheme),
          cabinet(isLibrary ? -2.5 : -1.3, [1.2, 0.6, 0.4], wood, { fronts: [2, 2], legs: 0.15 }),
          stillLife("pile plant books", 1.1, [isLibrary ? -2.5 : -1.3, 0.6, 0.25], scheme),
          housePlant(2.5, 0.5, 1.7, "broad"),
          floorLamp(3.45, 0.5, wood),
          framedArt(3, [0.6, 0.8], scheme.inks, { at: [2.85, 2.05, 0] }),
          pendant([-1.9, 2.6, 0.9], "globe"),
        ],
      },
      left: windowWall({}),
      right: galleryWall(scheme, "books pile plant"),
    });
  },
};
