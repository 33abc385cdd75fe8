module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/app", "<rootDir>/plugins"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/app/testing/setup.js"],
  // The first test to open a screen also pays for compiling it.
  testTimeout: 120_000,
};
