import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { guardIosStorage } from "./guardIosStorage";
import { splitValues } from "./splitValues";

export const storage = {
  ...splitValues(Platform.OS === "ios" ? guardIosStorage(AsyncStorage) : AsyncStorage),
  // Nothing else writes to a phone app's storage.
  watch: () => () => {},
};
