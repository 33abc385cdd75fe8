import styled from "styled-components/native";
import Tappable from "../components/common/Tappable";
import { colors, radii, space } from "../theme";

export const Scroll = styled.ScrollView.attrs({
  contentContainerStyle: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
})``;

export const Show = styled(Tappable)`
  padding: ${space.sm}px ${space.lg}px ${space.sm}px ${space.sm}px;
  flex-direction: row;
  align-items: center;
  gap: ${space.md}px;
  border-radius: ${radii.row}px;
  background-color: ${colors.surface};
`;

export const Thumbnail = styled.View`
  width: 54px;
  height: 72px;
  overflow: hidden;
  border-radius: ${radii.control}px;
  background-color: ${colors.emptyPicture};
`;
