import { countOf } from "../../utils/format";
import { COLUMN_CHOICES } from "../../utils/gridLayout";
import { activeFilters } from "../../utils/poseFilters";
import Chip from "../common/Chip";
import { ActiveChips, Bar, ColumnMark, ColumnsButton, Count } from "./ResultBar.styles";

export default function ResultBar({ idPrefix, count, filtering, columns, onColumnsChange, action, ground }) {
  const { filters, setFilters } = filtering;
  const next = COLUMN_CHOICES[(COLUMN_CHOICES.indexOf(columns) + 1) % COLUMN_CHOICES.length];
  return (
    <Bar $ground={ground}>
      <Count aria-live="polite" testID={`${idPrefix}-count`}>
        {countOf(count, "pose")}
      </Count>
      <ActiveChips>
        {activeFilters(filters).map(({ key, label }) => (
          <Chip
            key={key}
            label={label}
            aria-label={`Remove filter: ${label}`}
            trailingIcon="close"
            onPress={() => setFilters({ ...filters, [key]: null })}
          />
        ))}
      </ActiveChips>
      {action}
      <ColumnsButton
        aria-label={`Show ${next} columns`}
        onPress={() => onColumnsChange(next)}
        testID={`${idPrefix}-columns`}
      >
        {Array.from({ length: columns }, (_, index) => (
          <ColumnMark key={index} />
        ))}
      </ColumnsButton>
    </Bar>
  );
}
