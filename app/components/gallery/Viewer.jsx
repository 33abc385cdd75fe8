import { useDeferredValue, useLayoutEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useKeys from "../../hooks/useKeys";
import useViewerGestures from "../../hooks/useViewerGestures";
import useViewerMotion from "../../hooks/useViewerMotion";
import { motion } from "../../theme";
import { dismissal, fitPicture } from "../../utils/viewerGeometry";
import { Column } from "../common/Layout";
import { claimTouches } from "./claimTouches";
import TitleBar from "./TitleBar";
import * as Styled from "./Viewer.styles";
import ViewerPage from "./ViewerPage";

const STEPS = { increment: 1, decrement: -1 };
const READER_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/**
 * A whole screen that pages through `items` (`{ id, title, width?, height? }`). It grows from and closes onto the
 * thumbnail that `origin` names.
 */
export default function Viewer({ items, onClose, ...props }) {
  const empty = items.length === 0;
  useLayoutEffect(() => {
    if (empty) onClose();
  }, [empty, onClose]);
  return empty ? null : <Pages items={items} onClose={onClose} {...props} />;
}

function Pages({ items, initialId, origin, onClose, renderPicture, renderFooter, testID }) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // Android's window size can leave out the system bars that the viewer draws under.
  const [stage, setStage] = useState({ width, height });
  const [bare, setBare] = useState(false);
  const { index, zoomed, values, turnTo, step, close } = useViewerMotion({
    items,
    initialId,
    origin,
    onClose,
  });
  const item = items[index];

  useKeys({ back: close, step });
  const gesture = useViewerGestures({
    values,
    stage,
    picture: fitPicture(item, stage),
    count: items.length,
    turnTo,
    close,
    onTap: () => setBare((was) => !was),
  });

  const { shown, drag } = values;
  const backdrop = useAnimatedStyle(() => ({ opacity: shown.get() * (1 - dismissal(drag.get().y, stage)) }));
  const controls = useAnimatedStyle(() => ({
    opacity: withTiming(bare || drag.get().y > 0 || shown.get() < 0.9 ? 0 : 1, { duration: motion.press }),
  }));
  const bar = { style: [controls, { pointerEvents: bare ? "none" : "auto" }], "aria-hidden": bare };

  // The neighbours wait a render, so that the opened picture doesn't wait for them.
  const reach = useDeferredValue(1, 0);
  const first = Math.max(0, index - reach);
  const place = `${index + 1} of ${items.length}`;

  return (
    <Styled.Frame
      aria-modal
      onAccessibilityEscape={() => close()}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setStage({ width: layout.width, height: layout.height })
      }
      testID={testID}
    >
      <Styled.Backdrop style={backdrop} testID="viewer-backdrop" />
      <GestureDetector gesture={gesture}>
        <Styled.Stage
          ref={claimTouches}
          collapsable={false}
          accessible
          accessibilityRole="adjustable"
          aria-label={item.title}
          aria-valuemin={1}
          aria-valuemax={items.length}
          aria-valuenow={index + 1}
          aria-valuetext={place}
          accessibilityActions={READER_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => step(STEPS[nativeEvent.actionName])}
          testID="viewer-stage"
        >
          {items.slice(first, index + reach + 1).map((each, offset) => (
            <ViewerPage
              key={each.id}
              item={each}
              index={first + offset}
              open={each === item}
              stage={stage}
              values={values}
            >
              {renderPicture(each, zoomed && each === item)}
            </ViewerPage>
          ))}
        </Styled.Stage>
      </GestureDetector>
      <Styled.Top $inset={insets.top} {...bar}>
        <TitleBar
          title={item.title}
          caption={place}
          idPrefix="viewer"
          button={{ icon: "close", label: "Close", onPress: () => close(), testID: "viewer-close" }}
        />
      </Styled.Top>
      <Styled.Bottom $inset={insets.bottom} {...bar}>
        <Column>{renderFooter(item)}</Column>
      </Styled.Bottom>
    </Styled.Frame>
  );
}
