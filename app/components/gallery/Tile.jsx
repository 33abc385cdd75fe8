import { Pressable, Text } from "react-native";
import { colors, radii } from "../../theme";
import { PICTURE_SHAPE } from "../../utils/gridLayout";
import Picture from "./Picture";
import { CAPTION_LINES, LARGEST_CAPTION, styles } from "./Tile.styles";

const LONG_PRESS_MS = 350;

/**
 * A 3:4 picture that opens something, over its `label` if it has a `captionHeight`. Children lie over it, outside
 * its button, and place themselves.
 */
export default function Tile({ source, width, label, captionHeight = 0, tint, fit, children, ...props }) {
  const height = width / PICTURE_SHAPE;
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        delayLongPress={LONG_PRESS_MS}
        style={({ pressed }) => [
          styles.card,
          { width, height: height + captionHeight },
          pressed && styles.pressed,
        ]}
        {...props}
      >
        <Picture
          source={source}
          fit={fit}
          style={{
            width,
            height,
            borderRadius: radii.tile,
            backgroundColor: tint ?? colors.emptyPicture,
          }}
        />
        {captionHeight > 0 && (
          <Text numberOfLines={CAPTION_LINES} maxFontSizeMultiplier={LARGEST_CAPTION} style={styles.caption}>
            {label}
          </Text>
        )}
      </Pressable>
      {children}
    </>
  );
}
