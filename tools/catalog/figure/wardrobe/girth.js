// The trunk as a tape measure finds it: bridged over every hollow, and falling from whatever stands out above.
const BEARINGS = 48;
const ROW_HEIGHT = 0.012;
const STEP = (2 * Math.PI) / BEARINGS;
const SINES = Float32Array.from({ length: BEARINGS }, (_, k) => Math.sin(k * STEP));
const COSINES = Float32Array.from({ length: BEARINGS }, (_, k) => Math.cos(k * STEP));

/** For each level, how far the trunk reaches toward each bearing. */
function reaches({ positions: p, indices }, size, bottom, rowCount) {
  const rows = Array.from({ length: rowCount }, () => new Float32Array(BEARINGS));
  for (let t = 0; t < indices.length; t++) {
    const low = indices[t] * 3;
    const high = indices[t % 3 === 2 ? t - 2 : t + 1] * 3;
    const first = Math.max(0, Math.ceil((p[low + 1] - bottom) / ROW_HEIGHT));
    for (let row = first; row < rowCount && bottom + row * ROW_HEIGHT < p[high + 1]; row++) {
      const y = bottom + row * ROW_HEIGHT;
      const share = (y - p[low + 1]) / (p[high + 1] - p[low + 1]);
      const x = p[low] + (p[high] - p[low]) * share;
      const z = p[low + 2] + (p[high + 2] - p[low + 2]) * share - size.waist.z;
      if (size.pastArmhole(Math.abs(x), y) > 0) continue;
      for (let k = 0; k < BEARINGS; k++) rows[row][k] = Math.max(rows[row][k], x * SINES[k] + z * COSINES[k]);
    }
  }
  return rows;
}

const blurred = (rows) =>
  rows.map((row, level) =>
    row.map((value, k) => {
      const beside = row[(k + 1) % BEARINGS] + row[(k + BEARINGS - 1) % BEARINGS];
      return (value * 2 + beside + (rows[level - 1] ?? row)[k] + (rows[level + 1] ?? row)[k]) / 6;
    }),
  );

/** The outline that the reaches enclose, as a radius at each bearing. */
const outline = (row) =>
  row.map((_, k) => {
    let radius = Infinity;
    for (let turn = -9; turn <= 9; turn++)
      radius = Math.min(radius, row[(k + turn + BEARINGS) % BEARINGS] / COSINES[Math.abs(turn)]);
    return radius;
  });

/**
 * Returns radius(y, bearing) about the trunk's upright axis, with bearing 0 at the front.
 * `fall(y)` is how far cloth may swing inward for each metre that it drops.
 */
export function girth(mesh, size, fall) {
  const bottom = size.crotch - 0.03;
  const rowCount = Math.ceil((size.throat - bottom) / ROW_HEIGHT);
  let rows = reaches(mesh, size, bottom, rowCount);
  for (let level = rowCount - 2; level >= 0; level--) {
    const swing = fall(bottom + level * ROW_HEIGHT) * ROW_HEIGHT;
    // Cloth falls straight from chest and shoulder blades, but follows the flanks in.
    rows[level] = rows[level].map((reach, k) =>
      Math.max(reach, rows[level + 1][k] - swing - 0.16 * ROW_HEIGHT * SINES[k] ** 2),
    );
  }
  for (let round = 0; round < 4; round++) rows = blurred(rows);
  rows = blurred(rows.map(outline));
  return (y, bearing) => {
    const level = Math.min(rowCount - 1.001, Math.max(0, (y - bottom) / ROW_HEIGHT));
    const turn = bearing / STEP + BEARINGS;
    const around = (row) =>
      row[Math.floor(turn) % BEARINGS] * (1 - (turn % 1)) +
      row[(Math.floor(turn) + 1) % BEARINGS] * (turn % 1);
    return (
      around(rows[Math.floor(level)]) * (1 - (level % 1)) + around(rows[Math.floor(level) + 1]) * (level % 1)
    );
  };
}
