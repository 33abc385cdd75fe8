import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { motion } from "../../theme";

/** Fills its parent. It clears when `source` changes, so that a recycled tile never shows its last picture. */
export default function Picture({ source, fit = "contain", fullSize = false }) {
  return (
    <Image
      source={source}
      recyclingKey={String(source?.uri ?? source)}
      contentFit={fit}
      allowDownscaling={!fullSize}
      cachePolicy="memory"
      transition={motion.press}
      style={StyleSheet.absoluteFill}
    />
  );
}
