import { lighten } from "../../draw/color.js";
import { box } from "../../mesh/shapes.js";
import { times } from "../pieces/chance.js";
import { assemble, bothSides, forward, standing } from "../pieces/joinery.js";

export default ({ length = 3, height = 3.2, color }, palette) => {
  const trim = lighten(palette.stone, 0.35);
  const body = standing([length, height, 0.3], color ?? palette.wall, { at: [0, 0, -0.15], casts: false });
  // Trim stands only 4 mm proud wherever a heel or a shoulder can reach it.
  const trimAt = (size, at, paint = trim) => box(size, paint, { at, casts: false });
  return assemble(
    [
      { ...body, rest: body.positions },
      trimAt([length + 0.02, 0.36, 0.308], [0, 0.18, -0.15], palette.stone),
      trimAt([length + 0.03, 0.05, 0.31], [0, 0.385, -0.15]),
      trimAt([length + 0.08, 0.08, 0.38], [0, height - 0.12, -0.15]),
      trimAt([length + 0.18, 0.09, 0.48], [0, height - 0.035, -0.15]),
      bothSides((side) =>
        times(Math.floor((height - 0.56) / 0.29), (row) => {
          const width = row % 2 ? 0.2 : 0.32;
          return trimAt(
            [width, 0.29, 0.308],
            [side * (length / 2 - width / 2 + 0.005), 0.555 + row * 0.29, -0.15],
          );
        }),
      ),
    ],
    { face: forward([0, Math.min(1.1, height / 2), 0], [length / 2 - 0.1, Math.min(1.1, height / 2)]) },
  );
};
