import { useCallback, useMemo, useRef, useState } from "react";
import Chip from "../components/common/Chip";
import EmptyState from "../components/common/EmptyState";
import { GalleryScreen, TitleRow } from "../components/common/Layout";
import Segments from "../components/common/Segments";
import { TabTitle } from "../components/common/Text";
import PictureGrid from "../components/gallery/PictureGrid";
import ShotFilters from "../components/shots/ShotFilters";
import ShotTile from "../components/shots/ShotTile";
import useColumns from "../hooks/useColumns";
import { useShots } from "../hooks/useStores";
import { countOf } from "../utils/format";
import { filterShots, groupShots, NO_SHOT_FILTERS } from "../utils/shotLibrary";
import { Bar, Count, Views } from "./Shots.styles";

const GRID = "shot-grid";

const VIEWS = [
  { value: "all", label: "All" },
  { value: "favorites", label: "Favorites" },
  { value: "groups", label: "Groups" },
];

function ShotLibrary({ shots, navigation }) {
  const [view, setView] = useState("all");
  const [filters, setFilters] = useState(NO_SHOT_FILTERS);
  const [filtersOpen, setFiltersOpen] = useState(false);
  const [columns, setColumns] = useColumns();
  const grid = useRef(null);

  const inView = useMemo(
    () => (view === "favorites" ? filterShots(shots, { isFavorite: true }) : shots),
    [shots, view],
  );
  const shown = useMemo(() => filterShots(inView, filters), [inView, filters]);
  const sections = useMemo(() => (view === "groups" ? groupShots(shown) : [{ items: shown }]), [shown, view]);

  const open = useCallback(
    (shotId) => {
      const shotIds = sections.flatMap(({ items }) => items.map(({ id }) => id));
      navigation.navigate("ShotDetail", { shotId, shotIds, origin: GRID });
    },
    [navigation, sections],
  );
  const renderTile = useCallback(
    (shot, width) => <ShotTile shot={shot} width={width} onOpen={open} />,
    [open],
  );

  function fromTheTop(change, value) {
    change(value);
    grid.current.scrollToTop();
  }

  const empty =
    inView.length === 0 ? (
      <EmptyState icon="heart-outline" title="No favorites yet" message="Open a shot and tap Favorite." />
    ) : (
      <EmptyState
        icon="funnel-outline"
        title="No shots match — clear filters."
        actionLabel="Clear filters"
        onAction={() => setFilters(NO_SHOT_FILTERS)}
      />
    );

  return (
    <>
      <TitleRow>
        <TabTitle>Shots</TabTitle>
        <Count testID="shot-count">{countOf(shown.length, "shot")}</Count>
        <Chip
          icon="options-outline"
          label="Filter"
          selected={filtersOpen}
          onPress={() => setFiltersOpen(!filtersOpen)}
        />
      </TitleRow>
      <Bar>
        <Views>
          <Segments
            label="View"
            options={VIEWS}
            value={view}
            onChange={(next) => fromTheTop(setView, next)}
            testID="shot-view"
          />
        </Views>
        <ShotFilters
          filters={filters}
          onChange={(next) => fromTheTop(setFilters, next)}
          expanded={filtersOpen}
        />
      </Bar>
      <PictureGrid
        ref={grid}
        name={GRID}
        sections={sections}
        renderTile={renderTile}
        columns={columns}
        onColumnsChange={setColumns}
        empty={empty}
      />
    </>
  );
}

export default function Shots({ navigation }) {
  const { shots, ready } = useShots();
  if (shots.length > 0) {
    return (
      <GalleryScreen>
        <ShotLibrary shots={shots} navigation={navigation} />
      </GalleryScreen>
    );
  }
  return (
    <GalleryScreen>
      <TitleRow>
        <TabTitle>Shots</TabTitle>
      </TitleRow>
      {ready && (
        <EmptyState
          icon="images-outline"
          title="No shots yet — open Camera."
          message="Every photo you take is kept here."
          actionLabel="Open Camera"
          onAction={() => navigation.navigate("Camera")}
        />
      )}
    </GalleryScreen>
  );
}
