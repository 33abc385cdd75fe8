import styled from "styled-components/native";
import { colors, space } from "../../theme";
import { Column, TitleRow } from "../common/Layout";
import { Heading } from "../common/Text";

// Android draws edge to edge, so the window no longer shrinks for the keyboard: both platforms need the padding.
export const AboveKeyboard = styled.KeyboardAvoidingView.attrs({ behavior: "padding" })`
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

export const Scroller = styled.ScrollView.attrs({ keyboardShouldPersistTaps: "handled" })``;

export const Fields = styled(Column)`
  padding: ${space.lg}px ${space.lg}px ${({ $bottom }) => $bottom + space.xxl}px;
  gap: ${space.lg}px;
`;
