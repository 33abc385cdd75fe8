import { GLOW, lighten } from "../../draw/color.js";
import { box, rod, slab } from "../../mesh/shapes.js";
import { framedArt } from "../pieces/artworks.js";
import { bookcase, displayNiche, galleryWall, housePlant, windowWall } from "../pieces/cabinets.js";
import { times } from "../pieces/chance.js";
import { cutouts, leaf } from "../pieces/cutouts.js";
import { panelling, parquet, withRug } from "../pieces/finishes.js";
import { masonry } from "../pieces/grounds.js";
import { along } from "../pieces/joinery.js";
import { floorLamp, pendant, sconce } from "../pieces/lamps.js";
import { curtainsAround, mirrorAt, portalOutline, windowAt } from "../pieces/openings.js";
import { stillLife } from "../pieces/ornaments.js";
import { placed, room } from "../pieces/room.js";
import { IVORY, SCHEMES } from "../pieces/schemes.js";
import { kilim, pillow, striped } from "../pieces/upholstery.js";
import armchair from "../things/armchair.js";
import sofa from "../things/sofa.js";

const LOOKS = [SCHEMES.clay, SCHEMES.sage, SCHEMES.sky, SCHEMES.plum];
const RUG = [3.6, 3];

const flames = (x) =>
  [0xf08c48, 0xfcd070].map((color, layer) =>
    cutouts(
      along(-0.14, 0.14, 3, (u) =>
        leaf([x + u * (1 - layer * 0.3), 0.2, 0.1 + layer * 0.02], 0.46 - layer * 0.14 - Math.abs(u), u),
      ),
      color | GLOW,
      { halo: 0.8, ink: "none" },
    ),
  );

const fireplace = (x, scheme) => [
  slab(portalOutline([x, 0], [1.3, 1.1]), 0.26, IVORY, {
    holes: [portalOutline([x, 0.04], [0.72, 0.8], true)],
    at: [0, 0, 0.13],
  }),
  box([0.9, 0.9, 0.02], masonry(0x8c6c68), { at: [x, 0.45, 0.04] }),
  box([1.46, 0.06, 0.34], scheme.wood, { at: [x, 1.13, 0.17] }),
  times(5, (i) => {
    const [u, y] = [x - 0.15 + i * 0.075, 0.11 + (i % 2) * 0.125];
    return rod([u, y, 0.05], [u, y, 0.24], 0.07, 0xdcb484);
  }),
  stillLife("pile print blooms", 1.2, [x, 1.16, 0.18], scheme),
];

export default {
  situation: "everyday",
  keywords: ["living room", "home", "lounge", "apartment"],
  lights: ["window", "golden", "night"],
  tip: "Stay within two steps of the window, where light is brightest.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { pale, deep, accent, fabric, wood, inks } = scheme;
    const hasSofa = take.variant % 3 === 0 && !take.things?.includes("sofa");
    const lounge = () => [
      placed(sofa({ color: lighten(deep, 0.1) }, scheme), 0.95, 0.55),
      [
        [0.35, IVORY],
        [1.2, fabric],
        [1.55, striped(IVORY, accent, 0.07)],
      ].map(([x, paint], i) =>
        pillow([0.4, 0.4, 0.16], paint, { at: [x, 0.63, 0.56 + i * 0.02], turn: [-18, 0, i * 7 - 6] }),
      ),
      framedArt(0, [0.66, 0.88], inks, { at: [0.98, 1.72, 0] }),
      framedArt(2, [0.46, 0.6], inks, { at: [1.66, 1.86, 0] }),
      floorLamp(2.25, 0.45, wood),
    ];
    const hearth = () => [
      fireplace(1.2, scheme),
      take.isNight && flames(1.2),
      mirrorAt([1.3, 1.25], [0.8, 1.1], { isNight: take.isNight }),
      [0.68, 1.92].map((x) => sconce(x, 1.8)),
      placed(armchair({}, scheme), 2.35, 0.8, -30),
    ];
    return room(take, scheme, {
      wall: panelling(
        take.variant < 2 ? pale : lighten(deep, 0.55),
        [
          [0.24, 0.85],
          [1, 3.1],
        ],
        1.15,
      ),
      floor: withRug(parquet(wood), RUG, 0, kilim(RUG, 0xf6ecda, lighten(deep, 0.15), lighten(accent, 0.3))),
      view: take.variant < 2 ? "garden" : "street",
      back: {
        openings: [
          windowAt([-1.4, 0.45], [1.2, 2.4], { isArched: take.variant % 3 === 0 }),
          displayNiche(
            3.15,
            1,
            ["pile books urn", "books vase print", "bowl plant books", "ivy vase"],
            scheme,
          ),
        ],
        decor: [
          curtainsAround(-1.4, 1.2, 3, lighten(fabric, 0.4)),
          hasSofa ? lounge() : hearth(),
          housePlant(-0.95, 0.7, 1.45, "broad", accent),
          placed(armchair({ color: fabric }, scheme), -1.95, 0.78, 30),
          bookcase(
            -3.1,
            1.25,
            [
              "books pile books books",
              "urn books books print",
              "books books vase pile",
              "plant books bowl books",
              "books vase books ivy",
            ],
            scheme,
          ),
          pendant([-0.9, 2.65, 0.9], "basket", 0xdcb47c),
        ],
      },
      left: windowWall({}),
      right: galleryWall(scheme),
    });
  },
};
