const STORE = "files";

// A Blob from IndexedDB is a handle, not the bytes, so holding all of them lets `uri` answer at once.
const blobs = new Map();
const urls = new Map();
let connection;

function connect() {
  connection ??= new Promise((resolve, reject) => {
    const request = indexedDB.open("guided-pose-camera", 1);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => {
      connection = undefined;
      reject(request.error);
    };
  });
  return connection;
}

async function transact(mode, work) {
  const transaction = (await connect()).transaction(STORE, mode, { durability: "strict" });
  const result = work(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(result);
    transaction.onabort = () => reject(transaction.error);
  });
}

/** Applies `{ path: blob }` in one transaction; null removes the path. */
async function commit(changes) {
  const entries = Object.entries(changes);
  await transact("readwrite", (store) =>
    entries.forEach(([path, blob]) => (blob ? store.put(blob, path) : store.delete(path))),
  );
  for (const [path, blob] of entries) {
    if (blob) blobs.set(path, blob);
    else blobs.delete(path);
    URL.revokeObjectURL(urls.get(path));
    urls.delete(path);
  }
}

function blobAt(path) {
  if (!blobs.has(path)) throw new Error(`No file at ${path}`);
  return blobs.get(path);
}

async function withBitmap(path, options, work) {
  const bitmap = await createImageBitmap(blobAt(path), options);
  try {
    return await work(bitmap);
  } finally {
    bitmap.close();
  }
}

export const files = {
  uri(path) {
    if (!urls.has(path) && blobs.has(path)) urls.set(path, URL.createObjectURL(blobs.get(path)));
    return urls.get(path) ?? null;
  },

  async adopt(sourceUri, path) {
    await commit({ [path]: await (await fetch(sourceUri)).blob() });
    URL.revokeObjectURL(sourceUri);
  },

  async list(folder) {
    const range = IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
    const [keys, values] = await transact("readonly", (store) => [
      store.getAllKeys(range),
      store.getAll(range),
    ]);
    keys.result.forEach((path, index) => blobs.set(path, values.result[index]));
    return keys.result.map((path) => path.slice(folder.length + 1));
  },

  exists: async (path) => (await transact("readonly", (store) => store.count(path))).result > 0,
  copy: async (from, to) => commit({ [to]: blobAt(from) }),
  rename: async (from, to) => commit({ [to]: blobAt(from), [from]: null }),
  remove: (path) => commit({ [path]: null }),
  truncate: (path) => commit({ [path]: new Blob() }),
  measure: (path) => withBitmap(path, {}, ({ width, height }) => ({ width, height })),
  usedBytes: async () => [...blobs.values()].reduce((total, blob) => total + blob.size, 0),

  shrink: (path, width) =>
    withBitmap(path, { resizeWidth: width, resizeQuality: "high" }, async (bitmap) => {
      const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
      canvas.getContext("2d").drawImage(bitmap, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg", quality: 0.8 }));
    }),

  async freeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
};
