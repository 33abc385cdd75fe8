import { useEffect, useEffectEvent, useState } from "react";
import { useDevices } from "./useStores";

/** Counts down to `onZero` with the screen kept awake. It stops when `allowed` turns false. */
export function useCountdown({ allowed, onZero }) {
  const { haptics, wakeLock } = useDevices();
  const [run, setRun] = useState(null);
  if (run && !allowed) setRun(null);

  const tick = useEffectEvent((left) => {
    setRun(left > 0 ? { ...run, left } : null);
    if (left > 0) haptics.tick();
    else onZero();
  });

  const seconds = run?.seconds;
  useEffect(() => {
    if (!seconds) return;
    const release = wakeLock.hold();
    // Every tick is timed from the start, so that a busy second doesn't delay the rest.
    const timers = Array.from({ length: seconds }, (_, index) =>
      setTimeout(() => tick(seconds - index - 1), (index + 1) * 1000),
    );
    return () => {
      timers.forEach(clearTimeout);
      release();
    };
  }, [seconds, wakeLock]);

  return {
    secondsLeft: run?.left ?? null,
    start: (length) => setRun({ seconds: length, left: length }),
    cancel: () => setRun(null),
  };
}
