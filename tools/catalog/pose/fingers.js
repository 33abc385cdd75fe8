// Shapes the fingers once the body has settled, closing them onto whatever they hold or rest on.
import { MathUtils, Quaternion, Vector3 } from "three";
import { BONE, FINGERS, SIGN } from "../figure/bones.js";
import { HAND_SHAPES } from "./handShapes.js";
import { align } from "./skeleton.js";

const { degToRad } = MathUtils;
const FINGER_RADIUS = 0.0075;
const OPEN = [-24, 6, 4];
const STEP = 4;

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
    clearance: (from) =>
      Math.min(...[0, 1, 2].slice(from).map((n) => distance(skeleton.carry(bones[n], rest[n + 1], point)))) -
      FINGER_RADIUS,
  };
}

function curlFinger(finger, { fingers, palm, thumbSide }, fan, wanted, closes) {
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
  };
  const curls = closes ? [...OPEN] : [...wanted];
  bend(curls);
  if (!closes) {
    // A free hand still gives way: its fingers straighten rather than sink into a thigh or a table.
    for (let share = 0.85; share > -0.4 && finger.clearance(0) < -0.002; share -= 0.15)
      bend(wanted.map((curl) => curl * share));
    if (finger.clearance(0) < -0.004) bend(wanted);
    return;
  }
  for (let joint = 0; joint < 3; joint++) {
    let before = finger.clearance(joint);
    while (curls[joint] < wanted[joint]) {
      curls[joint] += STEP;
      bend(curls);
      const after = finger.clearance(joint);
      if (after < 0 && after < before) {
        curls[joint] -= STEP;
        break;
      }
      before = after;
    }
    bend(curls);
  }
}

function aimThumb(thumb, { fingers, palm, thumbSide }, { thumb: wanted, openThumb = wanted }) {
  const direction = ([along, out, aside]) =>
    fingers
      .clone()
      .multiplyScalar(along)
      .addScaledVector(palm, out)
      .addScaledVector(thumbSide, aside)
      .normalize();
  const aim = (share) => {
    const turn = new Quaternion();
    const turns = thumb.restDirections.map((rest, n) => {
      const to = direction(openThumb[n]).lerp(direction(wanted[n]), share).normalize();
      return turn
        .premultiply(new Quaternion().setFromUnitVectors(rest.clone().applyQuaternion(turn), to))
        .clone();
    });
    thumb.aim(turns);
    return thumb.clearance(1);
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

/** `distance(point)` is the signed distance to all that this hand could touch. */
export function shapeHand(actor, side, distance) {
  const shape = handShapeOf(actor.arms[side]);
  const { fingers, palm } = actor.skeleton.limbs[side];
  const axes = { fingers, palm, thumbSide: palm.clone().cross(fingers).multiplyScalar(SIGN[side]) };
  const felt = shape.isTucked ? () => 1 : distance;
  aimThumb(digit(actor, side, 0, felt), axes, shape);
  shape.fingers.forEach((curls, n) => {
    const fan = (1.2 - n) * shape.spread + (shape.fan?.[n] ?? 0);
    curlFinger(digit(actor, side, n + 1, felt), axes, fan, curls, shape.closes);
  });
}
