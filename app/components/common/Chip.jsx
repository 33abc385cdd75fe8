import { colors, sizes } from "../../theme";
import { ChipLabel, Count, Pill, Target } from "./Chip.styles";
import Icon from "./Icon";

export default function Chip({ label, selected = false, count, icon, ...props }) {
  const ink = selected ? colors.accent : colors.text;
  return (
    <Target selected={selected} aria-label={count === undefined ? label : `${label}, ${count}`} {...props}>
      <Pill $selected={selected}>
        {icon && <Icon name={icon} size={sizes.smallIcon} color={ink} />}
        <ChipLabel $ink={ink}>{label}</ChipLabel>
        {count !== undefined && <Count $ink={selected ? ink : colors.textSecondary}>{count}</Count>}
      </Pill>
    </Target>
  );
}
