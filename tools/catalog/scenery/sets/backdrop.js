// The paper, then three colours for the shapes that stand on it.
import { mix } from "../../draw/color.js";
import { ball, box, group, rod, slab } from "../../mesh/shapes.js";
import { windowWall } from "../pieces/cabinets.js";
import { times } from "../pieces/chance.js";
import { backdrop } from "../pieces/cutouts.js";
import { boarding } from "../pieces/finishes.js";
import { LEAF } from "../pieces/foliage.js";
import { masonry, paving } from "../pieces/grounds.js";
import { LOFT_WINDOW } from "../pieces/gymKit.js";
import { along, bothSides } from "../pieces/joinery.js";
import { portalOutline } from "../pieces/openings.js";
import { vessel } from "../pieces/ornaments.js";
import { fern } from "../pieces/palms.js";
import { placed, room } from "../pieces/room.js";
import { IVORY, SCHEMES } from "../pieces/schemes.js";
import { softbox, stand } from "../pieces/stands.js";
import clothesRail from "../things/clothesRail.js";
import plinth from "../things/plinth.js";

const LOOKS = [
  [0xf2b8a4, 0xe27c5c, 0xfcf0dc, 0x5f9c94],
  [0xf4d284, 0xe89c54, 0xfbefd4, 0x6c90b8],
  [0xa8cfc4, 0x5c9c98, 0xfaf2e0, 0xec9078],
  [0xc8bce0, 0x9484c4, 0xfbeee4, 0xf0bc5c],
];
const PAPER_WIDTH = 6.6;

function paperSweep(paint) {
  const curve = along(0, Math.PI / 2, 9, (angle) => [
    2.1 + Math.sin(angle) * 0.7,
    0.7 - Math.cos(angle) * 0.7,
  ]);
  const paper = slab([...curve, [2.8, 3.35], [2.82, 3.35], [2.82, -0.1], [2.1, -0.1]], PAPER_WIDTH, paint, {
    at: [0, 0, 3],
    turn: 90,
  });
  // One normal for the whole sheet, so that the curve shows no bands.
  const normals = paper.normals.map((_, i) => [0, 0.8, 0.6][i % 3]);
  return backdrop(
    { ...paper, normals, ink: "none" },
    rod([-PAPER_WIDTH / 2, 3.35, 0.2], [PAPER_WIDTH / 2, 3.35, 0.2], 0.07, paint),
    bothSides((side) => group(stand(3.4, 0.3), { at: [side * (PAPER_WIDTH / 2 + 0.1), 0, 0.35] })),
  );
}

const archFlat = (x, z, size, paint) =>
  slab(portalOutline([x, 0], size, true), 0.07, paint, { at: [0, 0, z] });

export default {
  situation: "creator",
  keywords: ["backdrop", "photo studio", "seamless", "editorial"],
  lights: ["studio", "window"],
  tip: "Step well forward of the paper, so your shadow falls away.",
  isIndoors: true,
  build(take) {
    const [paper, bold, soft, pop] = LOOKS[take.variant];
    const scheme = { ...SCHEMES.slate, accent: pop, fabric: soft, wares: [pop, IVORY, bold] };
    const concrete = paving(0xd8d4d0, [2, 2], { stagger: 0 });
    const floor = (x, y, z, pixel) => {
      if (Math.abs(x) > PAPER_WIDTH / 2 || z > 3) return concrete(x, y, z, pixel);
      const out = Math.sqrt(x * x + z * z);
      return out < 1.15 ? mix(paper, soft, 0.6) : Math.abs(out - 1.25) < 0.012 ? soft : paper;
    };
    const arches = () => [
      archFlat(0.1, 0.85, [1.6, 2.75], soft),
      archFlat(-1.05, 1, [0.95, 1.9], boarding(bold, 0.08)),
      archFlat(1.75, 0.7, [0.9, 1.5], pop),
    ];
    const sunAndSteps = () => [
      rod([0, 1.75, 0.5], [0, 1.75, 0.54], 1.05, soft, { sides: 64 }),
      times(4, (i) =>
        box([0.3, 0.24 * (i + 1), 0.5], bold, { at: [-0.7 - i * 0.3, 0.12 * (i + 1), 1.05], seam: "stair" }),
      ),
      ball(0.16, pop, { at: [-1.3, 0.88, 1.05], sides: 24 }),
      archFlat(1.8, 0.85, [0.9, 2], boarding(bold, 0.08)),
    ];
    const set = room(take, scheme, {
      wall: masonry(0xf0ece6),
      floor,
      back: {
        decor: [
          paperSweep(paper),
          take.variant < 2 ? arches() : sunAndSteps(),
          placed(plinth({ height: 0.8, radius: 0.19, color: IVORY }), 1.05, 1.15),
          vessel("vase", pop, { at: [1.05, 0.8, 1.15], scale: 1.2, sides: 24 }),
          fern([1.05, 1.08, 1.15], 0.45, LEAF.olive),
          placed(plinth({ height: 0.42, radius: 0.22, color: bold }), 1.48, 1.12),
          ball(0.2, take.variant < 2 ? pop : IVORY, { at: [-2, 0.2, 1.15], sides: 24 }),
          softbox(1.9, { at: [-2.62, 0, 1.25], turn: 50, casts: false }),
          softbox(1.6, { at: [2.65, 0, 1.25], turn: -50, casts: false }),
        ],
      },
      left: windowWall(LOFT_WINDOW),
      right: { decor: placed(clothesRail({}, scheme), 0, 0.35) },
    });
    return { ...set, palette: { ...set.palette, wall: bold, stone: soft } };
  },
};
