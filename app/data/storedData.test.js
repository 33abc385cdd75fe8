import { splitValues } from "../device/splitValues";
import { createStandIns } from "../device/standIns";
import { createAsyncStorageStandIn } from "../device/standIns/asyncStorage";
import version1 from "./fixtures/version1.json";
import { launch } from "./testing";

// Phones hold data like this, so the fixture never changes. A new format gets a new fixture beside it.
test("data stored by release 1.0 opens whole", async () => {
  const backend = createAsyncStorageStandIn();
  await backend.multiSet(Object.entries(version1.storage));
  const devices = createStandIns({ storage: splitValues(backend) });
  version1.files.forEach((path) => devices.files.contents.set(path, "picture"));

  const app = await launch(devices);

  const [wall, coffee] = app.shots();
  const [pose] = app.customPoses();
  expect(app.toasts).toEqual([]);
  expect(wall).toMatchObject({
    poseId: "leaning_wall_portrait",
    isFavorite: true,
    location: { lat: 38.7139, lon: -9.1334, accuracyM: 12 },
    photosAssetId: "content://media/external/images/media/41",
  });
  expect(coffee).toMatchObject({ title: "Coffee ☕", subject: null, mirrored: true });
  expect(pose).toMatchObject({ sourceShotId: coffee.id, extraSteps: ["Lift the cup", "Look outside"] });
  expect(app.favorites().map(({ poseId }) => poseId)).toEqual(["leaning_wall_portrait", pose.id]);
  expect(app.settings()).toMatchObject({ defaultCountdown: 3, defaultGuide: "thirds", mirrorFront: false });
  expect(app.stores.shots.thumbnails.pathOf(wall.id)).toBe(version1.files[1]);
  expect([...devices.files.contents.keys()]).toEqual(version1.files);
});
