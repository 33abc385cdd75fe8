import { lighten, mix } from "../../draw/color.js";
import { ball, box, cylinder, group, lathe, ring, rod } from "../../mesh/shapes.js";
import { framedArt } from "./artworks.js";
import { dice, fract, hash, pick, times } from "./chance.js";
import { backdrop, cutouts, leaf } from "./cutouts.js";
import { flowers, LEAF, leafTones } from "./foliage.js";
import { foldedStack, handbag, hat } from "./garments.js";
import { along, bothSides } from "./joinery.js";
import { pottedPlant } from "./pots.js";
import { BRASS, CHARCOAL, IVORY } from "./schemes.js";

const VESSELS = {
  vase: [
    [0.04, 0],
    [0.08, 0.07],
    [0.075, 0.15],
    [0.028, 0.22],
    [0.04, 0.27],
  ],
  urn: [
    [0.045, 0],
    [0.095, 0.06],
    [0.1, 0.12],
    [0.05, 0.18],
    [0.058, 0.2],
  ],
  bottle: [
    [0.04, 0],
    [0.04, 0.15],
    [0.014, 0.21],
    [0.014, 0.28],
    [0, 0.28],
  ],
  bowl: [
    [0.04, 0],
    [0.09, 0.035],
    [0.115, 0.09],
  ],
  jar: [
    [0.055, 0],
    [0.055, 0.15],
    [0.06, 0.152],
    [0.06, 0.18],
    [0, 0.18],
  ],
  cup: [
    [0.028, 0],
    [0.043, 0.03],
    [0.045, 0.09],
  ],
};

/** A turned pot, dipped in a glaze above its bare foot. `kind` is a key of VESSELS. */
export function vessel(kind, color, options) {
  const dip = VESSELS[kind].at(-1)[1] * 0.3;
  const glazed = (x, y) =>
    kind === "jar" && y > 0.15 ? 0xc89a68 : y < dip ? mix(color, 0xf0dcc0, 0.6) : color;
  return lathe(VESSELS[kind], glazed, { sides: 12, ...options });
}

const book = (size, color, options) =>
  box(size, (x, y) => (size[1] > 0.1 && Math.abs(y - 0.05) < 0.012 ? lighten(color, 0.6) : color), options);

