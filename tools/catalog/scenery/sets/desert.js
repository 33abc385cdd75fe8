import { lighten, mix } from "../../draw/color.js";
import { group } from "../../mesh/shapes.js";
import { fract, swell, times } from "../pieces/chance.js";
import { arranged, cutouts, leaf } from "../pieces/cutouts.js";
import { CREAM, IRON } from "../pieces/tones.js";
import { leafTones, strew, tufts } from "../pieces/foliage.js";
import { ground, sand } from "../pieces/grounds.js";
import { hills } from "../pieces/horizon.js";
import { boulder, mesas, saguaro } from "../pieces/rocks.js";
import { car } from "../pieces/vehicles.js";

const SCHEMES = [
  { earth: 0xf0c494, rock: 0xdc7c50, paintwork: 0x68b4b4 },
  { earth: 0xf4d8ac, rock: 0xdca070, paintwork: 0xe06850 },
  { earth: 0xecb494, rock: 0xc86458, paintwork: 0xf8e8c8 },
  { earth: 0xf0d4bc, rock: 0xd88c84, paintwork: 0xf0bc48 },
];

export default {
  situation: "travel",
  keywords: ["desert", "road trip", "canyon", "cactus", "highway"],
  lights: ["golden", "day", "backlight", "silhouette"],
  tip: "Noon is harsh here; wait for the last hour of sun.",
  isIndoors: false,
  build({ variant }) {
    const { earth, rock, paintwork } = SCHEMES[variant];
    const dust = sand(earth, { shells: false });
    const paint = (x, y, z, pixel) => {
      const off = Math.abs(x - 0.06 * z - 9 * Math.exp(Math.min(z, 0) / 9) + 1.2);
      if (off > 2.7)
        return mix(
          dust(x, y, z, pixel),
          rock,
          swell(x * 0.07, Math.log(Math.abs(z) + 6) * 9) > 0.62 && z < -4 ? 0.2 : 0,
        );
      if (off < 0.09 && fract(z / 3) < 0.55) return 0xfad058;
      return off > 2.4 && off < 2.52 ? CREAM : 0x9c909c;
    };
    const meshes = arranged(
      variant,
      ground(paint),
      mesas(
        170,
        [
          [-10.5, 2.6, 8],
          [-6.4, 0.25, 6.6],
          [13, 4.4, 6],
          [-34, 7, 7.5],
          [38, 3, 8.5],
          [-64, 9, 7],
          [62, 8, 6],
        ],
        rock,
      ),
      mesas(
        520,
        [
          [3, 3, 3],
          [-21, 4, 4],
          [25, 5, 3.8],
          [-48, 5, 4],
        ],
        mix(rock, 0xa890c0, 0.55),
      ),
      hills(900, 1.8, 0xb09cc0),
      [
        [-2.5, -7, 2.9],
        [5.6, -24, 3.4],
        [-8, -12, 3.4],
        [-9, -34, 3],
        [13, -17, 3.6],
        [-9, -4, 2.6],
      ].map(([x, z, height]) => saguaro([x, 0, z], height)),
      [
        [-1.9, -6, 0.26],
        [-3.4, -6.5, 0.45],
        [-5.2, -4, 0.6],
        [7, -22, 0.7],
      ].map(([x, z, size]) => boulder([x, 0, z], size, mix(rock, earth, 0.35))),
      [
        [-1.5, -3.6],
        [-4, -4.2],
        [1.5, -2.4],
      ].map(([x, z]) =>
        group(
          leafTones(0x84b09c).map((tone, layer) =>
            cutouts(
              times(7 - layer * 2, (i) =>
                leaf([0, 0, layer * 0.04 + i * 0.003], 0.45 - layer * 0.06, (i - 3 + layer) * 0.42, 0.1),
              ),
              tone,
            ),
          ),
          { at: [x, 0, z] },
        ),
      ),
      tufts([...strew(36, [-14, -2], [-20, -2.5]), ...strew(20, [7, 20], [-30, -10])], 0.4, 0xc8b070, 15),
      car([-7.4, 0, -7.5], paintwork, { turn: 62 }),
    );
    return {
      meshes,
      palette: {
        wall: lighten(rock, 0.35),
        stone: mix(rock, earth, 0.4),
        wood: 0xa88060,
        metal: IRON,
        fabric: CREAM,
        accent: paintwork,
      },
    };
  },
};
