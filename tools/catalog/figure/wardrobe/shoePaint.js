// Paints a shoe in its own frame: x across it, y up from the footbed and z forward from the heel.
import { darken, lighten, region } from "../../draw/color.js";
import { COLORS } from "./palette.js";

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

function leather({ kind, color }, { length, height }) {
  const dark = darken(color, 0.45);
  return (x, y, z) => {
    const along = z / length;
    const up = y / height;
    if (up < 0) return region(darken(cocoa, 0.35), 1);
    if (kind === "boots") {
      if (up > 0.85 && Math.abs(along - 0.22) < 0.04 + up * 0.02) return region(dark, 2);
      return region(color, along > 0.84 ? 3 : 0);
    }
    if (up > 0.4 && Math.abs(along + up * 0.05 - 0.69) < 0.04) return region(darken(color, 0.2), 2);
    return up > 0.41 && along > 0.5 && Math.abs(x) < 0.029 ? region(lighten(color, 0.07), 3) : color;
  };
}

export function paintShoe(choice, foot, last) {
  if (choice.kind === "sandals") return (x, y) => (y < -last.sole / 2 ? cocoa : camel);
  return (choice.kind === "loafers" || choice.kind === "boots" ? leather : laced)(choice, foot, last);
}
