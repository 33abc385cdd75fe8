import { createDocument } from "./document";
import { MESSAGES } from "./messages";
import { createPictureFolder } from "./pictureFolder";
import { dropWhere, patchWhere } from "./rows";
import { createStore, deriveStore } from "./store";
import { createThumbnails } from "./thumbnails";

const NONE = [];

/**
 * Rows that each own a picture file: the shots, and the custom poses. The files are the truth. A picture
 * exists from the rename that gives it its name until the rename that marks it deleted, and the rows are
 * brought into line afterwards, at the next launch if need be.
 *
 * `newRow` describes a file that has no row. `unlink(id)` starts the writes that clear links to a deleted row.
 */
export function createAlbum({
  devices: { storage, files },
  notify,
  key,
  folderName,
  timeField,
  newRow,
  unlink,
}) {
  const document = createDocument({ storage, key, notify });
  const folder = createPictureFolder(files, folderName);
  const ready = createStore(false);
  // Recovery leaves alone whatever this run has added or removed: that work is under way, not abandoned.
  const added = new Set();
  const removed = new Set();
  const isRemoved = (id) => removed.has(id);
  const isAbandoned = (id) => !added.has(id) && !removed.has(id);
  const thumbnails = createThumbnails({ files, folder, isRemoved });

  const newestFirst = deriveStore([document, ready], (rows, isReady) =>
    isReady ? [...rows].reverse() : NONE,
  );
  const byId = deriveStore([document], (rows) => new Map(rows.map((row) => [row.id, row])));

  /** Rows are stored oldest first, so a new one changes only the end of the document. A stored row wins. */
  function withRow(rows, row) {
    if (isRemoved(row.id) || rows.some(({ id }) => id === row.id)) return rows;
    let index = rows.length;
    while (index > 0 && rows[index - 1][timeField] > row[timeField]) index -= 1;
    const next = rows.slice();
    next.splice(index, 0, row);
    return next;
  }

  async function finishRemoval(id) {
    removed.add(id);
    const writes = await Promise.allSettled([
      document.update(dropWhere("id", id), { hold: true }),
      ...unlink(id),
    ]);
    const marker = folder.path(id, "deleted");
    // While a write is owed the marker stays, but emptied, so that deleting still frees a full disk.
    const done = writes.every(({ status }) => status === "fulfilled");
    await Promise.allSettled([
      files.remove(folder.path(id, "thumbnail")),
      done ? files.remove(marker) : files.truncate(marker),
    ]);
  }

  async function sweep({ original, thumbnail, deleted, partials }) {
    const strays = [...thumbnail].filter((id) => !original.has(id));
    const leftovers = [...partials, ...strays.map((id) => ({ id, path: folder.path(id, "thumbnail") }))];
    await Promise.allSettled([
      ...leftovers.filter(({ id }) => isAbandoned(id)).map(({ path }) => files.remove(path)),
      ...[...deleted].map(finishRemoval),
    ]);
  }

  async function restoreRows({ original }) {
    const known = byId.get();
    const found = [];
    for (const id of [...original].filter((id) => !known.has(id) && isAbandoned(id)).sort()) {
      const path = folder.path(id);
      // A file that isn't a readable picture gets no row, and stays where it is.
      const size = await files.measure(path).catch(() => null);
      if (size) found.push(newRow({ id, path, ...size }));
    }
    if (found.length === 0) return;
    await document.update((rows) => found.reduce(withRow, rows), { hold: true }).catch(() => {});
    notify(MESSAGES.recovered(key, found.length));
  }

  return {
    document,
    ready,
    newestFirst,
    byId,
    thumbnails,
    isRemoved,
    path: folder.path,
    find: (id) => byId.get().get(id) ?? null,

    async open() {
      const [found] = await Promise.all([folder.scan().catch(() => null), document.load()]);
      if (found) {
        thumbnails.markMade(found.thumbnail);
        await sweep(found);
      }
      ready.set(true);
      if (!found) return;
      const restored = document.whenRead.then(() => restoreRows(found));
      if (document.isRead()) await restored;
    },

    /** Catches up with another browser tab: its files first, so that its rows have pictures. */
    async reload() {
      await folder.scan().catch(() => {});
      await document.load();
    },

    addFile(id, write) {
      added.add(id);
      return folder.put(folder.path(id), write);
    },

    /** `makeRow` runs when the write does, so it can see a link's target being deleted meanwhile. */
    addRow: (makeRow, options) => document.update((rows) => withRow(rows, makeRow()), options),

    patch: (id, patch, options) => document.update(patchWhere("id", id, patch), options),

    async remove(id) {
      try {
        await files.rename(folder.path(id), folder.path(id, "deleted"));
      } catch (error) {
        if (await files.exists(folder.path(id))) throw error;
      }
      await finishRemoval(id);
    },
  };
}
