import { Image } from "expo-image";
import { useState } from "react";
import { Easing, interpolate, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useShotImage } from "../../hooks/useStores";
import { motion, sizes } from "../../theme";
import { containRect, transformBetween } from "../../utils/viewfinder";
import { Print } from "./FlyingShot.styles";
import { rectStyle } from "./Overlay";

// Shots is the third of four equal tabs, just below this screen.
const SHOTS_TAB_CENTRE = 2.5 / 4;
const SIDE = 180;

/** A new shot's thumbnail, dropping from the middle of the screen into the Shots tab once it has loaded. */
export default function FlyingShot({ shot, screen }) {
  const source = useShotImage(shot, "original");
  const [landed, setLanded] = useState(false);
  const progress = useSharedValue(0);

  const square = { x: (screen.width - SIDE) / 2, y: (screen.height - SIDE) / 2, width: SIDE, height: SIDE };
  const from = containRect(square, shot.width / shot.height);
  const tab = {
    x: screen.width * SHOTS_TAB_CENTRE - sizes.icon / 2,
    y: screen.height,
    width: sizes.icon,
    height: sizes.icon,
  };
  const { x, y, scale } = transformBetween(from, tab);

  const flight = useAnimatedStyle(() => {
    const along = progress.get();
    const dropped = along * along;
    return {
      opacity: interpolate(along, [0, 0.1], [0, 1], "clamp"),
      transform: [{ translateX: x * along }, { translateY: y * dropped }, { scale: 1 + (scale - 1) * along }],
    };
  });
  const fly = () => {
    const timing = { duration: 2 * motion.travel, easing: Easing.inOut(Easing.quad) };
    progress.set(withTiming(1, timing, () => scheduleOnRN(setLanded, true)));
  };

  if (landed) return null;
  return (
    <Print style={[rectStyle(from), flight]} testID="flying-shot">
      <Image
        source={source}
        style={{ flex: 1 }}
        cachePolicy="none"
        enforceEarlyResizing
        accessibilityLabel=""
        onLoad={fly}
      />
    </Print>
  );
}
