const CONTENTS = {
  shots: "shots",
  customPoses: "custom poses",
  favorites: "favorites",
  settings: "settings",
};
const TRY_AGAIN = "Check that there is free space, then try again.";

const success = (title) => ({ type: "success", title });
const error = (title, detail) => ({ type: "error", title, detail });

/** Every toast that the stores and their actions show. */
export const MESSAGES = {
  unreadable: (key) =>
    error(`Couldn't load your ${CONTENTS[key]}`, "Nothing was erased. Try reopening the app."),
  damaged: (key) =>
    error(`Some of your ${CONTENTS[key]} couldn't be read`, "The rest are loaded. No photo was erased."),
  recovered: (key, count) => ({
    type: "info",
    title: `Recovered ${count} of your ${CONTENTS[key]}`,
    detail: "Look for “Untitled”.",
  }),
  captured: success("Saved to Shots"),
  captureFailed: error("Couldn't save photo"),
  detailsHeld: error("Photo kept, but not its details", "Free some space, and your next photo saves them."),
  changeFailed: error("Couldn't save that change", TRY_AGAIN),
  shotDeleted: success("Shot deleted"),
  deleteFailed: error("Couldn't delete that", "Nothing was removed. Try again."),
  exported: success("Saved to Photos"),
  alreadyExported: { type: "info", title: "Already in Photos" },
  exportFailed: error("Couldn't save to Photos", "The original is still in Shots."),
  photosRefused: error(
    "Photos access is off",
    "The original is still in Shots. Allow access in system settings.",
  ),
  shareFailed: error("Couldn't share this shot"),
  poseSaved: success("Custom pose saved"),
  poseFailed: error("Couldn't save this pose", TRY_AGAIN),
  poseDeleted: success("Custom pose deleted"),
  locationRefused: error("Location access is off", "Allow it in system settings, then turn this on again."),
};
