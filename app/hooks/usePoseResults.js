import { useEffect, useMemo, useState } from "react";
import { filterPoses } from "../utils/poseFilters";
import { buildIndexInSlices } from "../utils/search/buildIndex";
import { useFavorites, usePoses } from "./useStores";

const finishedIndexes = new WeakMap();

/** The latest finished index, or null before the first. It is built from the first use, not at launch. */
function usePoseIndex(poses, needed) {
  const [latest, setLatest] = useState(null);
  useEffect(() => {
    if (!needed || finishedIndexes.has(poses)) return undefined;
    return buildIndexInSlices(poses, (index) => {
      finishedIndexes.set(poses, index);
      setLatest(index);
    });
  }, [needed, poses]);
  return finishedIndexes.get(poses) ?? latest;
}

/** `found` is what the query finds, and `results` what the filters leave of that. Without a query, no index is built. */
export default function usePoseResults(filters, query) {
  const poses = usePoses();
  const index = usePoseIndex(poses, query !== undefined);
  const searching = query?.trim() ? index : null;
  const { found, closest } = useMemo(
    () => searching?.lookUp(query) ?? { found: poses },
    [poses, query, searching],
  );

  // Otherwise each heart would make a new list, and so redraw every tile.
  const allFavorites = useFavorites();
  const favorites = filters.favoritesOnly ? allFavorites : null;
  const results = useMemo(() => filterPoses(found, filters, favorites), [favorites, filters, found]);
  return { found, closest, results };
}
