import { lighten } from "../../draw/color.js";
import { garment } from "../pieces/garments.js";
import { along, assemble, bothSides, bulk, feltAs, pole, upward } from "../pieces/joinery.js";

export default ({ length = 1.3, height = 1.62, color = 0xc9a15c }, { fabric, accent }) => {
  const end = length / 2;
  const cloths = [accent, 0xf8efe0, fabric, 0xd9b48c, lighten(accent, 0.5), 0x7c93ac, lighten(fabric, 0.45)];
  return assemble(
    [
      pole([-end, height - 0.013, 0], [end, height - 0.013, 0], 0.013, color),
      bothSides((side) => [
        pole([side * end, 0.02, 0], [side * end, height, 0], 0.013, color),
        pole([side * end, 0.015, -0.24], [side * end, 0.015, 0.24], 0.014, color),
      ]),
      feltAs(
        bulk([length - 0.3, 0.95, 0.4], [0, height - 0.6, 0]),
        along(0.22 - end, end - 0.22, Math.round(length * 6), (x, i) =>
          garment(i * 3, cloths[i % cloths.length], { at: [x, height - 0.01, 0], turn: 52 + (i % 3) * 5 }),
        ),
      ),
    ],
    { bar: upward([0, height, 0], [end - 0.05, 0.004]) },
  );
};
