import { lighten, region } from "../../draw/color.js";
import { ball, box, ring, rod, slab } from "../../mesh/shapes.js";
import {
  along,
  assemble,
  block,
  bothSides,
  bulk,
  corners,
  feltAs,
  forward,
  upward,
} from "../pieces/joinery.js";
import { plate, STEEL } from "../pieces/weights.js";

const CREAM = 0xf8f0de;
const GLASS = 0xb4d2dc;
const END = 2;
const AXLE = 1.25;

export default ({ color = 0xe9b65a }) => {
  const glazed = (x, y, z) => {
    if (y < 0.93 || y > 1.33) return y > 1.33 ? region(CREAM, 2) : color;
    const [rear, front] = [-1.18 + (y - 0.86) * 0.6, 0.62 - (y - 0.86) * 0.6];
    const isSide = Math.abs(z) > 0.639;
    const isPane = isSide
      ? x > rear + 0.12 && x < front - 0.08 && Math.abs(x + 0.4) > 0.035
      : Math.abs(z) < 0.56;
    if (!isPane) return color;
    return region((x + z - y * 0.7 + 9) % 0.7 < 0.12 ? lighten(GLASS, 0.5) : GLASS, 1);
  };
  const panelled = (x, y, z) => {
    if ((Math.abs(x) - AXLE) ** 2 + (y + 0.22) ** 2 < 0.145 && Math.abs(z) > 0.5) return region(0x3a3642, 2);
    return region(color, x > -0.4 && x < 0.55 && y > -0.24 && Math.abs(z) > 0.62 ? 1 : 0);
  };
  const cabin = [
    [-1.18, 0.86],
    [0.62, 0.86],
    [0.33, 1.34],
    [0.26, 1.385],
    [0.12, 1.4],
    [-0.68, 1.4],
    [-0.82, 1.385],
    [-0.89, 1.34],
  ];
  return assemble(
    [
      block([END * 2, 0.66, 1.4], panelled, { at: [0, 0.55, 0], round: 0.16 }),
      feltAs(bulk([1.24, 0.54, 1.28], [-0.28, 1.13, 0]), [slab(cabin, 1.28, glazed)]),
      corners((x, z) => [
        ring(0.24, 0.085, 0x45404c, { at: [x * AXLE, 0.325, z * 0.645] }),
        plate(0.2, 0.14, CREAM, { at: [x * AXLE, 0.325, z * 0.655] }),
        ball(x > 0 ? 0.1 : 0.055, x > 0 ? 0xfff4d0 : 0xd8504c, {
          at: [x * (END - 0.03), 0.66, z * 0.46],
          scale: [0.6, 1, 1],
        }),
      ]),
      bothSides((side) => [
        box([0.14, 0.07, 1.36], STEEL, { at: [side * END, 0.33, 0], round: 0.033 }),
        rod([-0.32, 0.7, side * 0.704], [-0.19, 0.7, side * 0.704], 0.011, STEEL),
        ball(0.06, STEEL, { at: [0.56, 0.95, side * 0.7], scale: [0.5, 0.8, 1.2] }),
      ]),
      along(0.45, 0.61, 4, (y) => rod([END, y, -0.28], [END, y, 0.28], 0.011, STEEL)),
    ],
    {
      bonnet: upward([1.05, 0.88, 0], [0.32, 0.54]),
      door: forward([0, 0.58, 0.7], [0.6, 0.15]),
      roof: upward([-0.28, 1.4, 0.5], [0.42, 0.1]),
    },
  );
};
