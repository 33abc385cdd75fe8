const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The drawing tool and finished builds hold thousands of files that Metro would crawl and watch.
const escaped = (folder) => path.join(__dirname, folder, path.sep).replace(/[^\w]/g, "\\$&");
config.resolver.blockList = [
  config.resolver.blockList,
  ...["tools", "dist", ".cache", "test-results"].map((folder) => new RegExp(`^${escaped(folder)}`)),
].flat();

module.exports = config;
