// Repeatable irregularity for patterns and planting.

export const fract = (value) => value - Math.floor(value);
export const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));

/** A number from 0 to 1 for a pair of integers. */
export function hash(a, b = 0) {
  let bits = Math.imul(a, 374761393) + Math.imul(b, 668265263) + 1274126177;
  bits = Math.imul(bits ^ (bits >>> 15), 2246822519);
  bits = Math.imul(bits ^ (bits >>> 13), 3266489917);
  return ((bits ^ (bits >>> 16)) >>> 0) / 4294967296;
}

/** Rolls smoothly between 0 and 1, about once a unit. */
export function swell(x, y = 0) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const u = (x - column) ** 2 * (3 - 2 * (x - column));
  const v = (y - row) ** 2 * (3 - 2 * (y - row));
  const near = hash(column, row) * (1 - u) + hash(column + 1, row) * u;
  return near * (1 - v) + (hash(column, row + 1) * (1 - u) + hash(column + 1, row + 1) * u) * v;
}

/** Returns roll(from, to), which gives the same sequence for the same seed. */
export function dice(seed) {
  let count = 0;
  return (from = 0, to = 1) => from + (to - from) * hash(Math.round(seed * 97), count++);
}

export const pick = (choices, amount) => choices[Math.floor(amount * choices.length)];
