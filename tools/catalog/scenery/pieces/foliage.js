import { darken, mix } from "../../draw/color.js";
import { rod } from "../../mesh/shapes.js";
import { dice, times } from "./chance.js";
import { blade, cutouts, facingStage, leaf, scallop } from "./cutouts.js";

export const LEAF = {
  fresh: 0x7fb260,
  deep: 0x4f9468,
  olive: 0x98a868,
  lime: 0xaac45c,
  blossom: 0xf4b4c0,
  amber: 0xeaa244,
  rust: 0xd8743e,
  lilac: 0xb49ad8,
};
export const BARK = 0x86604e;

/** A leaf colour's shaded, plain and sunlit tones. */
export function leafTones(color) {
  const isGreen = ((color >> 8) & 255) > color >> 16;
  return [
    mix(color, isGreen ? 0x1c5460 : 0x8a3c58, 0.34),
    color,
    mix(color, isGreen ? 0xf4f0a0 : 0xfff4dc, 0.36),
  ];
}

/** Clumps of [x, y, z, radius], each dark below and bright on top, with loose leaves over the edges. */
export function leafMass(clumps, color, { roll, leafSize, leaves = 12, bloom }) {
  const layers = [[], [], []];
  const flowers = [];
  for (const [x, y, z, radius] of clumps)
    layers.forEach((layer, tone) => {
      const size = radius * [1, 0.86, 0.52][tone];
      const centre = [x + tone * radius * 0.08, y + tone * radius * 0.17, z + tone * 0.012];
      layer.push(
        scallop(centre, size, size * 0.74, {
          lobes: 12 - tone * 2,
          phase: roll(0, 6),
          steps: 4,
          depth: 0.16,
        }),
      );
      for (let i = 0; i < leaves / 3; i++) {
        const angle = tone ? roll(1.4, 4.9) : roll(0, 6.3);
        const [across, up] = [Math.sin(angle) * size * 0.92, Math.cos(angle) * size * 0.7];
        const spot = [centre[0] + across, centre[1] + up, centre[2] + 0.004];
        layer.push(leaf(spot, leafSize * roll(0.8, 1.3), angle + roll(-0.6, 0.6)));
        const head = [x + across * roll(0.4, 1), y - up * roll(0, 1), z + 0.04];
        if (bloom && i % 2 === 0)
          flowers.push(
            scallop(head, leafSize * 0.5, leafSize * 0.46, { lobes: 5, steps: 3, depth: 0.35, phase: angle }),
          );
      }
    });
  const seam = {};
  return [
    ...leafTones(color).map((tone, i) => cutouts(layers[i], tone, { seam })),
    bloom && cutouts(flowers, bloom, { seam }),
  ];
}

/** A forked broadleaf tree. `spread` is its crown's half width as a share of its height. */
export function tree(at, height, color = LEAF.fresh, { spread = 0.42, bark = BARK } = {}) {
  const roll = dice(at[0] * 3 + at[2]);
  const clumps = times(17, (i) => {
    const [angle, reach] = [i * 2.4, Math.sqrt((i + 0.5) / 17)];
    const y = 0.66 + Math.sin(angle) * reach * 0.25;
    return [
      Math.cos(angle) * reach * spread * (1.45 - y),
      y,
      i > 10 && y < 0.62 ? -0.06 - i * 0.004 : roll(0.03, 0.2),
      roll(0.12, 0.17),
    ];
  });
  const fork = [roll(-0.025, 0.025), 0.27, 0];
  const limbs = [-0.6, -0.15, 0.25, 0.62].flatMap((side) => {
    const elbow = [side * spread * 0.55, roll(0.39, 0.45), 0];
    return [
      rod(fork, elbow, 0.015, bark, { top: 0.01, sides: 6, seam: fork }),
      rod(elbow, [side * spread * 0.9, 0.64, 0], 0.01, bark, { top: 0.005, sides: 6, seam: fork }),
    ];
  });
  const trunk = rod([0, -0.01, 0], fork, 0.028, bark, { top: 0.019, seam: fork });
  return facingStage(
    [trunk, limbs, leafMass(clumps, color, { roll, leafSize: Math.min(0.05, 0.24 / height), leaves: 15 })],
    at,
    height,
  );
}

/** A mound of leaves, in flower when given a `bloom` colour. */
export function bush(at, height, color = LEAF.deep, bloom) {
  const roll = dice(at[0] * 5 + at[2]);
  const clumps = [
    [0.05, 0.62, -0.1, 0.5],
    [-0.5, 0.36, 0, 0.46],
    [0.55, 0.34, 0.06, 0.45],
    [-0.02, 0.22, 0.16, 0.46],
  ];
  return facingStage(leafMass(clumps, color, { roll, leafSize: 0.14, leaves: 18, bloom }), at, height);
}

