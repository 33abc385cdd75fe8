// Inks the picture: a firm line around people, tapering where a fold fades, and a lighter one on the place.
import { smoothstep } from "./color.js";

// Widths are in pixels of a picture 1440 high; `depth` is how dark the line is beside the colour it bounds.
const PENS = {
  figure: { contour: 3.1, detail: 1.5, strength: 1, depth: 0.26, step: 0.006, creases: false },
  thing: { contour: 2.3, detail: 1.4, strength: 0.9, depth: 0.34, step: 0.008, creases: true },
  set: { contour: 1.6, detail: 1.2, strength: 0.5, depth: 0.5, step: 0.03, creases: true },
  none: null,
};
const INK = [22, 8, 16];
const CREASE = 0.72 * 127 * 127;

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
 * How far apart, at rest, two triangles of one skin or garment lie if different bones move them.
 * Where they meet in the picture, one limb is lying on another, however small the step in depth.
 */
function restGap({ indices, bones, rest }, one, other) {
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

export function ink(frame, { pixels, regions, facing, softness }, subjectDepth) {
  const { height, focal, ids, nearness, meshOf, meshes, firstIds } = frame;
  const pens = meshes.map((mesh) => PENS[mesh.ink]);
  const seams = meshes.map((mesh) => mesh.seam ?? mesh);
  const hasLimbs = meshes.map(({ bones, isSkin, garment }) => Boolean(bones && (isSkin || garment)));
  const frameHeight = (subjectDepth * height) / focal;
  // Close portraits take a bolder line, and small figures a finer one.
  const pixelsPerUnit = (height / 1440) * Math.min(1.45, Math.max(0.72, (2.2 / frameHeight) ** 0.36));
  const cover = new Uint8Array(ids.length);
  const source = new Int32Array(ids.length);

  const stroke = (near, far) => {
    const mesh = meshOf[ids[near]];
    const pen = pens[mesh];
    if (!pen) return;
    const depth = 1 / nearness[near];
    const step = ids[far] < 0 ? 9 : stepBehind(nearness, near, far);
    const isSameSurface = ids[far] >= 0 && seams[mesh] === seams[meshOf[ids[far]]];
    const least = pen.step * (1 + softness[near] / 200) + (depth / focal) * 2;
    let width = 0;
    if (!isSameSurface) width = pen.detail + (pen.contour - pen.detail) * smoothstep(-0.01, 0.04, step);
    else if (step > least) width = pen.contour * Math.sqrt(smoothstep(least, least + 0.045, step));
    else if (regions[near] !== regions[far]) width = pen.detail;
    else if (pen.creases) {
      let agreement = 0;
      for (let k = 0; k < 3; k++) agreement += facing[near * 3 + k] * facing[far * 3 + k];
      if (agreement < CREASE) width = pen.detail;
    }
    if (hasLimbs[mesh] && meshOf[ids[far]] === mesh && softness[near] === 0) {
      const gap = restGap(meshes[mesh], ids[near] - firstIds[mesh], ids[far] - firstIds[mesh]);
      width = Math.max(width, pen.contour * 0.75 * smoothstep(0.012, 0.06, gap));
    }
    if (width === 0) return;
    const fade = pen === PENS.set ? 16 / (16 + Math.max(0, depth - subjectDepth)) : 1;
    const strength = 255 * pen.strength * fade * Math.min(1, width * pixelsPerUnit);
    const nearestUnder = 1 / Math.max(0.01, depth * 0.97 - 0.03);
    dab(frame, near, far, (width * pixelsPerUnit) / 2, (pixel, coverage) => {
      if (coverage * strength <= cover[pixel] || nearness[pixel] > nearestUnder) return;
      cover[pixel] = coverage * strength;
      source[pixel] = near;
    });
  };
  eachBoundary(frame, (one, other) => ids[one] !== ids[other] || regions[one] !== regions[other], stroke);

  const inked = pixels.slice();
  for (let i = 0; i < cover.length; i++) {
    if (cover[i] === 0) continue;
    const { depth } = pens[meshOf[ids[source[i]]]];
    for (let k = 0; k < 3; k++)
      inked[i * 3 + k] += ((pixels[source[i] * 3 + k] * depth + INK[k] - pixels[i * 3 + k]) * cover[i]) / 255;
  }
  return inked;
}
