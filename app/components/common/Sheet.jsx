import { useEffect } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { motion, space } from "../../theme";
import IconButton from "./IconButton";
import { Backdrop, Content, Footer, Frame, Grabber, Header, Panel, SheetTitle } from "./Sheet.styles";

const RISE = 80;
const CLOSING_DRAG = 100;
const CLOSING_SPEED = 800;

/**
 * The frame of a bottom sheet. It is as high as its content, or with `tall` as high as it can be, which a
 * recycled list needs. The children bring their own scrolling and side margins.
 */
export default function Sheet({ title, onClose, action, footer, tall, children, testID }) {
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  useEffect(() => drop.set(withTiming(0, { duration: motion.travel })), [drop]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  const drag = Gesture.Pan()
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) scheduleOnRN(onClose);
      else drop.set(withTiming(0, { duration: motion.fade }));
    });

  return (
    <Frame $top={insets.top} aria-modal onAccessibilityEscape={onClose} testID={testID}>
      <Backdrop onPress={() => onClose()} accessible={false} tabIndex={-1} />
      <Panel $tall={tall} $bottom={insets.bottom} style={slide}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <Grabber />
            <Header>
              <SheetTitle numberOfLines={2}>{title}</SheetTitle>
              {action}
              <IconButton icon="close" label="Close" onPress={() => onClose()} />
            </Header>
          </View>
        </GestureDetector>
        <Content $tall={tall}>{children}</Content>
        {footer && <Footer>{footer}</Footer>}
      </Panel>
    </Frame>
  );
}
