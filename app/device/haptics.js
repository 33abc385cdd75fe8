import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

// A phone without a motor rejects, and nothing depends on the buzz.
const impact = (style) => () => void impactAsync(style).catch(() => {});

export const haptics = {
  tap: impact(ImpactFeedbackStyle.Light),
  tick: impact(ImpactFeedbackStyle.Rigid),
  thud: impact(ImpactFeedbackStyle.Heavy),
};
