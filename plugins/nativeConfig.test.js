/** @jest-environment node */
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const root = path.join(__dirname, "..");
let project;

function runBinary(name, ...args) {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return execFileSync(path.join(root, "node_modules/.bin", name), args, { cwd: project, env, stdio: "pipe" });
}

const read = (...parts) => fs.readFileSync(path.resolve(project, ...parts), "utf8");
const readIfPresent = (...parts) => (fs.existsSync(path.resolve(project, ...parts)) ? read(...parts) : "");
const appManifest = (variant) => read("android/app/src", variant, "AndroidManifest.xml");

function permissionsIn(manifest) {
  return [...manifest.matchAll(/<uses-permission[^>]*>/g)].map(([tag]) => ({
    name: /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1],
    rule: /tools:node="(\w+)"/.exec(tag)?.[1],
    maxSdk: /maxSdkVersion="(\d+)"/.exec(tag)?.[1],
  }));
}

/** The folder of each package whose native code is linked, by name. */
function autolinked(platform) {
  const ask = (...args) => JSON.parse(runBinary("expo-modules-autolinking", ...args, "--json"));
  const { modules } = ask("resolve", "--platform", platform === "ios" ? "apple" : platform);
  const { dependencies } = ask("react-native-config", "--platform", platform);
  const folderOf = ({ projects, pods }) => projects?.[0].sourceDir ?? pods[0].podspecDir;
  return Object.fromEntries([
    ...Object.entries(dependencies).map(([name, entry]) => [
      name,
      entry.platforms[platform]?.sourceDir ?? entry.root,
    ]),
    ...modules.map((module) => [module.packageName, folderOf(module)]),
  ]);
}

const linked = {};

// The native projects are generated in a scratch copy, so that the checkout stays clean.
beforeAll(() => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), "pose-camera-prebuild-"));
  for (const name of ["app.json", "package.json", "plugins"]) {
    fs.cpSync(path.join(root, name), path.join(project, name), { recursive: true });
  }
  for (const name of ["assets", "node_modules"])
    fs.symlinkSync(path.join(root, name), path.join(project, name));
  runBinary("expo", "prebuild", "--no-install");
  linked.android = autolinked("android");
  linked.ios = autolinked("ios");
});

afterAll(() => fs.rmSync(project, { recursive: true }));

describe("Android", () => {
  test("a release asks only for camera, location, vibration and adding photos, libraries included", () => {
    const own = permissionsIn(appManifest("main"));
    const fromLibraries = Object.values(linked.android).flatMap((folder) =>
      permissionsIn(readIfPresent(folder, "src/main/AndroidManifest.xml")),
    );
    const removed = own.filter(({ rule }) => rule === "remove").map(({ name }) => name);
    const merged = new Set(
      [...own, ...fromLibraries].map(({ name }) => name).filter((name) => !removed.includes(name)),
    );

    expect(fromLibraries.map(({ name }) => name)).toContain("INTERNET");
    expect([...merged].sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
    expect(own.filter(({ name }) => name === "WRITE_EXTERNAL_STORAGE")).toMatchObject([{ maxSdk: "29" }]);
  });

  test.each(["debug", "debugOptimized"])("a %s build can still reach Metro", (variant) => {
    expect(permissionsIn(appManifest(variant))).toContainEqual({ name: "INTERNET", rule: "replace" });
  });

  test("backups are off and the database may outgrow 6 MB", () => {
    expect(appManifest("main")).toContain('android:allowBackup="false"');
    expect(read("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });
});

describe("iOS", () => {
  const plist = () => read("ios/GuidedPoseCamera/Info.plist");

  test("asks only for camera, add-only photos and when-in-use location, in its own words", () => {
    const reasons = [...plist().matchAll(/<key>(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g)];
    expect(reasons.map(([, name]) => name).sort()).toEqual([
      "NSCamera",
      "NSLocationWhenInUse",
      "NSPhotoLibraryAdd",
    ]);
    for (const [, , words] of reasons) expect(words).not.toContain("PRODUCT_NAME");
    expect(plist()).not.toContain("UIBackgroundModes");
  });

  test("rows are backed up with the photos", () => {
    expect(plist()).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  });
});

test.each(["android", "ios"])("%s links no ML Kit, analytics or update module", (platform) => {
  const unwanted = /mlkit|firebase|analytics|crashlytics|sentry|play-services-(ads|code-scanner)/i;
  const names = Object.keys(linked[platform]);
  expect(names).toContain("react-native-vision-camera");
  expect(
    names.filter((name) => unwanted.test(name) || /^expo-(camera|updates|insights)$/.test(name)),
  ).toEqual([]);

  for (const folder of Object.values(linked[platform])) {
    const buildFiles = fs.readdirSync(folder).filter((name) => /^build\.gradle|\.podspec$/.test(name));
    for (const name of buildFiles) expect(read(folder, name)).not.toMatch(unwanted);
  }
});
