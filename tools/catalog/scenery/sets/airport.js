import { darken, lighten, mix } from "../../draw/color.js";
import { group, lathe, rod, slab } from "../../mesh/shapes.js";
import { housePlant } from "../pieces/cabinets.js";
import { fract } from "../pieces/chance.js";
import { glazedTiles, slats, terrazzo } from "../pieces/finishes.js";
import { bothSides } from "../pieces/joinery.js";
import { windowAt } from "../pieces/openings.js";
import { placed, room } from "../pieces/room.js";
import { CHARCOAL, IVORY, SCHEMES } from "../pieces/schemes.js";
import { departureBoard, hangingSign, waitingSeats } from "../pieces/wayfinding.js";
import { STEEL } from "../pieces/weights.js";
import suitcase from "../things/suitcase.js";

const LOOKS = [SCHEMES.sky, SCHEMES.teal, SCHEMES.ochre, SCHEMES.slate];

/** An airliner one unit long, its nose toward +x. */
function airliner(livery, options) {
  const hull = [
    [0, -0.5],
    [0.022, -0.44],
    [0.052, -0.27],
    [0.058, -0.15],
    [0.058, 0.33],
    [0.05, 0.41],
    [0.03, 0.47],
    [0, 0.5],
  ];
  const skin = (up, forth) => {
    const isPane = up > 0.012 && up < 0.025 && Math.abs(forth) < 0.34 && fract(forth * 42) < 0.5;
    if (isPane || (forth > 0.415 && forth < 0.455 && up > 0.014 && up < 0.03)) return 0x5c7090;
    return up < -0.028 ? 0xd4dce4 : up < -0.008 ? livery : 0xfdfbf6;
  };
  const fin = (x, y) => ((x + 0.44) ** 2 + (y - 0.13) ** 2 < 0.0007 ? IVORY : livery);
  return group(
    [
      lathe(hull, (x, y) => skin(-x, y), { turn: [0, 0, -90] }),
      slab(
        [
          [-0.3, 0.04],
          [-0.46, 0.22],
          [-0.52, 0.22],
          [-0.46, 0.01],
        ],
        0.008,
        fin,
      ),
      bothSides((side) => [
        slab(
          [
            [0.13, 0],
            [-0.12, 0.4],
            [-0.17, 0.4],
            [-0.07, 0],
          ],
          0.01,
          0xe4e8ec,
          { at: [0, -0.03, 0], turn: [side * 82, 0, 0] },
        ),
        slab(
          [
            [-0.38, 0],
            [-0.48, 0.15],
            [-0.52, 0.15],
            [-0.47, 0],
          ],
          0.006,
          0xe4e8ec,
          { at: [0, 0.01, 0], turn: [side * 82, 0, 0] },
        ),
        rod([0.02, -0.05, side * 0.14], [0.13, -0.05, side * 0.14], 0.02, livery, { top: 0.028, sides: 14 }),
      ]),
      [0.36, -0.04, -0.07].map((x) => [
        rod([x, -0.05, 0.02], [x, -0.095, 0.02], 0.003, STEEL),
        rod([x, -0.095, 0], [x, -0.095, 0.04], 0.013, CHARCOAL),
      ]),
    ],
    { casts: false, ...options },
  );
}

export default {
  situation: "travel",
  keywords: ["airport", "terminal", "departure", "gate", "flight"],
  lights: ["window", "golden", "night"],
  tip: "Gate windows are giant softboxes; stand side-on to the glass.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { pale, deep, accent, fabric, wood } = scheme;
    const glazing = { frame: 0xb4bcc8, panes: [1, 1], isArched: take.variant > 1 };
    const glass = (x) => windowAt([x, 0.25], [2.3, 3.1], glazing);
    return room(take, scheme, {
      wall: take.variant > 1 ? slats(lighten(wood, 0.3)) : glazedTiles(pale, [1.2, 0.6]),
      floor: terrazzo(mix(0xece6dc, pale, 0.4), [deep, accent, 0xb0a8a8]),
      view: "airfield",
      depth: 3.4,
      trim: 0xc4c8d0,
      beams: lighten(wood, 0.2),
      back: {
        openings: [-2.45, 0, 2.45].map(glass),
        decor: [
          airliner(darken(deep, 0.05), { at: [-0.5, 1.15, -8.5], scale: 6.4, turn: 192 }),
          airliner(accent, { at: [-2.3, 4.1, -11], scale: 1.5, turn: [0, 0, 14] }),
          airliner(accent, { at: [6.6, 1.1, -7.5], scale: 5.5, turn: -25 }),
          airliner(fabric, { at: [-7.6, 1.1, -7], scale: 5, turn: 215 }),
          waitingSeats(-1.55, 0.9, 4, deep),
          waitingSeats(2.95, 0.9, 3, deep),
          placed(suitcase({}, scheme), 0.85, 1.3, -15),
          placed(suitcase({ color: fabric }, scheme), -3, 1.2, 20),
          departureBoard([3.3, 1.85, 0.4]),
          hangingSign([0.98, 2.3, 1.3], ["plane", "arrow"], 0xf2c45c, CHARCOAL),
          housePlant(-3.6, 0.5, 1.7, "palm"),
        ],
      },
      left: { openings: [glass(-1.15), glass(1.25)], decor: waitingSeats(0, 0.6, 4, deep) },
      right: {
        openings: [glass(-1.15), glass(1.25)],
        decor: [housePlant(-1.5, 0.5, 1.7, "tree"), waitingSeats(0.3, 0.6, 4, deep)],
      },
    });
  },
};
