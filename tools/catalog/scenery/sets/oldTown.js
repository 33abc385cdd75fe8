import { darken } from "../../draw/color.js";
import { group } from "../../mesh/shapes.js";
import { times } from "../pieces/chance.js";
import { arranged, mirrored } from "../pieces/cutouts.js";
import { terrace } from "../pieces/facades.js";
import { creeper, LEAF } from "../pieces/foliage.js";
import { cobbles, ground } from "../pieces/grounds.js";
import { monument } from "../pieces/monuments.js";
import { pottedPlant } from "../pieces/pots.js";
import { bunting, lampPost, stringLights } from "../pieces/street.js";
import { CREAM, IRON } from "../pieces/tones.js";

const SCHEMES = [
  { walls: [0xf4c878, 0xeca088, 0xf8e4c4, 0xe8b0a4], shutter: 0x5c9c88, bloom: 0xe85c64, roof: 0xd07c58 },
  { walls: [0xfcf6ec, 0xf4ecdc, 0xfcf6ec, 0xdce8f0], shutter: 0x4884c4, bloom: 0xe858a0, roof: 0x5c94cc },
  { walls: [0xb4d4c4, 0xf4c0bc, 0xf8e0a0, 0xb4c8e4], shutter: 0xfbf1de, bloom: 0xf08870, roof: 0xb86c60 },
  { walls: [0xe8d0a8, 0xdcb48c, 0xf0dcc0, 0xe0a078], shutter: 0x8c9cc8, bloom: 0xc4a0ec, roof: 0xc87c5c },
];

export default {
  situation: "travel",
  keywords: ["old town", "cobblestones", "village", "europe", "street"],
  lights: ["golden", "shade", "day", "night"],
  tip: "Sunlit plaster across the street works as a huge warm reflector.",
  isIndoors: false,
  build({ variant, isNight }) {
    const { walls, shutter, bloom, roof } = SCHEMES[variant];
    const door = darken(shutter, 0.25);
    const side = (shift) =>
      terrace(
        times(5, (i) => ({
          wall: walls[(i + shift) % 4],
          storeys: 2 + ((i + shift) % 3 === 0),
          hasBalconies: i % 2 === 0,
          isArched: i % 2 === 1,
          ...(i === 1 + shift / 2 && { shop: door, canopy: roof }),
        })),
        { shutter, door, bloom, roof, isNight, at: [-8.4, 0, -0.5], turn: 68 - shift },
      );
    const meshes = arranged(
      variant,
      ground(cobbles(0xe4d4c0)),
      side(0),
      group(mirrored(side(2)), { at: [2.4, 0, -1] }),
      terrace(
        times(6, (i) => ({ wall: walls[(i + 1) % 4], storeys: 2 })),
        { shutter, door, roof, isNight, at: [-8, 0, -42] },
      ),
      monument("belfry", [5.6, 0, -60], 17, { stone: walls[2], roof, isNight }),
      group(
        creeper(
          [
            [0, 0.6],
            [0, 1.4],
            [0.1, 2.2],
            [0.5, 2.7],
            [1.1, 2.9],
            [-0.4, 2.9],
            [0.2, 3.4],
          ],
          0.1,
          LEAF.deep,
          bloom,
          0.42,
        ),
        { at: [-3.7, 0, -11.4], turn: 30 },
      ),
      [
        [-2.9, -11.5, "tree"],
        [5.1, -11, "palm"],
        [6.6, -8, "shrub"],
        [-4.9, -6.6, "shrub"],
        [4, -14.5, "shrub"],
        [-6, -4, "tree"],
      ].map(([x, z, kind]) => pottedPlant([x, 0, z], 1.3, { kind, bloom })),
      lampPost([3, 0, -9], isNight),
      isNight
        ? stringLights([-4.4, 4.7, -10], [7, 4.7, -10], isNight)
        : bunting([-4.4, 4.9, -10], [7, 4.9, -10], [bloom, CREAM, shutter, 0xf4c858]),
    );
    return {
      meshes,
      palette: { wall: walls[0], stone: 0xe0d0b8, wood: 0xa06c48, metal: IRON, fabric: CREAM, accent: door },
    };
  },
};
