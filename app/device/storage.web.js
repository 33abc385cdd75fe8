import AsyncStorage from "@react-native-async-storage/async-storage";

export const storage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, [text].flat().join("")),
  remove: (key) => AsyncStorage.removeItem(key),

  /** Calls `onChange(key)` when another tab writes. */
  watch(onChange) {
    const listener = ({ key }) => onChange(key);
    window.addEventListener("storage", listener);
    return () => window.removeEventListener("storage", listener);
  },
};
