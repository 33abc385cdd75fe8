import { useNavigation } from "@react-navigation/native";
import { colors, glow, sizes } from "../../theme";
import Icon from "../common/Icon";
import { PlateButton, PlateLabel } from "./Overlay";
import { Core, Row, Shutter, Side, SideChip } from "./ShutterRow.styles";

export default function ShutterRow({ pose, counting, onShutter, onFlip }) {
  const navigation = useNavigation();
  return (
    <Row>
      <Side>
        {pose ? (
          <SideChip aria-label="Recipe" onPress={() => navigation.navigate("Recipe", { poseId: pose.id })}>
            <Icon name="reader-outline" size={sizes.smallIcon} />
            <PlateLabel>Recipe</PlateLabel>
          </SideChip>
        ) : (
          <SideChip $inviting aria-label="Pick a pose" onPress={() => navigation.navigate("PosePicker")}>
            <PlateLabel $color={colors.onAccent}>Pick a pose</PlateLabel>
          </SideChip>
        )}
      </Side>
      <Shutter
        aria-label={counting ? "Cancel the countdown" : "Take photo"}
        onPress={onShutter}
        style={glow}
        testID="shutter"
      >
        {counting && <Core />}
      </Shutter>
      <Side>
        <PlateButton icon="camera-reverse-outline" label="Flip camera" onPress={onFlip} />
      </Side>
    </Row>
  );
}
