import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from "react";
import { createCameraSession } from "../data/cameraSession";
import { useAppInFront } from "./useAppInFront";

/** Keeps the wanted camera open while `running`, and calls `onExposure` as each photo is taken. */
export function useCameraSession({ facing, mirrored, running, onExposure }) {
  const [session] = useState(createCameraSession);
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const inFront = useAppInFront();
  const preview = useRef(null);
  const exposed = useEffectEvent(onExposure);

  useEffect(() => {
    session.onExposure((exposure) => exposed(exposure));
    return session.close;
  }, [session]);
  useEffect(() => session.want(running ? { facing, mirrored } : null), [session, running, facing, mirrored]);
  useEffect(() => (inFront ? session.returnedToApp() : session.leftApp()), [session, inFront]);

  const { mount } = state;
  return {
    ...state,
    shoot: () => session.tap({ facing, mirrored }),
    focus: (point) => preview.current.focus(point),
    retry: session.retry,
    previewProps: mount && {
      ref: preview,
      facing: mount.facing,
      mirrored: mount.mirrored,
      onReady: (capabilities) =>
        session.opened(mount, capabilities, async () => preview.current.takePicture()),
      onError: () => session.broke(mount),
    },
  };
}
