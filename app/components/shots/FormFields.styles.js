import { Image } from "expo-image";
import styled from "styled-components/native";
import { colors, radii, space } from "../../theme";

export const Lead = styled.View`
  flex-direction: row;
  align-items: flex-start;
  gap: ${space.lg}px;
`;

// A copy in the disk cache would outlive a deleted shot.
export const Picture = styled(Image).attrs({ cachePolicy: "memory" })`
  width: 74px;
  height: 98px;
  border-radius: ${radii.row}px;
  background-color: ${colors.emptyPicture};
`;

export const Beside = styled.View`
  flex: 1;
`;

export const Intro = styled.View`
  margin-top: ${space.sm}px;
  padding-top: ${space.xl}px;
  gap: ${space.xs}px;
  border-top-width: 1px;
  border-top-color: ${colors.border};
`;
