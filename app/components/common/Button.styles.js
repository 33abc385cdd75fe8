import styled from "styled-components/native";
import { colors, radii, sizes, space, type } from "../../theme";
import Tappable from "./Tappable";

export const variants = {
  primary: { fill: colors.accent, ink: colors.onAccent },
  secondary: { fill: colors.surfacePressed, ink: colors.text },
  destructive: { fill: colors.surfacePressed, ink: colors.destructive },
  plain: { fill: colors.clear, ink: colors.accent },
};

export const Frame = styled(Tappable)`
  min-height: ${sizes.target + space.xs}px;
  padding: ${space.sm}px ${space.lg}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space.sm}px;
  border-radius: ${radii.chip}px;
  background-color: ${({ $fill }) => $fill};
`;

export const ButtonLabel = styled.Text.attrs({ maxFontSizeMultiplier: 1.6 })`
  ${type.button}
  flex-shrink: 1;
  text-align: center;
  color: ${({ $ink }) => $ink};
`;
