import { createAlbum } from "./album";
import { createDocument } from "./document";
import { dropWhere, newCustomPose, newShot, patchWhere } from "./rows";

const HOLD = { hold: true };

/** The four stored collections, and the links between them. */
export function createStores(devices, notify) {
  const { storage } = devices;
  const settings = createDocument({ storage, key: "settings", notify });
  const favorites = createDocument({ storage, key: "favorites", notify });

  const clearLinks = (album, field, id) =>
    album.document.update(
      patchWhere(field, id, () => ({ [field]: null })),
      HOLD,
    );

  const shots = createAlbum({
    devices,
    notify,
    key: "shots",
    folderName: "shots",
    timeField: "takenAt",
    newRow: newShot,
    unlink: (id) => [clearLinks(customPoses, "sourceShotId", id)],
  });

  const customPoses = createAlbum({
    devices,
    notify,
    key: "customPoses",
    folderName: "poses",
    timeField: "createdAt",
    newRow: newCustomPose,
    unlink: (id) => [clearLinks(shots, "poseId", id), favorites.update(dropWhere("poseId", id), HOLD)],
  });

  const reloads = {
    settings: settings.load,
    favorites: favorites.load,
    shots: shots.reload,
    customPoses: customPoses.reload,
  };

  return {
    devices,
    notify,
    settings,
    favorites,
    shots,
    customPoses,

    /** Loads and recovers everything. Never rejects, and nothing has to wait for it. */
    open: () => Promise.all([settings.load(), favorites.load(), customPoses.open(), shots.open()]),

    /** Follows what another browser tab writes, so that this one doesn't write over it. Returns a stop function. */
    watch: () => storage.watch((key) => reloads[key]?.()),
  };
}
