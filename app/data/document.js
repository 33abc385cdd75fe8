import { FORMATS } from "./formats";
import { MESSAGES } from "./messages";
import { createStore } from "./store";

const apply = (value, { change }) => change(value);

/**
 * One storage key as a store. Reads and writes go through one queue, each change is applied to the latest
 * value, and nothing is written until the stored value has been read.
 */
export function createDocument({ storage, key, notify }) {
  const format = FORMATS[key];
  const view = createStore(format.empty);
  let saved = null;
  let lastWriteFailed = false;
  let waiting = [];
  let held = [];
  let queue = Promise.resolve();
  let nextWrite;
  let markRead;
  const whenRead = new Promise((resolve) => (markRead = resolve));

  function enqueue(task) {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  }

  const publish = () => view.set(held.reduce(apply, saved ?? format.empty));

  async function write(value) {
    // A write that reports failure may still have landed, so the next one is never skipped.
    lastWriteFailed = true;
    await storage.set(key, format.encode(value));
    lastWriteFailed = false;
  }

  async function read() {
    const text = await storage.get(key);
    const { value, damaged } = text === null ? { value: format.empty } : format.decode(text);
    if (damaged) {
      await storage.set(`${key}.damaged.${Date.now()}`, text);
      notify(MESSAGES.damaged(key));
      await write(value).catch(() => {});
    }
    saved = value;
    publish();
    markRead();
  }

  async function writeWaiting() {
    const batch = waiting;
    waiting = [];
    try {
      if (!saved) await read();
      const next = [...held, ...batch].reduce(apply, saved);
      if (next !== saved || lastWriteFailed) await write(next);
      saved = next;
      held = [];
    } catch (error) {
      held.push(...batch.filter(({ hold }) => hold));
      throw error;
    } finally {
      publish();
    }
  }

  const load = () =>
    enqueue(() => {
      saved = null;
      return read().catch(() => notify(MESSAGES.unreadable(key)));
    });

  return {
    get: view.get,
    subscribe: view.subscribe,
    isRead: () => saved !== null,
    whenRead,
    load,

    /**
     * Resolves once `change(value)` is stored; changes made during a write share the next one. If the write
     * fails it rejects and the change is dropped, unless `hold` is set: then the change shows anyway and goes
     * out with the next write. That is for changes that mirror something already done, such as a saved file.
     */
    update(change, { hold = false } = {}) {
      if (waiting.push({ change, hold }) === 1) nextWrite = enqueue(writeWaiting);
      return nextWrite;
    },
  };
}
