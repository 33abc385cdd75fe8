import { darken, lighten, mix, region, smoothstep } from "../../draw/color.js";
import { ball, box, cylinder, group, lathe, ring, rod, slab, tube } from "../../mesh/shapes.js";
import { aroundGrips, displayGrip, onPalm, sideGrip, upright } from "./grips.js";

const CREAM = 0xfaf3e6;
const GOLD = 0xdcae58;
const GEM = 0xdff4ff;

/** A cream label with an emblem and two rules, on the front of a product. */
const labelled = (color, centre, halfWidth, halfHeight) => (x, y, z) => {
  const [across, up] = [Math.abs(x) / halfWidth, (y - centre) / halfHeight];
  if (z < 0 || across > 1 || Math.abs(up) > 1) return color;
  const isEmblem = Math.hypot(x, y - centre - halfHeight * 0.35) < halfHeight * 0.32;
  const isRule = (Math.abs(up + 0.3) < 0.07 && across < 0.65) || (Math.abs(up + 0.6) < 0.05 && across < 0.4);
  return region(isEmblem || isRule ? color : CREAM, 1);
};

function presentingGrips(radius, y) {
  const grips = aroundGrips(radius, y);
  return { ...grips, raised: { ...grips.raised, shape: "presenting" } };
}

// `facesLens` turns a round product about its own axis, as a presenter would, so that its label shows.
const product = (meshes, radius, height, gripY) => ({
  meshes,
  solids: upright(radius, height),
  grips: presentingGrips(radius, gripY),
  facesLens: true,
  hasLabel: true,
});

export const serum = ({ color = 0xd9772e }) =>
  product(
    [
      lathe(
        [
          [0, 0],
          [0.024, 0],
          [0.025, 0.004],
          [0.025, 0.118],
          [0.02, 0.13],
          [0.011, 0.135],
        ],
        labelled(color, 0.088, 0.02, 0.025),
      ),
      cylinder(0.013, 0.02, GOLD, { at: [0, 0.144, 0] }),
      ball(0.009, CREAM, { at: [0, 0.166, 0], scale: [1, 2, 1] }),
    ],
    0.025,
    0.17,
    0.006,
  );

export const lotion = ({ color = 0x4f9a8c }) =>
  product(
    [
      lathe(
        [
          [0, 0],
          [0.029, 0],
          [0.031, 0.005],
          [0.031, 0.155],
          [0.024, 0.17],
          [0.012, 0.175],
        ],
        labelled(color, 0.115, 0.025, 0.033),
      ),
      cylinder(0.011, 0.032, CREAM, { at: [0, 0.19, 0] }),
      box([0.045, 0.009, 0.016], CREAM, { at: [0.011, 0.21, 0], round: 0.004 }),
    ],
    0.031,
    0.2,
    0.025,
  );

const squat = (meshes, radius, height) => ({
  ...product(meshes, radius, height, 0),
  grips: { palm: onPalm, ...aroundGrips(radius, 0.015), display: displayGrip(radius) },
});

export const jar = ({ color = 0xe88a94 }) =>
  squat(
    [
      lathe(
        [
          [0, 0],
          [0.038, 0],
          [0.042, 0.005],
          [0.042, 0.056],
        ],
        labelled(color, 0.029, 0.028, 0.02),
      ),
      cylinder(0.043, 0.02, GOLD, { at: [0, 0.065, 0], sides: 28 }),
    ],
    0.04,
    0.076,
  );

export const candle = ({ color = 0x8a6aa8 }) =>
  squat(
    [
      lathe(
        [
          [0, 0],
          [0.04, 0],
          [0.04, 0.09],
          [0.037, 0.09],
          [0.037, 0.082],
        ],
        labelled(color, 0.045, 0.027, 0.026),
      ),
      cylinder(0.037, 0.004, CREAM, { at: [0, 0.082, 0] }),
      ball(0.006, 0xffc040, { at: [0, 0.1, 0], scale: [1, 2.3, 1] }),
    ],
    0.04,
    0.09,
  );

export const lipstick = ({ color = 0xc8323c }) => ({
  ...product(
    [
      cylinder(0.011, 0.085, GOLD, { at: [0, 0.0425, 0] }),
      cylinder(0.008, 0.03, color, { top: 0.005, at: [0, 0.1, 0] }),
    ],
    0.011,
    0.115,
    0.005,
  ),
  hasLabel: false,
});

/** Dark at the roots and dusted with colour at the tips, in streaks. */
const bristles = (color) => (x, y, z) =>
  mix(0x5a3c34, color, smoothstep(0.15, 0.178, y + Math.sin(Math.atan2(x, z) * 17) * 0.007));

export const brush = ({ color = 0xe8a090 }) => ({
  meshes: [
    rod([0, 0, 0], [0, 0.11, 0], 0.004, 0x4a3040, { top: 0.008 }),
    rod([0, 0.11, 0], [0, 0.138, 0], 0.0085, GOLD, { top: 0.0095 }),
    lathe(
      [
        [0.009, 0.138],
        [0.016, 0.158],
        [0.022, 0.179],
        [0.013, 0.187],
        [0, 0.189],
      ],
      bristles(color),
    ),
  ],
  solids: upright(0.008, 0.18),
  grips: aroundGrips(0.008, 0.035),
});

const TISSUE = 0xfbdcdc;

