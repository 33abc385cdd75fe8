import { lighten } from "../../draw/color.js";
import { lathe, rod } from "../../mesh/shapes.js";
import { times } from "../pieces/chance.js";
import { assemble, forward, pole } from "../pieces/joinery.js";

export default ({ height = 2.3, radius = 1.05, color }, { accent, wood }) => {
  const cloth = color ?? accent;
  const gores = (x, y, z) => (Math.floor((Math.atan2(x, z) * 6) / Math.PI) & 1 ? cloth : 0xfdf7ec);
  const profile = [
    [1, -0.44],
    [1, -0.35],
    [0.75, -0.19],
    [0.4, -0.06],
    [0, 0],
  ].map(([out, y]) => [out * radius, y]);
  return assemble(
    [
      pole([0, 0, 0], [0, height + 0.06, 0], 0.018, lighten(wood, 0.3)),
      // It casts no shadow, which would hide the face of whoever sits beneath it.
      lathe(profile, gores, { at: [0, height, 0], sides: 12, casts: false }),
      times(6, (i) =>
        rod([0, height - 0.55, 0], [0, height - 0.15, radius * 0.55], 0.006, wood, {
          turn: i * 60,
          casts: false,
        }),
      ),
    ],
    { pole: forward([0, 1.2, 0.018], [0.004, 0.5]) },
  );
};
