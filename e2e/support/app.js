const { expect } = require("./test");

const button = (page, name) => page.getByRole("button", { name, exact: true });
const shotTiles = (page) => page.getByTestId(/^shot-tile-/);

/** The rows that a restart would read from a storage key. */
const stored = (page, key) =>
  page.evaluate((name) => JSON.parse(localStorage.getItem(name))?.data ?? [], key);

/** Taps the shutter, and resolves to the shot once it is stored. */
async function takeShot(page) {
  const { length } = await stored(page, "shots");
  await page.getByTestId("tab-camera").click();
  await page.getByTestId("shutter").click();
  await expect.poll(() => stored(page, "shots")).toHaveLength(length + 1);
  return (await stored(page, "shots")).at(-1);
}

async function openShot(page, { id }) {
  await page.getByTestId("tab-shots").click();
  await page.getByTestId(`shot-tile-${id}`).click();
}

module.exports = { button, openShot, shotTiles, stored, takeShot };
