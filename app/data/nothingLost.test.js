import assert from "node:assert/strict";
import fc from "fast-check";
import { guardIosStorage } from "../device/guardIosStorage";
import { splitValues } from "../device/splitValues";
import { createStandIns } from "../device/standIns";
import { createAsyncStorageStandIn } from "../device/standIns/asyncStorage";
import { createFaultyRun, FAULT_KINDS } from "../device/standIns/faults";
import { createIosAsyncStorageStandIn, createIosDiskStandIn } from "../device/standIns/iosAsyncStorage";
import { MESSAGES } from "./messages";
import { PICTURE, settle, start } from "./testing";

const SEQUENCES = Number(process.env.SEQUENCES ?? 1000);

// Android's calls are transactions. On iOS each is several writes to disk, and a fault can fall between them.
// Parts are short, so that a few shots make a split value, but on iOS long enough to get files of their own.
const SYSTEMS = {
  Android: { partLength: 300, createBackend: createAsyncStorageStandIn, open: (backend) => backend },
  iOS: {
    partLength: 1400,
    createBackend: createIosDiskStandIn,
    open: (disk) => guardIosStorage(createIosAsyncStorageStandIn(disk)),
  },
};

/** A phone that outlives the app's runs, and a record of what the user was told had happened. */
function createWorld({ partLength, createBackend, open }) {
  const devices = createStandIns();
  const backend = createBackend();
  const world = {
    devices,
    backend,
    counter: 0,
    troubled: false,
    pictures: new Map(),
    refused: new Set(),
    deleting: new Map(),
    deleted: new Set(),
    facts: new Map(),

    launch(fault) {
      if (world.run) world.run.killed = true;
      const run = (world.run = createFaultyRun());
      run.plan(fault);
      const storage = splitValues(open(run.wrap(backend)), partLength);
      world.app = start({ ...devices, storage, files: run.wrap(devices.files) });
    },

    confirmNew(id, expected) {
      if (!world.facts.has(`${id} title`)) world.facts.set(`${id} title`, { id, read: title, expected });
    },

    /** A value is unknown while it is being changed, and must last once the change is confirmed. */
    async change(id, read, work) {
      const fact = { id, read };
      world.facts.set(`${id} ${read.name}`, fact);
      const { app } = world;
      if (await work()) fact.expected = read(app, id);
    },
  };
  return world;
}

const rowOf = (app, id) => [...app.shots(), ...app.customPoses()].find((row) => row.id === id);
const title = (app, id) => rowOf(app, id)?.title;
const shotHeart = (app, id) => rowOf(app, id)?.isFavorite;
const poseHeart = (app, id) => app.favorites().some(({ poseId }) => poseId === id);

async function remove(world, id, action) {
  world.deleting.set(id, (world.deleting.get(id) ?? 0) + 1);
  if (await action(id)) world.deleted.add(id);
  // A refused delete must leave the picture. One cut short by a kill may go either way.
  else world.deleting.set(id, world.deleting.get(id) - 1);
}

async function capture(world, pose) {
  const { app } = world;
  const uri = `picture-${world.counter++}`;
  const shot = await app.capture({ picture: { ...PICTURE, uri }, pose });
  if (!shot) return world.refused.add(uri);
  world.pictures.set(shot.id, uri);
  if (!app.toasts.includes(MESSAGES.detailsHeld.title)) world.confirmNew(shot.id, shot.title);
}

const ON_SHOT = {
  edit: (world, id) =>
    world.change(id, title, () => world.app.editShot(id, { title: `🙂 ${world.counter++}` })),
  favorite: (world, id) => world.change(id, shotHeart, () => world.app.toggleShotFavorite(id)),
  export: (world, id) => world.app.exportShot(id),
  delete: (world, id) => remove(world, id, world.app.deleteShot),
  async makePose(world, id) {
    const picture = world.devices.files.contents.get(`shots/${id}.jpg`);
    const pose = await world.app.createCustomPose(id, { title: `Pose ${world.counter++}` });
    if (!pose) return;
    world.pictures.set(pose.id, picture);
    world.confirmNew(pose.id, pose.title);
  },
};

