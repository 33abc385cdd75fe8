import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { space } from "../../theme";
import { clamp } from "../../utils/clamp";
import { containRect, PHONE_ASPECT } from "../../utils/viewfinder";
import Icon from "../common/Icon";
import { Badge, Card, Glass, Target } from "./CornerReference.styles";
import ReferencePicture from "./ReferencePicture";

const SHARE_OF_WIDTH = 0.3;
const LARGEST_SIDE = 240;

/** The small reference. `offset` is a shared value, so that its place outlasts enlarging and changing pose. */
export default function CornerReference({ pose, previewMirrored, bounds, offset, onEnlarge }) {
  const side = Math.min((bounds.width * SHARE_OF_WIDTH) / PHONE_ASPECT, bounds.height, LARGEST_SIDE);
  const aspect = pose.builtIn ? PHONE_ASPECT : pose.width / pose.height;
  const { width, height } = containRect({ x: 0, y: 0, width: side, height: side }, aspect);
  const maxX = bounds.width - width;
  const maxY = bounds.height - height;
  const start = useSharedValue({ x: 0, y: 0 });
  // Outlasts the drag by a moment, because a browser follows one with a click.
  const dragging = useSharedValue(false);

  // The bounds shrink when the step card opens, which nudges the reference clear of it.
  function inBounds({ x, y }) {
    "worklet";
    return { x: clamp(x, 0, maxX), y: clamp(y, 0, maxY) };
  }
  const placement = useAnimatedStyle(() => {
    const { x, y } = inBounds(offset.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const drag = Gesture.Pan()
    .onStart(() => {
      start.set(inBounds(offset.get()));
      dragging.set(true);
    })
    .onUpdate(({ translationX, translationY }) => {
      offset.set({ x: start.get().x + translationX, y: start.get().y + translationY });
    })
    .onEnd(() => {
      setTimeout(() => dragging.set(false), 0);
    });

  return (
    <GestureDetector gesture={drag}>
      <Card style={[{ width, height }, placement]} testID="corner-reference">
        <Target aria-label="Enlarge the reference" onPress={() => dragging.get() || onEnlarge()}>
          <ReferencePicture pose={pose} kind="thumbnail" previewMirrored={previewMirrored} opacity={0.85} />
          <Glass>
            <Badge>
              <Icon name="expand-outline" size={space.lg} />
            </Badge>
          </Glass>
        </Target>
      </Card>
    </GestureDetector>
  );
}
