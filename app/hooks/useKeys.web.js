import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

const STEPS = { ArrowLeft: -1, ArrowRight: 1 };

/** Escape and the arrow keys, while the screen is in front. */
export default function useKeys({ back, step }) {
  useFocusEffect(
    useCallback(() => {
      function onKey({ key }) {
        if (key === "Escape") back();
        else if (key in STEPS) step?.(STEPS[key]);
      }
      document.addEventListener("keydown", onKey);
      return () => document.removeEventListener("keydown", onKey);
    }, [back, step]),
  );
}
