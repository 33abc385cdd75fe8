import { assemble, standing, upward } from "../pieces/joinery.js";

export default ({ size = 0.46, color = 0xf6eee2 }) =>
  assemble([standing([size, size, size], color)], {
    top: upward([0, size, 0], [size / 2 - 0.04, size / 2 - 0.04]),
  });
