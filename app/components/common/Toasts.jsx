import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import Toast from "react-native-toast-message";
import { colors, sizes, space } from "../../theme";
import Icon from "./Icon";
import { Caption, Label } from "./Text";
import { Bubble, Words } from "./Toasts.styles";

function bubble(icon, color) {
  return function ToastBubble({ type, text1, text2, isVisible, props: { onPress } }) {
    if (!text1) return null;
    return (
      <Bubble
        onPress={onPress}
        role={onPress ? "button" : "none"}
        tabIndex={onPress && isVisible ? 0 : -1}
        aria-hidden={!isVisible}
        $tappable={onPress && isVisible}
        $lowered={type !== "success"}
        testID="toast"
      >
        <Icon name={icon} size={sizes.smallIcon} color={color} />
        <Words role="alert">
          <Label $color={colors.text}>{text1}</Label>
          {text2 && <Caption>{text2}</Caption>}
        </Words>
      </Bubble>
    );
  };
}

const config = {
  success: bubble("checkmark-circle", colors.accent),
  info: bubble("information-circle", colors.textSecondary),
  error: bubble("alert-circle", colors.destructive),
};

/** Toasts sit at the top, far from the shutter. */
export default function Toasts() {
  const { top } = useSafeAreaInsets();
  const toasts = <Toast config={config} position="top" topOffset={top + space.sm} swipeable={false} />;
  if (Platform.OS !== "ios") return toasts;
  // iOS presents sheets above the root view, where they would hide the toast.
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toasts}</FullWindowOverlay>;
}
