import { lighten } from "../../draw/color.js";
import { assemble, bothSides, pole, upward } from "../pieces/joinery.js";

export default ({ length = 2.2, height = 1.05 }, { wood }) =>
  assemble(
    [
      [height, height - 0.24].map((y) =>
        pole([-length / 2, y - 0.022, 0], [length / 2, y - 0.022, 0], 0.022, lighten(wood, 0.25)),
      ),
      bothSides((side) => {
        const x = side * (length / 2 - 0.18);
        return [
          pole([x, 0.02, 0], [x, height - 0.03, 0], 0.018, 0xf4efe8),
          pole([x, 0.02, -0.3], [x, 0.02, 0.3], 0.02, 0xf4efe8),
        ];
      }),
    ],
    { top: upward([0, height, 0], [length / 2 - 0.08, 0.004]) },
  );
