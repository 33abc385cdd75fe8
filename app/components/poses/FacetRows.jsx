import { labelOf } from "../../utils/tags";
import ChipRow from "../common/ChipRow";

/** A chip row for each facet. With `countWith(change)` the rows wrap and show counts; without it they scroll. */
export default function FacetRows({ idPrefix, facets, filters, setFilters, countWith }) {
  return facets.map(({ key, label, values }) => (
    <ChipRow
      key={key}
      label={label}
      options={values.map((value) => ({
        value,
        label: labelOf(value),
        count: countWith?.({ [key]: value }),
      }))}
      value={filters[key]}
      onChange={(value) => setFilters({ ...filters, [key]: value })}
      scroll={!countWith}
      testID={`${idPrefix}-${key}`}
    />
  ));
}
