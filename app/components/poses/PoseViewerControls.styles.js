import styled from "styled-components/native";
import { colors, radii, space } from "../../theme";
import Button from "../common/Button";

export const Actions = styled.View`
  flex-direction: row;
  align-items: center;
`;

export const ShootButton = styled(Button)`
  margin-left: ${space.md}px;
`;

export const Peek = styled.ScrollView.attrs({ contentContainerStyle: { padding: space.lg, gap: space.md } })`
  max-height: ${({ $height }) => $height}px;
  margin-bottom: ${space.md}px;
  border-radius: ${radii.tile}px;
  background-color: ${colors.sheet};
`;
