import { region } from "../../draw/color.js";
import { ball, group } from "../../mesh/shapes.js";
import { cutouts } from "../pieces/cutouts.js";
import { LEAF, leafTones } from "../pieces/foliage.js";
import { along, assemble } from "../pieces/joinery.js";
import { frond } from "../pieces/palms.js";
import { shaft, shaftSpots } from "../pieces/uprights.js";

const HEIGHT = 3.7;

export default ({ color = LEAF.deep }) => {
  const ringed = (x, y) => {
    const band = Math.floor(y * 7 + Math.sin(x * 14) * 0.12);
    return region(band & 1 ? 0xb89470 : 0xac8763, band);
  };
  const crown = leafTones(color).map((tone, layer) => {
    const fronds = along(layer * 0.4 - 2.3, 2.3 - layer * 0.5, 6 - layer, (angle) =>
      frond(angle, 1.9, layer * 0.15 - 0.15, { droop: 1.5 - Math.abs(angle) * 0.42 }),
    );
    return cutouts(fronds.flat(), tone, { ink: "none" });
  });
  return assemble(
    [
      shaft(
        [
          [0.21, 0],
          [0.16, 0.12],
          [0.14, 0.35],
          [0.14, 1.9],
          [0.1, HEIGHT],
        ],
        0.14,
        ringed,
      ),
      group(crown, { at: [0, HEIGHT, 0], casts: false }),
      along(-0.13, 0.13, 3, (x) =>
        ball(0.09, 0x8a6a40, { at: [x, HEIGHT - 0.2 + Math.abs(x) / 2, 0.14], sides: 10 }),
      ),
    ],
    shaftSpots(0.14),
  );
};
