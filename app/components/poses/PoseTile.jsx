import { memo } from "react";
import useFavoriteToggle from "../../hooks/useFavoriteToggle";
import { usePoseImage } from "../../hooks/useStores";
import { sizes } from "../../theme";
import { PICTURE_SHAPE } from "../../utils/gridLayout";
import Tappable from "../common/Tappable";
import HeartBadge from "../gallery/HeartBadge";
import Tile from "../gallery/Tile";
import { styles } from "./PoseTile.styles";

// Wider than this, as on a tablet, a thumbnail would look soft.
const WIDEST_THUMBNAIL = 240;

function PoseTile({ pose, width, captionHeight, idPrefix, onOpen, onView }) {
  const source = usePoseImage(pose, width > WIDEST_THUMBNAIL ? "reference" : "thumbnail");
  const { selected, onPress } = useFavoriteToggle(pose.id);
  return (
    <Tile
      source={source}
      width={width}
      label={pose.title}
      captionHeight={captionHeight}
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
        <HeartBadge filled={selected} />
      </Tappable>
    </Tile>
  );
}

export default memo(PoseTile);
