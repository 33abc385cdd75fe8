import styled from "styled-components/native";
import { colors, radii, space } from "../../theme";

export const Shade = styled.View`
  flex: 1;
  padding: ${space.xl}px;
  align-items: center;
  justify-content: center;
  background-color: ${colors.scrim};
`;

export const Dialog = styled.View`
  width: 100%;
  max-width: 340px;
  padding: ${space.xl}px;
  gap: ${space.sm}px;
  border-radius: ${radii.sheet}px;
  border-width: 1px;
  border-color: ${colors.border};
  background-color: ${colors.sheet};
`;

export const Choices = styled.View`
  margin-top: ${space.md}px;
  gap: ${space.sm}px;
`;
