import styled from "styled-components/native";
import Button from "../components/common/Button";
import Tappable from "../components/common/Tappable";
import { colors, radii, sizes, space } from "../theme";

export const Scroll = styled.ScrollView.attrs({
  contentContainerStyle: { paddingBottom: space.xl },
})``;

export const Hero = styled(Tappable)`
  align-self: center;
`;

export const HeroFrame = styled.View`
  overflow: hidden;
  border-radius: ${radii.tile}px;
`;

export const Expand = styled.View`
  position: absolute;
  right: ${space.sm}px;
  bottom: ${space.sm}px;
  padding: ${space.sm}px;
  border-radius: ${radii.row}px;
  background-color: ${colors.guideShade};
`;

export const Text = styled.View`
  padding: ${space.md}px ${space.lg}px 0;
  gap: ${space.md}px;
`;

export const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${space.sm}px;
`;

export const Wide = styled(Button)`
  flex: 1;
`;

export const Footer = styled.View`
  padding: ${space.md}px 0 ${({ $inset }) => $inset + space.md}px;
  border-top-width: 1px;
  border-top-color: ${colors.border};
`;

export const FooterRow = styled(Row)`
  padding: 0 ${space.lg}px;
`;

export const heart = { width: sizes.target + space.md, height: sizes.target + space.xs };
