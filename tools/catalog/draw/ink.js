// Inks the picture: a firm line around people, tapering where a fold fades, and a lighter one on the place.
import { BONES } from "../figure/bones.js";
import { smoothstep } from "./color.js";
import { boneAt, dab, eachBoundary, restGap, stepBehind } from "./edges.js";

// Widths are in pixels of a picture 1440 high; `depth` is how dark the line is beside the colour it bounds.
const PENS = {
  figure: { contour: 3.1, detail: 1.5, strength: 1, depth: 0.29, step: 0.006, creases: false },
  thing: { contour: 2.3, detail: 1.4, strength: 0.9, depth: 0.38, step: 0.008, creases: true },
  set: { contour: 1.6, detail: 1.2, strength: 0.5, depth: 0.6, step: 0.03, creases: true },
  none: null,
};
const INK = [26, 10, 16];
// A body's line would clot between fingers.
const FINENESS = BONES.map(({ name }) => (/\d/.test(name) ? 0.62 : name.startsWith("hand") ? 0.8 : 1));

/** How sharply a surface bends, from 0 to 1. It looks a pixel beyond each side, to span a rounded corner. */
function crease(facing, one, other) {
  let agreement = 0;
  for (let k = 0; k < 3; k++)
    agreement += facing[(2 * one - other) * 3 + k] * facing[(2 * other - one) * 3 + k];
  return smoothstep(0.85, 0.45, agreement / 127 ** 2);
}

/** `toLight` is the light's direction within the plane of the picture. */
export function ink(frame, { pixels, regions, facing, softness }, { subjectDepth, toLight }) {
  const { height, focal, ids, nearness, meshOf, meshes } = frame;
  const pens = meshes.map((mesh) => PENS[mesh.ink]);
  const seams = meshes.map((mesh) => mesh.seam ?? mesh);
  const frameHeight = (subjectDepth * height) / focal;
  // Close portraits take a bolder line, and small figures a finer one.
  const pixelsPerUnit = (height / 1440) * Math.min(1.45, Math.max(0.72, (2.2 / frameHeight) ** 0.36));
  const cover = new Uint8Array(ids.length);
  const source = new Int32Array(ids.length);
  const brightness = (pixel) => pixels[pixel * 3] + pixels[pixel * 3 + 1] + pixels[pixel * 3 + 2];

  /** Where two surfaces meet, which is nearer flickers, and a line that followed it would be dotted. */
  const firmerOf = (one, other) => {
    const lead = pens[meshOf[ids[one]]].strength - (pens[meshOf[ids[other]]]?.strength ?? 0);
    return (lead || brightness(other) - brightness(one)) >= 0 ? one : other;
  };

  /** A brush presses harder on the side that turns from the light. */
  const pressure = (pixel) => {
    const lit =
      (facing[pixel * 3] * toLight.x +
        facing[pixel * 3 + 1] * toLight.y +
        facing[pixel * 3 + 2] * toLight.z) /
      127;
    return (1 - 0.36 * lit) * (FINENESS[boneAt(frame, pixel)] ?? 1);
  };

  const stroke = (near, far) => {
    const mesh = meshOf[ids[near]];
    if (!pens[mesh]) return;
    const depth = 1 / nearness[near];
    const step = ids[far] < 0 ? 9 : stepBehind(nearness, near, far);
    const least = pens[mesh].step * (1 + softness[near] / 200) + (depth / focal) * 2;
    const owner = step > least ? near : firmerOf(near, far);
    const pen = pens[meshOf[ids[owner]]];
    let width = 0;
    if (ids[far] < 0 || seams[mesh] !== seams[meshOf[ids[far]]])
      width = pen.detail + (pen.contour - pen.detail) * smoothstep(-0.01, 0.04, step);
    else {
      if (regions[near] !== regions[far]) width = pen.detail;
      else if (pen.creases) width = pen.detail * crease(facing, near, far);
      if (step > least)
        width = Math.max(width, pen.contour * Math.sqrt(smoothstep(least, least + 0.045, step)));
    }
    if (pen === PENS.figure && softness[near] === 0)
      width = Math.max(width, pen.contour * 0.75 * smoothstep(0.012, 0.06, restGap(frame, near, far)));
    if (width === 0) return;
    if (pen === PENS.figure) width *= pressure(owner);
    const fade = pen === PENS.set ? 16 / (16 + Math.max(0, depth - subjectDepth)) : 1;
    const strength = 255 * pen.strength * fade * Math.min(1, width * pixelsPerUnit);
    const nearestUnder = 1 / Math.max(0.01, depth * 0.97 - 0.03);
    dab(frame, near, far, (width * pixelsPerUnit) / 2, (pixel, coverage) => {
      if (coverage * strength <= cover[pixel] || nearness[pixel] > nearestUnder) return;
      cover[pixel] = coverage * strength;
      source[pixel] = owner;
    });
  };
  eachBoundary(frame, (one, other) => ids[one] !== ids[other] || regions[one] !== regions[other], stroke);

  const inked = pixels.slice();
  for (let i = 0; i < cover.length; i++) {
    if (cover[i] === 0) continue;
    const { depth } = pens[meshOf[ids[source[i]]]];
    for (let k = 0; k < 3; k++) {
      // Squaring keeps the hue, where scaling alone would leave a grey line round pale skin.
      const line = (pixels[source[i] * 3 + k] ** 2 / 255) * depth + INK[k];
      inked[i * 3 + k] += ((line - pixels[i * 3 + k]) * cover[i]) / 255;
    }
  }
  return inked;
}
