import { lighten } from "../../draw/color.js";
import { ball } from "../../mesh/shapes.js";
import { assemble, upward } from "../pieces/joinery.js";

export default ({ radius = 0.31, color }, { accent }) => {
  const rubber = color ?? accent;
  const ribbed = (x, y) => ((y + 1) % 0.07 < 0.006 ? lighten(rubber, 0.25) : rubber);
  const at = [0, radius - 0.01, 0];
  return assemble(
    [
      {
        ...ball(radius, ribbed, { at, sides: 32 }),
        solids: [{ from: at, to: [0, radius - 0.009, 0], radius }],
      },
    ],
    {
      top: upward([0, 2 * radius - 0.01, 0], [0.03, 0.03]),
    },
  );
};
