// From settled skeletons to finished meshes: fingers close on the real surfaces, and toes bend on the ground.
import { MathUtils, Quaternion, Vector3 } from "three";
import { BONE, BONES, influence, SIDES } from "../figure/bones.js";
import { poseFigure, poseMesh } from "../figure/figure.js";
import { clip, subdivide, vertexNormals } from "../mesh/mesh.js";
import { solidBody } from "../scenery/solids.js";
import { footSurface } from "./bodyGoals.js";
import { handShapeOf, shapeHand } from "./fingers.js";
import { eyeDirection } from "./gaze.js";
import { flexMuscles } from "./muscles.js";
import { withPockets } from "./pockets.js";
import { AREA_OF, mainBones } from "./surface.js";

const HAND_REACH = 0.17;
/** The forearm that holds the camera is drawn longer, standing in for the hand and phone on the way to the lens. */
export const PHONE_ARM_STRETCH = 0.15;
/** What the visible field reads on skin that is well clear of a cut. */
const CLEAR_OF_CUT = 0.018;
const THUMB_PADDING = 0.0014;
const TOE_BEND = MathUtils.degToRad(62);

function stretchPhoneArm({ arms, skeleton: { at } }, side) {
  if (!arms[side].holdsCamera) return;
  const [elbow, middle, wrist] = ["forearm", "forearmTwist", "hand"].map((name) => at[BONE[name + side]]);
  const extra = wrist.clone().sub(elbow).setLength(PHONE_ARM_STRETCH);
  middle.addScaledVector(extra, 0.5);
  wrist.add(extra);
}

function bendToes(stage, actor, side) {
  if (!["toes", "tip"].includes(actor.legs[side].foot)) return;
  const { from, to } = actor.hull[`foot${side}`];
  const { spin } = actor.skeleton;
  const dip = Math.asin(
    from
      .clone()
      .sub(to)
      .normalize()
      .dot(footSurface(stage, actor, side).normal),
  );
  const bend = new Quaternion().setFromAxisAngle(new Vector3(1, 0, 0), -MathUtils.clamp(dip, 0, TOE_BEND));
  spin[BONE[`toes${side}`]].multiplyQuaternions(spin[BONE[`foot${side}`]], bend);
}

/** The signed distance to the nearest skin or cloth around a hand, leaving out that arm and everyone's fingers. */
function feltSurface(surfaces, actor, side) {
  const centre = actor.skeleton.at[BONE[`middle1${side}`]];
  const point = new Vector3();
  const samples = [];
  // Fingers pass through hair to the scalp.
  const firm = surfaces.filter(({ isHair }) => !(actor.arms[side].isInHair && isHair));
  for (const { owner, bones, positions, normals } of firm)
    bones.forEach((bone, vertex) => {
      if (point.fromArray(positions, vertex * 3).distanceToSquared(centre) > HAND_REACH ** 2) return;
      const { name } = BONES[bone];
      const isOwnArm = owner === actor && name.endsWith(side) && ["hand", "forearm"].includes(AREA_OF[bone]);
      if (!isOwnArm && !/\d[LR]$/.test(name))
        samples.push([point.clone(), new Vector3().fromArray(normals, vertex * 3)]);
    });
  return (probe) => {
    let nearest = null;
    let least = 0.04 ** 2;
    for (const sample of samples) {
      const squared = sample[0].distanceToSquared(probe);
      if (squared < least) [nearest, least] = [sample, squared];
    }
    return nearest ? point.subVectors(probe, nearest[0]).dot(nearest[1]) : 1;
  };
}

/** Fingers need a truer outline of some props than bodies do. */
function asFelt(solid) {
  const { name, model, position, rotation } = solid;
  return model.felt ? solidBody(name, { solids: model.felt }, position, rotation) : solid;
}

/** A hand that lies on another is shaped last, so that it closes on fingers that are already in place. */
function shapeHands({ actors }, surfaces, toSolids) {
  const isOnTop = ({ actor, side }) => actor.arms[side].surface?.base === "hand";
  const hands = actors.flatMap((actor) => SIDES.map((side) => ({ actor, side })));
  const felt = [toSolids];
  for (const { actor, side } of hands.sort((one, other) => isOnTop(one) - isOnTop(other))) {
    const around = [feltSurface(surfaces, actor, side), ...felt];
    felt.push(shapeHand(actor, side, (point) => Math.min(...around.map((distance) => distance(point)))));
  }
}

