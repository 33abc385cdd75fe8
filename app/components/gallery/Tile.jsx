import { Pressable, Text } from "react-native";
import { colors, radii } from "../../theme";
import { PICTURE_SHAPE } from "../../utils/gridLayout";
import Picture from "./Picture";
import { CAPTION_LINES, LARGEST_CAPTION, styles } from "./Tile.styles";

const LONG_PRESS_MS = 350;
const pressedLook = ({ pressed }) => pressed && styles.pressed;

/** A 3:4 picture that opens something. Children lie over it, outside its button, and place themselves. */
export default function Tile({ source, width, label, caption, tint, fit, children, ...props }) {
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        delayLongPress={LONG_PRESS_MS}
        style={pressedLook}
        {...props}
      >
        <Picture
          source={source}
          fit={fit}
          style={{
            width,
            height: width / PICTURE_SHAPE,
            borderRadius: radii.tile,
            backgroundColor: tint ?? colors.emptyPicture,
          }}
        />
        {caption && (
          <Text
            numberOfLines={CAPTION_LINES}
            maxFontSizeMultiplier={LARGEST_CAPTION}
            style={[styles.caption, { width }]}
          >
            {caption}
          </Text>
        )}
      </Pressable>
      {children}
    </>
  );
}
