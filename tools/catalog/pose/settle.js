// Solves everyone's pose together: trunks and legs first, then each arm from several starts, then all at once.
import { SIDES } from "../figure/bones.js";
import { armGoals } from "./armGoals.js";
import { bodyGoals } from "./bodyGoals.js";
import { nearby, obstacles } from "./collisions.js";
import { clearViewGoals, headGoals } from "./gaze.js";
import { ANGLE } from "./skeleton.js";
import { cost, minimize } from "./solver.js";

const ARM_ANGLES = [
  "armOut",
  "armForward",
  "armTwist",
  "elbow",
  "palmDown",
  "wristFlex",
  "wristSide",
  "shrug",
  "hunch",
];
// An arm can reach most places in more than one way, and only some of them avoid the bodies in between.
const ARM_STARTS = [
  [10, 25, -35, 85, 20],
  [45, -25, -60, 85, 40],
  [60, 55, 10, 120, 0],
  [75, -25, -50, 45, 50],
  [25, 70, -20, 35, 50],
  [120, 45, 0, 100, 10],
  [12, -38, -10, 25, -50],
];

const anglesOf = (actor, names) => names.map((name) => ({ actor, angle: ANGLE[name] }));
const armNames = (side) => ARM_ANGLES.map((name) => name + side);
const BODY_ANGLES = Object.keys(ANGLE).filter((name) => !SIDES.flatMap(armNames).includes(name));

function placeArm(actor, side, goals, pairs, isPlaced) {
  const arm = actor.arms[side];
  const isMine = (capsule) => capsule.isArm && capsule === actor.hull[capsule.kind + side];
  const own = goals.filter(({ actors, arm: tagged, isShared }) =>
    actors[0] === actor
      ? isShared || tagged === side
      : arm.partner?.actor === actors[0] && tagged === arm.partner.side,
  );
  const blockers = pairs.filter(
    ({ capsules }) => capsules.some(isMine) && capsules.every((one) => isMine(one) || isPlaced(one)),
  );
  const free = anglesOf(actor, armNames(side));
  const { angles } = actor.skeleton;
  const values = () => free.map(({ angle }) => angles[angle]);
  const set = (list) => free.forEach(({ angle }, i) => (angles[angle] = list[i] ?? 0));
  const isSimple = arm.isSeeded || (arm.angles && own.length === 1);
  let best = { cost: Infinity };
  for (const start of [values(), ...(isSimple ? [] : ARM_STARTS)]) {
    set(start);
    if (!arm.isSeeded) minimize(() => own, free, 4);
    const reached = minimize(() => [...own, ...nearby(blockers)], free, 12);
    if (reached < best.cost) best = { cost: reached, values: values() };
  }
  set(best.values);
  actor.update();
}

/** Arms that go to another arm or a held prop wait until that has found its place. */
function armOrder(stage) {
  const waits = ({ on = "", near = "", rest = "" }) =>
    /hand|wrist|forearm|elbow|biceps|upperArm/.test(on + near + rest) || Boolean(stage.props[on]);
  const arms = stage.actors.flatMap((actor) =>
    SIDES.map((side) => ({ actor, side, waits: waits(actor.arms[side]) })),
  );
  return arms.sort((one, other) => one.waits - other.waits);
}

/** Poses the stage's actors, calling `aim` to move the lens whenever they have moved. Returns `misses`. */
export function settle(stage, aim, extraGoals) {
  const { actors } = stage;
  const everyone = (names) => actors.flatMap((actor) => anglesOf(actor, names));
  const ofBodies = actors.flatMap((actor) => bodyGoals(stage, actor));
  const withoutArms = ofBodies.filter((goal) => !goal.arm);
  // Dropping straight onto the supports first keeps a body from being caught under its own chair.
  for (const actor of actors) actor.skeleton.angles[ANGLE.y] = 100;
  for (let drop = 0; drop < 2; drop++) minimize(() => withoutArms, everyone(["y"]), 8);
  aim();

  const ofHeads = [...actors.flatMap((actor) => headGoals(stage, actor)), ...clearViewGoals(stage)];
  const ofArms = actors.flatMap((actor) => SIDES.flatMap((side) => armGoals(stage, actor, side)));
  const goals = [...ofBodies, ...ofHeads, ...ofArms, ...extraGoals];
  const pairs = obstacles(stage);
  const bodyPairs = pairs.filter(({ capsules }) =>
    capsules.every(({ isArm, kind }) => !isArm || kind === "shoulder"),
  );
  minimize(() => [...withoutArms, ...ofHeads, ...nearby(bodyPairs)], everyone(BODY_ANGLES), 25);

  const refine = (rounds) =>
    minimize(() => [...goals, ...nearby(pairs)], everyone(Object.keys(ANGLE)), rounds);
  const order = armOrder(stage);
  const waiting = new Set(
    actors.flatMap(({ capsules }) => capsules.filter(({ isArm, kind }) => isArm && kind !== "shoulder")),
  );
  for (const rounds of [14, 30]) {
    aim();
    for (const { actor, side } of order) {
      actor.capsules.forEach((capsule) => capsule.side === side && waiting.delete(capsule));
      placeArm(actor, side, goals, pairs, (capsule) => !waiting.has(capsule));
    }
    refine(rounds);
  }
  aim();
  refine(12);
  aim();

  return { misses: () => unmet([...goals, ...nearby(pairs)]) };
}

/** Says which promises among the goals are broken, and by how much. */
export const unmet = (goals) =>
  goals
    .filter(({ miss }) => miss)
    .map((goal) => ({ ...goal, centimetres: Math.sqrt(cost([goal])) / goal.weight }))
    .filter(({ centimetres, tolerance }) => centimetres > tolerance)
    .map(({ miss, centimetres }) => `${miss} (${Math.round(centimetres)} cm)`);
