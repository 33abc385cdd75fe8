import { darken } from "../../draw/color.js";
import { lathe } from "../../mesh/shapes.js";
import { forward, sideways } from "./joinery.js";

/** The spots around a trunk or shaft, at body height. */
export const shaftSpots = (radius, y = 1.1, reach = 0.75) => ({
  front: forward([0, y, radius], [0.02, reach]),
  left: sideways(1, [radius, y, 0], [0.02, reach]),
  right: sideways(-1, [-radius, y, 0], [0.02, reach]),
});

/** A turned shaft that collides as one capsule. */
export const shaft = (profile, radius, paint) => ({
  ...lathe(profile, paint),
  solids: [{ from: [0, 0, 0], to: [0, profile.at(-1)[1] - radius, 0], radius }],
});

/** Long wavering furrows around the y axis. */
export const bark = (color) => (x, y, z) => {
  const around = Math.atan2(x, z) * 2.4 + Math.sin(y * 3.1 + x * 19) * 0.22 + 20;
  const isFurrow = around % 1 < 0.1 && Math.sin(y * 4.3 + Math.floor(around) * 2.2) > -0.35;
  return isFurrow ? darken(color, 0.28) : color;
};
