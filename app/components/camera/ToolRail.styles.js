import styled from "styled-components/native";
import { sizes } from "../../theme";
import Tappable from "../common/Tappable";
import { plate } from "./Overlay";

export const Rail = styled.View`
  ${plate}
  position: absolute;
  top: 0;
  right: 0;
`;

export const ToolFrame = styled(Tappable)`
  min-width: ${sizes.target}px;
  height: ${sizes.target + 2}px;
  align-items: center;
  justify-content: center;
`;
