import { darken, region } from "../../draw/color.js";
import { ball, cylinder, lathe, ring, rod, slab } from "../../mesh/shapes.js";
import { aroundGrips, onPalm, sideGrip, upright } from "./grips.js";

const CREAM = 0xfaf3e6;
const straw = (y) => rod([0, y, 0], [0.02, y + 0.075, 0], 0.0035, 0xe8574a);

export const cup = ({ color = 0xc9754a }) => ({
  meshes: [
    cylinder(0.029, 0.125, (_x, y) => (Math.abs(y) < 0.026 ? region(color, 1) : CREAM), {
      top: 0.041,
      at: [0, 0.0625, 0],
    }),
    cylinder(0.043, 0.014, 0x5a4038, { top: 0.036, at: [0, 0.131, 0] }),
  ],
  solids: upright(0.035, 0.135),
  grips: aroundGrips(0.035, 0.05),
  rim: 0.135,
});

export const mug = ({ color = 0xe8b04a }) => ({
  meshes: [
    lathe(
      [
        [0, 0],
        [0.034, 0],
        [0.041, 0.01],
        [0.041, 0.095],
        [0.037, 0.095],
        [0.037, 0.08],
      ],
      (_x, y) => (y > 0.078 ? region(CREAM, 1) : color),
    ),
    cylinder(0.037, 0.004, 0x70432a, { at: [0, 0.08, 0] }),
    ring(0.024, 0.006, color, { at: [0.048, 0.052, 0] }),
  ],
  solids: upright(0.041, 0.095),
  // Full width up to the rim, or a thumb slides over the solid's rounded top and into the coffee.
  felt: upright(0.043, 0.14),
  grips: aroundGrips(0.041, 0.036, 0.017),
  rim: 0.095,
});

export const drink = ({ color = 0xf7a23c }) => ({
  meshes: [
    cylinder(0.03, 0.14, (_x, y) => (y > 0.05 ? region(0xe4f2f0, 1) : color), {
      top: 0.036,
      at: [0, 0.07, 0],
    }),
    cylinder(0.022, 0.005, 0xf6dc58, { at: [-0.03, 0.14, 0], turn: [90, 0, 0] }),
    straw(0.13),
  ],
  solids: upright(0.033, 0.14),
  grips: aroundGrips(0.033, 0.05),
  rim: 0.18,
});

export const iceCream = ({ color = 0xf5a3b0 }) => ({
  meshes: [
    cylinder(
      0.004,
      0.12,
      (x, y) => (Math.sin((y + x) * 420) > 0.9 || Math.sin((y - x) * 420) > 0.9 ? 0xb87c3c : 0xdfa55e),
      { top: 0.029, at: [0, 0.06, 0] },
    ),
    ball(0.035, color, { at: [0, 0.135, 0] }),
    ball(0.03, CREAM, { at: [0.003, 0.178, 0] }),
  ],
  solids: upright(0.017, 0.2),
  grips: aroundGrips(0.016, 0.04),
  rim: 0.19,
});

export const coconut = () => ({
  meshes: [
    ball(0.075, 0x86ad4a, { at: [0, 0.078, 0], scale: [1, 1.06, 1] }),
    cylinder(0.04, 0.012, CREAM, { top: 0.034, at: [0, 0.152, 0] }),
    straw(0.15),
  ],
  solids: upright(0.075, 0.155),
  grips: { side: sideGrip(0.066, 0.036, { palm: [1, 0.6, 0], fingers: [0, 0, 1] }), palm: onPalm },
  rim: 0.2,
});

export const apple = ({ color = 0xe0483c }) => ({
  meshes: [ball(0.038, color, { at: [0, 0.036, 0] }), rod([0, 0.07, 0], [0.005, 0.09, 0], 0.002, 0x5a4038)],
  solids: upright(0.038, 0.074),
  grips: { palm: { ...onPalm, shape: "rest" } },
});

export const bowl = ({ color = 0x5a9aa8 }) => ({
  meshes: [
    lathe(
      [
        [0, 0],
        [0.04, 0],
        [0.075, 0.03],
        [0.088, 0.07],
        [0.083, 0.07],
        [0, 0.055],
      ],
      color,
    ),
    [0xe0483c, 0xf7a23c, 0x86ad4a, 0xf6dc58, 0xa8406a].map((fruit, i) =>
      ball(0.026, fruit, { at: [Math.cos(i * 1.26) * 0.045, 0.07, Math.sin(i * 1.26) * 0.045] }),
    ),
  ],
  solids: upright(0.06, 0.08),
  grips: { side: sideGrip(0.078, 0.03, { palm: [1, 0.5, 0], fingers: [0, 0, 1] }), palm: onPalm },
});

export const cake = ({ color = 0xf5a3b0 }) => ({
  meshes: [
    cylinder(0.125, 0.01, CREAM, { top: 0.135, at: [0, 0.005, 0], sides: 32 }),
    cylinder(0.09, 0.08, (_x, y) => (Math.abs(y) < 0.008 ? CREAM : color), { at: [0, 0.05, 0], sides: 32 }),
    [0, 1, 2, 3, 4, 5].map((i) =>
      ball(0.013, 0xd8383c, { at: [Math.cos(i * 1.05) * 0.062, 0.1, Math.sin(i * 1.05) * 0.062] }),
    ),
  ],
  solids: [{ box: [0.2, 0.09, 0.2], at: [0, 0.045, 0] }],
  grips: { under: { ...onPalm, at: [-0.11, -0.002, -0.03] }, palm: onPalm },
});

export const watermelon = () => {
  const arc = Array.from({ length: 13 }, (_, i) => [
    Math.cos((i * Math.PI) / 12) * 0.11,
    0.11 - Math.sin((i * Math.PI) / 12) * 0.11,
  ]);
  const flesh = (x, y) => {
    const radius = Math.hypot(x, y - 0.11);
    if (radius > 0.09) return radius > 0.1 ? 0x4c9450 : CREAM;
    return Math.abs(radius - 0.055) < 0.005 && Math.sin(Math.atan2(x, y - 0.11) * 12) > 0.8
      ? darken(0, 0.9)
      : 0xf25c5c;
  };
  return {
    meshes: [slab(arc, 0.028, flesh)],
    solids: [{ box: [0.17, 0.09, 0.028], at: [0, 0.06, 0] }],
    grips: {
      rind: {
        at: [-0.085, 0.02, -0.012],
        palm: [0.75, 0.66, 0],
        fingers: [-0.3, 0.35, 0.9],
        shape: "rest",
        top: "sky",
        front: "lens",
      },
    },
  };
};
