import { guardIosStorage } from "./guardIosStorage";
import { createIosAsyncStorageStandIn, createIosDiskStandIn } from "./standIns/iosAsyncStorage";

const LONG = "x".repeat(2000);
const FULL = new Error("The disk is full");

let disk;
const launch = () => guardIosStorage(createIosAsyncStorageStandIn(disk));
beforeEach(async () => {
  disk = createIosDiskStandIn();
  await launch().setItem("shots", LONG);
});

/** Makes `disk[call]` fail on the files that `matches`, until the returned function is called. */
function breakDisk(call, matches = () => true) {
  const working = disk[call];
  disk[call] = (name, text) => (matches(name) ? Promise.reject(FULL) : working(name, text));
  return () => (disk[call] = working);
}

test("a short value comes back as it was, and a missing one as null", async () => {
  await launch().setItem("shots", "{}");
  expect([await launch().getItem("shots"), await launch().getItem("other")]).toEqual(["{}", null]);
});

test("a value that can't shrink on a full disk is still there, at once and after a restart", async () => {
  const storage = launch();
  breakDisk("write");
  await expect(storage.setItem("shots", "{}")).rejects.toBe(FULL);
  expect([await storage.getItem("shots"), await launch().getItem("shots")]).toEqual([LONG, LONG]);
});

test("a second try at a write whose manifest failed outlasts a restart", async () => {
  const storage = launch();
  const mend = breakDisk("write", (name) => name === "manifest.json");
  await expect(storage.multiSet([["shots#0a", LONG]])).rejects.toBe(FULL);
  mend();
  await storage.multiSet([["shots#0a", LONG]]);
  expect(await launch().multiGet(["shots#0a"])).toEqual([["shots#0a", LONG]]);
});

test("a file that fails to read once never passes for empty, and is back after a restart", async () => {
  const storage = launch();
  const mend = breakDisk("read", (name) => name === "shots");
  await expect(storage.getItem("shots")).rejects.toThrow();
  mend();
  await expect(storage.getItem("shots")).rejects.toThrow();
  await expect(storage.setItem("favorites", "{}")).rejects.toThrow();
  expect(await launch().getItem("shots")).toBe(LONG);
});

test("a manifest that fails to read once, as on a locked phone, is read again", async () => {
  const storage = launch();
  const mend = breakDisk("read");
  await expect(storage.getItem("shots")).rejects.toThrow();
  mend();
  expect(await storage.getItem("shots")).toBe(LONG);
});
