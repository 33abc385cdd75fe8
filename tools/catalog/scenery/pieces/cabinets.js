import { darken, lighten, region } from "../../draw/color.js";
import { ball, box, cylinder, group } from "../../mesh/shapes.js";
import { framedArt } from "./artworks.js";
import { times } from "./chance.js";
import { bothSides, corners } from "./joinery.js";
import { sconce } from "./lamps.js";
import { nicheAt, windowAt } from "./openings.js";
import { shelves, stillLife } from "./ornaments.js";
import { pottedPlant } from "./pots.js";
import { BRASS, IVORY } from "./schemes.js";

/** A cupboard against a wall, with panelled fronts in a grid of [columns, rows], on legs or on a plinth. */
export function cabinet(x, [width, height, depth], color, { fronts = [2, 1], top = color, legs = 0 } = {}) {
  const base = legs || 0.09;
  const tall = height - base - 0.035;
  const [across, up] = [width / fronts[0], tall / fronts[1]];
  const panelled = (u, v) => {
    const inset = Math.min(across / 2 - Math.abs(u), up / 2 - Math.abs(v));
    return inset > 0.055 && up > 0.3 ? region(darken(color, 0.04), 1) : color;
  };
  const front = (column, row) => {
    const at = [(column + 0.5) * across - width / 2, base + (row + 0.5) * up, depth];
    const knob =
      up > 0.4 ? [(column % 2 ? -1 : 1) * (across / 2 - 0.035), Math.min(up * 0.3, 1 - at[1])] : [0, 0];
    return [
      box([across - 0.012, up - 0.012, 0.02], panelled, { at }),
      ball(0.016, BRASS, { at: [at[0] + knob[0], at[1] + knob[1], depth + 0.02], sides: 6 }),
    ];
  };
  return group(
    [
      box([width, tall, depth], darken(color, 0.06), { at: [0, base + tall / 2, depth / 2] }),
      box([width + 0.03, 0.035, depth + 0.04], top, { at: [0, height - 0.0175, depth / 2 + 0.02] }),
      times(fronts[0], (column) => times(fronts[1], (row) => front(column, row))),
      legs
        ? corners((u, w) =>
            cylinder(0.012, legs, top, {
              top: 0.022,
              sides: 8,
              at: [u * (width / 2 - 0.06), legs / 2, depth / 2 + w * (depth / 2 - 0.05)],
            }),
          )
        : box([width, base, depth - 0.05], darken(color, 0.25), { at: [0, base / 2, depth / 2 - 0.025] }),
    ],
    { at: [x, 0, 0] },
  );
}

/** An open case with a shelf for each list of items, bottom first. */
export function bookcase(x, width, rows, scheme) {
  const height = rows.length * 0.4 + 0.14;
  return [
    shelves(rows, width, [x, 0.14, 0.15], scheme, 0.4),
    box([width, height, 0.02], lighten(scheme.deep, 0.25), { at: [x, height / 2, 0.03] }),
    box([width + 0.06, 0.035, 0.29], scheme.wood, { at: [x, height, 0.145] }),
    bothSides((side) =>
      box([0.03, height, 0.28], scheme.wood, { at: [x + (side * width) / 2, height / 2, 0.14] }),
    ),
  ];
}

/** An arched recess with shelves. */
export function displayNiche(x, width, rows, scheme, sill = 0.5) {
  const niche = nicheAt([x, sill], [width, rows.length * 0.42 + width * 0.32], lighten(scheme.deep, 0.12));
  return { ...niche, meshes: [niche.meshes, shelves(rows, width, [x, sill + 0.02, -0.1], scheme)] };
}

export const housePlant = (x, z, height, kind, pot = IVORY) => pottedPlant([x, 0, z], height, { kind, pot });

/** A side wall with two tall windows and a plant between them. */
export const windowWall = (style, decor = []) => ({
  openings: bothSides((side) => windowAt([side * 0.95, 0.7], [1.2, 2.2], style)),
  decor: [housePlant(0, 0.4, 1.4, "palm"), decor],
});

/** A side wall with a sideboard under two prints. */
export const galleryWall = (scheme, names = "blooms pile urn") => ({
  decor: [
    cabinet(0, [1.9, 0.78, 0.42], scheme.wood, { fronts: [4, 1], legs: 0.18 }),
    stillLife(names, 1.6, [0, 0.78, 0.22], scheme),
    bothSides((side) => [
      framedArt(side + 2, [0.7, 0.92], scheme.inks, { at: [side * 0.45, 1.85, 0] }),
      housePlant(side * 1.45, 0.4, 1.3, side > 0 ? "broad" : "spiky"),
      sconce(side * 1.3, 2.05),
    ]),
  ],
});
