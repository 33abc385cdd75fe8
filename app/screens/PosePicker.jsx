import { useCallback, useState } from "react";
import Sheet from "../components/common/Sheet";
import FacetRows from "../components/poses/FacetRows";
import PoseGrid from "../components/poses/PoseGrid";
import useKeys from "../hooks/useKeys";
import usePoseResults from "../hooks/usePoseResults";
import useShootPose from "../hooks/useShootPose";
import { colors } from "../theme";
import { FACETS, NO_FILTERS } from "../utils/poseFilters";

export default function PosePicker({ navigation, route }) {
  const [filters, setFilters] = useState(route.params?.filters ?? NO_FILTERS);
  const { results } = usePoseResults(filters);
  const shoot = useShootPose();
  const pick = useCallback(({ poseId, poseIds }) => shoot(poseId, poseIds, filters), [filters, shoot]);
  useKeys({ back: navigation.goBack });

  return (
    <Sheet title="Pick a pose" onClose={navigation.goBack} tall testID="pose-picker">
      <PoseGrid
        idPrefix="picker"
        poses={results}
        filtering={{ filters, setFilters, clear: () => setFilters(NO_FILTERS) }}
        onOpen={pick}
        header={<FacetRows idPrefix="picker" facets={FACETS} filters={filters} setFilters={setFilters} />}
        ground={colors.sheet}
      />
    </Sheet>
  );
}
