import styled from "styled-components/native";
import { colors, space } from "../../theme";
import Chip from "../common/Chip";
import { Caption } from "../common/Text";

export const Facts = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  row-gap: ${space.xs}px;
  column-gap: ${space.lg}px;
`;

export const FactRow = styled.View`
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  gap: ${space.xs}px;
`;

export const FactText = styled(Caption).attrs({ maxFontSizeMultiplier: 1.4 })`
  flex-shrink: 1;
  color: ${colors.text};
`;

export const ChipPair = styled.View`
  margin: ${space.sm}px 0 ${space.xs}px;
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${space.sm}px;
`;

export const WideChip = styled(Chip)`
  flex-grow: 1;
`;

export const ActionRow = styled.View`
  flex-direction: row;
`;
