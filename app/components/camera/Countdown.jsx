import { rectStyle } from "./Overlay";
import { Centre, Digits, Plate } from "./Countdown.styles";

export default function Countdown({ seconds, area }) {
  return (
    <Centre style={rectStyle(area)}>
      <Plate>
        <Digits aria-live="assertive" allowFontScaling={false} testID="countdown">
          {seconds}
        </Digits>
      </Plate>
    </Centre>
  );
}
