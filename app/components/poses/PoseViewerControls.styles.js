import styled from "styled-components/native";
import { space } from "../../theme";
import Button from "../common/Button";

export const Actions = styled.View`
  flex-direction: row;
  align-items: center;
`;

export const ShootButton = styled(Button)`
  margin-left: ${space.md}px;
`;

export const Peek = styled.ScrollView.attrs({
  contentContainerStyle: { paddingTop: space.xs, gap: space.md },
})`
  max-height: ${({ $height }) => $height}px;
  margin-bottom: ${space.md}px;
`;
