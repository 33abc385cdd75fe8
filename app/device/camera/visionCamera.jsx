import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from "react-native-vision-camera";
import { clamp } from "../../utils/clamp";
import { PHONE_ASPECT } from "../../utils/viewfinder";
import { describeOptics, exposureBias, mainLensZoom } from "./visionOptics";

const FULL_QUALITY = { containerFormat: "jpeg", quality: 1, targetResolution: CommonResolutions.HIGHEST_4_3 };
const EVERY_LENS = { physicalDevices: ["ultra-wide-angle", "wide-angle", "telephoto"] };

// CameraX can't turn off a front preview's mirroring before this.
const ANDROID_13 = 33;

// Zoom, exposure and focus requests reject when a newer one replaces them, which every drag does.
const superseded = () => {};

async function capture(output) {
  const photo = await output.capturePhoto({}, {});
  try {
    const { width, height, orientation } = photo;
    // The size is the sensor's; the turn is only an EXIF tag.
    const sideways = orientation === "left" || orientation === "right";
    const uri = `file://${await photo.saveToTemporaryFileAsync()}`;
    return sideways ? { uri, width: height, height: width } : { uri, width, height };
  } finally {
    photo.dispose();
  }
}

function Preview({ ref, facing, mirrored, zoom, exposure, onReady, onError }) {
  const ios = Platform.OS === "ios";
  // Android's lenses have no type, so there the filter would favour the camera with the fewest.
  const device = useCameraDevice(facing, ios && facing === "back" ? EVERY_LENS : undefined);
  const output = usePhotoOutput(FULL_QUALITY);
  const view = useRef(null);
  // Android drops requests to a camera that isn't running, so they wait for this.
  const [running, setRunning] = useState(null);

  useImperativeHandle(ref, () => ({
    takePicture: () => capture(output),
    focus: (point) => view.current.focusTo(point).catch(superseded),
  }));

  useEffect(() => {
    if (!running) return;
    const { controller } = running;
    controller
      .setZoom(clamp(zoom * mainLensZoom(device), controller.minZoom, controller.maxZoom))
      .catch(superseded);
  }, [running, device, zoom]);

  useEffect(() => {
    if (!running || !device.supportsExposureBias) return;
    running.controller.setExposureBias(exposureBias(device, exposure)).catch(superseded);
  }, [running, device, exposure]);

  function describe() {
    const { controller } = view.current;
    setRunning({ controller });
    onReady({
      aspect: PHONE_ASPECT,
      previewMirrored: mirrored || (facing === "front" && !ios && Platform.Version < ANDROID_13),
      ...describeOptics(device, controller),
    });
  }

  if (!device) return null;
  return (
    <Camera
      ref={view}
      style={StyleSheet.absoluteFill}
      isActive
      device={device}
      outputs={[output]}
      // Otherwise the preview's wishes come first in choosing the sensor's format.
      constraints={[{ resolutionBias: output }]}
      mirrorMode={mirrored ? "on" : "off"}
      orientationSource="device"
      // Android's default surface can't be scaled or clipped.
      implementationMode="compatible"
      // Only the starting value, so that an iPhone doesn't open on its ultra-wide.
      zoom={ios ? mainLensZoom(device) : undefined}
      onStarted={describe}
      onError={onError}
    />
  );
}

export default {
  hasPermission: async () => VisionCamera.cameraPermissionStatus === "authorized",
  requestPermission: () => VisionCamera.requestCameraPermission(),
  Preview,
};
