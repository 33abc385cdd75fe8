import styled from "styled-components/native";
import { space } from "../../theme";
import { plate, PlateLabel } from "./Overlay";

export const Title = styled(PlateLabel)`
  padding-left: ${space.sm}px;
`;

export const Tray = styled.View`
  ${plate}
  padding-left: ${space.xs}px;
  flex-direction: row;
  align-items: center;
  gap: ${space.xs}px;
`;
