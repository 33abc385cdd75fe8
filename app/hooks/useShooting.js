import { useState } from "react";
import { useCameraSession } from "./useCameraSession";
import { useCountdown } from "./useCountdown";
import { useActions, useDevices } from "./useStores";

/** The path from a press of the shutter, through the countdown and the camera, to a saved shot. */
export function useShooting({ controls, pose, running, attended }) {
  const { haptics } = useDevices();
  const { saveCapture } = useActions();
  const [exposures, setExposures] = useState(0);
  const [lastShot, setLastShot] = useState(null);

  const camera = useCameraSession({
    facing: controls.facing,
    mirrored: controls.mirrored,
    running,
    async onExposure({ picture, facing, mirrored }) {
      setExposures((count) => count + 1);
      const shot = await saveCapture({ picture, pose, camera: facing, mirrored });
      if (shot) setLastShot(shot);
    },
  });
  const countdown = useCountdown({ allowed: attended && !camera.failed, onZero: camera.shoot });

  function pressShutter() {
    if (countdown.secondsLeft) countdown.cancel();
    else if (controls.countdown > 0) countdown.start(controls.countdown);
    else camera.shoot();
    haptics.tap();
  }

  return { camera, pressShutter, secondsLeft: countdown.secondsLeft, exposures, lastShot };
}
