import styled from "styled-components/native";
import { colors, radii, sizes, space, type } from "../../theme";
import Tappable from "./Tappable";

// The pill is drawn smaller than the area that a thumb can hit.
export const Target = styled(Tappable)`
  min-width: ${sizes.target}px;
  min-height: ${sizes.target}px;
  padding: ${space.xs}px 0;
  justify-content: center;
`;

export const Pill = styled.View`
  min-height: ${sizes.target - space.sm}px;
  padding: ${space.xs}px ${space.md}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border-radius: ${radii.chip}px;
  border-width: 1px;
  border-color: ${({ $selected }) => ($selected ? colors.accent : colors.border)};
  background-color: ${({ $selected }) => ($selected ? colors.accentFill : colors.surface)};
`;

// Three of these fit beside a result count.
export const SnugPill = styled.View`
  padding: 5px ${space.xs}px 5px ${space.sm}px;
  flex-direction: row;
  align-items: center;
  border-radius: ${radii.control}px;
  background-color: ${colors.accentFill};
`;

export const ChipLabel = styled.Text.attrs({ maxFontSizeMultiplier: 1.6 })`
  ${type.chip}
  color: ${({ $ink }) => $ink};
`;

export const Count = styled(ChipLabel)`
  ${type.caption}
  ${type.tabular}
`;
