import styled from "styled-components/native";
import { sizes, space } from "../../theme";
import Tappable from "../common/Tappable";
import { plate } from "./Overlay";

const TOOL_HEIGHT = sizes.target + 2;

export const railHeight = (tools) => tools * TOOL_HEIGHT + space.sm;

export const Rail = styled.View`
  ${plate}
  position: absolute;
  top: 0;
  right: 0;
  flex-direction: ${({ $sideways }) => ($sideways ? "row" : "column")};
  padding: ${({ $sideways }) => ($sideways ? `0 ${space.xs}px` : `${space.xs}px 0`)};
`;

export const ToolFrame = styled(Tappable)`
  min-width: ${sizes.target + space.xs}px;
  height: ${TOOL_HEIGHT}px;
  align-items: center;
  justify-content: center;
`;
