import { Alert } from "react-native";

/** Asks before something is destroyed. Resolves to true if the user goes ahead. */
export default function confirm({ title, message, confirmLabel, cancelLabel = "Cancel" }) {
  return new Promise((resolve) =>
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        { text: confirmLabel, style: "destructive", onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false), userInterfaceStyle: "dark" },
    ),
  );
}
