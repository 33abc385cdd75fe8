import styled from "styled-components/native";
import { colors, radii, sizes, space } from "../../theme";
import Tappable from "./Tappable";
import { Label } from "./Text";

export const Track = styled.View`
  flex-direction: row;
  border-radius: ${radii.chip}px;
  background-color: ${colors.surface};
`;

export const Segment = styled(Tappable)`
  flex: 1;
  min-height: ${sizes.target}px;
  padding: ${space.xs}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.chip}px;
  border-width: 1px;
  border-color: ${({ selected }) => (selected ? colors.accent : colors.clear)};
  background-color: ${({ selected }) => (selected ? colors.accentFill : colors.clear)};
`;

export const SegmentLabel = styled(Label).attrs({ maxFontSizeMultiplier: 1.4 })`
  text-align: center;
`;
