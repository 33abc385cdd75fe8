import { useCallback, useDeferredValue, useState } from "react";
import { Keyboard } from "react-native";
import Chip from "../components/common/Chip";
import IconButton from "../components/common/IconButton";
import { GalleryScreen, TitleRow } from "../components/common/Layout";
import { TabTitle } from "../components/common/Text";
import FacetRows from "../components/poses/FacetRows";
import PoseGrid from "../components/poses/PoseGrid";
import SearchField from "../components/poses/SearchField";
import usePoseResults from "../hooks/usePoseResults";
import { activeFilters, FACETS, NO_FILTERS } from "../utils/poseFilters";

const ONE_TAP_FACETS = FACETS.filter(({ key }) => key !== "bodyPosition");

export default function Poses({ navigation, route }) {
  // The filters are a route param, which is how their sheet hands them back.
  const filters = route.params?.filters ?? NO_FILTERS;
  const setFilters = (next) => navigation.setParams({ filters: next });
  const [typed, setTyped] = useState("");
  // A keystroke shows in the field before its results are drawn.
  const query = useDeferredValue(typed);
  const { results, closest } = usePoseResults(filters, query);
  const filtered = activeFilters(filters).length > 0;

  const openDetail = useCallback((params) => navigation.navigate("PoseDetail", params), [navigation]);

  function openSheet(name, params) {
    Keyboard.dismiss();
    navigation.navigate(name, params);
  }

  function clear() {
    setFilters(NO_FILTERS);
    setTyped("");
  }

  return (
    <GalleryScreen>
      <TitleRow>
        {/* The title gives its room to what is typed, which a narrow phone would otherwise cut off. */}
        {typed === "" && <TabTitle>Poses</TabTitle>}
        <SearchField value={typed} onChange={setTyped} />
        <IconButton
          icon="options-outline"
          label="Filters"
          fill="surface"
          selected={filtered}
          onPress={() => openSheet("PoseFilters", { filters, query })}
          testID="open-filters"
        />
      </TitleRow>
      <PoseGrid
        idPrefix="pose"
        poses={results}
        filtering={{ filters, query, closest, setFilters, clear }}
        onOpen={openDetail}
        header={
          <FacetRows idPrefix="quick" facets={ONE_TAP_FACETS} filters={filters} setFilters={setFilters} />
        }
        action={
          // Search and filters need the room, and whoever uses them is already picking.
          !filtered &&
          typed === "" && (
            <Chip
              icon="camera-outline"
              label="Pick a pose"
              onPress={() => openSheet("PosePicker")}
              testID="open-picker"
            />
          )
        }
      />
    </GalleryScreen>
  );
}
