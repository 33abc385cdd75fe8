const {
  LEANING,
  cameraIsLive,
  openCamera,
  originalOf,
  pickLeaningPose,
  shotsOnceThereAre,
  wholeFrame,
} = require("./support/camera");
const { button } = require("./support/app");
const { SCENE, letteringCamera, readLettering } = require("./support/cameraScene");
const { centreOf } = require("./support/gallery");
const { test, expect } = require("./support/test");
const { touchscreen } = require("./support/touch");

test.use({ launchOptions: letteringCamera() });

const shutter = (page) => page.getByTestId("shutter");

test("acceptance check 3, the whole journey: pick a pose, follow it, shoot, and find the shot after a restart", async ({
  page,
}) => {
  await openCamera(page);
  await pickLeaningPose(page);
  await expect(page.getByTestId("corner-reference").locator(`img[src*="${LEANING.id}"]`)).toBeVisible();

  await button(page, "Recipe").click();
  await expect(page.getByTestId("recipe")).toContainText(LEANING.recipePhotographer);
  await expect(page.getByTestId("recipe")).toContainText(LEANING.recipeSubject);
  await button(page, "Show the reference fullscreen").click();
  await expect(page.getByTestId("viewer-title")).toHaveText(LEANING.title);
  await page.getByTestId("viewer-close").click();
  await page.getByTestId("recipe").getByRole("button", { name: "Close" }).click();

  for (const [index, key] of ["composition", "light", "body", "expression", "capture"].entries()) {
    if (index > 0) await button(page, "Next step").click();
    await expect(page.getByTestId("step-text")).toHaveText(LEANING.steps[key]);
  }

  const flight = page.getByTestId("flying-shot").waitFor({ state: "attached" });
  await shutter(page).click();
  await Promise.all([flight, expect(page.getByTestId("toast")).toContainText("Saved to Shots")]);
  await expect(page.getByTestId("flying-shot")).toHaveCount(0);

  await page.reload();
  const [shot] = await shotsOnceThereAre(page, 1);
  const { id: poseId, title, subject, situation, bodyPosition } = LEANING;
  expect(shot).toMatchObject({ poseId, title, subject, situation, bodyPosition, ...SCENE });
  await page.getByTestId("tab-shots").click();
  await page.getByTestId(`shot-tile-${shot.id}`).click();
  await expect(page.getByTestId("viewer-title")).toHaveText(title);
  await expect(page.getByTestId("viewer-picture").locator("img").last()).toHaveJSProperty(
    "naturalWidth",
    SCENE.width,
  );
});

test("acceptance check 4: each guide shows the whole frame, and the shutter saves it uncropped", async ({
  page,
}) => {
  await openCamera(page);
  expect((await page.getByTestId("camera-frame").boundingBox()).width).toBeGreaterThan(
    page.viewportSize().width,
  );

  for (const guide of ["off", "Thirds", "Center"]) {
    await button(page, `Guide: ${guide}`).click();
    const frame = await wholeFrame(page);
    expect(frame.width / frame.height).toBeCloseTo(SCENE.width / SCENE.height);
    await shutter(page).click();
  }
  const crop = await page.getByTestId("guide-crop").boundingBox();
  expect(crop.width / crop.height).toBeCloseTo(4 / 5);
  for (const shot of await shotsOnceThereAre(page, 3)) expect(shot).toMatchObject({ poseId: null, ...SCENE });
});

test("acceptance check 5: a 10 s countdown captures after 10 s, and a second tap cancels it", async ({
  page,
}) => {
  await openCamera(page);
  await button(page, "Countdown: off").click();
  await button(page, "Countdown: 3 s").click();

  await shutter(page).click();
  await expect(page.getByTestId("countdown")).toBeVisible();
  await button(page, "Cancel the countdown").click();
  await expect(page.getByTestId("countdown")).toHaveCount(0);

  // Had the first countdown survived, its shot would be the first, and too early.
  const tappedAt = Date.now();
  await shutter(page).click();
  const [shot] = await shotsOnceThereAre(page, 1);
  expect(Date.parse(shot.takenAt) - tappedAt).toBeGreaterThanOrEqual(10_000);
});

test("acceptance check 6: preview and saved pixels are flipped only for the front camera with mirror on", async ({
  page,
}) => {
  await openCamera(page);
  await button(page, "Guide: off").click();
  const clip = await wholeFrame(page);

  const cases = [
    [null, "forwards", { camera: "back", isSelfie: false, mirrored: false }],
    ["Flip camera", "backwards", { camera: "front", isSelfie: true, mirrored: true }],
    ["Mirror: On", "forwards", { camera: "front", isSelfie: true, mirrored: false }],
    ["Flip camera", "forwards", { camera: "back", isSelfie: false, mirrored: false }],
  ];
  for (const [index, [control, reads, row]] of cases.entries()) {
    if (control) await button(page, control).click();
    await shutter(page).click();
    const shot = (await shotsOnceThereAre(page, index + 1))[index];
    const original = await originalOf(page, shot);
    expect(shot).toMatchObject(row);
    expect(original.toString("hex", 0, 2)).toBe("ffd8");
    expect(await readLettering(page, original)).toBe(reads);
    await expect(page.getByTestId("flying-shot")).toHaveCount(0);
    await expect.poll(async () => readLettering(page, await page.screenshot({ clip }))).toBe(reads);
  }
});

