import styled from "styled-components/native";
import { colors, radii, sizes } from "../../theme";
import Tappable from "./Tappable";

const fills = { none: colors.clear, surface: colors.surface };

export const Frame = styled(Tappable)`
  width: ${sizes.target}px;
  height: ${sizes.target}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.chip}px;
  background-color: ${({ $fill }) => fills[$fill]};
`;
