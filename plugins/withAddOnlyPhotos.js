const { withAndroidManifest } = require("expo/config-plugins");

const WRITE_STORAGE = "android.permission.WRITE_EXTERNAL_STORAGE";
const ANDROID_10 = "29";

/** Storage permission also allows reading. From Android 11 on, adding a photo needs none, so none is asked for. */
module.exports = function withAddOnlyPhotos(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== WRITE_STORAGE),
      {
        $: {
          "android:name": WRITE_STORAGE,
          "android:maxSdkVersion": ANDROID_10,
          "tools:replace": "android:maxSdkVersion",
        },
      },
    ];
    return mod;
  });
};
