import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import confirm from "../components/common/confirm";
import Icon from "../components/common/Icon";
import IconButton from "../components/common/IconButton";
import { Column, Screen } from "../components/common/Layout";
import TitleBar from "../components/gallery/TitleBar";
import PosePicture from "../components/poses/PosePicture";
import PoseRecipe from "../components/poses/PoseRecipe";
import SimilarPoses from "../components/poses/SimilarPoses";
import { revealInOrigin } from "../context/viewerOrigins";
import useFavoriteToggle from "../hooks/useFavoriteToggle";
import useKeys from "../hooks/useKeys";
import useShootPose from "../hooks/useShootPose";
import { useActions, usePose } from "../hooks/useStores";
import useViewerOrigin from "../hooks/useViewerOrigin";
import { sizes, space } from "../theme";
import { labelOf } from "../utils/tags";
import { fitPicture } from "../utils/viewerGeometry";
import * as Styled from "./PoseDetail.styles";

// Leaves the lens, height and distance in view below the picture.
const PICTURE_SHARE = 0.58;

const DELETE_POSE = {
  title: "Delete this pose?",
  message: "Shots taken with it are kept.",
  confirmLabel: "Delete pose",
};

export default function PoseDetail({ navigation, route }) {
  const { poseId, poseIds, origin } = route.params;
  const pose = usePose(poseId);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const favorite = useFavoriteToggle(poseId);
  const shoot = useShootPose();
  const { deleteCustomPose } = useActions();
  useKeys({ back: navigation.goBack });

  // This screen and the grid behind it follow the viewer as it pages.
  const follow = useCallback(
    (id) => {
      if (id === poseId) return;
      navigation.setParams({ poseId: id });
      revealInOrigin(origin, id);
    },
    [navigation, origin, poseId],
  );
  const picture = useViewerOrigin(route.key, follow);

  async function remove() {
    if (await confirm(DELETE_POSE)) deleteCustomPose(poseId);
  }

  // The pose can also be deleted from another of these screens, further up the stack.
  const orphaned = useIsFocused() && !pose;
  useEffect(() => {
    if (orphaned) navigation.goBack();
  }, [navigation, orphaned]);
  if (!pose) return <Screen />;

  const room = { width: Math.min(width, sizes.readableWidth) - 2 * space.lg, height: height * PICTURE_SHARE };
  const tags = [pose.subject, pose.situation, pose.bodyPosition].map(labelOf);

  return (
    <Screen testID="pose-detail">
      <Column>
        <TitleBar
          title={pose.title}
          caption={(pose.builtIn ? tags : ["Custom", ...tags]).join(" · ")}
          idPrefix="detail"
          button={{
            icon: "chevron-back",
            label: "Back",
            onPress: () => navigation.goBack(),
            testID: "detail-back",
          }}
        />
      </Column>
      <Styled.Scroll>
        <Column>
          <Styled.Hero
            aria-label={`See ${pose.title} fullscreen`}
            onPress={() => navigation.navigate("PoseViewer", { poseId, poseIds, origin: route.key })}
            testID="detail-picture"
          >
            <Styled.HeroFrame ref={picture} collapsable={false} style={fitPicture(pose, room)}>
              <PosePicture pose={pose} />
              <Styled.Expand>
                <Icon name="expand-outline" size={sizes.smallIcon} />
              </Styled.Expand>
            </Styled.HeroFrame>
          </Styled.Hero>
          <Styled.Text>
            {!pose.builtIn && (
              <Styled.Row>
                <Styled.Wide
                  variant="secondary"
                  icon="create-outline"
                  label="Edit"
                  onPress={() => navigation.navigate("CustomPoseEditor", { poseId })}
                  testID="edit-pose"
                />
                <Styled.Wide
                  variant="destructive"
                  icon="trash-outline"
                  label="Delete"
                  onPress={remove}
                  testID="delete-pose"
                />
              </Styled.Row>
            )}
            <PoseRecipe pose={pose} />
          </Styled.Text>
          <SimilarPoses pose={pose} />
        </Column>
      </Styled.Scroll>
      <Styled.Footer $inset={insets.bottom}>
        <Column>
          <Styled.FooterRow>
            <IconButton
              label="Favorite"
              fill="surface"
              {...favorite}
              style={Styled.heart}
              testID="detail-favorite"
            />
            <Styled.Wide
              icon="camera"
              label="Shoot this pose"
              onPress={() => shoot(poseId, poseIds)}
              testID="shoot-pose"
            />
          </Styled.FooterRow>
        </Column>
      </Styled.Footer>
    </Screen>
  );
}
