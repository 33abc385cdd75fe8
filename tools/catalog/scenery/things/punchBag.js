import { region } from "../../draw/color.js";
import { lathe, rod } from "../../mesh/shapes.js";
import { assemble, corners } from "../pieces/joinery.js";
import { shaftSpots } from "../pieces/uprights.js";
import { IRON, STEEL } from "../pieces/weights.js";

export default ({ color = 0xb9483f }) => {
  const leather = (x, y) =>
    Math.abs(y - 1.2) > 0.44 ? region(IRON, 1) : Math.abs(y - 1.42) < 0.035 ? 0xf6ecd8 : color;
  return assemble(
    [
      {
        ...lathe(
          [
            [0, 0.62],
            [0.13, 0.63],
            [0.18, 0.69],
            [0.18, 0.75],
            [0.18, 1.68],
            [0.175, 1.75],
            [0, 1.78],
          ],
          leather,
        ),
        solids: [{ from: [0, 0.8, 0], to: [0, 1.6, 0], radius: 0.18 }],
      },
      corners((x, z) => rod([x * 0.12, 1.75, z * 0.12], [0, 2.1, 0], 0.006, STEEL, { sides: 5 })),
      rod([0, 2.1, 0], [0, 4.2, 0], 0.008, STEEL, { sides: 5, casts: false }),
    ],
    shaftSpots(0.18, 1.22, 0.38),
  );
};
