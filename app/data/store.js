/** A value with listeners, in the shape that useSyncExternalStore expects. */
export function createStore(value) {
  const listeners = new Set();
  return {
    get: () => value,
    set(next) {
      if (next === value) return;
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A read-only view of other stores, computed on first use after one of them changes. */
export function deriveStore(sources, compute) {
  let inputs = null;
  let value;
  return {
    get() {
      const latest = sources.map((source) => source.get());
      if (!inputs || latest.some((input, index) => input !== inputs[index])) {
        value = compute(...latest);
        inputs = latest;
      }
      return value;
    },
    subscribe(listener) {
      const stops = sources.map((source) => source.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}
