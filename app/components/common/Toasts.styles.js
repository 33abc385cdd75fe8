import styled from "styled-components/native";
import { colors, radii, space } from "../../theme";
import Tappable from "./Tappable";

// A toast with nothing to do lets touches through to what it covers.
export const Bubble = styled(Tappable)`
  pointer-events: ${({ $tappable }) => ($tappable ? "auto" : "none")};
  max-width: 90%;
  padding: ${space.md}px ${space.lg}px;
  flex-direction: row;
  align-items: center;
  gap: ${space.sm}px;
  border-radius: ${radii.chip}px;
  border-width: 1px;
  border-color: ${colors.border};
  background-color: ${colors.raised};
`;

export const Words = styled.View`
  flex-shrink: 1;
`;
