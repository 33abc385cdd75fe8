import { StyleSheet } from "react-native";
import { captionFace, colors, opacity, radii, space } from "../../theme";

export const CAPTION_LINES = 2;
export const LARGEST_CAPTION = 1.5;

export const captionHeightAt = (fontScale) =>
  space.md + CAPTION_LINES * captionFace.lineHeight * Math.min(fontScale, LARGEST_CAPTION);

// Plain style objects, because these views render on every row scrolled.
export const styles = StyleSheet.create({
  // The card gives every tile the same outline, whether its title takes one line or two.
  card: { borderRadius: radii.tile, backgroundColor: colors.tile },
  pressed: { opacity: opacity.pressed },
  caption: {
    ...captionFace,
    marginVertical: "auto",
    paddingHorizontal: space.xs,
    textAlign: "center",
    color: colors.text,
  },
  // In the picture's lower corner, since faces are at the top.
  heart: {
    position: "absolute",
    right: 6,
    bottom: 6,
    padding: space.xs,
    borderRadius: radii.row,
    backgroundColor: colors.guideShade,
    pointerEvents: "none",
  },
});
