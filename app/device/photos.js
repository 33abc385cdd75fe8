import { Asset, getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";

const ADD_ONLY = true;

// A request pauses an Android app even when the answer is settled, and that closes the camera on waiting taps.
async function mayAdd() {
  const { granted, canAskAgain } = await getPermissionsAsync(ADD_ONLY);
  return granted || (canAskAgain && (await requestPermissionsAsync(ADD_ONLY)).granted);
}

export const photos = {
  /** The new asset's id, or null if add-only access is refused. */
  async save(uri) {
    return (await mayAdd()) ? (await Asset.create(uri)).id : null;
  },
};
