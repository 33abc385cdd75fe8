import { assemble, forward } from "../pieces/joinery.js";
import { clampedPhone, stand } from "../pieces/stands.js";

export default ({ height = 1.4 }) =>
  assemble([stand(height - 0.14, height * 0.24, height * 0.62), clampedPhone(height)], {
    phone: forward([0, height, 0.006], [0.02, 0.05]),
  });
