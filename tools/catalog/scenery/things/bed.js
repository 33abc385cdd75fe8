import { lighten } from "../../draw/color.js";
import { box, cylinder } from "../../mesh/shapes.js";
import { times } from "../pieces/chance.js";
import { assemble, bothSides, bulk, corners, feltAs, forward, upward } from "../pieces/joinery.js";
import { pillow } from "../pieces/upholstery.js";

const LINEN = 0xfaf3e8;

export default ({ width = 1.6, color }, { fabric, accent, wood }) => {
  const cloth = color ?? fabric;
  const throwPaint = (x, y, z) => (Math.abs(Math.abs(z) - 0.16) < 0.014 ? LINEN : accent);
  const flutes = Math.round(width / 0.2);
  return assemble(
    [
      feltAs(bulk([width, 0.52, 2], [0, 0.26, 0]), [
        box([width - 0.03, 0.16, 1.97], wood, { at: [0, 0.18, 0], round: 0.02 }),
        box([width - 0.01, 0.27, 1.99], LINEN, { at: [0, 0.38, 0], round: 0.06 }),
        box([width, 0.31, 1.4], lighten(cloth, 0.55), { at: [0, 0.363, 0.3], round: 0.06 }),
        box([width + 0.006, 0.3, 0.3], LINEN, { at: [0, 0.372, -0.28], round: 0.06 }),
        box([width + 0.01, 0.37, 0.48], throwPaint, { at: [0, 0.338, 0.62], round: 0.06 }),
        corners((x, z) =>
          cylinder(0.025, 0.1, wood, { top: 0.035, at: [x * (width / 2 - 0.1), 0.05, z * 0.88] }),
        ),
      ]),
      feltAs(
        bulk([width + 0.1, 1.1, 0.1], [0, 0.65, -1.05]),
        times(flutes, (i) => {
          const each = (width + 0.1) / flutes;
          return box([each, 1.1, 0.1], cloth, {
            at: [(i + 0.5 - flutes / 2) * each, 0.65, -1.05],
            round: 0.035,
          });
        }),
      ),
      feltAs(
        bulk([width - 0.2, 0.08, 0.36], [0, 0.555, -0.8]),
        bothSides((side) =>
          pillow([width * 0.42, 0.4, 0.17], LINEN, {
            at: [side * width * 0.235, 0.54, -0.79],
            turn: [-90, 0, 0],
          }),
        ),
      ),
    ],
    {
      top: upward([0, 0.52, 0.18], [width / 2 - 0.08, 0.74]),
      headboard: forward([0, 0.9, -1], [width / 2 - 0.1, 0.27]),
      edge: upward([0, 0.52, 0.84], [width / 2 - 0.2, 0.08]),
    },
  );
};
