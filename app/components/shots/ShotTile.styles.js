import styled from "styled-components/native";
import { colors, radii, space } from "../../theme";

export const Badge = styled.View`
  position: absolute;
  top: ${space.sm}px;
  right: ${space.sm}px;
  padding: ${space.xs}px;
  border-radius: ${radii.control}px;
  background-color: ${colors.scrim};
  pointer-events: none;
`;
