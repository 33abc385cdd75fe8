import { darken, lighten, region } from "../../draw/color.js";
import { ball, box, cylinder, group, lathe, rod, slab, tube } from "../../mesh/shapes.js";
import { aroundGrips, handleGrip, onPalm, upright } from "./grips.js";

const CREAM = 0xfaf3e6;
const LEATHER = 0x7a4a30;
const LEAF = 0x4f8f58;
const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));

const petals = (count, length, width, lift, color) =>
  times(count, (i) =>
    group(
      ball(length / 2, color, { at: [0, 0, length * 0.55], scale: [width / length, 0.18, 1], sides: 8 }),
      {
        turn: [-lift, (i * 360) / count, 0],
      },
    ),
  );
const daisy = () => [
  petals(10, 0.03, 0.013, 12, CREAM),
  ball(0.009, 0xf2b53c, { at: [0, 0.004, 0], sides: 8 }),
];
const peony = (color) => [
  petals(6, 0.04, 0.036, 18, color),
  group(petals(5, 0.029, 0.027, 45, lighten(color, 0.25)), { at: [0, 0.006, 0], turn: 30 }),
  ball(0.01, darken(color, 0.2), { at: [0, 0.018, 0], sides: 8 }),
];

export const bouquet = ({ color = 0xf27a8a }) => {
  // Everything fans out from the tie, in a sunflower's spiral.
  const fanned = (meshes, length, lean, bearing) =>
    group(group(meshes, { at: [0, length, 0] }), { at: [0, 0.13, 0], turn: [lean, bearing, 0] });
  const bloom = (i) => (i % 3 === 1 ? daisy() : peony(i % 6 === 5 ? 0xf6b860 : color));
  return {
    meshes: [
      times(5, (i) => rod([(i - 2) * 0.007, -0.01, (i % 2) * 0.01], [0, 0.13, 0], 0.0035, LEAF)),
      lathe(
        [
          [0.014, 0.1],
          [0.02, 0.13],
          [0.072, 0.235],
        ],
        0xe8cfa4,
        { sides: 7 },
      ),
      cylinder(0.021, 0.014, darken(color, 0.15), { at: [0, 0.122, 0] }),
      ball(0.058, darken(LEAF, 0.2), { at: [0, 0.262, 0] }),
      times(16, (i) =>
        fanned(
          group(bloom(i), { turn: [Math.sqrt(i) * 11, 0, 0] }),
          0.22 - i * 0.0045,
          Math.sqrt(i) * 9.5,
          i * 137.5,
        ),
      ),
      times(9, (i) =>
        fanned(
          ball(0.048, LEAF, { scale: [0.38, 1, 0.08], sides: 8 }),
          0.16 + (i % 2) * 0.04,
          44 - (i % 2) * 9,
          i * 40,
        ),
      ),
    ],
    solids: [...upright(0.015, 0.15), { from: [0, 0.26, 0], to: [0, 0.27, 0], radius: 0.08 }],
    grips: aroundGrips(0.015, 0.06),
    rim: 0.33,
    lying: [-76, 0.012],
  };
};

export const hat = ({ color = 0xe8c888 }) => ({
  meshes: [
    lathe(
      [
        [0.19, 0],
        [0.14, 0.01],
        [0.088, 0.014],
        [0.086, 0.04],
        [0.078, 0.09],
        [0.05, 0.105],
        [0, 0.108],
      ],
      (x, y, z) => {
        if (y > 0.015 && y < 0.04) return region(0x8a4a3a, 1);
        return (Math.hypot(x, z) * 55) % 1 < 0.14 ? darken(color, 0.12) : color;
      },
    ),
  ],
  solids: [{ box: [0.36, 0.008, 0.26], at: [0, 0.005, 0] }, ...upright(0.06, 0.11)],
  grips: {
    brim: {
      at: [-0.21, 0.022, 0],
      palm: [0, -1, 0],
      fingers: [1, 0.1, 0],
      shape: "rest",
      top: "forward out",
    },
  },
});

