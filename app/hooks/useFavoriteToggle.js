import { useActions, useDevices, useIsFavorite } from "./useStores";

/** The props of a heart button for a pose. */
export default function useFavoriteToggle(poseId) {
  const selected = useIsFavorite(poseId);
  const { toggleFavorite } = useActions();
  const { haptics } = useDevices();
  function onPress() {
    haptics.tap();
    toggleFavorite(poseId);
  }
  return { selected, icon: selected ? "heart" : "heart-outline", onPress };
}
