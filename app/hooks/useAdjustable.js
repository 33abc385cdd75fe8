import { clamp } from "../utils/clamp";
import { useDevices } from "./useStores";

const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

/** What a slider needs besides its gesture: snapping with a haptic tick, and screen reader and key support. */
export function useAdjustable({ label, text, value, range: { min, max, step }, onChange }) {
  const { haptics } = useDevices();

  function moveTo(target) {
    const snapped = Number((Math.round(clamp(target, min, max) / step) * step).toFixed(2));
    if (snapped === value) return;
    haptics.tick();
    onChange(snapped);
  }

  return {
    moveTo,
    sliderProps: {
      accessible: true,
      role: "slider",
      tabIndex: 0,
      "aria-label": label,
      "aria-valuetext": text,
      accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
      onAccessibilityAction: ({ nativeEvent }) =>
        moveTo(value + (nativeEvent.actionName === "increment" ? step : -step)),
      onKeyDown: ({ nativeEvent }) => moveTo(value + (KEY_STEPS[nativeEvent.key] ?? 0) * step),
    },
  };
}
