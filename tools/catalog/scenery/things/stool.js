import { rod } from "../../mesh/shapes.js";
import { assemble, bothSides, corners, drum, pole, upward } from "../pieces/joinery.js";

export default ({ height = 0.72, color }, { wood, metal }) => {
  const rungHeight = height * 0.39;
  const reach = 0.19 - (0.08 * rungHeight) / (height - 0.04);
  return assemble(
    [
      drum(0.18, 0.045, height, color ?? wood, 4),
      corners((x, z) => pole([x * 0.19, 0, z * 0.19], [x * 0.11, height - 0.04, z * 0.11], 0.013, metal)),
      bothSides((side) => [
        pole([-reach, rungHeight, side * reach], [reach, rungHeight, side * reach], 0.01, metal),
        rod([side * reach, rungHeight, -reach], [side * reach, rungHeight, reach], 0.01, metal),
      ]),
    ],
    {
      seat: upward([0, height, 0.01], [0.09, 0.1]),
      rung: upward([0, rungHeight + 0.01, reach], [0.12, 0.005]),
    },
  );
};
