import { sizes } from "../../theme";
import { ButtonLabel, Frame, variants } from "./Button.styles";
import Icon from "./Icon";

/** `variant` is primary, secondary, destructive or plain. */
export default function Button({ label, icon, variant = "primary", ...props }) {
  const { fill, ink } = variants[variant];
  return (
    <Frame $fill={fill} aria-label={label} {...props}>
      {icon && <Icon name={icon} size={sizes.smallIcon} color={ink} />}
      <ButtonLabel $ink={ink}>{label}</ButtonLabel>
    </Frame>
  );
}
