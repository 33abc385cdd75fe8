import { availableParallelism } from "node:os";
import Tinypool from "tinypool";

/** Runs a worker file's default export on each task, on every core, and calls onDone(result, task) as each ends. */
export async function runSideBySide(worker, tasks, onDone) {
  const pool = new Tinypool({
    filename: new URL(worker, import.meta.url).href,
    runtime: "child_process",
    minThreads: 1,
    maxThreads: availableParallelism(),
  });
  await Promise.all(tasks.map(async (task) => onDone(await pool.run(task), task)));
  await pool.destroy();
}
