import styled from "styled-components/native";
import { colors, radii, space, type } from "../../theme";
import { Card } from "../common/Layout";

export const Sections = styled.View`
  gap: ${space.sm}px;
`;

export const Section = styled.View`
  padding: ${space.lg}px 0;
  gap: ${space.lg}px;
`;

export const Facts = styled.View`
  flex-direction: row;
  gap: ${space.sm}px;
`;

export const Fact = styled(Card)`
  flex: 1;
  padding: ${space.md}px ${space.xs}px;
  align-items: center;
  gap: 2px;
`;

export const FactValue = styled.Text.attrs({ maxFontSizeMultiplier: 1.3 })`
  ${type.button}
  text-align: center;
  color: ${colors.text};
`;

export const NoteCard = styled(Card)`
  gap: ${space.xs}px;
`;

export const NoteTitle = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${space.sm}px;
`;

export const Step = styled.View`
  flex-direction: row;
  gap: ${space.md}px;
`;

export const StepNumber = styled.View`
  width: ${space.xxl}px;
  height: ${space.xxl}px;
  margin-top: ${space.xs}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.row}px;
  background-color: ${colors.accentFill};
`;
