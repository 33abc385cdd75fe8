import { rod } from "../../mesh/shapes.js";
import { assemble, bothSides, pole, standing, upward } from "../pieces/joinery.js";
import { IRON, rackPost, STEEL } from "../pieces/weights.js";

export default ({ height = 2.2, color = IRON }) =>
  assemble(
    [
      pole([-0.7, height - 0.016, 0], [0.7, height - 0.016, 0], 0.016, STEEL),
      bothSides((side) => [
        rackPost(height + 0.1, color, [side * 0.7, 0, 0]),
        standing([0.08, 0.05, 0.9], color, { at: [side * 0.7, 0, 0] }),
        bothSides((z) => rod([side * 0.7, 0.04, z * 0.4], [side * 0.7, 0.45, 0], 0.016, color)),
      ]),
    ],
    { bar: upward([0, height, 0], [0.58, 0.004]) },
  );
