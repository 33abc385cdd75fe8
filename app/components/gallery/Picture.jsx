import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { motion } from "../../theme";

/** Fills its parent, unless `style` sizes it. It clears when `source` changes, so that a recycled tile never shows its last picture. */
export default function Picture({
  source,
  fit = "contain",
  fullSize,
  instant,
  style = StyleSheet.absoluteFill,
}) {
  return (
    <Image
      source={source}
      recyclingKey={String(source?.uri ?? source)}
      contentFit={fit}
      allowDownscaling={!fullSize}
      cachePolicy="memory"
      transition={instant ? 0 : motion.press}
      style={style}
    />
  );
}
