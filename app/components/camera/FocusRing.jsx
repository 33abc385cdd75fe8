import { useEffect } from "react";
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { Ring } from "./FocusRing.styles";

const HOLD_MS = 500;
const FADE_MS = 600;
const GROWTH = 0.3;

export default function FocusRing({ point }) {
  const faded = useSharedValue(0);
  useEffect(() => {
    faded.set(0);
    // Reduced motion drops the fade but keeps the hold, or the ring would never be seen.
    const fade = withTiming(1, { duration: FADE_MS, reduceMotion: ReduceMotion.System });
    faded.set(withDelay(HOLD_MS, fade, ReduceMotion.Never));
  }, [faded, point]);
  const style = useAnimatedStyle(() => ({
    opacity: 1 - faded.get(),
    transform: [{ scale: 1 + GROWTH * faded.get() }],
  }));
  return <Ring style={[{ left: point.x, top: point.y }, style]} testID="focus-ring" />;
}
