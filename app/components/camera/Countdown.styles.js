import styled from "styled-components/native";
import { colors, radii, space, type } from "../../theme";
import { Mark, plate } from "./Overlay";

export const Centre = styled(Mark)`
  align-items: center;
  justify-content: center;
`;

export const Plate = styled.View`
  ${plate}
  min-width: 180px;
  padding: 0 ${space.md}px;
  align-items: center;
  border-radius: ${radii.shutter}px;
`;

export const Digits = styled.Text`
  ${type.countdown}
  color: ${colors.text};
`;
