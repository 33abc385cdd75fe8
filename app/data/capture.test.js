import { createStandIns } from "../device/standIns";
import { launch, PICTURE, settle } from "./testing";

const POSE = { id: "wall", title: "Wall", subject: "solo", situation: "city", bodyPosition: "leaning" };

let devices, app;
beforeEach(async () => {
  devices = createStandIns();
  app = await launch(devices);
});
afterEach(() => jest.useRealTimers());

test("a shot inherits its pose's title and tags, and outlasts a restart", async () => {
  const { id } = await app.capture({ pose: POSE });
  expect(app.toasts).toEqual(["Saved to Shots"]);
  expect((await launch(devices)).shots()).toEqual([
    {
      id,
      fileUri: `shots/${id}.jpg`,
      width: 3024,
      height: 4032,
      takenAt: expect.stringMatching(/^\d{4}-.+Z$/),
      poseId: "wall",
      title: "Wall",
      subject: "solo",
      situation: "city",
      bodyPosition: "leaning",
      shotType: "portrait",
      isSelfie: false,
      isFavorite: false,
      camera: "back",
      mirrored: false,
      location: null,
      photosAssetId: null,
    },
  ]);
});

test.each([
  ["front", true, { isSelfie: true, mirrored: true }],
  ["front", false, { isSelfie: true, mirrored: false }],
  ["back", true, { isSelfie: false, mirrored: false }],
])("an unguided shot from the %s camera with mirror %s", async (camera, mirrored, expected) => {
  expect(await app.capture({ camera, mirrored })).toMatchObject({
    title: "Untitled",
    subject: null,
    ...expected,
  });
});

test("the file is whole before its row is written", async () => {
  let filesAtWrite;
  devices.storage.set = async () => (filesAtWrite = [...devices.files.contents]);
  const shot = await app.capture();
  expect(filesAtWrite).toEqual([[shot.fileUri, PICTURE.uri]]);
});

test.each([
  ["file write", () => ((devices.files.failWrites = true), PICTURE)],
  ["camera", () => Promise.reject(new Error("timed out"))],
])("a failed %s leaves no row and no file, and the next capture works", async (_, picture) => {
  expect(await app.capture({ picture: picture() })).toBeNull();
  expect(app.toasts).toEqual(["Couldn't save photo"]);
  expect([app.shots(), [...devices.files.contents]]).toEqual([[], []]);

  devices.files.failWrites = false;
  await app.capture();
  expect(app.shots()).toHaveLength(1);
});

test("a failed row write keeps the photo, and says so", async () => {
  devices.storage.failWrites = true;
  const shot = await app.capture({ pose: POSE });
  expect(app.toasts).toEqual(["Photo kept, but not its details"]);
  expect(app.shots()).toEqual([shot]);

  devices.storage.failWrites = false;
  expect((await launch(devices)).shots()).toMatchObject([{ id: shot.id, title: "Untitled" }]);
});

test("ten captures at once give ten shots", async () => {
  await Promise.all(Array.from({ length: 10 }, () => app.capture()));
  expect((await launch(devices)).shots()).toHaveLength(10);
});

test("a stuck row write, thumbnail or export doesn't keep the next original off the disk", async () => {
  await app.changeSettings({ autoSaveToPhotos: true });
  const stuck = () => new Promise(() => {});
  devices.files.shrink = devices.photos.save = stuck;
  await app.capture();
  devices.storage.set = stuck;
  app.capture();
  app.capture();
  await settle();
  expect(await devices.files.list("shots")).toEqual(Array(3).fill(expect.stringMatching(/^\w+\.jpg$/)));
});

describe("thumbnails", () => {
  const thumbnailOf = (shot) => devices.files.contents.get(app.stores.shots.thumbnails.pathOf(shot.id));

  test.each([
    [3024, 4032, 480],
    [4032, 3024, 640],
    [320, 240, 320],
  ])("a %i by %i photo gets one %i wide", async (width, height, expected) => {
    const shot = await app.capture({ picture: { uri: "photo", width, height } });
    await settle();
    expect(thumbnailOf(shot)).toBe(`photo?width=${expected}`);
  });

  test("the original stands in for one that can't be made, until the next launch makes it", async () => {
    jest.spyOn(devices.files, "shrink").mockRejectedValueOnce(new Error("out of memory"));
    const shot = await app.capture();
    await settle();
    expect(thumbnailOf(shot)).toBe(PICTURE.uri);

    app = await launch(devices);
    await app.stores.shots.thumbnails.request(shot);
    expect(thumbnailOf(shot)).toBe(`${PICTURE.uri}?width=480`);
  });
});

describe("location", () => {
  const locations = async () => (await launch(devices)).shots().map((shot) => shot.location);

  test("no position is read while it is off, and turning it on leaves older shots alone", async () => {
    await app.capture();
    await app.setLocationEnabled(true);
    expect(devices.location.reads).toBe(0);
    await app.capture();
    await app.setLocationEnabled(false);
    await app.capture();
    await settle();
    expect(await locations()).toEqual([null, devices.location.fix, null]);
    expect(devices.location.reads).toBe(1);
  });

  test("the setting counts as it was at the exposure", async () => {
    let deliver;
    const saving = app.capture({ picture: new Promise((resolve) => (deliver = resolve)) });
    await app.setLocationEnabled(true);
    deliver(PICTURE);
    await saving;
    expect([await locations(), devices.location.reads]).toEqual([[null], 0]);
  });

  test("a refusal leaves it off", async () => {
    devices.location.granted = false;
    expect(await app.setLocationEnabled(true)).toBeNull();
    expect([app.settings().locationEnabled, app.toasts]).toEqual([false, ["Location access is off"]]);
  });

  test.each([
    [2900, true],
    [3100, false],
    [Infinity, false],
  ])("the row doesn't wait for a fix that takes %d ms", async (delayMs, inTime) => {
    await app.setLocationEnabled(true);
    jest.useFakeTimers();
    devices.location.delayMs = delayMs;
    await app.capture();
    expect(await locations()).toEqual([null]);

    await jest.advanceTimersByTimeAsync(10000);
    expect(await locations()).toEqual([inTime ? devices.location.fix : null]);
  });

  test("a shared or exported file is the camera's, with no coordinates added", async () => {
    await app.setLocationEnabled(true);
    const { id, fileUri } = await app.capture();
    await settle();
    await app.shareShot(id);
    await app.exportShot(id);
    expect(app.shots()[0].location).toEqual(devices.location.fix);
    expect([...devices.share.shared, ...devices.photos.saved]).toEqual(
      Array(2).fill(devices.files.uri(fileUri)),
    );
    expect(devices.files.contents.get(fileUri)).toBe(PICTURE.uri);
  });
});
