const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// A folder may import from those after it, never from those before.
const layers = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "context",
  "data",
  "device",
  "utils",
  "theme",
];

const deviceLibraries = [
  "@react-native-async-storage/*",
  "expo-camera",
  "expo-file-system",
  "expo-haptics",
  "expo-image-manipulator",
  "expo-keep-awake",
  "expo-location",
  "expo-media-library",
  "expo-sharing",
  "react-native-nitro-*",
  "react-native-vision-camera",
];

const testFiles = ["**/*.test.js", "app/testing/**", "app/data/testing.js", "app/device/standIns/**"];

const forbidImports = (...patterns) => ({
  "no-restricted-imports": [
    "error",
    {
      paths: [{ name: "@expo/vector-icons", message: "This bundles every icon font. Use common/Icon." }],
      patterns: [{ group: ["**/standIns", "**/testing"], message: "Test code never ships." }, ...patterns],
    },
  ],
});
const hardware = { group: deviceLibraries, message: "Only app/device talks to hardware and storage." };
const react = { group: ["react", "react-native"], message: "Stores and rules are free of React." };

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.cache/", ".expo/", "android/", "ios/", "assets/", "playwright-report/"]),
  expo,
  {
    settings: {
      // Libraries ship Flow and TypeScript, which the import rules can't parse.
      "import/ignore": ["node_modules"],
    },
    rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }] },
  },
  {
    files: ["app/**/*.{js,jsx}"],
    ignores: testFiles,
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", "XMLHttpRequest", "WebSocket"],
      "no-restricted-properties": [
        "error",
        ...["toSorted", "toReversed", "toSpliced"].map((property) => ({
          property,
          message: "Hermes lacks it.",
        })),
      ],
      ...forbidImports(hardware),
      "import/no-restricted-paths": [
        "error",
        {
          zones: layers.slice(1).map((layer, index) => ({
            target: `app/${layer}`,
            from: layers.slice(0, index + 1).map((above) => `app/${above}`),
            message: `Imports run down: ${layers.join(", ")}.`,
          })),
        },
      ],
    },
  },
  { files: ["app/{data,utils}/**/*.js"], ignores: testFiles, rules: forbidImports(hardware, react) },
  { files: ["app/device/**/*.{js,jsx}"], ignores: testFiles, rules: forbidImports() },
  { files: testFiles, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ["*.config.js", "{bench,e2e,plugins,tools}/**/*.{js,mjs,cjs}"],
    languageOptions: { globals: globals.node },
  },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
  // The drawing tool has its own node_modules, which linting must not need.
  { files: ["tools/**/*.{js,mjs}"], rules: { "import/no-unresolved": ["error", { ignore: ["^[^.]"] }] } },
]);
