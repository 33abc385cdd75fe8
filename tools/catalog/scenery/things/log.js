import { cylinder, rod } from "../../mesh/shapes.js";
import { assemble, upward } from "../pieces/joinery.js";
import { bark } from "../pieces/uprights.js";

export default ({ length = 1.8, color = 0x94704f }) => {
  const radius = 0.2;
  const end = length / 2;
  const rings = (x, y, z) => ((Math.sqrt(x * x + z * z) * 24) % 1 < 0.18 ? 0xc9a070 : 0xecd0a0);
  return assemble(
    [
      {
        ...cylinder(radius, length, bark(color), { at: [0, 0.19, 0], turn: [0, 0, 90], sides: 24 }),
        solids: [{ from: [radius - end, 0.19, 0], to: [end - radius, 0.19, 0], radius }],
      },
      cylinder(radius - 0.02, length + 0.01, rings, { at: [0, 0.19, 0], turn: [0, 0, 90] }),
      rod([end - 0.3, 0.25, -0.1], [end - 0.17, 0.42, -0.26], 0.055, color, { top: 0.04 }),
    ],
    { top: upward([0, 0.39, 0], [end - 0.25, 0.02]) },
  );
};
