import styled from "styled-components/native";
import { colors, radii, sizes, space, type } from "../../theme";
import Tappable from "../common/Tappable";
import { plate } from "./Overlay";

// Five lines and a half, so that a longer step shows that it scrolls.
const TALLEST_TEXT = 110;

export const Card = styled.View`
  ${plate}
`;

export const Scroll = styled.ScrollView`
  flex-grow: 0;
  max-height: ${TALLEST_TEXT}px;
  margin-top: ${space.md}px;
`;

export const StepText = styled.Text`
  ${type.direction}
  padding: 0 ${space.md}px;
  color: ${colors.text};
`;

export const Row = styled.View`
  flex-direction: row;
`;

export const Toggle = styled(Tappable)`
  flex: 1;
  min-height: ${sizes.target}px;
  padding-left: ${space.md}px;
  flex-direction: row;
  align-items: center;
  gap: ${space.sm}px;
`;

export const Count = styled.View`
  min-width: ${space.xxl + space.xs}px;
  padding: 1px ${space.xs}px;
  align-items: center;
  border-radius: ${radii.control}px;
  background-color: ${colors.accent};
`;
