import { darken, mix } from "../../draw/color.js";
import { ball, box, cylinder, group, ring, slab } from "../../mesh/shapes.js";
import { fract, times } from "../pieces/chance.js";
import { arranged } from "../pieces/cutouts.js";
import { LEAF, tree } from "../pieces/foliage.js";
import { ground, masonry, paving } from "../pieces/grounds.js";
import { CITY_COLORS, skyline } from "../pieces/skyline.js";
import { CREAM, LAMPLIGHT } from "../pieces/tones.js";
import { water } from "../pieces/water.js";

const SCHEMES = [
  { shell: 0xfcf8f0, art: 0xe8604c },
  { shell: 0xf4c4b4, art: 0x3c88a0 },
  { shell: 0xe0e8ec, art: 0xf4bc3c },
  { shell: 0xf4dcb4, art: 0x5070b8 },
];

/** A concrete vault, glazed with a fan of mullions. */
function vault(at, [half, height], shell, isNight) {
  const curve = (inset) =>
    times(33, (i) => [(i / 16 - 1) * (half - inset), (height - inset) * (1 - Math.abs(i / 16 - 1) ** 2.4)]);
  const glazing = (x, y) => {
    if (fract(Math.atan2(x, y + 5) * 13 + 0.5) < 0.07 || fract(y / 2.3) < 0.03) return shell;
    if (isNight) return mix(LAMPLIGHT, 0xd87870, y / height);
    return mix(0x74a8c0, 0xc4e4ec, y / height + (fract((x + y) / 5) < 0.25 ? 0.25 : 0));
  };
  return group(
    [
      slab([...curve(0), ...curve(0.5).reverse()], 3.4, shell),
      slab(curve(0.3), 0.1, glazing, { at: [0, 0, 0.3] }),
    ],
    { at },
  );
}

export default {
  situation: "city",
  keywords: ["plaza", "architecture", "modern", "museum", "minimal"],
  lights: ["day", "shade", "golden", "night"],
  tip: "Large pale walls act as reflectors and keep shadows soft.",
  isIndoors: false,
  build({ variant, isNight }) {
    const { shell, art } = SCHEMES[variant];
    const [pale, band, pool] = [
      paving(0xece6dc, [1.2, 0.6]),
      paving(0xc8c8cc, [0.2, 0.2]),
      water(0xa8e0e4, 0x68b4d0, -8, { reach: 14 }),
    ];
    const paint = (x, y, z, pixel) => {
      if (z < -8 && z > -15 && Math.abs(x) < 13) return pool(x, y, z);
      return (fract(Math.hypot(x - 3, z + 9) / 2.7) < 0.13 ? band : pale)(x, y, z, pixel);
    };
    const meshes = arranged(
      variant,
      ground(paint),
      [
        [-4.6, -24, 5, 7.4],
        [2.6, -21.5, 4.2, 5.2],
        [-12.5, -21, 4.4, 5.6],
        [9.6, -23, 4.8, 7],
        [-19, -17, 4, 6.6],
        [17, -18, 4.2, 5.4],
        [-26, -13, 4, 5],
        [24, -14, 4, 6.4],
      ].map(([x, z, ...size]) => vault([x, 0, z], size, shell, isNight)),
      box([26, 0.2, 0.4], CREAM, { at: [0, 0.1, -8] }),
      ring(0.72, 0.11, art, { at: [1.8, 1.12, -7], turn: -30 }),
      ball(0.27, 0xf0cc78, { at: [1.8, 0.78, -7] }),
      cylinder(0.75, 0.3, CREAM, { at: [1.8, 0.15, -7] }),
      [
        [-6.2, -6.6],
        [-9, -5],
        [7.6, -6],
      ].map(([x, z]) => [
        cylinder(0.9, 0.45, shell, { at: [x, 0.22, z] }),
        tree([x, 0.4, z], 3.6, LEAF.lime, { spread: 0.34, bark: 0xd8d0c4 }),
      ]),
      skyline(150, 15, CITY_COLORS[2], { isNight }),
    );
    return {
      meshes,
      palette: {
        wall: masonry(shell, [1.2, 0.6], darken(shell, 0.12)),
        stone: 0xe0dcd8,
        wood: 0xc49c6c,
        metal: 0x98a0ac,
        fabric: CREAM,
        accent: art,
      },
    };
  },
};