// Each item takes a colour picker and the scheme, and stands on the origin within 0.24 m.
const ITEMS = {
  ...Object.fromEntries(["vase", "urn", "bowl"].map((kind) => [kind, (color) => vessel(kind, color())])),
  books: (color) =>
    times(6, (i) => {
      const tall = 0.19 + hash(i, color()) * 0.07;
      return book([0.036, tall, 0.15], color(), { at: [i * 0.037 - 0.1, tall / 2, 0] });
    }),
  pile: (color) => [
    times(3, (i) =>
      book([0.21 - i * 0.02, 0.034, 0.15], color(), { at: [(i % 2) * 0.01, 0.017 + i * 0.034, 0] }),
    ),
    ball(0.04, BRASS, { at: [0, 0.14, 0], sides: 10 }),
  ],
  jars: (color) =>
    bothSides((side) => vessel("jar", color(), { at: [side * 0.06, 0, 0], scale: 0.92 + side * 0.12 })),
  cups: (color) =>
    bothSides((side) => {
      const glaze = color();
      const handle = lathe(
        [
          [0.016, 0],
          [0.027, 0],
        ],
        glaze,
        { sides: 10, turn: [90, 0, 0], at: [side * 0.06 + 0.05, 0.05, 0] },
      );
      return [vessel("cup", glaze, { at: [side * 0.06, 0, 0] }), handle];
    }),
  bottles: (color) =>
    along(-0.07, 0.07, 3, (x, i) =>
      vessel("bottle", color(), { at: [x, 0, 0], scale: [0.8, 0.95 - (i % 2) * 0.25, 0.8] }),
    ),
  cosmetics: (color) =>
    along(-0.085, 0.085, 4, (x, i) => {
      const tall = 0.05 + hash(i, color()) * 0.09;
      return [
        box([0.044, tall, 0.04], color(), { at: [x, tall / 2, 0] }),
        cylinder(0.012, 0.035, BRASS, { at: [x, tall + 0.017, 0], sides: 6 }),
      ];
    }),
  brushes: (color) => [
    vessel("cup", color(), { scale: 1.2 }),
    along(-0.06, 0.06, 4, (x, i) => [
      rod([0, 0.02, 0], [x, 0.2 + (i % 2) * 0.04, 0], 0.005, 0x9a6c4c, { sides: 4 }),
      ball(0.014, color(), { at: [x * 1.08, 0.215 + (i % 2) * 0.04, 0], scale: [1, 1.8, 1], sides: 6 }),
    ]),
  ],
  dish: (color) => {
    const glaze = color();
    const rimmed = (x, y, z) => (Math.abs(Math.sqrt(x * x + z * z) - 0.085) < 0.014 ? glaze : IVORY);
    return cylinder(0.115, 0.012, rimmed, { at: [0, 0.115, -0.04], turn: [80, 0, 0] });
  },
  bags: (color) =>
    bothSides((side) => {
      const label = color();
      return box(
        [0.095, 0.19, 0.06],
        (x, y) => (x * x + y * y < 0.001 ? IVORY : y > 0.07 ? 0xc8a070 : label),
        { at: [side * 0.056, 0.095, 0] },
      );
    }),
  fruit: (color) => [
    vessel("bowl", color()),
    along(-0.055, 0.055, 3, (x, i) =>
      ball(0.04, i % 2 ? 0xf2cc54 : 0xf09c48, { at: [x, 0.1 + (i % 2) * 0.025, 0], sides: 8 }),
    ),
  ],
  plant: (color) => pottedPlant([0, 0, 0], 0.36, { kind: "broad", pot: color(), color: LEAF.fresh }),
  ivy: (color) => [
    vessel("cup", color(), { scale: [1.6, 1.3, 1.6] }),
    [-0.08, 0, 0.07].map((x, strand) =>
      cutouts(
        times([9, 14, 6][strand], (i) =>
          leaf(
            [x + Math.sin(i * 0.8 + strand) * 0.02, 0.17 - i * 0.045, 0.14 + strand * 0.01 + i * 0.001],
            0.09,
            (i % 2 ? 1 : -1) * (i < 2 ? 0.8 : 2.1),
            0.34,
          ),
        ),
        leafTones(LEAF.fresh)[strand],
      ),
    ),
  ],
  blooms: (color, { accent }) => [
    vessel("vase", color()),
    flowers(
      along(-0.06, 0.06, 5, (x, i) => [x, 0.2, i * 0.008]),
      0.3,
      [accent, IVORY, 0xf2a8a0],
    ),
  ],
  print: (color, { inks }) =>
    framedArt(color(), [0.24, 0.3], inks, { at: [0, 0.15, -0.06], turn: [-8, 0, 0] }),
  folded: (color) => foldedStack(times(3, color), { scale: 0.85 }),
  handbag: (color) => handbag(color(), { scale: 0.9 }),
  hat: (color) => [
    rod([0, 0, 0], [0, 0.17, 0], 0.012, BRASS),
    hat(color(), { at: [0, 0.14, 0], scale: 0.85, turn: [14, 0, 0] }),
  ],
};

/** Sets out items, named in a space-separated list, evenly along `width` around a point. */
export function stillLife(names, width, [x, y, z], scheme) {
  const roll = dice(x * 3 + y * 7);
  const color = () => pick(scheme.wares, roll(0, 0.999));
  return names
    .split(" ")
    .map((name, i, all) =>
      group(ITEMS[name](color, scheme), { at: [x + ((i + 0.5) / all.length - 0.5) * width, y, z] }),
    );
}

/** Wall shelves from `y` upward, one for each list of items. A side light would smear their shadows, so they cast none. */
export const shelves = (rows, width, [x, y, z = 0.11], scheme, pitch = 0.42) =>
  backdrop(
    rows.map((names, i) => [
      box([width, 0.035, 0.22], scheme.wood, { at: [x, y + i * pitch - 0.0175, z] }),
      stillLife(names, width - 0.06, [x, y + i * pitch, z], scheme),
    ]),
  );

export const wallClock = (x, y, radius, rim) =>
  group(
    [
      ring(1, 0.07, rim),
      cylinder(
        1,
        0.04,
        (u, v, w) =>
          u * u + w * w > 0.55 && u * u + w * w < 0.76 && fract(Math.atan2(u, w) * 1.91 + 0.07) < 0.14
            ? CHARCOAL
            : IVORY,
        { turn: [90, 0, 0] },
      ),
      [
        [-0.42, 0.28],
        [0.55, 0.42],
      ].map((tip) => rod([0, 0, 0.05], [...tip, 0.05], 0.035, CHARCOAL, { sides: 4 })),
    ],
    { at: [x, y, 0.03], scale: radius },
  );
