import { useNavigation } from "@react-navigation/native";
import { useActions, useDevices, usePose } from "../../hooks/useStores";
import { colors, sizes } from "../../theme";
import { formatCoordinates, formatMoment } from "../../utils/format";
import confirm from "../common/confirm";
import Icon from "../common/Icon";
import ViewerAction from "../gallery/ViewerAction";
import { ActionRow, ChipPair, FactRow, Facts, FactText, WideChip } from "./ShotControls.styles";

function Fact({ icon, text, testID }) {
  return (
    <FactRow>
      <Icon name={icon} size={sizes.smallIcon} color={colors.textSecondary} />
      <FactText numberOfLines={1} testID={testID}>
        {text}
      </FactText>
    </FactRow>
  );
}

const deleteQuestion = (shot) => ({
  title: "Delete this shot?",
  message: shot.photosAssetId
    ? "The original is removed from this app. Its copy in Photos stays."
    : "It hasn't been saved to Photos, so this can't be undone.",
  confirmLabel: "Delete shot",
});

/** What is known about the open shot, and everything that can be done with it. */
export default function ShotControls({ shot }) {
  const navigation = useNavigation();
  const { toggleShotFavorite, shareShot, exportShot, deleteShot } = useActions();
  const { haptics } = useDevices();
  const pose = usePose(shot.poseId);
  const shotId = shot.id;

  function toggleFavorite() {
    haptics.tap();
    toggleShotFavorite(shotId);
  }

  async function askToDelete() {
    if (await confirm(deleteQuestion(shot))) deleteShot(shotId);
  }

  return (
    <>
      <Facts>
        <Fact icon="body-outline" text={pose?.title ?? "No pose linked"} testID="shot-pose" />
        <Fact icon="time-outline" text={formatMoment(shot.takenAt)} />
        {shot.location && (
          <Fact icon="location-outline" text={formatCoordinates(shot.location)} testID="shot-location" />
        )}
      </Facts>
      <ChipPair>
        <WideChip
          label={shot.photosAssetId ? "In Photos" : "Save to Photos"}
          icon={shot.photosAssetId ? "checkmark" : undefined}
          onPress={() => exportShot(shotId)}
        />
        <WideChip
          label="Make custom pose"
          onPress={() => navigation.navigate("CustomPoseEditor", { shotId })}
        />
      </ChipPair>
      <ActionRow>
        <ViewerAction icon="share-outline" label="Share" onPress={() => shareShot(shotId)} />
        <ViewerAction
          icon={shot.isFavorite ? "heart" : "heart-outline"}
          label="Favorite"
          selected={shot.isFavorite}
          onPress={toggleFavorite}
        />
        <ViewerAction
          icon="create-outline"
          label="Edit"
          onPress={() => navigation.navigate("EditShot", { shotId })}
        />
        <ViewerAction icon="trash-outline" label="Delete" color={colors.destructive} onPress={askToDelete} />
      </ActionRow>
    </>
  );
}
