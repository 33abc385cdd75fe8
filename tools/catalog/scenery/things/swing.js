import { ball, rod } from "../../mesh/shapes.js";
import { assemble, block, bothSides, forward, pole, upward } from "../pieces/joinery.js";

export default ({ height = 0.55 }, { wood }) =>
  assemble(
    [
      block([0.68, 0.04, 0.26], wood, { at: [0, height - 0.02, 0], round: 0.01 }),
      rod([-1.35, 2.7, 0], [1.35, 2.7, 0], 0.065, wood),
      bothSides((side) => [
        pole([side * 0.3, height - 0.07, 0], [side * 0.3, 2.7, 0], 0.011, 0xe6d0a4),
        ball(0.024, 0xe6d0a4, { at: [side * 0.3, height - 0.06, 0], sides: 10 }),
        bothSides((z) => pole([side * 1.3, 0, z * 0.75], [side * 1.15, 2.9, -z * 0.08], 0.05, wood)),
      ]),
    ],
    {
      seat: upward([0, height, 0], [0.08, 0.08]),
      ropeLeft: forward([0.3, height + 0.65, 0.011], [0.003, 0.35]),
      ropeRight: forward([-0.3, height + 0.65, 0.011], [0.003, 0.35]),
    },
  );
