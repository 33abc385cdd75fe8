import Animated from "react-native-reanimated";
import styled from "styled-components/native";
import { colors, sizes, space } from "../../theme";
import { fill } from "../common/Layout";
import Tappable from "../common/Tappable";
import { Caption } from "../common/Text";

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

const Bar = styled(Animated.View)`
  position: absolute;
  right: 0;
  left: 0;
  background-color: ${colors.viewerBar};
`;

export const Top = styled(Bar)`
  top: 0;
  padding-top: ${({ $inset }) => $inset}px;
`;

export const Bottom = styled(Bar)`
  bottom: 0;
  padding: ${space.md}px ${space.lg}px ${({ $inset }) => $inset + space.md}px;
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
