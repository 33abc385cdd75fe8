import { darken, lighten } from "../../draw/color.js";
import { box, group, ring, rod, tube } from "../../mesh/shapes.js";
import { fract, times } from "../pieces/chance.js";
import { arranged } from "../pieces/cutouts.js";
import { CREAM } from "../pieces/tones.js";
import { chainLink } from "../pieces/fences.js";
import { tree } from "../pieces/foliage.js";
import { ground, masonry } from "../pieces/grounds.js";
import { treeline } from "../pieces/horizon.js";
import { palm } from "../pieces/palms.js";
import { CITY_COLORS, skyline } from "../pieces/skyline.js";
import { floodlight } from "../pieces/street.js";

const SCHEMES = [
  { floor: 0x78b8b0, key: 0xf09c80, surround: 0xe8d0b0 },
  { floor: 0xe8a890, key: 0x7098c8, surround: 0x98bca0 },
  { floor: 0x88a8d8, key: 0xf4cc70, surround: 0xd8b0b8 },
  { floor: 0xb8a4d4, key: 0x80ccc0, surround: 0xf0d0b0 },
];
const BASELINE = -6.6;
const LINE = 0xfffaf0;

const markings =
  ({ floor, key, surround }) =>
  (x, y, z) => {
    const [across, along] = [Math.abs(x), z - BASELINE];
    const outside = Math.max(across - 7.5, -along);
    if (outside > -0.06) return outside < 0 ? LINE : surround;
    const [lane, circle] = [Math.max(across - 1.8, along - 5.8), Math.hypot(x, along - 5.8) - 1.8];
    const arc = Math.hypot(x, Math.max(0, along - 1.6)) - 6.75;
    if (Math.abs(lane) < 0.03 || Math.abs(circle) < 0.03 || Math.abs(arc) < 0.03) return LINE;
    if (lane < 0) return circle < 0 ? lighten(key, 0.2) : key;
    return circle < 0 || arc > 0 ? lighten(floor, 0.2) : floor;
  };

function hoop(color) {
  const board = (x, y) => {
    const target = Math.max(Math.abs(x) - 0.28, Math.abs(y + 0.15) - 0.2);
    return Math.abs(target) < 0.022 || Math.abs(x) > 0.74 || Math.abs(y) > 0.44 ? color : LINE;
  };
  const cord = (angle, radius, y) => [Math.sin(angle) * radius, y, 1.27 + Math.cos(angle) * radius];
  const net = times(8, (i) =>
    [-1, 1].map((twist) =>
      rod(cord(i * 0.785, 0.22, 2.9), cord(i * 0.785 + twist, 0.13, 2.5), 0.007, LINE, { sides: 3 }),
    ),
  );
  const parts = [
    tube(
      [
        [0, 0, 0],
        [0, 1.5, 0],
        [0, 2.6, 0.1],
        [0, 3.1, 0.95],
      ],
      0.06,
      0x587080,
    ),
    box([1.6, 1, 0.05], board, { at: [0, 3.25, 1] }),
    ring(0.23, 0.018, 0xe86840, { at: [0, 2.9, 1.27], turn: [90, 0, 0] }),
    net,
  ];
  return group(parts, { at: [0, 0, BASELINE - 0.4] });
}

export default {
  situation: "gym",
  keywords: ["court", "basketball", "playground", "hoop", "sport"],
  lights: ["day", "golden", "shade", "night"],
  tip: "Overhead sun hollows the eyes; lift the chin or wait.",
  isIndoors: false,
  build({ variant, isNight }) {
    const { floor, key, surround } = SCHEMES[variant];
    const mural = (x, y) =>
      [CREAM, key, floor, surround][Math.floor(Math.hypot((fract(x / 3) - 0.5) * 3, y + 0.55) * 2.6) % 4];
    const boundary = [
      box([24, 1.1, 0.25], mural, { at: [0, 0.55, 0] }),
      chainLink(24, 2.3, 0x88a0a4, { at: [0, 1.1, 0] }),
    ];
    const grounds = [
      ground(markings(SCHEMES[variant])),
      hoop(darken(key, 0.15)),
      group(boundary, { at: [0, 0, -9] }),
      [-12, 12].map((x) => group(boundary, { at: [x, 0, 3], turn: 90 })),
      [-7, 8].map((x) => floodlight([x, 0, -9.6], 6, isNight)),
    ];
    const planting = [
      [-6.5, -15],
      [5.6, -17],
      [11.5, -13],
      [-13, -12],
      [17, -8],
    ].map(([x, z]) => (variant % 2 ? palm([x, 0, z], 5, x * -0.06) : tree([x, 0, z], 6)));
    // Turned, so that the post stands clear of a head on the axis.
    const meshes = arranged(
      variant,
      group(grounds, { turn: 13 }),
      planting,
      treeline(50, 4, 0x80b090),
      skyline(150, 11, CITY_COLORS[variant], { isNight }),
    );
    return {
      meshes,
      palette: {
        wall: masonry(surround, [0.4, 0.2]),
        stone: 0xd8d4d0,
        wood: 0xc49c6c,
        metal: 0x587080,
        fabric: CREAM,
        accent: key,
      },
    };
  },
};
