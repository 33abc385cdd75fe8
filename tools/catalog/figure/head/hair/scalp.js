// The hairline, and the close mass of hair that locks and curls lie on.
import { smoothstep } from "../../../draw/color.js";
import { direction, flatten, fromBall, ringIndices, SKULL, smoothlyThrough } from "../space.js";

const BEHIND_EAR = [
  [86, 0],
  [100, 4],
  [111, -10],
  [122, -42],
  [150, -60],
  [180, -64],
];
const fromBrow = (...stops) => smoothlyThrough([...stops, ...BEHIND_EAR], 3);
const HAIRLINES = {
  female: fromBrow([0, 66], [20, 64], [38, 53], [54, 30], [66, 10], [78, -8]),
  male: fromBrow([0, 62], [22, 64], [40, 60], [50, 36], [62, 20], [71, -17], [80, -19]),
  linedUp: fromBrow([0, 60], [22, 60], [43, 57], [49, 34], [62, 18], [71, -17], [80, -19]),
  receding: fromBrow([0, 72], [16, 73], [34, 76], [46, 66], [56, 36], [65, 18], [72, -17], [80, -19]),
};
const COLUMNS = 120;
const ROWS = 14;

/** The hairline's height by degrees from the nose. */
export const hairline = ({ sex, hair }) => HAIRLINES[hair.hairline ?? sex];

/** `lift(direction)` is the mass's depth. It sinks into the skin at the hairline, or at `lowest` above a fade. */
export function scalp(person, lift, lowest = -99) {
  const points = [];
  const normals = [];

  for (let row = 0; row < ROWS; row++)
    for (let column = 0; column <= COLUMNS; column++) {
      const bearing = (column / COLUMNS) * 360 - 180;
      const edge = Math.max(lowest, hairline(person)(Math.abs(bearing)));
      const from = Math.asin(direction(bearing, edge).y);
      const elevation = from + (Math.PI / 2 - from) * (row / (ROWS - 1)) ** 1.4;
      const toward = direction(bearing, SKULL.centre.y + SKULL.radii.y * Math.sin(elevation));
      const depth = Math.sqrt(smoothstep(0, 0.42, elevation - from)) * (lift(toward) + 1) - 1;
      points.push(fromBall(toward, depth));
      normals.push(toward);
    }
  return {
    positions: flatten(points),
    normals: flatten(normals),
    isPlain: true,
    indices: ringIndices(ROWS, COLUMNS + 1),
  };
}
