import { act, fireEvent, screen } from "@testing-library/react-native";
import { Alert } from "react-native";
import { seedShots } from "../data/testing";
import { createStandIns } from "../device/standIns";
import { renderApp } from "./renderApp";

const press = (element) => act(async () => void fireEvent.press(element));

export const tapId = async (testID) => press(await screen.findByTestId(testID));
export const tap = async (name, role = "button") => press(await screen.findByRole(role, { name }));
export const typeInto = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

/** Answers system dialogs from now on by pressing the button with this text. */
export function willAnswer(text) {
  return jest
    .spyOn(Alert, "alert")
    .mockClear()
    .mockImplementation((title, message, buttons) =>
      buttons.find((button) => button.text === text).onPress(),
    );
}

/** What a relaunch would read from a storage key. */
export const stored = async (devices, key) => JSON.parse(await devices.storage.get(key))?.data;

/** Opens the app on stored shots. A stack `route` is given the first of them. */
export async function renderWithShots(overrides, route = "Shots") {
  const devices = createStandIns();
  const shots = await seedShots(devices, overrides);
  await renderApp({ devices, route, params: { shotId: shots[0].id } });
  return { devices, shots };
}

const idsAfter = (prefix) =>
  screen.queryAllByTestId(new RegExp(`^${prefix}`)).map(({ props }) => props.testID.slice(prefix.length));

export const shownShotIds = () => idsAfter("shot-tile-");
export const shownPoseIds = () => idsAfter("pose-tile-");
