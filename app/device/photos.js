import { Asset, requestPermissionsAsync } from "expo-media-library";

export const photos = {
  /** The new asset's id, or null if add-only access is refused. */
  async save(uri) {
    const { granted } = await requestPermissionsAsync(true);
    return granted ? (await Asset.create(uri)).id : null;
  },
};
