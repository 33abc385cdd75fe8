import { screen } from "@testing-library/react-native";
import { renderWithShots, stored, tap, tapId, willAnswer } from "../testing/user";

async function open() {
  const { devices } = await renderWithShots([
    { id: "older", title: "Older" },
    { id: "newer", title: "Newer" },
  ]);
  await tapId("shot-tile-newer");
  return devices;
}
const storedShot = async (devices) => (await stored(devices, "shots")).find(({ id }) => id === "newer");

test("saves to Photos once", async () => {
  const devices = await open();
  await tap("Save to Photos");
  await tap("In Photos");
  expect(devices.photos.saved).toHaveLength(1);
  expect((await storedShot(devices)).photosAssetId).toBe("asset-1");
});

test("a refusal of Photos gives a toast and keeps the original", async () => {
  const devices = await open();
  devices.photos.granted = false;
  await tap("Save to Photos");
  expect(screen.getByText("Photos access is off")).toBeOnTheScreen();
  expect(await devices.files.exists((await storedShot(devices)).fileUri)).toBe(true);
});

test("deletes only after confirmation, then shows the neighbour, and closes after the last", async () => {
  const devices = await open();
  const { fileUri } = await storedShot(devices);
  willAnswer("Cancel");
  await tap("Delete");
  expect(await devices.files.exists(fileUri)).toBe(true);

  willAnswer("Delete shot");
  await tap("Delete");
  expect(await devices.files.exists(fileUri)).toBe(false);
  expect(screen.getByTestId("viewer-title")).toHaveTextContent("Older");

  willAnswer("Delete shot");
  await tap("Delete");
  expect(await screen.findByText("No shots yet — open Camera.")).toBeOnTheScreen();
  expect(screen.queryByTestId("shot-detail")).toBeNull();
});
