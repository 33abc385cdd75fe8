import { screen } from "@testing-library/react-native";
import { createStandIns } from "../device/standIns";
import { renderApp } from "../testing/renderApp";
import { tapId } from "../testing/user";

const mockLoaded = [];
jest.mock("../../assets/poses/catalog.json", () => mockLoaded.push("catalog"));
jest.mock("../../assets/poses/images", () => mockLoaded.push("images"));
jest.mock("minisearch", () => mockLoaded.push("search"));

test("the camera opens and shoots without the catalog, its index, or an answer from storage", async () => {
  const devices = createStandIns();
  devices.storage.get = () => new Promise(() => {});
  await renderApp({ devices });
  expect(screen.getByTestId("camera-live")).toBeOnTheScreen();

  await tapId("shutter");
  await tapId("shutter");
  expect([devices.camera.taken.length, mockLoaded]).toEqual([2, []]);
});
