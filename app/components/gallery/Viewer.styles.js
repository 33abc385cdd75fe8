import { LinearGradient } from "expo-linear-gradient";
import Animated from "react-native-reanimated";
import styled from "styled-components/native";
import { colors, sizes, space, type } from "../../theme";
import Tappable from "../common/Tappable";
import { Caption, Heading } from "../common/Text";

const fill = "position: absolute; top: 0; right: 0; bottom: 0; left: 0;";

export const Frame = styled.View`
  flex: 1;
  overflow: hidden;
`;

export const Backdrop = styled(Animated.View)`
  ${fill}
  background-color: ${colors.ground};
`;

export const Stage = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

export const Layers = styled.View`
  flex: 1;
  background-color: ${({ $tint }) => $tint ?? colors.emptyPicture};
  transform: scaleX(${({ $flipped }) => ($flipped ? -1 : 1)});
`;

export const Top = styled(Animated.View)`
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
  padding: ${({ $inset }) => $inset + space.sm}px ${sizes.target + space.sm}px ${space.xl}px ${space.sm}px;
  flex-direction: row;
  align-items: flex-start;
`;

export const Bottom = styled(Animated.View)`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  padding: ${space.xl}px ${space.lg}px ${({ $inset }) => $inset + space.md}px;
`;

const shade = (stops, locations) => styled(LinearGradient).attrs({ colors: stops, locations })`
  ${fill}
`;
export const TopShade = shade([colors.scrim, colors.scrim, colors.clear], [0, 0.7, 1]);
export const BottomShade = shade([colors.clear, colors.scrim, colors.scrim], [0, 0.25, 1]);

export const Words = styled.View`
  flex: 1;
  min-height: ${sizes.target}px;
  align-items: center;
  justify-content: center;
`;

export const Name = styled(Heading)`
  text-align: center;
`;

export const Place = styled(Caption)`
  ${type.tabular}
`;

export const Action = styled(Tappable)`
  flex: 1;
  min-width: ${sizes.target}px;
  min-height: ${sizes.target + space.xs}px;
  align-items: center;
  justify-content: center;
  gap: 2px;
`;

export const ActionLabel = styled(Caption).attrs({ maxFontSizeMultiplier: 1.3 })`
  text-align: center;
`;
