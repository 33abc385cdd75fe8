// Shapes the fingers once the body has settled, closing them onto whatever they hold or rest on.
import { Line3, MathUtils, Quaternion, Vector3 } from "three";
import { BONE, FINGERS, SIGN } from "../figure/bones.js";
import { HAND_SHAPES } from "./handShapes.js";
import { align } from "./skeleton.js";

const { degToRad } = MathUtils;
const FINGER_RADIUS = 0.0075;
const OPEN = [-26, 8, 5];
const CLOSING_STEPS = 24;

/** One digit's bones, with functions to aim them and to ask how near they are to something. */
function digit({ skeleton, figure }, side, index, distance) {
  const bones = [1, 2, 3].map((n) => BONE[`${FINGERS[index]}${n}${side}`]);
  const rest = [
    ...bones.map((bone) => skeleton.rest[bone]),
    figure.body.jointAt(`finger${index + 1}-3.${side}____tail`),
  ];
  const point = new Vector3();
  return {
    restDirections: bones.map((_, n) => rest[n + 1].clone().sub(rest[n]).normalize()),
    aim(turns) {
      bones.forEach((bone, n) => {
        skeleton.spin[bone].multiplyQuaternions(skeleton.spin[BONE[`hand${side}`]], turns[n]);
        skeleton.follow(bone);
      });
    },
    clearances: () =>
      bones.map((bone, n) => distance(skeleton.carry(bone, rest[n + 1], point)) - FINGER_RADIUS),
    lines: () => bones.map((bone, n) => new Line3(skeleton.at[bone], skeleton.carry(bone, rest[n + 1]))),
  };
}

/** Curls every joint together. A bone that touches stops the joints behind it. Returns the curls if any touched. */
function closeFinger(bend, wanted) {
  let curls = OPEN;
  let firstFree = 0;
  let before = bend(curls);
  for (let step = 0; step < CLOSING_STEPS && firstFree < 3;) {
    const next = curls.map((curl, n) =>
      n < firstFree ? curl : curl + (wanted[n] - OPEN[n]) / CLOSING_STEPS,
    );
    const after = bend(next);
    const touching = after.findLastIndex((gap, n) => n >= firstFree && gap < 0 && gap < before[n]);
    if (touching >= 0) firstFree = touching + 1;
    else [curls, before, step] = [next, after, step + 1];
  }
  bend(curls);
  return firstFree > 0 ? curls : undefined;
}

/** Returns the curls of a finger that closed, which are the next one's `neighbour`. */
function curlFinger(finger, { fingers, palm, thumbSide }, shape, index, neighbour) {
  const wanted = shape.fingers[index];
  const fan = (1.2 - index) * shape.spread + (shape.fan?.[index] ?? 0);
  const ahead = fingers
    .clone()
    .multiplyScalar(Math.cos(degToRad(fan)))
    .addScaledVector(thumbSide, Math.sin(degToRad(fan)));
  const hinge = ahead.clone().cross(palm);
  const restHinge = finger.restDirections[0].clone().cross(palm);
  const bend = (curls) => {
    let total = 0;
    const turns = curls.map((curl, n) =>
      align(
        finger.restDirections[n],
        restHinge,
        ahead.clone().applyAxisAngle(hinge, degToRad((total += curl))),
        hinge,
      ),
    );
    finger.aim(turns);
    return finger.clearances();
  };
  if (shape.closes) {
    // A finger that misses what the others hold stays beside them, rather than rolling up into the palm.
    const curls =
      closeFinger(bend, wanted) ??
      shape.idle?.[index] ??
      (neighbour && (closeFinger(bend, neighbour) ?? neighbour));
    if (curls) bend(curls);
    return curls;
  }
  const isClear = (share) => Math.min(...bend(wanted.map((curl) => curl * share))) > -0.003;
  if (!(shape.yields && [1, 0.8, 0.6, 0.4, 0.2, 0, -0.3].some(isClear))) bend(wanted);
}

const direction = ({ fingers, palm, thumbSide }, [along, out, aside]) =>
  fingers
    .clone()
    .multiplyScalar(along)
    .addScaledVector(palm, out)
    .addScaledVector(thumbSide, aside)
    .normalize();

function aimThumb(thumb, axes, { thumb: wanted, openThumb = wanted }) {
  const aim = (share) => {
    const turn = new Quaternion();
    const turns = thumb.restDirections.map((rest, n) => {
      const to = direction(axes, openThumb[n]).lerp(direction(axes, wanted[n]), share).normalize();
      return turn
        .premultiply(new Quaternion().setFromUnitVectors(rest.clone().applyQuaternion(turn), to))
        .clone();
    });
    thumb.aim(turns);
    return Math.min(...thumb.clearances().slice(1));
  };
  let share = 0;
  for (let before = aim(0); share < 1; share += 0.125) {
    const after = aim(share + 0.125);
    if (after < 0 && after < before) break;
    before = after;
  }
  aim(share);
}

export function handShapeOf({ shape = "relaxed" }) {
  if (!HAND_SHAPES[shape])
    throw new Error(`there is no hand shape "${shape}"; use ${Object.keys(HAND_SHAPES).join(", ")}`);
  return HAND_SHAPES[shape];
}

/** Takes the first of the aims that sinks the hand least, since the solver's capsules are too coarse to find a gap. */
function bendWrist(skeleton, side, axes, aims, distance) {
  const hand = BONE[`hand${side}`];
  const solved = skeleton.spin[hand].clone();
  const knuckles = ["index1", "middle1", "little1", "index2", "little2"].map((name) => BONE[name + side]);
  const sink = (aim) => {
    const bend = new Quaternion().setFromUnitVectors(axes.fingers, direction(axes, aim));
    skeleton.spin[hand].multiplyQuaternions(solved, bend);
    return knuckles
      .map((bone) => FINGER_RADIUS - distance(skeleton.carry(hand, skeleton.rest[bone])))
      .reduce((sum, depth) => sum + Math.max(0, depth), 0);
  };
  const depths = aims.map(sink);
  sink(aims[depths.indexOf(Math.min(...depths))]);
}

/** `distance(point)` is the signed distance to all that this hand could touch. Returns the same for its own fingers. */
export function shapeHand(actor, side, distance) {
  const shape = handShapeOf(actor.arms[side]);
  const { fingers, palm } = actor.skeleton.limbs[side];
  const axes = { fingers, palm, thumbSide: palm.clone().cross(fingers).multiplyScalar(SIGN[side]) };
  if (shape.aims) bendWrist(actor.skeleton, side, axes, shape.aims, distance);
  const [thumb, ...others] = FINGERS.map((_, index) => digit(actor, side, index, distance));
  aimThumb(thumb, axes, shape);
  others.reduce((neighbour, finger, index) => curlFinger(finger, axes, shape, index, neighbour), undefined);
  const lines = [thumb, ...(shape.hiddenFrom ? [] : others)].flatMap((one) => one.lines());
  const nearest = new Vector3();
  return (point) =>
    Math.min(...lines.map((line) => line.closestPointToPoint(point, true, nearest).distanceTo(point))) -
    FINGER_RADIUS;
}
