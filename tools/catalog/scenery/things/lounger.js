import { rod } from "../../mesh/shapes.js";
import { assemble, backrest, block, bothSides, corners, standing, upward } from "../pieces/joinery.js";
import { striped } from "../pieces/upholstery.js";

export default ({ recline = 48, color }, { wood, accent }) => {
  const canvas = striped(0xfdf7ec, color ?? accent, 0.128);
  const rest = backrest([0.64, 0.78, 0.07], [0.35, -0.3], recline);
  return assemble(
    [
      block([0.64, 0.08, 1.28], canvas, { at: [0, 0.32, 0.32], round: 0.03 }),
      block([0.64, 0.78, 0.07], canvas, { ...rest.place, round: 0.03 }),
      block([0.68, 0.06, 1.92], wood, { at: [0, 0.25, 0.01] }),
      corners((x, z) => standing([0.05, 0.22, 0.06], wood, { at: [x * 0.31, 0, z * 0.75] })),
      bothSides((x) => rod([x * 0.27, 0.27, -0.85], rest.point(0.5, 0.07, x * 0.27), 0.014, wood)),
    ],
    { seat: upward([0, 0.36, 0.34], [0.24, 0.56]), back: rest.back },
  );
};
