import { splitValues } from "../device/splitValues";
import { createStandIns } from "../device/standIns";
import { createAsyncStorageStandIn } from "../device/standIns/asyncStorage";
import { launch, PICTURE, seedShots, settle, start } from "./testing";

let devices;
beforeEach(() => {
  devices = createStandIns();
});

const titles = (app) => app.shots().map((shot) => shot.title);
const stored = (key) => JSON.parse(devices.storage.values.get(key));
const keptCopies = (key) =>
  [...devices.storage.values].filter(([name]) => name.startsWith(`${key}.damaged.`)).map(([, text]) => text);

test("a fresh install starts empty, with the defaults, and writes nothing", async () => {
  const app = await launch(devices);
  expect(app.settings()).toEqual({
    autoSaveToPhotos: false,
    locationEnabled: false,
    defaultCountdown: 0,
    defaultGuide: "off",
    mirrorFront: true,
  });
  expect([app.shots(), app.customPoses(), app.favorites(), app.toasts]).toEqual([[], [], [], []]);
  expect(devices.storage.values.size).toBe(0);
});

describe("damaged data", () => {
  test.each(["shots", "customPoses", "favorites", "settings"])(
    "bad JSON in %s is kept, and reported once",
    async (key) => {
      devices.storage.values.set(key, '{"version":1,"data":[{"id');
      expect((await launch(devices)).toasts).toEqual([expect.stringContaining("couldn't be read")]);
      expect((await launch(devices)).toasts).toEqual([]);
      expect(keptCopies(key)).toEqual(['{"version":1,"data":[{"id']);
    },
  );

  test("bad JSON stays in place if it can't be copied", async () => {
    devices.storage.values.set("favorites", "oops");
    jest.spyOn(devices.storage, "set").mockRejectedValueOnce(new Error("full"));
    const app = await launch(devices);
    expect(devices.storage.values.get("favorites")).toBe("oops");
    await app.toggleFavorite("a_pose");
    expect(keptCopies("favorites")).toEqual(["oops"]);
  });

  test("a bad row costs neither the other rows nor its own photo", async () => {
    await seedShots(devices, [{ title: "First" }, { title: "Second", subject: "crowd" }, { title: "Third" }]);
    expect(titles(await launch(devices))).toEqual(["First", "Untitled", "Third"]);
    expect(keptCopies("shots")[0]).toContain("Second");
  });

  test("null rows, repeated ids and ids that are paths are left out", async () => {
    const [good] = await seedShots(devices, [{ title: "Good" }]);
    const data = [null, 7, good, { ...good, title: "Twin" }, { ...good, id: "../escape" }];
    devices.storage.values.set("shots", JSON.stringify({ version: 1, data }));
    expect((await launch(devices)).shots()).toEqual([good]);
  });

  test("a bad setting falls back alone", async () => {
    await (await launch(devices)).changeSettings({ defaultCountdown: 7, defaultGuide: "thirds" });
    expect((await launch(devices)).settings()).toMatchObject({ defaultCountdown: 0, defaultGuide: "thirds" });
  });

  test("data from a later release is never written over", async () => {
    const later = '{"version":2,"data":{"pages":[]}}';
    devices.storage.values.set("shots", later);
    const app = await launch(devices);
    await app.capture();
    expect(app.toasts).toContain("Couldn't load your shots");
    expect(devices.storage.values.get("shots")).toBe(later);
  });
});

describe("a failed read", () => {
  async function launchUnread() {
    devices.storage.failReads = true;
    return launch(devices);
  }

  test("then a photo: the old shots and the new one all survive", async () => {
    await seedShots(devices, [{ title: "Old" }]);
    const app = await launchUnread();
    expect(app.shots()).toEqual([]);
    expect(app.toasts).toContain("Couldn't load your shots");

    devices.storage.failReads = false;
    await app.capture({ pose: { id: "p", title: "New" } });
    expect(titles(app)).toEqual(["Old", "New"]);
    expect(titles(await launch(devices))).toEqual(["Old", "New"]);
  });

  test("that persists holds the new shot until the old ones can be merged in", async () => {
    await seedShots(devices, [{ title: "Old" }]);
    const app = await launchUnread();
    await app.capture({ pose: { id: "p", title: "Held" } });
    expect(titles(app)).toEqual(["Held"]);
    expect(stored("shots").data).toHaveLength(1);

    devices.storage.failReads = false;
    await app.capture();
    expect(titles(await launch(devices))).toEqual(["Old", "Held", "Untitled"]);
  });

  test("doesn't put defaults over settings, or let an empty-looking heart remove a favorite", async () => {
    const first = await launch(devices);
    await first.changeSettings({ defaultCountdown: 10 });
    await first.toggleFavorite("kept");
    const app = await launchUnread();
    expect(await app.changeSettings({ mirrorFront: false })).toBeNull();

    devices.storage.failReads = false;
    await app.changeSettings({ mirrorFront: false });
    await app.toggleFavorite("kept");
    expect(stored("settings").data).toMatchObject({ defaultCountdown: 10, mirrorFront: false });
    expect(stored("favorites").data).toMatchObject([{ poseId: "kept" }]);
  });
});

