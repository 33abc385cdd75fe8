// What the words and the library's checks need to know about a finished scene.
import { MathUtils, Vector3 } from "three";
import { BONE } from "../figure/bones.js";
import { bodyOf } from "../figure/figure.js";
import { Skeleton } from "../pose/skeleton.js";
import { isInFrame } from "./crops.js";

const STANDARD_BODY = "kenji";
const COMPARED = ["head", "forearmL", "forearmR", "handL", "handR", "shinL", "shinR", "footL", "footR"];
const rounded = (value) => Math.round(value * 100) / 100;

/** Head, elbows, wrists, knees and ankles on a standard body: [x, y, z, isInFrame], in centimetres from the hips. */
function poseOf({ skeleton }, camera) {
  const standard = new Skeleton(bodyOf(STANDARD_BODY).joints);
  standard.angles.set(skeleton.angles);
  standard.angles.fill(0, 0, 3);
  standard.base.copy(skeleton.base);
  standard.update();
  return COMPARED.map((name) => [
    ...standard.at[BONE[name]].toArray().map((metres) => Math.round(metres * 100)),
    Number(isInFrame(camera, skeleton.at[BONE[name]])),
  ]);
}

/** Degrees between where a person faces and the lens. */
export function turnFromLens({ skeleton, eyes }, camera) {
  const facing = new Vector3(0, 0, 1).applyQuaternion(skeleton.spin[BONE.head]);
  return MathUtils.radToDeg(facing.angleTo(camera.eye.clone().sub(eyes)));
}

function viewOf({ isReflected, isSelfie, isOverhead, forward }) {
  if (isReflected) return "reflected";
  if (isSelfie) return "selfie";
  if (isOverhead) return "overhead";
  return forward.y > 0.8 ? "upward" : "level";
}

export function factsOf({ stage, camera, crop, light, subject }) {
  const { actors, set } = stage;
  const used = [...Object.values(stage.things), ...Object.values(stage.props)];
  const handHasJob = ({ arms, skeleton }, side) =>
    (arms[side].hold || arms[side].on) &&
    arms[side].on !== "floor" &&
    isInFrame(camera, skeleton.at[BONE[`hand${side}`]]);
  return {
    crop,
    lens: camera.lens,
    view: viewOf(camera),
    height: rounded(camera.eye.y),
    distance: rounded(camera.eye.clone().sub(subject.centre).setY(0).length()),
    aboveEyes: Math.round(
      MathUtils.radToDeg(Math.asin(camera.eye.clone().sub(actors[0].eyes).normalize().y)),
    ),
    light: light.name,
    lightSide: camera.isReflected ? -light.side : light.side,
    place: { keywords: set.keywords, tip: set.tip, isIndoors: Boolean(set.isIndoors) },
    things: used.map(({ kind }) => kind),
    hasLabel: used.some(({ model }) => model.hasLabel),
    hasBusyHands: ["L", "R"].some((side) => handHasJob(actors[0], side)),
    showsFace:
      actors.some((actor) => isInFrame(camera, actor.eyes) && turnFromLens(actor, camera) < 100) &&
      !light.isSilhouette,
    leadSex: actors[0].figure.body.person.sex,
    poses: actors.map((actor) => poseOf(actor, camera)),
  };
}
