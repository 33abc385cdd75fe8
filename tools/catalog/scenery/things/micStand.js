import { cylinder } from "../../mesh/shapes.js";
import { assemble, bulk, feltAs, forward, pole } from "../pieces/joinery.js";
import { GEAR_BLACK, microphone } from "../pieces/stands.js";

/** With `base` above the ground it is a desk stand, on a top of that height. */
export default ({ base = 0, height = base ? base + 0.32 : 1.48 }) =>
  assemble(
    [
      cylinder(base ? 0.07 : 0.14, 0.02, GEAR_BLACK, { at: [0, base + 0.01, 0] }),
      pole([0, base, 0], [0, height - 0.08, 0], 0.01, GEAR_BLACK),
      feltAs(bulk([0.056, 0.17, 0.056], [0, height, 0]), microphone({ at: [0, height, 0] })),
    ],
    {
      pole: forward(
        [0, height - Math.min(0.3, (height - base) * 0.6), 0.01],
        [0.003, (height - base) * 0.12],
      ),
    },
  );
