import { createStore } from "./store";

const SHORT_EDGE = 480;

/** Small copies for grid tiles. They are made one at a time, since each one decodes a full-size photo. */
export function createThumbnails({ files, folder, isRemoved }) {
  const paths = new Map();
  const requested = new Set();
  const changes = createStore(0);
  let queue = Promise.resolve();

  const announce = () => changes.set(changes.get() + 1);

  async function make({ id, width, height }) {
    if (paths.has(id) || isRemoved(id)) return;
    const path = folder.path(id, "thumbnail");
    try {
      const scale = Math.min(1, SHORT_EDGE / Math.min(width, height));
      const uri = await files.shrink(folder.path(id), Math.round(width * scale));
      await folder.put(path, (partial) => files.adopt(uri, partial));
      paths.set(id, path);
      if (isRemoved(id)) await files.remove(path);
    } catch {
      // A slow tile is better than a blank one. The next launch tries again.
      paths.set(id, folder.path(id));
    }
    announce();
  }

  return {
    subscribe: changes.subscribe,

    /** The file for a tile to show, or null until there is one. */
    pathOf: (id) => paths.get(id) ?? null,

    markMade(ids) {
      ids.forEach((id) => paths.set(id, folder.path(id, "thumbnail")));
      announce();
    },

    request(row) {
      if (!paths.has(row.id) && !requested.has(row.id)) {
        requested.add(row.id);
        queue = queue.then(() => make(row));
      }
      return queue;
    },
  };
}
