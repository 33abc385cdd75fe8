import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { launch } from "../data/testing";
import { createStandIns } from "../device/standIns";
import { sizes } from "../theme";
import { openCamera } from "../testing/camera";
import { tap } from "../testing/user";

const gesture = (testID, ...events) =>
  act(async () => fireGestureHandler(getByGestureTestId(testID), events));
const ruler = () => screen.getByRole("slider", { name: "Exposure" });

test("lens pills and a pinch set the zoom, within the camera's range", async () => {
  const { camera } = await openCamera();
  await tap("0.5× lens");
  expect(camera.showing.zoom).toBe(0.5);
  await gesture("zoom-pinch", { scale: 1 }, { scale: 1 }, { scale: 3 });
  expect(screen.getByRole("button", { name: "1× lens", selected: true })).toHaveTextContent("1.5×");
  await gesture("zoom-pinch", { scale: 1 }, { scale: 1 }, { scale: 50 });
  expect(camera.showing.zoom).toBe(10);
});

test("the ruler sets exposure in tenths up to ±2, also by screen reader; flipping resets it", async () => {
  const { camera } = await openCamera();
  await tap("Adjust exposure: off");
  await gesture("exposure-drag", {}, {}, { translationX: -72 });
  expect(ruler()).toHaveAccessibilityValue({ text: "+0.7 EV" });
  await gesture("exposure-drag", {}, {}, { translationX: 900 });
  fireEvent(ruler(), "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  expect(camera.showing.exposure).toBe(-1.9);
  await tap("Flip camera");
  expect(camera.showing).toMatchObject({ facing: "front", exposure: 0, zoom: 1 });
});

test("a tap focuses on that point of the view and shows the ring", async () => {
  const { camera } = await openCamera();
  const { width, height } = Dimensions.get("window");
  const viewHeight = height - sizes.tabBar;
  await gesture("focus-tap", { x: width / 2, y: 200 }, { x: width / 2, y: 200 });
  expect(camera.focused).toEqual([{ x: expect.closeTo((viewHeight * 0.75) / 2), y: expect.closeTo(200) }]);
  expect(screen.getByTestId("focus-ring")).toHaveStyle({ left: width / 2, top: 200 });
});

test("controls that wouldn't act are left out", async () => {
  await openCamera({ capabilities: { zoom: null, lenses: [], exposure: null, focus: false } });
  expect(screen.queryByRole("button", { name: /lens|exposure/ })).toBeNull();
  const enabled = ["zoom-pinch", "focus-tap"].map((testID) => getByGestureTestId(testID).config.enabled);
  expect(enabled).toEqual([false, false]);
});

test("guide and countdown start from Settings, and changing them here leaves Settings alone", async () => {
  const devices = createStandIns();
  await (await launch(devices)).changeSettings({ defaultGuide: "center", defaultCountdown: 10 });
  await openCamera({}, devices);
  expect(screen.getAllByTestId("guide-line")).toHaveLength(2);
  await tap("Countdown: 10 s");
  await tap("Guide: Center");
  expect(screen.getByTestId("guide-crop")).toBeOnTheScreen();
  expect((await launch(devices)).settings()).toMatchObject({ defaultGuide: "center", defaultCountdown: 10 });
});
