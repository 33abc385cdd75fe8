const { defineConfig } = require("@playwright/test");
const { chromiumOptions } = require("./e2e/support/chromium");

const port = Number(process.env.E2E_PORT ?? 4173);
const dist = process.env.E2E_DIST ?? "dist";
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: "e2e",
  outputDir: `test-results/${port}`,
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    permissions: ["camera"],
    screenshot: "only-on-failure",
    launchOptions: chromiumOptions(),
  },
  webServer: { command: `node e2e/support/serve.js ${dist} ${port}`, url: baseURL },
});
