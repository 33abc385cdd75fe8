import styled from "styled-components/native";
import { colors, radii, sizes, space } from "../../theme";
import Tappable from "../common/Tappable";
import { plate } from "./Overlay";

export const Pills = styled.View`
  align-self: center;
  flex-direction: row;
  gap: ${space.sm}px;
`;

// Android's gestures pass through a view with no background, to the viewfinder behind it.
export const Pill = styled(Tappable)`
  height: ${sizes.target}px;
  justify-content: flex-end;
  background-color: ${colors.almostClear};
`;

export const Face = styled.View`
  ${plate}
  min-width: ${sizes.target + space.sm}px;
  padding: 6px ${space.sm}px;
  align-items: center;
  border-radius: ${radii.chip}px;
  border-width: 1.5px;
  border-color: ${({ $selected }) => ($selected ? colors.accent : colors.border)};
`;
