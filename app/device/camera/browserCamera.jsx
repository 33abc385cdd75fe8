import { CameraView } from "expo-camera";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { expoPermission } from "./expoPermission";

// expo-camera asks for no size, which gets 640×480. This picks the camera's own mode nearest to full HD.
const PHOTO_SIZE = { width: { ideal: 1920 }, height: { ideal: 1440 }, resizeMode: "none" };

// expo-camera ignores a zoom of 0, so that it could never zoom back out.
const LEAST_ZOOM = 1e-6;

const nextEvent = (target, name) =>
  new Promise((resolve) => target.addEventListener(name, resolve, { once: true }));

// Until a frame has played, the video claims to have enough data but draws as black.
async function firstFrame(video) {
  await nextEvent(video, "canplaythrough");
  await video.play();
  // The callback is prompt, but a browser may skip it for a video that is out of sight.
  await Promise.race([
    new Promise((resolve) => video.requestVideoFrameCallback(resolve)),
    nextEvent(video, "timeupdate"),
  ]);
}

async function enlargeStream(video) {
  const [track] = video.srcObject.getVideoTracks();
  await track.applyConstraints(PHOTO_SIZE);
  const { width, height } = track.getSettings();
  if (width * height !== video.videoWidth * video.videoHeight) await nextEvent(video, "resize");
  return track;
}

function Preview({ ref, facing, mirrored, zoom, onReady, onError }) {
  const frame = useRef(null);
  const view = useRef(null);
  const [stream, setStream] = useState({ flipped: false, maxZoom: 1 });
  const video = () => frame.current.querySelector("video");

  useImperativeHandle(ref, () => ({
    async takePicture() {
      // The size that expo-camera reports is the stream's before it was enlarged.
      const { videoWidth: width, videoHeight: height } = video();
      const options = { imageType: "jpg", quality: 1, isImageMirror: mirrored };
      const { uri } = await view.current.takePictureAsync(options);
      return { uri, width, height };
    },
  }));

  const describe = useEffectEvent((element, track) => {
    const range = track.getCapabilities?.().zoom;
    const maxZoom = range?.min > 0 ? range.max / range.min : 1;
    // expo-camera flips every stream that isn't known to face away, whatever was asked for.
    setStream({ flipped: (track.getSettings().facingMode ?? "user") === "user", maxZoom });
    onReady({
      aspect: element.videoWidth / element.videoHeight,
      previewMirrored: mirrored,
      zoom: maxZoom > 1 ? { min: 1, max: maxZoom, exact: false } : null,
      lenses: [],
      exposure: null,
      focus: false,
    });
  });
  const fail = useEffectEvent(onError);

  // `onCameraReady` comes before the first frame, and even when there is no stream, so watch the video.
  useEffect(() => {
    const element = video();
    firstFrame(element)
      .then(() => enlargeStream(element))
      .then((track) => {
        track.addEventListener("ended", () => fail(new Error("The camera was disconnected")));
        // Turning a phone's browser turns the stream.
        element.addEventListener("resize", () => describe(element, track));
        describe(element, track);
      })
      .catch((error) => fail(error));
  }, []);

  const fraction = stream.maxZoom > 1 ? Math.max(LEAST_ZOOM, (zoom - 1) / (stream.maxZoom - 1)) : 0;
  const turn = { transform: [{ scaleX: stream.flipped === mirrored ? 1 : -1 }] };
  return (
    <View ref={frame} style={[StyleSheet.absoluteFill, turn]}>
      <CameraView ref={view} facing={facing} zoom={fraction} onMountError={onError} />
    </View>
  );
}

export default { ...expoPermission, Preview };
