import { lighten } from "../../draw/color.js";
import { groundCloth } from "../pieces/upholstery.js";

export default ({ length = 1.85, width = 0.66, color }, { accent }) => {
  const rubber = color ?? accent;
  const guide = lighten(rubber, 0.35);
  return groundCloth([length, width], (x, y, z) => {
    const out = Math.sqrt(x * x + z * z);
    return Math.abs(out < 0.16 ? out - 0.155 : z) < 0.005 ? guide : rubber;
  });
};
