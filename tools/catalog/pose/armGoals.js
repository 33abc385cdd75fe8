// Turns an arm's instruction into goals. Goals tagged `arm` are first solved with the rest of the body still.
import { Vector3 } from "three";
import { BONE, SIGN } from "../figure/bones.js";
import { distanceTo } from "../scenery/solids.js";
import { SIDE_WORD } from "./actor.js";
import { partOnSurface } from "./bodyGoals.js";
import { facingGoal, meetingGoal, opposite, restingGoal, scalarGoal, vectorGoal } from "./goals.js";
import { gripOf, handOf } from "./hands.js";
import { LANDMARKS } from "./landmarks.js";
import { landingFor, roundTheBack } from "./roundTheBack.js";
import { ANGLE } from "./skeleton.js";
import { bodyName, directionOf, pointOf, surfaceOf } from "./targets.js";

/** The half-width below which a surface is gripped rather than rested on. */
const SLIM = 0.04;
/** How far hair flattens under its owner's hand. */
const HAIR_GIVE = 0.018;

/** Returns a function for the unit vector from one joint to another. */
function along({ skeleton }, from, to) {
  const result = new Vector3();
  return () => result.subVectors(skeleton.at[BONE[to]], skeleton.at[BONE[from]]).normalize();
}

function propDirection(prop, direction) {
  const result = new Vector3();
  return () => result.copy(direction).applyQuaternion(prop.rotation);
}

/** The radius of the bar that a spot runs along, if it is slim enough for a hand to close round. */
function barRadius({ thing, name, half }) {
  if (!thing || Math.min(...half) >= SLIM) return undefined;
  const spot = new Vector3(...thing.model.spots[name.split(".")[1]].at);
  return thing.model.solids.find((solid) => solid.radius < SLIM && distanceTo(solid)(spot) < 0.006)?.radius;
}

/** The bar lies across the roots of the fingers, and the hand may roll round it: over a rail, under a pull-up bar. */
function roundBar({ actor, side, arm, name }, surface, radius) {
  const hand = handOf(actor, side);
  const [centre, roll] = [new Vector3(), new Vector3()];
  const runs = surface.half[0] > surface.half[1] ? surface.across : surface.along;
  const line = { ...surface, half: surface.half.map((half) => (half < SLIM ? 0 : half)) };
  const held = () =>
    centre.copy(hand.point()).addScaledVector(hand.fingers(), 0.024).addScaledVector(hand.palm(), radius);
  return [
    restingGoal(actor, held, -radius, line, `${name} does not reach ${arm.on}`),
    scalarGoal([actor], 0.14, () => hand.palm().dot(runs)),
    scalarGoal([actor], 0.06, () => hand.fingers().dot(runs)),
    // An overhand grip, unless the plan turns the palm.
    facingGoal([actor], arm.palm ? 0 : 2, hand.palm, () => roll.copy(surface.normal).negate()),
  ];
}

function restingShape({ half, base }) {
  if (half) return Math.min(...half) < SLIM ? "grip" : "draped";
  return ["thigh", "knee", "kneecap"].includes(base) ? "draped" : "rest";
}

