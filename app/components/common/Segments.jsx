import { colors } from "../../theme";
import { Segment, SegmentLabel, Track } from "./Segments.styles";

/** A segmented control over `options` ({ value, label }). */
export default function Segments({ label, options, value, onChange, testID }) {
  return (
    <Track role="group" aria-label={label}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Segment
            key={option.value}
            selected={selected}
            onPress={() => onChange(option.value)}
            testID={`${testID}-${option.value}`}
          >
            <SegmentLabel $color={selected ? colors.accent : colors.textSecondary}>
              {option.label}
            </SegmentLabel>
          </Segment>
        );
      })}
    </Track>
  );
}
