// AsyncStorage on iOS keeps a value up to this long inside its manifest, and a longer one in a file that it lists.
const INLINE_LENGTH = 1024;
const MANIFEST_NUDGE = "#";

/** An AsyncStorage that stays true to the disk through a kill or a failure, which the one on iOS doesn't. */
export function guardIosStorage(backend) {
  let queue = Promise.resolve();
  let unreadableFile = null;
  let manifestOwed = false;

  // In turn, so that no call is already on its way when the one before it fails.
  function inTurn(call) {
    const result = queue.then(() => (unreadableFile ? Promise.reject(unreadableFile) : call()));
    queue = result.catch(() => {});
    return result;
  }

  // It strikes a file that it can't read off the manifest. The key would then read as empty, and a write to any
  // key could make that permanent, so all calls fail until the next launch.
  async function read(keys, call) {
    try {
      return await call();
    } catch (error) {
      if (keys.includes(error.key)) unreadableFile = error;
      throw error;
    }
  }

  // It doesn't retry a failed write of the manifest, so a new file would go unlisted. A short value makes it.
  async function write(call) {
    if (manifestOwed) await backend.setItem(MANIFEST_NUDGE, MANIFEST_NUDGE);
    manifestOwed = true;
    await call();
    manifestOwed = false;
  }

  const getItem = (key) => read([key], () => backend.getItem(key));

  async function setItem(key, text) {
    const stored = await getItem(key);
    try {
      // Padded, because a value that shrinks into the manifest has its file deleted before that is written.
      await backend.setItem(key, text.padEnd(INLINE_LENGTH + 1));
    } catch (error) {
      // It caches a value even when the write fails, and would answer the next read with it.
      if (stored) await backend.setItem(key, stored).catch(() => {});
      throw error;
    }
  }

  return {
    getItem: async (key) => (await inTurn(() => getItem(key)))?.trimEnd() ?? null,
    multiGet: (keys) => inTurn(() => read(keys, () => backend.multiGet(keys))),
    setItem: (key, text) => inTurn(() => write(() => setItem(key, text))),
    multiSet: (pairs) => inTurn(() => write(() => backend.multiSet(pairs))),
    removeItem: (key) => inTurn(() => write(() => backend.removeItem(key))),
    multiRemove: (keys) => inTurn(() => write(() => backend.multiRemove(keys))),
  };
}
