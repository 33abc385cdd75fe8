import styled from "styled-components/native";
import { sizes, space } from "../../theme";
import Tappable from "../common/Tappable";
import { plate } from "./Overlay";

export const Bar = styled.View`
  flex-direction: row;
  gap: ${space.sm}px;
`;

export const Pager = styled.View`
  ${plate}
  flex: 1;
  flex-direction: row;
  align-items: center;
`;

export const Name = styled(Tappable)`
  flex: 1;
  min-height: ${sizes.target}px;
  padding: 0 ${({ $alone }) => ($alone ? space.md : 0)}px;
  align-items: center;
  justify-content: center;
`;
