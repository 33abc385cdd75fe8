import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";

/** While `dirty`, every way off the screen waits for `mayLeave()` to resolve to true. */
export default function useDiscardGuard(dirty, mayLeave) {
  const navigation = useNavigation();
  usePreventRemove(dirty, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== "web") return;
    const askBeforeClosing = (event) => event.preventDefault();
    window.addEventListener("beforeunload", askBeforeClosing);
    return () => window.removeEventListener("beforeunload", askBeforeClosing);
  }, [dirty]);
}
