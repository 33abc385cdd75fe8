// A viewer is a screen of its own and route params can't hold functions, so it finds its opener by name.
const origins = new Map();

/** `reveal(id)` brings that item's thumbnail into view and returns its window rectangle, or null. */
export function registerOrigin(name, reveal) {
  origins.set(name, reveal);
  return () => origins.delete(name);
}

export const revealInOrigin = (name, id) => origins.get(name)?.(id) ?? null;