test("overlapping changes all land, in fewer writes", async () => {
  const app = await launch(devices);
  const set = jest.spyOn(devices.storage, "set");
  await Promise.all([..."abcdefghij"].map((id) => app.toggleFavorite(id)));
  expect((await launch(devices)).favorites().map(({ poseId }) => poseId)).toEqual([..."abcdefghij"]);
  expect(set).toHaveBeenCalledTimes(1);
});

test("a change written by another browser tab is not written over", async () => {
  const [here, there] = [await launch(devices), await launch(devices)];
  here.stores.watch();
  await there.toggleFavorite("there");
  devices.storage.watchers.forEach((onChange) => onChange("favorites"));
  await here.toggleFavorite("here");
  expect(stored("favorites").data).toMatchObject([{ poseId: "there" }, { poseId: "here" }]);
});

test("10,000 shots load where reads over 2 MB fail", async () => {
  const backend = createAsyncStorageStandIn();
  const phone = () => ({ ...devices, storage: splitValues(backend) });
  await seedShots(phone(), Array(10000).fill({ title: "海辺で 🌊" }));
  await (await launch(phone())).capture();

  const app = await launch(phone());
  expect(app.toasts).toEqual([]);
  expect(titles(app)).toEqual([...Array(10000).fill("海辺で 🌊"), "Untitled"]);
});

test("every shot and custom pose still opens after the documents folder moves", async () => {
  const before = await launch(devices);
  const shot = await before.capture();
  const pose = await before.createCustomPose(shot.id, { title: "Mine" });
  expect([...devices.storage.values.values()].join()).not.toContain(devices.files.root);

  devices.files.root = "file:///moved/";
  const app = await launch(devices);
  await app.shareShot(shot.id);
  expect(devices.share.shared).toEqual([`file:///moved/shots/${shot.id}.jpg`]);
  expect(app.customPoses()[0].referenceImage).toBe(`poses/${pose.id}.jpg`);
  expect(devices.files.contents.get(app.customPoses()[0].referenceImage)).toBe(PICTURE.uri);
});

describe("recovery at launch", () => {
  test("an original with no row becomes an Untitled shot, with the id and time in its name", async () => {
    devices.files.contents.set("shots/shot_1767225600000_abc.jpg", "picture");
    const app = await launch(devices);
    expect(app.shots()).toMatchObject([
      { id: "shot_1767225600000_abc", title: "Untitled", takenAt: "2026-01-01T00:00:00.000Z", width: 3024 },
    ]);
    expect(app.toasts).toEqual(["Recovered 1 of your shots"]);
    expect((await launch(devices)).toasts).toEqual([]);
  });

  test("a lost index brings back every shot and custom pose", async () => {
    const first = await launch(devices);
    await first.createCustomPose((await first.capture()).id, { title: "Mine" });
    devices.storage.values.clear();
    const app = await launch(devices);
    expect([app.shots().length, app.customPoses().length]).toEqual([1, 1]);
  });

  test("partial and half-deleted files are cleared away, and unknown ones left alone", async () => {
    for (const name of ["a.jpg.part", "b.deleted", "b.thumb.jpg", "c.thumb.jpg", ".DS_Store", "notes.txt"]) {
      devices.files.contents.set(`shots/${name}`, "bytes");
    }
    devices.files.contents.set("shots/unreadable.jpg", "");
    expect((await launch(devices)).shots()).toEqual([]);
    expect(await devices.files.list("shots")).toEqual([".DS_Store", "notes.txt", "unreadable.jpg"]);
  });

  test("waits until the shots were really read, and a stored row wins", async () => {
    await seedShots(devices, [{ title: "Stored" }]);
    devices.files.contents.set("shots/shot_1800000000000_lost.jpg", "picture");
    devices.storage.failReads = true;
    const app = await launch(devices);
    expect(app.shots()).toEqual([]);

    devices.storage.failReads = false;
    await app.stores.shots.document.load();
    await settle();
    expect(titles(app)).toEqual(["Stored", "Untitled"]);
  });

  test("leaves a capture that is under way alone", async () => {
    let finishListing;
    const listed = new Promise((resolve) => (finishListing = resolve));
    const list = (folder) => listed.then(() => devices.files.list(folder));
    const rename = async (from, to) => {
      finishListing();
      await settle();
      return devices.files.rename(from, to);
    };
    const app = start({ ...devices, files: { ...devices.files, list, rename } });
    await app.capture({ pose: { id: "p", title: "Mid-launch" } });
    expect(titles(app)).toEqual(["Mid-launch"]);
  });

  test("keeps a row whose file is missing, and lets it be deleted", async () => {
    const [shot] = await seedShots(devices, [{}]);
    devices.files.contents.clear();
    const app = await launch(devices);
    expect(app.shots()).toEqual([shot]);
    await app.deleteShot(shot.id);
    expect((await launch(devices)).shots()).toEqual([]);
  });
});
