// Drawn marks on cloth. Each takes a point (u, v) on a flat view of the garment, in metres.
import { darken, region } from "../../draw/color.js";

/** Whether a point lies on a line `offset` away, which never gets thinner than a pixel. */
export const onLine = (offset, pixel) => Math.abs(offset) < Math.max(0.0007, pixel * 0.55);

export const seamed = (color) => darken(color, 0.36);

/** A convex patch with corners listed anticlockwise, as a function giving how far inside it a point lies. */
export function patch(corners) {
  const sides = corners.map(([u, v], i) => {
    const [toU, toV] = corners[(i + 1) % corners.length];
    const length = Math.hypot(toU - u, toV - v);
    return { u, v, du: (toU - u) / length, dv: (toV - v) / length };
  });
  return (u, v) => {
    let depth = 1;
    for (let i = 0; i < sides.length && depth > -0.01; i++)
      depth = Math.min(depth, (v - sides[i].v) * sides[i].du - (u - sides[i].u) * sides[i].dv);
    return depth;
  };
}

export const onButton = (u, v, radius) => u * u + v * v < radius * radius;

export const wrapped = (value, period) => value - Math.floor(value / period) * period;

/** A ribbed band with an ink line round it. The ribs are left out where they would be too fine to see. */
export const ribbed = (color, across, pixel) =>
  region(darken(color, pixel < 0.002 && wrapped(across, 0.009) < 0.0028 ? 0.2 : 0.06), 1);
