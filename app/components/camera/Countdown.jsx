import { Digits, Plate } from "./Countdown.styles";

export default function Countdown({ seconds }) {
  return (
    <Plate>
      <Digits aria-live="assertive" allowFontScaling={false} testID="countdown">
        {seconds}
      </Digits>
    </Plate>
  );
}
