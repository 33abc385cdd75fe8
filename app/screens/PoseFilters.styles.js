import styled from "styled-components/native";
import { space } from "../theme";

export const Choices = styled.ScrollView.attrs({
  contentContainerStyle: { padding: space.lg, paddingTop: space.sm, gap: space.md },
})``;
