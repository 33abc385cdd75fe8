// A browser's camera has no lenses, exposure or focus point, so these run on a second build with the stand-in.
const { execFileSync } = require("node:child_process");
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");
const { button } = require("./support/app");
const { openCamera, pickLeaningPose, wholeFrame } = require("./support/camera");
const { centreOf } = require("./support/gallery");
const { test, expect } = require("./support/test");
const { touchscreen } = require("./support/touch");

const BUILD = "test-results/stand-in-build";

test.beforeAll(() => {
  test.setTimeout(600_000);
  execFileSync("npx", ["expo", "export", "--platform", "web", "--max-workers", "1", "--output-dir", BUILD], {
    env: { ...process.env, EXPO_OVERRIDE_METRO_CONFIG: require.resolve("./support/standInCamera.metro.js") },
  });
});

test.beforeEach(({ page, baseURL }) =>
  page.route(`${baseURL}/**`, (route) => {
    const file = decodeURIComponent(new URL(route.request().url()).pathname);
    return route.fulfill({ path: path.join(BUILD, file === "/" ? "index.html" : file) });
  }),
);

const holdsStandIn = (build) => {
  const folder = path.join(build, "_expo/static/js/web");
  return readdirSync(folder).some((file) =>
    readFileSync(path.join(folder, file), "utf8").includes("stand-in"),
  );
};

test("the stand-in is in this build only, not in the release", () => {
  expect([BUILD, process.env.E2E_DIST ?? "dist"].map(holdsStandIn)).toEqual([true, false]);
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`lens pills, pinch, ruler and focus ring reach the camera at ${viewport.width} wide`, async ({
    page,
  }, info) => {
    const showing = (name) =>
      expect.poll(() => page.evaluate((key) => window.standInCamera.showing[key], name));
    const photograph = (name) => page.screenshot({ path: info.outputPath(`${name}.png`) });
    const touch = await touchscreen(page);
    await page.setViewportSize(viewport);
    await openCamera(page);
    await page.addStyleTag({
      content: "[data-testid=stand-in-preview] { background: linear-gradient(#cfe6f7, #fff8e8) }",
    });
    await pickLeaningPose(page);
    await button(page, "Flip camera").click();

    await button(page, "3× lens").click();
    await showing("zoom").toBe(3);
    await touch.pinch([viewport.width / 2, viewport.height * 0.37], 160, 70);
    await showing("zoom").toBeLessThan(2.5);
    await expect(button(page, "1× lens")).toHaveAttribute("aria-pressed", "true");
    await photograph("lenses");

    await button(page, "Adjust exposure: off").click();
    const ruler = page.getByRole("slider", { name: "Exposure" });
    const [x, y] = centreOf(await ruler.boundingBox());
    for (let drag = 0; drag < 3; drag += 1) await touch.drag([x + 50, y], [x - 70, y]);
    await showing("exposure").toBe(2);
    await expect(ruler).toHaveAttribute("aria-valuetext", "+2.0 EV");
    await touch.tap([x, y]);
    await showing("exposure").toBe(0);
    for (let press = 0; press < 7; press += 1) await ruler.press("ArrowLeft");
    await showing("exposure").toBe(-0.7);
    await photograph("ruler");

    await button(page, "Guide: off").click();
    const frame = await wholeFrame(page);
    const spot = [frame.x + frame.width * 0.6, frame.y + frame.height * 0.3];
    await touch.tap(spot);
    const ring = await page.getByTestId("focus-ring").boundingBox();
    await photograph("focus");
    expect(centreOf(ring)).toEqual(spot.map((value) => expect.closeTo(value, -0.5)));
    const focused = await page
      .getByTestId("stand-in-preview")
      .evaluate(({ offsetWidth, offsetHeight }) =>
        window.standInCamera.focused.map((point) => [point.x / offsetWidth, point.y / offsetHeight]),
      );
    expect(focused).toEqual([[expect.closeTo(0.6, 1), expect.closeTo(0.3, 1)]]);
  });
}
