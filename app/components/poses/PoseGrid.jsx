import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useRef } from "react";
import { Keyboard } from "react-native";
import useColumns from "../../hooks/useColumns";
import { useDevices } from "../../hooks/useStores";
import EmptyState from "../common/EmptyState";
import PictureGrid from "../gallery/PictureGrid";
import PoseTile from "./PoseTile";
import ResultBar from "./ResultBar";

/**
 * The grid that Poses and the picker share. `onOpen({ poseId, poseIds, origin })` is a tap on a tile, and a long
 * press opens the viewer. `filtering` is `{ filters, query?, closest?, setFilters, clear }`.
 */
export default function PoseGrid({ idPrefix, poses, filtering, onOpen, header, action, ground }) {
  const navigation = useNavigation();
  const { haptics } = useDevices();
  const [columns, setColumns] = useColumns();
  const grid = useRef(null);
  const name = `${idPrefix}-grid`;
  const sections = useMemo(() => [{ items: poses }], [poses]);

  const { filters, query } = filtering;
  useEffect(() => grid.current.scrollToTop(), [filters, query]);

  const renderTile = useMemo(() => {
    function leaveFor(poseId) {
      Keyboard.dismiss();
      return { poseId, poseIds: poses.map(({ id }) => id), origin: name };
    }
    const open = (poseId) => onOpen(leaveFor(poseId));
    function view(poseId) {
      haptics.tap();
      navigation.navigate("PoseViewer", leaveFor(poseId));
    }
    return function poseTile(pose, width, captionHeight) {
      return (
        <PoseTile
          pose={pose}
          width={width}
          captionHeight={captionHeight}
          idPrefix={idPrefix}
          onOpen={open}
          onView={view}
        />
      );
    };
  }, [haptics, idPrefix, name, navigation, onOpen, poses]);

  return (
    <PictureGrid
      ref={grid}
      name={name}
      sections={sections}
      renderTile={renderTile}
      columns={columns}
      onColumnsChange={setColumns}
      captioned
      header={header}
      bar={
        <ResultBar
          idPrefix={idPrefix}
          count={poses.length}
          filtering={filtering}
          columns={columns}
          onColumnsChange={setColumns}
          action={action}
          ground={ground}
        />
      }
      empty={
        <EmptyState
          icon="search-outline"
          title="No poses match — clear filters."
          message={hintFor(filters)}
          actionLabel="Clear filters"
          onAction={filtering.clear}
        />
      }
    />
  );
}

function hintFor({ customOnly, favoritesOnly }) {
  if (customOnly) return "To make your own pose, open a shot and choose Make custom pose.";
  return favoritesOnly ? "Tap the heart on a pose to keep it in your favorites." : undefined;
}
