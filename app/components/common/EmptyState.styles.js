import styled from "styled-components/native";
import { colors, radii, space } from "../../theme";
import { Heading, Small } from "./Text";

export const Frame = styled.ScrollView.attrs({
  keyboardShouldPersistTaps: "handled",
  contentContainerStyle: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.xl,
  },
})``;

export const Badge = styled.View`
  padding: ${space.xl}px;
  margin-bottom: ${space.xs}px;
  border-radius: ${radii.sheet}px;
  background-color: ${colors.surface};
`;

export const Headline = styled(Heading)`
  text-align: center;
`;

export const Message = styled(Small)`
  max-width: 300px;
  text-align: center;
`;
