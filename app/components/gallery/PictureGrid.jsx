import { memo, useImperativeHandle, useMemo, useReducer, useState } from "react";
import { Keyboard, ScrollView, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import useGridPinch from "../../hooks/useGridPinch";
import useGridScroll from "../../hooks/useGridScroll";
import { sizes } from "../../theme";
import { layoutGrid } from "../../utils/gridLayout";
import { SectionTitle, spacing, styles } from "./PictureGrid.styles";
import { captionHeightAt } from "./Tile.styles";

const STICKY_BAR = [1];

const Slot = memo(function Slot({ item, x, y, width, captionHeight, renderTile }) {
  return <View style={[styles.slot, { left: x, top: y }]}>{renderTile(item, width, captionHeight)}</View>;
});

function Slots({ recycler, layout, frame, renderTile, ref }) {
  const [, redraw] = useReducer((count) => count + 1, 0);
  useImperativeHandle(ref, () => ({ redraw }), []);
  return recycler
    .arrange(layout, frame)
    .map(({ key, ...tile }) => (
      <Slot
        key={key}
        {...tile}
        width={layout.tileWidth}
        captionHeight={layout.captionHeight}
        renderTile={renderTile}
      />
    ));
}

/**
 * A recycled grid of `sections` (`{ title?, items }`). `name` is its test id, and the `origin` by which a viewer
 * finds its tiles. `header` scrolls away and `bar` sticks below it.
 */
export default function PictureGrid({
  name,
  sections,
  renderTile,
  columns,
  onColumnsChange,
  captioned,
  header,
  bar,
  empty,
  ref,
}) {
  const { width, height, fontScale } = useWindowDimensions();
  const [frame, setFrame] = useState({
    width: Math.min(width, sizes.galleryWidth),
    height,
    header: 0,
    bar: 0,
  });
  const caption = captioned ? captionHeightAt(fontScale) : 0;
  const layout = useMemo(
    () => layoutGrid(sections, { ...spacing, width: frame.width, columns, captionHeight: caption }),
    [sections, frame.width, columns, caption],
  );

  const { slots, recycler, viewport, scroller, scrollToTop, ...scrollEvents } = useGridScroll(name, layout);
  const pinch = useGridPinch({ columns, onColumnsChange, recycler, tilesTop: frame.header + frame.bar });
  useImperativeHandle(ref, () => ({ scrollToTop }), [scrollToTop]);

  // A browser reports a covered screen as having no size.
  const measure =
    (pick) =>
    ({ nativeEvent: { layout: size } }) =>
      size.width > 0 && setFrame((last) => ({ ...last, ...pick(size) }));

  return (
    <GestureDetector gesture={pinch.gesture} touchAction="pan-y">
      <View style={styles.fill} collapsable={false}>
        <View
          ref={viewport}
          style={styles.fill}
          onLayout={measure((size) => ({ width: size.width, height: size.height }))}
        >
          <ScrollView
            ref={scroller}
            testID={name}
            contentContainerStyle={styles.content}
            stickyHeaderIndices={STICKY_BAR}
            onScrollBeginDrag={Keyboard.dismiss}
            keyboardShouldPersistTaps="handled"
            scrollEnabled={!pinch.twoFingers}
            scrollEventThrottle={16}
            {...scrollEvents}
          >
            <View onLayout={measure((size) => ({ header: size.height }))}>{header}</View>
            <View onLayout={measure((size) => ({ bar: size.height }))}>{bar}</View>
            <View style={[styles.window, { height: layout.height }]}>
              <Animated.View style={[styles.tiles, pinch.style]}>
                {layout.titles.map(({ title, y }) => (
                  <SectionTitle key={title} numberOfLines={1} $top={y}>
                    {title}
                  </SectionTitle>
                ))}
                <Slots
                  ref={slots}
                  recycler={recycler}
                  layout={layout}
                  frame={frame}
                  renderTile={renderTile}
                />
              </Animated.View>
            </View>
            {layout.height === 0 && empty}
          </ScrollView>
        </View>
      </View>
    </GestureDetector>
  );
}
