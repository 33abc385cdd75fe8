import { Directory } from "expo-file-system";
import { getInfoAsync, readDirectoryAsync } from "expo-file-system/legacy";
import { ImageManipulator } from "expo-image-manipulator";
import { Image } from "react-native";
import { launch, PICTURE, settle } from "../data/testing";
import { files } from "./files";
import { createStandIns } from "./standIns";

const ROOT = "file:///app/Documents/";
const mockDisk = new Map();
const mockFolders = new Set();

// Refuses what the Swift and Kotlin refuse: a missing source or folder, and a target that exists.
jest.mock("expo-file-system", () => {
  class Directory {
    constructor(uri) {
      this.uri = uri;
    }
    get exists() {
      return mockFolders.has(this.uri);
    }
    create({ idempotent }) {
      if (this.exists && !idempotent) throw new Error("Folder exists");
      mockFolders.add(this.uri);
    }
  }
  class File {
    constructor(uri) {
      if (!uri.startsWith("file://")) throw new Error("URI is not absolute");
      this.uri = uri;
      this.parentDirectory = new Directory(uri.slice(0, uri.lastIndexOf("/")));
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    write(text) {
      mockDisk.set(this.uri, text);
    }
    delete() {
      if (!mockDisk.delete(this.uri)) throw new Error("Path does not exist");
    }
    async copy(target, { overwrite } = {}) {
      await null;
      if (!this.exists || !target.parentDirectory.exists) throw new Error("Path does not exist");
      if (target.exists && !overwrite) throw new Error("Destination exists");
      target.write(mockDisk.get(this.uri));
    }
    async move(target, options) {
      await this.copy(target, options);
      this.delete();
    }
  }
  const Paths = { document: { uri: "file:///app/Documents/" }, join: (root, path) => root + path };
  return { Directory, File, Paths };
});
jest.mock("expo-file-system/legacy", () => ({ getInfoAsync: jest.fn(), readDirectoryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

let context, image;
beforeEach(() => {
  mockDisk.clear();
  mockFolders.clear();
  readDirectoryAsync.mockImplementation(async (folder) => {
    if (!mockFolders.has(folder)) throw new Error("Can't read directory");
    return [...mockDisk.keys()].filter((uri) => uri.startsWith(folder)).map((uri) => uri.split("/").pop());
  });
  image = {
    release: jest.fn(),
    saveAsync: jest.fn(
      async () => (mockDisk.set("file:///cache/small.jpg", "small"), { uri: "file:///cache/small.jpg" }),
    ),
  };
  context = { release: jest.fn(), resize: jest.fn(() => context), renderAsync: jest.fn(async () => image) };
  ImageManipulator.manipulate.mockReturnValue(context);
});

test("a capture, a custom pose and a delete leave exactly the right files", async () => {
  mockDisk.set(PICTURE.uri, "photo");
  const devices = createStandIns({ files });
  const app = await launch(devices);
  const shot = await app.capture();
  await settle();
  expect(Object.fromEntries(mockDisk)).toEqual({
    [`${ROOT}shots/${shot.id}.jpg`]: "photo",
    [`${ROOT}shots/${shot.id}.thumb.jpg`]: "small",
  });

  const pose = await app.createCustomPose(shot.id, { title: "Mine" });
  await app.deleteShot(shot.id);
  await settle();
  expect((await launch(devices)).toasts).toEqual([]);
  expect(Object.fromEntries(mockDisk)).toEqual({
    [`${ROOT}poses/${pose.id}.jpg`]: "photo",
    [`${ROOT}poses/${pose.id}.thumb.jpg`]: "small",
  });
});

test("a photo that can't be moved in doesn't stay behind in the cache", async () => {
  mockDisk.set(PICTURE.uri, "photo");
  jest.spyOn(Directory.prototype, "create").mockImplementationOnce(() => {
    throw new Error("No space left on device");
  });
  const app = await launch(createStandIns({ files }));
  await app.capture();
  expect([app.toasts, [...mockDisk]]).toEqual([["Couldn't save photo"], []]);
});

test("a missing folder lists as empty, and removing a missing file is not an error", async () => {
  await expect(files.list("shots")).resolves.toEqual([]);
  await expect(files.remove("shots/gone.jpg")).resolves.toBeUndefined();
});

test("shrinking asks for a JPEG of that width and frees its bitmaps, also on failure", async () => {
  await files.shrink("shots/a.jpg", 480);
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(`${ROOT}shots/a.jpg`);
  expect(context.resize).toHaveBeenCalledWith({ width: 480 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
  expect(image.release).toHaveBeenCalledTimes(1);

  context.renderAsync.mockRejectedValue(new Error("Out of memory"));
  await expect(files.shrink("shots/a.jpg", 480)).rejects.toThrow();
  expect(context.release).toHaveBeenCalledTimes(2);
});

test("iOS's size of 0 by 0 means that the file is not a picture", async () => {
  jest
    .spyOn(Image, "getSize")
    .mockResolvedValueOnce({ width: 3024, height: 4032 })
    .mockResolvedValueOnce({ width: 0, height: 0 });
  await expect(files.measure("shots/a.jpg")).resolves.toEqual({ width: 3024, height: 4032 });
  await expect(files.measure("shots/b.jpg")).rejects.toThrow("not a picture");
});

test("storage used is the size of the documents folder", async () => {
  getInfoAsync.mockImplementation(async (uri) => ({ exists: true, size: uri === ROOT ? 1234 : 0 }));
  await expect(files.usedBytes()).resolves.toBe(1234);
});
