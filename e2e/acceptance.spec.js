// The release's acceptance checks, by number. Check 2 is with the gallery's tests, and 3 to 6 with the camera's.
const catalog = require("../assets/poses/catalog.json");
const { button, openShot, shotTiles, stored, takeShot } = require("./support/app");
const { test, expect } = require("./support/test");

const locationSwitch = (page) => page.getByRole("switch", { name: "Add location" });

async function makeCustomPose(page, extraSteps) {
  await openShot(page, await takeShot(page));
  await button(page, "Make custom pose").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Window light");
  for (const [index, text] of extraSteps.entries()) {
    await button(page, "Add a step").click();
    await page.getByRole("textbox", { name: `Extra step ${index + 1}` }).fill(text);
  }
  await button(page, "Save").click();
  await expect(page.getByTestId("detail-title")).toHaveText("Window light");
}

async function openTheCustomPose(page) {
  await page.getByTestId("tab-poses").click();
  await page.getByTestId("open-filters").click();
  await page.getByTestId("filter-customOnly").click();
  await page.getByTestId("apply-filters").click();
  await expect(page.getByTestId("pose-count")).toHaveText("1 pose");
  await page.getByTestId(/^pose-tile-/).click();
}

test.beforeEach(({ page }) => page.goto("/"));

test("1: a fresh install has no shots and at least 800 poses", async ({ page }) => {
  await page.getByTestId("tab-shots").click();
  await expect(page.getByText("No shots yet — open Camera.")).toBeVisible();
  await page.getByTestId("tab-poses").click();
  const count = await page.getByTestId("pose-count").textContent();
  expect(Number(count.replace(/\D/g, ""))).toBeGreaterThanOrEqual(800);
});

test("7: with location on, a new shot has coordinates and older shots still have none", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 38.7139, longitude: -9.1334, accuracy: 12 });
  await takeShot(page);
  await page.getByTestId("tab-settings").click();
  await locationSwitch(page).click();
  await expect(locationSwitch(page)).toBeChecked();

  await openShot(page, await takeShot(page));
  await expect(page.getByTestId("shot-location")).toHaveText("38.71390° N, 9.13340° W");
  expect((await stored(page, "shots")).map(({ location }) => location)).toEqual([
    null,
    { lat: 38.7139, lon: -9.1334, accuracyM: 12 },
  ]);
});

// The browser is granted the camera alone, so it refuses everything else.
test("8: refusing location returns the toggle to off", async ({ page }) => {
  await page.getByTestId("tab-settings").click();
  await locationSwitch(page).click();
  await expect(page.getByTestId("toast")).toContainText("Allow it in system settings");
  await expect(page.getByTestId("toast")).not.toHaveRole("button");
  await expect(locationSwitch(page)).not.toBeChecked();
});

test("9: a shot whose type is changed to product moves to that filter", async ({ page }) => {
  const [other, edited] = [await takeShot(page), await takeShot(page)];
  await openShot(page, edited);
  await button(page, "Edit").click();
  await button(page, "Product").click();
  await button(page, "Save").click();
  await page.getByTestId("viewer-close").click();

  await button(page, "Filter").click();
  for (const [type, { id }] of Object.entries({ Product: edited, Portrait: other })) {
    await button(page, type).click();
    await expect(shotTiles(page)).toHaveCount(1);
    await expect(page.getByTestId(`shot-tile-${id}`)).toBeVisible();
  }
});

test("10: a custom pose appears under custom only, and its extra steps show in Camera", async ({ page }) => {
  await makeCustomPose(page, ["Turn to the window", "Drop one shoulder"]);
  await page.reload();
  await openTheCustomPose(page);
  await page.getByTestId("shoot-pose").click();
  await expect(page.getByTestId("step-text")).toHaveText("Turn to the window");
  await button(page, "Next step").click();
  await expect(page.getByTestId("step-text")).toHaveText("Drop one shoulder");
});

test("11: deleting a custom pose leaves its shots, with no pose linked", async ({ page }) => {
  await makeCustomPose(page, []);
  await page.getByTestId("shoot-pose").click();
  const linked = await takeShot(page);
  await openShot(page, linked);
  await expect(page.getByTestId("shot-pose")).toHaveText("Window light");
  await page.getByTestId("viewer-close").click();

  await openTheCustomPose(page);
  await page.getByTestId("delete-pose").click();
  await button(page, "Delete pose").click();
  await openShot(page, linked);
  await expect(page.getByTestId("shot-pose")).toHaveText("No pose linked");
  expect(await stored(page, "shots")).toMatchObject([{ poseId: null }, { id: linked.id, poseId: null }]);
});

// The page's origin stands for the app's own bundle; support/test.js blocks every other.
test("12: with no network, browsing, capture, sharing and favoriting all succeed", async ({ page }) => {
  await page.addInitScript(() => {
    navigator.share = async ({ files: [file] }) => {
      const { width, height } = await createImageBitmap(file);
      window.shared = { type: file.type, name: file.name, width, height };
    };
  });
  await page.reload();
  const [{ id: poseId }] = catalog;
  await page.getByTestId("tab-poses").click();
  await page.getByTestId(`pose-heart-${poseId}`).click();
  await page.getByTestId(`pose-tile-${poseId}`).click();
  await page.getByTestId("shoot-pose").click();

  const shot = await takeShot(page);
  await openShot(page, shot);
  await button(page, "Favorite").click();
  await button(page, "Share").click();

  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual({
      type: "image/jpeg",
      name: expect.stringMatching(/\.jpg$/),
      width: shot.width,
      height: shot.height,
    });
  expect(await stored(page, "shots")).toMatchObject([{ poseId, isFavorite: true }]);
  expect(await stored(page, "favorites")).toMatchObject([{ poseId }]);
});
