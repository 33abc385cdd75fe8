import Animated from "react-native-reanimated";
import styled from "styled-components/native";
import { colors, radii, space } from "../../theme";
import { fill } from "../common/Layout";
import Tappable from "../common/Tappable";

export const Card = styled(Animated.View)`
  position: absolute;
  top: 0;
  left: 0;
  overflow: hidden;
  border-radius: ${radii.chip}px;
  border-width: 1.5px;
  border-color: ${colors.scrim};
`;

export const Target = styled(Tappable)`
  flex: 1;
`;

// Covers the picture, so that a mouse drags the card and not the browser's ghost of the image.
export const Glass = styled.View`
  ${fill}
  padding: ${space.xs}px;
  align-items: flex-end;
  justify-content: flex-end;
`;

export const Badge = styled.View`
  padding: ${space.xs}px;
  border-radius: ${radii.control}px;
  background-color: ${colors.scrim};
`;
