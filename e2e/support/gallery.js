const { expect } = require("@playwright/test");
const catalog = require("../../assets/poses/catalog.json");

const TILE = "pose-tile-";

const centreOf = ({ x, y, width, height }) => [x + width / 2, y + height / 2];
const tileOf = (page, pose) => page.getByTestId(TILE + pose.id);

async function openPoses(page) {
  await page.goto("/");
  await page.getByTestId("tab-poses").tap();
  await expect(tileOf(page, catalog[0])).toBeVisible();
}

/** The mounted tiles in reading order, with what each one shows. */
const mountedTiles = (page) =>
  page.locator(`[data-testid^="${TILE}"]`).evaluateAll(
    (tiles, prefix) =>
      tiles
        .map((tile) => ({
          id: tile.dataset.testid.slice(prefix.length),
          picture: tile.querySelector("img").src,
          title: tile.textContent,
          hearted: tile.nextSibling.getAttribute("aria-pressed") === "true",
          ...tile.getBoundingClientRect().toJSON(),
        }))
        .sort((a, b) => a.y - b.y || a.x - b.x),
    TILE,
  );

async function columnCount(page) {
  return new Set((await mountedTiles(page)).map(({ x }) => Math.round(x))).size;
}

/** Scrolls the grid so that the pose at `index` is in its middle. */
async function scrollToPose(page, index) {
  const [tiles, columns] = [await mountedTiles(page), await columnCount(page)];
  const rowHeight = tiles[columns].y - tiles[0].y;
  const top = (Math.floor(index / columns) - 0.5) * rowHeight;
  await page.getByTestId("pose-grid").evaluate((grid, to) => void (grid.scrollTop = to), top);
  await expect(tileOf(page, catalog[index])).toBeInViewport({ ratio: 0.95 });
}

/** An element's box, once it has stopped moving. */
async function restingBox(locator) {
  let box;
  await expect(async () => {
    const before = await locator.boundingBox();
    await locator.page().waitForTimeout(200);
    box = await locator.boundingBox();
    expect(box).toEqual(before);
  }).toPass({ intervals: [0] });
  return box;
}

/** Long-presses a tile, and waits until the viewer has finished opening. */
async function viewTile(touch, tile) {
  await touch.down(centreOf(await restingBox(tile)));
  const picture = tile.page().getByTestId("viewer-picture");
  await picture.waitFor();
  await touch.up();
  return restingBox(picture);
}

module.exports = {
  catalog,
  centreOf,
  tileOf,
  openPoses,
  mountedTiles,
  columnCount,
  scrollToPose,
  restingBox,
  viewTile,
};
