import styled from "styled-components/native";
import { space } from "../../theme";
import { Column, fill } from "../common/Layout";
import { plate, PLATE_SIZE, PlateCaption } from "./Overlay";
import { SHUTTER_ROW_HEIGHT } from "./ShutterRow.styles";

const ROW = PLATE_SIZE + space.xs;

/** The part of the screen that these controls leave clear for a whole frame, with the steps folded. */
export function clearArea({ width, height }, { topInset, hasPose, hasTray }) {
  const y = topInset + space.sm + (hasPose ? ROW : 0);
  const bottom = space.xs + SHUTTER_ROW_HEIGHT + (hasPose ? ROW + space.xs : 0) + (hasTray ? ROW : 0);
  return { x: 0, y, width, height: height - y - bottom };
}

export const Layer = styled.View`
  pointer-events: box-none;
  ${fill}
  padding: ${({ $top }) => $top + space.sm}px ${space.sm}px ${space.xs}px;
  gap: ${space.sm}px;
`;

export const Stack = styled(Column)`
  pointer-events: box-none;
  gap: ${space.xs}px;
`;

export const Stage = styled.View`
  pointer-events: box-none;
  flex: 1;
  justify-content: flex-end;
`;

export const Warning = styled.View`
  ${plate}
  align-self: center;
  padding: ${space.xs}px ${space.md}px;
  flex-direction: row;
  align-items: center;
  gap: ${space.sm}px;
`;

export const WarningText = styled(PlateCaption)`
  flex-shrink: 1;
`;
