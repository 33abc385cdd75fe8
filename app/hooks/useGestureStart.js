import { useRef } from "react";

/**
 * Holds the value at which a gesture on the JavaScript thread began. A shared value won't do: on a phone, one that
 * is set from JavaScript can't be read back at once.
 */
export function useGestureStart() {
  const start = useRef(null);
  return { get: () => start.current, set: (value) => void (start.current = value) };
}
