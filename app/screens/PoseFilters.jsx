import { useCallback, useState } from "react";
import Button from "../components/common/Button";
import Chip from "../components/common/Chip";
import { WrappingRow } from "../components/common/ChipRow.styles";
import Sheet from "../components/common/Sheet";
import FacetRows from "../components/poses/FacetRows";
import useKeys from "../hooks/useKeys";
import usePoseResults from "../hooks/usePoseResults";
import { useFavorites } from "../hooks/useStores";
import { countOf } from "../utils/format";
import { activeFilters, FACETS, filterPoses, NO_FILTERS, SWITCHES } from "../utils/poseFilters";
import { Choices } from "./PoseFilters.styles";

export default function PoseFilters({ navigation, route }) {
  const [filters, setFilters] = useState(route.params.filters);
  const { found, results } = usePoseResults(filters, route.params.query);
  const favorites = useFavorites();
  const countWith = (change) => filterPoses(found, { ...filters, ...change }, favorites).length;

  // Every way out keeps what was chosen.
  const apply = useCallback(
    () => navigation.popTo("Tabs", { screen: "Poses", params: { filters } }),
    [filters, navigation],
  );
  useKeys({ back: apply });

  return (
    <Sheet
      title="Filters"
      onClose={apply}
      action={
        activeFilters(filters).length > 0 && (
          <Button variant="plain" label="Clear" onPress={() => setFilters(NO_FILTERS)} />
        )
      }
      footer={
        <Button label={`Show ${countOf(results.length, "pose")}`} onPress={apply} testID="apply-filters" />
      }
      testID="pose-filters"
    >
      <Choices>
        <WrappingRow>
          {SWITCHES.map(({ key, label, icon }) => (
            <Chip
              key={key}
              label={label}
              icon={icon}
              count={countWith({ [key]: true })}
              selected={Boolean(filters[key])}
              onPress={() => setFilters({ ...filters, [key]: !filters[key] })}
              testID={`filter-${key}`}
            />
          ))}
        </WrappingRow>
        <FacetRows
          idPrefix="filter"
          facets={FACETS}
          filters={filters}
          setFilters={setFilters}
          countWith={countWith}
        />
      </Choices>
    </Sheet>
  );
}
