import { darken, GLOW, lighten, region } from "../../draw/color.js";
import { ball, box, group, rod, slab } from "../../mesh/shapes.js";
import { framedArt } from "../pieces/artworks.js";
import { fract, hash } from "../pieces/chance.js";
import { chequer, dado } from "../pieces/finishes.js";
import { masonry, paving } from "../pieces/grounds.js";
import { along, bothSides } from "../pieces/joinery.js";
import { stripLight } from "../pieces/lamps.js";
import { wallClock } from "../pieces/ornaments.js";
import { CEILING, room } from "../pieces/room.js";
import { CHARCOAL, IVORY, SCHEMES } from "../pieces/schemes.js";
import { hangingSign, waitingSeats } from "../pieces/wayfinding.js";

const LOOKS = [SCHEMES.teal, SCHEMES.ochre, SCHEMES.slate, SCHEMES.clay];
const DOOR_PITCH = 3.3;
const TRAIN_GREY = 0xdde0e4;

/** A carriage's side, painted by x and y. */
function carriagePaint({ deep, accent }) {
  const outside = (u, v, halfWidth, halfHeight) =>
    Math.sqrt(
      Math.max(0, Math.abs(u) - halfWidth + 0.08) ** 2 + Math.max(0, Math.abs(v) - halfHeight + 0.08) ** 2,
    ) - 0.08;
  const saloon = (u, y) => {
    const strap = (fract(u / 0.26) - 0.5) * 0.26;
    const isStrap =
      Math.abs(Math.sqrt(strap * strap + (y - 1.76) ** 2) - 0.04) < 0.007 ||
      (y > 1.8 && Math.abs(strap) < 0.008);
    if (isStrap || Math.abs(y - 1.92) < 0.012) return 0xc0ac94;
    return y < 1.22 && Math.abs(strap) < 0.12 ? lighten(deep, 0.25) : 0xfaeed0;
  };
  return (x, y) => {
    const u = (fract((x - 1.15) / DOOR_PITCH + 0.5) - 0.5) * DOOR_PITCH;
    const out = Math.abs(u);
    const isDoor = out < 0.62 && y < 2.12;
    const pane = isDoor
      ? outside(out - 0.31, y - 1.45, 0.19, 0.48)
      : outside(out - DOOR_PITCH / 2, y - 1.52, 0.85, 0.48);
    if (pane < 0) return saloon(u, y) | GLOW;
    if (pane < 0.025 || (isDoor && out < 0.012)) return 0x646878;
    if (isDoor) return region(accent, 1);
    if (y > 2.25) return region(y < 2.33 ? deep : 0xc4c8d0, 2);
    if (y > 0.62 && y < 0.9) return deep;
    return y < 0.55 && fract(y * 11) < 0.2 ? darken(TRAIN_GREY, 0.12) : TRAIN_GREY;
  };
}

function train(scheme) {
  const profile = [
    [0, -0.1],
    [0, 2.3],
    [0.12, 2.52],
    [0.4, 2.68],
    [0.8, 2.74],
    [0.8, -0.1],
  ];
  const body = slab(profile, 8.2, 0, { at: [0, 0, 0.85], turn: 90 });
  return { ...body, rest: body.positions, paint: carriagePaint(scheme), casts: false };
}

function platformPaint(tiles, edge) {
  return (x, y, z, pixel) => {
    if (z > edge + 0.62) return tiles(x, y, z, pixel);
    if (z < edge + 0.2) return z < edge + 0.08 ? 0x585464 : IVORY;
    const isStud = (fract(x * 12) - 0.5) ** 2 + (fract(z * 12) - 0.5) ** 2 < 0.07;
    return region(isStud ? 0xdcac48 : 0xf2c85c, 1);
  };
}

const routeMap = (x, { deep, accent, fabric }) => [
  box([1.3, 0.95, 0.04], IVORY, { at: [x, 1.6, 0.02] }),
  [deep, accent, fabric].map((color, line) =>
    along(-0.52, 0.52, 5, (u, i) => [x + u, 1.3 + hash(i, line) * 0.6, 0.045]).map((stop, i, stops) => [
      i > 0 && rod(stops[i - 1], stop, 0.013, color, { sides: 5 }),
      ball(0.025, CHARCOAL, { at: stop, sides: 6 }),
    ]),
  ),
];

export default {
  situation: "city",
  keywords: ["subway", "metro", "underground", "platform", "commute"],
  lights: ["studio", "night"],
  tip: "Stay behind the safety line, chin lifted toward the strip lights.",
  isIndoors: true,
  build(take) {
    const scheme = LOOKS[take.variant];
    const { deep, accent, wood, inks } = scheme;
    const tile = [0.2, 0.1];
    const wall = dado(
      masonry(deep, tile),
      dado(masonry(0xf6f0e2, tile, 0xdcd4c8), masonry(lighten(deep, 0.3), tile), 2.85, accent),
      0.9,
      accent,
    );
    const tiles =
      take.variant < 2 ? paving(0xd8d2cc, [0.6, 0.6], { stagger: 0 }) : chequer(0xe4ded4, 0xcfc8c4, 0.6);
    const pillar = (x) => {
      const shaftMesh = box([0.42, CEILING, 0.42], wall, { at: [x, CEILING / 2, 1.9], casts: false });
      return { ...shaftMesh, rest: shaftMesh.positions };
    };
    return room(take, scheme, {
      wall,
      floor: platformPaint(tiles, -2.75),
      depth: 3.6,
      trim: darken(deep, 0.2),
      beams: darken(deep, 0.1),
      back: {
        decor: [
          train(scheme),
          [-2.55, 2.55].map(pillar),
          hangingSign([1.05, 2.45, 1.9], ["arrow"], darken(deep, 0.45), IVORY),
          group(wallClock(0, 0, 0.19, CHARCOAL), { at: [-1.1, 2.42, 1.8], casts: false }),
          rod([-1.1, 2.6, 1.82], [-1.1, CEILING, 1.82], 0.012, CHARCOAL, { casts: false }),
          along(-3, 3, 4, (x) => stripLight([x, 3.1, 1.4], 1.7)),
        ],
      },
      left: { decor: [routeMap(0, scheme), waitingSeats(0, 0.4, 3, accent)] },
      right: {
        decor: [
          bothSides((side) => framedArt(side + 2, [0.9, 1.25], inks, { at: [side * 0.6, 1.75, 0] })),
          waitingSeats(0, 0.4, 3, wood),
        ],
      },
    });
  },
};
