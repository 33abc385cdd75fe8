import { hairMeshes } from "./hair/index.js";

export { sculptHead } from "./sculpt.js";
export { paintSkin } from "./skin.js";
export const EXTRAS = ["sunhat", "cap", "beanie", "sunglasses", "glasses", "headphones", "tiedBack"];

export const headMeshes = (body, extras) =>
  hairMeshes(body, { isTied: extras.includes("tiedBack"), room: () => 999 });
