import { Pressable } from "react-native";
import { opacity } from "../../theme";

/** The base of every control: a button that dims while pressed. */
export default function Tappable({ style, selected, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      // Phones read the first of these two and browsers the second.
      accessibilityState={{ selected }}
      aria-pressed={selected}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
      {...props}
    />
  );
}
