import styled from "styled-components/native";
import { space } from "../../theme";
import { plate } from "./Overlay";

export const Tray = styled.View`
  ${plate}
  padding-left: ${space.xs}px;
  flex-direction: row;
  align-items: center;
  gap: ${space.xs}px;
`;
