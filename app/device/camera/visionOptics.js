import { Platform } from "react-native";
import { clamp } from "../../utils/clamp";
import { EXPOSURE_LIMIT, zoomLabel } from "../../utils/viewfinder";

// Past this, digital zoom only enlarges noise.
const MAX_ZOOM = 10;

/** The library's zoom for what users call 1×. On iOS, its 1 is the widest lens. */
export function mainLensZoom(device) {
  const hasUltraWide = device.physicalDevices.some(({ type }) => type === "ultra-wide-angle");
  return Platform.OS === "ios" && hasUltraWide ? device.zoomLensSwitchFactors[0] : 1;
}

function lensZooms(device, controller) {
  // An iPhone counts a depth sensor among its physical devices, but has no switch point for it.
  const switches = device.zoomLensSwitchFactors;
  if (Platform.OS === "ios") return switches.length > 0 ? [1, ...switches] : [];
  // Android names no lens. Zooming below 1 proves an ultra-wide; nothing proves a telephoto.
  return device.physicalDevices.length > 1 && controller.minZoom < 1 ? [controller.minZoom, 1] : [];
}

/** The zoom range is the running controller's, since Android's device reports 0 until it opens. */
export function describeOptics(device, controller) {
  const main = mainLensZoom(device);
  const min = controller.minZoom / main;
  const max = Math.min(controller.maxZoom / main, MAX_ZOOM);
  return {
    zoom: max > min ? { min, max, exact: true } : null,
    lenses: lensZooms(device, controller).map((zoom) => ({
      zoom: zoom / main,
      label: zoomLabel(zoom / main),
    })),
    exposure: device.supportsExposureBias ? { unit: Platform.OS === "ios" ? "EV" : null } : null,
    focus: device.supportsFocusMetering || device.supportsExposureMetering,
  };
}

/** iOS takes EV. Android takes a whole number of steps of unknown size, so the ruler spans its range. */
export function exposureBias({ minExposureBias: min, maxExposureBias: max }, exposure) {
  if (Platform.OS === "ios") return clamp(exposure, min, max);
  return Math.round((Math.abs(exposure) / EXPOSURE_LIMIT) * (exposure < 0 ? min : max));
}
