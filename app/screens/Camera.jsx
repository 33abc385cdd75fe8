import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Blink from "../components/camera/Blink";
import CameraProblem from "../components/camera/CameraProblem";
import FlyingShot from "../components/camera/FlyingShot";
import FrameOverlay from "../components/camera/FrameOverlay";
import Guide from "../components/camera/Guide";
import Hud from "../components/camera/Hud";
import { clearArea } from "../components/camera/Hud.styles";
import ReferencePicture from "../components/camera/ReferencePicture";
import Viewfinder from "../components/camera/Viewfinder";
import { useCameraAccess } from "../hooks/useCameraAccess";
import { useCameraControls } from "../hooks/useCameraControls";
import { useCameraOnShow } from "../hooks/useCameraOnShow";
import { useLowStorage } from "../hooks/useLowStorage";
import { useReference } from "../hooks/useReference";
import { useShooting } from "../hooks/useShooting";
import { useActivePose } from "../hooks/useStores";
import { sizes } from "../theme";
import { containRect, coverRect, PHONE_ASPECT } from "../utils/viewfinder";
import { Ground } from "./Camera.styles";

export default function Camera() {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  // Starting from an estimate lets the camera open without waiting for a layout pass.
  const [size, setSize] = useState({
    width: window.width,
    height: window.height - sizes.tabBar - insets.bottom,
  });
  const { pose } = useActivePose();
  const access = useCameraAccess();
  const { attended, visible } = useCameraOnShow();
  const controls = useCameraControls();
  const reference = useReference(pose);
  const shooting = useShooting({ controls, pose, attended, running: visible && access.granted === true });
  const { camera, lastShot } = shooting;
  const lowStorage = useLowStorage(visible, lastShot);

  if (access.granted === false) return <CameraProblem denied onRetry={access.ask} />;
  if (camera.failed) return <CameraProblem onRetry={camera.retry} />;

  const aspect = camera.capabilities?.aspect ?? PHONE_ASPECT;
  const area = clearArea(size, { topInset: insets.top, hasPose: Boolean(pose), hasTray: reference.enlarged });
  const filling = coverRect({ x: 0, y: 0, ...size }, aspect);
  const centred = containRect(area, aspect);
  // A tall frame goes to the top, which leaves the most room for the open step card.
  const whole = pose && aspect < 1 ? { ...centred, y: area.y } : centred;
  const showWhole = controls.guide !== "off" || reference.enlarged;

  function measure({ nativeEvent: { layout } }) {
    // A hidden tab measures as nothing in a browser.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <Ground onLayout={measure}>
      {access.granted && (
        <Viewfinder
          camera={camera}
          controls={controls}
          layout={filling}
          shown={showWhole ? whole : filling}
        />
      )}
      {showWhole && (
        <FrameOverlay rect={whole}>
          {reference.enlarged && (
            <ReferencePicture
              pose={pose}
              kind={reference.kind}
              opacity={reference.strength}
              previewMirrored={camera.capabilities?.previewMirrored}
            />
          )}
          <Guide guide={controls.guide} width={whole.width} height={whole.height} />
        </FrameOverlay>
      )}
      <Blink count={shooting.exposures} />
      {lastShot && <FlyingShot key={lastShot.id} shot={lastShot} screen={size} />}
      <Hud
        pose={pose}
        reference={reference}
        controls={controls}
        shooting={shooting}
        lowStorage={lowStorage}
      />
    </Ground>
  );
}