export const umbrella = ({ color = 0xe0483c }) => ({
  meshes: [
    rod([0, 0, 0], [0, 0.95, 0], 0.005, 0x3c3a48),
    tube(
      [
        [0, 0.09, 0],
        [0, -0.05, 0],
        [0, -0.085, 0.028],
        [0, -0.05, 0.056],
      ],
      0.01,
      LEATHER,
    ),
    lathe(
      [
        [0.5, 0.56],
        [0.44, 0.66],
        [0.33, 0.75],
        [0.18, 0.81],
        [0, 0.83],
      ],
      (x, _y, z) => {
        const panel = Math.floor((Math.atan2(x, z) / Math.PI + 1) * 4);
        return region(panel % 2 ? color : lighten(color, 0.2), panel);
      },
      { at: [0, 0.07, 0], sides: 8, casts: false },
    ),
  ],
  solids: [{ from: [0, -0.05, 0], to: [0, 0.8, 0], radius: 0.009 }],
  grips: aroundGrips(0.01, 0.02),
});

/** A tote, with a strap from each face that meets the other in the hand. */
export const bag = ({ color = 0xd9a066 }) => ({
  meshes: [
    cylinder(
      0.14,
      0.24,
      (_x, y) => (y < -0.065 ? region(LEATHER, 1) : Math.abs(y - 0.03) < 0.022 ? CREAM : color),
      {
        top: 0.18,
        at: [0, 0.12, 0],
        scale: [0.3, 1, 1],
      },
    ),
    [-1, 1].map((side) =>
      tube(
        [
          [side * 0.046, 0.17, -0.075],
          [side * 0.046, 0.25, -0.072],
          [side * 0.012, 0.36, -0.048],
          [0, 0.385, 0],
          [side * 0.012, 0.36, 0.048],
          [side * 0.046, 0.25, 0.072],
          [side * 0.046, 0.17, 0.075],
        ],
        0.006,
        LEATHER,
      ),
    ),
  ],
  solids: [
    { box: [0.09, 0.24, 0.3], at: [0, 0.12, 0] },
    { from: [0, 0.383, -0.04], to: [0, 0.383, 0.04], radius: 0.007 },
  ],
  grips: { handle: handleGrip(0.383, 0.007) },
});

export const sneaker = ({ color = 0xe8704a }) => {
  const outline = [
    [-0.128, 0.024],
    [0.06, 0.024],
    [0.06, 0.066],
    [0.02, 0.088],
    [-0.012, 0.118],
    [-0.026, 0.116],
    [-0.04, 0.096],
    [-0.07, 0.086],
    [-0.1, 0.094],
    [-0.116, 0.11],
    [-0.126, 0.104],
    [-0.134, 0.06],
  ];
  const panels = (x, y) => {
    if (x + y * 0.5 < -0.072) return region(darken(color, 0.2), 1);
    return Math.abs(x + y * 0.6 - 0.012) < 0.009 ? region(CREAM, 2) : color;
  };
  return {
    meshes: [
      box([0.28, 0.028, 0.088], (_x, y) => (y < -0.008 ? 0xc89860 : CREAM), {
        at: [0, 0.014, 0],
        round: 0.013,
      }),
      slab(outline, 0.07, panels, { seam: "upper" }),
      ball(0.042, (x) => (x > 0.026 ? region(CREAM, 2) : color), {
        at: [0.052, 0.034, 0],
        scale: [2, 0.8, 1],
        seam: "upper",
      }),
      times(4, (i) =>
        box([0.007, 0.016, 0.075], CREAM, {
          at: [0.046 - i * 0.016, 0.069 + i * 0.0115, 0],
          turn: [0, 0, -35],
        }),
      ),
    ],
    solids: [{ box: [0.27, 0.07, 0.08], at: [0, 0.035, 0] }],
    grips: { palm: { ...onPalm, fingers: [1, 0, 0.3], front: "lens" } },
  };
};
