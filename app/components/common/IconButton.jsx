import { colors } from "../../theme";
import Icon from "./Icon";
import { Frame } from "./IconButton.styles";

/** `fill` is none or surface. `selected` turns the icon amber. */
export default function IconButton({ icon, label, selected, fill = "none", color, size, ...props }) {
  return (
    <Frame aria-label={label} selected={selected} $fill={fill} {...props}>
      <Icon name={icon} size={size} color={selected ? colors.accent : color} />
    </Frame>
  );
}
