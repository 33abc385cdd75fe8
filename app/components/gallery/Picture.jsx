import { Image } from "expo-image";
import { Platform, StyleSheet } from "react-native";
import { motion } from "../../theme";

/** Fills its parent, unless `style` sizes it. It clears when `source` changes, so that a recycled tile never shows its last picture. */
export default function Picture({
  source,
  fit = "contain",
  fullSize,
  instant,
  style = StyleSheet.absoluteFill,
}) {
  const shared = { source, style, recyclingKey: String(source?.uri ?? source) };
  return (
    <>
      <Image
        {...shared}
        contentFit={fit}
        // Otherwise iOS decodes the whole photo first. It always resizes to fit, which would blur a cover.
        enforceEarlyResizing={fit === "contain"}
        cachePolicy="memory"
        transition={instant ? 0 : motion.press}
      />
      {/* Android crashes on a bitmap over 100 MB. With "fill" it downscales only as far as that needs. */}
      {fullSize && (
        <Image
          {...shared}
          contentFit="fill"
          allowDownscaling={Platform.OS === "android"}
          cachePolicy="none"
        />
      )}
    </>
  );
}
