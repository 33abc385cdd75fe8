import AsyncStorage from "@react-native-async-storage/async-storage";
import { impactAsync } from "expo-haptics";
import * as Location from "expo-location";
import { Asset, getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { settle } from "../data/testing";
import { haptics } from "./haptics";
import { location } from "./location";
import { photos } from "./photos";
import { share } from "./share";
import { storage } from "./storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const URI = "file:///app/Documents/shots/a.jpg";
beforeEach(() => jest.clearAllMocks());

test("storage keeps every AsyncStorage value far under Android's 2 MB", async () => {
  const text = "海".repeat(1_000_000);
  await storage.set("shots", text);
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...pairs.map(([, value]) => value.length * 3))).toBeLessThan(250_000);
  expect((await storage.get("shots")) === text).toBe(true);
});

describe("photos", () => {
  beforeEach(() => {
    getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    Asset.create.mockResolvedValue({ id: "ph://1" });
  });

  test("asks for add-only access and returns the new asset's id", async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    await expect(photos.save(URI)).resolves.toBe("ph://1");
    expect([requestPermissionsAsync.mock.calls, Asset.create.mock.calls]).toEqual([[[true]], [[URI]]]);
  });

  test("creates nothing after a refusal", async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });
    await expect(photos.save(URI)).resolves.toBeNull();
    expect(Asset.create).not.toHaveBeenCalled();
  });

  test.each([
    [{ granted: true, canAskAgain: true }, "ph://1"],
    [{ granted: false, canAskAgain: false }, null],
  ])("doesn't ask again once the answer is %j", async (answer, id) => {
    getPermissionsAsync.mockResolvedValue(answer);
    await expect(photos.save(URI)).resolves.toBe(id);
    expect([getPermissionsAsync.mock.calls, requestPermissionsAsync.mock.calls]).toEqual([[[true]], []]);
  });
});

describe("location", () => {
  function answer({ granted = true, ageMs = 0 }) {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 1.5, longitude: -2.5, accuracy: 30, altitude: 80 },
      timestamp: Date.now() - ageMs,
    });
  }

  test.each([
    ["ios", "Balanced"],
    ["android", "High"],
  ])("%s reads one fix at %s accuracy, without opening a dialog", async (system, accuracy) => {
    jest.replaceProperty(Platform, "OS", system);
    answer({});
    await expect(location.read()).resolves.toEqual({ lat: 1.5, lon: -2.5, accuracyM: 30 });
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy[accuracy],
      timeInterval: 15000,
      mayShowUserSettingsDialog: false,
    });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("drops a remembered fix", async () => {
    answer({ ageMs: 60_000 });
    await expect(location.read()).resolves.toBeNull();
  });

  test("reads nothing once permission has been taken away", async () => {
    answer({ granted: false });
    await expect(location.read()).resolves.toBeNull();
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test.each([true, false])("reports a permission answer of %s", async (granted) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    await expect(location.requestPermission()).resolves.toBe(granted);
  });
});

test("share hands over the file as a JPEG", async () => {
  await share.open(URI);
  expect(shareAsync).toHaveBeenCalledWith(URI, { mimeType: "image/jpeg", UTI: "public.jpeg" });
});

test("haptics are light, rigid and heavy, and harmless without a motor", async () => {
  impactAsync.mockRejectedValue(new Error("Unavailable"));
  Object.values(haptics).forEach((play) => play());
  await settle();
  expect(impactAsync.mock.calls.flat()).toEqual(["light", "rigid", "heavy"]);
});
