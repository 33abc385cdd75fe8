import { darken, GLOW } from "../../draw/color.js";
import { box, group, lathe, ring, rod, tube } from "../../mesh/shapes.js";
import { fract, times } from "../pieces/chance.js";
import { arranged, cutouts } from "../pieces/cutouts.js";
import { house } from "../pieces/facades.js";
import { ground, masonry, paving } from "../pieces/grounds.js";
import { hills, treeline } from "../pieces/horizon.js";
import { clockFace } from "../pieces/monuments.js";
import { pottedPlant } from "../pieces/pots.js";
import { lantern } from "../pieces/street.js";
import { CREAM, IRON } from "../pieces/tones.js";
import { carriage } from "../pieces/vehicles.js";

const SCHEMES = [
  { livery: 0x4c9080, ironwork: 0xb05c50 },
  { livery: 0xc85c54, ironwork: 0x48786c },
  { livery: 0x5080b4, ironwork: 0x485870 },
  { livery: 0xe8ac48, ironwork: 0x4c8090 },
];
const EDGE = -5.4;

function column(x, color) {
  const shaft = lathe(
    [
      [0.13, 0],
      [0.13, 0.5],
      [0.07, 0.6],
      [0.055, 2.6],
      [0.11, 2.7],
      [0.055, 2.76],
      [0.055, 3.7],
    ],
    color,
    { sides: 10 },
  );
  const brackets = [-1, 1].map((side) => [
    tube(
      [
        [0, 2.7, 0],
        [side * 0.3, 3.3, 0],
        [side * 1.1, 3.62, 0],
      ],
      0.025,
      color,
      { sides: 4 },
    ),
    ring(0.13, 0.016, color, { at: [side * 0.2, 3.45, 0] }),
  ]);
  return group([shaft, brackets], { at: [x, 0, EDGE + 0.9] });
}

export default {
  situation: "travel",
  keywords: ["station", "train", "platform", "railway", "journey"],
  lights: ["shade", "golden", "day", "night"],
  tip: "Stand near the canopy's edge, where skylight falls softly sideways.",
  isIndoors: false,
  build({ variant, isNight }) {
    const { livery, ironwork } = SCHEMES[variant];
    const slabs = paving(0xe4d8c8, [0.7, 0.7], { stagger: 0 });
    const platform = (x, y, z, pixel) => {
      if (z > EDGE + 0.75) return slabs(x, y, z, pixel);
      return z < EDGE ? 0x686068 : z > EDGE + 0.45 ? 0xf4cc58 : CREAM;
    };
    const valance = cutouts(
      times(260, (i) =>
        [
          [0, 4.2],
          [0, 3.62],
          [0.08, 3.52],
          [0.16, 3.62],
          [0.16, 4.2],
        ].map(([x, y]) => [x + i * 0.17 - 14, y, EDGE + 0.8]),
      ),
      CREAM,
    );
    const alongTrack = [
      ground(platform),
      house({
        wall: masonry(0xd89878),
        door: livery,
        doorBay: 2,
        isArched: true,
        bays: 12,
        storeys: 2,
        isNight,
        at: [19, 0, 8.5],
        turn: -90,
      }),
      times(5, (i) => carriage([i * 12.5 - 8.2, 0, EDGE - 1.4], livery, isNight)),
      times(8, (i) => column(i * 5.4 - 10.3, ironwork)),
      valance,
      box(
        [44.2, 0.08, 7],
        (x) =>
          fract(x / 0.9) < 0.12 ? ironwork : fract(x / 5.4) < 0.34 ? 0xe0f0f4 | (isNight ? 0 : GLOW) : CREAM,
        { at: [8.1, 4.3, EDGE + 4.3] },
      ),
      box([44.2, 0.16, 0.3], ironwork, { at: [8.1, 4.2, EDGE + 0.8] }),
      rod([4.6, 3.6, EDGE + 0.9], [4.6, 3, EDGE + 0.9], 0.02, IRON),
      clockFace([4.6, 2.85, EDGE + 1], 0.32, isNight),
      times(6, (i) => lantern([i * 5.4 - 7.9, 2.95, EDGE + 0.9], isNight)),
      [
        [0.8, 0.26, 0xb07848],
        [0.64, 0.22, ironwork],
        [0.46, 0.18, 0xe0c090],
      ].map(([width, height, color], i) =>
        box(
          [width, height, 0.45],
          (x) => (Math.abs(Math.abs(x) - width * 0.3) < 0.02 ? darken(color, 0.3) : color),
          { at: [1.15, [0.13, 0.37, 0.57][i], EDGE + 1.4], round: 0.03, turn: i * 9 },
        ),
      ),
      pottedPlant([5.4, 0, EDGE + 1.4], 1.1, { kind: "shrub", bloom: 0xf07878 }),
    ];
    const meshes = arranged(
      variant,
      group(alongTrack, { turn: 24 }),
      treeline(70, 8, 0x7cac88),
      hills(300, 12, 0x94b0c8),
    );
    return {
      meshes,
      palette: {
        wall: masonry(0xd09074),
        stone: 0xdcd0c0,
        wood: 0xb07c50,
        metal: ironwork,
        fabric: CREAM,
        accent: livery,
      },
    };
  },
};
