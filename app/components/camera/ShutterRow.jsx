import { useNavigation } from "@react-navigation/native";
import { glow } from "../../theme";
import Chip from "../common/Chip";
import { Core, Flip, Row, Shutter, Side } from "./ShutterRow.styles";

export default function ShutterRow({ pose, counting, onShutter, onFlip }) {
  const navigation = useNavigation();
  return (
    <Row>
      <Side>
        {pose ? (
          <Chip
            label="Recipe"
            icon="reader-outline"
            overPicture
            onPress={() => navigation.navigate("Recipe", { poseId: pose.id })}
          />
        ) : (
          <Chip label="Pick a pose" overPicture onPress={() => navigation.navigate("PosePicker")} />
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
        <Flip icon="camera-reverse-outline" label="Flip camera" onPress={onFlip} />
      </Side>
    </Row>
  );
}
