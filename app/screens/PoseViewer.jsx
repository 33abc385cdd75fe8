import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import Viewer from "../components/gallery/Viewer";
import PosePicture from "../components/poses/PosePicture";
import PoseViewerControls from "../components/poses/PoseViewerControls";
import useShootPose from "../hooks/useShootPose";
import { usePoses } from "../hooks/useStores";

const PEEK_SHARE = 0.36;

export default function PoseViewer({ navigation, route }) {
  const { poseId, poseIds, origin } = route.params;
  const poses = usePoses();
  const shoot = useShootPose();
  const { height } = useWindowDimensions();
  const [flippedId, setFlippedId] = useState(null);
  const [peeking, setPeeking] = useState(false);

  // The list is the one that was on screen at opening, so unfavoriting the open pose doesn't take it away.
  const items = useMemo(() => {
    const byId = new Map(poses.map((pose) => [pose.id, pose]));
    return poseIds.map((id) => byId.get(id)).filter(Boolean);
  }, [poses, poseIds]);

  return (
    <Viewer
      items={items}
      initialId={poseId}
      origin={origin}
      onClose={navigation.goBack}
      renderPicture={(pose, zoomed) => (
        <PosePicture pose={pose} zoomed={zoomed} flipped={pose.id === flippedId} />
      )}
      renderFooter={(pose) => (
        <PoseViewerControls
          pose={pose}
          flipped={pose.id === flippedId}
          peeking={peeking}
          peekHeight={height * PEEK_SHARE}
          onFlip={() => setFlippedId(pose.id === flippedId ? null : pose.id)}
          onPeek={() => setPeeking(!peeking)}
          onShoot={() => shoot(pose.id, poseIds)}
        />
      )}
      testID="pose-viewer"
    />
  );
}
