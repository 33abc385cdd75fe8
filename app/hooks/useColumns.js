import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { sizes } from "../theme";

const NARROW = 360;

/** A grid's column count, starting at what suits the screen and the size of its text. */
export default function useColumns() {
  const { width, fontScale } = useWindowDimensions();
  return useState(() => {
    if (width > sizes.readableWidth) return 4;
    return width / Math.min(fontScale, 1.3) < NARROW ? 2 : 3;
  });
}
