const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;
const INTERNET = "android.permission.INTERNET";
const DEBUG_VARIANTS = ["debug", "debugOptimized"];

/** Removes Android's internet permission, then gives it back to debug builds, which load the app from Metro. */
module.exports = function withOfflineRelease(config) {
  config = AndroidConfig.Permissions.withBlockedPermissions(config, [INTERNET]);

  return withDangerousMod(config, [
    "android",
    async (mod) => {
      for (const variant of DEBUG_VARIANTS) {
        const file = path.join(mod.modRequest.platformProjectRoot, "app/src", variant, "AndroidManifest.xml");
        const xml = await readAndroidManifestAsync(file);
        const others = (xml.manifest["uses-permission"] ?? []).filter(
          ({ $ }) => $["android:name"] !== INTERNET,
        );
        // A variant's manifest outranks the main one, and "replace" overrules its "remove".
        xml.manifest["uses-permission"] = [
          ...others,
          { $: { "android:name": INTERNET, "tools:node": "replace" } },
        ];
        await writeAndroidManifestAsync(file, xml);
      }
      return mod;
    },
  ]);
};
