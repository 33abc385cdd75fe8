import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withDecay, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clamp } from "../utils/clamp";
import { PAGE_GAP, panLimit, shiftAbout } from "../utils/viewerGeometry";
import { GLIDE } from "./useViewerMotion";

const ZOOM = { least: 0.7, doubleTap: 2.5, most: 5, overshoot: 6 };
// A release counts as far as it would coast in this many seconds.
const COAST = 0.2;
const TURNING_SHARE = 0.3;
const CLOSING_DRAG = 120;
const END_RESISTANCE = 0.3;
const TAP_SLOP = 12;
const DOUBLE_TAP_MS = 250;

/**
 * Every gesture of the viewer, as worklets. A touch takes one role (page, dismiss or move) and keeps it, except
 * that a second finger always makes it a zoom.
 */
export default function useViewerGestures({ values, stage, picture, count, turnTo, close, onTap }) {
  const { page, position, scale, x, y, drag, closing } = values;
  const role = useSharedValue("none");
  const start = useSharedValue({ x: 0, y: 0, position: 0 });
  const focus = useSharedValue(null);

  function limits(atScale) {
    "worklet";
    return {
      x: panLimit(picture.width, stage.width, atScale),
      y: panLimit(picture.height, stage.height, atScale),
    };
  }

  function fromCentre(left, top) {
    "worklet";
    return { x: left - stage.width / 2, y: top - stage.height / 2 };
  }

  function zoomTo(target, about) {
    "worklet";
    const growth = target / scale.get();
    const limit = limits(target);
    x.set(withTiming(clamp(shiftAbout(about.x, x.get(), growth), -limit.x, limit.x), GLIDE));
    y.set(withTiming(clamp(shiftAbout(about.y, y.get(), growth), -limit.y, limit.y), GLIDE));
    scale.set(withTiming(target, GLIDE));
  }

  function springBack() {
    "worklet";
    if (closing.get()) return;
    position.set(withTiming(page.get(), GLIDE));
    drag.set(withTiming({ x: 0, y: 0 }, GLIDE));
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onTouchesDown(({ numberOfTouches, allTouches }) => {
      if (numberOfTouches > 1) {
        role.set("move");
        springBack();
      } else {
        role.set("undecided");
        start.set({ x: allTouches[0].x, y: allTouches[0].y, position: 0 });
      }
    })
    .onStart((event) => {
      if (role.get() !== "undecided") return;
      const across = Math.abs(event.x - start.get().x);
      const down = event.y - start.get().y;
      if (closing.get()) role.set("none");
      else if (scale.get() > 1.01) role.set("move");
      else if (across > Math.abs(down)) role.set("page");
      else role.set(down > 0 ? "dismiss" : "none");
      start.set({ x: 0, y: 0, position: position.get() });
    })
    .onChange((event) => {
      if (role.get() === "page") {
        const wanted = start.get().position - event.translationX / (stage.width + PAGE_GAP);
        const allowed = clamp(wanted, 0, count - 1);
        position.set(allowed + (wanted - allowed) * END_RESISTANCE);
      } else if (role.get() === "dismiss") {
        drag.set({ x: event.translationX, y: event.translationY });
      } else if (role.get() === "move") {
        const limit = limits(scale.get());
        x.set(clamp(x.get() + event.changeX, -limit.x, limit.x));
        y.set(clamp(y.get() + event.changeY, -limit.y, limit.y));
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, completed) => {
      const reach = translationX + velocityX * COAST;
      if (role.get() === "move") {
        const limit = limits(scale.get());
        if (limit.x > 0) x.set(withDecay({ velocity: velocityX, clamp: [-limit.x, limit.x] }));
        if (limit.y > 0) y.set(withDecay({ velocity: velocityY, clamp: [-limit.y, limit.y] }));
      } else if (completed && role.get() === "page" && Math.abs(reach) > stage.width * TURNING_SHARE) {
        // Flicking back against the drag calls the turn off.
        turnTo(page.get() - (reach * translationX > 0 ? Math.sign(reach) : 0));
      } else if (completed && role.get() === "dismiss" && translationY + velocityY * COAST > CLOSING_DRAG) {
        close();
      } else {
        springBack();
      }
    });

  const pinch = Gesture.Pinch()
    .onStart(() => focus.set(null))
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      role.set("zoom");
      // iOS keeps a pinch going on one finger, and moves the focus onto it.
      if (numberOfPointers < 2) return focus.set(null);
      const now = fromCentre(focalX, focalY);
      const before = focus.get() ?? now;
      const next = clamp(scale.get() * scaleChange, ZOOM.least, ZOOM.overshoot);
      const growth = next / scale.get();
      x.set(shiftAbout(before.x, x.get(), growth) + now.x - before.x);
      y.set(shiftAbout(before.y, y.get(), growth) + now.y - before.y);
      scale.set(next);
      focus.set(now);
    })
    .onEnd(() => zoomTo(clamp(scale.get(), 1, ZOOM.most), focus.get() ?? { x: 0, y: 0 }));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .maxDistance(TAP_SLOP * 3)
    .onStart((event) => zoomTo(scale.get() > 1.01 ? 1 : ZOOM.doubleTap, fromCentre(event.x, event.y)));

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onStart(() => scheduleOnRN(onTap));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}
