import { useEffect } from "react";
import { useAnimatedStyle, useSharedValue, withDelay, withTiming } from "react-native-reanimated";
import { motion } from "../../theme";
import { Mark, rectStyle } from "./Overlay";

/** Holds what must line up with the photo. It fades in as the frame settles at `rect`. */
export default function FrameOverlay({ rect, children }) {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withDelay(motion.press, withTiming(1, { duration: motion.fade }))), [opacity]);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Mark style={[rectStyle(rect), fade]} testID="frame-overlay">
      {children}
    </Mark>
  );
}
