import { useState } from "react";
import { useSharedValue } from "react-native-reanimated";

/** How the pose's reference is shown. The choices carry over from pose to pose, until the pose is cleared. */
export function useReference(pose) {
  const [enlarged, setEnlarged] = useState(false);
  const [wantedKind, setKind] = useState("reference");
  // A line needs more strength than a picture to be seen, and hides less.
  const [strengths, setStrengths] = useState({ reference: 0.45, outline: 0.8 });
  const offset = useSharedValue({ x: 0, y: 0 });
  if (enlarged && !pose) setEnlarged(false);

  const hasOutline = Boolean(pose?.outlineImage);
  const kind = hasOutline ? wantedKind : "reference";
  return {
    enlarged: enlarged && Boolean(pose),
    offset,
    hasOutline,
    kind,
    strength: strengths[kind],
    setKind,
    setStrength: (strength) => setStrengths((now) => ({ ...now, [kind]: strength })),
    enlarge: () => setEnlarged(true),
    shrink: () => setEnlarged(false),
  };
}
