import { IcosahedronGeometry } from "three";
import { darken, lighten, mix } from "../../draw/color.js";
import { ball, fromGeometry, group, tube } from "../../mesh/shapes.js";
import { fract, hash, swell } from "./chance.js";
import { ridge } from "./horizon.js";

/** A faceted stone, half sunk in the ground. */
export function boulder(at, size, color) {
  const geometry = new IcosahedronGeometry(1, 1);
  const points = geometry.attributes.position.array;
  for (let i = 0; i < points.length; i += 3) {
    const bulge =
      0.78 +
      0.36 *
        hash(
          Math.round(points[i] * 9 + at[0] * 7),
          Math.round(points[i + 1] * 9) * 31 + Math.round(points[i + 2] * 9),
        );
    for (let axis = 0; axis < 3; axis++) points[i + axis] *= bulge;
  }
  geometry.computeVertexNormals();
  return fromGeometry(geometry, (x, y) => mix(color, lighten(color, 0.4), y), {
    at,
    scale: [size * 1.3, size, size],
    turn: at[2] * 40,
  });
}

/** Buttes at [bearing, half width, height] in degrees: sheer, fluted walls on a banded skirt of scree. */
export function mesas(distance, buttes, color) {
  const rise = (bearing) =>
    Math.max(
      ...buttes.map(([centre, half, height]) => {
        const out = Math.abs(bearing - centre) - half;
        if (out < 0) return height * (out > -0.5 ? 0.9 : 1 - 0.06 * Math.round(swell(bearing * 0.8)));
        return Math.max(height * 0.9 - out * 14, height * 0.46 * Math.exp(-out / 3.6) - 0.2);
      }),
    );
  const shade = mix(color, 0x6c3c6c, 0.32);
  const paint = (bearing, elevation) => {
    let nearest = buttes[0];
    for (let i = 1; i < buttes.length; i++)
      if (Math.abs(bearing - buttes[i][0]) - buttes[i][1] < Math.abs(bearing - nearest[0]) - nearest[1])
        nearest = buttes[i];
    const level = elevation / nearest[2] + 0.03 * swell(bearing * 1.4);
    const across = (bearing - nearest[0]) / (nearest[1] + Math.max(0, 0.46 - level) * 9);
    const face = across < -0.45 + 0.2 * swell(level * 7) ? shade : color;
    if (level < 0.46) return lighten(face, fract(level * 7) < 0.3 ? 0.06 : 0.2);
    return swell(bearing * 3.2, level * 1.6) > 0.64 || Math.abs(level - 0.84) < 0.012
      ? darken(face, 0.16)
      : face;
  };
  return ridge(distance, rise, paint);
}

export function saguaro(at, height, color = 0x6c9c74) {
  const seam = {};
  const limb = (points, radius) => {
    const tip = points.at(-1);
    const ribs = (x, y, z) => (fract(Math.atan2(x - tip[0], z) * 1.9) < 0.25 ? darken(color, 0.14) : color);
    return [tube(points, radius, ribs, { seam }), ball(radius, color, { at: tip, sides: 8, seam })];
  };
  const arm = (side, y) =>
    limb(
      [
        [0, y, 0],
        [side * 0.14, y + 0.01, 0],
        [side * 0.19, y + 0.1, 0],
        [side * 0.19, y + 0.3, 0],
      ],
      0.046,
    );
  return group(
    [
      limb(
        [
          [0, 0, 0],
          [0, 0.95, 0],
        ],
        0.062,
      ),
      arm(-1, 0.34),
      arm(1, 0.48),
    ],
    { at, scale: height, turn: at[0] * 3 },
  );
}
