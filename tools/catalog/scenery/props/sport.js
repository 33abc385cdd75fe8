import { region } from "../../draw/color.js";
import { ball, box, cylinder, lathe, rod, slab, tube } from "../../mesh/shapes.js";
import { aroundGrips, handleGrip, onPalm, sideGrip, upright } from "./grips.js";

const CREAM = 0xfaf3e6;
const IRON = 0x484858;

export const bottle = ({ color = 0x3c9ca8 }) => ({
  meshes: [
    lathe(
      [
        [0, 0],
        [0.032, 0],
        [0.034, 0.006],
        [0.034, 0.17],
        [0.02, 0.2],
      ],
      (_x, y) => (Math.abs(y - 0.14) < 0.008 ? CREAM : color),
    ),
    cylinder(0.021, 0.028, CREAM, { at: [0, 0.212, 0] }),
  ],
  solids: upright(0.034, 0.22),
  grips: { ...aroundGrips(0.034, 0.08), low: { ...aroundGrips(0.034, 0.17).around, top: "sky forward" } },
  rim: 0.225,
});

export const dumbbell = ({ color = IRON }) => ({
  meshes: [
    rod([0, 0.052, -0.08], [0, 0.052, 0.08], 0.014, 0xc4c8d4),
    [-0.1, 0.1].map((z) => cylinder(0.056, 0.065, color, { at: [0, 0.052, z], turn: [90, 0, 0], sides: 6 })),
  ],
  solids: [
    { from: [0, 0.052, -0.08], to: [0, 0.052, 0.08], radius: 0.014 },
    ...[-0.1, 0.1].map((z) => ({ box: [0.09, 0.09, 0.06], at: [0, 0.052, z] })),
  ],
  grips: { handle: { ...handleGrip(0.052, 0.014), shape: "grip", top: undefined } },
});

export const kettlebell = ({ color = 0xd8603c }) => ({
  meshes: [
    ball(0.088, color, { at: [0, 0.084, 0] }),
    tube(
      [
        [0, 0.14, -0.055],
        [0, 0.21, -0.072],
        [0, 0.245, -0.04],
        [0, 0.245, 0.04],
        [0, 0.21, 0.072],
        [0, 0.14, 0.055],
      ],
      0.014,
      IRON,
    ),
  ],
  solids: [...upright(0.088, 0.17), { from: [0, 0.247, -0.05], to: [0, 0.247, 0.05], radius: 0.014 }],
  grips: { handle: handleGrip(0.247, 0.014), bell: sideGrip(0.088, 0.08) },
});

const sphere = (radius, paint) => ({
  meshes: [ball(radius, paint, { at: [0, radius, 0], sides: 32 })],
  solids: upright(radius, radius * 2),
  grips: { side: sideGrip(radius, radius, { top: undefined }), palm: { ...onPalm, shape: "rest" } },
});

export const basketball = () =>
  sphere(0.118, (x, y, z) => region(0xe07c38, (x > 0) + 2 * (y > 0) + 4 * (Math.abs(x) > 0.06 + z * z * 2)));

export const medicineBall = ({ color = 0x4c6c9c }) =>
  sphere(0.14, (_x, y) => (Math.abs(y) < 0.03 ? region(CREAM, 1) : color));

export const beachBall = () =>
  sphere(
    0.17,
    (x, _y, z) =>
      [0xe8574a, CREAM, 0xf6c050, CREAM, 0x3c9cc8, CREAM][
        Math.floor((Math.atan2(x, z) / Math.PI + 1) * 3) % 6
      ],
  );

export const rolledMat = ({ color = 0x9a7ac0 }) => ({
  meshes: [
    cylinder(
      0.062,
      0.6,
      (x, y, z) => region(color, Math.abs(y) > 0.299 ? Math.floor(Math.hypot(x, z) * 70) : 9),
      { at: [0, 0.062, 0], turn: [90, 0, 0] },
    ),
  ],
  solids: [{ from: [0, 0.062, -0.25], to: [0, 0.062, 0.25], radius: 0.062 }],
  grips: {
    under: {
      at: [-0.056, 0.035, 0.06],
      palm: [1, 0.45, 0],
      fingers: [0.45, -1, 0.2],
      shape: "rest",
      front: "forward",
    },
  },
});

export const racket = ({ color = 0x3c9c78 }) => {
  const oval = Array.from({ length: 14 }, (_, i) => [
    Math.sin(i * 0.449) * 0.125,
    0.5 + Math.cos(i * 0.449) * 0.165,
  ]);
  return {
    meshes: [
      rod([0, 0, 0], [0, 0.2, 0], 0.016, CREAM),
      [-1, 1].map((side) => rod([0, 0.2, 0], [side * 0.06, 0.355, 0], 0.008, color)),
      tube(
        oval.map(([x, y]) => [x, y, 0]),
        0.009,
        color,
        { closed: true },
      ),
      slab(oval, 0.002, (x, y) => (Math.sin(x * 300) > 0.8 || Math.sin(y * 300) > 0.8 ? 0xa8a8b0 : CREAM)),
    ],
    solids: [...upright(0.016, 0.3), { box: [0.22, 0.3, 0.02], at: [0, 0.5, 0] }],
    grips: { handle: { at: [-0.018, 0.06, -0.018], palm: [1, 0, 0], fingers: [0, 0.9, 1], shape: "grip" } },
    lying: [-90, 0.016],
  };
};

const DECK = [1, -1].flatMap((end) =>
  Array.from({ length: 9 }, (_, i) => [
    end * (0.29 + Math.sin((i * Math.PI) / 8) * 0.1),
    -end * Math.cos((i * Math.PI) / 8) * 0.1,
  ]),
);

export const skateboard = ({ color = 0xe8a03c }) => ({
  meshes: [
    slab(DECK, 0.014, (x, _y, z) => (z > 0.006 ? IRON : Math.abs(x) < 0.08 ? region(CREAM, 1) : color), {
      at: [0, 0.072, 0],
      turn: [-90, 90, 0],
    }),
    [-0.24, 0.24].map((z) => [
      rod([-0.07, 0.027, z], [0.07, 0.027, z], 0.008, 0xc4c8d4),
      box([0.04, 0.04, 0.05], 0xc4c8d4, { at: [0, 0.047, z] }),
      [-0.08, 0.08].map((x) => cylinder(0.027, 0.03, CREAM, { at: [x, 0.027, z], turn: [0, 0, 90] })),
    ]),
  ],
  solids: [{ box: [0.2, 0.014, 0.78], at: [0, 0.072, 0] }],
  grips: {
    edge: {
      at: [-0.1, 0.062, 0],
      palm: [0.2, 1, 0],
      fingers: [1, -0.2, 0.1],
      shape: "edges",
      top: "in",
      front: "forward",
    },
  },
});