/** A leaf of tissue with its corners up, and creases that fan out from its foot. */
const tissue = (color, options) =>
  slab(
    [
      [-0.03, 0],
      [0.03, 0],
      [0.05, 0.066],
      [0.026, 0.072],
      [0.004, 0.094],
      [-0.024, 0.074],
      [-0.048, 0.078],
    ],
    0.0008,
    (x, y) => (Math.sin(Math.atan2(x, y + 0.02) * 15) > 0.45 ? darken(color, 0.07) : color),
    { casts: false, ...options },
  );

/** Four walls around a jar that stands in tissue. */
const hollowBox = (color) => [
  [-1, 1].map((side) => [
    box([0.26, 0.1, 0.006], labelled(color, 0, 0.05, 0.03), { at: [0, 0.05, side * 0.092] }),
    box([0.006, 0.1, 0.19], color, { at: [side * 0.127, 0.05, 0] }),
    tissue(TISSUE, { at: [side * 0.045, 0.05, -0.06], turn: [-16, 0, side * -10] }),
    tissue(CREAM, { at: [side * 0.078, 0.05, -0.01], turn: [-14, side * -45, 0] }),
    tissue(TISSUE, { at: [side * 0.07, 0.04, 0.055], turn: [22, side * 15, side * -6] }),
  ]),
  box([0.25, 0.05, 0.18], darken(color, 0.45), { at: [0, 0.025, 0] }),
  group(jar({ color: 0x4f9a8c }).meshes, { at: [0, 0.06, 0] }),
];

/** A parcel. With `open`, its lid is hinged that many degrees up, over tissue and a jar. */
export const parcel = ({ color = 0xd9a066, open = 0 }) => ({
  meshes: [
    open > 0
      ? hollowBox(color)
      : box([0.26, 0.1, 0.19], labelled(color, 0, 0.05, 0.03), { at: [0, 0.05, 0] }),
    group(box([0.268, 0.022, 0.198], lighten(color, 0.2), { at: [0, 0.008, 0.099] }), {
      at: [0, 0.1, -0.099],
      turn: [-open, 0, 0],
    }),
  ],
  solids: [{ box: [0.26, 0.11, 0.19], at: [0, 0.055, 0] }],
  grips: { side: sideGrip(0.131, 0.045, { fingers: [0, -0.1, 1] }), palm: onPalm },
  hasLabel: true,
});

/** The lid of a parcel on its own, and the box that it came off, for an unboxing. */
export const lid = ({ color = 0xd9a066 }) => ({
  meshes: [box([0.268, 0.028, 0.198], lighten(color, 0.2), { at: [0, 0.014, 0] })],
  solids: [{ box: [0.268, 0.028, 0.198], at: [0, 0.014, 0] }],
  grips: {
    side: {
      at: [-0.15, 0.034, -0.02],
      palm: [0.35, -1, 0],
      fingers: [1, 0.35, 0.5],
      shape: "edges",
      top: "sky sky forward out",
    },
  },
});

export const openBox = ({ color = 0xd9a066 }) => {
  const model = parcel({ color, open: 1 });
  return { ...model, meshes: model.meshes.slice(0, 1) };
};

export const gift = ({ color = 0xd8504a }) => ({
  meshes: [
    box(
      [0.17, 0.13, 0.15],
      (x, _y, z) => (Math.abs(x) < 0.012 || Math.abs(z) < 0.012 ? region(GOLD, 1) : color),
      { at: [0, 0.065, 0] },
    ),
    [-1, 1].map((side) =>
      tube(
        [
          [0, 0.13, 0],
          [side * 0.03, 0.165, 0],
          [side * 0.055, 0.145, 0],
        ],
        0.006,
        GOLD,
        { closed: true },
      ),
    ),
  ],
  solids: [{ box: [0.17, 0.13, 0.15], at: [0, 0.065, 0] }],
  grips: { side: sideGrip(0.086, 0.05, { fingers: [0, 0, 1] }), palm: onPalm },
});

export const vase = ({ color = 0xc9754a }) => ({
  meshes: [
    lathe(
      [
        [0, 0],
        [0.045, 0],
        [0.075, 0.06],
        [0.07, 0.12],
        [0.032, 0.175],
        [0.04, 0.21],
        [0.03, 0.2],
      ],
      (_x, y) => (y > 0.125 ? region(CREAM, 1) : color),
    ),
  ],
  solids: upright(0.07, 0.17),
  grips: { side: sideGrip(0.074, 0.06), palm: onPalm },
});

export const ringBox = () => ({
  meshes: [
    box([0.055, 0.028, 0.055], 0x9c2c44, { at: [0, 0.014, 0], round: 0.006 }),
    box([0.055, 0.05, 0.014], 0x9c2c44, { at: [0, 0.05, -0.03], round: 0.006 }),
    // Larger than life and turned aside, so that the band's hole shows to a lens at either side or in front.
    ring(0.013, 0.003, GOLD, { at: [0, 0.04, 0.004], turn: -45, ink: "none" }),
    cylinder(0.002, 0.008, GEM, { top: 0.009, at: [0, 0.058, 0.004], sides: 6 }),
    cylinder(0.009, 0.004, GEM, { top: 0.005, at: [0, 0.064, 0.004], sides: 6 }),
  ],
  solids: [{ box: [0.055, 0.03, 0.055], at: [0, 0.015, 0] }],
  grips: { palm: { ...onPalm, fingers: [0.2, 0, 1] } },
});
