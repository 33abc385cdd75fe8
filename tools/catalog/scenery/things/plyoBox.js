import { darken } from "../../draw/color.js";
import { assemble, standing, upward } from "../pieces/joinery.js";

export default ({ height = 0.5, color = 0xdfb982 }) => {
  const plywood = (x, y, z) => {
    if (Math.max(0, Math.abs(x) - 0.05) ** 2 + (y - height * 0.22) ** 2 < 0.0005) return darken(color, 0.7);
    const isJoint = Math.abs(x) > 0.28 && Math.abs(z) > 0.23 && Math.floor(y / 0.1) & 1;
    return isJoint ? darken(color, 0.25) : color;
  };
  return assemble([standing([0.6, height, 0.5], plywood)], {
    top: upward([0, height, 0], [0.25, 0.2]),
  });
};