/** Leaves that climb or trail along [x, y] points on a wall that faces +z. */
export function creeper(points, z, color, bloom, size = 0.36) {
  const roll = dice(points[0][0] + z);
  const clumps = points.flatMap(([x, y]) =>
    times(2, () => [
      x + roll(-size, size) * 0.7,
      y + roll(-size, size) * 0.7,
      z + roll(0.05, 0.25),
      size * roll(0.7, 1.1),
    ]),
  );
  return leafMass(clumps, color, { roll, leafSize: size * 0.34, leaves: 15, bloom });
}

export function cypress(at, height, color = LEAF.deep) {
  const roll = dice(at[0] + at[2]);
  const layers = times(3, (tone) =>
    times(16, (i) => {
      const y = (i / 16) * 0.78;
      const girth = 0.07 * Math.sin((y + 0.22) * 3.1);
      const x = tone ? girth * roll(tone - 1.6, tone * 0.45) : girth * (i % 2 ? 0.6 : -0.6);
      return leaf([x, y, tone * 0.003], 0.27 - tone * 0.08, x * 1.2, 0.17);
    }),
  );
  return facingStage(
    leafTones(color).map((tone, i) => cutouts(layers[i], tone, { seam: layers })),
    at,
    height,
  );
}

/** A fir in drooping, ragged tiers, lit on one side. */
export function pine(at, height, color = LEAF.deep) {
  const roll = dice(at[0] + at[2]);
  const half = (side) =>
    times(13, (tier) => {
      const [y, reach, z] = [
        0.1 + tier * 0.062 + roll(-0.01, 0.01),
        (0.21 - tier * 0.0148) * roll(0.85, 1.12),
        tier * 0.008,
      ];
      const hem = times(11, (i) => [
        side * reach * (1 - i / 10),
        y + (i % 2 ? 0.012 : -i * 0.002 - roll(0, 0.008)),
        z,
      ]);
      return [[0, y + 0.07, z], [0, y + 0.15, z], [side * reach * 0.45, y + 0.05, z], ...hem];
    });
  const [dark, plain] = leafTones(color);
  const trunk = rod([0, 0, -0.02], [0, 0.2, -0.02], 0.016, BARK, { sides: 5 });
  return facingStage(
    [trunk, cutouts(half(-1), dark, { seam: at }), cutouts(half(1), plain, { seam: at })],
    at,
    height,
  );
}

/** Fans of long grass at [x, y, z] places. */
export function tufts(places, height, color, blades = 9) {
  const roll = dice(height);
  const grow = ([x, y, z]) =>
    times(blades / 3, () => {
      const lean = roll(-0.6, 0.8);
      return blade(
        [x + lean * height * 0.16, y, z + roll(-0.05, 0.05)],
        height * roll(0.55, 1.1),
        lean,
        0.004 + height * 0.011,
      );
    });
  return leafTones(color).map((tone) => cutouts(places.flatMap(grow), tone, { ink: "none" }));
}

/** Flowers on leafy stems at [x, y, z] places. `spikes` draws lavender or lupins in place of open heads. */
export function flowers(places, height, colors, { spikes = false, stem = LEAF.deep } = {}) {
  const roll = dice(height + places.length);
  const [greens, eyes, heads] = [[[], [], []], [], colors.map(() => [])];
  places.forEach(([x, y, z], i) => {
    const [tall, lean, size] = [height * roll(0.6, 1.1), roll(-0.2, 0.2), height * roll(0.09, 0.12)];
    const top = [x + lean * tall, y + tall, z + 0.01];
    greens[i % 3].push(
      blade([x, y, z], tall, lean, 0.007),
      leaf([x, y, z], tall * 0.6, roll(0.2, 0.6), 0.12),
      leaf([x, y, z], tall * 0.55, -roll(0.2, 0.6), 0.12),
    );
    const petals = heads[i % colors.length];
    if (spikes) petals.push(leaf([top[0], top[1] - tall * 0.25, top[2]], tall * 0.45, lean, 0.13));
    else {
      petals.push(scallop(top, size, size * 0.85, { lobes: 5, steps: 3, depth: 0.4, phase: i }));
      eyes.push(
        scallop([top[0], top[1], z + 0.015], size * 0.28, size * 0.25, { lobes: 6, steps: 1, depth: 0 }),
      );
    }
  });
  return [
    ...leafTones(stem).map((tone, i) => cutouts(greens[i], tone, { ink: "none" })),
    cutouts(eyes, darken(0xffc850, 0.1), { ink: "none" }),
    ...heads.map((outlines, i) => cutouts(outlines, colors[i], { ink: "none" })),
  ];
}

/** Places on the ground, strewn over a patch. */
export function strew(count, [left, right], [far, near], y = 0) {
  const roll = dice(count + left + far);
  return times(count, () => [roll(left, right), y, roll(far, near)]);
}
