import { memo } from "react";
import { useShotImage } from "../../hooks/useStores";
import { formatMoment } from "../../utils/format";
import HeartBadge from "../gallery/HeartBadge";
import Tile from "../gallery/Tile";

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
      {shot.isFavorite && <HeartBadge filled />}
    </Tile>
  );
}

export default memo(ShotTile);
