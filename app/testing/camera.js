import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import catalog from "../../assets/poses/catalog.json";
import { createStandIns } from "../device/standIns";
import { createCameraStandIn } from "../device/standIns/camera";
import { renderApp } from "./renderApp";
import { stored, tapId } from "./user";

export const LEANING = catalog.find(({ title }) => title === "Leaning wall portrait");

/** Opens the Camera tab. `switches` are set on the stand-in camera before it opens. */
export function openCamera({ capabilities, ...switches } = {}, devices = createStandIns()) {
  devices.camera = Object.assign(createCameraStandIn(capabilities), switches);
  return renderApp({ devices });
}

/** Opens the Camera tab by way of a pose's detail screen. `poseIds` is the set that it was picked from. */
export async function openCameraWithPose(
  poseId = LEANING.id,
  poseIds = [poseId],
  devices = createStandIns(),
) {
  await renderApp({ devices, route: "PoseDetail", params: { poseId, poseIds } });
  await shootOpenPose();
  return devices;
}

/** Goes from a pose's detail screen to the camera, and lays out the room that Jest doesn't. */
export async function shootOpenPose() {
  await tapId("shoot-pose");
  const layout = { x: 0, y: 0, width: 374, height: 500 };
  fireEvent(await screen.findByTestId("camera-stage"), "layout", { nativeEvent: { layout } });
}

export const savedShots = async (devices) => (await stored(devices, "shots")) ?? [];

/** Moves fake timers on, and lets the app react. */
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export function setAppState(state) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === "change");
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}
