import { GLOW, region } from "../../draw/color.js";
import { ball, box, cylinder, group, rod } from "../../mesh/shapes.js";
import { aroundGrips, onPalm, sideGrip, upright } from "./grips.js";

const CREAM = 0xfaf3e6;
const SLATE = 0x3c3a48;
const SCREEN = 0xbfe0ee | GLOW;

/** Its front is the screen. */
export const phone = ({ color = 0x7a8cc0 }) => ({
  meshes: [
    box(
      [0.073, 0.15, 0.009],
      (x, y, z) => (z > 0.004 && Math.abs(x) < 0.032 && Math.abs(y) < 0.07 ? SCREEN : color),
      { round: 0.004 },
    ),
    [0.058, 0.04].map((y) => cylinder(0.007, 0.003, SLATE, { at: [0.02, y, -0.005], turn: [90, 0, 0] })),
  ],
  solids: [{ box: [0.073, 0.15, 0.009] }],
  grips: {
    back: {
      at: [0.034, -0.058, -0.014],
      palm: [-0.25, 0, 1],
      fingers: [-0.72, 0.68, -0.18],
      shape: "phone",
      top: "up forward",
      front: "back up",
    },
  },
  lying: [-90, 0.005],
});

export const camera = () => ({
  meshes: [
    box([0.13, 0.078, 0.045], (_x, y) => (y > 0.018 ? region(0xd8d8dc, 1) : 0x7a4a34), {
      at: [0, 0.039, 0],
      round: 0.007,
    }),
    box([0.036, 0.018, 0.036], 0xd8d8dc, { at: [0, 0.084, 0], round: 0.004 }),
    cylinder(0.029, 0.045, (x, _y, z) => (Math.hypot(x, z) < 0.02 ? region(0x5878a0, 1) : SLATE), {
      at: [0, 0.038, 0.043],
      turn: [90, 0, 0],
    }),
  ],
  solids: [{ box: [0.13, 0.078, 0.045], at: [0, 0.039, 0] }],
  grips: { side: sideGrip(0.072, 0.012, { fingers: [0.1, 0.85, 0.5], shape: "edges", front: "forward" }) },
});

export const book = ({ color = 0x3f7f86 }) => ({
  meshes: [
    box([0.145, 0.21, 0.022], (x, y, z) => {
      if (Math.abs(z) < 0.008 && x > -0.07) return CREAM;
      return Math.hypot(x, y - 0.02) < 0.035 || (Math.abs(y + 0.05) < 0.004 && Math.abs(x) < 0.04)
        ? 0xf2c468
        : color;
    }),
  ],
  solids: [{ box: [0.145, 0.21, 0.022] }],
  grips: {
    corner: {
      at: [-0.09, -0.085, 0.014],
      palm: [0.55, 0, -0.83],
      fingers: [0.75, 0.35, 0.5],
      shape: "edges",
      top: "sky",
      front: "forward",
    },
    display: {
      at: [-0.062, -0.125, -0.022],
      palm: [0.5, 0, 0.86],
      fingers: [0.15, 1, -0.1],
      shape: "edges",
      top: "sky",
      front: "lens",
    },
  },
  lying: [-90, 0.011],
});

/** Two leaves that open toward the reader, who is on the -z side. */
function spread(width, height, outside, inside) {
  const leaf = (side) =>
    group(
      box([width, height, 0.01], (x, y, z) => (z > 0.003 ? outside(x, y) : inside(x, y)), {
        at: [(side * width) / 2, 0, 0],
      }),
      { turn: side * 14 },
    );
  const hold = {
    palm: [0.5, 0, -0.86],
    fingers: [0.7, 0.58, 0.42],
    shape: "edges",
    top: "up forward",
    front: "forward down",
  };
  return {
    meshes: [leaf(-1), leaf(1)],
    solids: [-1, 1].map((side) => ({
      box: [width, height, 0.01],
      at: [side * width * 0.485, 0, -width * 0.12],
      turn: side * 14,
    })),
    grips: { edge: { at: [-width - 0.006, -height * 0.3, -width * 0.24 + 0.016], ...hold } },
    lying: [90, 0.008],
  };
}

export const openBook = ({ color = 0xc8503c }) =>
  spread(
    0.135,
    0.2,
    () => color,
    (x, y) => (Math.abs(x) < 0.05 && Math.abs(y) < 0.08 && Math.sin(y * 420) > 0.6 ? 0xb8aca0 : CREAM),
  );

export const map = () => {
  const land = (x, y) => {
    if (Math.abs(y + 0.04 - Math.sin(x * 24) * 0.04) < 0.013) return 0x8cc4dc;
    if (Math.abs(y - 0.07 - Math.sin(x * 42) * 0.022) < 0.003) return 0xe0604c;
    const [across, up] = [(x + y * 0.3 + 1) * 24, (y - x * 0.3 + 1) * 24];
    if (across % 1 < 0.16 || up % 1 < 0.16) return CREAM;
    return (Math.floor(across) * 3 + Math.floor(up)) % 7 === 0 ? 0xa8cc8c : 0xecd8ac;
  };
  return spread(0.21, 0.29, land, land);
};

/** Its screen faces -z, toward someone who sits behind it. */
export const laptop = ({ color = 0xc4c8d4 }) => ({
  meshes: [
    box(
      [0.31, 0.012, 0.21],
      (x, y, z) => (y > 0 && Math.abs(x) < 0.135 && z > -0.02 && z < 0.085 ? region(0x6a6c7c, 1) : color),
      { at: [0, 0.006, 0] },
    ),
    box(
      [0.31, 0.205, 0.007],
      (x, y, z) => (z < 0 && Math.abs(x) < 0.145 && Math.abs(y) < 0.09 ? SCREEN : color),
      { at: [0, 0.105, 0.134], turn: [17, 0, 0] },
    ),
  ],
  solids: [
    { box: [0.31, 0.012, 0.21], at: [0, 0.006, 0] },
    { box: [0.31, 0.205, 0.007], at: [0, 0.105, 0.134], turn: [17, 0, 0] },
  ],
  grips: {
    keys: { at: [-0.08, 0.03, -0.07], palm: [0, -1, 0], fingers: [0.2, 0.1, 1], shape: "rest", top: "sky" },
    palm: onPalm,
  },
});

export const microphone = () => ({
  meshes: [
    rod([0, 0, 0], [0, 0.15, 0], 0.012, SLATE, { top: 0.017 }),
    ball(0.028, 0xb8bcc8, { at: [0, 0.17, 0] }),
  ],
  solids: upright(0.015, 0.19),
  grips: aroundGrips(0.015, 0.06),
  rim: 0.19,
});
