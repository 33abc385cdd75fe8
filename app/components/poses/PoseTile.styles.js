import { StyleSheet } from "react-native";
import { colors, radii, sizes, space } from "../../theme";

export const styles = StyleSheet.create({
  // In the picture's lower corner, since faces are at the top.
  heart: {
    position: "absolute",
    right: 0,
    width: sizes.target,
    height: sizes.target,
    padding: 6,
    alignItems: "flex-end",
    justifyContent: "flex-end",
  },
  badge: { padding: space.xs, borderRadius: radii.row, backgroundColor: colors.guideShade },
});
