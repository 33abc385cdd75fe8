const { button, openShot, stored, takeShot } = require("./support/app");
const { test, expect } = require("./support/test");

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await takeShot(page);
  await openShot(page, await takeShot(page));
});

test("Save to Photos downloads the original once", async ({ page }) => {
  const downloads = [];
  page.on("download", (download) => downloads.push(download.suggestedFilename()));
  await button(page, "Save to Photos").click();
  await button(page, "In Photos").click();
  await expect(page.getByTestId("toast")).toContainText("Already in Photos");
  await expect.poll(() => downloads).toEqual([expect.stringMatching(/\.jpg$/)]);
});

test("while Delete asks, keys answer the question and leave the viewer alone", async ({ page }) => {
  const [older] = await stored(page, "shots");
  await button(page, "Delete").click();
  await expect(button(page, "Delete shot")).toBeVisible();
  await page.keyboard.press("ArrowRight");
  await page.keyboard.press("Escape");
  await expect(button(page, "Delete shot")).toBeHidden();
  await expect(page.getByTestId("viewer-position")).toHaveText("1 of 2");

  await button(page, "Delete").click();
  await button(page, "Delete shot").click();
  await expect(page.getByTestId("viewer-position")).toHaveText("1 of 1");
  await expect.poll(() => stored(page, "shots")).toEqual([older]);
});

test("with the keyboard up, Save and the field at fault are in view, and leaving asks first", async ({
  page,
}) => {
  await button(page, "Make custom pose").click();
  // What a keyboard leaves of the smallest phone.
  await page.setViewportSize({ width: 320, height: 310 });
  const title = page.getByRole("textbox", { name: "Title" });
  await title.fill("");
  await page.getByRole("textbox", { name: "For the subject" }).fill("Lean in");
  await expect(button(page, "Save")).toBeInViewport({ ratio: 1 });

  await button(page, "Save").click();
  await expect(title).toBeFocused();
  await expect(page.getByText("Give the pose a title.", { exact: true })).toBeInViewport();

  await button(page, "Cancel").click();
  await button(page, "Keep editing").click();
  await expect(page.getByRole("textbox", { name: "For the subject" })).toHaveValue("Lean in");
});

test("a pose titled with one long word leaves the recipe's Close button on screen", async ({ page }) => {
  await button(page, "Make custom pose").click();
  await page.getByLabel("Title", { exact: true }).fill("#goldenhourrooftopportraitwiththewholefamily");
  await button(page, "Save").click();
  await page.getByTestId("shoot-pose").click();
  await button(page, "Recipe").click();
  await expect(button(page, "Close")).toBeInViewport({ ratio: 1 });
});
