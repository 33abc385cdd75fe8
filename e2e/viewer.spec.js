const {
  catalog,
  centreOf,
  openPoses,
  restingBox,
  scrollToPose,
  tileOf,
  viewTile,
} = require("./support/gallery");
const { test: base, expect } = require("./support/test");
const { touchscreen } = require("./support/touch");

const WIDTH = 390;
const MIDDLE = [195, 422];

const test = base.extend({
  touch: async ({ page }, use) => use(await touchscreen(page)),
  viewer: async ({ page, touch }, use) => {
    await openPoses(page);
    const picture = page.getByTestId("viewer-picture");
    await use({
      picture,
      box: () => restingBox(picture),
      async open(index) {
        if (index > 5) await scrollToPose(page, index);
        return viewTile(touch, tileOf(page, catalog[index]));
      },
      next: () => touch.swipe([340, 420], [60, 420], 4),
      previous: () => touch.swipe([60, 420], [340, 420], 4),
      async expectOn(index, list = catalog) {
        await expect(page.getByTestId("viewer-position")).toHaveText(`${index + 1} of ${list.length}`);
        await expect(picture.locator(`img[src*="/reference/${list[index].id}."]`)).toBeVisible();
      },
      expectClosed: () => expect(page.getByTestId("pose-viewer")).toHaveCount(0),
    });
  },
});

/** Where a point of the screen falls on the picture, as shares of its sides. */
const spotAt = ([x, y], box) => [(x - box.x) / box.width, (y - box.y) / box.height];

function expectSameSpot(point, before, after) {
  const [was, is] = [spotAt(point, before), spotAt(point, after)];
  expect(Math.hypot(was[0] - is[0], was[1] - is[1])).toBeLessThan(0.03);
}

/** From now on, records the picture's box in each frame in which it is on the page. */
const recordFrames = (page) =>
  page.evaluateHandle(() => {
    const boxes = [];
    (function record() {
      const picture = document.querySelector('[data-testid="viewer-picture"]');
      if (picture?.checkVisibility({ opacityProperty: true }))
        boxes.push(picture.getBoundingClientRect().toJSON());
      requestAnimationFrame(record);
    })();
    return boxes;
  });

/** Whether a box lies on the straight way from a tile to the open picture, short of the end. */
function isOnTheWay(box, tile, open) {
  const share = (box.width - tile.width) / (open.width - tile.width);
  const off = (side) => Math.abs(box[side] - tile[side] - share * (open[side] - tile[side]));
  return share < 0.95 && off("x") < 2 && off("y") < 2;
}

test("a long press grows the picture out of its tile, on the thumbnail until the full one loads", async ({
  page,
  viewer,
}) => {
  await page.route("**/reference/**", () => {});
  const tile = await tileOf(page, catalog[5]).boundingBox();
  const frames = await recordFrames(page);
  const open = await viewer.open(5);

  expect(open).toMatchObject({ x: 0, width: WIDTH });
  expect((await frames.jsonValue()).some((box) => isOnTheWay(box, tile, open))).toBe(true);
  const loaded = await viewer.picture
    .locator("img")
    .evaluateAll((all) => all.map((img) => img.naturalWidth > 0));
  expect(loaded).toEqual([true, false]);
});

test("swipes page through the results, with both neighbours loaded; a short drag springs back", async ({
  page,
  touch,
  viewer,
}) => {
  await viewer.open(0);
  await viewer.previous();
  await touch.drag([200, 420], [150, 420]);
  expect((await viewer.box()).x).toBe(0);
  await viewer.expectOn(0);

  await viewer.next();
  await viewer.expectOn(1);
  for (const { id } of [catalog[0], catalog[2]]) {
    const neighbour = page.getByTestId("viewer-neighbour").locator(`img[src*="/reference/${id}."]`);
    await expect(neighbour).toHaveJSProperty("complete", true);
  }
});

