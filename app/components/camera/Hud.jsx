import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../theme";
import Icon from "../common/Icon";
import CornerReference from "./CornerReference";
import Countdown from "./Countdown";
import ExposureRuler from "./ExposureRuler";
import { Layer, Stack, Stage, Warning, WarningText } from "./Hud.styles";
import LensPills from "./LensPills";
import PoseBar from "./PoseBar";
import ReferenceTray from "./ReferenceTray";
import ShutterRow from "./ShutterRow";
import StepCard from "./StepCard";
import ToolRail from "./ToolRail";

/** Every control, in one column with the shutter last, so that nothing can overlap it. */
export default function Hud({ pose, reference, controls, shooting, lowStorage }) {
  const { top } = useSafeAreaInsets();
  const { capabilities } = shooting.camera;
  const [stage, setStage] = useState(null);
  const [rulerOpen, setRulerOpen] = useState(false);
  // The steps fold away from an enlarged reference, whose feet they would hide, and come back with the small one.
  const [stepsOpen, setStepsOpen] = useState({ small: true, enlarged: false });
  const mode = reference.enlarged ? "enlarged" : "small";
  const counting = shooting.secondsLeft !== null;
  const showRuler = rulerOpen && Boolean(capabilities?.exposure);

  return (
    <Layer $top={top}>
      {pose && (
        <Stack>
          <PoseBar />
        </Stack>
      )}
      <Stage testID="camera-stage" onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
        {pose && stage && !reference.enlarged && (
          <CornerReference
            pose={pose}
            previewMirrored={capabilities?.previewMirrored}
            bounds={stage}
            offset={reference.offset}
            onEnlarge={reference.enlarge}
          />
        )}
        {counting && <Countdown seconds={shooting.secondsLeft} room={stage?.height} />}
        {showRuler && !counting && (
          <ExposureRuler
            value={controls.exposure}
            unit={capabilities.exposure.unit}
            onChange={controls.setExposure}
          />
        )}
        {capabilities && !showRuler && !counting && (
          <LensPills capabilities={capabilities} zoom={controls.zoom} onZoom={controls.setZoom} />
        )}
        <ToolRail
          controls={controls}
          hasExposure={Boolean(capabilities?.exposure)}
          room={stage?.height}
          rulerOpen={showRuler}
          onToggleRuler={() => setRulerOpen(!rulerOpen)}
        />
      </Stage>
      <Stack>
        {lowStorage && (
          <Warning role="alert">
            <Icon name="warning-outline" size={sizes.smallIcon} color={colors.accent} />
            <WarningText>Under 50 MB free. Photos may not save.</WarningText>
          </Warning>
        )}
        {reference.enlarged && <ReferenceTray reference={reference} />}
        {pose && (
          <StepCard
            key={pose.id}
            pose={pose}
            open={stepsOpen[mode]}
            onToggle={() => setStepsOpen({ ...stepsOpen, [mode]: !stepsOpen[mode] })}
          />
        )}
        <ShutterRow
          pose={pose}
          counting={counting}
          onShutter={shooting.pressShutter}
          onFlip={controls.flip}
        />
      </Stack>
    </Layer>
  );
}
