import { cylinder, lathe } from "../../mesh/shapes.js";
import { assemble, drum, pole, upward } from "../pieces/joinery.js";

export default ({ radius = 0.36, height = 0.74, color = 0xf6efe4 }, { metal }) =>
  assemble(
    [
      drum(radius, 0.028, height, color, 8),
      cylinder(radius + 0.012, 0.024, 0xc9a15c, { at: [0, height - 0.0125, 0], sides: 72 }),
      pole([0, 0.03, 0], [0, height - 0.05, 0], 0.022, metal),
      lathe(
        [
          [0, 0],
          [0.19, 0],
          [0.19, 0.01],
          [0.07, 0.03],
          [0.03, 0.08],
          [0.02, 0.16],
        ],
        metal,
      ),
      lathe(
        [
          [0.02, -0.12],
          [0.035, -0.06],
          [0.1, -0.028],
        ],
        metal,
        { at: [0, height, 0] },
      ),
    ],
    {
      top: upward([0, height, 0], [radius * 0.66, radius * 0.66]),
      edge: upward([0, height, -radius * 0.66], [radius * 0.62, radius * 0.12]),
    },
  );
