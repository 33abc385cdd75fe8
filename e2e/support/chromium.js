const { execSync } = require("node:child_process");

/** Launch options for the Chromium on PATH, with its fake camera. */
function chromiumOptions(extraArgs = []) {
  return {
    executablePath: execSync("command -v chromium || command -v chromium-browser", {
      encoding: "utf8",
    }).trim(),
    args: [
      "--use-fake-device-for-media-stream",
      "--use-fake-ui-for-media-stream",
      "--disable-background-networking",
      ...extraArgs,
    ],
  };
}

module.exports = { chromiumOptions };
