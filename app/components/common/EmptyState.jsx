import { colors, space } from "../../theme";
import Button from "./Button";
import { Badge, Frame, Headline, Message } from "./EmptyState.styles";
import Icon from "./Icon";

export default function EmptyState({ icon, title, message, actionLabel, onAction }) {
  return (
    <Frame>
      <Badge>
        <Icon name={icon} size={space.xxl} color={colors.accent} />
      </Badge>
      <Headline>{title}</Headline>
      {message && <Message>{message}</Message>}
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={{ marginTop: space.sm }} />}
    </Frame>
  );
}
