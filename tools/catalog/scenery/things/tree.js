import { rod } from "../../mesh/shapes.js";
import { dice, hash, times } from "../pieces/chance.js";
import { backdrop } from "../pieces/cutouts.js";
import { BARK, LEAF, leafMass } from "../pieces/foliage.js";
import { assemble } from "../pieces/joinery.js";
import { bark, shaft, shaftSpots } from "../pieces/uprights.js";

export default ({ color = LEAF.fresh }) => {
  const wood = bark(BARK);
  const clumps = times(26, (i) => {
    const [angle, reach] = [i * 2.4, Math.sqrt((i + 0.5) / 26)];
    return [
      Math.cos(angle) * reach * 1.8,
      3.4 + Math.sin(angle) * reach * 0.9,
      i < 14 ? 0.15 + hash(i) * 0.5 : hash(i) * 1.2 - 0.7,
      0.5 + hash(i, 1) * 0.2,
    ];
  });
  const limb = (side, z) =>
    rod([side * 0.04, 1.95, 0], [side * 0.95, 3.4, z], 0.12, wood, { top: 0.045, seam: "tree" });
  return assemble(
    [
      {
        ...shaft(
          [
            [0.29, 0],
            [0.22, 0.08],
            [0.19, 0.25],
            [0.19, 1.9],
            [0.17, 2.2],
            [0.07, 3.3],
          ],
          0.19,
          wood,
        ),
        seam: "tree",
      },
      limb(-1, -0.2),
      limb(0.9, -0.4),
      backdrop(leafMass(clumps, color, { roll: dice(4), leafSize: 0.15, leaves: 24 })),
    ],
    shaftSpots(0.19),
  );
};
