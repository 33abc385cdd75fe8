// Android can't read a value over about 2 MB. Parts are far smaller, so that a save rewrites little.
const PART_LENGTH = 64 * 1024;
const HEAD = /^parts:([ab]+)\n/;

const partKey = (key, index, slot) => `${key}#${index}${slot}`;
const partKeys = (key, slots) => slots.map((slot, index) => partKey(key, index, slot));
const startsSurrogatePair = (text, index) => (text.charCodeAt(index) & 0xfc00) === 0xd800;

/** Cuts any piece that is too long, never inside an emoji: half of one would not survive the trip to UTF-8. */
function cut(pieces, partLength) {
  const parts = [];
  for (let rest of pieces) {
    while (rest.length > partLength) {
      const end = partLength - (startsSurrogatePair(rest, partLength - 1) ? 1 : 0);
      parts.push(rest.slice(0, end));
      rest = rest.slice(end);
    }
    parts.push(rest);
  }
  return parts;
}

/**
 * The storage interface over an AsyncStorage, for values of any size. A large value's key holds its tail and
 * says which of two slots holds each earlier part. Changed parts go to their idle slots, and one write of the
 * key switches to them, so a kill leaves the old value or the new one. Calls for one key must not overlap.
 */
export function splitValues(backend, partLength = PART_LENGTH) {
  const layouts = new Map();

  async function read(key) {
    const head = await backend.getItem(key);
    const [header = "", letters = ""] = HEAD.exec(head ?? "") ?? [];
    const slots = [...letters];
    const keys = partKeys(key, slots);
    const found = new Map(keys.length > 0 ? await backend.multiGet(keys) : []);
    // A missing part becomes a character that JSON forbids, so the value reads as damaged, never as shorter.
    const parts = keys.map((name) => found.get(name) ?? "\u0000");
    // A write that was cut short may have left old text in any idle slot, or one past the end.
    const occupied = ["a", "b"].flatMap((slot) => partKeys(key, Array(slots.length + 1).fill(slot)));
    layouts.set(key, { slots, parts, occupied });
    return head === null ? null : parts.join("") + head.slice(header.length);
  }

  async function replace(key, parts, writeHead) {
    if (!layouts.has(key)) await read(key);
    const old = layouts.get(key);
    // If a write fails, which slots are live is unknown until the key is read again.
    layouts.delete(key);

    const changed = [];
    const slots = parts.map((part, index) => {
      if (part === old.parts[index]) return old.slots[index];
      const slot = old.slots[index] === "a" ? "b" : "a";
      changed.push([partKey(key, index, slot), part]);
      return slot;
    });
    if (changed.length > 0) await backend.multiSet(changed);
    await writeHead(slots.length > 0 ? `parts:${slots.join("")}\n` : "");
    const occupied = new Set(partKeys(key, slots));
    layouts.set(key, { slots, parts, occupied });

    const stale = [...old.occupied].filter((name) => !occupied.has(name));
    if (stale.length > 0) await backend.multiRemove(stale).catch(() => {});
  }

  return {
    get: read,
    /** `text` may be an array of pieces, which says where the value is best split. */
    set(key, text) {
      const parts = cut([text].flat(), partLength);
      const tail = parts.pop();
      return replace(key, parts, (header) => backend.setItem(key, header + tail));
    },
    remove: (key) => replace(key, [], () => backend.removeItem(key)),
  };
}
