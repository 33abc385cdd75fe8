const { openShot, stored } = require("./support/app");
const { restingBox } = require("./support/gallery");
const { test, expect } = require("./support/test");

// The sensor's picture has a colour in each quarter. In reading order: red, green, blue, white.
const COLORS = { R: "#f00", G: "#0f0", B: "#00f", W: "#fff" };
const SENSOR = { width: 800, height: 600 };
// The same quarters once EXIF orientations 1 to 8 have been applied.
const UPRIGHT = ["RGBW", "GRWB", "WBGR", "BWRG", "RBGW", "BRWG", "WGBR", "GWRB"];

function sensorJpeg(page) {
  return page.evaluate(
    ([{ width, height }, colors]) => {
      const canvas = Object.assign(document.createElement("canvas"), { width, height });
      const pen = canvas.getContext("2d");
      colors.forEach((color, index) => {
        pen.fillStyle = color;
        pen.fillRect(((index % 2) * width) / 2, (index >> 1) * (height / 2), width / 2, height / 2);
      });
      return canvas.toDataURL("image/jpeg").split(",")[1];
    },
    [SENSOR, Object.values(COLORS)],
  );
}

/** Adds an EXIF segment that holds the orientation tag alone. */
function withOrientation(jpeg, orientation) {
  const exif = `ffe10022 457869660000 4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`;
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(exif.replaceAll(" ", ""), "hex"), jpeg.subarray(2)]);
}

function storeOriginal(page, path, jpeg) {
  return page.evaluate(
    async ([key, bytes]) => {
      const opening = indexedDB.open("guided-pose-camera");
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const writing = opening.result.transaction("files", "readwrite");
      writing.objectStore("files").put(new Blob([Uint8Array.from(bytes)], { type: "image/jpeg" }), key);
      await new Promise((resolve) => (writing.oncomplete = resolve));
    },
    [path, [...jpeg]],
  );
}

/** The colours of an element's quarters, as they are on screen. */
async function quartersOf(locator) {
  const pixels = await locator.page().evaluate(
    async (png) => {
      const bitmap = await createImageBitmap(new Blob([Uint8Array.from(png)]));
      const pen = new OffscreenCanvas(4, 4).getContext("2d");
      pen.drawImage(bitmap, 0, 0, 4, 4);
      return [0, 1, 2, 3].map((index) => [...pen.getImageData(1 + (index % 2), 1 + (index >> 1), 1, 1).data]);
    },
    [...(await locator.screenshot())],
  );
  const hexOf = ([r, g, b]) => `#${[r, g, b].map((level) => (level > 127 ? "f" : "0")).join("")}`;
  return pixels.map((pixel) => Object.keys(COLORS).find((name) => COLORS[name] === hexOf(pixel))).join("");
}

// A browser's camera writes no EXIF, so these originals come in through recovery.
test("each EXIF orientation is upright in its tile and in Shot Detail, and stored at that size", async ({
  page,
}) => {
  await page.goto("/");
  await page.getByTestId("tab-shots").click();
  await expect(page.getByText("No shots yet")).toBeVisible();
  const jpeg = Buffer.from(await sensorJpeg(page), "base64");
  for (let orientation = 1; orientation <= UPRIGHT.length; orientation += 1)
    await storeOriginal(page, `shots/shot_${orientation}_exif.jpg`, withOrientation(jpeg, orientation));

  await page.reload();
  await expect.poll(() => stored(page, "shots")).toHaveLength(UPRIGHT.length);
  await page.getByTestId("tab-shots").click();
  await expect(page.getByTestId("toast")).not.toBeInViewport();

  for (const [index, shot] of (await stored(page, "shots")).entries()) {
    await test.step(`orientation ${index + 1}`, async () => {
      const size = index < 4 ? SENSOR : { width: SENSOR.height, height: SENSOR.width };
      expect(shot).toMatchObject(size);
      await expect.poll(() => quartersOf(page.getByTestId(`shot-tile-${shot.id}`))).toBe(UPRIGHT[index]);

      await openShot(page, shot);
      const picture = page.getByTestId("viewer-picture");
      const { width, height } = await restingBox(picture);
      expect(width / height).toBeCloseTo(size.width / size.height);
      await expect(picture.locator("img").last()).toHaveJSProperty("naturalWidth", size.width);
      expect(await quartersOf(picture)).toBe(UPRIGHT[index]);
      await page.getByTestId("viewer-close").click();
      await expect(picture).toBeHidden();
    });
  }
});
