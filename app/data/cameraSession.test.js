import fc from "fast-check";
import { CAPTURE_TIMEOUT_MS, createCameraSession, OPEN_TIMEOUT_MS } from "./cameraSession";

const BACK = { facing: "back", mirrored: false };
const FRONT = { facing: "front", mirrored: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A session whose cameras open and expose only when told to. `results` has each exposure's outcome. */
function rig() {
  const session = createCameraSession();
  const results = [];
  const exposing = [];
  session.onExposure(({ picture }) =>
    picture.then(
      ({ facing }) => results.push(facing),
      () => results.push("failed"),
    ),
  );
  return {
    ...session,
    results,
    exposing,
    finishOpening() {
      const { mount, live } = session.getState();
      if (!mount || live) return;
      const take = () => new Promise((resolve) => exposing.push({ mount, finish: () => resolve(mount) }));
      session.opened(mount, {}, take);
    },
    async finishExposure() {
      exposing.shift()?.finish();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

function exposingOneOf(taps) {
  const session = rig();
  session.want(BACK);
  session.finishOpening();
  for (let tap = 0; tap < taps; tap += 1) session.tap(BACK);
  return session;
}

test("a tap on an idle camera reaches it before the tap's handler returns", () => {
  expect(exposingOneOf(1).exposing).toHaveLength(1);
});

test("however taps, flips and leaving interleave, each tap gives one photo from the camera it was meant for", () => {
  const events = fc.array(fc.constantFrom("tap", "tap", "flip", "leave", "opened", "exposed"), {
    maxLength: 30,
  });
  const property = fc.asyncProperty(events, async (sequence) => {
    const session = rig();
    const expected = [];
    let setup = BACK;
    session.want(setup);
    for (const event of sequence) {
      if (event === "flip") session.want((setup = setup === BACK ? FRONT : BACK));
      if (event === "leave") session.want(null);
      if (event === "opened") session.finishOpening();
      if (event === "exposed") await session.finishExposure();
      if (event === "tap") {
        session.tap(setup);
        expected.push(setup.facing);
      }
      expect(session.exposing.length).toBeLessThanOrEqual(1);
      for (const { mount } of session.exposing) expect(session.getState().mount).toBe(mount);
    }
    session.want(null);
    while (session.getState().mount) {
      session.finishOpening();
      await session.finishExposure();
    }
    expect(session.results).toEqual(expected);
  });
  return fc.assert(property, { seed: 7, numRuns: 200 });
});

test("a capture that never returns fails, and the next tap is taken on a fresh camera", async () => {
  const session = exposingOneOf(2);
  const stuck = session.exposing.shift();
  await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);
  expect(session.getState().mount.id).not.toBe(stuck.mount.id);
  session.finishOpening();
  await session.finishExposure();
  expect(session.results).toEqual(["failed", "back"]);
});

test("a photo that arrives after its time-out is still handed over", async () => {
  const session = exposingOneOf(1);
  await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);
  await session.finishExposure();
  expect(session.results).toEqual(["failed", "back"]);
});

test("a late photo is reported only at its exposure, so it takes that moment's pose and settings", async () => {
  const session = rig();
  const saved = [];
  let pose = "at the exposure";
  session.onExposure(async ({ picture }) => {
    const poseThen = pose;
    if (await picture.catch(() => null)) saved.push(poseThen);
  });
  session.tap(BACK);
  session.finishOpening();
  pose = "later";
  await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);
  await session.finishExposure();
  expect(saved).toEqual(["at the exposure"]);
});

test("leaving the app lets the exposure finish, and reports the taps behind it as failed", async () => {
  const session = exposingOneOf(3);
  session.leftApp();
  await session.finishExposure();
  expect([session.results, session.exposing]).toEqual([["failed", "back"], []]);
});

test("a camera that never opens fails its taps, and can be tried again", async () => {
  const session = rig();
  session.want(BACK);
  session.tap(BACK);
  await jest.advanceTimersByTimeAsync(OPEN_TIMEOUT_MS);
  expect([session.results, session.getState().failed]).toEqual([["failed"], true]);
  session.retry();
  session.finishOpening();
  expect(session.getState()).toMatchObject({ live: true, failed: false });
});
