import { colors } from "../../theme";
import Icon from "../common/Icon";
import { Action, ActionLabel } from "./Viewer.styles";

export default function ViewerAction({ icon, label, selected, color = colors.text, ...props }) {
  const ink = selected ? colors.accent : color;
  return (
    <Action aria-label={label} selected={selected} {...props}>
      <Icon name={icon} color={ink} />
      <ActionLabel $color={ink}>{label}</ActionLabel>
    </Action>
  );
}
