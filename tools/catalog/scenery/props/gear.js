import { GLOW, region } from "../../draw/color.js";
import { ball, box, cylinder, group, lathe, rod } from "../../mesh/shapes.js";
import { aroundGrips, cornerGrip, onPalm, sideGrip, upright } from "./grips.js";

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
      at: [0.036, -0.05, -0.014],
      palm: [-0.25, 0, 1],
      fingers: [-0.72, 0.68, -0.18],
      shape: "edges",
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
  grips: { corner: cornerGrip(0.0725, -0.08, { front: "forward" }) },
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
    const height = Math.sin(x * 30 + y * 12) + Math.sin(y * 26 - x * 9);
    return Math.abs(height - 0.7) < 0.07
      ? 0xe0604c
      : height < -0.7
        ? 0x9ccfe0
        : height > 1.1
          ? 0xb4d098
          : 0xf6ecd0;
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
});

export const bouquet = ({ color = 0xf27a8a }) => ({
  meshes: [
    lathe(
      [
        [0.02, 0],
        [0.015, 0.08],
        [0.03, 0.14],
        [0.09, 0.27],
      ],
      0xe8cfa4,
    ),
    Array.from({ length: 13 }, (_, i) => {
      const [radius, angle] = [0.026 * Math.sqrt(i), i * 2.4];
      const at = [Math.cos(angle) * radius, 0.335 - radius * 0.6, Math.sin(angle) * radius];
      const petal = [color, CREAM, 0xf6c050][i % 3];
      const swirl = (x, y, z) => region(petal, Math.floor(Math.hypot(x, z) * 95 + (y < 0 ? 9 : 0)));
      return i > 9
        ? ball(0.04, 0x5c9858, { at, scale: [1, 0.35, 0.6], turn: [0, -angle * 57.3, 35] })
        : ball(0.03, swirl, { at });
    }),
  ],
  solids: [...upright(0.017, 0.15), { from: [0, 0.26, 0], to: [0, 0.27, 0], radius: 0.08 }],
  grips: aroundGrips(0.017, 0.07),
});

export const hat = ({ color = 0xe8c888 }) => ({
  meshes: [
    lathe(
      [
        [0.19, 0],
        [0.088, 0.014],
        [0.086, 0.04],
        [0.078, 0.09],
        [0.05, 0.105],
        [0, 0.108],
      ],
      (_x, y) => (y > 0.015 && y < 0.04 ? region(0x8a4a3a, 1) : color),
    ),
  ],
  solids: [{ box: [0.3, 0.012, 0.3], at: [0, 0.006, 0] }, ...upright(0.06, 0.11)],
  grips: {
    brim: { at: [-0.215, -0.016, 0], palm: [0, 1, 0], fingers: [1, 0, 0], shape: "pinch", top: "lens" },
  },
});

export const umbrella = ({ color = 0xe0483c }) => ({
  meshes: [
    rod([0, -0.06, 0], [0, 0.86, 0], 0.007, SLATE),
    lathe(
      [
        [0.5, 0.6],
        [0.41, 0.71],
        [0.24, 0.8],
        [0, 0.83],
      ],
      (x, _y, z) => region(color, Math.floor((Math.atan2(x, z) / Math.PI + 1) * 4)),
      { sides: 8, casts: false },
    ),
  ],
  solids: upright(0.008, 0.8),
  grips: aroundGrips(0.008, 0.02),
});
