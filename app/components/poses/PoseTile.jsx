import { memo } from "react";
import { View } from "react-native";
import useFavoriteToggle from "../../hooks/useFavoriteToggle";
import { usePoseImage } from "../../hooks/useStores";
import { colors, sizes } from "../../theme";
import { PICTURE_SHAPE } from "../../utils/gridLayout";
import Icon from "../common/Icon";
import Tappable from "../common/Tappable";
import Tile from "../gallery/Tile";
import { styles } from "./PoseTile.styles";

// Wider than this, as on a tablet, a thumbnail would look soft.
const WIDEST_THUMBNAIL = 240;

const HeartBadge = memo(function HeartBadge({ icon, selected }) {
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={sizes.smallIcon} color={selected ? colors.accent : colors.text} />
    </View>
  );
});

function PoseTile({ pose, width, idPrefix, onOpen, onView }) {
  const source = usePoseImage(pose, width > WIDEST_THUMBNAIL ? "reference" : "thumbnail");
  const { icon, selected, onPress } = useFavoriteToggle(pose.id);
  return (
    <Tile
      source={source}
      width={width}
      label={pose.title}
      caption={pose.title}
      tint={pose.tint}
      accessibilityHint="Long press to see it fullscreen"
      onPress={() => onOpen(pose.id)}
      onLongPress={() => onView(pose.id)}
      testID={`${idPrefix}-tile-${pose.id}`}
    >
      <Tappable
        aria-label={`Favorite ${pose.title}`}
        selected={selected}
        onPress={onPress}
        style={[styles.heart, { top: width / PICTURE_SHAPE - sizes.target }]}
        testID={`${idPrefix}-heart-${pose.id}`}
      >
        <HeartBadge icon={icon} selected={selected} />
      </Tappable>
    </Tile>
  );
}

export default memo(PoseTile);
