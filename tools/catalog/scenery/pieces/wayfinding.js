import { GLOW } from "../../draw/color.js";
import { box, group, rod, slab } from "../../mesh/shapes.js";
import { fract, hash, times } from "./chance.js";
import { backdrop } from "./cutouts.js";
import { bothSides, corners } from "./joinery.js";
import { CEILING } from "./room.js";
import { CHARCOAL } from "./schemes.js";
import { STEEL } from "./weights.js";

const PLANE = [
  [0.5, 0],
  [0.4, 0.06],
  [0.12, 0.06],
  [-0.14, 0.48],
  [-0.25, 0.48],
  [-0.12, 0.06],
  [-0.34, 0.06],
  [-0.43, 0.19],
  [-0.5, 0.19],
  [-0.45, 0],
];
const ARROW = [
  [0.42, 0],
  [0.02, 0.36],
  [0.02, 0.1],
  [-0.4, 0.1],
];
const SYMBOLS = { plane: PLANE, arrow: ARROW };

/** A sign hung from the ceiling, with a row of pictograms. */
export function hangingSign([x, y, z], symbols, color, ink) {
  const width = symbols.length * 0.36 + 0.1;
  const pictogram = (name, i) => {
    const half = SYMBOLS[name];
    const outline = [
      ...half,
      ...half
        .slice(1)
        .map(([u, v]) => [u, -v])
        .reverse(),
    ];
    return slab(outline, 0.02, ink | GLOW, {
      at: [x - width / 2 + 0.23 + i * 0.36, y, z + 0.035],
      scale: 0.25,
      ink: "none",
    });
  };
  return backdrop(
    box([width, 0.34, 0.06], color, { at: [x, y, z] }),
    symbols.map(pictogram),
    bothSides((side) =>
      rod([x + side * width * 0.35, y, z], [x + side * width * 0.35, CEILING, z], 0.008, CHARCOAL, {
        sides: 4,
      }),
    ),
  );
}

export function departureBoard([x, y, z]) {
  const listed = (u, v) => {
    const row = (v + 0.3) / 0.085;
    if (row < 0 || row > 7 || fract(row) < 0.55 || Math.abs(u) > 0.4) return 0x4c5470;
    const luck = hash(Math.floor(row), 5);
    if (u > 0.26) return (luck < 0.6 ? 0x9cdcb0 : 0xf4a488) | GLOW;
    return u < -0.28 ? 0xf4d078 | GLOW : u > -0.24 && u < luck * 0.25 - 0.05 ? 0xe8ecf0 | GLOW : 0x4c5470;
  };
  return [
    box([0.92, 0.72, 0.07], listed, { at: [x, y, z] }),
    bothSides((side) => rod([x + side * 0.3, 0, z - 0.04], [x + side * 0.3, y, z - 0.04], 0.025, STEEL)),
  ];
}

/** Seats in a row on a steel beam. */
export const waitingSeats = (x, z, count, color) =>
  group(
    [
      times(count, (i) => {
        const u = (i - (count - 1) / 2) * 0.54;
        return [
          box([0.48, 0.06, 0.44], color, { at: [u, 0.43, 0], round: 0.028 }),
          box([0.48, 0.4, 0.05], color, { at: [u, 0.68, -0.24], turn: [-12, 0, 0], round: 0.024 }),
        ];
      }),
      box([count * 0.54 - 0.1, 0.05, 0.07], STEEL, { at: [0, 0.37, -0.05] }),
      corners((u, w) =>
        rod([u * (count * 0.27 - 0.2), 0.37, -0.05], [u * (count * 0.27 - 0.2), 0, w * 0.24], 0.018, STEEL),
      ),
    ],
    { at: [x, 0, z] },
  );
