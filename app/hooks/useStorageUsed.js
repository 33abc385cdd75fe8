import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { formatBytes } from "../utils/format";
import { useDevices } from "./useStores";

/** The size of the stored pictures, as text. It is measured each time the screen comes into view. */
export default function useStorageUsed() {
  const { files } = useDevices();
  const [used, setUsed] = useState("…");
  useFocusEffect(
    useCallback(() => {
      files
        .usedBytes()
        .then(formatBytes, () => "Unknown")
        .then(setUsed);
    }, [files]),
  );
  return used;
}
