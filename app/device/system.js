import { Linking } from "react-native";

export const system = { openSettings: () => Linking.openSettings() };
