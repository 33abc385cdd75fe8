import styled from "styled-components/native";
import { sizes, space, type } from "../../theme";
import { Caption, Heading } from "../common/Text";

export const Bar = styled.View`
  padding: ${space.sm}px ${sizes.target + space.sm}px ${space.sm}px ${space.sm}px;
  flex-direction: row;
  align-items: center;
`;

export const Words = styled.View`
  flex: 1;
`;

export const Name = styled(Heading).attrs({ numberOfLines: 3 })`
  text-align: center;
`;

export const Subtitle = styled(Caption).attrs({ maxFontSizeMultiplier: 1.5 })`
  ${type.tabular}
  text-align: center;
`;
