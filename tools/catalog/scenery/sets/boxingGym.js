import { darken, lighten, mix } from "../../draw/color.js";
import { ball, box, cylinder, group, rod } from "../../mesh/shapes.js";
import { dado } from "../pieces/finishes.js";
import { decking, masonry, paving } from "../pieces/grounds.js";
import { ballRack, hungLoop, lockers, LOFT_WINDOW, medicineBall } from "../pieces/gymKit.js";
import { along, bothSides } from "../pieces/joinery.js";
import { pendant } from "../pieces/lamps.js";
import { windowAt } from "../pieces/openings.js";
import { wallClock } from "../pieces/ornaments.js";
import { placed, room } from "../pieces/room.js";
import { IVORY, SCHEMES } from "../pieces/schemes.js";
import { bunting } from "../pieces/street.js";
import { IRON, STEEL } from "../pieces/weights.js";
import gymBench from "../things/gymBench.js";
import punchBag from "../things/punchBag.js";

const LOOKS = [SCHEMES.clay, SCHEMES.slate, SCHEMES.teal, SCHEMES.ochre];
const RED = 0xd0604f;
const BLUE = 0x5c7cac;

function boxingRing(x, apron) {
  const [half, deck] = [1.45, 0.45];
  const edge = ([u, w], y) => [x + u * half, y, 1.6 + w * half];
  const posts = [
    [-1, 1],
    [1, 1],
    [1, -1],
    [-1, -1],
  ];
  return [
    box([3.1, deck - 0.06, 3.1], (u, y) => (Math.abs(y) < 0.03 ? IVORY : apron), {
      at: [x, deck / 2 - 0.03, 1.6],
    }),
    box([3.16, 0.06, 3.16], 0xf0e6d4, { at: [x, deck - 0.03, 1.6] }),
    posts.map((post, i) => [
      box([0.16, 1.05, 0.16], i % 2 ? BLUE : RED, { at: edge(post, deck + 0.72), round: 0.04 }),
      rod(edge(post, deck), edge(post, deck + 1.3), 0.04, STEEL),
      [BLUE, IVORY, RED].map((color, rope) =>
        rod(edge(post, 0.85 + rope * 0.35), edge(posts[(i + 1) % 4], 0.85 + rope * 0.35), 0.024, color),
      ),
    ]),
  ];
}

const hungGloves = (x, y, color) =>
  bothSides((side) =>
    group(
      [
        rod([0, 0, 0], [0, -0.2, 0], 0.005, IVORY, { sides: 4 }),
        cylinder(0.05, 0.1, IVORY, { at: [0, -0.24, 0], sides: 10 }),
        ball(0.08, color, { at: [0, -0.37, 0], scale: [1, 1.3, 0.85], sides: 12 }),
        ball(0.034, color, { at: [side * 0.07, -0.35, 0.03], scale: [1, 1.7, 1], sides: 8 }),
      ],
      { at: [x, y, 0.08], turn: [0, 0, side * 13] },
    ),
  );

const sparringCircle = (floor, color, isMatted) => (x, y, z, pixel) => {
  const inset = 1.45 - Math.sqrt(x * x + z * z);
  if (inset > 0 && inset < 0.14) return inset < 0.07 ? lighten(RED, 0.2) : IVORY;
  return inset > 0 && isMatted ? color : floor(x, y, z, pixel);
};

export default {
  situation: "gym",
  keywords: ["boxing", "boxing gym", "ring", "punch bag", "kickboxing"],
  lights: ["window", "golden", "studio"],
  tip: "One hard light from the side gives grit and definition.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { pale, deep, accent, fabric, wood } = scheme;
    const isOldSchool = take.variant % 3 === 0;
    const window = { ...LOFT_WINDOW, isArched: isOldSchool };
    const bag = (x, z, color) => group(punchBag({ color }).meshes, { at: [x, 0, z] });
    return room(take, scheme, {
      wall: dado(
        masonry(deep, [0.24, 0.085], darken(deep, 0.1)),
        masonry(isOldSchool ? 0xecc4a4 : pale),
        1.2,
        IVORY,
      ),
      floor: sparringCircle(
        isOldSchool ? decking(lighten(wood, 0.3)) : paving(mix(0xdcd4cc, deep, 0.2), [1, 1], { stagger: 0 }),
        lighten(deep, 0.3),
        !isOldSchool,
      ),
      depth: 4.9,
      view: "skyline",
      trim: darken(deep, 0.2),
      beams: 0x9c9098,
      back: {
        openings: [1.65, 3.2, -3].map((x) => windowAt([x, 1.45], [1.3, 1.8], window)),
        decor: [
          boxingRing(2.25, darken(deep, 0.15)),
          bag(-1.05, 2.8, RED),
          bag(-1.95, 2.2, 0xa87450),
          bag(-2.9, 2.8, BLUE),
          box([1.3, 0.07, 0.03], wood, { at: [-1.45, 2.1, 0.015] }),
          [RED, fabric, BLUE].map((color, i) => hungGloves(-1.9 + i * 0.45, 2.1, color)),
          placed(gymBench({ length: 1.6, color: wood }, scheme), -1.4, 0.4),
          medicineBall(0xa87450, [-0.75, 0.16, 1.8]),
          wallClock(-1.3, 2.75, 0.22, RED),
          bunting([0.5, 3.5, 3], [4, 3.2, 2.6], [RED, IVORY, BLUE], 0.4),
          [-2.4, -1.1, 2.2].map((x) => pendant([x, 2.8, 1.6], "dome", darken(deep, 0.3))),
        ],
      },
      left: {
        decor: [
          lockers(-0.6, 6, deep),
          along(1, 1.9, 4, (x, i) => hungLoop(x, 2, 0.9, i % 2 ? accent : IRON)),
        ],
      },
      right: {
        openings: [-1.6, 0, 1.6].map((x) => windowAt([x, 1.45], [1.3, 1.8], window)),
        decor: ballRack(1.6, scheme),
      },
    });
  },
};
