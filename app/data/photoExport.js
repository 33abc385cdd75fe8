import { MESSAGES } from "./messages";

/** Save to Photos, once for each shot. Both functions resolve to true when the shot is there, else null. */
export function createPhotoExport({ devices: { files, photos, system }, notify, shots }) {
  const running = new Map();

  async function copyToPhotos(id) {
    const shot = shots.find(id);
    if (!shot) return MESSAGES.exportFailed;
    if (shot.photosAssetId) return MESSAGES.alreadyExported;
    const photosAssetId = await photos.save(files.uri(shots.path(id)));
    if (!photosAssetId) return { ...MESSAGES.photosRefused, onPress: system.openSettings };
    await shots.patch(id, () => ({ photosAssetId }), { hold: true }).catch(() => {});
    return MESSAGES.exported;
  }

  async function run(id, { quiet }) {
    if (!running.has(id)) {
      const attempt = copyToPhotos(id).catch(() => MESSAGES.exportFailed);
      running.set(
        id,
        attempt.finally(() => running.delete(id)),
      );
    }
    const outcome = await running.get(id);
    const failed = outcome.type === "error";
    if (failed || !quiet) notify(outcome);
    return failed ? null : true;
  }

  return { exportShot: (id) => run(id, { quiet: false }), autoExport: (id) => run(id, { quiet: true }) };
}
