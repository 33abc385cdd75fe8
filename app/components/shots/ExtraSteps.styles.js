import styled from "styled-components/native";
import { space } from "../../theme";

// The buttons keep their full size, but take no more room than the label beside them needs.
export const Tools = styled.View`
  flex-direction: row;
  margin: -${space.sm}px -${space.sm}px -${space.sm}px 0;
`;
