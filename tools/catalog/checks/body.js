// Does the solved body match its tags, and could it stay like that?
import { Vector3 } from "three";
import { BONE, SIDES } from "../figure/bones.js";
import { EXPRESSIONS } from "../figure/head/expressions.js";
import { eyeDirection } from "../pose/gaze.js";
import { ANGLE } from "../pose/skeleton.js";
import { WORD_FIELDS } from "../build/plans.js";

const PEOPLE = { solo: [1, 1], couple: [2, 2], group: [3, 6], selfie: [1, 6] };
const KEYS = {
  plan: [
    ...WORD_FIELDS,
    ..."id file subject situation position title mood set light sun variant seed camera things people".split(
      " ",
    ),
  ],
  camera: "crop height lens around place room keep focus selfie above eyeLine mirror".split(" "),
  person:
    "who wear extras isBarefoot hasLongSleeves stance flip at turn roll on feetOn rests air near lean tip chest head look face isFaceless left right arms leftLeg rightLeg touch".split(
      " ",
    ),
  arm: "do on with shift join hold color open grip top front at near upper fore palm fingers elbow toward rest elbowOn wristOn shape isStraight isExact isSeeded angles".split(
    " ",
  ),
};

/** Mistakes that can be seen before anything is posed. */
export function planFaults(plan) {
  const unknown = (kind, object) =>
    Object.keys(typeof object === "object" ? object : {})
      .filter((key) => !KEYS[kind].includes(key))
      .map((key) => `"${key}" is not something that a ${kind} has`);
  const [fewest, most] = PEOPLE[plan.subject];
  const { people, camera = {} } = plan;
  return [
    ...unknown("plan", plan),
    ...unknown("camera", camera),
    ...people.flatMap((person) =>
      [
        unknown("person", person),
        ...["left", "right", "arms"].map((arm) => unknown("arm", person[arm])),
      ].flat(),
    ),
    ...people.map(({ face }) => face && !EXPRESSIONS[face] && `there is no face "${face}"`),
    (people.length < fewest || people.length > most) &&
      `a ${plan.subject} plan can't have ${people.length} people`,
    new Set(people.map(({ who }) => who)).size < people.length && "one person is cast twice",
    (plan.subject === "selfie") !== Boolean(camera.selfie || camera.mirror) &&
      "only selfies, and all selfies, are seen from the phone or in a mirror",
  ].filter(Boolean);
}

/** The position tags that fit a solved body. */
function positionsOf({ skeleton, stance, person, arms, hull }) {
  const upright = new Vector3(0, 1, 0).applyQuaternion(skeleton.spin[BONE.pelvis]).y;
  const hipHeight = hull.hips.middle.y - Math.min(hull.footL.to.y, hull.footR.to.y);
  const knee = Math.max(...SIDES.map((side) => skeleton.angles[ANGLE[`knee${side}`]]));
  const targets = [
    ...(person.touch ?? []),
    ...SIDES.flatMap((side) => ["rest", "elbowOn", "on"].map((key) => arms[side][key] ?? "")),
  ];
  const isPropped = targets.some((target) => target.includes("."));
  const isOnFeet =
    ["standing", "leaning", "walking"].includes(stance.kind) && (hipHeight > 0.5 || stance.air);
  return Object.entries({
    standing: isOnFeet && stance.kind === "standing",
    walking: isOnFeet && stance.kind === "walking",
    leaning: isOnFeet && stance.kind !== "walking" && isPropped,
    sitting: stance.kind === "sitting" && upright > 0.5,
    kneeling: stance.kind === "kneeling" && knee > 75,
    lying: stance.kind === "lying" && upright < 0.75,
  }).flatMap(([position, fits]) => (fits ? position : []));
}

const DRIFT = { pitch: 24, bank: 20, yaw: 28 };

export function bodyFaults({ stage, misses }) {
  const { plan, actors } = stage;
  const fitting = positionsOf(actors[0]);
  const faults = [...misses];
  if (!fitting.includes(plan.position))
    faults.push(`the lead figure is ${fitting.join(" or ") || "in no clear position"}, not ${plan.position}`);
  for (const actor of actors) {
    const { name, person, skeleton, wished, stance, legs } = actor;
    for (const [angle, most] of Object.entries(DRIFT))
      if (Math.abs(skeleton.angles[ANGLE[angle]] - wished[ANGLE[angle]]) > most)
        faults.push(`${name} is dragged out of the stance (${angle}) by a contact`);
    const isHeldUp =
      (person.rests ?? stance.rests)?.length || SIDES.some((side) => legs[side].foot !== "air");
    if (!isHeldUp && (person.air ?? stance.air) === undefined)
      faults.push(`${name} floats: nothing rests on anything`);
    const { shortBy } = eyeDirection(stage, actor);
    if (!person.look && !person.isFaceless && shortBy > 14)
      faults.push(`${name} can't turn far enough to see the lens (${Math.round(shortBy)}° short)`);
  }
  return faults;
}
