// Paints a shoe in its own frame: x across it, y up from the footbed and z forward from the heel.
import { darken, lighten, region } from "../../draw/color.js";
import { wrapped } from "./marks.js";
import { BRASS, COLORS } from "./palette.js";

const { chalk, cocoa, camel } = COLORS;

function laced({ kind, color, accent }, { length, height }, { sole }) {
  const isTrainer = kind === "trainers";
  const lace = color === chalk ? darken(chalk, 0.4) : chalk;
  return (x, y, z) => {
    const along = z / length;
    const up = y / height;
    if (y < 0.005 - sole) return isTrainer ? accent : camel;
    if (up < (isTrainer ? 0.3 - along * 0.24 : 0.1)) return region(chalk, 1);
    if (along > 0.86 - x * x * 25) return region(isTrainer ? color : chalk, 2);
    if (along > 0.42 && along < 0.77 && Math.abs(x) < 0.017 && up > 0.5)
      return region((z - y * 0.6) % 0.02 < 0.007 && Math.abs(x) < 0.014 ? lace : color, 3);
    if (along < 0.17 - up * 0.08 && up > (isTrainer ? 0 : 0.7)) return region(accent, 4);
    return color;
  };
}

function bootUpper(color, x, along, up) {
  const lacing = Math.abs(x) < 0.017 && along > 0.3 && along < 0.74 && up > 0.45;
  if (!lacing) return region(color, along > 0.85 - x * x * 20 || along < 0.24 - up * up * 0.14 ? 4 : 0);
  const crossing = Math.abs(wrapped(along * 0.2 - up * 0.05, 0.02) - 0.01) - Math.abs(x) * 0.7;
  const isLace = Math.abs(x) < 0.014 && Math.abs(crossing) < 0.002;
  return region(isLace ? lighten(color, 0.62) : darken(color, 0.3), 3);
}

function loaferUpper(color, x, along, up) {
  const fromStrap = Math.abs(along + up * 0.05 - 0.735);
  if (up > 0.3 && fromStrap < 0.04)
    return region(fromStrap < 0.016 && Math.abs(x) < 0.017 ? BRASS : darken(color, 0.22), 4);
  const isApron = up > 0.29 && along > 0.5 && Math.hypot(x / 0.028, Math.max(0, along - 0.75) / 0.21) < 1;
  return isApron ? region(lighten(color, 0.16), 3) : color;
}

function leather({ kind, color }, { length, height }) {
  const upper = kind === "boots" ? bootUpper : loaferUpper;
  return (x, y, z) => {
    const along = z / length;
    const up = y / height;
    // A pale welt parts the upper from the sole, and a gleam turns the toe, even seen head on.
    if (up < 0.03) return y > -0.003 ? region(lighten(camel, 0.25), 2) : region(darken(cocoa, 0.35), 1);
    const painted = upper(color, x, along, up);
    return Math.hypot((x - 0.008) / 0.005, (along - 0.9) / 0.055) < 1 ? lighten(painted, 0.25) : painted;
  };
}

export function paintShoe(choice, foot, last) {
  if (choice.kind === "sandals") return (x, y) => (y < -last.sole / 2 ? cocoa : camel);
  return (choice.kind === "loafers" || choice.kind === "boots" ? leather : laced)(choice, foot, last);
}
