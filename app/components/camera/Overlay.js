import Animated from "react-native-reanimated";
import styled from "styled-components/native";
import { colors, radii, sizes } from "../../theme";
import IconButton from "../common/IconButton";
import { Caption, Label } from "../common/Text";

/** One touch target with a plate's border around it. */
export const PLATE_SIZE = sizes.target + 2;

/** The backing of anything to read over the preview. */
export const plate = `
  border-radius: ${radii.tile}px;
  border-width: 1px;
  border-color: ${colors.border};
  background-color: ${colors.scrim};
`;

export const PlateButton = styled(IconButton)`
  ${plate}
  width: ${PLATE_SIZE}px;
  height: ${PLATE_SIZE}px;
`;

/** Drawn over the preview, and never in the way of a touch. */
export const Mark = styled(Animated.View)`
  position: absolute;
  pointer-events: none;
`;

export const rectStyle = ({ x, y, width, height }) => ({ left: x, top: y, width, height });

// Controls share the screen with the picture, so their text grows less than elsewhere. The secondary grey is
// too faint on a plate over a white scene.
const overPicture = (Base) => styled(Base).attrs({ maxFontSizeMultiplier: 1.2, numberOfLines: 1 })`
  color: ${({ $color }) => $color ?? colors.text};
`;

export const PlateLabel = overPicture(Label);
export const PlateCaption = overPicture(Caption);
