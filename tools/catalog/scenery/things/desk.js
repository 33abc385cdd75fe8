import { lighten } from "../../draw/color.js";
import { ball, rod } from "../../mesh/shapes.js";
import { assemble, block, bothSides, corners, pole, upward } from "../pieces/joinery.js";

export default ({ length = 1.4, color }, { wood, metal }) => {
  const legX = length / 2 - 0.07;
  return assemble(
    [
      block([length, 0.035, 0.65], color ?? wood, { at: [0, 0.7225, 0], round: 0.012 }),
      corners((x, z) =>
        pole([x * (legX + 0.03), 0, z * 0.29], [x * legX, 0.71, z * 0.24], 0.014, metal, { top: 0.02 }),
      ),
      bothSides((x) => rod([x * (legX + 0.02), 0.22, -0.27], [x * (legX + 0.02), 0.22, 0.27], 0.01, metal)),
      block([0.3, 0.1, 0.54], lighten(color ?? wood, 0.3), { at: [legX - 0.18, 0.655, 0] }),
      bothSides((z) => ball(0.012, metal, { at: [legX - 0.18, 0.655, z * 0.278], sides: 8 })),
    ],
    {
      top: upward([0, 0.74, 0], [length / 2 - 0.06, 0.27]),
      edge: upward([0, 0.74, -0.25], [length / 2 - 0.1, 0.045]),
    },
  );
};
