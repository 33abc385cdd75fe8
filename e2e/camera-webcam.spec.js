const { openCamera, originalOf, shotsOnceThereAre } = require("./support/camera");
const { test, expect } = require("./support/test");

// Chromium's own fake camera has many modes and, like a real webcam, starts at 640×480.
test("a webcam's photo is saved in full HD, at the size that its row states", async ({ page }) => {
  await openCamera(page);
  for (const count of [1, 2]) {
    await page.getByTestId("shutter").click();
    const shot = (await shotsOnceThereAre(page, count)).at(-1);
    const size = await page.evaluate(
      async (base64) => {
        const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
        await image.decode();
        return { width: image.width, height: image.height };
      },
      (await originalOf(page, shot)).toString("base64"),
    );
    expect(shot).toMatchObject(size);
    expect(size.width).toBe(1920);
  }
  await expect(page.getByRole("button", { name: /lens|exposure/ })).toHaveCount(0);
});
