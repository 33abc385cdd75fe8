import { act, render } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform } from "react-native";
import { phone, PHONES, resetPhone } from "../standIns/cameraLibraries";
import expoCamera from "./expoCamera";
import visionCamera from "./visionCamera";

jest.mock("expo-camera", () => require("../standIns/cameraLibraries").expoCameraLibrary);
jest.mock("react-native-vision-camera", () => require("../standIns/cameraLibraries").visionCameraLibrary);

afterEach(() => jest.restoreAllMocks());

function holding(os, changes) {
  jest.replaceProperty(Platform, "OS", os);
  resetPhone({
    device: os === "ios" ? PHONES.iphoneWithThreeLenses : PHONES.androidWithUltraWide,
    ...changes,
  });
}

async function open({ Preview }, props) {
  const ref = createRef();
  const all = {
    facing: "back",
    mirrored: false,
    zoom: 1,
    exposure: 0,
    onReady: jest.fn(),
    onError: jest.fn(),
    ...props,
  };
  const { rerender } = render(<Preview ref={ref} {...all} />);
  await act(async () => {});
  return {
    ...all,
    ...ref.current,
    capabilities: all.onReady.mock.lastCall?.[0],
    set: (changes) => rerender(<Preview ref={ref} {...all} {...changes} />),
  };
}

const labels = ({ capabilities }) => capabilities.lenses.map(({ label }) => label);

describe.each([
  ["expo-camera", "ios", expoCamera],
  ["expo-camera", "android", expoCamera],
  ["Vision Camera", "ios", visionCamera],
  ["Vision Camera", "android", visionCamera],
])("the contract: %s on %s", (_, os, adapter) => {
  beforeEach(() => holding(os));

  test.each([true, false])("reports permission as %s", async (granted) => {
    phone.granted = granted;
    expect([await adapter.hasPermission(), await adapter.requestPermission()]).toEqual([granted, granted]);
  });

  test("describes itself once running, with 1× and every lens inside its zoom range", async () => {
    const { capabilities, focus } = await open(adapter);
    expect(Object.keys(capabilities).sort()).toEqual([
      "aspect",
      "exposure",
      "focus",
      "lenses",
      "previewMirrored",
      "zoom",
    ]);
    expect(capabilities).toMatchObject({ aspect: 3 / 4, previewMirrored: false, focus: Boolean(focus) });
    const zooms = capabilities.lenses.map(({ zoom }) => zoom);
    expect(zooms).toEqual([...zooms].sort((a, b) => a - b));
    expect(Math.min(1, ...zooms)).toBeGreaterThanOrEqual(capabilities.zoom.min);
    expect(Math.max(1, ...zooms)).toBeLessThanOrEqual(capabilities.zoom.max);
  });

  test("takes a full-quality, upright picture as a file", async () => {
    const picture = await (await open(adapter)).takePicture();
    expect(picture).toEqual({
      uri: expect.stringMatching(/^file:\/\/\/.+\.jpg$/),
      width: 3024,
      height: 4032,
    });
    expect(phone.quality).toBe(1);
  });

  test("gives the library no position or other tag to write into the file", async () => {
    await (await open(adapter)).takePicture();
    expect(phone.otherSettings).toEqual({});
  });

  test.each([
    ["back", false],
    ["front", false],
    ["front", true],
  ])("%s camera, mirrored %s: the photo is flipped only when asked", async (facing, mirrored) => {
    await (await open(adapter, { facing, mirrored })).takePicture();
    expect([phone.position ?? phone.props.facing, phone.photoMirrored]).toEqual([facing, mirrored]);
  });

  test("rejects a failed capture", async () => {
    phone.captureFails = true;
    await expect((await open(adapter)).takePicture()).rejects.toThrow("Capture failed");
  });

  test("reports a camera that won't open", async () => {
    phone.broken = true;
    const { onReady, onError } = await open(adapter);
    expect(onError).toHaveBeenCalledTimes(1);
    expect(onReady).not.toHaveBeenCalled();
  });
});

