import { Digits, Plate } from "./Countdown.styles";

const TALLEST = 180;
const SHARE_OF_ROOM = 0.45;

/** It keeps to the lower half of the `room` above the step card, which is little on a small phone. */
export default function Countdown({ seconds, room = Infinity }) {
  const size = Math.min(TALLEST, room * SHARE_OF_ROOM);
  return (
    <Plate $size={size}>
      <Digits $size={size} aria-live="assertive" allowFontScaling={false} testID="countdown">
        {seconds}
      </Digits>
    </Plate>
  );
}
