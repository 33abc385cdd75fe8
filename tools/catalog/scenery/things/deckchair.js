import { rod } from "../../mesh/shapes.js";
import { assemble, backrest, block, bothSides, pole, upward } from "../pieces/joinery.js";
import { striped } from "../pieces/upholstery.js";

export default ({ color }, { wood, accent }) => {
  const canvas = striped(0xfdf7ec, color ?? accent, 0.125);
  const rest = backrest([0.5, 0.72, 0.012], [0.32, -0.17], 28);
  return assemble(
    [
      block([0.5, 0.012, 0.46], canvas, { at: [0, 0.324, 0.05] }),
      block([0.5, 0.72, 0.012], canvas, rest.place),
      rod(rest.point(0.72, 0.01, -0.28), rest.point(0.72, 0.01, 0.28), 0.016, wood),
      rod([-0.28, 0.313, 0.28], [0.28, 0.313, 0.28], 0.016, wood),
      bothSides((side) => {
        const x = side * 0.275;
        return [
          pole(rest.point(-0.36, 0.01, x), rest.point(0.76, 0.01, x), 0.018, wood),
          pole([x, 0.32, 0.3], [x, 0, -0.6], 0.018, wood),
          rod([x, 0, 0.32], [x, 0.32, 0.24], 0.016, wood),
          rod(rest.point(0.45, 0.01, x), [x, 0.02, -0.55], 0.015, wood),
        ];
      }),
    ],
    { seat: upward([0, 0.33, 0.06], [0.08, 0.14]), back: rest.back },
  );
};
