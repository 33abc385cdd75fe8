import { useEffect } from "react";
import { useAnimatedStyle, useSharedValue, withSequence, withTiming } from "react-native-reanimated";
import { motion } from "../../theme";
import { Curtain } from "./Viewfinder.styles";

const CLOSING_MS = 80;

/** Darkens the picture for an instant each time `count` goes up. */
export default function Blink({ count }) {
  const dark = useSharedValue(0);
  useEffect(() => {
    if (count === 0) return;
    dark.set(
      withSequence(withTiming(1, { duration: CLOSING_MS }), withTiming(0, { duration: motion.press })),
    );
  }, [count, dark]);
  return <Curtain style={useAnimatedStyle(() => ({ opacity: dark.get() }))} />;
}
