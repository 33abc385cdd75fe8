import { isRunningInExpoGo } from "expo";

// Each library throws on import where its native side is missing, so only one is ever evaluated.
// docs/camera.md describes the interface that the adapters share.
export const camera = isRunningInExpoGo()
  ? require("./expoCamera").default
  : require("./visionCamera").default;
