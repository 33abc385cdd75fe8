import * as Location from "expo-location";

// Either platform may answer with a remembered position, which could be from somewhere else.
const MAX_AGE_MS = 15000;

export const location = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  /** One fix, or null. It never opens a dialog, and has no time limit of its own. */
  async read() {
    const askedAt = Date.now();
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    const { coords, timestamp } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    });
    if (askedAt - timestamp > MAX_AGE_MS) return null;
    return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
  },
};
