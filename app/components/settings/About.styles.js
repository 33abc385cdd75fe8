import styled from "styled-components/native";
import { space } from "../../theme";
import { Card } from "../common/Layout";

export const Notes = styled(Card)`
  padding: ${space.lg}px;
  gap: ${space.lg}px;
`;

export const Note = styled.View`
  flex-direction: row;
  gap: ${space.md}px;
`;
