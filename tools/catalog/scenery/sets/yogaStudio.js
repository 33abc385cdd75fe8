import { darken, GLOW, lighten } from "../../draw/color.js";
import { ball, box, cylinder, group, rod } from "../../mesh/shapes.js";
import { housePlant, windowWall } from "../pieces/cabinets.js";
import { fract, times } from "../pieces/chance.js";
import { backdrop } from "../pieces/cutouts.js";
import { dado, parquet, slats } from "../pieces/finishes.js";
import { decking } from "../pieces/grounds.js";
import { along } from "../pieces/joinery.js";
import { mirrorAt, windowAt } from "../pieces/openings.js";
import { stillLife } from "../pieces/ornaments.js";
import { CEILING, placed, room } from "../pieces/room.js";
import { CHARCOAL, IVORY, SCHEMES } from "../pieces/schemes.js";
import barre from "../things/barre.js";
import cushion from "../things/cushion.js";
import gymBall from "../things/gymBall.js";

const LOOKS = [SCHEMES.sage, SCHEMES.blush, SCHEMES.lilac, SCHEMES.clay];
const WICKER = 0xdcb884;

function rolledMat(color, options) {
  const coiled = (x, y, z) =>
    Math.abs(y) > 0.309 && fract(Math.sqrt(x * x + z * z) * 45) < 0.3 ? darken(color, 0.3) : color;
  return cylinder(0.065, 0.62, coiled, { sides: 12, ...options });
}

const matBasket = (x, z, colors) => [
  cylinder(0.19, 0.38, (u, y) => darken(WICKER, (Math.floor(y * 28) & 1) * 0.1), {
    top: 0.23,
    at: [x, 0.19, z],
  }),
  along(-0.13, 0.13, 3, (u, i) =>
    rolledMat(colors[i], { at: [x + u, 0.46 + (i % 2) * 0.06, z], turn: [6, 0, -u * 70] }),
  ),
];

const propBench = (x, { wood, wares }) => [
  [0.06, 0.46].map((y) => box([1.3, 0.04, 0.5], wood, { at: [x, y, 0.27] })),
  along(-0.63, 0.63, 3, (u) => box([0.04, 0.46, 0.49], wood, { at: [x + u, 0.23, 0.27] })),
  times(7, (i) =>
    rolledMat(wares[i % 4], { at: [x - 0.53 + i * 0.07, 0.145 + (i % 2) * 0.12, 0.3], turn: [90, 0, 0] }),
  ),
  times(4, (i) =>
    box([0.23, 0.14, 0.2], i % 3 ? 0xd8b08c : wares[2], {
      at: [x + 0.19 + (i % 2) * 0.25, 0.15 + (i >> 1) * 0.143, 0.4],
    }),
  ),
];

const paperLantern = (x, y, radius) =>
  backdrop(
    ball(radius, (u, v) => (fract(v * 22) < 0.14 ? 0xf0e0c4 : 0xfff6e2) | GLOW, {
      at: [x, y, 1],
      scale: [1, 0.88, 1],
    }),
    rod([x, y, 1], [x, CEILING, 1], 0.004, CHARCOAL, { sides: 4 }),
  );

export default {
  situation: "gym",
  keywords: ["yoga", "studio", "pilates", "stretching"],
  lights: ["window", "golden", "studio"],
  tip: "Lay the mat beside the windows; side light traces every line.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { pale, deep, accent, fabric, wood } = scheme;
    const isAiry = take.variant < 2;
    const tint = lighten(deep, 0.45);
    const sunMural = (x, y) => {
      const out = Math.sqrt(x * x + (y - 1.85) ** 2);
      return out < 0.85 || (out > 0.91 && out < 0.925) ? tint : pale;
    };
    const window = { isArched: true, frame: isAiry ? IVORY : wood, panes: [2, 2] };
    return room(take, scheme, {
      wall: isAiry ? sunMural : dado(slats(lighten(wood, 0.2)), sunMural, 0.8, wood),
      floor: isAiry ? decking(lighten(wood, 0.45)) : parquet(lighten(wood, 0.2)),
      view: isAiry ? "garden" : "sea",
      beams: lighten(wood, 0.2),
      back: {
        openings: [-3, -1.55, 1.55, 3].map((x) => windowAt([x, 0.85], [1.05, 2.15], window)),
        decor: [
          propBench(1.15, scheme),
          stillLife("folded bowl plant", 1.1, [1.15, 0.48, 0.3], scheme),
          matBasket(-0.75, 0.5, [accent, deep, fabric]),
          housePlant(-1.45, 0.55, 1.35, "broad", WICKER),
          housePlant(2.28, 0.45, 1.9, "tree"),
          placed(gymBall({ color: lighten(deep, 0.2) }, scheme), -2.25, 0.6),
          [0, 0.125, 0.25].map((y, i) =>
            group(cushion({ color: scheme.wares[i] }, scheme).meshes, { at: [3, y, 0.6], turn: i * 14 }),
          ),
          housePlant(-3.4, 0.6, 1.2, "palm"),
          [
            [-1.05, 2.6, 0.2],
            [1.1, 2.75, 0.26],
            [-2.3, 2.8, 0.26],
            [2.3, 2.55, 0.18],
          ].map((lantern) => paperLantern(...lantern)),
        ],
      },
      left: {
        decor: [
          along(-1.1, 1.1, 3, (x) => mirrorAt([x, 0.2], [0.95, 2.3], { frame: wood })),
          placed(barre({ length: 3.2 }, scheme), 0, 0.35),
        ],
      },
      right: windowWall(window),
    });
  },
};
