import { useNavigation } from "@react-navigation/native";
import { useEffect, useId, useMemo, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { registerOrigin } from "../../context/viewerOrigins";
import { usePoses } from "../../hooks/useStores";
import { PICTURE_SHAPE } from "../../utils/gridLayout";
import { similarTo } from "../../utils/similarPoses";
import { captionHeightAt } from "../gallery/Tile.styles";
import PoseTile from "./PoseTile";
import { Row, RowTitle, Spot, TILE_WIDTH } from "./SimilarPoses.styles";

export default function SimilarPoses({ pose }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const poses = usePoses();
  const similar = useMemo(() => similarTo(pose, poses), [pose, poses]);
  const poseIds = similar.map(({ id }) => id);

  // The viewer closes onto a tile that is on screen, and fades out otherwise.
  const origin = useId();
  const spots = useRef(new Map());
  useEffect(
    () =>
      registerOrigin(origin, (id) => {
        const { x, y } = spots.current.get(id).getBoundingClientRect();
        return x > -TILE_WIDTH && x < width
          ? { x, y, width: TILE_WIDTH, height: TILE_WIDTH / PICTURE_SHAPE }
          : null;
      }),
    [origin, width],
  );

  return (
    <>
      <RowTitle>Similar poses</RowTitle>
      <Row>
        {similar.map((each) => (
          <Spot key={each.id} ref={(spot) => void spots.current.set(each.id, spot)} collapsable={false}>
            <PoseTile
              pose={each}
              width={TILE_WIDTH}
              captionHeight={captionHeightAt(fontScale)}
              idPrefix="similar"
              onOpen={(poseId) => navigation.push("PoseDetail", { poseId, poseIds })}
              onView={(poseId) => navigation.navigate("PoseViewer", { poseId, poseIds, origin })}
            />
          </Spot>
        ))}
      </Row>
    </>
  );
}
