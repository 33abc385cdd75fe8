import { darken } from "../../draw/color.js";
import { box, cylinder } from "../../mesh/shapes.js";
import { assemble, block, bothSides, corners, pole, upward } from "../pieces/joinery.js";
import { GEAR_BLACK } from "../pieces/stands.js";
import { STEEL } from "../pieces/weights.js";

export default ({ handleHeight = 0.98, color }, { accent }) => {
  const shell = color ?? accent;
  const ribbed = (x, y, z) =>
    Math.abs(z) < 0.006
      ? GEAR_BLACK
      : Math.abs(y) < 0.23 && Math.abs(x) < 0.16 && (x + 1.007) % 0.05 < 0.014
        ? darken(shell, 0.16)
        : shell;
  return assemble(
    [
      block([0.42, 0.58, 0.26], ribbed, { at: [0, 0.35, 0], round: 0.04 }),
      corners((x, z) =>
        cylinder(0.03, 0.03, GEAR_BLACK, { at: [x * 0.16, 0.03, z * 0.085], turn: [0, 0, 90], sides: 12 }),
      ),
      bothSides((x) =>
        pole([x * 0.075, 0.6, -0.105], [x * 0.075, handleHeight - 0.014, -0.105], 0.008, STEEL),
      ),
      pole([-0.085, handleHeight - 0.014, -0.105], [0.085, handleHeight - 0.014, -0.105], 0.014, GEAR_BLACK),
      box([0.05, 0.085, 0.004], 0xf6e3b4, { at: [0.13, 0.55, 0.132], turn: [0, 0, 12] }),
    ],
    { top: upward([0, 0.64, 0.02], [0.14, 0.07]), handle: upward([0, handleHeight, -0.105], [0.03, 0.004]) },
  );
};
