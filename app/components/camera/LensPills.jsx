import { useDevices } from "../../hooks/useStores";
import { colors } from "../../theme";
import { lensAt, zoomLabel } from "../../utils/viewfinder";
import { Face, Pill, Pills } from "./LensPills.styles";
import { PlateLabel } from "./Overlay";

/** One pill a lens; the one in use shows the zoom. With one lens there is only a way back to 1×, once zoomed. */
export default function LensPills({ capabilities, zoom, onZoom }) {
  const { haptics } = useDevices();
  const exact = capabilities.zoom?.exact;
  const single = capabilities.lenses.length === 0;
  if (single && !(exact && zoom !== 1)) return null;

  const lenses = single ? [{ zoom: 1, label: zoomLabel(1) }] : capabilities.lenses;
  const current = lensAt(lenses, zoom);
  return (
    <Pills testID="lens-pills">
      {lenses.map((lens) => (
        <Pill
          key={lens.label}
          aria-label={`${lens.label} lens`}
          selected={lens === current}
          onPress={() => {
            haptics.tap();
            onZoom(lens.zoom);
          }}
        >
          <Face $selected={lens === current}>
            <PlateLabel $color={lens === current ? colors.accent : colors.text}>
              {lens === current && exact ? zoomLabel(zoom) : lens.label}
            </PlateLabel>
          </Face>
        </Pill>
      ))}
    </Pills>
  );
}
