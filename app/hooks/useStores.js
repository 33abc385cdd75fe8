import { useContext, useEffect, useMemo, useSyncExternalStore } from "react";
import { LibraryContext } from "../context/LibraryContext";
import { builtInImages } from "../data/catalog";

const useLibrary = () => useContext(LibraryContext);

/** Re-renders only when what `select` returns changes. */
const useStore = (store, select = store.get) => useSyncExternalStore(store.subscribe, select);

export const useDevices = () => useLibrary().devices;
export const useActions = () => useLibrary().actions;
export const useSettings = () => useStore(useLibrary().settings);
export const useFavorites = () => useStore(useLibrary().favoriteIds);
export const usePoses = () => useStore(useLibrary().poses);

export function useShots() {
  const { shots } = useLibrary();
  return { shots: useStore(shots.newestFirst), ready: useStore(shots.ready) };
}

export function useShot(id) {
  const { shots } = useLibrary();
  return useStore(shots.byId, () => (id ? shots.find(id) : null));
}

export function useIsFavorite(poseId) {
  const { favoriteIds } = useLibrary();
  return useStore(favoriteIds, () => favoriteIds.get().has(poseId));
}

export function usePose(id) {
  const { customPoses, findPose } = useLibrary();
  return useStore(customPoses.byId, () => findPose(id));
}

export function useActivePose() {
  const { view, controls } = useLibrary().activePose;
  const { pose, position, count } = useStore(view);
  return { pose, position, count, ...controls };
}

function useStoredImage(album, row, kind) {
  const { pictureUri } = useLibrary();
  const uri = useStore(album.thumbnails, () => (row ? pictureUri(album, row.id, kind) : null));

  useEffect(() => {
    if (row && kind === "thumbnail") album.thumbnails.request(row);
  }, [album, row, kind]);

  return useMemo(() => uri && { uri }, [uri]);
}

/** An expo-image source for the "thumbnail" or the "original", or null while there is none. */
export const useShotImage = (shot, kind) => useStoredImage(useLibrary().shots, shot, kind);

/** An expo-image source for the "thumbnail", "reference" or "outline", or null while there is none. */
export function usePoseImage(pose, kind) {
  const stored = useStoredImage(useLibrary().customPoses, pose?.builtIn ? null : pose, kind);
  return pose?.builtIn ? builtInImages(pose.id)[kind] : stored;
}
