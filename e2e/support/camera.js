const { expect } = require("@playwright/test");
const catalog = require("../../assets/poses/catalog.json");
const { button, stored } = require("./app");

const LEANING = catalog.find(({ title }) => title === "Leaning wall portrait");

const cameraIsLive = (page) => expect(page.getByTestId("camera-live")).toBeAttached();

async function openCamera(page) {
  await page.goto("/");
  await cameraIsLive(page);
}

async function pickLeaningPose(page) {
  await button(page, "Pick a pose").click();
  for (const tag of ["subject", "situation", "bodyPosition"])
    await page.getByTestId(`picker-${tag}-${LEANING[tag]}`).click();
  await page.getByTestId(`picker-tile-${LEANING.id}`).click();
  await expect(page.getByTestId("active-pose")).toHaveText(LEANING.title);
  await cameraIsLive(page);
}

/** Waits until exactly this many shots are stored, and returns them, oldest first. */
async function shotsOnceThereAre(page, count) {
  await expect.poll(() => stored(page, "shots"), { timeout: 45_000 }).toHaveLength(count);
  return stored(page, "shots");
}

/** The bytes of a shot's original, from IndexedDB. */
async function originalOf(page, { fileUri }) {
  const dataUrl = await page.evaluate(async (path) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open("guided-pose-camera"));
    const reader = new FileReader();
    reader.readAsDataURL(await done(database.transaction("files").objectStore("files").get(path)));
    return new Promise((resolve) => (reader.onload = () => resolve(reader.result)));
  }, fileUri);
  return Buffer.from(dataUrl.split(",")[1], "base64");
}

/** Waits for the camera's frame to settle under the guide or the enlarged reference, and returns its box. */
async function wholeFrame(page) {
  const overlay = await page.getByTestId("frame-overlay").boundingBox();
  const near = Object.fromEntries(
    Object.entries(overlay).map(([key, value]) => [key, expect.closeTo(value, 0)]),
  );
  await expect.poll(() => page.getByTestId("camera-frame").boundingBox()).toEqual(near);
  return overlay;
}

module.exports = {
  LEANING,
  cameraIsLive,

  openCamera,
  originalOf,
  pickLeaningPose,
  shotsOnceThereAre,
  wholeFrame,
};
