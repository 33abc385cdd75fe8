import { bodyFaults, planFaults } from "../checks/body.js";
import { frameFaults } from "../checks/frame.js";
import { factsOf } from "../shoot/facts.js";
import { stageScene } from "../shoot/scene.js";

/** Poses, frames and checks one plan. A plan that can't be staged has faults but no scene. */
export async function shootPlan(plan) {
  const faults = planFaults(plan);
  try {
    const scene = await stageScene(plan);
    return { scene, facts: factsOf(scene), faults: [...faults, ...bodyFaults(scene), ...frameFaults(scene)] };
  } catch (error) {
    return { faults: [...faults, error.name === "Error" ? error.message : error.stack] };
  }
}
