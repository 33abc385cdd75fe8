import styled from "styled-components/native";
import { Caption } from "../components/common/Text";

// The bar has a fixed height, as the system's own does.
export const TabLabel = styled(Caption).attrs({ numberOfLines: 1, maxFontSizeMultiplier: 1.15 })``;