function onSurface({ stage, actor, side, arm, name }) {
  const surface = landingFor(stage, actor, side);
  // A hand has a natural way to lie on each landmark; the plan's words come first.
  const landmark = LANDMARKS[surface.base] ?? {};
  const isGuest = surface.owner && surface.owner !== actor;
  const natural = isGuest ? landmark.guestHand : landmark[surface.side === side ? "hand" : "farHand"];
  for (const [key, value] of Object.entries(natural ?? {})) arm[key] ??= value;
  arm.shape ??= restingShape(surface);
  arm.surface = surface;
  arm.isInHair = landmark.isInHair && !isGuest && !actor.figure.hair.some(({ isHat }) => isHat);
  const radius = arm.shape === "grip" && !arm.with && barRadius(surface);
  if (radius) return roundBar({ actor, side, arm, name }, surface, radius);
  const hand = handOf(actor, side, arm.with);
  const [across, up, forward] = arm.shift ?? [0, 0, 0];
  const shift = new Vector3(across * SIGN[side], up, forward)
    .multiplyScalar(0.01)
    .applyQuaternion(actor.skeleton.base);
  const shifted = new Vector3();
  const point = () => shifted.subVectors(hand.point(), shift);
  return [
    restingGoal(
      actor,
      point,
      arm.isInHair ? -HAIR_GIVE : 0,
      surface,
      `${name} does not reach ${arm.on}`,
      0.7,
    ),
    facingGoal(
      [actor, ...surface.actors],
      arm.with === "knuckles" ? 5 : isGuest ? 9 : 13,
      hand.normal,
      opposite(surface),
    ),
    ...(isGuest ? roundTheBack(actor, side, surface) : []),
  ];
}

function onProp({ actor, side, arm, name }, prop) {
  const grip = gripOf(prop, side, arm.grip ?? (prop.model.grips?.around && "around"));
  // A round thing can be taken from any side, so its grip turns to face whoever reaches for it.
  if (prop.model.grips.around && !prop.holder) {
    const turn = prop.rotation.clone().invert().multiply(actor.heading);
    for (const vector of [grip.at, grip.palm, grip.fingers]) vector.applyQuaternion(turn);
  }
  const hand = handOf(actor, side);
  const actors = prop.holder ? [actor, prop.holder] : [actor];
  const point = new Vector3();
  arm.shape ??= grip.shape;
  return [
    meetingGoal(
      actors,
      2,
      hand.point,
      () => prop.toWorld(grip.at, point),
      `${name} does not reach the ${prop.name}`,
      2.5,
    ),
    facingGoal(actors, 14, hand.palm, propDirection(prop, grip.palm)),
    facingGoal(actors, 5, hand.fingers, propDirection(prop, grip.fingers)),
  ];
}

/** Two palms meet, with the fingers crossed so that each hand can close round the other. */
function joined({ stage, actor, side, arm, name }) {
  const { owner, side: theirSide } = bodyName(
    stage,
    actor,
    arm.join.includes(".") ? arm.join : `${arm.join}.hand`,
    side,
  );
  const [mine, theirs] = [handOf(actor, side), handOf(owner, theirSide)];
  const theirArm = owner.arms[theirSide];
  if (theirArm.angles) delete theirArm.angles;
  theirArm.shape = arm.shape ??= "clasp";
  [arm.partner, theirArm.partner] = [
    { actor: owner, side: theirSide },
    { actor, side },
  ];
  const actors = [actor, owner];
  const crossing = arm.shape === "clasp" ? 0.35 : 0.9;
  return [
    meetingGoal(actors, 2, mine.point, theirs.point, `${name} does not reach ${owner.name}'s hand`, 2.5),
    vectorGoal(actors, 11, (result) => result.addVectors(mine.palm(), theirs.palm())),
    scalarGoal(actors, 0.035, () => mine.fingers().dot(theirs.fingers()) - crossing),
  ];
}

function placed({ stage, actor, side, arm, name }, prop) {
  const [across, up, forward] = arm.at;
  // Lying down, "up" runs along the body, but a hand on the floor is still placed across the floor.
  const frame = arm.on === "floor" ? actor.heading : actor.skeleton.base;
  const offset = new Vector3(across * SIGN[side], up, forward).multiplyScalar(0.01).applyQuaternion(frame);
  const anchor = pointOf(stage, actor, arm.near ?? "chest", side);
  const heldPoint = new Vector3();
  const rim = new Vector3(0, arm.isSipping ? (prop?.model.rim ?? 0.12) : 0, 0);
  const own = prop ? () => prop.toWorld(rim, heldPoint) : handOf(actor, side).point;
  const wanted = new Vector3();
  const target = () => {
    wanted.addVectors(anchor.at(), offset);
    return arm.surface
      ? wanted.addScaledVector(arm.surface.normal, own().clone().sub(wanted).dot(arm.surface.normal))
      : wanted;
  };
  const miss = arm.surface ? undefined : `${name} does not get to its place`;
  return meetingGoal(
    [actor, ...anchor.actors],
    arm.isExact ? 2 : arm.surface ? 0.2 : 0.6,
    own,
    target,
    miss,
    9,
  );
}

