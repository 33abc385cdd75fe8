import styled from "styled-components/native";
import { colors, radii, sizes, space } from "../../theme";
import Tappable from "./Tappable";

// A toast with nothing to do lets touches through to what it covers. A brief confirmation lies on the title, clear
// of the subject's face; one that stays to be read sits below the top row of controls.
export const Bubble = styled(Tappable)`
  pointer-events: ${({ $tappable }) => ($tappable ? "auto" : "none")};
  margin-top: ${({ $lowered }) => ($lowered ? sizes.target + space.sm : 0)}px;
  min-width: 190px;
  max-width: 90%;
  padding: ${space.md}px ${space.lg}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space.sm}px;
  border-radius: ${radii.chip}px;
  border-width: 1px;
  border-color: ${colors.border};
  background-color: ${colors.raised};
`;

export const Words = styled.View`
  flex-shrink: 1;
`;
