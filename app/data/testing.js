import { setImmediate } from "node:timers";
import { createActions } from "./actions";
import { FORMATS } from "./formats";
import { newShot } from "./rows";
import { createStores } from "./stores";

export const PICTURE = { uri: "file:///cache/picture.jpg", width: 3024, height: 4032 };

/** Stores shots on the stand-ins, a minute apart and oldest first, as an earlier launch would have. */
export async function seedShots(devices, overrides) {
  const rows = overrides.map((fields, index) => {
    const id = fields.id ?? `shot_${Date.UTC(2026, 0, 1, 0, index)}_seeded`;
    return { ...newShot({ ...PICTURE, id, path: `shots/${id}.jpg` }), ...fields };
  });
  for (const { id, fileUri } of rows) {
    await devices.files.adopt(PICTURE.uri, fileUri);
    await devices.files.adopt(PICTURE.uri, `shots/${id}.thumb.jpg`);
  }
  await devices.storage.set("shots", FORMATS.shots.encode(rows));
  return rows;
}

/** Starts the data layer without React, as the app does at launch. `toasts` collects the titles shown. */
export function start(devices) {
  const toasts = [];
  const stores = createStores(devices, ({ title }) => toasts.push(title));
  const actions = createActions(stores);
  return {
    ...actions,
    stores,
    toasts,
    opened: stores.open(),
    capture: (options) => actions.saveCapture({ picture: PICTURE, camera: "back", ...options }),
    shots: stores.shots.document.get,
    customPoses: stores.customPoses.document.get,
    favorites: stores.favorites.get,
    settings: stores.settings.get,
  };
}

export async function launch(devices) {
  const app = start(devices);
  await app.opened;
  return app;
}

/** Lets work that nobody awaits, such as thumbnails, finish. The stand-ins use no timers unless told to. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));
