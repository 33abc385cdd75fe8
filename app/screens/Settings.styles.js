import styled from "styled-components/native";
import { Card } from "../components/common/Layout";
import { Label } from "../components/common/Text";
import { space } from "../theme";

export const Rows = styled.View`
  padding: 0 ${space.lg}px ${space.xxl}px;
  gap: ${space.sm}px;
`;

export const SectionTitle = styled(Label).attrs({ role: "heading" })`
  margin-top: ${({ $first }) => ($first ? space.xs : space.lg)}px;
`;

export const ChoiceCard = styled(Card)`
  padding-bottom: ${space.lg}px;
  gap: ${space.sm}px;
`;

export const ValueCard = styled(Card)`
  flex-direction: row;
  align-items: center;
  gap: ${space.lg}px;
`;
