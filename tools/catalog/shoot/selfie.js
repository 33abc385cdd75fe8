// A selfie is seen from the phone at the end of the lead figure's arm.
import { MathUtils, Vector3 } from "three";
import { BONE, SIGN } from "../figure/bones.js";
import { PHONE_ARM_STRETCH } from "../pose/flesh.js";
import { meetingGoal } from "../pose/goals.js";
import { cameraAt, project } from "./camera.js";
import { faceBall, isInFrame } from "./crops.js";

const SIDE_OF = { left: "L", right: "R" };
const PLACES = { left: -0.36, centre: 0, right: 0.36 };
// The lens sits this far from the lead's eyes, and further when there are more faces to fit.
const REACH = { least: 0.6, most: 0.92 };

/** Frees the phone arm from its stance. Returns the goal that sends it toward the lens, and a `frame` function. */
export function holdPhone(
  stage,
  { selfie, lens = "front", around, above = 10, place = "centre", room = 1, eyeLine },
) {
  const [lead] = stage.actors;
  const side = SIDE_OF[selfie];
  if (!side) throw new Error(`selfie is the hand that holds the phone: "left" or "right"`);
  lead.arms[side] = { holdsCamera: true, shape: "curl", elbow: "floor out" };
  const isOverhead = above > 60;
  const bearing = MathUtils.degToRad(around ?? (lead.person.turn ?? 0) + (isOverhead ? 0 : SIGN[side] * 12));
  const toLens = new Vector3().setFromSphericalCoords(1, MathUtils.degToRad(90 - above), bearing);
  const top = isOverhead ? toLens.clone().setY(0).negate() : undefined;
  const faceHeight = eyeLine ?? (lens === "front" ? 0.2 : 0.3);
  const wrist = new Vector3();

  function cameraFrom(distance) {
    const eye = lead.eyes.clone().addScaledVector(toLens, distance);
    const aim = lead.eyes.clone();
    const faces = stage.actors.map((actor) => faceBall(actor).centre);
    const half = (camera) => distance / camera.focal / 2;
    let camera;
    for (let round = 0; round < 12; round++) {
      camera = cameraAt(eye, aim, lens, top);
      const seen = faces.map((centre) => project(camera, centre));
      const middle = (axis, margin) =>
        (Math.min(...seen.map((face) => face[axis] - face.scale * margin)) +
          Math.max(...seen.map((face) => face[axis] + face.scale * margin))) /
        2;
      aim.addScaledVector(camera.right, (middle("x", 0.17) - PLACES[place]) * half(camera) * 0.5);
      aim.addScaledVector(camera.up, (middle("y", 0.13) - faceHeight) * half(camera) * 0.66);
    }
    const hands = stage.actors.flatMap(({ arms, hull }) =>
      Object.keys(arms).flatMap((own) => (arms[own].at && !arms[own].on ? hull[`hand${own}`].to : [])),
    );
    const fits =
      faces.every((centre) => isInFrame(camera, centre, 0.135)) &&
      hands.every((hand) => isInFrame(camera, hand, 0.07));
    return fits || distance >= REACH.most
      ? { ...camera, lens, isOverhead, isSelfie: true }
      : cameraFrom(distance + 0.02);
  }

  /** The arm is nearly straight, and leaves the picture by the edge nearest its shoulder. */
  function placeWrist(camera) {
    const { at, rest } = lead.skeleton;
    const shoulder = at[BONE[`arm${side}`]];
    const span = (from, to) => rest[BONE[from + side]].distanceTo(rest[BONE[to + side]]);
    const length = (span("arm", "forearm") + span("forearm", "hand")) * 0.985;
    const outward = Math.sign(shoulder.clone().sub(lead.hull.yoke.middle).dot(camera.right));
    const direction = new Vector3();
    for (let aside = 0.12; aside < 0.9; aside += 0.02) {
      direction.copy(camera.eye).addScaledVector(camera.right, outward * aside);
      direction
        .addScaledVector(camera.up, -0.08 - aside * 0.4)
        .sub(shoulder)
        .normalize();
      if (!isInFrame(camera, shoulder.clone().addScaledVector(direction, length + PHONE_ARM_STRETCH), -0.09))
        break;
    }
    wrist.copy(shoulder).addScaledVector(direction, length);
  }

  const ownWrist = () => lead.skeleton.at[BONE[`hand${side}`]];
  return {
    goal: { ...meetingGoal([lead], 0.7, ownWrist, () => wrist), arm: side },
    frame() {
      const camera = cameraFrom(Math.min(REACH.most, REACH.least * room));
      placeWrist(camera);
      return camera;
    },
  };
}
