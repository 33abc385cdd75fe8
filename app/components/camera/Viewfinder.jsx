import { useState } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useGestureStart } from "../../hooks/useGestureStart";
import { useDevices } from "../../hooks/useStores";
import { motion } from "../../theme";
import { clamp } from "../../utils/clamp";
import { pointInView, transformBetween } from "../../utils/viewfinder";
import FocusRing from "./FocusRing";
import { rectStyle } from "./Overlay";
import { Curtain, Frame, Surface } from "./Viewfinder.styles";

/**
 * The live picture, with pinch to zoom and tap to focus. It is always laid out at `layout`, in the photo's
 * shape, because expo-camera crops the photo to its view. Only a transform moves it to `shown`.
 */
export default function Viewfinder({ camera, controls, layout, shown }) {
  const { Preview } = useDevices().camera;
  const { capabilities, live, mount, previewProps } = camera;
  const [focusPoint, setFocusPoint] = useState(null);
  const zoomAtPinch = useGestureStart();

  const { x, y, scale } = transformBetween(layout, shown);
  const placement = useAnimatedStyle(() => {
    const travel = { duration: motion.travel };
    return {
      transform: [
        { translateX: withTiming(x, travel) },
        { translateY: withTiming(y, travel) },
        { scale: withTiming(scale, travel) },
      ],
    };
  });
  const curtain = useAnimatedStyle(() => ({ opacity: withTiming(live ? 0 : 1, { duration: motion.fade }) }));

  const pinch = Gesture.Pinch()
    .withTestId("zoom-pinch")
    .runOnJS(true)
    .enabled(Boolean(capabilities?.zoom))
    .onStart(() => zoomAtPinch.set(controls.zoom))
    .onUpdate((event) => {
      const { min, max } = capabilities.zoom;
      controls.setZoom(clamp(zoomAtPinch.get() * event.scale, min, max));
    });
  const tap = Gesture.Tap()
    .withTestId("focus-tap")
    .runOnJS(true)
    .enabled(live && capabilities.focus)
    .onStart((event) => {
      const point = pointInView(event, shown, layout);
      if (!point) return;
      camera.focus(point);
      setFocusPoint({ x: event.x, y: event.y });
    });

  return (
    <GestureDetector gesture={Gesture.Race(pinch, tap)}>
      <Surface collapsable={false}>
        <Frame style={[rectStyle(layout), placement]} testID="camera-frame">
          {mount && (
            <Preview key={mount.id} {...previewProps} zoom={controls.zoom} exposure={controls.exposure} />
          )}
          <Curtain style={curtain} testID={live ? "camera-live" : "camera-opening"} />
        </Frame>
        {focusPoint && <FocusRing point={focusPoint} />}
      </Surface>
    </GestureDetector>
  );
}
