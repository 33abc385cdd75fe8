import { lighten } from "../../draw/color.js";
import { box } from "../../mesh/shapes.js";
import { assemble, bothSides, sideways, standing } from "../pieces/joinery.js";

export default ({ width = 0.95, height = 2.15, length = 3.4, color }, palette) => {
  const frame = color ?? lighten(palette.stone, 0.55);
  const pier = (length - width) / 2;
  const wallPart = (size, at) => {
    const part = standing(size, palette.wall, { at, casts: false, seam: "doorway" });
    return { ...part, rest: part.positions };
  };
  const trim = (size, at) => box(size, frame, { at, casts: false });
  return assemble(
    [
      bothSides((side) => [
        wallPart([pier, 3.2, 0.24], [(side * (width + pier)) / 2, 0, 0]),
        trim([0.13, height, 0.25], [side * (width / 2 + 0.062), height / 2, 0]),
        trim([pier, 0.2, 0.247], [side * ((width + pier) / 2 + 0.002), 0.1, 0]),
      ]),
      wallPart([width, 3.2 - height, 0.24], [0, height, 0]),
      trim([width + 0.26, 0.16, 0.26], [0, height + 0.077, 0]),
      trim([width + 0.38, 0.05, 0.34], [0, height + 0.18, 0]),
      trim([length + 0.1, 0.1, 0.36], [0, 3.2, 0]),
    ],
    {
      jambLeft: sideways(-1, [width / 2, 1.15, 0], [0.09, 0.9]),
      jambRight: sideways(1, [-width / 2, 1.15, 0], [0.09, 0.9]),
    },
  );
};
