import { createCapture } from "./capture";
import { MESSAGES } from "./messages";
import { createPhotoExport } from "./photoExport";
import { dropWhere, newCustomPose, newId, pickFields, titleOrUntitled } from "./rows";

const TAGS = ["subject", "situation", "bodyPosition"];
const SHOT_FIELDS = [...TAGS, "shotType", "isSelfie"];
const POSE_FIELDS = [...TAGS, "title", "steps", "extraSteps", "recipePhotographer", "recipeSubject"];

/** Everything a user can do to stored data. An action shows its own toast, and resolves to null on failure. */
export function createActions(stores) {
  const { devices, notify, shots, customPoses, favorites, settings } = stores;
  const { files, location, share, system } = devices;
  const { exportShot, autoExport } = createPhotoExport(stores);

  const action =
    (work, failure, success) =>
    async (...args) => {
      try {
        const result = await work(...args);
        if (success) notify(success);
        return result ?? true;
      } catch {
        notify(failure);
        return null;
      }
    };

  function editShot(id, fields) {
    return shots.patch(id, (shot) => ({
      ...pickFields(fields, SHOT_FIELDS),
      title: titleOrUntitled(fields.title ?? shot.title),
    }));
  }

  async function createCustomPose(shotId, fields) {
    const { width, height, mirrored } = shots.find(shotId);
    const id = newId("custom");
    const pose = {
      ...newCustomPose({ id, path: customPoses.path(id), width, height }),
      ...pickFields(fields, POSE_FIELDS),
      referenceMirrored: mirrored,
    };
    await customPoses.addFile(id, (path) => files.copy(shots.path(shotId), path));
    try {
      await customPoses.addRow(() => ({ ...pose, sourceShotId: shots.isRemoved(shotId) ? null : shotId }));
    } catch (error) {
      // The editor still holds what was typed, so a second try starts clean.
      await customPoses.remove(id);
      throw error;
    }
    customPoses.thumbnails.request(pose);
    return customPoses.find(id);
  }

  function editCustomPose(id, fields) {
    return customPoses.patch(id, () => ({
      ...pickFields(fields, POSE_FIELDS),
      updatedAt: new Date().toISOString(),
    }));
  }

  function toggleFavorite(poseId) {
    // Until the list has been read every heart looks empty, so a tap can only mean "add".
    const canRemove = favorites.isRead();
    return favorites.update((rows) => {
      if (rows.some((row) => row.poseId === poseId))
        return canRemove ? dropWhere("poseId", poseId)(rows) : rows;
      return customPoses.isRemoved(poseId) ? rows : [...rows, { poseId, addedAt: new Date().toISOString() }];
    });
  }

  const changeSettings = action(
    (changes) => settings.update((current) => ({ ...current, ...changes })),
    MESSAGES.changeFailed,
  );

  async function setLocationEnabled(locationEnabled) {
    if (locationEnabled && !(await location.requestPermission().catch(() => false))) {
      notify({ ...MESSAGES.locationRefused, onPress: system.openSettings });
      return null;
    }
    return changeSettings({ locationEnabled });
  }

  return {
    saveCapture: createCapture(stores, autoExport),
    editShot: action(editShot, MESSAGES.changeFailed),
    toggleShotFavorite: action(
      (id) => shots.patch(id, (shot) => ({ isFavorite: !shot.isFavorite })),
      MESSAGES.changeFailed,
    ),
    deleteShot: action(shots.remove, MESSAGES.deleteFailed, MESSAGES.shotDeleted),
    exportShot,
    shareShot: action((id) => share.open(files.uri(shots.path(id))), MESSAGES.shareFailed),
    toggleFavorite: action(toggleFavorite, MESSAGES.changeFailed),
    createCustomPose: action(createCustomPose, MESSAGES.poseFailed, MESSAGES.poseSaved),
    editCustomPose: action(editCustomPose, MESSAGES.poseFailed, MESSAGES.poseSaved),
    deleteCustomPose: action(customPoses.remove, MESSAGES.deleteFailed, MESSAGES.poseDeleted),
    changeSettings,
    setLocationEnabled,
  };
}
