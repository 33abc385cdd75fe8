import { createActions } from "./actions";
import { createActivePose } from "./activePose";
import { builtInCatalog } from "./catalog";
import { deriveStore } from "./store";
import { createStores } from "./stores";

/** Everything that the screens read and do: the stores, joined to the built-in catalog. */
export function createLibrary(devices, notify) {
  const stores = createStores(devices, notify);
  const { customPoses, favorites } = stores;

  const findPose = (id) => (id ? (customPoses.find(id) ?? builtInCatalog().byId.get(id) ?? null) : null);
  const activePose = createActivePose(findPose, customPoses.byId);

  const poses = deriveStore([customPoses.newestFirst], (custom) =>
    custom.length > 0 ? [...custom, ...builtInCatalog().poses] : builtInCatalog().poses,
  );

  function pictureUri(album, id, kind) {
    const path = kind === "thumbnail" ? album.thumbnails.pathOf(id) : album.path(id);
    return path && kind !== "outline" ? devices.files.uri(path) : null;
  }

  return {
    ...stores,
    poses,
    findPose,
    activePose,
    pictureUri,
    favoriteIds: deriveStore([favorites], (rows) => new Set(rows.map(({ poseId }) => poseId))),
    actions: { ...createActions(stores), choosePose: activePose.controls.choose },
  };
}