test("ten fast taps give ten shots, straight after opening and straight after flipping", async ({ page }) => {
  await page.goto("/");
  const point = centreOf(await shutter(page).boundingBox());
  const tapTenTimes = async () => {
    for (let tap = 0; tap < 10; tap += 1) await page.touchscreen.tap(...point);
  };
  await tapTenTimes();
  await button(page, "Flip camera").click();
  await tapTenTimes();
  await page.getByTestId("tab-shots").click();

  const shots = await shotsOnceThereAre(page, 20);
  expect(shots.filter(({ isSelfie }) => isSelfie)).toHaveLength(10);
  for (const shot of shots)
    expect(await readLettering(page, await originalOf(page, shot))).toBe(
      shot.mirrored ? "backwards" : "forwards",
    );
});

test("a tap that waits for the camera to open never gets a black frame", async ({ page }) => {
  await openCamera(page);
  for (let count = 1; count <= 12; count += 1) {
    await button(page, "Flip camera").dispatchEvent("click");
    await shutter(page).dispatchEvent("click");
    const shot = (await shotsOnceThereAre(page, count)).at(-1);
    expect(await readLettering(page, await originalOf(page, shot))).not.toBe("missing");
  }
});

test("no stream runs while away, even after leaving as the camera opens, and one runs on return", async ({
  page,
}) => {
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.streams = [];
    navigator.mediaDevices.getUserMedia = (constraints) => {
      const slow = new Promise((resolve) => setTimeout(resolve, 700)).then(() => open(constraints));
      window.streams.push(slow.catch(() => ({ active: false })));
      return slow;
    };
  });
  const running = () =>
    expect.poll(() =>
      page.evaluate(async () => (await Promise.all(window.streams)).filter((s) => s.active).length),
    );
  await openCamera(page);

  const routes = [
    ...["poses", "shots", "settings"].map((tab) => [
      page.getByTestId(`tab-${tab}`),
      page.getByTestId("tab-camera"),
    ]),
    [button(page, "Pick a pose"), button(page, "Close")],
  ];
  for (const [leave, back] of routes) {
    await button(page, "Flip camera").click();
    await leave.click();
    await running().toBe(0);
    await back.click();
    await cameraIsLive(page);
    await running().toBe(1);
    await expect(page.locator("video")).toHaveCount(1);
    await expect(page.locator("video")).toHaveJSProperty("paused", false);
  }
});

test("a refused camera is explained, the other tabs work, and allowing it starts the preview", async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: "denied" });
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException("Denied", "NotAllowedError"));
  });
  await page.goto("/");
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await page.getByTestId("tab-poses").click();
  await expect(page.getByTestId(`pose-tile-${LEANING.id}`)).toBeVisible();
  await page.getByTestId("tab-camera").click();

  await page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
  await button(page, "Try again").click();
  await cameraIsLive(page);
});

test.describe("on a 320×568 screen", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  async function expectShutterClear(page) {
    const covered = await shutter(page).evaluate((element) => {
      const box = element.getBoundingClientRect();
      const overlaps = (other) => {
        const { left, right, top, bottom } = other.getBoundingClientRect();
        return left < box.right && right > box.left && top < box.bottom && bottom > box.top;
      };
      const others = [
        ...document.querySelectorAll(
          "button, [role=slider], [data-testid=step-card], [data-testid=countdown]",
        ),
      ];
      const onTop = document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2);
      return !element.contains(onTop) || others.some((other) => other !== element && overlaps(other));
    });
    expect(covered).toBe(false);
    await expect(shutter(page)).toBeInViewport({ ratio: 1 });
  }

  test("the reference drags, stays on screen, enlarges as picture or outline, and never covers the shutter", async ({
    page,
  }) => {
    const touch = await touchscreen(page);
    await openCamera(page);
    await pickLeaningPose(page);
    const corner = page.getByTestId("corner-reference");
    const start = await corner.boundingBox();

    await touch.drag(centreOf(start), [315, 560]);
    await expect(corner).toBeInViewport({ ratio: 0.999 });
    const moved = await corner.boundingBox();
    expect(Math.min(moved.x - start.x, moved.y - start.y)).toBeGreaterThan(50);
    await expectShutterClear(page);

    await page.mouse.move(...centreOf(moved));
    await page.mouse.down();
    await page.mouse.move(120, 150, { steps: 20 });
    await page.mouse.up();
    const rested = await corner.boundingBox();
    expect(rested.x).toBeLessThan(moved.x - 50);

    await corner.tap();
    const frame = await wholeFrame(page);
    const picture = (kind) => page.getByTestId("frame-overlay").locator(`img[src*="/${kind}/"]`);
    expect(await picture("reference").boundingBox()).toEqual(frame);
    await button(page, "Outline").click();
    await expect(picture("outline")).toBeVisible();
    const strength = page.getByRole("slider", { name: "Reference strength" });
    await touch.drag(centreOf(await strength.boundingBox()), [0, centreOf(await strength.boundingBox())[1]]);
    await expect(strength).toHaveAttribute("aria-valuetext", "10%");

    await button(page, "Step 1 of 5: Composition").click();
    await button(page, "Countdown: off").click();
    await shutter(page).click();
    await expectShutterClear(page);
    await button(page, "Shrink the reference").click();
    await expect.poll(() => corner.boundingBox()).toEqual(rested);
    await shotsOnceThereAre(page, 1);
  });
});
