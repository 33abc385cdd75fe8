import styled from "styled-components/native";
import { space } from "../../theme";
import { Heading } from "../common/Text";

export const TILE_WIDTH = 124;

export const RowTitle = styled(Heading)`
  margin: ${space.xxl}px ${space.lg}px ${space.md}px;
`;

export const Row = styled.ScrollView.attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  contentContainerStyle: { paddingHorizontal: space.lg, gap: space.sm },
})``;

export const Spot = styled.View`
  width: ${TILE_WIDTH}px;
`;
