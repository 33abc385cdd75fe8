// A sheet is one unbroken surface of hair, for cuts that need a clean hairline or hem. Its locks are ridges.
import { smoothstep } from "../../../draw/color.js";
import { flatten, scatter } from "../space.js";
import { between, comb, distancesAlong, outwardAt, seedOf } from "./guides.js";

const COLUMNS_PER_LOCK = 4;

function gridIndices(columns, rows) {
  const indices = [];
  for (let i = 0; i < (columns - 1) * rows; i++)
    if ((i + 1) % rows) indices.push(i, i + 1, i + rows, i + 1, i + rows + 1, i + rows);
  return Uint32Array.from(indices);
}

/**
 * The surface between guides, divided into `locks` that stand `ridge` high.
 * `points` is the share of the length that is cut away between them, and `rim` turns the first edge in toward the head.
 */
export function sheet(
  guides,
  locks,
  { rows = 16, ridge = 1.5, points = 0, rim = 0, shineAt = 50, hangsBelow } = {},
) {
  const seed = seedOf(guides);
  const strands = Array.from({ length: locks * COLUMNS_PER_LOCK + 1 }, (_, column) => {
    const place = column / COLUMNS_PER_LOCK;
    const fromMiddle = Math.abs((place % 1) * 2 - 1);
    const chance = 0.55 + 0.45 * scatter(seed + Math.floor(place));
    const uneven = 0.16 * Math.sin(place * 2.3 + seed) * Math.sin((place / locks) * Math.PI);
    const pointAt = comb(between(guides, (place + uneven) / locks), hangsBelow !== undefined);
    const line = Array.from({ length: rows + 1 }, (_, row) => {
      const point = pointAt((row / rows) * (1 - points * fromMiddle * chance));
      const height = ridge * chance * (1 - fromMiddle ** 2) - (column === 0 ? rim : 0);
      return point.addScaledVector(outwardAt(point), height * smoothstep(0, 0.25, row / rows));
    });
    const rest = distancesAlong(line).flatMap((distance, row) => [
      seed + place,
      distance - shineAt,
      line[row].y,
    ]);
    return { line, rest };
  });
  const surface = strands.flatMap(({ line }) => line);
  const firstLoose = strands[0].line.findIndex(({ y }) => y < hangsBelow);
  return {
    positions: flatten(surface),
    normals: flatten(surface.map(outwardAt)),
    rest: Float32Array.from(strands.flatMap(({ rest }) => rest)),
    indices: gridIndices(strands.length, rows + 1),
    hanging: firstLoose > 0 && { firstLoose, rows: rows + 1, ringSize: 1 },
  };
}
