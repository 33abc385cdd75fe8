import { useCallback, useEffect, useState } from "react";
import { useAppInFront } from "./useAppInFront";
import { useDevices } from "./useStores";

/** Asks for the camera once. `granted` is null until the answer is known. */
export function useCameraAccess() {
  const { camera } = useDevices();
  const inFront = useAppInFront();
  const [granted, setGranted] = useState(null);

  const ask = useCallback(
    () =>
      camera
        .hasPermission()
        .then((has) => has || camera.requestPermission())
        .then(setGranted, () => setGranted(false)),
    [camera],
  );
  useEffect(() => void ask(), [ask]);

  // Back from system settings. This only reads: on Android the prompt itself sends the app to the background.
  useEffect(() => {
    if (granted === false && inFront) camera.hasPermission().then(setGranted, () => {});
  }, [camera, granted, inFront]);

  return { granted, ask };
}
