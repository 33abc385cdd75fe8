import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { usePoseImage } from "../../hooks/useStores";

/** The pose's picture, flipped with a mirrored preview unless it is a mirrored photo already. */
export default function ReferencePicture({ pose, kind, previewMirrored, opacity = 1 }) {
  const source = usePoseImage(pose, kind);
  const flipped = previewMirrored && !pose.referenceMirrored;
  return (
    <Image
      source={source}
      contentFit="contain"
      // A copy in the disk cache would outlive a deleted pose.
      cachePolicy="memory"
      style={[StyleSheet.absoluteFill, { opacity, transform: [{ scaleX: flipped ? -1 : 1 }] }]}
      accessibilityLabel=""
      testID={`pose-${kind}`}
    />
  );
}
