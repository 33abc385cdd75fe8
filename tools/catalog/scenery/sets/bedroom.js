import { lighten, mix } from "../../draw/color.js";
import { framedArt } from "../pieces/artworks.js";
import { cabinet, galleryWall, housePlant } from "../pieces/cabinets.js";
import { boarding, dado, parquet, sprigs, withRoundRug } from "../pieces/finishes.js";
import { decking } from "../pieces/grounds.js";
import { bothSides } from "../pieces/joinery.js";
import { pendant, tableLamp } from "../pieces/lamps.js";
import { curtainsAround, mirrorAt, windowAt } from "../pieces/openings.js";
import { shelves, stillLife } from "../pieces/ornaments.js";
import { placed, room } from "../pieces/room.js";
import { IVORY, SCHEMES } from "../pieces/schemes.js";
import { pillow, striped } from "../pieces/upholstery.js";
import armchair from "../things/armchair.js";
import bed from "../things/bed.js";
import clothesRail from "../things/clothesRail.js";

const LOOKS = [SCHEMES.blush, SCHEMES.sky, SCHEMES.olive, SCHEMES.lilac];

const nightstand = (x, scheme) => [
  cabinet(x, [0.46, 0.56, 0.4], scheme.wood, { fronts: [1, 2], legs: 0.18 }),
  tableLamp([x, 0.56, 0.22], scheme.accent),
];

export default {
  situation: "everyday",
  keywords: ["bedroom", "home", "bed", "morning", "hotel room"],
  lights: ["window", "golden", "night"],
  tip: "Sheer curtains soften the sun, and white bedding fills the shadows.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { pale, deep, accent, fabric, wood, inks } = scheme;
    const sleeping = () => [
      placed(bed({ color: deep, width: 1.5 }, scheme), 0.95, 1.13),
      bothSides((side) => [
        pillow([0.6, 0.42, 0.18], IVORY, { at: [0.95 + side * 0.35, 0.76, 0.26], turn: [-20, 0, 0] }),
        pillow([0.38, 0.36, 0.15], side > 0 ? fabric : striped(IVORY, accent, 0.06), {
          at: [0.95 + side * 0.24, 0.72, 0.5],
          turn: [-24, 0, side * 5],
        }),
      ]),
      [-0.15, 2.05].map((x) => nightstand(x, scheme)),
    ];
    const dressing = () => [
      cabinet(1.25, [1.3, 0.92, 0.46], deep, { fronts: [2, 3], legs: 0.14, top: wood }),
      tableLamp([0.85, 0.92, 0.24], accent),
      stillLife("pile blooms", 0.7, [1.5, 0.92, 0.24], scheme),
    ];
    return room(take, scheme, {
      wall: dado(
        boarding(lighten(deep, 0.45)),
        take.variant % 3 ? sprigs(pale, mix(pale, deep, 0.5)) : pale,
        1.05,
        IVORY,
      ),
      floor: withRoundRug(
        take.variant < 2 ? decking(lighten(wood, 0.4)) : parquet(wood),
        1.5,
        0xf6ecdc,
        lighten(deep, 0.35),
      ),
      depth: 3.85,
      view: take.variant % 3 ? "sea" : "street",
      back: {
        openings: [windowAt([-1.45, 0.75], [1.25, 2], { isArched: take.variant > 1 })],
        decor: [
          // A plan that brings its own bed gets a chest of drawers here instead of a second one.
          take.things?.includes("bed") ? dressing() : sleeping(),
          curtainsAround(-1.45, 1.25, 2.95, IVORY),
          bothSides((side) =>
            framedArt(take.variant + side + 1, [0.52, 0.68], inks, { at: [1.3 + side * 0.32, 1.9, 0] }),
          ),
          pendant([1.3, 2.6, 0.9], "basket", 0xe4c494),
          housePlant(-1.05, 0.8, 1.05, "palm", accent),
          placed(armchair({ color: fabric }, scheme), -1.85, 1, 28),
          mirrorAt([-2.85, 0.12], [0.72, 1.85], { frame: wood, isNight: take.isNight }),
          housePlant(-3.55, 0.6, 1.8, "tree"),
          cabinet(3.15, [1.3, 2.1, 0.55], lighten(deep, 0.3), { legs: 0.12, top: wood }),
          stillLife("ivy folded hat", 1.2, [3.15, 2.1, 0.42], scheme),
        ],
      },
      left: {
        decor: [
          placed(clothesRail({}, scheme), 0.6, 0.45),
          shelves(["hat handbag ivy folded"], 1.5, [0.6, 2], scheme),
          framedArt(1, [0.7, 0.9], inks, { at: [-1, 1.7, 0] }),
        ],
      },
      right: galleryWall(scheme),
    });
  },
};
