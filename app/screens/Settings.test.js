import { screen } from "@testing-library/react-native";
import { renderApp } from "../testing/renderApp";
import { stored, tap, tapId, renderWithShots } from "../testing/user";
import { formatBytes } from "../utils/format";

const toggle = (name) => screen.getByRole("switch", { name });

test("starts with auto-save and location off, mirror on, and no countdown or guide", async () => {
  await renderApp({ route: "Settings" });
  expect(toggle("Auto-save to Photos")).not.toBeChecked();
  expect(toggle("Add location")).not.toBeChecked();
  expect(toggle("Mirror front camera")).toBeChecked();
  expect(screen.getByTestId("setting-defaultCountdown-0")).toBeSelected();
  expect(screen.getByTestId("setting-defaultGuide-off")).toBeSelected();
  expect(screen.getByText("Works offline, with no tracking")).toBeOnTheScreen();
});

test("stores every change", async () => {
  const devices = await renderApp({ route: "Settings" });
  await tap("Auto-save to Photos", "switch");
  await tap("Add location", "switch");
  await tap("Mirror front camera", "switch");
  await tapId("setting-defaultCountdown-10");
  await tapId("setting-defaultGuide-crop45");
  expect(await stored(devices, "settings")).toEqual({
    autoSaveToPhotos: true,
    locationEnabled: true,
    mirrorFront: false,
    defaultCountdown: 10,
    defaultGuide: "crop45",
  });
});

test("a change that can't be stored is reported and not shown as made", async () => {
  const devices = await renderApp({ route: "Settings" });
  devices.storage.failWrites = true;
  await tap("Auto-save to Photos", "switch");
  expect(screen.getByText("Couldn't save that change")).toBeOnTheScreen();
  expect(toggle("Auto-save to Photos")).not.toBeChecked();
});

test("shows the storage that the pictures use", async () => {
  const { devices } = await renderWithShots([{}, {}], "Settings");
  expect(screen.getByTestId("storage-used")).toHaveTextContent(formatBytes(await devices.files.usedBytes()));
});