/** Positive on the skin that stays in view: a tucked hand ends on a straight line, with its thumb outside a pocket. */
function visibleField({ arms, figure: { bare, body }, skeleton }, side) {
  const hand = influence(new RegExp(`^(hand|index.|middle.|ring.|little.)${side}$`));
  const thumb = influence(new RegExp(`^thumb.${side}$`));
  if (arms[side].holdsCamera) return (vertex) => 0.8 - hand(bare, vertex) - thumb(bare, vertex);
  const { hiddenFrom } = handShapeOf(arms[side]);
  if (!hiddenFrom) return [];
  const point = new Vector3();
  return (vertex) => {
    if (hand(bare, vertex) < 0.25) return CLEAR_OF_CUT;
    point.fromArray(bare.positions, vertex * 3).sub(body.joints[`middle1${side}`]);
    return hiddenFrom - point.dot(skeleton.limbs[side].fingers);
  };
}

/** The base mesh's thumbs taper so much that, once inked, they look like spikes. */
function withFullThumbs(bare) {
  const thumb = influence(/^thumb[23]/);
  const normals = vertexNormals(bare);
  const positions = bare.positions.map(
    (value, i) => value + normals[i] * THUMB_PADDING * thumb(bare, Math.floor(i / 3)),
  );
  return { ...bare, positions };
}

function visibleSkin(actor) {
  const fields = SIDES.flatMap((side) => visibleField(actor, side));
  const bare = withFullThumbs(actor.figure.bare);
  if (fields.length === 0) return bare;
  return clip(bare, (_x, _y, _z, vertex) => Math.min(...fields.map((field) => field(vertex))));
}

/** Trousers are cut coarsely, and would show corners at a bent knee. */
function rounded(mesh) {
  // Short normals keep a hem's edges straight, so that it stays joined to its facing.
  const normals = mesh.normals.map((value, i) => (mesh.isOnEdge[Math.floor(i / 3)] ? value / 10 : value));
  const finer = subdivide({ ...mesh, normals });
  const normal = new Vector3();
  for (let i = 0; i < finer.normals.length; i += 3)
    normal.fromArray(finer.normals, i).normalize().toArray(finer.normals, i);
  return finer;
}

/** Everyone's posed meshes. Each carries its `actor`, and `bones`: the main bone of each vertex. */
export function fleshOut(stage) {
  const solidDistance = (solids) => (point) =>
    solids.reduce((least, solid) => Math.min(least, solid.distance(point)), point.y);
  const surroundings = { distance: solidDistance(Object.values(stage.things)), actors: stage.actors };
  const toSolids = solidDistance([...Object.values(stage.things), ...Object.values(stage.props)].map(asFelt));
  const surfaces = stage.actors.flatMap((owner) => {
    SIDES.forEach((side) => stretchPhoneArm(owner, side));
    owner.skeleton.restFingers();
    SIDES.forEach((side) => bendToes(stage, owner, side));
    const { bare, clothes, hair } = owner.figure;
    return [bare, ...clothes, ...hair].map((mesh) => ({
      ...poseMesh(mesh, owner.skeleton, surroundings),
      owner,
      isHair: hair.includes(mesh),
      bones: mainBones(mesh),
    }));
  });
  shapeHands(stage, surfaces, toSolids);
  return stage.actors.flatMap((actor) => {
    const bare = visibleSkin(actor);
    const toHead = actor.skeleton.spin[BONE.head].clone().invert();
    const view = stage.lens.clone().sub(actor.eyes).normalize().applyQuaternion(toHead);
    const look = { expression: actor.person.face ?? "smile", gaze: eyeDirection(stage, actor).gaze, view };
    const [skin] = poseFigure(
      { ...actor.figure, bare, clothes: [], hair: [] },
      actor.skeleton,
      look,
      surroundings,
    );
    const worn = surfaces
      .filter(({ owner }) => owner === actor)
      .slice(1)
      .map((mesh) => (mesh.garment === "bottom" && mesh.isOnEdge ? withPockets(rounded(mesh), actor) : mesh));
    for (const mesh of [skin, ...worn.filter(({ garment }) => garment)]) flexMuscles(mesh, actor);
    return [{ ...skin, bones: mainBones(bare) }, ...worn].map((mesh) => ({ ...mesh, actor }));
  });
}
