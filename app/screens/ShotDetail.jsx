import { useMemo } from "react";
import Viewer from "../components/gallery/Viewer";
import ViewerPicture from "../components/gallery/ViewerPicture";
import ShotControls from "../components/shots/ShotControls";
import { useShotImage, useShots } from "../hooks/useStores";

function ShotPicture({ shot, zoomed }) {
  const thumbnail = useShotImage(shot, "thumbnail");
  const full = useShotImage(shot, "original");
  return <ViewerPicture thumbnail={thumbnail} full={full} zoomed={zoomed} />;
}

const renderPicture = (shot, zoomed) => <ShotPicture shot={shot} zoomed={zoomed} />;
const renderFooter = (shot) => <ShotControls shot={shot} />;

export default function ShotDetail({ route, navigation }) {
  const { shotId, shotIds, origin } = route.params;
  const { shots } = useShots();

  // The list is the one that was on screen at opening: editing a shot out of its filter doesn't turn the page.
  const items = useMemo(() => {
    const byId = new Map(shots.map((shot) => [shot.id, shot]));
    return shotIds.map((id) => byId.get(id)).filter(Boolean);
  }, [shots, shotIds]);

  return (
    <Viewer
      items={items}
      initialId={shotId}
      origin={origin}
      onClose={() => navigation.goBack()}
      renderPicture={renderPicture}
      renderFooter={renderFooter}
      testID="shot-detail"
    />
  );
}
