import { arranged } from "../pieces/cutouts.js";
import { CREAM } from "../pieces/tones.js";
import { bush } from "../pieces/foliage.js";
import { dappled, ground, masonry, sand } from "../pieces/grounds.js";
import { headland } from "../pieces/horizon.js";
import { fern, palm } from "../pieces/palms.js";
import { boulder } from "../pieces/rocks.js";
import { surf } from "../pieces/water.js";

const SCHEMES = [
  { beach: 0xfaecd0, shallow: 0x84e4d0, deep: 0x18a8bc, fronds: 0x489c64, bloom: 0xf0607c },
  { beach: 0xf6dcb0, shallow: 0x78d8c0, deep: 0x209c9c, fronds: 0x68a850, bloom: 0xf8b040 },
  { beach: 0xf8e0d4, shallow: 0x98e4e4, deep: 0x3098d0, fronds: 0x3c9478, bloom: 0xfff4e4 },
  { beach: 0xf4e4c0, shallow: 0x70d4d4, deep: 0x2080b8, fronds: 0x589858, bloom: 0xf07850 },
];
const PALMS = [
  [-3.6, -6.5, 3.5, 1.5],
  [5.4, -12, 4.4, -1.9],
  [-6.4, -9, 5.2, 1],
  [6.6, -7, 4.6, -0.9],
  [-8.6, -4.5, 4.2, 0.8],
  [10, -9, 5.8, -1.2],
  [-12, -15, 5.5, 2],
  [11, -2, 4.6, -1],
];

export default {
  situation: "beach",
  keywords: ["palm trees", "tropical", "island", "cove", "beach", "lagoon"],
  lights: ["day", "golden", "backlight", "silhouette", "shade"],
  tip: "Palm fronds stripe faces with shadow, so stand clear of them.",
  isIndoors: false,
  build({ variant }) {
    const { beach, shallow, deep, fronds, bloom } = SCHEMES[variant];
    const shoreline = (x) => -4.4 - 15 * Math.tanh((x * x) / 42);
    const meshes = arranged(
      variant,
      ground(
        dappled(
          surf(sand(beach), shoreline, shallow, deep),
          PALMS.slice(2).map(([x, z]) => [x, z, 1.4]),
        ),
      ),
      headland(150, [6, 15], 5.5, fronds),
      headland(110, [-80, -11], 6, fronds),
      headland(120, [22, 80], 7, fronds),
      headland(380, [-12, -3], 2.6, 0x68a8a0),
      PALMS.map(([x, z, height, lean]) => palm([x, 0, z], height, lean, fronds)),
      [
        [-2.9, -5, 1],
        [4.4, -7, 1.2],
        [-5.6, -5, 1.4],
        [7.4, -4, 1.5],
      ].map(([x, z, height]) => fern([x, 0, z], height, fronds)),
      [
        [-4.6, -6.4],
        [5.8, -7],
        [-7.6, -6],
        [8.6, -6],
      ].map(([x, z]) => bush([x, 0, z], 1.1, fronds, bloom)),
      [
        [2.5, -8, 0.5],
        [3.3, -8.4, 0.8],
        [-2.2, -5.6, 0.25],
      ].map(([x, z, size]) => boulder([x, 0, z], size, 0xc4b0a4)),
    );
    return {
      meshes,
      palette: {
        wall: masonry(0xdcc090, [0.09, 1.2], 0xb08c60),
        stone: 0xc4b0a4,
        wood: 0xbc9468,
        metal: CREAM,
        fabric: CREAM,
        accent: 0xf07860,
      },
    };
  },
};
