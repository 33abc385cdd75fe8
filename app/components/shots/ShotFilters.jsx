import { BODY_POSITIONS, labelOf, SHOT_TYPES } from "../../utils/tags";
import ChipRow from "../common/ChipRow";

const optionsOf = (values) => values.map((value) => ({ value, label: labelOf(value) }));

const ROWS = [
  { field: "bodyPosition", label: "Body position", options: optionsOf(BODY_POSITIONS) },
  { field: "shotType", label: "Shot type", options: optionsOf(SHOT_TYPES) },
  {
    field: "isSelfie",
    label: "Selfie",
    options: [
      { value: true, label: "Selfies" },
      { value: false, label: "Not selfies" },
    ],
  },
];

/** When folded away, a row that is filtering stays in view, so that no shot is hidden without a sign. */
export default function ShotFilters({ filters, onChange, expanded }) {
  return ROWS.filter(({ field }) => expanded || filters[field] !== null).map(({ field, label, options }) => (
    <ChipRow
      key={field}
      scroll
      label={label}
      options={expanded ? options : options.filter(({ value }) => value === filters[field])}
      value={filters[field]}
      onChange={(value) => onChange({ ...filters, [field]: value })}
      testID={`shot-filter-${field}`}
    />
  ));
}
