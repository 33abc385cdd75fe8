import { useState } from "react";
import { colors } from "../../theme";
import { Frame, Input } from "./Field.styles";
import { Label, Small } from "./Text";

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <Small role="alert" $color={colors.destructive}>
      {message}
    </Small>
  );
}

/** A labelled text input with its error beneath. Other props go to the TextInput. */
export default function Field({ label, error, ...inputProps }) {
  const [focused, setFocused] = useState(false);
  return (
    <Frame>
      <Label>{label}</Label>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        $focused={focused}
        $invalid={Boolean(error)}
        {...inputProps}
      />
      <FieldError message={error} />
    </Frame>
  );
}
