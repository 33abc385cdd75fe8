const { writeFileSync } = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");
const { chromiumOptions } = require("./chromium");

const SCENE = { width: 720, height: 960 };

// A black F on white, as [left, top, right, bottom] in fractions of the frame.
const STROKES = [
  [0.35, 0.3, 0.45, 0.6],
  [0.35, 0.3, 0.65, 0.36],
  [0.35, 0.42, 0.58, 0.48],
];
const STEM = { x: 0.4, y: 0.54 };

/** Launch options for a camera that sees lettering on a white wall: the worst case for text over it. */
function letteringCamera() {
  const { width, height } = SCENE;
  const frame = Buffer.alloc(width * height * 1.5, 128).fill(235, 0, width * height);
  for (const [left, top, right, bottom] of STROKES)
    for (let row = Math.round(top * height); row < bottom * height; row += 1)
      frame.fill(16, Math.round((row + left) * width), Math.round((row + right) * width));

  const file = path.join(tmpdir(), "guided-pose-camera-lettering.y4m");
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(file, Buffer.concat([Buffer.from(header), frame]));
  return chromiumOptions([`--use-file-for-fake-video-capture=${file}`]);
}

/** Reads the F in an encoded picture of the whole frame: "forwards", "backwards" or "missing". */
async function readLettering(page, bytes) {
  const [left, right] = await page.evaluate(
    async ({ base64, stem }) => {
      const bitmap = await createImageBitmap(
        new Blob([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))]),
      );
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext("2d");
      context.drawImage(bitmap, 0, 0);
      return [stem.x, 1 - stem.x].map(
        (x) => context.getImageData(x * bitmap.width, stem.y * bitmap.height, 1, 1).data[0] < 128,
      );
    },
    { base64: bytes.toString("base64"), stem: STEM },
  );
  if (left === right) return "missing";
  return left ? "forwards" : "backwards";
}

module.exports = { SCENE, letteringCamera, readLettering };
