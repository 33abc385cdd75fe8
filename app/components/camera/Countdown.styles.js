import styled from "styled-components/native";
import { colors, radii, space, type } from "../../theme";
import { plate } from "./Overlay";

// Low on the screen, because someone posing alone is watching their own face.
export const Plate = styled.View`
  ${plate}
  pointer-events: none;
  align-self: center;
  min-width: 180px;
  padding: 0 ${space.md}px;
  align-items: center;
  border-radius: ${radii.shutter}px;
`;

export const Digits = styled.Text`
  ${type.countdown}
  color: ${colors.text};
`;
