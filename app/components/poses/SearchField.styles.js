import styled from "styled-components/native";
import { colors, radii, sizes, space, type } from "../../theme";

export const Frame = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: center;
  border-radius: ${radii.chip}px;
  border-width: 1px;
  border-color: ${({ $focused }) => ($focused ? colors.accent : colors.clear)};
  background-color: ${colors.surface};
`;

// It lies under the input, so that a tap on it starts typing.
export const Glass = styled.View`
  position: absolute;
  left: ${space.md}px;
  pointer-events: none;
`;

export const Input = styled.TextInput.attrs({
  placeholderTextColor: colors.textTertiary,
  selectionColor: colors.accent,
  keyboardAppearance: "dark",
  autoCapitalize: "none",
  autoCorrect: false,
  enterKeyHint: "search",
  maxFontSizeMultiplier: 1.5,
})`
  ${type.input}
  flex: 1;
  min-width: 0;
  height: ${sizes.target}px;
  padding: 0 0 0 ${sizes.smallIcon + space.xl}px;
  color: ${colors.text};
  outline-style: solid;
  outline-width: 0;
`;
