import { lighten } from "../../draw/color.js";
import { assemble, block, corners, pole, upward } from "../pieces/joinery.js";

export default ({ length = 1, color }, { wood }) =>
  assemble(
    [
      block([length, 0.04, 0.52], color ?? wood, { at: [0, 0.38, 0], round: 0.019 }),
      block([length - 0.2, 0.016, 0.36], lighten(wood, 0.35), { at: [0, 0.16, 0] }),
      corners((x, z) =>
        pole([x * (length / 2 - 0.07), 0, z * 0.21], [x * (length / 2 - 0.13), 0.37, z * 0.16], 0.015, wood, {
          top: 0.023,
        }),
      ),
    ],
    { top: upward([0, 0.4, 0], [length / 2 - 0.06, 0.2]) },
  );
