import { useDevices } from "../../hooks/useStores";
import { colors, sizes } from "../../theme";
import { COUNTDOWNS, GUIDES, labelOf } from "../../utils/tags";
import { exposureLabel } from "../../utils/viewfinder";
import Icon from "../common/Icon";
import { PlateCaption } from "./Overlay";
import { Rail, ToolFrame } from "./ToolRail.styles";

const after = (options, value) => options[(options.indexOf(value) + 1) % options.length];

/** A tool that is on turns amber and shows its value under the icon. */
function Tool({ icon, name, value, onPress }) {
  const { haptics } = useDevices();
  const press = () => {
    haptics.tap();
    onPress();
  };
  return (
    <ToolFrame aria-label={`${name}: ${value || "off"}`} onPress={press}>
      <Icon
        name={icon}
        size={value ? sizes.smallIcon : sizes.icon}
        color={value ? colors.accent : colors.text}
      />
      {value && <PlateCaption $color={colors.accent}>{value}</PlateCaption>}
    </ToolFrame>
  );
}

export default function ToolRail({ controls, hasExposure, rulerOpen, onToggleRuler }) {
  const { guide, countdown, exposure, facing, mirrored } = controls;
  return (
    <Rail>
      <Tool
        icon="grid-outline"
        name="Guide"
        value={guide !== "off" && labelOf(guide)}
        onPress={() => controls.setGuide(after(GUIDES, guide))}
      />
      <Tool
        icon="timer-outline"
        name="Countdown"
        value={countdown > 0 && `${countdown} s`}
        onPress={() => controls.setCountdown(after(COUNTDOWNS, countdown))}
      />
      {hasExposure && (
        <Tool
          icon="sunny-outline"
          name="Adjust exposure"
          value={(rulerOpen || exposure !== 0) && exposureLabel(exposure)}
          onPress={onToggleRuler}
        />
      )}
      {facing === "front" && (
        <Tool
          icon="swap-horizontal-outline"
          name="Mirror"
          value={mirrored && "On"}
          onPress={controls.toggleMirror}
        />
      )}
    </Rail>
  );
}
