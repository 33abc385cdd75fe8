import AsyncStorage from "@react-native-async-storage/async-storage";
import { splitValues } from "./splitValues";

export const storage = {
  ...splitValues(AsyncStorage),
  // Nothing else writes to a phone app's storage.
  watch: () => () => {},
};
