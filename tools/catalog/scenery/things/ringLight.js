import { GLOW } from "../../draw/color.js";
import { ring } from "../../mesh/shapes.js";
import { assemble, bulk, feltAs, forward, sideways } from "../pieces/joinery.js";
import { clampedPhone, GEAR_BLACK, stand } from "../pieces/stands.js";

export default ({ height = 1.55 }) =>
  assemble(
    [
      stand(height - 0.16),
      feltAs(bulk([0.47, 0.3, 0.04], [0, height, 0]), [
        ring(0.2, 0.036, GEAR_BLACK, { at: [0, height, -0.008], scale: [1, 1, 0.6] }),
        ring(0.2, 0.029, 0xfff6e2 | GLOW, { at: [0, height, 0.008], scale: [1, 1, 0.6] }),
      ]),
      clampedPhone(height),
    ],
    {
      pole: forward([0, height - 0.5, 0.011], [0.003, 0.2]),
      rim: sideways(-1, [-0.236, height, 0], [0.01, 0.03]),
    },
  );
