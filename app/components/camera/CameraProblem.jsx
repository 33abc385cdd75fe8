import { useDevices } from "../../hooks/useStores";
import EmptyState from "../common/EmptyState";
import { Screen } from "../common/Layout";

const STILL_WORKS = "Poses and Shots work without it.";

function explain({ denied, onRetry }, system) {
  const retry = { actionLabel: "Try again", onAction: () => onRetry() };
  if (!denied) {
    const message = `Another app may be using it. Close that app and try again. ${STILL_WORKS}`;
    return { title: "The camera didn't start", message, ...retry };
  }
  const title = "Camera access is off";
  const why = "The app needs the camera to show your pose over the live picture and take the photo.";
  if (system.openSettings) {
    const message = `${why} Photos stay on this device. ${STILL_WORKS}`;
    return { title, message, actionLabel: "Open Settings", onAction: () => system.openSettings() };
  }
  const message = `${why} Check that one is connected, and allow it in this site's settings, beside the address bar.`;
  return { title, message, ...retry };
}

/** Stands in for the viewfinder when access is `denied`, or the camera won't open. */
export default function CameraProblem(props) {
  const { system } = useDevices();
  return (
    <Screen>
      <EmptyState icon="camera-outline" {...explain(props, system)} />
    </Screen>
  );
}
