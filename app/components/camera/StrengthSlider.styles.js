import styled from "styled-components/native";
import { colors, radii, sizes, space } from "../../theme";

const THUMB = 20;
export const INSET = space.md;

export const Target = styled.View`
  flex: 1;
  height: ${sizes.target}px;
  padding: 0 ${INSET}px;
  justify-content: center;
`;

export const Track = styled.View`
  height: ${space.xs}px;
  border-radius: ${radii.control}px;
  background-color: ${colors.tickMinor};
`;

export const Filled = styled(Track)`
  background-color: ${colors.accent};
`;

export const Thumb = styled.View`
  position: absolute;
  top: ${(space.xs - THUMB) / 2}px;
  right: -${THUMB / 2}px;
  width: ${THUMB}px;
  height: ${THUMB}px;
  border-radius: ${radii.control}px;
  background-color: ${colors.text};
`;
