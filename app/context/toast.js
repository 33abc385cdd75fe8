import { AccessibilityInfo, Platform } from "react-native";
import Toast from "react-native-toast-message";

const VISIBLE_MS = { success: 1800, info: 4000, error: 5000 };

/** `type` is success, info or error. */
export function showToast({ type = "success", title, detail, onPress }) {
  Toast.show({ type, text1: title, text2: detail, visibilityTime: VISIBLE_MS[type], props: { onPress } });
  // A browser reads the toast's alert role by itself; phones have to be told.
  if (Platform.OS !== "web")
    AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}
