const {
  catalog,
  centreOf,
  columnCount,
  mountedTiles,
  openPoses,
  restingBox,
  scrollToPose,
  tileOf,
} = require("./support/gallery");
const { test, expect } = require("./support/test");
const { touchscreen } = require("./support/touch");

const byId = new Map(catalog.map((pose) => [pose.id, pose]));
const couplesOnBeach = catalog.filter((pose) => pose.subject === "couple" && pose.situation === "beach");
const sitting = couplesOnBeach.filter((pose) => pose.bodyPosition === "sitting");
const shownIds = async (page) => (await mountedTiles(page)).map(({ id }) => id);

test.beforeEach(({ page }) => openPoses(page));

test("acceptance check 2: couple + beach + sitting leaves exactly the poses with all three tags", async ({
  page,
}) => {
  await page.getByTestId("open-filters").tap();
  await page.getByTestId("filter-subject-couple").tap();
  await page.getByTestId("filter-situation-beach").tap();
  await page.getByRole("button", { name: `Sitting, ${sitting.length}` }).tap();
  await page.getByRole("button", { name: `Show ${sitting.length} poses` }).tap();

  await expect(page.getByTestId("pose-count")).toHaveText(`${sitting.length} poses`);
  expect(await shownIds(page)).toEqual(sitting.map(({ id }) => id));

  for (const name of ["Couple", "Beach", "Sitting"])
    await expect(page.getByRole("button", { name: `Remove filter: ${name}` })).toBeInViewport({ ratio: 1 });
  await page.getByRole("button", { name: "Remove filter: Sitting" }).tap();
  await expect(page.getByTestId("pose-count")).toHaveText(`${couplesOnBeach.length} poses`);
});

test("three taps reach a pose for two on a beach, and a fourth shoots it", async ({ page }) => {
  const [pose] = couplesOnBeach;
  await page.getByTestId("quick-subject-couple").tap();
  await page.getByTestId("quick-situation-beach").tap();
  await tileOf(page, pose).tap();
  await expect(page.getByText(pose.commonMistake)).toBeVisible();
  await expect(page.getByTestId("shoot-pose")).toBeInViewport();
  await page.getByTestId("shoot-pose").tap();
  await expect(page.getByTestId("active-pose")).toContainText(pose.title);
});

test("the picker narrows by three chip rows, and a tap opens the pose in Camera", async ({ page }) => {
  await page.getByTestId("open-picker").tap();
  for (const chip of ["subject-couple", "situation-beach", "bodyPosition-sitting"])
    await page.getByTestId(`picker-${chip}`).tap();
  await expect(page.getByTestId("picker-count")).toHaveText(`${sitting.length} poses`);
  await page.getByTestId(`picker-tile-${sitting[1].id}`).tap();
  await expect(page.getByTestId("active-pose")).toContainText(sitting[1].title);
});

test("search starts from the top, puts an exact title first and recovers from no match", async ({ page }) => {
  const search = page.getByTestId("pose-search");
  await scrollToPose(page, 300);
  await search.pressSequentially(catalog[400].title.toUpperCase());
  await expect.poll(async () => (await shownIds(page))[0]).toBe(catalog[400].id);
  await expect(tileOf(page, catalog[400])).toBeInViewport();

  await search.fill("zzzz (.* 😀 <b>".repeat(200));
  await expect(page.getByText("No poses match — clear filters.")).toBeVisible();
  await page.getByRole("button", { name: "Clear filters" }).tap();
  await expect(page.getByTestId("pose-count")).toHaveText(`${catalog.length} poses`);
  await expect(search).toHaveValue("");
});

test("pinching changes the columns and keeps the pinched tile under the fingers", async ({ page }) => {
  const touch = await touchscreen(page);
  await scrollToPose(page, 301);
  const tile = tileOf(page, catalog[301]);
  const [x, y] = centreOf(await restingBox(tile));

  for (const [fromSpan, toSpan, columns] of [
    [80, 240, 2],
    [320, 40, 4],
  ]) {
    await touch.pinch([x, y], fromSpan, toSpan);
    await expect.poll(() => columnCount(page)).toBe(columns);
    const box = await restingBox(tile);
    expect(Math.abs(centreOf(box)[1] - y)).toBeLessThan(box.height / 2);
  }
  await expect(page.getByTestId("pose-detail")).toHaveCount(0);
});

test("the columns button keeps the place, with at most 60 tiles mounted", async ({ page }) => {
  await scrollToPose(page, 600);
  for (const columns of [4, 2, 3]) {
    await page.getByRole("button", { name: `Show ${columns} columns` }).tap();
    await expect.poll(() => columnCount(page)).toBe(columns);
    await expect(tileOf(page, catalog[600])).toBeInViewport();
    expect((await mountedTiles(page)).length).toBeLessThanOrEqual(60);
  }
});

test("flinging through everything, no tile shows another pose's picture or heart", async ({ page }) => {
  test.slow();
  const touch = await touchscreen(page);
  const hearted = [catalog[1].id, catalog[5].id];
  for (const id of hearted) await page.getByTestId(`pose-heart-${id}`).tap();

  const seen = new Set();
  async function check() {
    const tiles = await mountedTiles(page);
    const wrong = tiles.filter(
      ({ id, picture, title, hearted: on }) =>
        !picture.includes(`/${id}.`) || title !== byId.get(id).title || on !== hearted.includes(id),
    );
    expect(wrong).toEqual([]);
    expect(tiles.length).toBeLessThanOrEqual(60);
    tiles.forEach(({ id }) => seen.add(id));
  }

  while (!seen.has(catalog.at(-1).id)) {
    await touch.swipe([200, 740], [200, 140], 3);
    await check();
  }
  expect(seen.size).toBeGreaterThan(catalog.length / 2);

  // A tap during a fling only stops the fling.
  await restingBox(tileOf(page, catalog.at(-1)));
  await page.getByTestId("tab-poses").tap();
  await expect(tileOf(page, catalog[0])).toBeInViewport();
  await check();
});

test("a wide window shows two whole rows", async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await openPoses(page);
  await expect(tileOf(page, catalog[7])).toBeInViewport({ ratio: 1 });
});

for (const [width, height] of [
  [320, 568],
  [820, 1180],
]) {
  test(`at ${width} wide, every control is labelled and at least 44 points`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    for (const opener of ["quick-subject-solo", `pose-tile-${catalog[0].id}`, "detail-picture"]) {
      await page.getByTestId(opener).tap();
      const poor = await page
        .getByRole("button")
        .evaluateAll((buttons) =>
          buttons
            .filter((button) => !button.ariaLabel || Math.min(button.offsetWidth, button.offsetHeight) < 44)
            .map((button) => button.outerHTML),
        );
      expect(poor).toEqual([]);
    }
  });
}
