import { useState } from "react";
import { colors, sizes } from "../../theme";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import { Frame, Glass, Input } from "./SearchField.styles";

export default function SearchField({ value, onChange }) {
  const [focused, setFocused] = useState(false);
  return (
    <Frame $focused={focused}>
      <Glass>
        <Icon name="search" size={sizes.smallIcon} color={colors.textSecondary} />
      </Glass>
      <Input
        aria-label="Search poses"
        placeholder="Search"
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        testID="pose-search"
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={sizes.smallIcon}
          color={colors.textSecondary}
          onPress={() => onChange("")}
        />
      )}
    </Frame>
  );
}
