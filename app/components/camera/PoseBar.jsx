import { useNavigation, useRoute } from "@react-navigation/native";
import { useActivePose } from "../../hooks/useStores";
import IconButton from "../common/IconButton";
import { PlateButton, PlateCaption, PlateLabel } from "./Overlay";
import { Bar, Name, Pager } from "./PoseBar.styles";

/** The pose being shot, with the way to its neighbours in the set that it was picked from. */
export default function PoseBar() {
  const navigation = useNavigation();
  const filters = useRoute().params?.filters;
  const { pose, position, count, next, previous, clear } = useActivePose();
  const inSet = count > 1;
  return (
    <Bar>
      <Pager>
        {inSet && <IconButton icon="chevron-back" label="Previous pose" onPress={() => previous()} />}
        <Name
          $alone={!inSet}
          aria-label={`${pose.title}. Pick another pose`}
          onPress={() => navigation.navigate("PosePicker", { filters })}
        >
          <PlateLabel testID="active-pose">{pose.title}</PlateLabel>
          {inSet && <PlateCaption>{`Pose ${position} of ${count}`}</PlateCaption>}
        </Name>
        {inSet && <IconButton icon="chevron-forward" label="Next pose" onPress={() => next()} />}
      </Pager>
      <PlateButton icon="close" label="Clear pose" onPress={() => clear()} />
    </Bar>
  );
}
