import { darken } from "../../draw/color.js";
import { box, group, slab } from "../../mesh/shapes.js";
import { fract, times } from "./chance.js";
import { cutouts } from "./cutouts.js";
import { floodlit, LAMPLIGHT } from "./tones.js";

/** A suspension bridge along x, with towers 3 units apart. */
export function bridge(color, isNight, options) {
  const cableAt = (x) => 0.3 + 0.66 * (Math.abs(fract(x / 3) - 0.5) * 2) ** 2;
  const strip = (x, y, toX, toY, wide, tall) => [
    [x - wide, y - tall, 0.1],
    [toX - wide, toY - tall, 0.1],
    [toX + wide, toY + tall, 0.1],
    [x + wide, y + tall, 0.1],
  ];
  const stops = times(120, (i) => i / 10 - 6);
  const cables = cutouts(
    stops.map((x) => strip(x, cableAt(x), x + 0.1, cableAt(x + 0.1), 0, 0.011)),
    isNight ? LAMPLIGHT : color,
    { ink: "none" },
  );
  const hangers = cutouts(
    stops.map((x) => strip(x, 0.24, x, cableAt(x), 0.003, 0)),
    color,
    { ink: "none" },
  );
  const portal = (foot, top) => [
    [-0.07, foot],
    [0.07, foot],
    [0.07, top - 0.07],
    [0.04, top - 0.02],
    [0, top],
    [-0.04, top - 0.02],
    [-0.07, top - 0.07],
  ];
  const tower = (x) => [
    slab(
      [
        [-0.14, 0],
        [0.14, 0],
        [0.11, 0.96],
        [0.13, 0.97],
        [0.13, 1.01],
        [-0.13, 1.01],
        [-0.13, 0.97],
        [-0.11, 0.96],
      ],
      0.06,
      floodlit(color, isNight),
      { holes: [portal(0.28, 0.62), portal(0.68, 0.9)], at: [x, 0, 0.1], turn: 20 },
    ),
    box([0.38, 0.14, 0.25], 0xd8ccbc, { at: [x, 0.03, 0.1] }),
  ];
  const truss = (x, y) =>
    Math.abs(y) < 0.02 && Math.abs(Math.abs(fract(x * 10) - 0.5) * 0.08 - 0.02 - y) > 0.008
      ? darken(color, 0.3)
      : color;
  return group(
    [cables, hangers, [-3, 0, 3].map(tower), box([14, 0.06, 0.16], truss, { at: [0, 0.22, 0] })],
    options,
  );
}
