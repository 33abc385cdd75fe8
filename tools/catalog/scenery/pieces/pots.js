import { region } from "../../draw/color.js";
import { group, lathe, rod } from "../../mesh/shapes.js";
import { dice, times } from "./chance.js";
import { cutouts, facingStage, leaf } from "./cutouts.js";
import { BARK, bush, LEAF, leafMass, leafTones } from "./foliage.js";
import { fern } from "./palms.js";

const ORIGIN = [0, 0, 0];

function broadLeaves(color) {
  const roll = dice(3);
  return leafTones(color).map((tone, layer) =>
    times(4 - (layer >> 1), (i) => {
      const angle = (i - 1.5 + layer * 0.3) * 0.36 + roll(-0.1, 0.1);
      const reach = 0.62 - layer * 0.2 - Math.abs(angle) * 0.15;
      const base = [Math.sin(angle) * reach * 0.6, reach, layer * 0.06 + i * 0.012 - 0.08];
      const veined = (x, y, z, pixel) => region(tone, pixel < 0.01 && x > 0 ? 1 : 0);
      const outline = times(17, (k) => [
        0.125 * Math.sin((k * Math.PI) / 8) * (1 + 0.3 * Math.cos((k * Math.PI) / 8)),
        0.2 - 0.2 * Math.cos((k * Math.PI) / 8),
        0,
      ]);
      return [
        rod(ORIGIN, base, 0.007, leafTones(color)[0], { sides: 4 }),
        group(cutouts([outline], veined), { at: base, turn: [0, 0, -angle * 100] }),
      ];
    }),
  );
}

const PLANTS = {
  broad: broadLeaves,
  palm: (color) => fern(ORIGIN, 0.95, color),
  shrub: (color, bloom) => bush([0, -0.03, 0], 0.48, color, bloom),
  spiky: (color) =>
    leafTones(color).map((tone, layer) =>
      cutouts(
        times(4, (i) =>
          leaf(
            [(i - 1.5) * 0.035, -0.05, layer * 0.04 + i * 0.008 - 0.05],
            0.95 - layer * 0.2 - (i % 2) * 0.12,
            (i - 1.5) * (0.13 + layer * 0.1),
            0.06,
          ),
        ),
        tone,
      ),
    ),
  tree: (color, bloom) => [
    rod(ORIGIN, [0, 0.6, -0.03], 0.014, BARK),
    leafMass(
      [
        [0, 0.86, 0, 0.2],
        [-0.15, 0.68, 0.04, 0.19],
        [0.16, 0.7, 0.08, 0.19],
        [0, 0.57, 0.12, 0.16],
      ],
      color,
      { roll: dice(1), leafSize: 0.08, leaves: 24, bloom },
    ),
  ],
};

/** A plant in a pot, about `height` tall in all. `kind` is a key of PLANTS. */
export function pottedPlant(at, height, { kind = "broad", color = LEAF.deep, pot = 0xcf7f58, bloom } = {}) {
  const profile = [
    [0, 0],
    [0.1, 0],
    [0.14, 0.22],
    [0.152, 0.222],
    [0.152, 0.27],
    [0.13, 0.27],
    [0.125, 0.24],
    [0, 0.24],
  ];
  const glaze = (x, y, z) => (y > 0.23 && x * x + z * z < 0.016 ? 0x5c4038 : region(pot, y > 0.22 ? 1 : 0));
  return facingStage(
    [
      lathe(profile, glaze, { sides: 16 }),
      group(PLANTS[kind](color, bloom), { at: [0, 0.24, 0], scale: 0.76 }),
    ],
    at,
    height,
  );
}
