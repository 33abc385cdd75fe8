import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** iOS's "inactive", under a notification shade or a system prompt, still counts as in front. */
export const useAppInFront = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== "background");
