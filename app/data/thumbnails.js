import { createStore } from "./store";

const SHORT_EDGE = 480;

/** Small copies for grid tiles. They are made one at a time, since each one decodes a full-size photo. */
export function createThumbnails({ files, folder, isRemoved }) {
  let made = new Set();
  const failed = new Set();
  const requested = new Set();
  const changes = createStore(0);
  let queue = Promise.resolve();

  const announce = () => changes.set(changes.get() + 1);

  async function make({ id, width, height }) {
    if (made.has(id) || isRemoved(id)) return;
    const path = folder.path(id, "thumbnail");
    try {
      const scale = Math.min(1, SHORT_EDGE / Math.min(width, height));
      const uri = await files.shrink(folder.path(id), Math.round(width * scale));
      await folder.put(path, (partial) => files.adopt(uri, partial));
      made.add(id);
      if (isRemoved(id)) await files.remove(path);
    } catch {
      failed.add(id);
    }
    announce();
  }

  return {
    subscribe: changes.subscribe,

    /** The file for a tile to show, or null until there is one. */
    pathOf(id) {
      if (made.has(id)) return folder.path(id, "thumbnail");
      // A slow tile is better than a blank one. The next launch tries again.
      return failed.has(id) ? folder.path(id) : null;
    },

    markMade(ids) {
      made = new Set([...made, ...ids]);
      announce();
    },

    request(row) {
      if (!made.has(row.id) && !requested.has(row.id)) {
        requested.add(row.id);
        queue = queue.then(() => make(row));
      }
      return queue;
    },
  };
}
