import styled from "styled-components/native";
import { colors } from "../../theme";

// A dark edge keeps a white line visible against sky or snow.
const edged = `
  position: absolute;
  outline-width: 0.5px;
  outline-style: solid;
  outline-color: ${colors.guideEdge};
`;

export const Line = styled.View`
  ${edged}
  background-color: ${colors.guide};
`;

export const CropWindow = styled.View`
  ${edged}
  border-width: 1px;
  border-color: ${colors.guide};
`;

export const Shade = styled.View`
  position: absolute;
  background-color: ${colors.guideShade};
`;