const ON_POSE = {
  editPose: (world, id) =>
    world.change(id, title, () => world.app.editCustomPose(id, { title: `Pose ${world.counter++}` })),
  favoritePose: (world, id) => world.change(id, poseHeart, () => world.app.toggleFavorite(id)),
  deletePose: (world, id) => remove(world, id, world.app.deleteCustomPose),
};

function perform(world, { name, pick }) {
  const choose = (rows) => rows[pick % rows.length];
  const shot = choose(world.app.shots());
  const pose = choose(world.app.customPoses());
  if (name === "capture") return capture(world, pose);
  if (ON_SHOT[name] && shot) return ON_SHOT[name](world, shot.id);
  if (ON_POSE[name] && pose) return ON_POSE[name](world, pose.id);
}

async function play(system, steps) {
  const world = createWorld(SYSTEMS[system]);
  const rejections = [];
  world.launch(null);
  await world.app.changeSettings({ locationEnabled: true });

  for (const { relaunch, actions, fault } of steps) {
    if (relaunch || world.run.killed) world.launch(fault);
    else world.run.plan(fault);
    // A step's actions overlap each other, and a launch if there is one.
    for (const action of actions) {
      Promise.resolve(perform(world, action)).catch((error) => rejections.push(error));
      for (let tick = 0; tick < action.gap; tick += 1) await null;
    }
    await settle();
    world.troubled ||= world.run.faulted;
  }
  assert.deepEqual(rejections, [], "an action rejected");

  world.launch(null);
  await settle();
  return world;
}

function checkNothingLost({ app, devices, backend, pictures, refused, deleting, deleted, facts, troubled }) {
  const { contents } = devices.files;
  const rows = new Map([...app.shots(), ...app.customPoses()].map((row) => [row.id, row]));
  const pathOf = (row) => row.fileUri ?? row.referenceImage;
  const links = [
    ...app.shots().map((shot) => shot.poseId),
    ...app.customPoses().map((pose) => pose.sourceShotId),
    ...app.favorites().map((favorite) => favorite.poseId),
  ];
  const owned = new Set(
    [...rows.values()].flatMap((row) => [pathOf(row), pathOf(row).replace(".", ".thumb.")]),
  );

  for (const [id, picture] of pictures) {
    if (deleting.get(id)) continue;
    assert.ok(rows.has(id), "a confirmed photo or pose was lost");
    assert.equal(contents.get(pathOf(rows.get(id))), picture, "a row has the wrong picture");
  }
  for (const { id, read, expected } of facts.values()) {
    if (expected !== undefined && rows.has(id)) assert.equal(read(app, id), expected, "a change was lost");
  }
  for (const row of rows.values()) assert.ok(contents.get(pathOf(row)), "a row lacks its file");
  for (const id of deleted) assert.ok(!rows.has(id), "something deleted came back");
  for (const id of links) assert.ok(id === null || rows.has(id), "a link dangles");
  for (const [path, picture] of contents) {
    assert.ok(owned.has(path), `${path} is an orphan`);
    assert.ok(!refused.has(picture), "a refused capture was kept");
  }
  assert.ok(![...backend.rows.keys()].some((key) => key.includes("damaged")), "a document was damaged");
  if (!troubled)
    assert.equal(new Set(devices.photos.saved).size, devices.photos.saved.length, "exported twice");
}

const names = ["capture", "capture", "capture", "makePose", ...Object.keys({ ...ON_SHOT, ...ON_POSE })];
const action = fc.record({ name: fc.constantFrom(...names), pick: fc.nat(5), gap: fc.nat(40) });
const step = fc.record({
  relaunch: fc.constantFrom(false, false, false, true),
  actions: fc.array(action, { maxLength: 3 }),
  fault: fc.option(fc.record({ kind: fc.constantFrom(...FAULT_KINDS), at: fc.nat(20) }), { freq: 3 }),
});

test.each(Object.keys(SYSTEMS))(
  `%s loses nothing in ${SEQUENCES} sequences with a failure or a kill at any storage or file call`,
  (system) =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 20, size: "max" }), async (steps) =>
        checkNothingLost(await play(system, steps)),
      ),
      { seed: 2027, numRuns: SEQUENCES },
    ),
  SEQUENCES * 200,
);
