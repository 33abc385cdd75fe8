import { darken, lighten } from "../../draw/color.js";
import { box, ring, rod } from "../../mesh/shapes.js";
import { windowWall } from "../pieces/cabinets.js";
import { fract } from "../pieces/chance.js";
import { masonry, paving, sprinkle } from "../pieces/grounds.js";
import {
  ballRack,
  dumbbellRack,
  gymRings,
  hungLoop,
  LOFT_WINDOW,
  medicineBall,
  plateColumn,
  wallBars,
} from "../pieces/gymKit.js";
import { along, bothSides } from "../pieces/joinery.js";
import { stripLight } from "../pieces/lamps.js";
import { windowAt } from "../pieces/openings.js";
import { wallClock } from "../pieces/ornaments.js";
import { placed, room } from "../pieces/room.js";
import { SCHEMES } from "../pieces/schemes.js";
import { IRON, kettlebell, plate, STEEL } from "../pieces/weights.js";
import plyoBox from "../things/plyoBox.js";

const LOOKS = [SCHEMES.sky, SCHEMES.slate, SCHEMES.ochre, SCHEMES.teal];
const TURFS = [0x94bc84, 0x8cacc8, 0x9cbc80, 0xd89c84];

function sprintTrack(color) {
  const tones = [color, darken(color, 0.05)];
  const rubber = paving(0xaaa8b2, [1, 1], { stagger: 0 });
  const fibre = sprinkle(0.09, 0.5, (u, v) =>
    Math.abs(u + v * 0.3) < 0.003 && Math.abs(v) < 0.018 ? lighten(color, 0.2) : 0,
  );
  return (x, y, z, pixel) => {
    const out = Math.abs(x);
    if (out > 2.5) return rubber(x, y, z, pixel);
    const isLane = Math.abs(out - 0.8) < 0.025 || out > 2.45;
    const isMark = fract(z / 2 + 0.42) < 0.025 || (out > 0.8 && out < 0.98 && fract(z * 2 + 0.68) < 0.08);
    if (isLane || isMark) return 0xf6f4e8;
    return (pixel < 0.004 && fibre(x, z)) || tones[Math.floor(z / 2 + 0.42) & 1];
  };
}

const sled = (x, z, color) => [
  box([0.6, 0.05, 0.7], IRON, { at: [x, 0.05, z] }),
  bothSides((side) => rod([x + side * 0.26, 0.05, z - 0.28], [x + side * 0.26, 1, z - 0.28], 0.022, IRON)),
  [color, IRON, color].map((paint, i) =>
    plate(0.22, 0.06, paint, { at: [x, 0.11 + i * 0.065, z + 0.08], turn: [90, 0, 0] }),
  ),
  rod([x, 0.05, z + 0.08], [x, 0.5, z + 0.08], 0.024, STEEL),
];

function tyre(x, z) {
  const tread = (u, v) =>
    u * u + v * v > 0.25 && fract(Math.atan2(u, v) * 4.14) < 0.3 ? 0x484654 : 0x646272;
  return ring(0.4, 0.16, tread, { at: [x, 0.55, z], turn: [-12, 0, 0] });
}

export default {
  situation: "gym",
  keywords: ["turf", "functional training", "gym", "circuit", "workout"],
  lights: ["window", "studio", "golden"],
  tip: "Turf throws its color upward, so face a window or doorway.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { pale, deep, accent, fabric, wood } = scheme;
    const blockwork = masonry(pale, [0.44, 0.22]);
    const bands = [deep, accent, fabric];
    const racingStripes = (x, y, z, pixel) => {
      const band = (y - 0.55 - Math.max(0, Math.min(1.9, x - 0.45))) / 0.2;
      return band > 0 && band < 3 && fract(band) < 0.85 ? bands[Math.floor(band)] : blockwork(x, y, z, pixel);
    };
    const boxes = () => [
      placed(plyoBox({ height: 0.6 }), 1.05, 0.6, -8),
      placed(plyoBox({ height: 0.4 }), 1.7, 0.9, 10),
      kettlebell(accent, { at: [1.05, 0.6, 0.65] }),
      medicineBall(deep, [1.7, 0.56, 0.9]),
    ];
    return room(take, scheme, {
      wall: racingStripes,
      floor: sprintTrack(TURFS[take.variant]),
      depth: 3.3,
      view: take.variant < 2 ? "garden" : "skyline",
      trim: 0x9c9ca8,
      beams: deep,
      back: {
        openings: [windowAt([-1.75, 1.6], [2.3, 1.45], { ...LOFT_WINDOW, panes: [5, 3] })],
        decor: [
          take.variant < 2 ? boxes() : [tyre(1.15, 0.35), placed(plyoBox({}), 1.95, 0.8, 10)],
          take.variant < 2 ? ballRack(-1.2, scheme) : [sled(-0.95, 1, accent), ballRack(-2.05, scheme)],
          take.variant < 2 && [sled(-2.3, 1.1, accent), tyre(-3.2, 0.35)],
          gymRings(1.05, 1.2, darken(deep, 0.3)),
          [2.6, 3.45].map((x) => wallBars(x, wood)),
          along(-3.7, -3.1, 4, (x, i) => hungLoop(x, 2.3, 0.8 + (i % 2) * 0.2, bands[i % 3])),
          [-2.4, 0, 2.4].map((x) => stripLight([x, 3.2, 1.6], 1.5)),
        ],
      },
      left: windowWall(LOFT_WINDOW),
      right: {
        decor: [
          dumbbellRack(-0.9, 1.6, [IRON, accent]),
          plateColumn(0.5, bands),
          wallClock(-0.9, 2.2, 0.22, IRON),
        ],
      },
    });
  },
};
