// Does the picture show what the plan is about, from a place where a person could hold a phone?
import { rasterize } from "../draw/raster.js";
import { BONE, SIDES } from "../figure/bones.js";
import { SIDE_WORD } from "../pose/actor.js";
import { project } from "../shoot/camera.js";
import { faceBall, isInFrame, propBalls } from "../shoot/crops.js";
import { turnFromLens } from "../shoot/facts.js";

const [WIDTH, HEIGHT] = [240, 320];
const HIGHEST_PHONE = 2.75;
const FURTHEST_PHONE = 8;

/** Returns what stands between the lens and a point, if anything does. */
function blockerFinder({ meshes, camera }) {
  const { ids, meshOf, nearness } = rasterize(meshes, camera, WIDTH, HEIGHT);
  return (point, thickness) => {
    const { x, y, depth } = project(camera, point);
    const pixel = Math.floor(((1 - y) / 2) * HEIGHT) * WIDTH + Math.floor(((x + 1) / 2) * WIDTH);
    return ids[pixel] >= 0 && 1 / nearness[pixel] < depth - thickness
      ? meshes[meshOf[ids[pixel]]]
      : undefined;
  };
}

const nameOf = ({ actor, thing }) => actor?.name ?? `the ${thing?.name ?? "set"}`;

function faceFault(actor, { camera }, blockerOf) {
  const { centre, radius } = faceBall(actor);
  if (!isInFrame(camera, centre, radius)) return `the frame cuts ${actor.name}'s face`;
  if (turnFromLens(actor, camera) > 112)
    return `${actor.name}'s face is turned away; say isFaceless if that is meant`;
  const blocker = [actor.eyes, centre].map((point) => blockerOf(point, 0.085)).find(Boolean);
  return (
    blocker &&
    `${actor.name}'s face is hidden by ${blocker.actor === actor ? "their own arm, knee or hat" : nameOf(blocker)}`
  );
}

function handFaults(actor, { camera }) {
  return SIDES.map((side) => {
    const arm = actor.arms[side];
    const hand = `${actor.name}'s ${SIDE_WORD[side]} hand`;
    if (arm.holdsCamera)
      return (
        isInFrame(camera, actor.skeleton.at[BONE[`hand${side}`]], -0.035) &&
        `${hand} holds the phone but is in the picture`
      );
    const isGesture = ["peace", "thumbsUp", "fingerHeart", "shaka", "open", "halfHeart"].includes(arm.shape);
    return isGesture && !isInFrame(camera, actor.hull[`hand${side}`].to, 0.035) && `the frame cuts ${hand}`;
  });
}

export function frameFaults(scene) {
  const { stage, camera, crop, subject } = scene;
  const blockerOf = blockerFinder(scene);
  const wanted = stage.plan.camera?.crop ?? (camera.isSelfie ? undefined : "full");
  const isCut = (prop) => propBalls(prop).some(({ centre }) => !isInFrame(camera, centre));
  return [
    ...stage.actors
      .filter(({ person }) => !person.isFaceless && wanted !== "hands")
      .map((actor) => faceFault(actor, scene, blockerOf)),
    ...stage.actors.flatMap((actor) => handFaults(actor, scene)),
    ...Object.values(stage.props).map((prop) => isCut(prop) && `the frame cuts the ${prop.name}`),
    wanted === "full" && !["full", "wide"].includes(crop) && "the frame cuts the pose",
    camera.eye.y > HIGHEST_PHONE &&
      `nobody can hold a phone ${camera.eye.y.toFixed(1)} m up; crop closer or use the 0.5 lens`,
    camera.eye.y < 0.08 && "the phone is in the ground",
    camera.eye.distanceTo(subject.centre) > FURTHEST_PHONE &&
      "the phone is more than ten paces away; use a wider lens",
  ].filter(Boolean);
}
