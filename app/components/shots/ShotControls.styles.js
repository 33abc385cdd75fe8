import styled from "styled-components/native";
import { colors, space } from "../../theme";
import { Caption } from "../common/Text";

export const Facts = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  gap: ${space.xs}px ${space.lg}px;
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

export const ActionRow = styled.View`
  flex-direction: row;
`;
