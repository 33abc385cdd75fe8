import Animated from "react-native-reanimated";
import styled from "styled-components/native";
import { colors, radii, sizes, space } from "../../theme";
import { fill } from "./Layout";
import { Title } from "./Text";

export const Frame = styled.View`
  flex: 1;
  padding-top: ${({ $top }) => $top + space.xl}px;
  align-items: center;
  justify-content: flex-end;
`;

export const Backdrop = styled.Pressable`
  ${fill}
  background-color: ${colors.backdrop};
`;

export const Panel = styled(Animated.View)`
  width: 100%;
  max-width: ${sizes.readableWidth}px;
  flex-grow: ${({ $tall }) => ($tall ? 1 : 0)};
  flex-shrink: 1;
  padding-bottom: ${({ $bottom }) => $bottom}px;
  overflow: hidden;
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${colors.sheet};
`;

export const Header = styled.View`
  padding: ${space.xs}px ${space.sm}px ${space.xs}px ${space.lg}px;
  flex-direction: row;
  align-items: center;
`;

export const Grabber = styled.View`
  align-self: center;
  width: ${space.xxl}px;
  height: ${space.xs}px;
  margin-top: ${space.sm}px;
  border-radius: ${radii.control}px;
  background-color: ${colors.tickMinor};
`;

export const SheetTitle = styled(Title)`
  flex: 1;
  min-width: 0;
`;

export const Content = styled.View`
  ${({ $tall }) => ($tall ? "flex: 1;" : "flex-shrink: 1;")}
`;

export const Footer = styled.View`
  padding: ${space.md}px ${space.lg}px;
  gap: ${space.sm}px;
  border-top-width: 1px;
  border-top-color: ${colors.border};
`;
