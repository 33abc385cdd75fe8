import { useState } from "react";
import { useActions, useSettings } from "./useStores";

const NEUTRAL = { zoom: 1, exposure: 0 };

/** A choice that lasts until the default behind it changes. */
function useOverride(fallback) {
  const [choice, setChoice] = useState({ fallback, value: fallback });
  if (choice.fallback !== fallback) setChoice({ fallback, value: fallback });
  return [choice.value, (value) => setChoice({ fallback, value })];
}

/** What the user has dialled in. Guide and countdown start from Settings; the mirror toggle is the setting. */
export function useCameraControls() {
  const settings = useSettings();
  const { changeSettings } = useActions();
  const [guide, setGuide] = useOverride(settings.defaultGuide);
  const [countdown, setCountdown] = useOverride(settings.defaultCountdown);
  const [optics, setOptics] = useState({ facing: "back", ...NEUTRAL });

  return {
    ...optics,
    guide,
    countdown,
    mirrored: optics.facing === "front" && settings.mirrorFront,
    setGuide,
    setCountdown,
    setZoom: (zoom) => setOptics((now) => ({ ...now, zoom })),
    setExposure: (exposure) => setOptics((now) => ({ ...now, exposure })),
    flip: () => setOptics(({ facing }) => ({ facing: facing === "back" ? "front" : "back", ...NEUTRAL })),
    toggleMirror: () => changeSettings({ mirrorFront: !settings.mirrorFront }),
  };
}
