import { Linking } from "react-native";

export const system = { canOpenSettings: true, openSettings: () => Linking.openSettings() };
