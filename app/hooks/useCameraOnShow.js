import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import { useAppInFront } from "./useAppInFront";

/** `attended`: the user is on the Camera screen. `visible`: that, or it shows behind its Recipe sheet. */
export function useCameraOnShow() {
  const stack = useNavigation().getParent();
  const focused = useIsFocused();
  const inFront = useAppInFront();
  const underRecipe = useSyncExternalStore(
    useCallback((listener) => stack.addListener("state", listener), [stack]),
    () => stack.getState().routes.at(-1).name === "Recipe",
  );
  return { attended: inFront && focused, visible: inFront && (focused || underRecipe) };
}
