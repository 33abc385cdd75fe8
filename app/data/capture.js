import { MESSAGES } from "./messages";
import { newId, newShot } from "./rows";

const LOCATION_WAIT_MS = 3000;

function readFixInTime(location) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, LOCATION_WAIT_MS, null);
    location
      .read()
      .catch(() => null)
      .then((fix) => {
        clearTimeout(timer);
        resolve(fix);
      });
  });
}

/** File, then row, then everything that can wait: the thumbnail, the position and the copy in Photos. */
export function createCapture(
  { devices: { files, location }, notify, shots, customPoses, settings },
  autoExport,
) {
  async function addLocation(id, pendingFix) {
    const fix = await pendingFix;
    if (fix) await shots.patch(id, () => ({ location: fix }), { hold: true }).catch(() => {});
  }

  return async function saveCapture({ picture, pose, camera, mirrored }) {
    const id = newId("shot");
    const { locationEnabled, autoSaveToPhotos } = settings.get();
    const pendingFix = locationEnabled ? readFixInTime(location) : null;

    let shot;
    try {
      const { uri, width, height } = await picture;
      await shots.addFile(id, (path) => files.adopt(uri, path));
      shot = newShot({ id, path: shots.path(id), width, height, pose, camera, mirrored });
    } catch {
      notify(MESSAGES.captureFailed);
      return null;
    }

    try {
      const makeRow = () => (customPoses.isRemoved(shot.poseId) ? { ...shot, poseId: null } : shot);
      await shots.addRow(makeRow, { hold: true });
      notify(MESSAGES.captured);
    } catch {
      notify(MESSAGES.detailsHeld);
    }

    shots.thumbnails.request(shot);
    addLocation(id, pendingFix);
    if (autoSaveToPhotos) autoExport(id);
    return shot;
  };
}
