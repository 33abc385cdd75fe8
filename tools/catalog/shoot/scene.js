// From a plan to a posed, framed and lit scene.
import { MathUtils, Matrix4, Sphere, Vector3 } from "three";
import { BONE } from "../figure/bones.js";
import { subdivide, transform } from "../mesh/mesh.js";
import { fleshOut } from "../pose/flesh.js";
import { settle } from "../pose/settle.js";
import { LIGHTS, placeLight } from "../scenery/lights.js";
import { isInFrame, measureCrop } from "./crops.js";
import { frame } from "./framing.js";
import { mirrorMeshes } from "./mirror.js";
import { holdPhone } from "./selfie.js";
import { buildStage } from "./stage.js";

/** Below this picture height in metres, a figure's facets would show. */
const CLOSE_UP = 1.25;

function photographer(stage) {
  const { camera: given = {} } = stage.plan;
  if (given.selfie) return holdPhone(stage, given);
  const wishes = { crop: "full", lens: given.mirror || given.height === "overhead" ? 1 : 2, ...given };
  if (!given.mirror) return { frame: () => frame(stage, wishes) };
  const { phone } = stage.props;
  if (!phone) throw new Error("a mirror selfie needs someone to hold the phone");
  return {
    frame: () => ({ ...frame(stage, { room: 1.1, ...wishes, through: phone.position }), isReflected: true }),
  };
}

function thingMeshes(thing, camera) {
  const matrix = new Matrix4().compose(thing.position, thing.rotation, new Vector3(1, 1, 1));
  if (thing.model.facesLens && !thing.isFlat) {
    const toLens = camera.eye.clone().applyMatrix4(matrix.clone().invert());
    matrix.multiply(new Matrix4().makeRotationY(Math.atan2(toLens.x, toLens.z)));
  }
  return thing.model.meshes
    .flat(Infinity)
    .filter(Boolean)
    .map((mesh) => ({ ink: "thing", ...transform(mesh, matrix), thing }));
}

/** The light comes from the side that the lead's face turns to, unless the plan says otherwise. */
function lightFor({ plan, lightName, actors: [lead] }, camera) {
  if (!LIGHTS[lightName])
    throw new Error(`"${lightName}" is not a light; use ${Object.keys(LIGHTS).join(", ")}`);
  const facing = new Vector3(0, 0, 1).applyQuaternion(lead.skeleton.spin[BONE.head]).dot(camera.right);
  const wall =
    Object.values(plan.things ?? {}).length && lead.person.touch?.some((text) => text.includes("wall."));
  const fromWall = wall
    ? Math.sin(MathUtils.degToRad((plan.things.wall?.turn ?? 0) - (plan.camera?.around ?? 0)))
    : 0;
  const side = Math.sign(Math.abs(fromWall) > 0.2 ? fromWall : facing + 0.02);
  return placeLight(lightName, camera, plan.sun ?? side * LIGHTS[lightName].side);
}

export async function stageScene(plan) {
  const stage = await buildStage(plan);
  const { frame: reframe, goal } = photographer(stage);
  let camera;
  const aim = () => stage.lens.copy((camera = reframe()).eye);
  const { misses } = settle(stage, aim, goal ? [goal] : []);

  const seen = stage.actors
    .flatMap(({ capsules }) => capsules.map(({ middle }) => middle))
    .filter((point) => isInFrame(camera, point));
  const { center: centre, radius } = new Sphere().setFromPoints(seen.length ? seen : [stage.actors[0].eyes]);
  const isClose = centre.distanceTo(camera.eye) / camera.focal < CLOSE_UP;
  const unmet = misses();
  const figures = fleshOut(stage);
  const things = [...Object.values(stage.things), ...Object.values(stage.props)].flatMap((thing) =>
    thingMeshes(thing, camera),
  );
  if (plan.camera?.focus)
    camera.softBeyond =
      stage.props[plan.camera.focus].position.clone().sub(camera.eye).dot(camera.forward) + 0.1;
  return {
    ...{ stage, camera, misses: unmet, crop: measureCrop(stage, camera) },
    light: lightFor(stage, camera),
    subject: { centre, radius: radius + 0.55 },
    meshes: [
      // Not the clothes, whose hems would crack open.
      ...figures.map((mesh) => (isClose && !mesh.garment ? subdivide(mesh) : mesh)),
      ...things,
      ...(camera.isReflected ? mirrorMeshes(camera, stage.props.phone.position, stage.palette) : []),
      ...stage.setMeshes,
    ],
  };
}
