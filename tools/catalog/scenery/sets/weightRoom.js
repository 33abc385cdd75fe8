import { darken, lighten, mix, region } from "../../draw/color.js";
import { housePlant } from "../pieces/cabinets.js";
import { dado, terrazzo, withRug } from "../pieces/finishes.js";
import { decking, masonry } from "../pieces/grounds.js";
import {
  ballRack,
  dumbbellRack,
  kettlebellRow,
  lockers,
  LOFT_WINDOW,
  plateColumn,
} from "../pieces/gymKit.js";
import { stripLight } from "../pieces/lamps.js";
import { mirrorAt, windowAt } from "../pieces/openings.js";
import { wallClock } from "../pieces/ornaments.js";
import { placed, room } from "../pieces/room.js";
import { IVORY, SCHEMES } from "../pieces/schemes.js";
import { IRON } from "../pieces/weights.js";
import gymBench from "../things/gymBench.js";
import rack from "../things/rack.js";

const LOOKS = [SCHEMES.slate, SCHEMES.teal, SCHEMES.clay, SCHEMES.olive];

export default {
  situation: "gym",
  keywords: ["gym", "weights", "weight room", "lifting", "workout"],
  lights: ["window", "studio", "golden"],
  tip: "Stand just behind a ceiling light, so it skims the muscles.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { pale, deep, accent, fabric, wood } = scheme;
    const isLoft = take.variant > 1;
    const rubber = terrazzo(mix(0xa8a6b0, deep, 0.2), [0xd0ccd0, 0x84808c], 1);
    const boards = decking(lighten(wood, 0.35));
    const platform = (x, y, z, pixel) => (Math.abs(x) > 1 ? region(0x7c7a88, 1) : boards(x, y, z, pixel));
    const window = { ...LOFT_WINDOW, isArched: isLoft };
    return room(take, scheme, {
      wall: isLoft
        ? masonry(mix(pale, deep, 0.35))
        : dado(dado(deep, accent, 1.1, IVORY), masonry(pale, [0.44, 0.22]), 1.26, IVORY),
      floor: withRug(rubber, [2.8, 2.6], 0, platform),
      view: "skyline",
      trim: 0x8c8c98,
      beams: 0x9c9eac,
      back: {
        openings: [windowAt([1.3, 1.35], [1.5, 1.75], window), windowAt([3.1, 1.35], [1.5, 1.75], window)],
        decor: [
          placed(rack({ color: darken(deep, 0.3) }, scheme), -1.45, 0.75),
          placed(gymBench({ length: 1, color: fabric }, scheme), -1.45, 0.8, 90),
          dumbbellRack(1.25, 1.6, [0x626474, accent]),
          mirrorAt([-1.45, 0.3], [1.7, 1.9], { isArched: false, frame: IRON }),
          plateColumn(-2.85, [accent, deep, fabric]),
          plateColumn(-3.45, [IRON, accent, deep]),
          kettlebellRow(2.35, [0, 0.6], [accent, IRON, deep, fabric]),
          housePlant(3.6, 0.5, 1.5, "spiky"),
          wallClock(-1.45, 2.65, 0.19, IRON),
          [-2.6, -1, 1, 2.6].map((x) => stripLight([x, 3.05, 1.2], 1.2)),
        ],
      },
      left: { decor: [ballRack(0.9, scheme), lockers(-0.9, 4, deep)] },
      right: {
        decor: [
          mirrorAt([-0.3, 0.3], [2.8, 1.9], { isArched: false, frame: IRON }),
          dumbbellRack(-0.3, 1.6, [IRON, deep]),
        ],
      },
    });
  },
};
