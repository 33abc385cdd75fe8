import { lighten, mix, region } from "../../draw/color.js";
import { ball, box, ring, rod, slab, tube } from "../../mesh/shapes.js";
import { cabinet } from "./cabinets.js";
import { backdrop } from "./cutouts.js";
import { along, bothSides, corners } from "./joinery.js";
import { CEILING } from "./room.js";
import { dumbbell, IRON, kettlebell, plate } from "./weights.js";

/** Two tiers of dumbbells, heavier toward the right. */
export const dumbbellRack = (x, width, colors) => [
  [0.34, 0.74].map((y, tier) => [
    box([width, 0.04, 0.3], IRON, { at: [x, y, 0.45 - tier * 0.14], turn: [14, 0, 0] }),
    along(x - width / 2 + 0.13, x + width / 2 - 0.13, Math.round(width / 0.21), (u, i) => {
      const radius = 0.072 - tier * 0.016 + i * 0.002;
      return dumbbell(radius, colors[tier], {
        at: [u, y + radius + 0.02, 0.47 - tier * 0.14],
        turn: [14, 0, 0],
      });
    }),
  ]),
  bothSides((side) =>
    slab(
      [
        [-0.65, 0],
        [-0.57, 0],
        [-0.3, 0.62],
        [-0.2, 0],
        [-0.12, 0],
        [-0.24, 0.8],
        [-0.33, 0.8],
      ],
      0.05,
      IRON,
      { at: [x + (side * width) / 2, 0, 0], turn: 90 },
    ),
  ),
];

export const plateColumn = (x, colors) => [
  box([0.06, 1.75, 0.04], IRON, { at: [x, 1.05, 0.02] }),
  colors.map((color, i) =>
    plate(0.225 - i * 0.025, 0.09, color, { at: [x, 0.42 + i * 0.48 - i * i * 0.02, 0.1] }),
  ),
];

export const kettlebellRow = (x, [y, z], colors) =>
  colors.map((color, i) => kettlebell(color, { at: [x + i * 0.27, y, z], scale: 1.15 - i * 0.09 }));

export const medicineBall = (color, at) =>
  ball(
    0.16,
    (x, y) =>
      x * x + y * y < 0.004 ? region(color, 1) : region(mix(IRON, color, 0.3), Math.abs(x) < 0.09 ? 2 : 3),
    { at },
  );

/** Shelves of medicine balls over kettlebells. */
export const ballRack = (x, { accent, deep, fabric }) => [
  [0.2, 0.72, 1.24].map((y) => box([1.2, 0.035, 0.36], IRON, { at: [x, y, 0.22] })),
  corners((u, w) => box([0.04, 1.34, 0.04], IRON, { at: [x + u * 0.6, 0.67, 0.22 + w * 0.16] })),
  kettlebellRow(x - 0.4, [0.22, 0.25], [IRON, accent, deep, fabric]),
  [0.9, 1.42].map((y, row) =>
    along(-0.38, 0.38, 3, (u, i) => medicineBall([accent, deep, fabric][(i + row) % 3], [x + u, y, 0.22])),
  ),
];

export const wallBars = (x, wood) => [
  bothSides((side) => box([0.04, 2.4, 0.13], wood, { at: [x + side * 0.4, 1.2, 0.07] })),
  along(0.2, 2.28, 14, (y) =>
    rod([x - 0.4, y, 0.1], [x + 0.4, y, 0.1], 0.017, lighten(wood, 0.25), { sides: 6 }),
  ),
];

export const gymRings = (x, z, strap) =>
  backdrop(
    bothSides((side) => [
      ring(0.1, 0.015, 0xdcb47c, { at: [x + side * 0.22, 1.85, z] }),
      box([0.03, CEILING - 1.94, 0.035], strap, { at: [x + side * 0.22, (CEILING + 1.94) / 2, z] }),
    ]),
  );

/** A loop of rope or band over a peg. */
export const hungLoop = (x, y, drop, color) => [
  tube(
    [
      [x, y, 0.05],
      [x - 0.05, y - drop * 0.75, 0.04],
      [x, y - drop, 0.04],
      [x + 0.05, y - drop * 0.75, 0.04],
    ],
    0.011,
    color,
    { closed: true, sides: 5 },
  ),
  ball(0.02, IRON, { at: [x, y - 0.02, 0.06], sides: 6 }),
];

export const lockers = (x, count, color) =>
  cabinet(x, [count * 0.38, 1.9, 0.45], color, { fronts: [count, 2] });

export const LOFT_WINDOW = { frame: 0x6c7080, panes: [4, 4] };
