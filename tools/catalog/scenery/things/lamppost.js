import { GLOW } from "../../draw/color.js";
import { cylinder, group, lathe, rod } from "../../mesh/shapes.js";
import { assemble, corners } from "../pieces/joinery.js";
import { shaft, shaftSpots } from "../pieces/uprights.js";

export default ({ height = 3, color = 0x34484c }) => {
  const foot = [
    [0.11, 0],
    [0.11, 0.06],
    [0.075, 0.12],
    [0.07, 0.42],
    [0.082, 0.45],
    [0.055, 0.5],
  ];
  const neck = [
    [0.055, 2.05],
    [0.075, 2.08],
    [0.04, 2.14],
    [0.034, height - 0.08],
    [0.1, height],
  ];
  const lantern = [
    cylinder(0.1, 0.34, 0xffe9b4 | GLOW, { top: 0.18, sides: 4, turn: 45, at: [0, 0.17, 0] }),
    corners((x, z) => rod([x * 0.072, 0, z * 0.072], [x * 0.13, 0.34, z * 0.13], 0.009, color)),
    lathe(
      [
        [0.23, 0.34],
        [0.07, 0.47],
        [0.02, 0.5],
        [0.035, 0.54],
        [0, 0.6],
      ],
      color,
      { sides: 4, turn: 45 },
    ),
  ];
  return assemble(
    [shaft([...foot, ...neck], 0.055, color), group(lantern, { at: [0, height, 0] })],
    shaftSpots(0.055, 1.25),
  );
};
