import Chip from "../common/Chip";
import IconButton from "../common/IconButton";
import { Title, Tray } from "./ReferenceTray.styles";
import StrengthSlider from "./StrengthSlider";

/** The controls of the enlarged reference. */
export default function ReferenceTray({ reference }) {
  const { kind, hasOutline, strength, setKind, setStrength, shrink } = reference;
  return (
    <Tray>
      {hasOutline ? (
        <>
          <Chip label="Picture" selected={kind === "reference"} onPress={() => setKind("reference")} />
          <Chip label="Outline" selected={kind === "outline"} onPress={() => setKind("outline")} />
        </>
      ) : (
        <Title>Strength</Title>
      )}
      <StrengthSlider value={strength} onChange={setStrength} />
      <IconButton icon="contract-outline" label="Shrink the reference" onPress={shrink} />
    </Tray>
  );
}
