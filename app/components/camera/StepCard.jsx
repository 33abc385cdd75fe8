import { useState } from "react";
import { colors, sizes } from "../../theme";
import { directionsFor } from "../../utils/directions";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import { PlateLabel } from "./Overlay";
import { Card, Count, Row, Scroll, StepText, Toggle } from "./StepCard.styles";

/** One step at a time. The buttons sit under the text, so that they stay put as its length changes. */
export default function StepCard({ pose, open, onToggle }) {
  const steps = directionsFor(pose);
  const [page, setPage] = useState(0);
  if (steps.length === 0) return null;

  // A custom pose can lose steps while it is the active one.
  const index = Math.min(page, steps.length - 1);
  const { label, text } = steps[index];
  return (
    <Card testID="step-card">
      {open && (
        <Scroll key={index}>
          <StepText aria-live="polite" testID="step-text">
            {text}
          </StepText>
        </Scroll>
      )}
      <Row>
        <Toggle
          aria-label={`Step ${index + 1} of ${steps.length}: ${label}`}
          aria-expanded={open}
          onPress={onToggle}
        >
          <Count>
            <PlateLabel $color={colors.onAccent}>{`${index + 1}/${steps.length}`}</PlateLabel>
          </Count>
          <PlateLabel>{label}</PlateLabel>
          <Icon name={open ? "chevron-down" : "chevron-up"} size={sizes.smallIcon} />
        </Toggle>
        {open && (
          <>
            <IconButton
              icon="arrow-back"
              label="Previous step"
              disabled={index === 0}
              onPress={() => setPage(index - 1)}
            />
            <IconButton
              icon="arrow-forward"
              label="Next step"
              disabled={index === steps.length - 1}
              onPress={() => setPage(index + 1)}
            />
          </>
        )}
      </Row>
    </Card>
  );
}
