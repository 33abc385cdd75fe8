// A selfie is seen from the phone at the end of the lead figure's arm.
import { MathUtils, Vector3 } from "three";
import { BONE, SIDES, SIGN } from "../figure/bones.js";
import { PHONE_ARM_STRETCH } from "../pose/flesh.js";
import { meetingGoal } from "../pose/goals.js";
import { cameraAt, project } from "./camera.js";
import { faceBall, isInFrame, propBalls } from "./crops.js";

const SIDE_OF = { left: "L", right: "R" };
const PLACES = { left: -0.36, centre: 0, right: 0.36 };
// The lens sits this far from the lead's eyes, and further when there is more to fit.
const REACH = { least: 0.6, most: 0.92 };
// That is further than an arm goes, which is kinder to faces. Narrowing the view as much gives the framing of a real arm.
const ZOOM = 1.35;
const STEP = 1.025;
// The share of the picture that whatever must be seen may fill.
const FILL = 0.95;
// What each crop keeps whole, besides heads, props and hands that are raised or making a sign.
const CROP_KEEPS = {
  chest: [],
  half: ["hand"],
  threeQuarter: ["hand", "thigh"],
  full: ["hand", "thigh", "shin", "foot"],
};

/** The balls of one person that must be in the picture. */
function keptOf(actor, kinds) {
  const { arms, hull } = actor;
  const ends = SIDES.flatMap((side) => {
    const { holdsCamera, hold, shape, on, rest } = arms[side];
    const endOf = (kind) => hull[kind + side].to;
    if (holdsCamera) return kinds.filter((kind) => kind !== "hand").map(endOf);
    const isShown = hold || (shape && !on && !rest) || endOf("hand").distanceTo(actor.eyes) < 0.35;
    const isElbowUp =
      endOf("arm").clone().sub(hull.yoke.middle).dot(hull.neck.to.clone().sub(hull.chest.middle)) > 0;
    return [...kinds, ...(isShown ? ["hand", "forearm"] : []), ...(isElbowUp ? ["arm"] : [])].map(endOf);
  });
  return [{ centre: hull.head.middle, radius: 0.155 }, ...ends.map((centre) => ({ centre, radius: 0.07 }))];
}

/** The lowest and highest that some balls reach along one of the picture's axes. */
function extent(camera, balls, axis) {
  const edges = balls.flatMap(({ centre, radius }) => {
    const seen = project(camera, centre);
    const margin = (radius * seen.scale) / (axis === "x" ? 0.75 : 1);
    return [seen[axis] - margin, seen[axis] + margin];
  });
  return [Math.min(...edges), Math.max(...edges)];
}

/** Frees the phone arm from its stance. Returns the goal that sends it toward the lens, and a `frame` function. */
export function holdPhone(
  stage,
  {
    selfie,
    lens = "front",
    crop = "chest",
    keep = [],
    around,
    above = 10,
    place = "centre",
    room = 1,
    eyeLine = 0.25,
  },
) {
  const [lead] = stage.actors;
  const side = SIDE_OF[selfie];
  if (!side) throw new Error(`selfie is the hand that holds the phone: "left" or "right"`);
  if (!CROP_KEEPS[crop])
    throw new Error(`"${crop}" is not a selfie's crop; use ${Object.keys(CROP_KEEPS).join(", ")}`);
  lead.arms[side] = { holdsCamera: true, shape: "curl", elbow: "floor out" };
  const isOverhead = above > 60;
  const bearing = MathUtils.degToRad(around ?? (lead.person.turn ?? 0) + (isOverhead ? 0 : SIGN[side] * 12));
  const toLens = new Vector3().setFromSphericalCoords(1, MathUtils.degToRad(90 - above), bearing);
  const top = isOverhead ? toLens.clone().setY(0).negate() : undefined;
  const wrist = new Vector3();

  /** The arm stretches first, and then the view widens. Faces go where the plan wants them, as far as `kept` allows. */
  function cameraWith(width, kept) {
    const distance = Math.min(REACH.most, REACH.least * width);
    const zoom = Math.max(1, (ZOOM * distance) / (REACH.least * width));
    const eye = lead.eyes.clone().addScaledVector(toLens, distance);
    const aim = lead.eyes.clone();
    const faces = stage.actors.map(faceBall);
    let camera;
    const offset = (axis, wanted) => {
      const [low, high] = extent(camera, kept, axis);
      const [first, last] = extent(camera, faces, axis);
      if (high - low > 2 * FILL) return axis === "y" ? high - FILL : (low + high) / 2;
      return MathUtils.clamp((first + last) / 2 - wanted, high - FILL, low + FILL);
    };
    for (let round = 0; round < 14; round++) {
      camera = cameraAt(eye, aim, lens, top);
      camera.focal *= zoom;
      const half = distance / camera.focal / 2;
      aim.addScaledVector(camera.right, MathUtils.clamp(offset("x", PLACES[place]), -1, 1) * half * 0.5);
      aim.addScaledVector(camera.up, MathUtils.clamp(offset("y", eyeLine), -1, 1) * half * 0.6);
    }
    const fits = kept.every(({ centre, radius }) => isInFrame(camera, centre, radius));
    return fits || zoom === 1
      ? { ...camera, lens, isOverhead, isSelfie: true }
      : cameraWith(width * STEP, kept);
  }

  /** The arm is nearly straight, and leaves the picture by the lower corner nearest its shoulder. */
  function placeWrist(camera) {
    const { at, rest } = lead.skeleton;
    const shoulder = at[BONE[`arm${side}`]];
    const span = (from, to) => rest[BONE[from + side]].distanceTo(rest[BONE[to + side]]);
    const length = (span("arm", "forearm") + span("forearm", "hand")) * 0.985;
    const outward = Math.sign(shoulder.clone().sub(lead.hull.yoke.middle).dot(camera.right));
    const direction = new Vector3();
    // An arm aimed at the lens itself would swell to the size of a thigh.
    for (let aside = 0.22; aside < 0.9; aside += 0.02) {
      direction.copy(camera.eye).addScaledVector(camera.right, outward * aside);
      direction.addScaledVector(camera.up, -0.14 - aside * 0.55);
      direction.setY(Math.max(direction.y, lowest())).sub(shoulder).normalize();
      if (!isInFrame(camera, shoulder.clone().addScaledVector(direction, length + PHONE_ARM_STRETCH), -0.09))
        break;
    }
    wrist.copy(shoulder).addScaledVector(direction, length);
  }

  /** The phone arm stays above the floor or table that the other arm is propped on. */
  function lowest() {
    const other = SIDES.find((one) => one !== side);
    const { rest, elbowOn } = lead.arms[other];
    return rest || elbowOn ? lead.hull[`arm${other}`].to.y + 0.08 : 0.1;
  }

  const ownWrist = () => lead.skeleton.at[BONE[`hand${side}`]];
  return {
    goal: { ...meetingGoal([lead], 0.7, ownWrist, () => wrist), arm: side },
    frame() {
      const shown = [...Object.values(stage.props), ...keep.map((name) => stage.things[name])];
      const kept = [
        ...stage.actors.flatMap((actor) => keptOf(actor, CROP_KEEPS[crop])),
        ...shown.flatMap(propBalls),
        // Without the start of the phone arm, nothing would say that this is a selfie.
        { centre: lead.hull[`arm${side}`].from, radius: stage.actors.length > 1 ? 0 : 0.035 },
      ];
      const camera = cameraWith(room, kept);
      placeWrist(camera);
      return camera;
    },
  };
}
