// The figures' outline for the camera overlay: white on a dark edge, on a clear ground.
import sharp from "sharp";
import { BONES } from "../figure/bones.js";
import { dab, eachBoundary, stepBehind } from "./ink.js";
import { rasterize } from "./raster.js";

const SIZE = { width: 540, height: 720 };
const OVERSAMPLE = 2;
const LINE = { white: 2.1, edge: 4.2 };

// Limbs that touch are told apart by name, since depth alone would lose an arm that lies against the body.
const LIMB_OF = BONES.map(({ name }) => {
  if (/^(head|nape)/.test(name)) return "head";
  if (/^(thigh|shin|foot|toes)/.test(name)) return `leg${name.at(-1)}`;
  return /^(forearm|hand)|\d/.test(name) ? `arm${name.at(-1)}` : "trunk";
});

export function drawOutline({ meshes, camera }) {
  const drawn = meshes.filter(({ actor, thing }) => actor || thing);
  const frame = rasterize(drawn, camera, SIZE.width * OVERSAMPLE, SIZE.height * OVERSAMPLE);
  const { ids, meshOf, firstIds, nearness, width, height } = frame;
  const meshAt = (pixel) => (ids[pixel] < 0 ? {} : drawn[meshOf[ids[pixel]]]);
  const ownerAt = (pixel) => meshAt(pixel).actor ?? (meshAt(pixel).thing?.holder && meshAt(pixel).thing);
  const limbAt = (pixel) => {
    const { bones, indices } = meshAt(pixel);
    return bones && LIMB_OF[bones[indices[(ids[pixel] - firstIds[meshOf[ids[pixel]]]) * 3]]];
  };
  const isEdge = (near, far) => {
    if (ownerAt(near) !== ownerAt(far)) return true;
    if (!ownerAt(near)) return false;
    const [one, other] = [limbAt(near), limbAt(far)];
    const isBareFace =
      one === "head" && other === "head" && Boolean(meshAt(near).isSkin) !== Boolean(meshAt(far).isSkin);
    return isBareFace || stepBehind(nearness, near, far) > (one === other ? 0.055 : 0.012);
  };
  const pixels = new Uint8ClampedArray(width * height * 2);
  const mark = (channel) => (pixel, coverage) => {
    pixels[pixel * 2 + channel] = Math.max(pixels[pixel * 2 + channel], coverage * 255);
  };
  eachBoundary(
    frame,
    (one, other) => ids[one] !== ids[other],
    (near, far) => {
      if (!isEdge(near, far)) return;
      dab(frame, near, far, LINE.white, mark(0));
      dab(frame, near, far, LINE.edge, mark(1));
    },
  );
  return sharp(pixels, { raw: { width, height, channels: 2 } })
    .resize(SIZE)
    .flop(Boolean(camera.isReflected));
}
