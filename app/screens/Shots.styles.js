import styled from "styled-components/native";
import { Caption } from "../components/common/Text";
import { space, type } from "../theme";

export const Count = styled(Caption)`
  ${type.tabular}
  flex: 1;
  margin: ${space.sm}px 0 0 ${space.xs}px;
`;

export const Bar = styled.View`
  padding-bottom: ${space.sm}px;
`;

export const Views = styled.View`
  padding: 0 ${space.lg}px ${space.xs}px;
`;
