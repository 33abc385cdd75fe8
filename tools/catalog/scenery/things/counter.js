import { darken, region } from "../../draw/color.js";
import { box } from "../../mesh/shapes.js";
import { assemble, block, bulk, feltAs, forward, upward } from "../pieces/joinery.js";

export default ({ length = 1.8, color }, { accent, wood }) => {
  const paint = color ?? accent;
  const boards = (x, y, z) => region(paint, Math.floor((x + z) / 0.09 + 0.3) & 1);
  return assemble(
    [
      feltAs(bulk([length - 0.02, 0.88, 0.68], [0, 0.44, 0]), [
        box([length - 0.02, 0.78, 0.68], boards, { at: [0, 0.49, 0] }),
        box([length - 0.014, 0.1, 0.686], darken(wood, 0.1), { at: [0, 0.05, 0] }),
      ]),
      block([length, 0.04, 0.7], 0xf7f1e8, { at: [0, 0.9, 0], round: 0.008 }),
    ],
    {
      top: upward([0, 0.92, 0], [length / 2 - 0.06, 0.3]),
      edge: upward([0, 0.92, -0.27], [length / 2 - 0.1, 0.05]),
      face: forward([0, 0.7, 0.345], [length / 2 - 0.1, 0.22]),
    },
  );
};
