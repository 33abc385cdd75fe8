// Finds where to stand and aim so that the stated crop, from the stated height and lens, fills the frame.
import { MathUtils, Vector3 } from "three";
import { cameraAt, project } from "./camera.js";
import { cropContent, cuttableJoints, isInFrame } from "./crops.js";

/** Metres above the ground, as landmarks on a standing photographer. */
export const HEIGHTS = { floor: 0.18, knee: 0.5, hip: 0.9, waist: 1.05, chest: 1.3, eye: 1.58, raised: 2.05 };
const SIDE_ROOM = 0.88;
const OVERHEAD_TILT = MathUtils.degToRad(10);
const PLACES = { left: -1, centre: 0, right: 1 };

function heightOf(stage, { height, crop }) {
  const eyes = stage.actors.reduce((sum, actor) => sum + actor.eyes.y, 0) / stage.actors.length;
  if (height === "theirEyes") return eyes + 0.03;
  if (height === undefined)
    return ["full", "wide"].includes(crop)
      ? Math.max(0.45, eyes * 0.7)
      : eyes - (crop === "threeQuarter" ? 0.2 : 0.02);
  if (typeof height === "number") return height;
  if (!HEIGHTS[height])
    throw new Error(
      `"${height}" is not a height; use ${Object.keys(HEIGHTS).join(", ")}, theirEyes or overhead`,
    );
  return HEIGHTS[height];
}

function bounds(camera, balls) {
  const box = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  for (const { centre, radius } of balls) {
    const { x, y, scale } = project(camera, centre);
    box.left = Math.min(box.left, x - (radius * scale) / 0.75);
    box.right = Math.max(box.right, x + (radius * scale) / 0.75);
    box.bottom = Math.min(box.bottom, y - radius * scale);
    box.top = Math.max(box.top, y + radius * scale);
  }
  return box;
}

/** How much too large the content is for the frame, and where its middle should sit. */
function fit(camera, { crop, kept, cuts }, { place = "centre", room = 1 }, drop) {
  const box = bounds(camera, kept);
  const width = (box.right - box.left) / 2;
  const cut = Math.min(
    ...cuts.map((point) => project(camera, point).y - drop * project(camera, point).scale),
  );
  const bottom = Math.min(cut, box.bottom - (cuts.length ? 0.03 : 0));
  const height = (box.top - bottom) / 2;
  const excess =
    room * Math.max(width / Math.min(SIDE_ROOM, (crop.fill ?? 1) + 0.2), height / (crop.fill ?? 0.92));
  const [halfWidth, halfHeight] = [width / excess, height / excess];
  // A cut crop sits on the bottom edge unless that would leave the top half empty; whole figures sit a little low.
  const top = cuts.length
    ? Math.max(2 * halfHeight - 1, Math.min(0.54, halfHeight + 0.1))
    : halfHeight - Math.min(0.2, (1 - halfHeight) * 0.3);
  const across = PLACES[place] * Math.min(0.33, Math.max(0, SIDE_ROOM - halfWidth));
  return { excess, x: (box.left + box.right) / 2 - across * excess, y: box.top - top * excess };
}

function frameWith(stage, wishes, content, drop) {
  const { lens, around = 0, height } = wishes;
  const centre = content.kept
    .reduce((sum, { centre: point }) => sum.add(point), new Vector3())
    .divideScalar(content.kept.length);
  const back = new Vector3(0, 0, 1).applyAxisAngle(new Vector3(0, 1, 0), MathUtils.degToRad(around));
  const isOverhead = height === "overhead";
  const aim = centre.clone();
  let distance = 3;
  let camera;
  for (let round = 0; round < 40; round++) {
    const eye = isOverhead
      ? aim
          .clone()
          .addScaledVector(back, distance * Math.sin(OVERHEAD_TILT))
          .setY(aim.y + distance)
      : centre.clone().addScaledVector(back, distance).setY(heightOf(stage, wishes));
    if (wishes.through) eye.add(wishes.through.clone().sub(eye).projectOnPlane(back));
    camera = cameraAt(eye, aim, lens, isOverhead ? back.clone().negate() : undefined);
    const { excess, x, y } = fit(camera, content, wishes, drop);
    const halfHeight = eye.distanceTo(aim) / camera.focal / 2;
    aim.addScaledVector(camera.right, x * halfHeight * 0.5).addScaledVector(camera.up, y * halfHeight * 0.66);
    distance = Math.max(0.3, distance * MathUtils.clamp(excess, 0.6, 1.6) ** 0.6);
  }
  return { ...camera, lens, isOverhead };
}

/** `wishes` is a plan's camera. The bottom edge is nudged until it falls between joints. */
export function frame(stage, wishes) {
  const content = cropContent(stage, wishes.crop);
  const joints = cuttableJoints(stage);
  const clearance = (camera) =>
    Math.min(
      ...joints
        .map((joint) => project(camera, joint))
        .map(({ x, y, scale }) => (Math.abs(x) > 1 ? 1 : Math.abs(y + 1) / scale)),
    );
  const options = (content.cuts.length ? [0, 0.04, -0.04, 0.08, 0.12, 0.17] : [0]).map((drop) =>
    frameWith(stage, wishes, content, drop),
  );
  const best =
    options.find((camera) => clearance(camera) > 0.045) ??
    options.sort((a, b) => clearance(b) - clearance(a))[0];
  // When the width of the pose pushes the edge down to the ankles, the feet may as well come in.
  const nearsFeet = stage.actors.some(
    ({ hull, stance }) =>
      !stance.air &&
      stance.kind !== "lying" &&
      [hull.shinL, hull.shinR].some(({ to }) => isInFrame(best, to, -0.03)),
  );
  return content.cuts.length && nearsFeet && !stage.actors.some(({ stance }) => stance.kind === "sitting")
    ? frame(stage, { ...wishes, crop: "full" })
    : best;
}
