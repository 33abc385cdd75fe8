import { rod } from "../../mesh/shapes.js";
import { artwork } from "../pieces/artworks.js";
import { assemble, backrest, block, bothSides, pole } from "../pieces/joinery.js";

export default (options, { wood, accent }) => {
  const canvas = backrest([0.6, 0.75, 0.025], [0.85, 0.13], 10);
  return assemble(
    [
      block(
        [0.6, 0.75, 0.025],
        artwork(0, [0.6, 0.75], [0xf8efdf, accent, 0xe9b65a, 0x6f9c94]),
        canvas.place,
      ),
      block([0.68, 0.03, 0.09], wood, { at: [0, 0.835, 0.14] }),
      bothSides((side) =>
        pole(canvas.point(-0.855, 0.045, side * 0.33), canvas.point(0.95, 0.045, side * 0.04), 0.018, wood),
      ),
      pole([0, 0, -0.55], canvas.point(0.88, 0.06), 0.018, wood),
      rod(canvas.point(-0.5, 0.045, -0.27), canvas.point(-0.5, 0.045, 0.27), 0.014, wood),
    ],
    { canvas: canvas.back, top: canvas.backTop },
  );
};
