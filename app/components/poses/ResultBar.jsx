import { countOf } from "../../utils/format";
import { COLUMN_CHOICES } from "../../utils/gridLayout";
import { activeFilters } from "../../utils/poseFilters";
import FilterChip from "../common/FilterChip";
import { ActiveChips, Bar, ColumnMark, ColumnMarks, ColumnsButton, Count, Note } from "./ResultBar.styles";

export default function ResultBar({ idPrefix, count, filtering, columns, onColumnsChange, action, ground }) {
  const { filters, setFilters } = filtering;
  const next = COLUMN_CHOICES[(COLUMN_CHOICES.indexOf(columns) + 1) % COLUMN_CHOICES.length];
  return (
    <Bar $ground={ground}>
      <Count aria-live="polite" testID={`${idPrefix}-count`}>
        {countOf(count, "pose")}
      </Count>
      <ActiveChips>
        {filtering.closest && count > 0 && <Note>Closest matches</Note>}
        {activeFilters(filters).map(({ key, label }) => (
          <FilterChip key={key} label={label} onRemove={() => setFilters({ ...filters, [key]: null })} />
        ))}
        {action}
      </ActiveChips>
      <ColumnsButton
        aria-label={`Show ${next} columns`}
        onPress={() => onColumnsChange(next)}
        testID={`${idPrefix}-columns`}
      >
        <ColumnMarks>
          {Array.from({ length: columns }, (_, index) => (
            <ColumnMark key={index} />
          ))}
        </ColumnMarks>
        <Note>Columns</Note>
      </ColumnsButton>
    </Bar>
  );
}
