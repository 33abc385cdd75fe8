const { originalOf, shotsOnceThereAre } = require("./support/camera");
const { test, expect } = require("./support/test");

// Chromium's own fake camera has many modes and, like a real webcam, starts at 640×480.
test("a webcam's photo is saved in full HD, at the size that its row states", async ({ page }) => {
  await page.goto("/");
  for (const count of [1, 2]) {
    await page.getByTestId("shutter").click();
    const shot = (await shotsOnceThereAre(page, count)).at(-1);
    const { lit, ...size } = await page.evaluate(
      async (base64) => {
        const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
        await image.decode();
        const context = new OffscreenCanvas(1, 1).getContext("2d");
        context.drawImage(image, 0, 0, 1, 1);
        return {
          width: image.width,
          height: image.height,
          lit: context.getImageData(0, 0, 1, 1).data[1] > 30,
        };
      },
      (await originalOf(page, shot)).toString("base64"),
    );
    expect(shot).toMatchObject(size);
    expect([size.width, lit]).toEqual([1920, true]);
  }
  await expect(page.getByRole("button", { name: /lens|exposure/ })).toHaveCount(0);
});
