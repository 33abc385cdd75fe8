import sharp from "sharp";
import { vertexNormals } from "../mesh/mesh.js";
import { smoothstep } from "./color.js";
import { ink } from "./ink.js";
import { rasterize } from "./raster.js";
import { shade } from "./shade.js";
import { castShadows, contactShade } from "./shadows.js";

// Plans are drawn side by side in separate processes, so the encoder must not take every core.
sharp.concurrency(1);

export const QUALITY = {
  draft: { width: 480, height: 640, oversample: 1.5, shadowSize: 900 },
  final: { width: 1080, height: 1440, oversample: 2, shadowSize: 2048 },
};

/** Blurs all that lies beyond a depth, as a lens focused close would. */
async function soften(pixels, { width, height, nearness }, depth) {
  const raw = { width, height, channels: 3 };
  const blurred = await sharp(pixels, { raw })
    .blur(height / 420)
    .raw()
    .toBuffer();
  for (let i = 0; i < pixels.length; i++)
    pixels[i] += (blurred[i] - pixels[i]) * smoothstep(depth, depth + 0.15, 1 / nearness[(i / 3) | 0]);
}

/**
 * Draws { meshes, camera, light, subject: { centre, radius } }.
 * Returns a sharp image, and the frame that says which mesh each pixel shows.
 */
export async function drawPicture({ meshes, camera, light, subject }, quality) {
  const { width, height, oversample, shadowSize } = quality;
  const ready = meshes.map((mesh) => ({ ink: "set", ...mesh, normals: mesh.normals ?? vertexNormals(mesh) }));
  const frame = rasterize(ready, camera, width * oversample, height * oversample);
  const subjectDepth = subject.centre.clone().sub(camera.eye).dot(camera.forward);
  const shaded = shade(frame, {
    camera,
    light,
    subjectDepth,
    sunlight: castShadows(ready, subject, light.toSun, shadowSize),
    contact: contactShade(ready, subject.centre),
  });
  const toLight = light.toSun.clone().projectOnPlane(camera.forward).normalize();
  const pixels = ink(frame, shaded, { subjectDepth, toLight });
  if (camera.softBeyond) await soften(pixels, frame, camera.softBeyond);
  const resized = await sharp(pixels, { raw: { width: frame.width, height: frame.height, channels: 3 } })
    .resize(width, height)
    .flop(Boolean(camera.isReflected))
    .raw()
    .toBuffer();
  return { image: sharp(resized, { raw: { width, height, channels: 3 } }), frame };
}
