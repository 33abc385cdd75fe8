import styled from "styled-components/native";
import { colors, type } from "../../theme";

const textStyle = (face, defaultColor) => styled.Text`
  ${face}
  color: ${({ $color }) => $color ?? defaultColor};
`;

// Large type is already readable; letting it grow as much as body text would push controls off screen.
const headingStyle = (face) =>
  styled(textStyle(face, colors.text)).attrs({ role: "heading", maxFontSizeMultiplier: 1.5 })``;

export const TabTitle = headingStyle(type.tabTitle);
export const Title = headingStyle(type.title);
export const Heading = headingStyle(type.heading);
export const Body = textStyle(type.body, colors.text);
export const Small = textStyle(type.small, colors.textSecondary);
export const Label = textStyle(type.chip, colors.textSecondary);
export const Caption = textStyle(type.caption, colors.textSecondary);
