import { GLOW, lighten, mix, region } from "../../draw/color.js";
import { box, group, ring, sheet, tube } from "../../mesh/shapes.js";
import { fract, swell, times } from "../pieces/chance.js";
import { arranged } from "../pieces/cutouts.js";
import { railing } from "../pieces/facades.js";
import { outsideOpening } from "../pieces/frontage.js";
import { CREAM, LAMPLIGHT, shaded } from "../pieces/tones.js";
import { creeper, LEAF } from "../pieces/foliage.js";
import { decking, paving } from "../pieces/grounds.js";
import { headland } from "../pieces/horizon.js";
import { palm } from "../pieces/palms.js";
import { lounger } from "../pieces/seaside.js";
import { parasol } from "../pieces/street.js";
import { water } from "../pieces/water.js";

const SCHEMES = [
  {
    deck: paving(0xf6e8d4, [0.6, 0.6], { stagger: 0 }),
    plaster: 0xf4bcb0,
    accent: 0xf0b440,
    bloom: 0xe85c98,
  },
  { deck: decking(0xe0c098), plaster: 0xfcf6ec, accent: 0x4884c0, bloom: 0xe85c98 },
  {
    deck: paving(0xf0c8ac, [0.4, 0.4], { stagger: 0 }),
    plaster: 0xf8e0ac,
    accent: 0x48a090,
    bloom: 0xf07850,
  },
  { deck: paving(0xf0ece4, [1, 0.5]), plaster: 0xbce0d4, accent: 0xf07c74, bloom: 0xfff4e4 },
];
const [NEAR, FAR, HALF] = [-2, -9, 7];

function poolWater(x, z, isNight) {
  const net = Math.abs(swell(x * 2.1 + swell(z * 3, x) * 0.7, z * 2.3) - 0.5);
  const body = mix(0x78dce0, 0x30b0d4, (NEAR - z) / 6 + (swell(x * 0.9, z * 1.4) > 0.55 ? 0.2 : 0));
  const color = net < 0.028 ? lighten(body, 0.6) : body;
  return isNight ? mix(color, 0x185888, 0.3) | GLOW : color;
}

function loggia(plaster, isNight) {
  const paint = (x, y) => {
    const outside = outsideOpening((fract(x / 2.4) - 0.5) * 2.4, y + 1.7, 0.8, 2.7, true);
    if (outside > 0) return region(outside < 0.1 ? CREAM : plaster, outside < 0.1 ? 1 : 0);
    const isDoor = outside < -0.28 && Math.abs(fract(x / 2.4) - 0.5) > 0.012;
    return region(isDoor ? (isNight ? LAMPLIGHT : 0x9cc4d0) : shaded(plaster), 2);
  };
  return [box([24, 3.2, 3], paint, { at: [0, 1.6, 0] }), box([24.4, 0.16, 3.4], CREAM, { at: [0, 3.25, 0] })];
}

export default {
  situation: "beach",
  keywords: ["pool", "resort", "poolside", "hotel", "summer", "holiday"],
  lights: ["day", "golden", "shade", "night"],
  tip: "Sun off the water lights faces from below; watch for squinting.",
  isIndoors: false,
  build({ variant, isNight }) {
    const { deck, plaster, accent, bloom } = SCHEMES[variant];
    const coping = paving(0xfffaf0, [0.5, 9], { stagger: 0 });
    const paint = (x, y, z, pixel) => {
      const outside = Math.max(Math.abs(x) - HALF, z - NEAR, FAR - z);
      if (outside > 0) return (outside < 0.3 ? coping : deck)(x, y, z, pixel);
      return z < FAR + 0.6 ? (fract(x * 5) < 0.5 ? 0x3c94bc : 0x68b8d0) : poolWater(x, z, isNight);
    };
    const meshes = arranged(
      variant,
      sheet([90, 40], paint, { at: [0, 0, 1], ink: "none" }),
      sheet([6000, 6000], water(0x68c8d4, 0x2888c0, -20), { at: [0, -2, 0], ink: "none" }),
      group(
        [
          loggia(plaster, isNight),
          creeper(
            times(7, (i) => [11.8 - i * 0.9, 3.1 + (i % 2) * 0.2]),
            1.7,
            LEAF.deep,
            bloom,
            0.55,
          ),
        ],
        { at: [-14.2, 0, -16.5] },
      ),
      group(railing(40, CREAM, { bar: 0.025, spacing: 0.22 }), { at: [18, 0, -18] }),
      headland(420, [12, 70], 3, 0x70a090),
      [
        [3.9, -15, 4.2, -0.5],
        [-5.6, -12, 4.6, 0.5],
        [8.6, -12, 5, 0.6],
        [-10, -7, 4.6, 0.6],
        [10.5, -5, 4.4, -0.6],
      ].map(([x, z, height, lean]) => palm([x, 0, z], height, lean)),
      [-7.6, -3, 2.9, 7].map((x) => [
        parasol([x, 0, -11.4], accent),
        [-0.7, 0.7].map((offset) => lounger([x + offset, 0, -10.6], accent, 0)),
      ]),
      ring(0.36, 0.14, (x, y) => (x * y > 0 ? accent : CREAM), { at: [-1.5, 0.05, -5], turn: [90, 20, 0] }),
      [1.35, 1.85].map((x) =>
        tube(
          [
            [x, 0, -1.8],
            [x, 0.55, -1.85],
            [x, 0.7, -2.1],
            [x, 0.5, -2.4],
            [x, -0.1, -2.45],
          ],
          0.02,
          0xdce4ec,
        ),
      ),
    );
    return {
      meshes,
      palette: { wall: plaster, stone: 0xf4ecdc, wood: 0xcca478, metal: 0xdce4ec, fabric: CREAM, accent },
    };
  },
};
