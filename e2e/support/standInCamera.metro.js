// The app's Metro config with the stand-in camera swapped in. Only camera-controls.spec.js builds with it.
const path = require("node:path");
const config = require("../../metro.config");

const realCamera = path.join("app", "device", "camera", "index.web.js");

config.resolver.resolveRequest = (context, name, platform) => {
  const found = context.resolveRequest(context, name, platform);
  if (!found.filePath?.endsWith(realCamera)) return found;
  return { type: "sourceFile", filePath: require.resolve("./standInCamera.js") };
};

module.exports = config;
