import { region } from "../../draw/color.js";
import { assemble, drum, upward } from "../pieces/joinery.js";

export default ({ height = 0.95, radius = 0.2, color = 0xf4eadc }) => {
  const reeded = (x, y, z) =>
    Math.abs(y) < height / 2 - 0.04 ? region(color, 1 + (Math.floor(Math.atan2(x, z) * 3.82) & 1)) : color;
  return assemble([drum(radius, height, height, reeded)], {
    top: upward([0, height, 0], [radius * 0.6, radius * 0.6]),
  });
};