test("an off-centre pinch zooms about the fingers", async ({ touch, viewer }) => {
  const before = await viewer.open(1);
  await touch.pinch([270, 380], 40, 220);
  const after = await viewer.box();
  expect(after.width).toBeGreaterThan(2 * WIDTH);
  expectSameSpot([270, 380], before, after);

  await touch.pinch(MIDDLE, 360, 20);
  expect(await viewer.box()).toEqual(before);
  await viewer.expectOn(1);
});

test("a late second finger zooms about the fingers and never turns the page", async ({ touch, viewer }) => {
  const before = await viewer.open(1);
  await touch.down([330, 400]);
  await touch.move([[130, 400]]);
  expect((await viewer.picture.boundingBox()).x).toBeLessThan(-100);
  await touch.down([170, 400]);
  await touch.move(
    [
      [30, 400],
      [270, 400],
    ],
    20,
  );
  await touch.up();

  const after = await viewer.box();
  expect(after.width).toBeGreaterThan(2 * WIDTH);
  expectSameSpot([150, 400], before, after);
  await viewer.expectOn(1);
});

test("a double tap zooms at the point, and another zooms out", async ({ page, touch, viewer }) => {
  const before = await viewer.open(1);
  await touch.doubleTap([100, 330]);
  await expect.poll(async () => (await viewer.box()).width).toBe(2.5 * WIDTH);
  expectSameSpot([100, 330], before, await viewer.box());
  await expect(page.getByRole("button", { name: "Shoot", exact: true })).toBeVisible();

  await touch.doubleTap(MIDDLE);
  await expect.poll(viewer.box).toEqual(before);
});

test("a zoomed picture coasts, stops at its edges, and neither pages nor closes", async ({
  touch,
  viewer,
}) => {
  await viewer.open(1);
  await touch.pinch(MIDDLE, 40, 300);
  const zoomed = await viewer.box();

  await touch.swipe([300, 420], [180, 420], 4);
  expect((await viewer.box()).x).toBeLessThan(zoomed.x - 120);

  for (let swipes = 0; swipes < 5; swipes += 1) await touch.swipe([30, 150], [360, 700], 4);
  const corner = await viewer.box();
  expect(corner.x).toBeCloseTo(0, 0);
  expect(corner.y).toBeCloseTo(0, 0);
  await viewer.expectOn(1);
});

test("a downward drag fades the backdrop, and closes onto the current pose's tile", async ({
  page,
  touch,
  viewer,
}) => {
  const open = await viewer.open(1);
  await touch.drag(MIDDLE, [195, 480]);
  expect(await viewer.box()).toEqual(open);
  await viewer.next();
  await viewer.expectOn(2);
  await viewer.box();

  await touch.down(MIDDLE);
  await touch.move([[195, 650]]);
  const dragged = await viewer.box();
  const opacity = await page
    .getByTestId("viewer-backdrop")
    .evaluate((view) => getComputedStyle(view).opacity);
  expect(Number(opacity)).toBeLessThan(0.6);

  const frames = await recordFrames(page);
  await touch.up();
  await viewer.expectClosed();
  const tile = await tileOf(page, catalog[2]).boundingBox();
  expect(isOnTheWay((await frames.jsonValue()).at(-1), tile, dragged)).toBe(true);
});

test("a tap hides the controls, and another brings them back", async ({ page, touch, viewer }) => {
  const bar = page.getByTestId("viewer-close").locator("../..");
  await viewer.open(1);
  await touch.tap(MIDDLE);
  await expect(bar).toHaveCSS("opacity", "0");
  await touch.tap(centreOf(await page.getByTestId("viewer-close").boundingBox()));
  await expect(bar).toHaveCSS("opacity", "1");
  await viewer.expectOn(1);
});

test("the last item opens directly; after zooming, paging and coming back it is unzoomed and still pages", async ({
  page,
  touch,
  viewer,
}) => {
  const last = catalog.length - 1;
  const open = await viewer.open(last);
  await viewer.next();
  await viewer.expectOn(last);

  await touch.pinch(MIDDLE, 60, 240);
  expect((await viewer.box()).width).toBeGreaterThan(WIDTH);
  await page.keyboard.press("ArrowLeft");
  await viewer.expectOn(last - 1);
  await viewer.next();
  await viewer.expectOn(last);
  expect(await viewer.box()).toEqual(open);
  await viewer.previous();
  await viewer.expectOn(last - 1);
});

