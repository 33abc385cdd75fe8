import { useState } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useAdjustable } from "../../hooks/useAdjustable";
import { Filled, INSET, Target, Thumb, Track } from "./StrengthSlider.styles";

const range = { min: 0.1, max: 0.9, step: 0.05 };

export default function StrengthSlider({ value, onChange }) {
  const [width, setWidth] = useState(0);
  const text = `${Math.round(value * 100)}%`;
  const { moveTo, sliderProps } = useAdjustable({
    label: "Reference strength",
    text,
    value,
    range,
    onChange,
  });
  const span = range.max - range.min;

  const follow = ({ x }) => moveTo(range.min + (span * (x - INSET)) / (width - 2 * INSET));
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow);

  return (
    <GestureDetector gesture={drag}>
      <Target {...sliderProps} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Track>
          <Filled style={{ width: `${(100 * (value - range.min)) / span}%` }}>
            <Thumb />
          </Filled>
        </Track>
      </Target>
    </GestureDetector>
  );
}
