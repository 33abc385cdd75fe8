// A selfie is seen from the phone at the end of the lead figure's arm.
import { MathUtils, Vector3 } from "three";
import { BONE, SIGN } from "../figure/bones.js";
import { meetingGoal } from "../pose/goals.js";
import { cameraAt, project } from "./camera.js";
import { faceBall } from "./crops.js";

const SIDE_OF = { left: "L", right: "R" };
const PLACES = { left: -0.36, centre: 0, right: 0.36 };
// The lens sits this far from the lead's eyes, and further for a crowd: arm, hand and the phone's own length.
const REACH = { least: 0.72, most: 1.06 };

/** Frees the phone arm from its stance, and returns the goal that sends it toward the lens and a `frame` function. */
export function holdPhone(
  stage,
  { selfie, lens = "front", around, above = 12, place = "centre", room = 1, eyeLine },
) {
  const [lead] = stage.actors;
  const side = SIDE_OF[selfie];
  if (!side) throw new Error(`selfie is the hand that holds the phone: "left" or "right"`);
  lead.arms[side] = { holdsCamera: true, shape: "curl", elbow: "floor out" };
  const isOverhead = above > 60;
  const bearing = MathUtils.degToRad(around ?? (isOverhead ? 0 : (lead.person.turn ?? 0) + SIGN[side] * 16));
  const toLens = new Vector3().setFromSphericalCoords(1, MathUtils.degToRad(90 - above), bearing);
  const top = isOverhead ? toLens.clone().setY(0).negate() : undefined;
  const faceHeight = eyeLine ?? (lens === "front" ? 0.24 : 0.34);
  const wrist = new Vector3();

  function cameraFrom(distance) {
    const eye = lead.eyes.clone().addScaledVector(toLens, distance);
    const aim = lead.eyes.clone();
    const faces = stage.actors.map(faceBall);
    let camera;
    for (let round = 0; round < 12; round++) {
      camera = cameraAt(eye, aim, lens, top);
      const seen = faces.map(({ centre }) => project(camera, centre));
      const middle = (axis) =>
        (Math.min(...seen.map((face) => face[axis])) + Math.max(...seen.map((face) => face[axis]))) / 2;
      const half = distance / camera.focal / 2;
      aim
        .addScaledVector(camera.right, (middle("x") - PLACES[place]) * half * 0.5)
        .addScaledVector(camera.up, (middle("y") - faceHeight) * half * 0.66);
    }
    const fits = faces.every(({ centre }) => {
      const { x, y, scale } = project(camera, centre);
      return Math.abs(x) + (0.12 * scale) / 0.75 < 1 && Math.abs(y) + 0.16 * scale < 1;
    });
    return fits || distance >= REACH.most
      ? { ...camera, lens, isOverhead, isSelfie: true }
      : cameraFrom(distance + 0.03);
  }

  /** The arm is nearly straight, and leaves the picture by the edge nearest its shoulder. */
  function placeWrist(camera) {
    const { at, rest } = lead.skeleton;
    const shoulder = at[BONE[`arm${side}`]];
    const span = (from, to) => rest[BONE[from + side]].distanceTo(rest[BONE[to + side]]);
    const length = (span("arm", "forearm") + span("forearm", "hand")) * 0.985;
    const outward = Math.sign(shoulder.clone().sub(lead.hull.yoke.middle).dot(camera.right));
    for (let aside = 0.1; aside < 0.9; aside += 0.02) {
      wrist
        .copy(camera.eye)
        .addScaledVector(camera.right, outward * aside)
        .addScaledVector(camera.up, -0.1 - aside * 0.45);
      wrist.sub(shoulder).setLength(length).add(shoulder);
      const { x, y, scale } = project(camera, wrist);
      if (Math.max((Math.abs(x) - 1) * 0.75, Math.abs(y) - 1) / scale > 0.075) break;
    }
  }

  return {
    goal: {
      ...meetingGoal(
        [lead],
        0.7,
        () => lead.skeleton.at[BONE[`hand${side}`]],
        () => wrist,
      ),
      arm: side,
    },
    frame() {
      const camera = cameraFrom(Math.min(REACH.most, REACH.least * room));
      placeWrist(camera);
      return camera;
    },
  };
}
