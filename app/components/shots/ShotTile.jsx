import { memo } from "react";
import { useShotImage } from "../../hooks/useStores";
import { colors, sizes } from "../../theme";
import { formatMoment } from "../../utils/format";
import Icon from "../common/Icon";
import Tile from "../gallery/Tile";
import { Badge } from "./ShotTile.styles";

function ShotTile({ shot, width, onOpen }) {
  const source = useShotImage(shot, "thumbnail");
  return (
    <Tile
      source={source}
      width={width}
      fit="cover"
      label={`${shot.title}, ${formatMoment(shot.takenAt)}${shot.isFavorite ? ", favorite" : ""}`}
      onPress={() => onOpen(shot.id)}
      testID={`shot-tile-${shot.id}`}
    >
      {shot.isFavorite && (
        <Badge>
          <Icon name="heart" size={sizes.smallIcon} color={colors.accent} />
        </Badge>
      )}
    </Tile>
  );
}

export default memo(ShotTile);
