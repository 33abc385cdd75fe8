import { mix, region } from "../../draw/color.js";
import { ball, group, tube } from "../../mesh/shapes.js";
import { dice, times } from "./chance.js";
import { cutouts, facingStage } from "./cutouts.js";
import { LEAF, leafTones } from "./foliage.js";

/** An arching frond's rib and leaflets. It leaves the origin `angle` radians from upright. */
export function frond(angle, length, z, { droop = 1.1, pairs = 17 } = {}) {
  const outlines = [];
  let [x, y] = [0, 0];
  for (let i = 0; i < pairs; i++) {
    const along = i / pairs;
    const heading = angle + Math.sign(angle) * droop * along * along;
    const [dx, dy] = [(Math.sin(heading) * length) / pairs, (Math.cos(heading) * length) / pairs];
    const rib = length * 0.006;
    outlines.push([
      [x - rib, y - rib, z],
      [x + rib, y + rib, z],
      [x + dx + rib, y + dy + rib, z],
      [x + dx - rib, y + dy - rib, z],
    ]);
    const reach = length * 0.24 * Math.sin(0.3 + along * 2.35);
    for (const side of i > 1 ? [-1, 1] : []) {
      const out = heading + side * (1 - along * 0.65);
      const [tipX, tipY] = [Math.sin(out) * reach, (Math.cos(out) - 0.25) * reach];
      outlines.push([
        [x, y, z],
        [x + tipX * 0.5, y + tipY * 0.5, z],
        [x + dx * 0.6 + tipX, y + dy * 0.6 + tipY, z],
        [x + dx + tipX * 0.45, y + dy + tipY * 0.45, z],
        [x + dx, y + dy, z],
      ]);
    }
    x += dx;
    y += dy;
  }
  return outlines;
}

/** A coconut palm whose crown stands `lean` metres to the right of its foot. */
export function palm(at, height, lean = 0, color = LEAF.deep) {
  const roll = dice(at[0] + at[2]);
  const length = 1.1 + height * 0.2;
  const rings = (x, y) => region(Math.floor(y * 4.5) % 2 ? 0xb89470 : 0xa8825f, Math.floor(y * 4.5));
  const spine = [
    [0, -0.1, 0],
    [lean * 0.48, height * 0.33, 0],
    [lean * 0.82, height * 0.68, 0],
    [lean, height, 0],
  ];
  const angles = [
    [-2.3, -1.3, -0.25, 0.75, 1.6, 2.35],
    [-1.75, -0.8, 0.25, 1.15],
    [-1.15, 0.6, 1.8],
  ];
  const crown = leafTones(color).map((tone, layer) =>
    cutouts(
      angles[layer].flatMap((angle) =>
        frond(angle + roll(-0.12, 0.12), length * roll(0.85, 1.05), layer * 0.15 - 0.15, {
          droop: 1.5 - Math.abs(angle) * 0.42,
        }),
      ),
      mix(tone, color, 0.2),
      { ink: "none" },
    ),
  );
  const nuts = times(3, (i) =>
    ball(0.1, 0x8a6a40, { at: [i * 0.13 - 0.13, -0.1 - (i % 2) * 0.08, 0.14], sides: 8 }),
  );
  return facingStage(
    [tube(spine, 0.06 + height * 0.009, rings), group([crown, nuts], { at: [lean, height, 0] })],
    at,
  );
}

/** Fronds that spring from the ground, as a fern or a young palm. */
export function fern(at, height, color = LEAF.deep) {
  const angles = [
    [-0.75, -0.1, 0.55],
    [-0.4, 0.2, 0.95],
    [-1.05, 0.4],
  ];
  return facingStage(
    leafTones(color).map((tone, layer) =>
      cutouts(
        angles[layer].flatMap((angle) => frond(angle, 1.15 - layer * 0.15, layer * 0.06, { pairs: 14 })),
        tone,
        { ink: "none" },
      ),
    ),
    at,
    height,
  );
}
