import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { lensAt, PHONE_ASPECT } from "../../utils/viewfinder";
import { expoPermission } from "./expoPermission";

// expo-camera takes zoom as 0 to 1 of a limit that it keeps to itself, so every factor here is nominal:
// good for a pinch, but never shown. iOS raises its limit to that power; Android multiplies it.
const MAX_ZOOM = 8;
const TYPICAL_IOS_LIMIT = 128;

function zoomFraction(factor) {
  if (Platform.OS === "ios") return Math.log(factor) / Math.log(TYPICAL_IOS_LIMIT);
  return factor > 1 ? factor / MAX_ZOOM : 0;
}

// iOS identifies a lens only by its translated name, so a phone in another language gets no lenses.
function lensesNamed(names) {
  const lenses = [
    { label: "Ultra", zoom: 0.5, name: "Back Ultra Wide Camera" },
    { label: "Wide", zoom: 1, name: "Back Camera" },
    { label: "Tele", zoom: 3, name: "Back Telephoto Camera" },
  ].filter(({ name }) => names.includes(name));
  return lenses.length > 1 ? lenses : [];
}

function Preview({ ref, facing, mirrored, zoom, onReady, onError }) {
  const view = useRef(null);
  const [lenses, setLenses] = useState([]);
  const lens = lensAt(lenses, zoom);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      // Without `exif` or `skipProcessing`, Android turns and mirrors the pixels, and both report the upright size.
      const { uri, width, height } = await view.current.takePictureAsync({ quality: 1 });
      return { uri, width, height };
    },
  }));

  async function describe() {
    const found = Platform.OS === "ios" ? lensesNamed(await view.current.getAvailableLensesAsync()) : [];
    setLenses(found);
    onReady({
      aspect: PHONE_ASPECT,
      // The `mirror` prop reaches only the photo: both systems always mirror a front preview.
      previewMirrored: facing === "front",
      zoom: { min: found[0]?.zoom ?? 1, max: MAX_ZOOM, exact: false },
      lenses: found,
      exposure: null,
      focus: false,
    });
  }

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing={facing}
      mirror={mirrored}
      ratio="4:3"
      selectedLens={lens?.name}
      zoom={zoomFraction(Math.max(1, zoom / (lens?.zoom ?? 1)))}
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => describe().catch(onError)}
      onMountError={onError}
    />
  );
}

export default { ...expoPermission, Preview };
