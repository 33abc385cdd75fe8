import { StyleSheet } from "react-native";
import { captionFace, colors, opacity, space } from "../../theme";

export const CAPTION_LINES = 2;
export const LARGEST_CAPTION = 1.5;

export const captionHeight = (fontScale) =>
  space.sm + CAPTION_LINES * captionFace.lineHeight * Math.min(fontScale, LARGEST_CAPTION);

// Plain style objects, because these views render on every row scrolled.
export const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  caption: { ...captionFace, paddingTop: 6, paddingHorizontal: 2, color: colors.text },
});
