import { libraryFaults } from "../checks/library.js";
import { outputFaults } from "../checks/outputs.js";
import { countPoses } from "../checks/samePose.js";
import { compile } from "./compile.js";
import { ASSETS } from "./records.js";

const FEWEST_POSES = 500;

/** Prints every fault in the library, and fails the process if there is one. */
export function report(entries) {
  const poses = countPoses(entries.filter(({ facts }) => facts));
  const faults = [...libraryFaults(entries), ...outputFaults(entries, ASSETS, compile)];
  if (poses < FEWEST_POSES) faults.push(`the library has fewer than ${FEWEST_POSES} different poses`);
  console.log(
    [...faults, `${entries.length} plans, ${poses} different poses, ${faults.length} faults`].join("\n"),
  );
  if (faults.length) process.exitCode = 1;
}
