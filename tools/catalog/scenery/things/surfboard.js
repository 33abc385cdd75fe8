import { lathe, slab } from "../../mesh/shapes.js";
import { along, assemble, bulk, feltAs, forward, sideways } from "../pieces/joinery.js";

export default ({ height = 2.1, color }, { accent }) => {
  const resin = color ?? accent;
  const halfWidth = (share) => 0.27 * Math.sin(Math.PI * (0.16 + 0.84 * share)) ** 0.55;
  const profile = [...along(0, 0.99, 30, (share) => [halfWidth(share), share * height]), [0, height]];
  const design = (x, y) => {
    if (Math.abs(x) < 0.005) return 0xb98452;
    const band = (y + x * 0.5) / height;
    return band < 0.42 ? resin : band > 0.45 && band < 0.49 ? 0xf2b950 : 0xfdf4e2;
  };
  return assemble(
    [
      feltAs(bulk([0.53, height * 0.5, 0.05], [0, height * 0.42, 0]), [
        lathe(profile, design, { scale: [1, 1, 0.1] }),
      ]),
      feltAs(bulk([0.36, height * 0.84, 0.05], [0, height * 0.42, 0]), [
        slab(
          [
            [0, 0.2],
            [0.15, 0.14],
            [0.11, 0.28],
            [0, 0.38],
          ],
          0.01,
          resin,
          { turn: 90, at: [0, 0, -0.015] },
        ),
      ]),
    ],
    {
      face: forward([0, 1.1, 0.026], [0.14, 0.55]),
      edge: sideways(-1, [-0.265, height * 0.42, 0], [0.004, 0.14]),
    },
  );
};
