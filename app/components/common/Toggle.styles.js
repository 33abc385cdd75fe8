import Animated from "react-native-reanimated";
import styled from "styled-components/native";
import { colors, radii, space } from "../../theme";
import { card } from "./Layout";
import Tappable from "./Tappable";

export const THUMB_TRAVEL = 22;

export const Row = styled(Tappable)`
  ${card}
  flex-direction: row;
  align-items: center;
  gap: ${space.lg}px;
`;

export const Track = styled.View`
  width: 52px;
  height: 30px;
  padding: ${space.xs}px;
  border-radius: ${radii.row}px;
  border-width: 1px;
  border-color: ${({ $on }) => ($on ? colors.accent : colors.tickMinor)};
  background-color: ${({ $on }) => ($on ? colors.accentFill : colors.raised)};
`;

export const Thumb = styled(Animated.View)`
  width: 20px;
  height: 20px;
  border-radius: ${radii.control}px;
  background-color: ${({ $on }) => ($on ? colors.accent : colors.textTertiary)};
`;
