import { useEffect, useState } from "react";
import { useDevices } from "./useStores";

const LOW_BYTES = 50 * 1024 * 1024;

/** Whether under 50 MB is free. It looks again whenever the camera comes on show or a shot is saved. */
export function useLowStorage(visible, lastShot) {
  const { files } = useDevices();
  const [low, setLow] = useState(false);
  useEffect(() => {
    if (!visible) return;
    files.freeBytes().then(
      (bytes) => setLow(bytes < LOW_BYTES),
      () => setLow(false),
    );
  }, [files, visible, lastShot]);
  return low;
}
