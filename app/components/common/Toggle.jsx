import { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { motion } from "../../theme";
import { Words } from "./Layout";
import { Body, Small } from "./Text";
import { Row, THUMB_TRAVEL, Thumb, Track } from "./Toggle.styles";

/** A whole row that acts as a switch. */
export default function Toggle({ label, caption, value, onChange, testID }) {
  const slide = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.press }) }],
    }),
    [value],
  );
  return (
    <Row
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={caption}
      onPress={() => onChange(!value)}
      testID={testID}
    >
      <Words>
        <Body>{label}</Body>
        {caption && <Small>{caption}</Small>}
      </Words>
      <Track $on={value}>
        <Thumb $on={value} style={slide} />
      </Track>
    </Row>
  );
}
