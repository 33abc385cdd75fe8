// The figures' outline for the camera overlay: white on a dark edge, on a clear ground.
import sharp from "sharp";
import { BONES } from "../figure/bones.js";
import { boneAt, dab, eachBoundary, restGap, stepBehind } from "./edges.js";
import { rasterize } from "./raster.js";

const SIZE = { width: 540, height: 720 };
const OVERSAMPLE = 2;
const LINE = { white: 2.1, edge: 4.2 };
const SHORTEST_STROKE = 26;

// Limbs that touch are told apart by name, since depth alone would lose an arm that lies against the body.
const LIMB_OF = BONES.map(({ name }) => {
  const side = name.at(-1);
  if (/^(thigh|shin|foot|toes)/.test(name)) return `leg${side}`;
  if (/^(forearm|hand)|\d/.test(name)) return `forearm${side}`;
  if (name.startsWith("arm")) return `arm${side}`;
  return name === "head" ? "head" : "trunk";
});
const isLoose = (one, other) => one.startsWith("forearm") && other !== one && other !== one.slice(4);

function edgeTest(frame) {
  const { ids, meshOf, nearness, meshes } = frame;
  const meshAt = (pixel) => (ids[pixel] < 0 ? {} : meshes[meshOf[ids[pixel]]]);
  const ownerAt = (pixel) =>
    meshAt(pixel).actor ?? (meshAt(pixel).thing?.isProp ? meshAt(pixel).thing : undefined);
  const limbAt = (pixel) => LIMB_OF[boneAt(frame, pixel)] ?? "prop";
  return (near, far) => {
    if (ownerAt(near) !== ownerAt(far)) return true;
    if (!ownerAt(near)) return false;
    const [one, other] = [limbAt(near), limbAt(far)];
    const isHairline = one === "head" && other === "head" && !meshAt(near).isSkin !== !meshAt(far).isSkin;
    if (isHairline || isLoose(one, other) || isLoose(other, one)) return true;
    if (one !== "head" && restGap(frame, near, far) > 0.04) return true;
    return (
      stepBehind(nearness, near, far) >
      (one === other && !(one === "head" && meshAt(near).isSkin) ? 0.055 : 0.009)
    );
  };
}

/** Splits edges ({ near pixel: far pixel }) into strokes of pixels that touch. */
function strokesOf(edges, width) {
  const left = new Set(edges.keys());
  const around = [-2, -1, 0, 1, 2].flatMap((row) => [-2, -1, 0, 1, 2].map((column) => row * width + column));
  const strokes = [];
  for (const start of left) {
    const stroke = [start];
    left.delete(start);
    for (const pixel of stroke)
      for (const step of around) if (left.delete(pixel + step)) stroke.push(pixel + step);
    strokes.push(stroke);
  }
  return strokes;
}

export async function drawOutline({ meshes, camera }) {
  const drawn = meshes.filter(({ actor, thing }) => actor || thing);
  const frame = rasterize(drawn, camera, SIZE.width * OVERSAMPLE, SIZE.height * OVERSAMPLE);
  const { ids, width, height } = frame;
  const isEdge = edgeTest(frame);
  const edges = new Map();
  eachBoundary(
    frame,
    (one, other) => ids[one] !== ids[other],
    (near, far) => isEdge(near, far) && edges.set(near, far),
  );

  const pixels = new Uint8ClampedArray(width * height * 2);
  const mark = (channel) => (pixel, coverage) => {
    pixels[pixel * 2 + channel] = Math.max(pixels[pixel * 2 + channel], coverage * 255);
  };
  for (const near of strokesOf(edges, width)
    .filter(({ length }) => length >= SHORTEST_STROKE)
    .flat()) {
    dab(frame, near, edges.get(near), LINE.white, mark(0));
    dab(frame, near, edges.get(near), LINE.edge, mark(1));
  }
  const smooth = await sharp(pixels, { raw: { width, height, channels: 2 } })
    .resize(SIZE)
    .flop(Boolean(camera.isReflected))
    .toColourspace("srgb")
    .raw()
    .toBuffer();
  // Four levels keep the line smooth, and let a lossless file stay small.
  return sharp(
    smooth.map((value) => Math.round(value / 85) * 85),
    { raw: { ...SIZE, channels: 4 } },
  );
}
