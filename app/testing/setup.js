jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Jest lays nothing out, so recycled lists are given a phone-sized window to fill.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const windowSize = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: windowSize,
    measureFirstChildLayout: windowSize,
    measureItemLayout: () => ({ x: 0, y: 0, width: 130, height: 170 }),
  };
});

// Views have this method on phones and in browsers, but not in React Native's Jest mocks.
require("react-native").View.prototype.getBoundingClientRect = () => ({
  x: 0,
  y: 0,
  width: 390,
  height: 520,
});

// A screen is loaded when it first opens, which takes Jest longer than the default second.
require("@testing-library/react-native").configure({ asyncUtilTimeout: 15_000 });
