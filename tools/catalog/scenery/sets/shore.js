import { arranged } from "../pieces/cutouts.js";
import { ground, masonry, sand } from "../pieces/grounds.js";
import { headland } from "../pieces/horizon.js";
import { gulls } from "../pieces/seaside.js";
import { parasol } from "../pieces/street.js";
import { sailboat, surf } from "../pieces/water.js";

const SCHEMES = [
  { beach: 0xf6deb0, shallow: 0x6cd4c8, deep: 0x1484b4, accent: 0xec7860 },
  { beach: 0xf8ead0, shallow: 0x8ce0d4, deep: 0x14a0b4, accent: 0xf2b848 },
  { beach: 0xf0d0a0, shallow: 0x7cc4d4, deep: 0x2468ac, accent: 0x4c8cb8 },
  { beach: 0xf6d8c0, shallow: 0x84d4bc, deep: 0x1c8898, accent: 0xe88898 },
];

export default {
  situation: "beach",
  keywords: ["beach", "sea", "ocean", "shore", "waves", "sand"],
  lights: ["day", "golden", "backlight", "silhouette", "shade"],
  tip: "Pale sand bounces light up and softens shadows under the eyes.",
  isIndoors: false,
  build({ variant }) {
    const { beach, shallow, deep, accent } = SCHEMES[variant];

    const shoreline = (x) => -3.3 + 2.2 * Math.tanh(x / 9);

    const meshes = arranged(
      variant,
      ground(surf(sand(beach), shoreline, shallow, deep)),
      headland(170, [-75, -8], 4.6, 0x5c9c68),
      headland(420, [-40, -2], 2.6, 0x6c9ca0),
      headland(500, [24, 46], 2, 0x6c9ca0),
      sailboat([15, 0, -85], 4.6, accent),
      sailboat([62, 0, -130], 5),
      parasol([-4.4, 0, -2.6], accent, { tilt: -9 }),
      gulls([4.6, 6.4, -28], 0.4),
    );
    return {
      meshes,
      palette: {
        wall: masonry(0xf4e8d4, [0.5, 0.25]),
        stone: 0xc8b4a4,
        wood: 0xc8a078,
        metal: 0xf4f0e8,
        fabric: 0xfbf1de,
        accent,
      },
    };
  },
};
