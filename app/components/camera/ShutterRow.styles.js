import styled from "styled-components/native";
import { colors, radii, space } from "../../theme";
import Tappable from "../common/Tappable";
import { plate, PLATE_SIZE } from "./Overlay";

const SHUTTER = 76;
export const SHUTTER_ROW_HEIGHT = SHUTTER + space.lg;

export const Row = styled.View`
  height: ${SHUTTER_ROW_HEIGHT}px;
  flex-direction: row;
  align-items: center;
`;

export const Side = styled.View`
  flex: 1;
  align-items: center;
`;

export const Shutter = styled(Tappable)`
  width: ${SHUTTER}px;
  height: ${SHUTTER}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.shutter}px;
  border-width: 4px;
  border-color: ${colors.accent};
  background-color: ${colors.ground};
`;

export const Core = styled.View`
  width: 28px;
  height: 28px;
  border-radius: ${radii.control}px;
  background-color: ${colors.accent};
`;

export const SideChip = styled(Tappable)`
  ${plate}
  max-width: 100%;
  height: ${PLATE_SIZE}px;
  padding: 0 ${space.md}px;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  background-color: ${({ $inviting }) => ($inviting ? colors.accent : colors.scrim)};
`;
