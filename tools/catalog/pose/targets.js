// Resolves a plan's names: "hip", "theo.shoulderFar", "bench.seat", "floor", and directions such as "up out".
import { Vector3 } from "three";
import { SIDES, SIGN } from "../figure/bones.js";
import { PARTS, radiusAt } from "./hull.js";
import { LANDMARKS, trackLandmark } from "./landmarks.js";

export const SKY = new Vector3(0, 1, 0);
export const OTHER_SIDE = { L: "R", R: "L" };
const fixed = (point, normal, across, half, name) => ({
  ...{ name, point, normal, across, half, actors: [] },
  along: across.clone().cross(normal),
  refresh() {},
});
export const GROUND = fixed(new Vector3(), SKY, new Vector3(1, 0, 0), [99, 99], "the ground");

/** A flat patch of a placed thing. */
export function spotOf(thing, name) {
  const spot = thing.model.spots?.[name];
  if (!spot)
    throw new Error(
      `${thing.name} has no spot "${name}"; it has ${Object.keys(thing.model.spots ?? {}).join(", ")}`,
    );
  const normal = new Vector3(...spot.normal).normalize();
  const across =
    Math.abs(normal.x) > 0.9 ? new Vector3(0, 0, 1) : new Vector3(1, 0, 0).projectOnPlane(normal).normalize();
  const turned = (direction) => direction.applyQuaternion(thing.rotation);
  return {
    ...fixed(
      thing.toWorld(new Vector3(...spot.at)),
      turned(normal),
      turned(across),
      spot.half,
      `${thing.name}.${name}`,
    ),
    thing,
  };
}

/** Splits "theo.shoulderFar" into its owner, base name and side. Without L or R, the side nearer `from` is meant. */
export function bodyName({ actors }, actor, text, from) {
  const [who, name] = text.includes(".") ? text.split(".") : [actor.name, text];
  const owner = actors.find((one) => one.name === who);
  if (!owner) throw new Error(`"${text}" names nobody and nothing in this plan`);
  const [, base, suffix] = /^(.*?)(L|R|Far)?$/.exec(name);
  if (SIDES.includes(suffix)) return { owner, base, side: suffix };
  const origin = actor.hull[`shoulder${from}`].from;
  const [left, right] = SIDES.map((side) => owner.hull[`shoulder${side}`].from.distanceTo(origin));
  const near = owner === actor ? from : left < right ? "L" : "R";
  return { owner, base, side: suffix ? OTHER_SIDE[near] : near };
}

/** A surface to rest on: { point, normal, half, actors, refresh }. `refresh` follows a body as it moves. */
export function surfaceOf(stage, actor, text, side = "L") {
  if (text === "ground") return GROUND;
  if (text === "floor") return actor.support;
  const [thingName, spot] = text.split(".");
  if (spot && stage.things[thingName]) return spotOf(stage.things[thingName], spot);
  const { owner, base, side: ownerSide } = bodyName(stage, actor, text, side);
  if (!LANDMARKS[base]) throw new Error(`"${text}" is not a gesture or a place on the body`);
  const track = trackLandmark(owner, base, ownerSide);
  const [point, normal] = [new Vector3(), new Vector3()];
  track(point, normal);
  return {
    name: text,
    point,
    normal,
    owner,
    base,
    side: ownerSide,
    actors: [owner],
    refresh: () => track(point, normal),
  };
}

/** A part of the hull as a ball that follows the body. */
export function partOf(actor, name) {
  if (!PARTS[name]) throw new Error(`"${name}" is not a body part; use ${Object.keys(PARTS).join(", ")}`);
  const [capsuleName, share] = PARTS[name];
  const capsule = actor.hull[capsuleName];
  const centre = new Vector3();
  return {
    capsule,
    radius: radiusAt(capsule, share),
    centre: () => centre.lerpVectors(capsule.from, capsule.to, share),
  };
}

/** Returns a function for the unit vector that words describe. Words add up, so "up up out" is mostly up. */
export function directionOf(stage, actor, words, side = "L") {
  const own = (x, y, z) => new Vector3(x, y, z).applyQuaternion(actor.skeleton.base);
  const known = {
    ...{ up: own(0, 1, 0), down: own(0, -1, 0), forward: own(0, 0, 1), back: own(0, 0, -1) },
    ...{ left: own(1, 0, 0), right: own(-1, 0, 0), out: own(SIGN[side], 0, 0), in: own(-SIGN[side], 0, 0) },
    ...{
      sky: SKY,
      floor: SKY.clone().negate(),
      heading: new Vector3(0, 0, 1).applyQuaternion(actor.heading),
    },
  };
  const list = words.split(" ");
  const sum = new Vector3();
  for (const word of list.filter((one) => one !== "lens")) {
    if (!known[word])
      throw new Error(`"${word}" is not a direction; use ${Object.keys(known).join(", ")} or lens`);
    sum.add(known[word]);
  }
  const lensShare = list.filter((word) => word === "lens").length;
  const result = sum.clone().normalize();
  if (lensShare === 0) return () => result;
  return () => result.subVectors(stage.lens, actor.eyes).setLength(lensShare).add(sum).normalize();
}

/** Returns a function for the point that a name stands for: a person's face, a thing, a prop or a surface. */
export function pointOf(stage, actor, text, side) {
  const chest = new Vector3();
  const anchors = {
    lens: () => stage.lens,
    face: () => actor.eyes,
    chest: () => chest.lerpVectors(actor.hull.chest.middle, actor.hull.yoke.middle, 0.2),
    hips: () => actor.hull.hips.middle,
  };
  if (anchors[text]) return { actors: [], at: anchors[text] };
  const other = stage.actors.find(({ name }) => name === text);
  if (other) return { actors: [other], at: () => other.eyes };
  const thing = stage.props[text] ?? stage.things[text];
  if (thing) return { actors: thing.holder ? [thing.holder] : [], at: () => thing.position };
  const surface = surfaceOf(stage, actor, text, side);
  return { actors: surface.actors, at: () => (surface.refresh(), surface.point) };
}
