const { shotTiles, stored } = require("./support/app");
const { test, expect } = require("./support/test");

/** The pixel size of each picture in IndexedDB, by path. */
function storedPictures(page) {
  return page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open("guided-pose-camera"));
    const store = database.transaction("files").objectStore("files");
    const [paths, blobs] = await Promise.all([store.getAllKeys(), store.getAll()].map(resultOf));
    const sizes = await Promise.all(blobs.map((blob) => createImageBitmap(blob)));
    return Object.fromEntries(paths.map((path, index) => [path, [sizes[index].width, sizes[index].height]]));
  });
}

async function shoot(page) {
  await page.getByTestId("shutter").click();
  await expect(page.getByText("Saved to Shots")).toBeVisible();
}

async function openShots(page) {
  await page.goto("/");
  await page.getByTestId("tab-shots").click();
}

const shownHeight = (tile) =>
  tile
    .locator("img")
    .last()
    .evaluate((image) => image.naturalHeight);

test.beforeEach(({ page }) => page.goto("/"));

test("the original is kept whole, and its tile shows a small copy, also after a restart", async ({
  page,
}) => {
  await shoot(page);
  const [{ id, fileUri, width, height }] = await stored(page, "shots");
  expect(Math.min(width, height)).toBeGreaterThan(480);
  const small = [width, height].map((edge) => Math.round((edge * 480) / Math.min(width, height)));
  await expect
    .poll(() => storedPictures(page))
    .toEqual({ [fileUri]: [width, height], [`shots/${id}.thumb.jpg`]: small });

  await openShots(page);
  await expect.poll(() => shownHeight(shotTiles(page))).toBe(small[1]);
});

test("a damaged index is set aside, and the photo comes back", async ({ page }) => {
  await shoot(page);
  const [{ id, width, height }] = await stored(page, "shots");
  await page.evaluate(() => localStorage.setItem("shots", '{"version":1,"da'));

  await openShots(page);
  await expect(page.getByTestId(`shot-tile-${id}`)).toBeVisible();
  expect(await stored(page, "shots")).toMatchObject([{ id, width, height, title: "Untitled" }]);
  expect(await page.evaluate(() => Object.values(localStorage))).toContain('{"version":1,"da');
});

test("a full disk gives no row and no file, and the next capture works", async ({ page }) => {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function abortOnce(...args) {
      IDBObjectStore.prototype.put = put;
      put.apply(this, args);
      this.transaction.abort();
    };
  });
  await page.getByTestId("shutter").click();
  await expect(page.getByText("Couldn't save photo")).toBeVisible();
  expect([await stored(page, "shots"), await storedPictures(page)]).toEqual([[], {}]);

  await shoot(page);
  expect(await stored(page, "shots")).toHaveLength(1);
});

test("two tabs keep each other's shots", async ({ page, context }) => {
  const other = await context.newPage();
  await other.goto("/");
  await shoot(other);
  await page.bringToFront();
  await shoot(page);

  await page.getByTestId("tab-shots").click();
  await expect(shotTiles(page)).toHaveCount(2);
  await expect.poll(() => shownHeight(shotTiles(page).last())).toBeGreaterThan(0);
  expect(await stored(page, "shots")).toHaveLength(2);
});
