import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { radii } from "../../theme";
import { dismissal, fitPicture, PAGE_GAP } from "../../utils/viewerGeometry";

const DISMISSED_SCALE = 0.6;
const UNANCHORED_SCALE = 0.85;

/** One picture, placed by the viewer's motion: paged, zoomed, dragged, or on its way to or from its thumbnail. */
export default function ViewerPage({ item, index, open, stage, values, children }) {
  const { width, height } = fitPicture(item, stage);
  const { page, position, scale, x, y, drag, shown, thumbnail } = values;

  const placement = useAnimatedStyle(() => {
    const active = index === page.get();
    const slide = (index - position.get()) * (stage.width + PAGE_GAP);
    const from = active ? thumbnail.get() : null;
    const travel = (start, end) => interpolate(shown.get(), [0, 1], [start, end]);

    const away = dismissal(drag.get().y, stage);
    const zoom = active ? scale.get() * interpolate(away, [0, 1], [1, DISMISSED_SCALE]) : 1;
    const left = slide + (active ? x.get() + drag.get().x : 0);
    const top = active ? y.get() + drag.get().y : 0;
    const size = travel(from ? Math.min(from.width / width, from.height / height) : UNANCHORED_SCALE, zoom);

    return {
      opacity: from ? 1 : shown.get(),
      borderRadius: (radii.tile * travel(1, away)) / size,
      transform: [
        { translateX: travel(from ? from.x + (from.width - stage.width) / 2 : left, left) },
        { translateY: travel(from ? from.y + (from.height - stage.height) / 2 : top, top) },
        { scale: size },
      ],
    };
  });

  return (
    <Animated.View
      testID={open ? "viewer-picture" : "viewer-neighbour"}
      style={[{ position: "absolute", overflow: "hidden", width, height }, placement]}
    >
      {children}
    </Animated.View>
  );
}
