import { lighten, mix } from "../../draw/color.js";
import { box, group, sheet } from "../../mesh/shapes.js";
import { bridge } from "../pieces/bridge.js";
import { swell } from "../pieces/chance.js";
import { arranged } from "../pieces/cutouts.js";
import { railing } from "../pieces/facades.js";
import { masonry, paving } from "../pieces/grounds.js";
import { ridge, treeline } from "../pieces/horizon.js";
import { pottedPlant } from "../pieces/pots.js";
import { CITY_COLORS, skyline } from "../pieces/skyline.js";
import { lampPost } from "../pieces/street.js";
import { CREAM, LAMPLIGHT } from "../pieces/tones.js";
import { isGlint, sailboat, water } from "../pieces/water.js";

const SCHEMES = [
  { steel: 0xd8604c, flags: 0xe4d8c8, deep: 0x4890b8 },
  { steel: 0xd8bc94, flags: 0xdcc4b4, deep: 0x4898a4 },
  { steel: 0x5888b8, flags: 0xdcd8d4, deep: 0x5884b4 },
  { steel: 0x50988c, flags: 0xe8d4b4, deep: 0x5890b0 },
];

export default {
  situation: "city",
  keywords: ["river", "bridge", "skyline", "waterfront", "promenade"],
  lights: ["golden", "night", "day", "backlight", "silhouette"],
  tip: "At dusk, sky and city lights balance for about twenty minutes.",
  isIndoors: false,
  build({ variant, isNight }) {
    const { steel, flags, deep } = SCHEMES[variant];
    const river = water(0x90ccd8, deep, -3, { reach: 70 });
    const lamplit = (x, y, z) =>
      z < -12 && swell((x / (3 - z)) * 34) > 0.56 && isGlint(x * 2.5, z * 1.3, 0.8)
        ? mix(LAMPLIGHT, 0xa06890, 14 / -z)
        : river(x, y, z);
    const meshes = arranged(
      variant,
      sheet([90, 30], paving(flags), { at: [0, 0, 11.6] }),
      sheet([3000, 3000], isNight ? lamplit : river, { at: [0, -1.6, 0], ink: "none" }),
      box([90, 0.14, 0.35], lighten(flags, 0.3), { at: [0, 0.07, -3.3] }),
      group(railing(60, 0x50646c, { height: 0.8, spacing: 0.2, bar: 0.008 }), { at: [0, 0.14, -3.3] }),
      [-8.6, -2.9, 2.9, 8.6].map((x) => lampPost([x, 0.1, -3.3], isNight, 0x50646c)),
      bridge(steel, isNight, { at: [-10.5, -1.6, -62], scale: 14, turn: 24 }),
      skyline(210, 10, CITY_COLORS[variant], { isNight, foot: -1.6 }),
      treeline(140, 1.1, 0x70a484),
      ridge(135, () => -0.1, 0xd8ccbc, { foot: -0.8 }),
      sailboat([7.4, -1.6, -40], 3.4, steel),
      [-6, 6.4].map((x) => pottedPlant([x, 0, -2.6], 1.2, { kind: "shrub", bloom: 0xf08890 })),
    );
    return {
      meshes,
      palette: {
        wall: masonry(flags, [0.6, 0.3]),
        stone: flags,
        wood: 0xa87850,
        metal: 0x50646c,
        fabric: CREAM,
        accent: steel,
      },
    };
  },
};
