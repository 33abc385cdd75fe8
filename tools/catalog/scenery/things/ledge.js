import { darken, lighten, region } from "../../draw/color.js";
import { box } from "../../mesh/shapes.js";
import { assemble, bulk, feltAs, forward, standing, upward } from "../pieces/joinery.js";

export default ({ length = 2.6, height = 0.5, depth = 0.42, color }, { stone }) => {
  const paint = color ?? stone;
  const masonry = (x, y) => {
    const row = Math.floor((y + height) / 0.15);
    const stoneIndex = Math.floor(x / 0.41 + row * 0.43 + 20);
    return region(
      darken(paint, 0.05 + ((stoneIndex * 7 + row * 3) % 4) * 0.03),
      (row & 1) * 2 + (stoneIndex & 1),
    );
  };
  const coping = (x) => region(lighten(paint, 0.3), Math.floor(x / 0.65 + 0.5) & 1);
  return assemble(
    feltAs(bulk([length, height, depth], [0, height / 2, 0]), [
      standing([length - 0.01, height - 0.07, depth - 0.01], masonry),
      box([length + 0.006, 0.07, depth + 0.006], coping, { at: [0, height - 0.035, 0], round: 0.012 }),
    ]),
    {
      top: upward([0, height, 0], [length / 2 - 0.1, depth / 2 - 0.04]),
      face: forward([0, height / 2, depth / 2], [length / 2 - 0.1, height / 2]),
    },
  );
};
