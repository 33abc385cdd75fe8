import { createStandIns } from "../device/standIns";
import { launch, PICTURE, settle } from "./testing";

let devices, app, shot;
beforeEach(async () => {
  devices = createStandIns();
  app = await launch(devices);
  shot = await app.capture({ camera: "front", mirrored: true });
  await settle();
  app.toasts.length = 0;
});

describe("editing a shot", () => {
  test("changes the editable fields and nothing else", async () => {
    await app.editShot(shot.id, {
      title: "  Café 🙂 ",
      shotType: "product",
      isSelfie: false,
      fileUri: "elsewhere",
    });
    expect((await launch(devices)).shots()).toEqual([
      { ...shot, title: "Café 🙂", shotType: "product", isSelfie: false },
    ]);
  });

  test("a failed write is reported and changes nothing", async () => {
    devices.storage.failWrites = true;
    expect(await app.editShot(shot.id, { title: "Lost" })).toBeNull();
    expect([app.shots(), app.toasts]).toEqual([[shot], ["Couldn't save that change"]]);
  });
});

describe("Save to Photos", () => {
  test("twice gives one copy and one id, also after a restart", async () => {
    await app.exportShot(shot.id);
    const next = await launch(devices);
    await next.exportShot(shot.id);
    expect([...app.toasts, ...next.toasts]).toEqual(["Saved to Photos", "Already in Photos"]);
    expect(devices.photos.saved).toHaveLength(1);
    expect(next.shots()[0].photosAssetId).toBe("asset-1");
  });

  test("auto-save and a tap at the same time give one copy", async () => {
    await app.changeSettings({ autoSaveToPhotos: true });
    const save = devices.photos.save;
    devices.photos.save = (uri) => settle().then(() => save(uri));
    const { id, fileUri } = await app.capture();
    await app.exportShot(id);
    expect(devices.photos.saved).toEqual([devices.files.uri(fileUri)]);
  });

  test("a refusal keeps the original and allows another try", async () => {
    devices.photos.granted = false;
    expect(await app.exportShot(shot.id)).toBeNull();
    expect([app.shots(), app.toasts]).toEqual([[shot], ["Photos access is off"]]);
    devices.photos.granted = true;
    expect(await app.exportShot(shot.id)).toBe(true);
  });

  test("a failed write of the id doesn't lead to a second copy", async () => {
    devices.storage.failWrites = true;
    await app.exportShot(shot.id);
    await app.exportShot(shot.id);
    expect(devices.photos.saved).toHaveLength(1);
  });
});

describe("deleting a shot", () => {
  test("removes its files, and a pose made from it keeps its own picture", async () => {
    const pose = await app.createCustomPose(shot.id, { title: "Mine" });
    await app.deleteShot(shot.id);
    expect(await devices.files.list("shots")).toEqual([]);
    expect(devices.files.contents.get(pose.referenceImage)).toBe(PICTURE.uri);
    expect((await launch(devices)).customPoses()).toEqual([{ ...pose, sourceShotId: null }]);
  });

  test("frees its space when no row can be written, and stays deleted", async () => {
    devices.storage.failWrites = true;
    await app.deleteShot(shot.id);
    expect([app.shots(), [...devices.files.contents.values()]]).toEqual([[], [""]]);

    devices.storage.failWrites = false;
    expect((await launch(devices)).shots()).toEqual([]);
    expect(devices.files.contents.size).toBe(0);
  });
});

describe("custom poses", () => {
  test("take the shot's mirroring, and keep it through an edit", async () => {
    const pose = await app.createCustomPose(shot.id, {
      title: "Mine",
      subject: "selfie",
      extraSteps: ["Chin down"],
    });
    await app.editCustomPose(pose.id, { extraSteps: ["Chin down", "Laugh"] });
    expect((await launch(devices)).customPoses()).toMatchObject([
      {
        title: "Mine",
        builtIn: false,
        referenceMirrored: true,
        sourceShotId: shot.id,
        extraSteps: ["Chin down", "Laugh"],
      },
    ]);
  });

  test.each(["files", "storage"])("a failed write to %s leaves no pose behind", async (device) => {
    devices[device].failWrites = true;
    expect(await app.createCustomPose(shot.id, { title: "Mine" })).toBeNull();
    expect(app.toasts).toEqual(["Couldn't save this pose"]);

    devices[device].failWrites = false;
    expect((await launch(devices)).customPoses()).toEqual([]);
    expect(await devices.files.list("poses")).toEqual([]);
  });

  test("deleting one clears its favorite and unlinks its shots, even one still being saved", async () => {
    const pose = await app.createCustomPose(shot.id, { title: "Mine" });
    await app.toggleFavorite(pose.id);
    await app.capture({ pose });
    const late = app.capture({ pose, picture: settle().then(() => PICTURE) });
    await app.deleteCustomPose(pose.id);
    await late;

    const next = await launch(devices);
    expect(next.shots().map(({ poseId }) => poseId)).toEqual([null, null, null]);
    expect([next.customPoses(), next.favorites(), await devices.files.list("poses")]).toEqual([[], [], []]);
  });
});
