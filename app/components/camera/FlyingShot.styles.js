import styled from "styled-components/native";
import { colors, radii } from "../../theme";
import { Mark } from "./Overlay";

export const Print = styled(Mark)`
  overflow: hidden;
  border-radius: ${radii.tile}px;
  border-width: 3px;
  border-color: ${colors.text};
`;
