import { useWindowDimensions } from "react-native";
import Icon from "../components/common/Icon";
import { Words } from "../components/common/Layout";
import Sheet from "../components/common/Sheet";
import { Body, Small } from "../components/common/Text";
import Picture from "../components/gallery/Picture";
import PoseRecipe from "../components/poses/PoseRecipe";
import useKeys from "../hooks/useKeys";
import { usePose, usePoseImage } from "../hooks/useStores";
import useViewerOrigin from "../hooks/useViewerOrigin";
import { colors } from "../theme";
import { Scroll, Show, Thumbnail } from "./Recipe.styles";

const ORIGIN = "recipe";
// Leaves the top of the live picture in view while the recipe is read out.
const SHARE_OF_HEIGHT = 0.6;

export default function Recipe({ navigation, route }) {
  const { height } = useWindowDimensions();
  const pose = usePose(route.params.poseId);
  const source = usePoseImage(pose, "thumbnail");
  const origin = useViewerOrigin(ORIGIN);
  useKeys({ back: navigation.goBack });
  const show = () =>
    navigation.navigate("PoseViewer", { poseId: pose.id, poseIds: [pose.id], origin: ORIGIN });

  return (
    <Sheet title={pose.title} onClose={navigation.goBack} testID="recipe">
      <Scroll style={{ maxHeight: height * SHARE_OF_HEIGHT }}>
        <Show aria-label="Show the reference fullscreen" onPress={show}>
          <Thumbnail ref={origin} collapsable={false}>
            <Picture source={source} />
          </Thumbnail>
          <Words>
            <Body>Show the reference</Body>
            <Small>Fullscreen, for whoever is posing</Small>
          </Words>
          <Icon name="expand-outline" color={colors.accent} />
        </Show>
        <PoseRecipe pose={pose} />
      </Scroll>
    </Sheet>
  );
}
