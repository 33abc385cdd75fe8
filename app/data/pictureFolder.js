const SUFFIXES = { original: ".jpg", thumbnail: ".thumb.jpg", deleted: ".deleted", partial: ".part" };

/** The files of one folder, named by id. A name says what state its file is in, so a kill leaves no doubt. */
export function createPictureFolder(files, folder) {
  const path = (id, kind = "original") => `${folder}/${id}${SUFFIXES[kind]}`;

  return {
    path,

    /** `write(partialPath)` may stop halfway; only a whole file is renamed to its real name. */
    async put(target, write) {
      const partial = target + SUFFIXES.partial;
      try {
        await write(partial);
        await files.rename(partial, target);
      } catch (error) {
        await files.remove(partial).catch(() => {});
        throw error;
      }
    },

    /** The ids that have each kind of file, and the partial files that a kill left behind. */
    async scan() {
      const found = { original: new Set(), thumbnail: new Set(), deleted: new Set(), partials: [] };
      const kinds = new Map(Object.entries(SUFFIXES).map(([kind, suffix]) => [suffix, kind]));
      for (const name of await files.list(folder)) {
        const dot = name.indexOf(".");
        if (dot < 1) continue;
        const id = name.slice(0, dot);
        if (name.endsWith(SUFFIXES.partial)) found.partials.push({ id, path: `${folder}/${name}` });
        else found[kinds.get(name.slice(dot))]?.add(id);
      }
      return found;
    },
  };
}
