import styled from "styled-components/native";
import { colors } from "../../theme";

// Half light and half dark, so that it shows against both sky and shadow.
export const Line = styled.View`
  position: absolute;
  border-right-width: 1px;
  border-bottom-width: 1px;
  border-color: ${colors.guideShade};
  background-color: ${colors.guide};
`;

export const CropWindow = styled.View`
  position: absolute;
  border-width: 1px;
  border-color: ${colors.guide};
`;

export const Shade = styled.View`
  position: absolute;
  background-color: ${colors.guideShade};
`;
