import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useAdjustable } from "../../hooks/useAdjustable";
import { useGestureStart } from "../../hooks/useGestureStart";
import { useDevices } from "../../hooks/useStores";
import { EXPOSURE_LIMIT, exposureLabel } from "../../utils/viewfinder";
import { Needle, NOTCH_GAP, Notch, Plate, Scale, Window } from "./ExposureRuler.styles";
import { PlateCaption } from "./Overlay";

const range = { min: -EXPOSURE_LIMIT, max: EXPOSURE_LIMIT, step: 0.1 };
const NOTCHES_A_SIDE = EXPOSURE_LIMIT / range.step;
const POINTS_A_STOP = NOTCH_GAP / range.step;

const notches = Array.from({ length: 2 * NOTCHES_A_SIDE + 1 }, (_, index) => (
  <Notch key={index} $major={index % 5 === 0} $zero={index === NOTCHES_A_SIDE} />
));

/** A scale that slides under a needle. A tap returns it to zero. */
export default function ExposureRuler({ value, unit, onChange }) {
  const { haptics } = useDevices();
  const text = unit ? `${exposureLabel(value)} ${unit}` : exposureLabel(value);
  const { moveTo, sliderProps } = useAdjustable({ label: "Exposure", text, value, range, onChange });
  const start = useGestureStart();

  const drag = Gesture.Pan()
    .withTestId("exposure-drag")
    .runOnJS(true)
    .onStart(() => start.set(value))
    .onUpdate(({ translationX }) => moveTo(start.get() - translationX / POINTS_A_STOP));
  const reset = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(NOTCH_GAP)
    .onStart(() => {
      haptics.thud();
      onChange(0);
    });

  return (
    <GestureDetector gesture={Gesture.Exclusive(drag, reset)}>
      <Plate {...sliderProps}>
        <PlateCaption>{text}</PlateCaption>
        <Window>
          <Scale style={{ transform: [{ translateX: -value * POINTS_A_STOP }] }}>{notches}</Scale>
          <Needle />
        </Window>
      </Plate>
    </GestureDetector>
  );
}
