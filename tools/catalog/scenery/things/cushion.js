import { lighten } from "../../draw/color.js";
import { assemble, standing, upward } from "../pieces/joinery.js";

export default ({ color }, { accent }) => {
  const cloth = color ?? accent;
  const piped = (x, y) => (Math.abs(y) < 0.006 ? lighten(cloth, 0.6) : cloth);
  return assemble([standing([0.56, 0.13, 0.56], piped, { round: 0.06 })], {
    top: upward([0, 0.13, 0], [0.18, 0.18]),
  });
};
