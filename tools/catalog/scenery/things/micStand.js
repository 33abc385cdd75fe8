import { cylinder } from "../../mesh/shapes.js";
import { assemble, bulk, feltAs, forward, pole } from "../pieces/joinery.js";
import { GEAR_BLACK, microphone } from "../pieces/stands.js";

export default ({ height = 1.48 }) =>
  assemble(
    [
      cylinder(0.05 + height * 0.06, 0.02, GEAR_BLACK, { at: [0, 0.01, 0] }),
      pole([0, 0, 0], [0, height - 0.08, 0], 0.01, GEAR_BLACK),
      feltAs(bulk([0.056, 0.17, 0.056], [0, height, 0]), microphone({ at: [0, height, 0] })),
    ],
    { pole: forward([0, Math.max(height - 0.3, height * 0.4), 0.01], [0.003, height * 0.12]) },
  );
