import styled from "styled-components/native";
import { colors, fonts, radii, space } from "../../theme";
import { plate } from "./Overlay";

// Low on the screen, because someone posing alone is watching their own face.
export const Plate = styled.View`
  ${plate}
  pointer-events: none;
  align-self: center;
  min-width: ${({ $size }) => $size}px;
  padding: 0 ${space.md}px;
  align-items: center;
  border-radius: ${radii.shutter}px;
`;

export const Digits = styled.Text`
  font-family: ${fonts.bold};
  font-size: ${({ $size }) => Math.round($size * 0.88)}px;
  line-height: ${({ $size }) => Math.round($size)}px;
  color: ${colors.text};
`;
