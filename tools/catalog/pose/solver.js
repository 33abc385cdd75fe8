// Damped least squares over joint angles, within their human ranges.
// A goal is { actors, size, measure(out) }: it writes `size` residuals, which are zero when it is met.
import { RANGES } from "./skeleton.js";

const LIMITS = Object.values(RANGES);
const NUDGE = 0.02;
const LONGEST_STEP = 28;
const scratch = new Float64Array(64);

export function cost(goals) {
  let sum = 0;
  for (const goal of goals) {
    goal.measure(scratch);
    for (let k = 0; k < goal.size; k++) sum += scratch[k] * scratch[k];
  }
  return sum;
}

/** Solves matrix · x = vector for a symmetric positive matrix, by Cholesky's method, in place. */
function solveLinear(matrix, x) {
  const n = x.length;
  for (let i = 0; i < n; i++) {
    for (let j = 0; j <= i; j++) {
      let sum = matrix[i * n + j];
      for (let k = 0; k < j; k++) sum -= matrix[i * n + k] * matrix[j * n + k];
      matrix[i * n + j] = i === j ? Math.sqrt(Math.max(sum, 1e-9)) : sum / matrix[j * n + j];
    }
    for (let k = 0; k < i; k++) x[i] -= matrix[i * n + k] * x[k];
    x[i] /= matrix[i * n + i];
  }
  for (let i = n - 1; i >= 0; i--) {
    for (let k = i + 1; k < n; k++) x[i] -= matrix[k * n + i] * x[k];
    x[i] /= matrix[i * n + i];
  }
  return x;
}

/** The normal equations (lower half) and downhill direction, from finite differences. */
function linearize(goals, free) {
  const n = free.length;
  const starts = [];
  const residuals = [];
  for (const goal of goals) {
    goal.measure(scratch);
    starts.push(residuals.length);
    for (let k = 0; k < goal.size; k++) residuals.push(scratch[k]);
  }
  const rows = residuals.map(() => []);
  const downhill = new Float64Array(n);
  free.forEach(({ actor, angle }, column) => {
    const { angles } = actor.skeleton;
    const value = angles[angle];
    angles[angle] += NUDGE;
    actor.update();
    for (let g = 0; g < goals.length; g++) {
      if (!goals[g].actors.includes(actor)) continue;
      goals[g].measure(scratch);
      for (let k = 0, row = starts[g]; k < goals[g].size; k++, row++) {
        const slope = (scratch[k] - residuals[row]) / NUDGE;
        if (Math.abs(slope) < 1e-6) continue;
        rows[row].push(column, slope);
        downhill[column] -= slope * residuals[row];
      }
    }
    angles[angle] = value;
    if (free[column + 1]?.actor !== actor) actor.update();
  });
  const matrix = new Float64Array(n * n);
  for (const row of rows)
    for (let i = 0; i < row.length; i += 2)
      for (let j = 0; j <= i; j += 2) matrix[row[i] * n + row[j]] += row[i + 1] * row[j + 1];
  return { matrix, downhill };
}

/**
 * Moves the free angles ({ actor, angle }, grouped by actor) downhill and returns the final cost.
 * `goalsNow` is asked again after each move, because the collisions that matter change.
 */
export function minimize(goalsNow, free, rounds) {
  const n = free.length;
  const actors = [...new Set(free.map(({ actor }) => actor))];
  const apply = (values) => {
    free.forEach(({ actor, angle }, i) => {
      actor.skeleton.angles[angle] = Math.min(LIMITS[angle][1], Math.max(LIMITS[angle][0], values[i]));
    });
    actors.forEach((actor) => actor.update());
  };
  const current = () => free.map(({ actor, angle }) => actor.skeleton.angles[angle]);
  apply(current());
  let goals = goalsNow();
  let best = cost(goals);
  let damping = 0.02;
  for (let round = 0; round < rounds; round++) {
    const values = current();
    const { matrix, downhill } = linearize(goals, free);
    const isPinned = free.map(({ angle }, i) => values[i] === LIMITS[angle][downhill[i] > 0 ? 1 : 0]);
    const before = best;
    for (let attempt = 0; attempt < 6 && best === before; attempt++) {
      const damped = matrix.slice();
      for (let i = 0; i < n; i++) damped[i * n + i] += isPinned[i] ? 1e6 : damping;
      const step = solveLinear(damped, downhill.slice());
      const shrink = Math.min(1, LONGEST_STEP / Math.max(...step.map(Math.abs)));
      apply(values.map((value, i) => value + step[i] * shrink));
      const tried = goalsNow();
      const triedCost = cost(tried);
      if (triedCost < best) [goals, best] = [tried, triedCost];
      damping = best < before ? Math.max(damping / 3, 0.0005) : damping * 5;
    }
    if (best === before) apply(values);
    if (before - best < 0.01 + best * 0.0015) break;
  }
  return best;
}
