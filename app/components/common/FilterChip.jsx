import { colors, space } from "../../theme";
import { ChipLabel, SnugPill, Target } from "./Chip.styles";
import Icon from "./Icon";

/** A filter that is on. A tap removes it. */
export default function FilterChip({ label, onRemove }) {
  return (
    <Target aria-label={`Remove filter: ${label}`} onPress={onRemove}>
      <SnugPill>
        <ChipLabel $ink={colors.accent}>{label}</ChipLabel>
        <Icon name="close" size={space.lg} color={colors.accent} />
      </SnugPill>
    </Target>
  );
}
