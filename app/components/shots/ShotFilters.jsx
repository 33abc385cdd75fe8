import { BODY_POSITIONS, labelOf, SHOT_TYPES } from "../../utils/tags";
import ChipRow from "../common/ChipRow";
import { ScrollingRow } from "../common/ChipRow.styles";
import FilterChip from "../common/FilterChip";

const ROWS = [
  { field: "bodyPosition", label: "Body position", values: BODY_POSITIONS, nameOf: labelOf },
  { field: "shotType", label: "Shot type", values: SHOT_TYPES, nameOf: labelOf },
  {
    field: "isSelfie",
    label: "Selfie",
    values: [true, false],
    nameOf: (is) => (is ? "Selfies" : "Not selfies"),
  },
];

/** Folded away, it still shows the filters that are set, so that no shot is hidden without a sign. */
export default function ShotFilters({ filters, onChange, expanded }) {
  const set = (field, value) => onChange({ ...filters, [field]: value });

  if (expanded) {
    return ROWS.map(({ field, label, values, nameOf }) => (
      <ChipRow
        key={field}
        scroll
        label={label}
        options={values.map((value) => ({ value, label: nameOf(value) }))}
        value={filters[field]}
        onChange={(value) => set(field, value)}
        testID={`shot-filter-${field}`}
      />
    ));
  }

  return (
    <ScrollingRow>
      {ROWS.filter(({ field }) => filters[field] !== null).map(({ field, nameOf }) => (
        <FilterChip key={field} label={nameOf(filters[field])} onRemove={() => set(field, null)} />
      ))}
    </ScrollingRow>
  );
}
