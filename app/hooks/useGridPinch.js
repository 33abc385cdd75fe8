import { useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { motion } from "../theme";
import { clamp } from "../utils/clamp";
import { COLUMN_CHOICES } from "../utils/gridLayout";
import { useDevices } from "./useStores";

const FEWEST = COLUMN_CHOICES[0];
const MOST = COLUMN_CHOICES[COLUMN_CHOICES.length - 1];
const GIVE = 1.08;

/** Tiles follow a pinch, then snap to the nearest column count with the pinched tile still under the fingers. */
export default function useGridPinch({ columns, onColumnsChange, recycler, tilesTop }) {
  const { haptics } = useDevices();
  // A scroll view would take a mostly vertical pinch for itself, so a second finger turns scrolling off.
  const [twoFingers, setTwoFingers] = useState(false);
  const scale = useSharedValue(1);
  const centre = useSharedValue({ x: 0, y: 0 });

  const gesture = useMemo(() => {
    function begin(x, y) {
      recycler.keep(x, y);
      centre.set({ x, y: y + recycler.offset() - tilesTop });
    }
    function snap(next) {
      haptics.tick();
      onColumnsChange(next);
      scale.set(1);
    }
    return (
      Gesture.Pinch()
        .enabled(Boolean(onColumnsChange))
        .onTouchesDown(({ numberOfTouches }) => numberOfTouches > 1 && scheduleOnRN(setTwoFingers, true))
        // iOS doesn't finalize a pinch that never started.
        .onTouchesUp(({ numberOfTouches }) => numberOfTouches === 0 && scheduleOnRN(setTwoFingers, false))
        .onTouchesCancelled(() => scheduleOnRN(setTwoFingers, false))
        .onFinalize(() => scheduleOnRN(setTwoFingers, false))
        .onStart(({ focalX, focalY }) => scheduleOnRN(begin, focalX, focalY))
        .onUpdate((event) => scale.set(clamp(event.scale, columns / MOST / GIVE, (columns / FEWEST) * GIVE)))
        .onEnd(() => {
          const next = clamp(Math.round(columns / scale.get()), FEWEST, MOST);
          if (next === columns) scale.set(withTiming(1, { duration: motion.fade }));
          else scheduleOnRN(snap, next);
        })
    );
  }, [centre, columns, haptics, onColumnsChange, recycler, scale, tilesTop]);

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: centre.get().x * (1 - scale.get()) },
      { translateY: centre.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return { gesture, style, twoFingers };
}
