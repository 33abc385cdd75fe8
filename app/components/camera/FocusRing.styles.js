import styled from "styled-components/native";
import { colors } from "../../theme";
import { Mark } from "./Overlay";

const RADIUS = 38;

export const Ring = styled(Mark)`
  width: ${RADIUS * 2}px;
  height: ${RADIUS * 2}px;
  margin: -${RADIUS}px;
  border-radius: ${RADIUS}px;
  border-width: 2px;
  border-color: ${colors.focus};
  outline-width: 1px;
  outline-style: solid;
  outline-color: ${colors.guideShade};
`;
