import styled from "styled-components/native";
import { colors } from "../../theme";
import { fill } from "../common/Layout";
import { Mark } from "./Overlay";

export const Surface = styled.View`
  ${fill}
`;

export const Frame = styled(Mark)`
  overflow: hidden;
`;

export const Curtain = styled(Mark)`
  ${fill}
  background-color: ${colors.ground};
`;
