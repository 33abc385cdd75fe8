import { box, rod } from "../../mesh/shapes.js";
import { assemble, bothSides, pole, sideways, standing, upward } from "../pieces/joinery.js";
import { IRON, loadedBar, rackPost, STEEL } from "../pieces/weights.js";

export default ({ height = 1.38, color = IRON }, { accent }) =>
  assemble(
    [
      loadedBar(height - 0.015, 0.06, accent),
      bothSides((side) => [
        rackPost(2.25, color, [side * 0.58, 0, 0]),
        standing([0.07, 0.06, 1], color, { at: [side * 0.58, 0, -0.1] }),
        rod([side * 0.58, 0.05, -0.55], [side * 0.58, 0.6, 0], 0.02, color),
        box([0.05, 0.05, 0.09], accent, { at: [side * 0.58, height - 0.055, 0.07] }),
      ]),
      pole([-0.58, 2.2, 0], [0.58, 2.2, 0], 0.016, STEEL),
    ],
    {
      bar: upward([0, height, 0.06], [0.5, 0.004]),
      postLeft: sideways(-1, [0.545, 1.2, 0], [0.02, 0.8]),
      postRight: sideways(1, [-0.545, 1.2, 0], [0.02, 0.8]),
    },
  );
