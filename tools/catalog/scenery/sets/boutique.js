import { darken, lighten, region } from "../../draw/color.js";
import { ball, group, lathe, rod } from "../../mesh/shapes.js";
import { framedArt } from "../pieces/artworks.js";
import { displayNiche, housePlant, windowWall } from "../pieces/cabinets.js";
import { boarding, chequer, panelling, terrazzo } from "../pieces/finishes.js";
import { handbag } from "../pieces/garments.js";
import { bothSides } from "../pieces/joinery.js";
import { pendant } from "../pieces/lamps.js";
import { curtain, mirrorAt, nicheAt } from "../pieces/openings.js";
import { shelves } from "../pieces/ornaments.js";
import { placed, room } from "../pieces/room.js";
import { BRASS, SCHEMES } from "../pieces/schemes.js";
import clothesRail from "../things/clothesRail.js";
import plinth from "../things/plinth.js";

const LOOKS = [SCHEMES.mint, SCHEMES.clay, SCHEMES.plum, SCHEMES.sky];

function dressForm(x, z, color, wood) {
  const dress = [
    [0.3, 0.5],
    [0.2, 0.88],
    [0.115, 1.1],
    [0.12, 1.14],
    [0.165, 1.3],
    [0.16, 1.36],
    [0.18, 1.43],
    [0.05, 1.48],
    [0.04, 1.55],
    [0, 1.56],
  ];
  const pleated = (u, y, w) => {
    if (y > 1.35 - Math.max(0, 0.06 - Math.abs(u))) return region(0xf2e4cc, 1);
    if (y > 1.09) return y < 1.14 ? BRASS : color;
    return Math.floor(Math.atan2(u, w) * 6) & 1 ? darken(color, 0.08) : color;
  };
  return group(
    [
      lathe(dress, pleated, { scale: [1, 1, 0.72] }),
      lathe(
        [
          [0.18, 0],
          [0.17, 0.025],
          [0.02, 0.05],
          [0.018, 0.6],
        ],
        wood,
      ),
      ball(0.03, wood, { at: [0, 1.58, 0], sides: 8 }),
    ],
    { at: [x, 0, z] },
  );
}

export default {
  situation: "creator",
  keywords: ["boutique", "shop", "fitting room"],
  lights: ["studio", "window"],
  tip: "Stand between the spotlights, not under one, to avoid eye shadows.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { pale, deep, accent, fabric, wood } = scheme;
    const isSalon = take.variant % 2 === 0;
    const stock = ["folded folded", "handbag folded", "hat handbag", "handbag vase"];
    const railBay = (x) =>
      nicheAt([x, 0.13], [1.55, 2.6], isSalon ? lighten(deep, 0.2) : boarding(lighten(deep, 0.2), 0.07));
    return room(take, scheme, {
      wall: isSalon
        ? panelling(
            pale,
            [
              [0.25, 2.8],
              [2.92, 3.35],
            ],
            1.05,
          )
        : pale,
      floor: isSalon
        ? chequer(0xf8f0e2, lighten(deep, 0.45), 0.62)
        : terrazzo(0xf2e8da, [deep, accent, fabric]),
      view: "street",
      back: {
        openings: [
          railBay(1.3),
          displayNiche(-1.45, 0.85, stock, scheme),
          displayNiche(2.85, 0.85, stock.toReversed(), scheme),
        ],
        decor: [
          placed(clothesRail({ length: 1.35 }, scheme), 1.3, 0.3),
          shelves(["hat handbag folded"], 1.3, [1.3, 1.85, -0.1], scheme),
          dressForm(-0.85, 0.85, accent, wood),
          mirrorAt([-2.45, 0.14], [0.75, 2.1]),
          rod([-3.95, 2.6, 0.1], [-3, 2.6, 0.1], 0.014, BRASS),
          curtain(-3.48, 0.9, 2.6, deep),
          placed(plinth({ height: 0.42, radius: 0.3, color: fabric }), -1.95, 1.05),
          handbag(darken(deep, 0.1), { at: [-1.95, 0.42, 1.05], turn: 15 }),
          housePlant(3.6, 0.6, 1.7, "palm"),
          [
            [-0.9, 2.6],
            [-1.2, 2.85],
            [2.25, 2.5],
            [2.5, 2.8],
          ].map(([x, y]) => pendant([x, y, 1], "globe")),
        ],
      },
      left: windowWall({ isArched: true, panes: [1, 1], frame: deep }),
      right: {
        decor: [
          bothSides((side) => [
            placed(clothesRail({}, scheme), side * 0.8, 0.35),
            framedArt(side + 2, [0.6, 0.75], scheme.inks, { at: [side * 0.8, 2.3, 0] }),
          ]),
        ],
      },
    });
  },
};
