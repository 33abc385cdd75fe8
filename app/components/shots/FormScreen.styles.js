import { Platform } from "react-native";
import styled from "styled-components/native";
import { colors, space } from "../../theme";
import { Column, TitleRow } from "../common/Layout";
import { Heading } from "../common/Text";

// Android draws edge to edge, so the window does not shrink for the keyboard.
export const AboveKeyboard = styled.KeyboardAvoidingView.attrs({
  behavior: "padding",
  enabled: Platform.OS === "android",
})`
  flex: 1;
`;

export const Header = styled(TitleRow)`
  padding-left: ${space.xs}px;
  border-bottom-width: 1px;
  border-bottom-color: ${colors.border};
`;

export const FormTitle = styled(Heading)`
  flex: 1;
`;

// On iOS, padding alone would leave a multiline field under the keyboard. This also scrolls to its caret.
export const Scroller = styled.ScrollView.attrs({
  keyboardShouldPersistTaps: "handled",
  automaticallyAdjustKeyboardInsets: true,
})``;

export const Fields = styled(Column)`
  padding: ${space.lg}px ${space.lg}px ${({ $bottom }) => $bottom + space.xxl}px;
  gap: ${space.lg}px;
`;
