import { colors } from "../../theme";
import { Words } from "../common/Layout";
import { Body, Label } from "../common/Text";
import { Step, StepNumber } from "./PoseRecipe.styles";

export default function StepList({ steps }) {
  return steps.map(({ label, text }, index) => (
    <Step key={index}>
      <StepNumber>
        <Label $color={colors.accent} maxFontSizeMultiplier={1.3}>
          {index + 1}
        </Label>
      </StepNumber>
      <Words>
        <Label>{label}</Label>
        <Body>{text}</Body>
      </Words>
    </Step>
  ));
}
