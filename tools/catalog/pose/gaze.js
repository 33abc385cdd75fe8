// Turns the head toward what a person looks at; the eyes make up the rest.
import { Euler, MathUtils, Quaternion, Vector3 } from "three";
import { BONE } from "../figure/bones.js";
import { facingGoal, scalarGoal, turning } from "./goals.js";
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

const FACE_CONTACT = /^(forehead|lips|nose)/;
const hasFaceContact = ({ actors }, actor) =>
  actors.some(({ name, person }) =>
    person.touch?.some(
      (text) => FACE_CONTACT.test(text) && (name === actor.name || text.includes(actor.name)),
    ),
  );

const FACE_GAP = 0.205;

/** Nudges people apart until no face is behind another head, as seen from the lens. */
export function clearViewGoals(stage) {
  const seen = stage.actors.filter((actor) => !actor.person.isFaceless && !hasFaceContact(stage, actor));
  const [sight, apart] = [new Vector3(), new Vector3()];
  return seen.flatMap((one, index) =>
    seen.slice(0, index).map((other) =>
      scalarGoal([one, other], 0.8, () => {
        sight.subVectors(one.eyes, stage.lens).normalize();
        const depth = apart.subVectors(other.eyes, one.eyes).dot(sight);
        // Heads side by side may touch; it is the one behind that has to move out.
        const needed = FACE_GAP * Math.min(1, 0.7 + Math.abs(depth) * 2);
        apart.addScaledVector(sight, -depth);
        return Math.min(0, Math.hypot(apart.x, apart.y * 0.8, apart.z) - needed);
      }),
    ),
  );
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
  const toLens = new Vector3();
  // Looking at a partner or a prop, a face stays partly open to the lens, as a photographer would ask.
  const { look, isFaceless } = actor.person;
  const opening = look && !IS_DIRECTION.test(look) && !isFaceless && !hasFaceContact(stage, actor) ? 0.45 : 0;
  const aim = () => {
    eased
      .copy(sight())
      .setY(sight().y * (isFlatOnBack || !look ? 1 : 0.62))
      .normalize();
    toLens.subVectors(stage.lens, actor.eyes).normalize();
    // The further a face would turn from the lens, the more it is held back, short of a true back view.
    const away = MathUtils.clamp(0.15 - eased.dot(toLens), 0, 0.55);
    return eased.addScaledVector(toLens, opening && opening + away * 0.9).normalize();
  };
  return [facingGoal([actor], 8, ahead, aim), levelled];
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
