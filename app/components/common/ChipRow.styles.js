import styled from "styled-components/native";
import { space } from "../../theme";
import { Label } from "./Text";

export const RowTitle = styled(Label)`
  margin-bottom: ${space.xs}px;
`;

export const WrappingRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${space.sm}px;
`;

export const ScrollingRow = styled.ScrollView.attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: "handled",
  contentContainerStyle: { paddingHorizontal: space.lg, gap: space.sm },
})`
  flex-grow: 0;
`;
