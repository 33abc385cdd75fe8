// What the trunk and legs must do: keep the stance, rest on their supports, balance, and touch what the plan names.
import { Vector3 } from "three";
import { BONE, SIDES, SIGN } from "../figure/bones.js";
import { SIDE_WORD } from "./actor.js";
import { facingGoal, meetingGoal, opposite, restingGoal, scalarGoal, turning, vectorGoal } from "./goals.js";
import { gap, PARTS } from "./hull.js";
import { LANDMARKS } from "./landmarks.js";
import { ANGLE } from "./skeleton.js";
import { bodyName, GROUND, partOf, surfaceOf } from "./targets.js";

// How firmly each angle keeps to the stance, per degree or centimetre.
const STIFFNESS = {
  ...{ x: 0.16, y: 0, z: 0.16, pitch: 0.22, yaw: 0.3, bank: 0.26, bend: 0.14, twist: 0.12, side: 0.18 },
  ...{
    nod: 0.05,
    turn: 0.035,
    tilt: 0.07,
    lift: 0.11,
    out: 0.18,
    toeOut: 0.1,
    knee: 0.09,
    point: 0.05,
    roll: 0.07,
  },
  ...{ shrug: 0.22, hunch: 0.14, armOut: 0.018, armForward: 0.018, armTwist: 0.018, elbow: 0.012 },
  ...{ palmDown: 0.018, wristFlex: 0.05, wristSide: 0.09 },
};

// An arm can go further back, or further in on its own axis, than this, but it looks strained there.
const EASY_LIMITS = SIDES.flatMap((side) => [
  [ANGLE[`armForward${side}`], -24, 0.16],
  [ANGLE[`armTwist${side}`], -82, 0.08],
]);

function stanceGoal(actor) {
  const stiffness = Object.keys(ANGLE).map((name) => {
    const [, base, side] = /^(.*?)([LR])?$/.exec(name);
    return STIFFNESS[base] * (actor.arms[side]?.angles?.[base] === undefined ? 1 : 4);
  });
  return {
    actors: [actor],
    size: stiffness.length + EASY_LIMITS.length,
    isShared: true,
    measure(out) {
      for (let i = 0; i < stiffness.length; i++)
        out[i] = (actor.skeleton.angles[i] - actor.wished[i]) * stiffness[i];
      EASY_LIMITS.forEach(([angle, least, firmness], i) => {
        const strain = actor.skeleton.angles[angle] - Math.min(least, actor.wished[angle]);
        out[stiffness.length + i] = Math.min(0, strain) * firmness;
      });
    },
  };
}

export function partOnSurface(actor, name, surface) {
  const { centre, radius, capsule } = partOf(actor, name);
  const goal = restingGoal(
    actor,
    centre,
    radius,
    surface,
    `${actor.name}'s ${name} does not rest on ${surface.name}`,
    0.45,
  );
  return { ...goal, arm: capsule.isArm && capsule.kind !== "shoulder" ? capsule.side : undefined };
}

export function footSurface(stage, actor, side) {
  const { on = actor.person.feetOn, isOnSeat } = actor.legs[side];
  if (on) return surfaceOf(stage, actor, on);
  return isOnSeat || actor.stance.kind !== "sitting" ? actor.support : GROUND;
}

function footGoals(stage, actor, side) {
  const { foot } = actor.legs[side];
  const surface = footSurface(stage, actor, side);
  const rests = (part) => partOnSurface(actor, part + side, surface);
  const level = () => {
    const across = turning(actor, BONE[`foot${side}`], new Vector3(1, 0, 0));
    return scalarGoal([actor], 0.08, () => across().dot(surface.normal));
  };
  const lowest = () => {
    const [heel, toes] = ["heel", "toes"].map((part) => partOf(actor, part + side).centre);
    const lower = () => (heel().y < toes().y ? heel() : toes());
    return restingGoal(
      actor,
      lower,
      0.042,
      surface,
      `${actor.name}'s ${SIDE_WORD[side]} foot does not rest on ${surface.name}`,
    );
  };
  const ways = {
    flat: () => [rests("heel"), rests("toes"), level()],
    toes: () => [rests("toes"), level()],
    tip: () => [rests("toes")],
    heel: () => [rests("heel")],
    side: () => [rests("ankle")],
    rests: () => [lowest()],
    air: () => [],
  };
  if (!ways[foot]) throw new Error(`a foot is ${Object.keys(ways).join(", ")}, not "${foot}"`);
  return ways[foot]();
}

