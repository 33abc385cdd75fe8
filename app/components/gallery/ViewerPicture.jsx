import Picture from "./Picture";
import { Layers } from "./Viewer.styles";

/** The thumbnail shows at once, and the full picture covers it when it has loaded. */
export default function ViewerPicture({ thumbnail, full, zoomed, tint, flipped }) {
  return (
    <Layers $tint={tint} $flipped={flipped}>
      <Picture source={thumbnail} instant />
      <Picture source={full} fullSize={zoomed} />
    </Layers>
  );
}
