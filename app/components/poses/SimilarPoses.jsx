import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { usePoses } from "../../hooks/useStores";
import { similarTo } from "../../utils/similarPoses";
import PoseTile from "./PoseTile";
import { Row, RowTitle, Spot, TILE_WIDTH } from "./SimilarPoses.styles";

export default function SimilarPoses({ pose }) {
  const navigation = useNavigation();
  const poses = usePoses();
  const similar = useMemo(() => similarTo(pose, poses), [pose, poses]);
  const opener = (screen) => (poseId) =>
    navigation.push(screen, { poseId, poseIds: similar.map(({ id }) => id) });

  return (
    <>
      <RowTitle>Similar poses</RowTitle>
      <Row>
        {similar.map((each) => (
          <Spot key={each.id}>
            <PoseTile
              pose={each}
              width={TILE_WIDTH}
              idPrefix="similar"
              onOpen={opener("PoseDetail")}
              onView={opener("PoseViewer")}
            />
          </Spot>
        ))}
      </Row>
    </>
  );
}
