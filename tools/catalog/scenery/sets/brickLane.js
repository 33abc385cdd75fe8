import { box, group, rod } from "../../mesh/shapes.js";
import { arranged } from "../pieces/cutouts.js";
import { house, terrace } from "../pieces/facades.js";
import { creeper, LEAF } from "../pieces/foliage.js";
import { cobbles, ground, masonry, paving } from "../pieces/grounds.js";
import { pottedPlant } from "../pieces/pots.js";
import { bicycle, lantern, stringLights } from "../pieces/street.js";
import { IRON } from "../pieces/tones.js";

const SCHEMES = [
  { brick: 0xd4866a, other: 0xe8c8a0, door: 0x3c7c78, leaves: LEAF.fresh },
  { brick: 0xe4c090, other: 0xc87c64, door: 0x3c5c8c, leaves: LEAF.deep, bloom: 0xc4a4e8 },
  { brick: 0xf0e4d4, other: 0xcc8870, door: 0xd0604c, leaves: LEAF.rust },
  { brick: 0xb8786c, other: 0xa8bcb8, door: 0xe8b44c, leaves: LEAF.deep, bloom: 0xfff0e4 },
];

export default {
  situation: "city",
  keywords: ["brick", "alley", "lane", "street", "urban"],
  lights: ["shade", "golden", "day", "night"],
  tip: "Warm brick bounces a flattering color into the shade.",
  isIndoors: false,
  build({ variant, isNight }) {
    const { brick, other, door, leaves, bloom } = SCHEMES[variant];
    const [wall, setts, kerb] = [masonry(brick), cobbles(0xd4c8c0), paving(0xe4d8c8)];
    const neighbours = [
      { wall: masonry(other), shop: door, canopy: door },
      { wall, door: 0x8c4c48, bays: 3 },
      { wall: masonry(other), door, bays: 3 },
    ];
    const common = { isNight, isArched: true, bloom: 0xf08078 };
    const meshes = arranged(
      variant,
      ground((x, y, z, pixel) => (z < -4.2 ? kerb : setts)(x, y, z, pixel)),
      house({ ...common, wall, door, bays: 3, bay: 1.9, doorBay: 2, blankBay: 1, at: [0, 0, -6] }),
      terrace(neighbours, { ...common, at: [2.85, 0, -6.1], turn: -14 }),
      terrace(neighbours.toReversed(), { ...common, at: [-18.4, 0, -2.2], turn: 14 }),
      box([60, 0.07, 0.18], 0xc8bcb4, { at: [0, 0.035, -4.2] }),
      rod([-2.75, 0, -5.9], [-2.75, 8, -5.9], 0.045, IRON),
      creeper(
        [
          [2.7, 0.5],
          [2.7, 1.2],
          [2.75, 1.9],
          [2.6, 2.5],
          [2.1, 2.85],
          [1.5, 2.9],
          [0.9, 3.1],
          [2.8, 3.1],
        ],
        -6,
        leaves,
        bloom,
      ),
      group([lantern([0, 0, 0.25], isNight), rod([0, -0.25, 0], [0, 0, 0.25], 0.015, IRON)], {
        at: [-0.95, 2.15, -6],
      }),
      bicycle([-1.75, 0, -5.6], door),
      pottedPlant([1.05, 0, -5.6], 1.15, { kind: "tree", color: LEAF.fresh }),
      pottedPlant([2.9, 0, -5.3], 1, { kind: "shrub", bloom: 0xf08078 }),
      stringLights([-7, 3.7, -4.8], [0, 3.7, -5.6], isNight),
      stringLights([0, 3.7, -5.6], [7, 3.7, -4.8], isNight),
    );
    return {
      meshes,
      palette: { wall, stone: 0xd8ccc0, wood: 0xa87450, metal: IRON, fabric: 0xf0e4d0, accent: door },
    };
  },
};
