import { StyleSheet } from "react-native";
import styled from "styled-components/native";
import { colors, sizes, space } from "../../theme";
import { Heading } from "../common/Text";

export const spacing = { margin: space.lg, gap: space.sm, titleHeight: sizes.target + space.sm };

// Plain style objects, because these views render on every row scrolled.
export const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  window: { overflow: "hidden" },
  tiles: { flex: 1, transformOrigin: "0px 0px" },
  slot: { position: "absolute" },
});

export const SectionTitle = styled(Heading)`
  position: absolute;
  top: ${({ $top }) => $top + space.lg}px;
  left: ${spacing.margin}px;
  right: ${spacing.margin}px;
  color: ${colors.textSecondary};
`;
