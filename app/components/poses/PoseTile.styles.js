import { StyleSheet } from "react-native";
import { colors, radii, sizes, space } from "../../theme";

export const styles = StyleSheet.create({
  heart: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.target,
    height: sizes.target,
    padding: 6,
    alignItems: "flex-end",
  },
  badge: { padding: space.xs, borderRadius: radii.row, backgroundColor: colors.guideShade },
});
