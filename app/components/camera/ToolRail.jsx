import { useDevices } from "../../hooks/useStores";
import { colors, sizes } from "../../theme";
import { COUNTDOWNS, GUIDES, labelOf } from "../../utils/tags";
import { exposureLabel } from "../../utils/viewfinder";
import Icon from "../common/Icon";
import { PlateCaption } from "./Overlay";
import { Rail, railHeight, ToolFrame } from "./ToolRail.styles";

const after = (options, value) => options[(options.indexOf(value) + 1) % options.length];

/** A tool that is on has a `value`, and turns amber. */
function Tool({ icon, name, value, caption, onPress }) {
  const { haptics } = useDevices();
  const ink = value ? colors.accent : colors.text;
  const press = () => {
    haptics.tap();
    onPress();
  };
  return (
    <ToolFrame aria-label={`${name}: ${value || "off"}`} onPress={press}>
      <Icon name={icon} size={sizes.smallIcon} color={ink} />
      <PlateCaption $color={ink}>{caption}</PlateCaption>
    </ToolFrame>
  );
}

/** A column at the edge, or a row where a long step leaves less `room` than a column needs. */
export default function ToolRail({ controls, hasExposure, room, rulerOpen, onToggleRuler }) {
  const { guide, countdown, exposure, facing, mirrored } = controls;
  const tools = [
    {
      icon: "grid-outline",
      name: "Guide",
      value: guide !== "off" && labelOf(guide),
      caption: guide === "off" ? "Guide" : labelOf(guide),
      onPress: () => controls.setGuide(after(GUIDES, guide)),
    },
    {
      icon: "timer-outline",
      name: "Countdown",
      value: countdown > 0 && `${countdown} s`,
      caption: countdown === 0 ? "Timer" : `${countdown} s`,
      onPress: () => controls.setCountdown(after(COUNTDOWNS, countdown)),
    },
    hasExposure && {
      icon: "sunny-outline",
      name: "Adjust exposure",
      value: (rulerOpen || exposure !== 0) && exposureLabel(exposure),
      caption: exposureLabel(exposure),
      onPress: onToggleRuler,
    },
    facing === "front" && {
      icon: "swap-horizontal-outline",
      name: "Mirror",
      value: mirrored && "On",
      caption: "Mirror",
      onPress: controls.toggleMirror,
    },
  ].filter(Boolean);

  return (
    <Rail $sideways={room < railHeight(tools.length)}>
      {tools.map((tool) => (
        <Tool key={tool.name} {...tool} />
      ))}
    </Rail>
  );
}
