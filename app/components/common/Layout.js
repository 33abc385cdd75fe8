import { SafeAreaView } from "react-native-safe-area-context";
import styled from "styled-components/native";
import { colors, radii, sizes, space } from "../../theme";

/** A screen's ground. It keeps clear of the status bar; the tab bar or the content handles the bottom. */
export const Screen = styled(SafeAreaView).attrs(({ edges }) => ({
  edges: edges ?? ["top", "left", "right"],
}))`
  flex: 1;
  background-color: ${colors.ground};
`;

/** Keeps text and forms at a readable width on tablets. */
export const Column = styled.View`
  width: 100%;
  max-width: ${sizes.readableWidth}px;
  align-self: center;
`;

export const card = `
  padding: ${space.md}px ${space.lg}px;
  border-radius: ${radii.row}px;
  background-color: ${colors.surface};
`;

export const Card = styled.View`
  ${card}
`;

/** The row that holds a tab's title and the buttons beside it. */
export const TitleRow = styled.View`
  min-height: ${sizes.target + space.lg}px;
  padding: ${space.sm}px ${space.lg}px;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${space.sm}px;
`;
