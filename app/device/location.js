import * as Location from "expo-location";
import { Platform } from "react-native";

// Either platform may answer with a remembered position, which could be from somewhere else.
const MAX_AGE_MS = 15000;

export const location = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  /** One fix, or null. It never opens a dialog, and has no time limit of its own. */
  async read() {
    const askedAt = Date.now();
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    const { coords, timestamp } = await Location.getCurrentPositionAsync({
      // Below High, Android relies on the network and leaves GPS off. At High, iOS holds out for ten metres.
      accuracy: Platform.OS === "android" ? Location.Accuracy.High : Location.Accuracy.Balanced,
      // Android takes this as the age of a remembered position that will do, and otherwise allows 2 s.
      timeInterval: MAX_AGE_MS,
      mayShowUserSettingsDialog: false,
    });
    if (askedAt - timestamp > MAX_AGE_MS) return null;
    return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
  },
};
