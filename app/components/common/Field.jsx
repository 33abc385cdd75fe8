import { useState } from "react";
import { colors } from "../../theme";
import { Frame, Input, LabelRow } from "./Field.styles";
import { Label, Small } from "./Text";

/** A labelled text input with its error beneath, and an `accessory` beside the label. Other props go to the TextInput. */
export default function Field({ label, error, accessory, ...inputProps }) {
  const [focused, setFocused] = useState(false);
  return (
    <Frame>
      <LabelRow>
        <Label>{label}</Label>
        {accessory}
      </LabelRow>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        $focused={focused}
        $invalid={Boolean(error)}
        {...inputProps}
      />
      {error && (
        <Small role="alert" $color={colors.destructive}>
          {error}
        </Small>
      )}
    </Frame>
  );
}
