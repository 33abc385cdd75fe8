let catalog;
const imagesById = new Map();

// Both files are required on first use, so that launch doesn't wait for them.

export function builtInCatalog() {
  if (!catalog) {
    const poses = require("../../assets/poses/catalog.json");
    catalog = { poses, byId: new Map(poses.map((pose) => [pose.id, pose])) };
  }
  return catalog;
}

/** `{ reference, thumbnail, outline }`, as bundled image sources. */
export function builtInImages(id) {
  if (!imagesById.has(id)) imagesById.set(id, require("../../assets/poses/images").default[id]());
  return imagesById.get(id);
}
