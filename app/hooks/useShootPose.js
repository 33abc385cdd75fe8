import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useActions } from "./useStores";

/**
 * `shoot(poseId, poseIds, filters?)` opens the pose in Camera, where previous and next go through `poseIds` and
 * the picker reopens with `filters`.
 */
export default function useShootPose() {
  const navigation = useNavigation();
  const { choosePose } = useActions();
  return useCallback(
    (poseId, poseIds, filters) => {
      choosePose(poseId, poseIds);
      navigation.popTo("Tabs", { screen: "Camera", params: { filters } });
    },
    [choosePose, navigation],
  );
}