describe("what reaches Vision Camera", () => {
  test("JPEG at the largest 4:3 size, which also decides the sensor's format", async () => {
    holding("ios");
    await open(visionCamera);
    const [output] = phone.props.outputs;
    expect(output.options).toEqual({
      containerFormat: "jpeg",
      quality: 1,
      targetResolution: { width: 30000, height: 40000 },
    });
    expect(phone.props).toMatchObject({
      constraints: [{ resolutionBias: output }],
      orientationSource: "device",
    });
  });

  // Mirroring doubles these four into the eight EXIF orientations.
  test.each(
    [false, true].flatMap((mirrored) => [
      ["up", mirrored, 4032, 3024],
      ["down", mirrored, 4032, 3024],
      ["left", mirrored, 3024, 4032],
      ["right", mirrored, 3024, 4032],
    ]),
  )("orientation %s, mirrored %s, is stored as %i×%i", async (orientation, mirrored, width, height) => {
    holding("android", { orientation });
    const camera = await open(visionCamera, { facing: "front", mirrored });
    expect(await camera.takePicture()).toMatchObject({ width, height });
  });

  test("a photo's memory is released even when it can't be written", async () => {
    holding("android", { diskFull: true });
    await expect((await open(visionCamera)).takePicture()).rejects.toThrow("Full");
    expect(phone.dispose).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["ios", "iphoneWithThreeLenses", ["0.5×", "1×", "3×"], [1, 2, 6]],
    ["ios", "iphoneWithTelephoto", ["1×", "2×"], [1, 2]],
    ["ios", "iphoneWithOneLens", [], []],
    ["android", "androidWithUltraWide", ["0.6×", "1×"], [0.6, 1]],
    ["android", "androidWithOneLens", [], []],
  ])("%s: the lenses of %s", async (os, model, pills, zooms) => {
    holding(os, { device: PHONES[model] });
    const camera = await open(visionCamera);
    const sent = camera.capabilities.lenses.map(({ zoom }) => {
      camera.set({ zoom });
      return phone.setZoom.mock.lastCall[0];
    });
    expect([labels(camera), sent]).toEqual([pills, zooms]);
  });

  test("an iPhone asks for every lens and opens on the main one; Android takes its default camera", async () => {
    holding("ios");
    await open(visionCamera);
    expect([phone.filter.physicalDevices.length, phone.props.zoom]).toEqual([3, 2]);
    holding("android");
    await open(visionCamera, { zoom: 100 });
    expect([phone.filter, phone.props.zoom, phone.setZoom.mock.calls]).toEqual([
      undefined,
      undefined,
      [[30]],
    ]);
  });

  test.each([
    ["ios", "EV", [-2, -0.3, 0.7, 2]],
    ["android", null, [-12, -2, 4, 12]],
  ])("%s: exposure in its own unit", async (os, unit, biases) => {
    holding(os);
    const camera = await open(visionCamera);
    [-2, -0.3, 0.7, 2].forEach((exposure) => camera.set({ exposure }));
    expect(phone.setExposureBias.mock.calls.flat()).toEqual([0, ...biases]);
    expect(camera.capabilities.exposure).toEqual({ unit });
  });

  test("a camera without exposure bias or metering offers neither", async () => {
    const fixed = {
      supportsExposureBias: false,
      supportsFocusMetering: false,
      supportsExposureMetering: false,
    };
    holding("android", { device: { ...PHONES.androidWithOneLens, ...fixed } });
    expect((await open(visionCamera)).capabilities).toMatchObject({ exposure: null, focus: false });
    expect(phone.setExposureBias).not.toHaveBeenCalled();
  });

  test("a focus point goes through in view points, and a superseded request is no error", async () => {
    const cancelled = () => jest.fn(() => Promise.reject(new Error("Cancelled by another request")));
    holding("android", { focusTo: cancelled(), setZoom: cancelled() });
    const camera = await open(visionCamera);
    await camera.focus({ x: 120, y: 300 });
    expect(phone.focusTo).toHaveBeenCalledWith({ x: 120, y: 300 });
    expect(camera.onError).not.toHaveBeenCalled();
  });

  test.each([
    [32, true],
    [33, false],
  ])("Android API %i with mirror off: front preview mirrored is %s", async (version, previewMirrored) => {
    holding("android");
    jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    expect((await open(visionCamera, { facing: "front" })).capabilities).toMatchObject({ previewMirrored });
  });
});

describe("what reaches expo-camera", () => {
  test("no exposure, no focus point and no zoom figure are offered", async () => {
    holding("android");
    const camera = await open(expoCamera, { facing: "front" });
    expect(camera.capabilities).toMatchObject({
      exposure: null,
      focus: false,
      lenses: [],
      previewMirrored: true,
    });
    expect([camera.capabilities.zoom.exact, phone.props.zoom]).toEqual([false, 0]);
    camera.set({ zoom: camera.capabilities.zoom.max });
    expect(phone.props.zoom).toBe(1);
  });

  test("an iPhone's pills choose lenses by name", async () => {
    holding("ios");
    const camera = await open(expoCamera);
    expect(labels(camera)).toEqual(["Ultra", "Wide", "Tele"]);
    camera.set({ zoom: camera.capabilities.lenses[2].zoom });
    expect(phone.props).toMatchObject({ selectedLens: "Back Telephoto Camera", zoom: 0 });
  });

  test.each([[["Back Camera"]], [["Rückkamera", "Rückseitige Telefotokamera"]]])(
    "%j gives no pills",
    async (lensNames) => {
      holding("ios", { lensNames });
      expect(labels(await open(expoCamera))).toEqual([]);
    },
  );
});
