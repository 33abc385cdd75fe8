const missing = () => {
  throw new Error("This build has no native side for that library");
};

test.each([
  ["Expo Go", true, "expo-camera", "react-native-vision-camera"],
  ["a full build", false, "react-native-vision-camera", "expo-camera"],
])("%s evaluates only its own camera library", (_, inExpoGo, own, other) => {
  jest.resetModules();
  const load = jest.fn(() => ({ CommonResolutions: {} }));
  jest.doMock("expo", () => ({ isRunningInExpoGo: () => inExpoGo }));
  jest.doMock(own, load);
  jest.doMock(other, missing);

  expect(require("./index").camera.Preview).toBeInstanceOf(Function);
  expect(load).toHaveBeenCalledTimes(1);
});
