import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useActions } from "./useStores";

/** `shoot(poseId, poseIds)` opens the pose in Camera, where previous and next go through `poseIds`. */
export default function useShootPose() {
  const navigation = useNavigation();
  const { choosePose } = useActions();
  return useCallback(
    (poseId, poseIds) => {
      choosePose(poseId, poseIds);
      navigation.popTo("Tabs", { screen: "Camera" });
    },
    [choosePose, navigation],
  );
}
