import useFavoriteToggle from "../../hooks/useFavoriteToggle";
import { directionsFor } from "../../utils/directions";
import { Body } from "../common/Text";
import ViewerAction from "../gallery/ViewerAction";
import { Actions, Peek, ShootButton } from "./PoseViewerControls.styles";
import StepList from "./StepList";

export default function PoseViewerControls({ pose, flipped, peeking, peekHeight, onFlip, onPeek, onShoot }) {
  const favorite = useFavoriteToggle(pose.id);
  const steps = directionsFor(pose);
  return (
    <>
      {peeking && (
        <Peek key={pose.id} $height={peekHeight} testID="viewer-steps">
          {steps.length > 0 ? <StepList steps={steps} /> : <Body>This pose has no steps yet.</Body>}
        </Peek>
      )}
      <Actions>
        <ViewerAction label="Favorite" {...favorite} testID="viewer-favorite" />
        <ViewerAction icon="swap-horizontal" label="Flip" selected={flipped} onPress={onFlip} />
        <ViewerAction icon="list" label="Steps" selected={peeking} onPress={onPeek} />
        <ShootButton icon="camera" label="Shoot" onPress={onShoot} testID="viewer-shoot" />
      </Actions>
    </>
  );
}
