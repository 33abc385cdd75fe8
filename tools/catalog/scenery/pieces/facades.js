// Buildings face +z, with the foot of the front's middle at the origin.
import { darken, lighten, region } from "../../draw/color.js";
import { box, group, slab } from "../../mesh/shapes.js";
import { fract, hash, times } from "./chance.js";
import { cutouts } from "./cutouts.js";
import { creeper, LEAF } from "./foliage.js";
import { doorAt, shopAt, windowAt } from "./frontage.js";
import { CREAM, IRON, shaded } from "./tones.js";

const STOREY = 2.7;

const colorAt = (paint, x, y, pixel) => (typeof paint === "function" ? paint(x, y, 0, pixel) : paint);

/** A striped canopy with a scalloped valance, fixed to the wall at the origin. */
export function awning(width, color, stripe = CREAM) {
  const count = Math.round(width / 0.44) * 2 + 1;
  const [step, left] = [width / count, -width / 2];
  const paint = (x) => (Math.floor((x - left) / step) % 2 ? stripe : color);
  const valance = times(count, (i) => [
    [left + i * step, -0.42, 0.8],
    ...times(7, (k) => [
      left + (i + 0.5 - Math.cos((k * Math.PI) / 6) / 2) * step,
      -0.52 - Math.sin((k * Math.PI) / 6) * 0.09,
      0.8,
    ]),
    [left + (i + 1) * step, -0.42, 0.8],
  ]);
  const cheeks = [left, -left].map((x) => [
    [x, 0, 0],
    [x, -0.42, 0.8],
    [x, -0.5, 0.8],
    [x, -0.5, 0],
  ]);
  return [
    cutouts(
      [
        [
          [left, 0, 0],
          [-left, 0, 0],
          [-left, -0.42, 0.8],
          [left, -0.42, 0.8],
        ],
      ],
      paint,
    ),
    cutouts(valance, (x) => darken(paint(x), 0.08)),
    cutouts(cheeks, shaded(color)),
  ];
}

/** Upright bars under a handrail, along x. */
export function railing(width, color, { height = 0.95, spacing = 0.13, bar = 0.011 } = {}) {
  const count = Math.round(width / spacing);
  const strip = (left, right, low, high) => [
    [left, low, 0],
    [right, low, 0],
    [right, high, 0],
    [left, high, 0],
  ];
  const bars = times(count + 1, (i) =>
    strip((i / count - 0.5) * width - bar, (i / count - 0.5) * width + bar, 0, height),
  );
  const rails = [0.1, height - 0.14, height].map((y) =>
    strip(-width / 2, width / 2, y - bar * 1.5, y + bar * 1.5),
  );
  return cutouts([...bars, ...rails], color, { ink: "none" });
}

function balcony(trim) {
  const sides = [-0.75, 0.75].map((x) =>
    group(railing(0.45, IRON, { height: 0.75 }), { at: [x, 0, 0.22], turn: 90 }),
  );
  return [
    box([1.6, 0.1, 0.5], trim, { at: [0, -0.05, 0.25] }),
    group(railing(1.5, IRON, { height: 0.75 }), { at: [0, 0, 0.45] }),
    sides,
  ];
}

const windowBox = (x, y, bloom) => [
  box([0.9, 0.16, 0.2], 0xb8704e, { at: [x, y - 0.04, 0.1] }),
  creeper(
    [
      [x - 0.26, y + 0.1],
      [x + 0.26, y + 0.1],
    ],
    0.14,
    LEAF.deep,
    bloom,
    0.19,
  ),
];

