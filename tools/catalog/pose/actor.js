// One person in a plan: their dressed figure, skeleton and hull, and the angles that they would like to keep.
import { Euler, MathUtils, Quaternion, Vector3 } from "three";
import { BONE, SIDES } from "../figure/bones.js";
import { GESTURES, PAIRED_GESTURES } from "./gestures.js";
import { buildHull, moveHull } from "./hull.js";
import { ANGLE, RANGES, Skeleton } from "./skeleton.js";
import { flipped, STANCES } from "./stances.js";
import { surfaceProbe } from "./surface.js";

export const SIDE_WORD = { L: "left", R: "right" };

export function stanceOf({ stance = "relaxed", flip }) {
  if (!STANCES[stance]) throw new Error(`there is no stance "${stance}"`);
  return flip ? flipped(STANCES[stance]) : STANCES[stance];
}

/** An arm's instruction as an object. A bare word is a gesture, or else a place to put the hand. */
export function armOf(person, side) {
  const stance = stanceOf(person);
  const word = SIDE_WORD[side];
  const paired = PAIRED_GESTURES[person.arms]?.[SIDES.indexOf(side) ^ Boolean(person.flip)];
  const given = person[word] ?? paired ?? person.arms ?? stance[word] ?? stance.arms ?? "hang";
  const { do: gesture, ...own } = typeof given === "string" ? { do: given } : given;
  return { ...(gesture && (GESTURES[gesture] ?? { on: gesture })), ...own };
}

function wishedAngles(person, stance, legs) {
  const { lean = 0, tip = 0, chest = {} } = person;
  const wished = { ...stance, pitch: (stance.pitch ?? 0) + lean, bank: (stance.bank ?? 0) + tip };
  for (const name of ["bend", "twist", "side"]) wished[name] = (stance[name] ?? 0) + (chest[name] ?? 0);
  for (const side of SIDES) {
    const arm = armOf(person, side);
    const eased = { armOut: 14, armForward: 10, armTwist: -18, elbow: 45, palmDown: 20, wristFlex: 4 };
    // Leaning hinges at the hips, so the legs stay where the stance put them.
    const limb = { ...eased, ...arm.angles, ...legs[side], lift: legs[side].lift + lean };
    for (const [name, value] of Object.entries(limb)) wished[name + side] = value;
  }
  const angles = Object.keys(ANGLE).map((name) => wished[name] ?? 0);
  Object.entries(RANGES).forEach(([name, [least, most]], index) => {
    if (angles[index] < least - 12 || angles[index] > most + 12)
      throw new Error(
        `${person.who}'s ${name} of ${angles[index]}° is past its limit (${least}° to ${most}°)`,
      );
  });
  return Float64Array.from(angles);
}

/** `place` is { x, z, turn }: where the hips go and which way the person faces. */
export function createActor(person, figure, place) {
  const stance = stanceOf(person);
  const legs = Object.fromEntries(
    SIDES.map((side) => [side, { ...stance[side], ...person[`${SIDE_WORD[side]}Leg`] }]),
  );
  const skeleton = new Skeleton(figure.body.joints);
  const probe = surfaceProbe(figure);
  const hull = buildHull(figure, skeleton, probe);
  const capsules = Object.values(hull);
  const wished = wishedAngles(person, stance, legs);
  const [pitch, bank] = (stance.base ?? [0, 0]).map(MathUtils.degToRad);
  const heading = new Quaternion().setFromEuler(new Euler(0, MathUtils.degToRad(place.turn), 0));
  skeleton.base.setFromEuler(new Euler(pitch, 0, -bank)).premultiply(heading);
  skeleton.base.multiply(
    new Quaternion().setFromEuler(new Euler(0, MathUtils.degToRad(person.roll ?? 0), 0)),
  );
  wished[ANGLE.x] = place.x * 100;
  wished[ANGLE.z] = place.z * 100;
  skeleton.angles.set(wished);
  const restEyes = figure.body.jointAt("eye.L____head").setX(0);
  const actor = {
    ...{ name: person.who, person, figure, stance, legs, skeleton, probe, hull, capsules, wished, heading },
    arms: Object.fromEntries(SIDES.map((side) => [side, armOf(person, side)])),
    held: [],
    eyes: new Vector3(),
    update() {
      moveHull(capsules, skeleton.update());
      skeleton.carry(BONE.head, restEyes, actor.eyes);
      for (const prop of actor.held) prop.follow();
    },
  };
  actor.update();
  return actor;
}
