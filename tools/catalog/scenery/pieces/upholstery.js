import { darken, mix } from "../../draw/color.js";
import { ball, box, group, rod, sheet } from "../../mesh/shapes.js";
import { times } from "./chance.js";
import {
  along,
  assemble,
  backrest,
  block,
  bothSides,
  bulk,
  corners,
  feltAs,
  forward,
  upward,
} from "./joinery.js";

/** A padded seat with arms, as wide as `length`. */
export function settee(length, seats, cloth, wood) {
  const inner = length - 0.32;
  const each = inner / seats;
  const rest = backrest([inner, 0.44, 0.18], [0.42, -0.1], 12);
  const pads = (make) => times(seats, (i) => make((i + 0.5) * each - inner / 2));
  const armX = length / 2 - 0.08;
  return assemble(
    [
      feltAs(bulk([inner, 0.3, 0.8], [0, 0.29, 0]), [
        box([inner + 0.02, 0.16, 0.8], darken(cloth, 0.08), { at: [0, 0.22, 0], round: 0.02 }),
        pads((x) => box([each, 0.15, 0.6], cloth, { at: [x, 0.365, 0.102], round: 0.045 })),
      ]),
      feltAs(
        rest.body,
        pads((x) =>
          box([each, 0.44, 0.18], cloth, { at: rest.point(0.22, 0.09, x), turn: rest.turn, round: 0.06 }),
        ),
      ),
      block([length - 0.06, 0.6, 0.12], darken(cloth, 0.08), { at: [0, 0.44, -0.37], round: 0.04 }),
      bothSides((side) => block([0.16, 0.48, 0.83], cloth, { at: [side * armX, 0.38, -0.005], round: 0.05 })),
      corners((x, z) =>
        rod([x * armX, 0, z * 0.35], [x * (armX - 0.03), 0.15, z * 0.32], 0.014, wood, { top: 0.026 }),
      ),
    ],
    {
      seat: upward([0, 0.44, 0.17], [Math.max(0.08, inner / 2 - 0.2), 0.17]),
      back: rest.back,
      backTop: { ...rest.backTop, half: [inner / 2 - 0.06, 0.03] },
      armLeft: upward([armX, 0.62, 0.08], [0.03, 0.26]),
      armRight: upward([-armX, 0.62, 0.08], [0.03, 0.26]),
      front: forward([0, 0.28, 0.4], [inner / 2 - 0.06, 0.12]),
    },
  );
}

/** A plump square pillow, standing in the xy plane. */
export function pillow([width, height, depth], paint, options) {
  const { normals, ...mesh } = ball(1, paint, { sides: 32, turn: [90, 0, 0] });
  const positions = mesh.positions.slice();
  for (let i = 0; i < positions.length; i += 3) {
    const [x, y, z] = positions.subarray(i, i + 3);
    const toSquare = (Math.hypot(x, y) / (Math.max(Math.abs(x), Math.abs(y)) || 1)) ** 0.94;
    positions.set([(x * toSquare * width) / 2, (y * toSquare * height) / 2, (z * depth) / 2], i);
  }
  return group({ ...mesh, normals, positions, rest: positions }, options)[0];
}

/** Bands of a second colour across x. */
export const striped =
  (ground, stripe, period, share = 0.5) =>
  (x) =>
    x / period - Math.floor(x / period) < share ? stripe : ground;

/** Gingham over x and z. */
export function checked(ground, check, period) {
  const tones = [ground, mix(ground, check, 0.5), check];
  return (x, y, z) => tones[(Math.floor(x / period) & 1) + (Math.floor(z / period) & 1)];
}

/** A flat-woven rug's border and diamonds. */
export function kilim([width, depth], ground, figure, border) {
  const pale = mix(ground, figure, 0.4);
  return (x, y, z) => {
    const inset = Math.min(width / 2 - Math.abs(x), depth / 2 - Math.abs(z));
    if (inset < 0.05 || (inset > 0.17 && inset < 0.19)) return border;
    if (inset < 0.19) return Math.abs((((x + z + 40) * 7) % 1) - 0.5) * 0.2 > inset - 0.06 ? figure : ground;
    const diamond = Math.abs(((x / 0.5 + 40) % 1) - 0.5) + Math.abs(((z / 0.66 + 40) % 1) - 0.5);
    if (diamond < 0.09) return figure;
    return Math.abs(diamond - 0.5) < 0.025 || diamond > 0.9 ? pale : ground;
  };
}

/** Cloth on the ground, too thin to collide with. */
export function groundCloth([width, depth], paint, fringe) {
  const tassel = (side) =>
    along(-depth / 2 + 0.02, depth / 2 - 0.02, Math.round(depth / 0.05), (z) =>
      sheet([0.06, 0.016], fringe, { at: [side * (width / 2 + 0.03), 0.005, z], ink: "none" }),
    );
  return {
    meshes: [
      box([width, 0.006, depth], paint, { at: [0, 0.004, 0], casts: false }),
      ...(fringe ? bothSides(tassel).flat() : []),
    ],
    solids: [],
    spots: { top: upward([0, 0.007, 0], [width / 2 - 0.05, depth / 2 - 0.05]) },
  };
}