function frontPaint(style, { bays, bay, storeys, isNight }) {
  const { wall, trim, door, shop, doorBay = 0, blankBay } = style;
  const top = storeys * STOREY;
  return (x, y, z, pixel) => {
    const index = Math.floor(x / bay + bays / 2);
    const u = x - (index + 0.5 - bays / 2) * bay;
    const storey = Math.floor(y / STOREY);
    const v = y - storey * STOREY;
    let part = 0;
    if (storey === 0 && door && index === doorBay) part = doorAt(u, v, style, isNight);
    else if (storey === 0 && shop) part = shopAt(u, v, bay / 2, style, isNight);
    else if (storey < storeys && (storey > 0 || index !== blankBay))
      part = windowAt(
        u,
        v - (storey ? 0.65 : 0.9),
        pixel,
        style,
        isNight && hash(index + trim + bays, storey) < 0.68,
      );
    if (part) return part;
    if (y < 0.34) return region(darken(trim, 0.14), 10);
    if (storey === 1 && v < 0.12) return region(trim, 11);
    const color = colorAt(wall, x, y, pixel);
    return y > top - 0.05 || (storey === 0 && v > 2.62) ? shaded(color) : color;
  };
}

/**
 * A house of `bays` by `storeys`. `style` holds wall (a paint) and trim, and any of shutter, door, doorBay,
 * blankBay, shop, canopy, bloom, roof, isArched and hasBalconies.
 */
export function house({ bays = 2, storeys = 3, bay = 2, isNight, at, turn, scale, ...look }) {
  const style = { trim: CREAM, ...look };
  const { wall, trim, canopy, bloom, roof, hasBalconies } = style;
  const [width, height, depth] = [bays * bay, storeys * STOREY + 0.3, 6];
  const front = frontPaint(style, { bays, bay, storeys, isNight });
  const flank = frontPaint({ ...style, door: 0, shop: 0 }, { bays: 2, bay: 3, storeys, isNight });
  const paint = (x, y, z, pixel) =>
    z > depth / 2 - 0.002 ? front(x, y + height / 2, 0, pixel) : flank(z, y + height / 2, 0, pixel);
  const tiles = (x, y, z) =>
    Math.abs(z) > width / 2 && y < 1.7 - Math.abs(x) * 0.56
      ? colorAt(wall, x, y, 1)
      : fract(z * 3.5) < 0.3 || fract(y * 4) < 0.15
        ? darken(roof, 0.12)
        : roof;
  const centres = times(bays, (i) => (i + 0.5 - bays / 2) * bay);
  const parts = [
    box([width, height, depth], paint, { at: [0, height / 2, -depth / 2] }),
    box([width + 0.2, 0.2, depth + 0.5], (x, y) => (y < 0 && fract(x * 3) < 0.4 ? shaded(trim) : trim), {
      at: [0, height, -depth / 2],
    }),
    roof &&
      slab(
        [
          [-3.4, 0],
          [3.4, 0],
          [0, 1.9],
        ],
        width + 0.1,
        tiles,
        { at: [0, height + 0.1, -depth / 2], turn: 90 },
      ),
    roof &&
      slab(
        [
          [0, 0],
          [0.5, 0],
          [0.5, 1.5],
          [0.6, 1.5],
          [0.6, 1.7],
          [-0.1, 1.7],
          [-0.1, 1.5],
          [0, 1.5],
        ],
        0.5,
        colorAt(wall, 0, 0, 1),
        { at: [width * 0.2, height + 0.4, -1.3] },
      ),
    canopy && group(awning(width - 0.3, canopy), { at: [0, 2.85, 0.01] }),
    centres.map((x, i) =>
      hasBalconies && i % 2 === 0
        ? group(balcony(lighten(trim, 0.2)), { at: [x, STOREY + 0.55, 0] })
        : bloom && windowBox(x, STOREY + 0.55, bloom),
    ),
  ];
  return group(parts, { at, turn, scale });
}

/** Houses shoulder to shoulder from the origin toward +x. */
export function terrace(houses, { at, turn, scale, ...shared }) {
  let edge = 0;
  const row = houses.map((own, i) => {
    const plan = { bays: 2, bay: 2, ...shared, ...own };
    edge += plan.bays * plan.bay;
    return house({ ...plan, at: [edge - (plan.bays * plan.bay) / 2, 0, (i % 2) * -0.12] });
  });
  return group(row, { at, turn, scale });
}
