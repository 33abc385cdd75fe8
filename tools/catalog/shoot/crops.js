// What each crop keeps in frame, and which crop a finished framing really shows.
import { Vector3 } from "three";
import { BONE, SIDES } from "../figure/bones.js";
import { radiusAt } from "../pose/hull.js";
import { project } from "./camera.js";

const HEAD = ["head", "jaw", "neck"];
const ARMS = ["shoulder", "arm", "forearm", "hand"];
const UPPER = [...HEAD, "yoke", "chest", "shoulder"];

// `cut` is the capsule, and how far along it, that the bottom edge passes through.
export const CROPS = {
  wide: { fill: 0.5 },
  full: { fill: 0.86 },
  threeQuarter: {
    keeps: [...UPPER, ...ARMS, "ribs", "belly", "hips"],
    cut: ["thigh", 0.42],
    seatedCut: ["shin", 0.42],
  },
  half: { keeps: [...UPPER, "ribs", "arm"], cut: ["hips", 0.5] },
  chest: { keeps: UPPER, cut: ["ribs", 0.5] },
  headshot: { keeps: HEAD, cut: ["chest", 0.5] },
  hands: { keeps: ["hand"], fill: 0.72 },
};

const ball = (centre, radius) => ({ centre: centre.clone(), radius });
const along = (capsule, share) => capsule.from.clone().lerp(capsule.to, share);

export function faceBall({ eyes, hull }) {
  return ball(eyes.clone().lerp(hull.jaw.to, 0.3), 0.07);
}

function headroom({ figure, skeleton }) {
  const top = new Vector3();
  let width = 0;
  for (const { positions } of [figure.body, ...figure.hair])
    for (let i = 0; i < positions.length; i += 3) {
      if (positions[i + 1] > top.y) top.fromArray(positions, i);
      if (positions[i + 1] > figure.body.joints.head.y) width = Math.max(width, Math.abs(positions[i]));
    }
  const middle = top.setX(0).setY(top.y - 0.1);
  return [-1, 1].map((side) =>
    ball(skeleton.carry(BONE.head, middle.clone().setX(side * Math.max(0, width - 0.1))), 0.1),
  );
}

export const propBalls = (prop) =>
  (prop.model.solids ?? []).flatMap(({ box, at = [0, 0, 0], from, to, radius }) =>
    box
      ? [-0.5, 0.5].flatMap((side) =>
          [-0.5, 0.5].map((rise) =>
            ball(
              prop.toWorld(new Vector3(box[0] * side, box[1] * rise, box[2] * side).add(new Vector3(...at))),
              0.02,
            ),
          ),
        )
      : [from, to].map((end) => ball(prop.toWorld(new Vector3(...end)), radius + 0.015)),
  );

/** The balls that a crop must show whole, and the points that its bottom edge should pass through. */
export function cropContent(stage, name) {
  const crop = CROPS[name];
  if (!crop) throw new Error(`"${name}" is not a crop; use ${Object.keys(CROPS).join(", ")}`);
  const kept = [];
  const cuts = [];
  for (const actor of stage.actors) {
    const [cutKind, cutShare] =
      (["sitting", "kneeling"].includes(actor.stance.kind) && crop.seatedCut) || crop.cut || [];
    const cutPoints = actor.capsules
      .filter(({ kind }) => kind === cutKind)
      .map((capsule) => along(capsule, cutShare));
    cuts.push(...cutPoints);
    const cutHeight = Math.min(...cutPoints.map(({ y }) => y));
    // A hand with a job stays in the picture, with its elbow, wherever it is above the cut.
    const isBusy = (side) => {
      const arm = actor.arms[side];
      const margin = name === "half" ? -0.1 : 0.03;
      const isAbove =
        actor.hull[`hand${side}`].to.y > cutHeight + margin ||
        (actor.stance.kind === "lying" && name === "half");
      return cutKind && (arm.hold || ((!arm.angles || arm.isSeeded) && isAbove));
    };
    for (const capsule of actor.capsules) {
      const { kind, side, isArm } = capsule;
      const isKept =
        !crop.keeps ||
        crop.keeps.includes(kind) ||
        (isArm && isBusy(side) && (kind === "hand" || name === "half"));
      if (isKept)
        kept.push(
          ...[0, 1].map((end) =>
            ball(
              along(capsule, end),
              radiusAt(capsule, end) + (kind === "hand" || kind === "foot" ? 0.05 * end + 0.01 : 0),
            ),
          ),
        );
    }
    if (!crop.keeps && actor.stance.air)
      kept.push(ball(actor.hull.hips.middle.clone().setY(actor.support.point.y), 0.02));
    if (name !== "hands") kept.push(...headroom(actor));
  }
  const shown = [
    ...Object.values(stage.props),
    ...Object.values(stage.things).filter(
      (thing) => (thing.isProp && name === "hands") || stage.plan.camera?.keep?.includes(thing.name),
    ),
  ];
  return { crop, kept: [...kept, ...shown.flatMap(propBalls)], cuts };
}

export function isInFrame(camera, point, margin = 0) {
  const { x, y, depth, scale } = project(camera, point);
  return depth > 0.05 && Math.abs(x) + (margin * scale) / 0.75 < 1 && Math.abs(y) + margin * scale < 1;
}

/** The joints at which a picture's edge must not fall. */
export const cuttableJoints = ({ actors }) =>
  actors.flatMap(({ skeleton }) =>
    SIDES.flatMap((side) => ["hand", "shin", "foot"].map((bone) => skeleton.at[BONE[bone + side]])),
  );

function isBehindFurniture({ things }, camera, point) {
  const toLens = camera.eye.clone().sub(point).normalize();
  const samples = Array.from({ length: 120 }, (_, step) =>
    point.clone().addScaledVector(toLens, 0.1 + step * 0.012),
  );
  return Object.values(things).some((thing) => samples.some((sample) => thing.distance(sample) < 0));
}

/** The crop that the lead figure really has in the picture. */
export function measureCrop(stage, camera) {
  const [{ hull, eyes }] = stage.actors;
  const shows = (point) => isInFrame(camera, point);
  if (!shows(eyes)) return "hands";
  if (stage.actors.every((actor) => SIDES.every((side) => shows(actor.hull[`foot${side}`].to)))) {
    const points = stage.actors.flatMap(({ capsules }) => capsules.map(({ to }) => project(camera, to)));
    const extent = (axis) =>
      Math.max(...points.map((point) => point[axis])) - Math.min(...points.map((point) => point[axis]));
    return Math.max(extent("x"), extent("y")) < 1.08 ? "wide" : "full";
  }
  // Legs under a table don't count as being in the picture.
  const isSeen = (point) => shows(point) && !isBehindFurniture(stage, camera, point);
  if (SIDES.some((side) => isSeen(along(hull[`shin${side}`], 0.15)))) return "belowKnees";
  if (SIDES.some((side) => isSeen(hull[`thigh${side}`].from))) return "threeQuarter";
  if (shows(hull.belly.middle)) return "half";
  return shows(along(hull.ribs, 0.5).lerp(hull.chest.middle, 0.5)) ? "chest" : "headshot";
}
