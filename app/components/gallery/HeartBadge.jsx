import { memo } from "react";
import { View } from "react-native";
import { colors, sizes } from "../../theme";
import Icon from "../common/Icon";
import { styles } from "./Tile.styles";

function HeartBadge({ filled }) {
  return (
    <View style={styles.heart}>
      <Icon
        name={filled ? "heart" : "heart-outline"}
        size={sizes.smallIcon}
        color={filled ? colors.accent : colors.text}
      />
    </View>
  );
}

export default memo(HeartBadge);
