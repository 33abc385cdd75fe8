import { ball, lathe, rod } from "../../mesh/shapes.js";
import { times } from "../pieces/chance.js";
import {
  along,
  assemble,
  bothSides,
  bulk,
  feltAs,
  forward,
  pole,
  standing,
  upward,
} from "../pieces/joinery.js";

export default ({ length = 3, height = 1.02, color }, { metal, wood }) => {
  const iron = color ?? metal;
  const end = length / 2;
  const bays = Math.round(length / 0.15);
  const rail = (y) => rod([-end, y, 0], [end, y, 0], 0.011, iron);
  return assemble(
    [
      pole([-end, height - 0.03, 0], [end, height - 0.03, 0], 0.03, wood),
      feltAs(bulk([length, height - 0.14, 0.02], [0, height / 2 + 0.02, 0]), [
        [0.1, height - 0.19, height - 0.06].map(rail),
        along(-end, end, bays + 1, (x) => rod([x, 0.1, 0], [x, height - 0.06, 0], 0.007, iron, { sides: 6 })),
        times(bays, (i) => {
          const at = [((i + 0.5) / bays - 0.5) * length, height - 0.125, 0];
          return lathe(
            [
              [0.046, -0.005],
              [0.058, 0],
              [0.046, 0.005],
            ],
            iron,
            { at, turn: [90, 0, 0], sides: 14 },
          );
        }),
      ]),
      bothSides((side) => [
        standing([0.06, height + 0.03, 0.06], iron, { at: [side * end, 0, 0] }),
        ball(0.042, iron, { at: [side * end, height + 0.06, 0] }),
      ]),
    ],
    {
      top: upward([0, height, 0], [end - 0.12, 0.005]),
      side: forward([0, height - 0.03, 0.03], [end - 0.12, 0.02]),
    },
  );
};
