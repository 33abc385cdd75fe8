// Finding and marking the edges in a frame, for the ink and the outline.

/** How far, in metres, pixel `far` lies behind the continuation of the surface at its neighbour `near`. */
export function stepBehind(nearness, near, far) {
  const drop = nearness[near] - nearness[far];
  const slopeBefore = nearness[2 * near - far] - nearness[near];
  const slopeAfter = nearness[far] - nearness[2 * far - near];
  const unexplained = drop - Math.max(0, slopeBefore, Math.min(slopeAfter, drop * 0.5));
  return unexplained / (nearness[near] * (nearness[far] + 1e-6));
}

/** Calls visit(near, far) for each two neighbouring pixels for which differs(one, other) holds. */
export function eachBoundary({ width, height, nearness }, differs, visit) {
  for (let row = 1; row < height - 2; row++)
    for (let i = row * width + 1, end = i + width - 3; i < end; i++)
      for (let other = i + 1, k = 0; k < 2; k++, other = i + width)
        if (differs(i, other)) {
          if (nearness[i] >= nearness[other]) visit(i, other);
          else visit(other, i);
        }
}

/** Calls mark(pixel, coverage) over a round dab centred between two pixels. */
export function dab({ width, height }, one, other, radius, mark) {
  const x = ((one % width) + (other % width)) / 2;
  const y = (Math.floor(one / width) + Math.floor(other / width)) / 2;
  const reach = radius + 0.5;
  for (let row = Math.max(0, Math.ceil(y - reach)); row <= y + reach && row < height; row++)
    for (let column = Math.max(0, Math.ceil(x - reach)); column <= x + reach && column < width; column++) {
      const coverage = reach - Math.sqrt((column - x) ** 2 + (row - y) ** 2);
      if (coverage > 0) mark(row * width + column, coverage > 1 ? 1 : coverage);
    }
}

/**
 * How far apart, at rest, two pixels of one skin or garment lie if different bones move them.
 * Where they meet in the picture, one limb is lying on another, however small the step in depth.
 */
export function restGap({ ids, meshOf, meshes, firstIds }, near, far) {
  const mesh = meshOf[ids[near]];
  const { indices, bones, rest, isSkin, garment } = meshes[mesh];
  if (!bones || !(isSkin || garment) || meshOf[ids[far]] !== mesh) return 0;
  const one = ids[near] - firstIds[mesh];
  const other = ids[far] - firstIds[mesh];
  if (bones[indices[one * 3]] === bones[indices[other * 3]]) return 0;
  let least = Infinity;
  for (let k = 0; k < 9; k++) {
    const a = indices[one * 3 + (k % 3)] * 3;
    const b = indices[other * 3 + ((k / 3) | 0)] * 3;
    const squared =
      (rest[a] - rest[b]) ** 2 + (rest[a + 1] - rest[b + 1]) ** 2 + (rest[a + 2] - rest[b + 2]) ** 2;
    least = Math.min(least, squared);
  }
  return Math.sqrt(least);
}

/** The bone that moves a pixel, if it shows a figure. */
export function boneAt({ ids, meshOf, meshes, firstIds }, pixel) {
  const mesh = meshOf[ids[pixel]];
  const { bones, indices } = meshes[mesh];
  return bones?.[indices[(ids[pixel] - firstIds[mesh]) * 3]];
}
