// Colours that the outdoor sets share.
import { GLOW, mix } from "../../draw/color.js";

export const CREAM = 0xfbf1de;
export const IRON = 0x46505e;
export const LAMPLIGHT = 0xffd488 | GLOW;

export const shaded = (color) => mix(color, 0x4a3868, 0.22);
export const floodlit = (color, isNight) => (isNight ? mix(color, 0xe8a878, 0.45) | GLOW : color);
