import styled from "styled-components/native";
import { colors, sizes, space, type } from "../../theme";
import Tappable from "../common/Tappable";
import { Caption, Label } from "../common/Text";

export const Bar = styled.View`
  padding: 0 ${space.lg}px ${space.xs}px;
  gap: ${space.sm}px;
  flex-direction: row;
  align-items: center;
  background-color: ${({ $ground }) => $ground ?? colors.ground};
`;

export const Count = styled(Label).attrs({ maxFontSizeMultiplier: 1.6 })`
  ${type.tabular}
`;

export const Note = styled(Caption).attrs({ maxFontSizeMultiplier: 1.3 })``;

export const ActiveChips = styled.ScrollView.attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: "handled",
  contentContainerStyle: { alignItems: "center", gap: space.xs },
})`
  flex: 1;
`;

export const ColumnsButton = styled(Tappable)`
  min-width: ${sizes.target}px;
  height: ${sizes.target}px;
  align-items: center;
  justify-content: center;
  gap: 3px;
`;

// One mark for each column on screen.
export const ColumnMarks = styled.View`
  width: ${sizes.icon}px;
  height: ${space.md}px;
  flex-direction: row;
  gap: 2px;
`;

export const ColumnMark = styled.View`
  flex: 1;
  border-radius: 2px;
  background-color: ${colors.textSecondary};
`;
