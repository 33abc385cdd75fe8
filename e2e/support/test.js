const { test: base, expect } = require("@playwright/test");

/** Playwright's `test`, failing on any console error, uncaught exception or request off the page's origin. */
const test = base.extend({
  problems: [
    async ({ context, baseURL }, use) => {
      const problems = [];
      context.on("console", (message) => {
        if (message.type() === "error") problems.push(`Console error: ${message.text()}`);
      });
      context.on("weberror", (event) => problems.push(`Uncaught: ${event.error().stack}`));
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          problems.push(`Request off the page's origin: ${route.request().url()}`);
          return route.abort("internetdisconnected");
        },
      );
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

module.exports = { test, expect };
