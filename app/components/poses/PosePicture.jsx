import { usePoseImage } from "../../hooks/useStores";
import ViewerPicture from "../gallery/ViewerPicture";

export default function PosePicture({ pose, ...props }) {
  const thumbnail = usePoseImage(pose, "thumbnail");
  const full = usePoseImage(pose, "reference");
  return <ViewerPicture thumbnail={thumbnail} full={full} tint={pose.tint} {...props} />;
}
