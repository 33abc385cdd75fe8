import styled from "styled-components/native";
import { colors } from "../theme";

export const Ground = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${colors.ground};
`;
