import { ConvexGeometry } from "three/addons/geometries/ConvexGeometry.js";
import { Vector3 } from "three";
import { darken, lighten } from "../../draw/color.js";
import { fromGeometry } from "../../mesh/shapes.js";
import { assemble, bulk, feltAs, upward } from "../pieces/joinery.js";

// Outlines as shares of the half-size, from the ground up to the flat top.
const COURSES = [
  [
    0,
    [
      [-1.1, 0.5],
      [-0.6, 1],
      [0.5, 1],
      [1.12, 0.6],
      [1.15, -0.6],
      [0.5, -1.15],
      [-0.7, -1.1],
      [-1.18, -0.4],
    ],
  ],
  [
    0.62,
    [
      [-1.08, 0.2],
      [-0.85, 0.95],
      [0.1, 1.03],
      [0.92, 0.92],
      [1.08, -0.2],
      [0.8, -1.02],
      [-0.9, -0.98],
    ],
  ],
  [
    1,
    [
      [-0.92, 0.5],
      [-0.55, 0.92],
      [0.6, 0.9],
      [0.94, 0.35],
      [0.85, -0.7],
      [0.1, -0.92],
      [-0.85, -0.72],
    ],
  ],
];

function boulder([width, height, depth], paint, options) {
  const points = COURSES.flatMap(([y, outline]) =>
    outline.map(([x, z]) => new Vector3((x * width) / 2, y * height, (z * depth) / 2)),
  );
  return fromGeometry(new ConvexGeometry(points), paint, options);
}

export default ({ length = 1.1, height = 0.48, color }, { stone }) => {
  const base = color ?? darken(stone, 0.14);
  const bedded = (x, y, z) => {
    const bed = Math.floor((y + x * 0.1 + Math.sin(x * 5 + z * 4) * 0.018) / 0.17 + 9) & 1;
    return y > height - 0.002 ? lighten(base, 0.15) : darken(base, bed * 0.08);
  };
  return assemble(
    [
      feltAs(bulk([length * 0.94, height, 0.67], [0, height / 2, 0]), [
        boulder([length, height, 0.7], bedded),
      ]),
      boulder([0.36, height * 0.45, 0.3], bedded, { at: [length / 2 + 0.1, 0, -0.2], turn: [0, 40, -9] }),
      boulder([0.2, 0.1, 0.16], bedded, { at: [-length / 2 - 0.14, 0, -0.05], turn: 70 }),
    ],
    { top: upward([0, height, 0.03], [length * 0.33, 0.22]) },
  );
};