const MASSES = {
  hips: 0.22,
  belly: 0.14,
  chest: 0.26,
  head: 0.08,
  thighL: 0.1,
  thighR: 0.1,
  shinL: 0.05,
  shinR: 0.05,
};

function balanceGoal(actor) {
  const masses = Object.entries(MASSES).map(([name, mass]) => [actor.hull[name].middle, mass]);
  return vectorGoal([actor], 35, (result) => {
    result.lerpVectors(actor.hull.footR.middle, actor.hull.footL.middle, actor.stance.weight).negate();
    for (const [point, mass] of masses) result.addScaledVector(point, mass);
    return result.setY(0);
  });
}

/** A plain touch is met by thighs side by side, so the free leg's knee is sent above the other and a little past it. */
function stackedKneesGoals(actor) {
  const [top, under] = actor.stance.L.foot === "air" ? ["L", "R"] : ["R", "L"];
  const across = turning(actor, BONE.pelvis, new Vector3(SIGN[under], 0, 0));
  const above = turning(actor, BONE[`thigh${under}`], new Vector3(0, 0, 1));
  const offset = new Vector3();
  const apart = () => offset.subVectors(actor.hull[`shin${top}`].from, actor.hull[`shin${under}`].from);
  return [
    scalarGoal([actor], 0.8, () => apart().dot(across()) - 0.06),
    scalarGoal([actor], 1.5, () => apart().dot(above()) - 0.115),
  ];
}

/** "shoulderL wall.face", "head theo.shoulder" or "lips mei.forehead". */
function touchGoals(stage, actor, text) {
  const [own, target] = text.split(" ");
  if (!target) throw new Error(`touch "${text}" needs a body part and a target`);
  const side = /[LR]$/.exec(own)?.[0] ?? "L";
  const miss = `${actor.name}'s ${own} does not touch ${target}`;
  if (LANDMARKS[own.replace(/[LR]$/, "")]?.head) {
    const [mine, theirs] = [own, target].map((name) => surfaceOf(stage, actor, name, side));
    const point = () => (mine.refresh(), mine.point);
    const normal = () => (mine.refresh(), mine.normal);
    const actors = [actor, ...theirs.actors];
    return [restingGoal(actor, point, 0, theirs, miss), facingGoal(actors, 3, normal, opposite(theirs))];
  }
  if (["ground", "floor"].includes(target) || stage.things[target.split(".")[0]])
    return [partOnSurface(actor, own, surfaceOf(stage, actor, target))];
  const { owner, base, side: theirSide } = bodyName(stage, actor, target, side);
  const [mine, theirs] = [partOf(actor, own), partOf(owner, PARTS[base] ? base : base + theirSide)];
  const apart = () => mine.centre().distanceTo(theirs.centre()) - mine.radius - theirs.radius;
  return [
    scalarGoal([actor, owner], 2, () => gap(mine.capsule, theirs.capsule) + 0.004, miss),
    scalarGoal([actor, owner], 0.25, apart),
  ];
}

export function bodyGoals(stage, actor) {
  const { stance, person } = actor;
  const air = person.air ?? stance.air;
  const isPropped =
    person.touch || person.lean || SIDES.some((side) => actor.arms[side].rest || actor.legs[side].on);
  const goals = [
    stanceGoal(actor),
    ...(person.rests ?? stance.rests ?? []).map((part) => partOnSurface(actor, part, actor.support)),
    ...SIDES.flatMap((side) => footGoals(stage, actor, side)),
    ...[...(stance.touch ?? []), ...(person.touch ?? [])].flatMap((text) => touchGoals(stage, actor, text)),
  ];
  if (stance.weight !== undefined && !isPropped) goals.push(balanceGoal(actor));
  if (stance.stacksKnees) goals.push(...stackedKneesGoals(actor));
  if (air !== undefined) {
    const lowest = () => Math.min(...SIDES.map((side) => actor.hull[`foot${side}`].to.y));
    goals.push(scalarGoal([actor], 0.2, () => lowest() - actor.support.point.y - air / 100));
  }
  if (person.near) {
    const other = stage.actors.find(({ name }) => name === person.near);
    if (!other) throw new Error(`near: "${person.near}" is not in this plan`);
    goals.push(
      meetingGoal(
        [actor, other],
        0.12,
        () => actor.eyes,
        () => other.eyes,
      ),
    );
  }
  return goals;
}
