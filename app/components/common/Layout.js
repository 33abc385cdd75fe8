import { useSafeAreaInsets } from "react-native-safe-area-context";
import styled from "styled-components/native";
import { colors, radii, sizes, space } from "../../theme";

const Ground = styled.View`
  flex: 1;
  padding-top: ${({ $top }) => $top}px;
  background-color: ${colors.ground};
`;

/** A screen's ground. It keeps clear of the status bar; the tab bar or the content handles the bottom. */
export function Screen(props) {
  return <Ground $top={useSafeAreaInsets().top} {...props} />;
}

/** In a wide window, four columns across the whole of it would leave room for one row. */
export const GalleryScreen = styled(Screen)`
  width: 100%;
  max-width: ${sizes.galleryWidth}px;
  align-self: center;
`;

/** Keeps text and forms at a readable width on tablets. */
export const Column = styled.View`
  width: 100%;
  max-width: ${sizes.readableWidth}px;
  align-self: center;
`;

export const fill = "position: absolute; top: 0; right: 0; bottom: 0; left: 0;";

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

/** A label over its caption, taking the room that a row's icon or control leaves. */
export const Words = styled.View`
  flex: 1;
  gap: 2px;
`;
