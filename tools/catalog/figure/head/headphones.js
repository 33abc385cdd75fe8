import { darken } from "../../draw/color.js";
import { ball } from "../../mesh/shapes.js";
import { EAR } from "./ears.js";
import { curveThrough } from "./hair/guides.js";
import { lock } from "./hair/locks.js";

const SHELL = 0xf2e8da;

/** The band presses a groove into the hair. */
export const roomUnderBand = ({ y, z }) => 10 + Math.max(0, Math.abs(z - EAR.z) - 16, -y - 60) * 1.2;

export function headphones(color) {
  const half = [
    [96, -10],
    [92, 40],
    [70, 94],
    [36, 119],
  ];
  const arc = [...half, [0, 126], ...half.map(([x, y]) => [-x, y]).reverse()].map(([x, y]) => [x, y, EAR.z]);
  const cup = (sign, x, scale, paint) => ball(1, paint, { scale, at: [sign * x, EAR.y, EAR.z] });
  return [
    { ...lock(curveThrough(arc, 28), { width: 13, depth: 5, taper: () => 1 }), paint: SHELL },
    ...[1, -1].flatMap((sign) => [
      cup(sign, 81, [16, 40, 33], darken(color, 0.3)),
      cup(sign, 93, [15, 34, 28], SHELL),
    ]),
  ];
}
