import { GLOW } from "../../draw/color.js";
import { ball, box, group, tube } from "../../mesh/shapes.js";
import { fract, swell, times } from "../pieces/chance.js";
import { arranged, mirrored } from "../pieces/cutouts.js";
import { house, terrace } from "../pieces/facades.js";
import { LEAF, tree } from "../pieces/foliage.js";
import { ground, masonry, paving } from "../pieces/grounds.js";
import { CITY_COLORS, skyline } from "../pieces/skyline.js";
import { lampPost } from "../pieces/street.js";
import { CREAM, IRON } from "../pieces/tones.js";
import { car } from "../pieces/vehicles.js";

const SCHEMES = [
  { walls: [0xd8927c, 0xecdcc4, 0xb4c0cc, 0xe0b890], shop: 0x3c7c74, taxi: 0xf8c440 },
  { walls: [0xf0e4d0, 0xe4d0b4, 0xf4ecdc, 0xd8c4b0], shop: 0xb84c50, taxi: 0x68b0a8 },
  { walls: [0xa8c0c8, 0xe8b8a0, 0xf0dcb0, 0xc8a8b0], shop: 0x44608c, taxi: 0xf8c440 },
  { walls: [0xc08070, 0xd8b090, 0xb89c98, 0xe8d8c8], shop: 0xdca040, taxi: 0xe06454 },
];
const KERB = 5.6;
const ASPHALT = 0xa09cac;

function road(x, y, z) {
  if (z > -1.9 && z < 2 && Math.abs(fract(x / 0.9 + 0.5) - 0.5) < 0.26) return 0xf8f4ec;
  if (z < -3 && z > -3.35) return 0xf0ece4;
  if (z < -4 && Math.abs(Math.abs(x) - 0.11) < 0.05) return 0xf4cc60;
  return swell(x * 0.9, z * 0.25) > 0.62 ? 0xa8a4b2 : ASPHALT;
}

function signal(at) {
  const lamps = [0xf05848 | GLOW, 0x8c7448, 0x487060].map((color, i) =>
    ball(0.085, color, { at: [-3.2, 3.72 - i * 0.24, 0.1], sides: 10 }),
  );
  const mast = tube(
    [
      [0, 0, 0],
      [0, 2, 0],
      [-0.1, 3.3, 0],
      [-1, 4, 0],
      [-3.2, 4.05, 0],
    ],
    0.055,
    IRON,
  );
  return group([mast, box([0.3, 0.82, 0.22], 0xe0ac40, { at: [-3.2, 3.48, 0], round: 0.05 }), lamps], { at });
}

export default {
  situation: "city",
  keywords: ["crosswalk", "street", "crossing", "taxi", "downtown"],
  lights: ["day", "golden", "shade", "night"],
  tip: "White stripes bounce light up; shoot only on a walk signal.",
  isIndoors: false,
  build({ variant, isNight }) {
    const { walls, shop, taxi } = SCHEMES[variant];
    const pavement = paving(0xe0d8d0);
    const block = (shift) => [
      terrace(
        times(7, (i) => ({
          wall: masonry(walls[(i + shift) % 4]),
          storeys: 3 + ((i * 2 + shift) % 3),
          bays: 3,
          shop: i % 2 ? shop : IRON,
          canopy: i % 2 === 0 && shop,
        })),
        { isNight, at: [-8, 0, -5], turn: 90 },
      ),
      house({
        wall: masonry(walls[shift + 1]),
        shop,
        canopy: shop,
        bays: 7,
        storeys: 4,
        isNight,
        at: [-21, 0, -5],
      }),
      box([0.2, 0.12, 60], 0xd0c8c4, { at: [-KERB, 0.06, -33] }),
      [-12, -27].map((z) =>
        tree([-6.3, 0, z - shift * 2], 5, variant === 3 ? LEAF.amber : LEAF.fresh, { spread: 0.32 }),
      ),
      lampPost([-6, 0, -7], isNight),
    ];
    const meshes = arranged(
      variant,
      ground((x, y, z, pixel) => (Math.abs(x) > KERB && z < -3 ? pavement : road)(x, y, z, pixel)),
      block(0),
      mirrored(block(2)),
      skyline(120, 19, CITY_COLORS[variant], { isNight }),
      car([-2.7, 0, -14], taxi, { isTaxi: true, isNight }),
      car([3.3, 0, -24], 0xe8e4dc, { turn: 180, isNight }),
      signal([5.9, 0, -10]),
    );
    return {
      meshes,
      palette: {
        wall: masonry(walls[0]),
        stone: 0xd4ccc8,
        wood: 0xa87450,
        metal: IRON,
        fabric: CREAM,
        accent: shop,
      },
    };
  },
};
