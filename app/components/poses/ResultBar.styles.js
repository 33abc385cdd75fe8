import styled from "styled-components/native";
import { colors, sizes, space, type } from "../../theme";
import Tappable from "../common/Tappable";
import { Label } from "../common/Text";

export const Bar = styled.View`
  padding: 0 ${space.sm}px ${space.xs}px ${space.lg}px;
  flex-direction: row;
  align-items: center;
  background-color: ${({ $ground }) => $ground ?? colors.ground};
`;

export const Count = styled(Label).attrs({ maxFontSizeMultiplier: 1.6 })`
  ${type.tabular}
  margin-right: ${space.md}px;
`;

export const ActiveChips = styled.ScrollView.attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: "handled",
  contentContainerStyle: { gap: space.sm },
})`
  flex: 1;
`;

// Its icon is the current number of columns.
export const ColumnsButton = styled(Tappable)`
  width: ${sizes.target}px;
  height: ${sizes.target}px;
  padding: 13px 10px;
  flex-direction: row;
  gap: 2px;
`;

export const ColumnMark = styled.View`
  flex: 1;
  border-radius: 2px;
  border-width: 1.5px;
  border-color: ${colors.text};
`;
