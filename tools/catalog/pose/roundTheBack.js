// An arm to the far side of someone who is alongside goes behind them, not across their front.
import { Vector3 } from "three";
import { scalarGoal } from "./goals.js";
import { ANGLE } from "./skeleton.js";
import { surfaceOf } from "./targets.js";

/** The most that a wrist bends, in degrees, while its hand still looks heavy on a shoulder. */
const EASY_WRIST = 20;

const aheadOf = ({ skeleton }) => new Vector3(0, 0, 1).applyQuaternion(skeleton.base);
const offsetFrom = (owner, actor) => actor.hull.ribs.middle.clone().sub(owner.hull.ribs.middle);
const isAlongside = (actor, owner) =>
  offsetFrom(owner, actor).dot(aheadOf(owner)) < 0.12 && actor.skeleton.base.angleTo(owner.skeleton.base) < 1;

function isFarShoulder(actor, { owner, base, side }) {
  if (base !== "shoulder" || owner === actor || !isAlongside(actor, owner)) return false;
  const outward = owner.hull[`shoulder${side}`].from.clone().sub(owner.hull.yoke.middle).normalize();
  return offsetFrom(owner, actor).dot(outward) < -0.2;
}

/** The surface that a hand goes to. Coming from behind, it could only reach a shoulder's very top by arching. */
export function landingFor(stage, actor, side) {
  const arm = actor.arms[side];
  const surface = surfaceOf(stage, actor, arm.on, side);
  if (arm.with || !isFarShoulder(actor, surface)) return surface;
  return surfaceOf(stage, actor, `${surface.owner.name}.backOfShoulder${surface.side}`, side);
}

export function roundTheBack(actor, side, { owner, name, base }) {
  const isOverShoulder = base === "backOfShoulder";
  if (!isAlongside(actor, owner) || !(isOverShoulder || /(waist|hip|ribs|shoulder)Far$/.test(name)))
    return [];
  const [ahead, offset] = [aheadOf(owner), new Vector3()];
  const forearm = actor.hull[`forearm${side}`].middle;
  const inFront = () => Math.max(0, offset.subVectors(forearm, owner.hull.ribs.middle).dot(ahead));
  const arch = () => Math.max(0, actor.skeleton.angles[ANGLE[`wristFlex${side}`]] - EASY_WRIST);
  return [
    scalarGoal([actor, owner], 1, inFront),
    ...(isOverShoulder ? [scalarGoal([actor], 0.002, arch)] : []),
  ];
}
