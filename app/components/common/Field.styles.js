import { Platform } from "react-native";
import styled from "styled-components/native";
import { colors, radii, sizes, space, type } from "../../theme";

export const Frame = styled.View`
  gap: ${space.sm}px;
`;

function borderColor({ $invalid, $focused }) {
  if ($invalid) return colors.destructive;
  return $focused ? colors.accent : colors.border;
}

// Phones grow a multiline input by themselves.
const growWithText = Platform.OS === "web" ? "field-sizing: content;" : "";

export const Input = styled.TextInput.attrs(({ multiline }) => ({
  placeholderTextColor: colors.textTertiary,
  selectionColor: colors.accent,
  keyboardAppearance: "dark",
  // The field grows with its text, so on iOS it is the form that must follow the caret.
  scrollEnabled: false,
  textAlignVertical: multiline ? "top" : "center",
}))`
  ${type.input}
  min-height: ${({ multiline }) => (multiline ? 72 : sizes.target + space.xs)}px;
  padding: ${space.md}px;
  color: ${colors.text};
  background-color: ${colors.surface};
  border-radius: ${radii.row}px;
  border-width: 1px;
  border-color: ${borderColor};
  outline-style: solid;
  outline-width: 0;
  ${growWithText}
`;

export const LabelRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
`;
