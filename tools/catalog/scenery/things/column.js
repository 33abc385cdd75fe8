import { darken, lighten } from "../../draw/color.js";
import { box, lathe } from "../../mesh/shapes.js";
import { assemble, standing } from "../pieces/joinery.js";
import { shaft, shaftSpots } from "../pieces/uprights.js";

export default ({ height = 3.6, color }, { stone }) => {
  const paint = color ?? lighten(stone, 0.4);
  const fluted = (x, y, z) => {
    const flute = Math.floor(Math.atan2(x, z) * 5.093) & 1;
    return flute ? darken(paint, 0.07) : paint;
  };
  return assemble(
    [
      shaft(
        [
          [0.24, 0],
          [0.24, height - 0.2],
        ],
        0.24,
        fluted,
      ),
      standing([0.54, 0.1, 0.54], paint),
      lathe(
        [
          [0.25, 0.1],
          [0.27, 0.13],
          [0.25, 0.17],
          [0.25, 0.21],
          [0.24, 0.22],
        ],
        paint,
      ),
      lathe(
        [
          [0.24, -0.36],
          [0.27, -0.33],
          [0.24, -0.3],
          [0.26, -0.22],
          [0.34, -0.12],
        ],
        paint,
        { at: [0, height, 0] },
      ),
      box([0.72, 0.12, 0.72], paint, { at: [0, height - 0.06, 0] }),
    ],
    shaftSpots(0.24),
  );
};
