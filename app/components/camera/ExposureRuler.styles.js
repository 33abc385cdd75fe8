import styled from "styled-components/native";
import { colors, space } from "../../theme";
import { plate } from "./Overlay";

export const NOTCH_GAP = 10;
const LINE = 2;

export const Plate = styled.View`
  ${plate}
  align-self: center;
  width: 196px;
  padding: ${space.xs}px ${space.md}px;
  align-items: center;
`;

export const Window = styled.View`
  align-self: stretch;
  height: 28px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
`;

export const Scale = styled.View`
  width: ${41 * NOTCH_GAP}px;
  flex-direction: row;
  align-items: center;
  justify-content: space-around;
`;

function notchColor({ $zero, $major }) {
  if ($zero) return colors.focus;
  return $major ? colors.tickMajor : colors.tickMinor;
}

export const Notch = styled.View`
  width: ${LINE}px;
  height: ${({ $major }) => ($major ? 18 : 10)}px;
  background-color: ${notchColor};
`;

export const Needle = styled.View`
  position: absolute;
  width: ${LINE}px;
  height: 24px;
  background-color: ${colors.needle};
`;
