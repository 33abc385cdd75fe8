import { cylinder, ring } from "../../mesh/shapes.js";
import { times } from "../pieces/chance.js";
import { assemble, upward } from "../pieces/joinery.js";
import { bark, shaft, shaftSpots } from "../pieces/uprights.js";

export default ({ height = 1.7, color = 0xa98c70 }) =>
  assemble(
    [
      shaft(
        [
          [0.13, 0],
          [0.13, height - 0.02],
          [0.115, height],
          [0, height],
        ],
        0.13,
        bark(color),
      ),
      cylinder(0.134, 0.07, 0xf6f0e4, { at: [0, height - 0.04, 0] }),
      times(5, (i) =>
        ring(0.124, 0.012, 0xe6d0a4, { at: [0, height - 0.2 - i * 0.023, 0], turn: [90, 0, 0] }),
      ),
    ],
    { ...shaftSpots(0.13, height * 0.58, height * 0.34), top: upward([0, height, 0], [0.05, 0.05]) },
  );
