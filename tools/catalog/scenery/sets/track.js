import { darken, lighten } from "../../draw/color.js";
import { box, group, rod, slab } from "../../mesh/shapes.js";
import { fract, times } from "../pieces/chance.js";
import { arranged } from "../pieces/cutouts.js";
import { grass, ground, masonry, sprinkle } from "../pieces/grounds.js";
import { treeline } from "../pieces/horizon.js";
import { floodlight } from "../pieces/street.js";
import { CREAM, IRON } from "../pieces/tones.js";

const SCHEMES = [
  { lanes: 0xdc8468, seats: 0x5890bc },
  { lanes: 0x74a0d0, seats: 0xf0b850 },
  { lanes: 0xd07878, seats: 0x50a090 },
  { lanes: 0x9c90cc, seats: 0xec8468 },
];
const LANE = 1.22;
const BEND = { x: -18.91, z: -9 };

function stand(seats) {
  const row = (x) =>
    fract(x / 6) < 0.13
      ? 0xe8e0d8
      : fract(x * 2) < 0.14
        ? darken(seats, 0.25)
        : fract(x / 12) < 0.5
          ? seats
          : lighten(seats, 0.45);
  const canopy = times(4, (i) => [
    slab(
      times(9, (k) => [k * 0.75, 0.8 * Math.sin((k * Math.PI) / 8)]).concat(
        times(9, (k) => [6 - k * 0.75, 0.8 * Math.sin((k * Math.PI) / 8) - 0.18]),
      ),
      6,
      CREAM,
      { at: [i * 6 - 12, 5.8, -2.5] },
    ),
    rod([i * 6 - 12, 0, -4], [i * 6 - 12, 5.8, -1], 0.12, 0x98a4b0),
  ]);
  return [
    times(8, (i) => box([24, 0.42, 0.7], row, { at: [0, 0.9 + i * 0.42, -0.5 - i * 0.6] })),
    box([24, 0.8, 0.2], (x) => (fract(x / 3) < 0.5 ? CREAM : seats), { at: [0, 0.4, 0] }),
    box([24, 6, 0.2], darken(seats, 0.05), { at: [0, 2, -5.2] }),
    canopy,
  ];
}

function hurdle(at) {
  const legs = [-0.5, 0.5].map((x) => [
    rod([x, 0, 0], [x, 0.8, 0], 0.018, CREAM),
    rod([x, 0.02, 0], [x, 0.02, 0.6], 0.02, CREAM),
  ]);
  return group(
    [legs, box([1.1, 0.09, 0.03], (x) => (fract(x * 3 + 0.25) < 0.5 ? IRON : CREAM), { at: [0, 0.8, 0] })],
    { at },
  );
}

export default {
  situation: "gym",
  keywords: ["track", "running", "stadium", "athletics", "sprint"],
  lights: ["day", "golden", "backlight", "night", "shade"],
  tip: "Low sun from the side picks out muscle and stride.",
  isIndoors: false,
  build({ variant, isNight }) {
    const { lanes, seats } = SCHEMES[variant];
    const [turf, mown] = [grass(0x9cc878), grass(0xacd484)];
    const fleck = sprinkle(0.07, 0.25, (u, v) => (u * u + v * v < 0.00002 ? lighten(lanes, 0.25) : 0));
    const paint = (x, y, z, pixel) => {
      const lane = Math.hypot(x - BEND.x, Math.min(0, z - BEND.z)) / LANE;
      if (lane < 12.9 || lane > 19.1) return (fract(z / 5) < 0.5 ? turf : mown)(x, y, z, pixel);
      if (Math.abs(fract(lane) - 0.5) > 0.478 || Math.abs(z + 1.5) < 0.04) return 0xfffaf0;
      return (pixel < 0.004 && fleck(x, z)) || (Math.floor(lane) % 2 ? lanes : lighten(lanes, 0.07));
    };
    const meshes = arranged(
      variant,
      ground(paint),
      [
        [[-9, 0, -40], 8],
        [[14, 0, -29], -48],
        [[-33, 0, -29], 40],
      ].map(([at, turn]) => group(stand(seats), { at, turn })),
      [
        [7.5, -50],
        [-27, -44],
        [24, -16],
      ].map(([x, z]) => floodlight([x, 0, z], 12, isNight)),
      [
        [-2.44, -7],
        [2.44, -8],
        [1.22, -8],
      ].map(([x, z]) => hurdle([x, 0, z])),
      treeline(75, 6, 0x74a884),
    );
    return {
      meshes,
      palette: {
        wall: masonry(0xe0dcd4, [0.6, 0.3]),
        stone: 0xd8d4d0,
        wood: 0xc49c6c,
        metal: 0xa8b0b8,
        fabric: CREAM,
        accent: seats,
      },
    };
  },
};
