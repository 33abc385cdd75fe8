jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Views have this method on phones and in browsers, but not in React Native's Jest mocks.
require("react-native").View.prototype.getBoundingClientRect = () => ({
  x: 0,
  y: 0,
  width: 390,
  height: 520,
});

// A screen is loaded when it first opens, which takes Jest longer than the default second.
require("@testing-library/react-native").configure({ asyncUtilTimeout: 15_000 });
