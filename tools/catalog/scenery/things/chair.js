import { box, rod } from "../../mesh/shapes.js";
import {
  along,
  assemble,
  backrest,
  bothSides,
  bulk,
  corners,
  feltAs,
  pole,
  upward,
} from "../pieces/joinery.js";

export default ({ color }, { wood, fabric }) => {
  const frame = color ?? wood;
  const rest = backrest([0.42, 0.3, 0.026], [0.55, -0.2], 9);
  return assemble(
    [
      feltAs(bulk([0.43, 0.05, 0.42], [0, 0.425, 0]), [
        box([0.43, 0.03, 0.42], frame, { at: [0, 0.415, 0], round: 0.014 }),
        box([0.39, 0.04, 0.38], fabric, { at: [0, 0.43, 0.005], round: 0.018 }),
      ]),
      feltAs(rest.body, [
        box([0.42, 0.085, 0.026], frame, { at: rest.point(0.2575, 0.013), turn: rest.turn, round: 0.012 }),
        along(-0.18, 0.18, 5, (x, i) =>
          rod([x * 0.94, 0.42, -0.192], rest.point(0.23, 0.013, x), i % 4 ? 0.008 : 0.014, frame),
        ),
      ]),
      corners((x, z) =>
        pole([x * 0.2, 0, z * 0.2], [x * 0.17, 0.41, z * 0.16], 0.014, frame, { top: 0.019 }),
      ),
      bothSides((x) => rod([x * 0.187, 0.19, -0.18], [x * 0.187, 0.19, 0.18], 0.009, frame)),
    ],
    { seat: upward([0, 0.45, 0.02], [0.1, 0.14]), back: rest.back, backTop: rest.backTop },
  );
};
