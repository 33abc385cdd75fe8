// Turns the head toward what a person looks at; the eyes make up the rest.
import { Euler, MathUtils, Quaternion, Vector3 } from "three";
import { BONE } from "../figure/bones.js";
import { facingGoal, turning } from "./goals.js";
import { directionOf, pointOf } from "./targets.js";

const AHEAD = new Vector3(0, 0, 1);
const UP = new Vector3(0, 1, 0);
const EYE_RANGE = MathUtils.degToRad(26);
const IS_DIRECTION = /^(up|down|forward|back|left|right|sky|floor|heading)\b|^lens /;

/** Returns a function for the unit vector along which a person looks. */
export function sightLine(stage, actor) {
  const { look = "lens" } = actor.person;
  if (IS_DIRECTION.test(look)) return directionOf(stage, actor, look);
  const { at } = pointOf(stage, actor, look);
  const result = new Vector3();
  return () => result.subVectors(at(), actor.eyes).normalize();
}

export function headGoals(stage, actor) {
  // A perfectly level head looks like a passport photo.
  const easyTilt = actor.person.look ? 0 : actor.person.flip ? -5 : 5;
  const { nod = 0, turn = 0, tilt = easyTilt } = actor.person.head ?? {};
  const sight = sightLine(stage, actor);
  const [pitch, yaw, roll] = [nod, turn, -tilt].map(MathUtils.degToRad);
  // The head's own axes that would line up with the sight line, were it not nodded, turned and tilted.
  const undo = new Quaternion().setFromEuler(new Euler(pitch, yaw, roll, "YXZ")).invert();
  const ahead = turning(actor, BONE.head, AHEAD.clone().applyQuaternion(undo));
  const across = turning(actor, BONE.head, new Vector3(1, 0, 0).applyQuaternion(undo));
  const spine = turning(actor, BONE.chest, UP);
  const isFlatOnBack = actor.stance.rests?.includes("head");
  const upright = new Vector3();
  const levelled = {
    actors: [actor],
    size: 1,
    measure(out) {
      out[0] =
        9 *
        across().dot(
          upright
            .copy(spine())
            .addScaledVector(UP, isFlatOnBack ? 0 : 1)
            .normalize(),
        );
    },
  };
  // People look up and down mostly with their eyes.
  const eased = new Vector3();
  const aim = () =>
    isFlatOnBack
      ? sight()
      : eased
          .copy(sight())
          .setY(sight().y * 0.68)
          .normalize();
  return [facingGoal([actor], isFlatOnBack ? 5 : 8, ahead, aim), levelled];
}

/** The eyes' direction in the head's rest space, and how many degrees short of their target they fall. */
export function eyeDirection(stage, actor) {
  const wanted = sightLine(stage, actor)()
    .clone()
    .applyQuaternion(actor.skeleton.spin[BONE.head].clone().invert());
  const turn = new Quaternion().rotateTowards(new Quaternion().setFromUnitVectors(AHEAD, wanted), EYE_RANGE);
  const gaze = AHEAD.clone().applyQuaternion(turn);
  return { gaze, shortBy: MathUtils.radToDeg(gaze.angleTo(wanted)) };
}