function directions({ stage, actor, side, arm }, prop) {
  const hand = handOf(actor, side);
  const { at } = actor.skeleton;
  const [shoulder, elbow, wrist] = ["arm", "forearm", "hand"].map((bone) => at[BONE[bone + side]]);
  const bend = new Vector3();
  const elbowPoints = () =>
    bend
      .lerpVectors(shoulder, wrist, 0.5)
      .sub(elbow)
      .negate()
      .divideScalar(bend.length() + 0.04);
  const isFree = !arm.on && !arm.at && !arm.join;
  const wishes = [
    [arm.upper, isFree ? 12 : 6, along(actor, `arm${side}`, `forearm${side}`)],
    [arm.fore, isFree ? 12 : 6, along(actor, `forearm${side}`, `hand${side}`)],
    [arm.palm, arm.isExact ? 14 : 5, hand.palm],
    [arm.fingers, arm.isExact ? 10 : 4.5, hand.fingers],
    [arm.elbow, 3, elbowPoints],
    [prop && (arm.top ?? prop.grip.top), 13, prop && propDirection(prop, new Vector3(0, 1, 0))],
    [prop && (arm.front ?? prop.grip.front), 8, prop && propDirection(prop, new Vector3(0, 0, 1))],
  ];
  const goals = wishes
    .filter(([words]) => words)
    .map(([words, weight, own]) => facingGoal([actor], weight, own, directionOf(stage, actor, words, side)));
  // Left to itself, an elbow hangs, close to the ribs.
  if (!arm.angles && !arm.upper && (arm.elbow ?? "down") === "down") {
    const outward = directionOf(stage, actor, "out", side)();
    goals.push(
      scalarGoal([actor], 0.09, () => elbow.y - shoulder.y + 0.36),
      scalarGoal([actor], 0.16, () => elbow.dot(outward) - shoulder.dot(outward) - 0.035),
    );
  }
  return goals;
}

export function armGoals(stage, actor, side) {
  const arm = actor.arms[side];
  const context = { stage, actor, side, arm, name: `${actor.name}'s ${SIDE_WORD[side]} hand` };
  const held = actor.held.find((prop) => prop.side === side);
  const touched = arm.on && (stage.props[arm.on] ?? stage.things[arm.on]);
  const goals = [];
  if (arm.on) goals.push(...(touched ? onProp(context, touched) : onSurface(context)));
  if (arm.join) goals.push(...joined(context));
  if (arm.at) goals.push(placed(context, held));
  if (held) arm.shape ??= held.grip.shape;
  if (arm.isStraight)
    goals.push(scalarGoal([actor], 0.0008, () => actor.skeleton.angles[ANGLE[`elbow${side}`]] - 8));
  if (arm.toward) {
    const target = pointOf(stage, actor, arm.toward, side);
    const wanted = new Vector3();
    const toward = () => wanted.subVectors(target.at(), actor.skeleton.at[BONE[`arm${side}`]]).normalize();
    goals.push(facingGoal([actor], 10, along(actor, `forearm${side}`, `hand${side}`), toward));
  }
  for (const [key, part] of Object.entries({ rest: "forearm", elbowOn: "elbow", wristOn: "wrist" }))
    if (arm[key]) goals.push(partOnSurface(actor, part + side, surfaceOf(stage, actor, arm[key], side)));
  return [...goals, ...directions(context, held)].map((goal) => ({ ...goal, arm: side }));
}
