import { lighten, mix } from "../../draw/color.js";
import { ball, box, slab } from "../../mesh/shapes.js";
import { cabinet, displayNiche, galleryWall, housePlant, windowWall } from "../pieces/cabinets.js";
import { times } from "../pieces/chance.js";
import { boarding, dado, parquet, terrazzo, withRoundRug } from "../pieces/finishes.js";
import { along, bothSides } from "../pieces/joinery.js";
import { bulbsAt, neon } from "../pieces/lamps.js";
import { curtainsAround, mirrorAt, portalOutline, windowAt } from "../pieces/openings.js";
import { shelves, stillLife } from "../pieces/ornaments.js";
import { placed, room } from "../pieces/room.js";
import { BRASS, IVORY, SCHEMES } from "../pieces/schemes.js";
import { striped } from "../pieces/upholstery.js";
import armchair from "../things/armchair.js";
import clothesRail from "../things/clothesRail.js";
import plinth from "../things/plinth.js";
import ringLight from "../things/ringLight.js";

const LOOKS = [SCHEMES.blush, SCHEMES.lilac, SCHEMES.mint, SCHEMES.plum];

function dressingTable(x, scheme, isArched) {
  const edge = bothSides((side) => along(1, isArched ? 1.6 : 1.84, 4, (y) => [x + side * 0.45, y])).flat();
  const crown = along(0.63, 2.51, 4, (angle) => [
    x + Math.cos(angle) * (isArched ? 0.45 : 0.3),
    isArched ? 1.62 + Math.sin(angle) * 0.45 : 2.06,
  ]);
  return [
    bothSides((side) =>
      cabinet(x + side * 0.48, [0.38, 0.74, 0.44], IVORY, { fronts: [1, 3], legs: 0.2, top: BRASS }),
    ),
    box([1.42, 0.04, 0.52], IVORY, { at: [x, 0.76, 0.26] }),
    slab(portalOutline([x, 0.86], [1.02, 1.27], isArched), 0.03, scheme.deep, { at: [0, 0, 0.015] }),
    mirrorAt([x, 0.93], [0.78, 1.07], { isArched }),
    bulbsAt([...edge, ...crown]),
    stillLife("brushes cosmetics bottles cosmetics blooms", 1.35, [x, 0.78, 0.34], scheme),
    placed(plinth({ height: 0.36, radius: 0.21, color: scheme.accent }), x + 0.05, 0.85),
    ball(0.22, scheme.accent, { at: [x + 0.05, 0.38, 0.85], scale: [1, 0.35, 1] }),
  ];
}

const heart = (x, y) =>
  times(16, (i) => {
    const angle = (i * Math.PI) / 8;
    const rise =
      13 * Math.cos(angle) - 5 * Math.cos(2 * angle) - 2 * Math.cos(3 * angle) - Math.cos(4 * angle);
    return [x + 0.22 * Math.sin(angle) ** 3, y + rise * 0.014];
  });

export default {
  situation: "creator",
  keywords: ["vanity", "makeup", "beauty", "skincare", "get ready with me"],
  lights: ["studio", "window"],
  tip: "Light from straight ahead, at eye level, smooths the skin.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { pale, deep, accent, fabric } = scheme;
    const isDeco = take.variant < 2;
    const paper = isDeco ? pale : striped(pale, mix(pale, deep, 0.25), 0.24);
    return room(take, scheme, {
      wall: dado(boarding(lighten(deep, 0.3), 0.06), paper, 1, BRASS),
      floor: isDeco
        ? terrazzo(0xf6ece2, [deep, accent, fabric])
        : withRoundRug(parquet(scheme.wood), 1.45, 0xfaf0e4, lighten(accent, 0.4)),
      view: "street",
      back: {
        openings: [
          displayNiche(
            -1.1,
            0.85,
            ["folded bottles", "cosmetics jars cosmetics", "bottles cosmetics brushes", "ivy cosmetics"],
            scheme,
            0.55,
          ),
          windowAt([-2.7, 0.75], [1.15, 2.05], { isArched: isDeco }),
        ],
        decor: [
          dressingTable(1.15, scheme, isDeco),
          neon(heart(1.15, 2.48), 0xf47c94, { closed: true }),
          curtainsAround(-2.7, 1.15, 3, lighten(deep, 0.35)),
          placed(ringLight({}), -1.75, 1.05, 25),
          placed(clothesRail({}, scheme), 3.05, 0.5),
          shelves(["handbag hat ivy"], 1, [3.15, 2], scheme),
          housePlant(2.12, 0.5, 0.95, "broad"),
          placed(armchair({ color: fabric }, scheme), -2.9, 0.85, 25),
        ],
      },
      left: windowWall({ isArched: isDeco }),
      right: galleryWall(scheme, "cosmetics blooms handbag"),
    });
  },
};
