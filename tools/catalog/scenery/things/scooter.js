import { ball, box, ring, rod, slab } from "../../mesh/shapes.js";
import { assemble, block, bothSides, bulk, feltAs, pole, upward } from "../pieces/joinery.js";
import { plate, STEEL } from "../pieces/weights.js";

const TYRE = 0x3a3642;
const CREAM = 0xf8f0de;

export default ({ color = 0x8cc7b8 }) => {
  const wheel = (x) => [
    ring(0.16, 0.052, TYRE, { at: [x, 0.212, 0] }),
    plate(0.125, 0.09, CREAM, { at: [x, 0.212, 0] }),
  ];
  const shield = [
    [0.14, 0.2],
    [0.3, 0.22],
    [0.41, 0.36],
    [0.43, 0.6],
    [0.37, 0.88],
    [0.33, 0.88],
    [0.37, 0.6],
    [0.35, 0.39],
    [0.27, 0.28],
    [0.14, 0.26],
  ];
  return assemble(
    [
      wheel(-0.55),
      feltAs(bulk([0.42, 0.48, 0.2], [0.62, 0.24, 0]), [
        wheel(0.62),
        ball(1, color, { at: [0.61, 0.38, 0], scale: [0.27, 0.14, 0.12] }),
      ]),
      feltAs(bulk([0.76, 0.42, 0.42], [-0.5, 0.45, 0]), [
        box([0.68, 0.44, 0.3], color, { at: [-0.45, 0.46, 0], round: 0.11 }),
        bothSides((z) => [
          ball(1, color, { at: [-0.56, 0.41, z * 0.1], scale: [0.37, 0.2, 0.125], sides: 24 }),
          rod([-0.74, 0.42, z * 0.21], [-0.38, 0.42, z * 0.21], 0.009, STEEL),
        ]),
        ball(0.04, 0xd8504c, { at: [-0.84, 0.56, 0] }),
      ]),
      block([0.68, 0.1, 0.29], 0x9a6240, { at: [-0.43, 0.71, 0], round: 0.045 }),
      block([0.5, 0.06, 0.4], color, { at: [0.02, 0.23, 0], round: 0.025 }),
      feltAs(bulk([0.08, 0.6, 0.42], [0.385, 0.58, 0]), [slab(shield, 0.42, color)]),
      pole([0.5, 0.42, 0], [0.35, 0.98, 0], 0.045, color),
      ball(1, color, { at: [0.36, 1, 0], scale: [0.1, 0.065, 0.15] }),
      ball(0.06, 0xfff2c8, { at: [0.43, 1.01, 0] }),
      pole([0.33, 1, -0.32], [0.33, 1, 0.32], 0.018, CREAM),
      bothSides((z) => [
        rod([0.35, 1, z * 0.15], [0.37, 1.19, z * 0.23], 0.005, STEEL),
        ball(0.045, STEEL, { at: [0.37, 1.22, z * 0.24], scale: [0.3, 1, 1] }),
        rod([-0.08, 0.2, z * 0.08], [-0.02, 0, z * 0.16], 0.011, STEEL),
      ]),
    ],
    {
      seat: upward([-0.43, 0.76, 0], [0.22, 0.08]),
      bars: upward([0.33, 1.018, 0.24], [0.004, 0.06]),
      deck: upward([0.06, 0.26, 0], [0.12, 0.15]),
    },
  );
};