test("unfavoriting the open pose while zoomed, under favorites only, keeps it open", async ({
  page,
  touch,
  viewer,
}) => {
  const favorites = catalog.slice(0, 3);
  for (const { id } of favorites) await page.getByTestId(`pose-heart-${id}`).tap();
  for (const id of ["open-filters", "filter-favoritesOnly", "apply-filters"])
    await page.getByTestId(id).tap();
  await viewer.open(1);
  await touch.pinch(MIDDLE, 60, 240);
  const zoomed = await viewer.box();

  await page.getByTestId("viewer-favorite").tap();
  await expect(page.getByTestId("pose-count")).toHaveText("2 poses");
  await viewer.expectOn(1, favorites);
  expect(await viewer.box()).toEqual(zoomed);

  await touch.pinch(MIDDLE, 360, 20);
  await viewer.box();
  await viewer.next();
  await viewer.expectOn(2, favorites);
  await viewer.previous();
  await viewer.expectOn(1, favorites);
  await page.keyboard.press("Escape");
  await viewer.expectClosed();
});

test("after opening item 600 and paging on 30, the grid shows item 630", async ({ page, viewer }) => {
  await viewer.open(599);
  for (let index = 600; index < 630; index += 1) {
    await viewer.next();
    await viewer.expectOn(index);
  }
  await page.getByTestId("viewer-close").tap();
  await viewer.expectClosed();
  await expect(tileOf(page, catalog[629])).toBeInViewport({ ratio: 1 });
});

test("Pose Detail and the grid behind it follow the viewer's arrow keys", async ({ page, viewer }) => {
  await scrollToPose(page, 599);
  await tileOf(page, catalog[599]).tap();
  await page.getByTestId("detail-picture").tap();
  await viewer.expectOn(599);
  for (let presses = 0; presses < 30; presses += 1) await page.keyboard.press("ArrowRight");
  await viewer.expectOn(629);
  await page.keyboard.press("Escape");
  await viewer.expectClosed();

  await expect(page.getByTestId("detail-title")).toHaveText(catalog[629].title);
  await page.getByTestId("detail-back").tap();
  await expect(tileOf(page, catalog[629])).toBeInViewport({ ratio: 1 });
});

test("from the picker, it flips, peeks at the steps and shoots; the recipe sheet opens it too", async ({
  page,
  touch,
  viewer,
}) => {
  const pose = catalog[2];
  await page.getByTestId("open-picker").tap();
  await viewTile(touch, page.getByTestId(`picker-tile-${pose.id}`));

  await page.getByRole("button", { name: "Flip", exact: true }).tap();
  await expect(viewer.picture.locator("> div")).toHaveCSS("transform", "matrix(-1, 0, 0, 1, 0, 0)");
  await page.getByRole("button", { name: "Steps", exact: true }).tap();
  await expect(page.getByTestId("viewer-steps")).toContainText(pose.steps.body);
  await page.getByTestId("viewer-shoot").tap();
  await expect(page.getByTestId("active-pose")).toContainText(pose.title);

  await page.getByRole("button", { name: "Recipe" }).tap();
  await page.getByRole("button", { name: "Show the reference fullscreen" }).tap();
  await viewer.expectOn(0, [pose]);
});

test.describe("with reduced motion", () => {
  test.use({ contextOptions: { reducedMotion: "reduce" } });

  test("the picture opens without growing, and still pages and closes", async ({ page, viewer }) => {
    const frames = await recordFrames(page);
    await viewer.open(4);
    expect(new Set((await frames.jsonValue()).map(({ width }) => width))).toEqual(new Set([WIDTH]));
    await viewer.next();
    await viewer.expectOn(5);
    await page.keyboard.press("Escape");
    await viewer.expectClosed();
  });
});
