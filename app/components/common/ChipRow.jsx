import { View } from "react-native";
import Chip from "./Chip";
import { RowTitle, ScrollingRow, WrappingRow } from "./ChipRow.styles";

/**
 * One choice among `options` ({ value, label, count? }). Tapping the chosen chip reports null, unless `required`.
 * The row wraps; with `scroll` it stays on one line and brings its own side margins.
 */
export default function ChipRow({ label, options, value, onChange, required, scroll, testID }) {
  const Row = scroll ? ScrollingRow : WrappingRow;
  return (
    <View role="group" aria-label={label} testID={testID}>
      {label && !scroll && <RowTitle>{label}</RowTitle>}
      <Row>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            count={option.count}
            selected={option.value === value}
            onPress={() => onChange(option.value === value && !required ? null : option.value)}
            testID={testID && `${testID}-${option.value}`}
          />
        ))}
      </Row>
    </View>
  );
}
