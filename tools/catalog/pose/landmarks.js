// Places on a dressed body that a hand can go to. Each is found by a ray from inside, written for the left side.
import { Vector3 } from "three";
import { BONE, BONES } from "../figure/bones.js";

const TRUNK = ["trunk", "thigh"];
const onTrunk = (rise, x, outward, hand) => ({ trunk: [x, rise], outward, areas: TRUNK, hand });
const onLimb = (from, to, share, outward, hand) => ({ limb: [from, to, share], outward, hand });
const onHead = (offset, outward, hand, areas = ["head"]) => ({ head: offset, outward, areas, hand });
/** Reaching across the body, only the fingers land, so that the elbow can stay down. */
const ACROSS = { with: "fingers", upper: "down down down forward" };
const HAIR = ["head", "hair"];
const inHair = (outward, hand) => ({ ...onHead([0, 0.03, -0.07], outward, hand, HAIR), isInHair: true });

// `hand` is how one's own hand naturally lies there, `farHand` the opposite one, and `guestHand` someone else's.
// Trunk heights run from 0 at the hips to 1 at the shoulders.
export const LANDMARKS = {
  hip: onTrunk(0.2, 0, [1, 0.2, 0.2], {
    with: "web",
    shape: "span",
    fingers: "forward forward in in down",
    elbow: "out out out back",
  }),
  waist: onTrunk(0.38, 0, [1, 0.15, 0.15], {
    with: "web",
    shape: "span",
    fingers: "forward in",
    elbow: "out",
  }),
  ribs: onTrunk(0.58, 0, [1, 0, 0]),
  underArm: {
    ...onTrunk(0.56, 0.03, [0.8, 0, 0.8]),
    farHand: { with: "buried", shape: "buried", fingers: "in in back" },
  },
  belly: onTrunk(0.3, 0.03, [0.1, 0, 1], { fingers: "in" }),
  chest: {
    ...onTrunk(0.92, 0.02, [0, 0.35, 1], { fingers: "in up", upper: "down down down down forward" }),
    guestHand: { with: "fingers" },
  },
  collar: onTrunk(1, 0.025, [0, 0.55, 1], {
    fingers: "in up up",
    with: "fingertips",
    shape: "soft",
    elbow: "down",
  }),
  lapel: onTrunk(0.88, 0.035, [0, 0.3, 1], {
    fingers: "in up up",
    with: "pinch",
    shape: "curl",
    elbow: "down",
  }),
  back: onTrunk(0.72, 0.06, [0.1, 0, -1]),
  lowerBack: onTrunk(0.3, 0.05, [0.15, 0, -1], { fingers: "in down", elbow: "out back" }),
  pocket: onTrunk(-0.115, 0.07, [0.68, 0, 0.8]),
  backPocket: onTrunk(-0.11, 0.08, [0.35, 0, -1]),
  shoulder: {
    limb: ["arm", "collar", 0.12],
    outward: [0.35, 1, 0],
    areas: ["trunk", "arm"],
    guestHand: { with: "fingers" },
    farHand: { ...ACROSS, with: "fingertips" },
  },
  backOfShoulder: {
    limb: ["arm", "collar", 0.05],
    outward: [0.5, 0.85, -0.3],
    areas: ["trunk", "arm"],
    guestHand: { with: "roots", shape: "draped" },
  },
  upperArm: { ...onLimb("arm", "forearm", 0.5, [1, 0.8, 0.7]), farHand: ACROSS },
  biceps: { ...onLimb("arm", "forearm", 0.7, [0.4, 0.4, 1]), farHand: ACROSS },
  elbow: { ...onLimb("arm", "forearm", 0.97, [0.5, 0.3, -1]), areas: ["arm", "forearm"], farHand: ACROSS },
  forearm: onLimb("forearm", "hand", 0.45, [1, 0.9, 0]),
  wrist: onLimb("forearm", "hand", 0.88, [1, 0.9, 0]),
  hand: onLimb("hand", "middle1", 0.65, [1, 0.9, 0]),
  thigh: { ...onLimb("thigh", "shin", 0.55, [0.15, 0, 1]), staysOnTop: true },
  outerThigh: onLimb("thigh", "shin", 0.4, [1, 0, 0.1]),
  underThigh: onLimb("thigh", "shin", 0.68, [0.5, 0, -1]),
  knee: { ...onLimb("thigh", "shin", 0.9, [0.05, 0, 1]), areas: ["thigh", "shin"], staysOnTop: true },
  kneecap: { ...onLimb("thigh", "shin", 1, [0, 0, 1]), areas: ["thigh", "shin"] },
  shin: onLimb("shin", "foot", 0.3, [0.3, 0, 1]),
  ankle: onLimb("shin", "foot", 0.85, [0.6, 0, 1]),
  foot: onLimb("foot", "toes", 0.65, [0.1, 1, 0.4]),
  neck: {
    limb: ["neck", "head", 0.2],
    outward: [1, 0.1, -0.1],
    areas: ["neck"],
    hand: { fingers: "back up", with: "fingertips", elbow: "down" },
  },
  nape: {
    limb: ["neck", "head", 0.6],
    outward: [0.45, 0, -1],
    areas: ["neck"],
    hand: { fingers: "in", with: "fingers", elbow: "out forward" },
  },
  cheek: onHead([0, -0.058, -0.04], [1, -0.4, 0.5], {
    with: "fingers",
    fingers: "up up back",
    elbow: "down",
  }),
  jaw: onHead([0, -0.06, -0.04], [0.8, -0.8, 0.4], {
    with: "knuckles",
    shape: "propping",
    palm: "back in",
    elbow: "down",
  }),
  chin: onHead([0.004, -0.07, -0.015], [0.1, -1, 0.3], {
    with: "knuckles",
    shape: "propping",
    palm: "back in",
    elbow: "down",
  }),
  lips: onHead([0, -0.068, -0.03], [0, 0, 1], {
    with: "fingertips",
    shape: "soft",
    fingers: "up up in",
    elbow: "down",
  }),
  nose: onHead([0, -0.03, -0.03], [0, 0, 1]),
  forehead: onHead([0, 0.05, -0.05], [0, 0.35, 1], { with: "fingers", fingers: "in", elbow: "out" }, HAIR),
  temple: onHead(
    [0, 0.02, -0.04],
    [1, 0.1, 0.35],
    { with: "fingertips", shape: "relaxed", fingers: "up up back", elbow: "down out" },
    HAIR,
  ),
  ear: onHead(
    [0, -0.005, -0.075],
    [1, -0.1, 0.4],
    { with: "fingertips", shape: "relaxed", fingers: "up up back", elbow: "down" },
    HAIR,
  ),
  hair: inHair([0.8, 0.7, 0.35], { with: "roots", fingers: "back in up", elbow: "out forward" }),
  brim: {
    ...onHead([0, 0, 0], [0.8, 0, 0.6], {
      with: "pinch",
      shape: "pinch",
      fingers: "up",
      upper: "down forward out",
    }),
    isOnHat: true,
  },
  crown: inHair([0.2, 1, 0], { fingers: "in", elbow: "out" }),
  backOfHead: onHead([0, 0.01, -0.07], [0.45, 0.1, -1], { fingers: "in", elbow: "out" }, HAIR),
};

function rayStart({ joints, jointAt, person }, { trunk, limb, head }) {
  if (head)
    return jointAt("eye.L____head")
      .setX(0)
      .add(new Vector3(...head));
  if (limb)
    return (joints[`${limb[0]}L`] ?? joints[limb[0]])
      .clone()
      .lerp(joints[`${limb[1]}L`] ?? joints[limb[1]], limb[2]);
  // Men's hips and pockets sit lower, and their longer arms would flare at a woman's height.
  const rise = trunk[1] - (person.sex === "male" && trunk[1] < 0.25 ? 0.08 : 0);
  return joints.thighL
    .clone()
    .lerp(joints.armL, rise)
    .setX(trunk[0])
    .setZ(joints.thighL.z + 0.01);
}

/** The point of a hat, or failing that the hair, that stands out furthest in a direction. */
function furthestAbove({ hair }, eyes, outward) {
  const [point, furthest] = [new Vector3(), eyes.clone()];
  for (const { positions } of hair)
    for (let i = 0; i < positions.length; i += 3)
      if (point.fromArray(positions, i).y > eyes.y - 0.02 && point.dot(outward) > furthest.dot(outward))
        furthest.copy(point);
  return furthest;
}

/** Women's trousers have their pockets this much higher, but a hand can only go there when no hem hangs over them. */
const HIGH_POCKET = 0.07;
const showsHighWaist = ({ body, clothes: [outermost] }) =>
  body.person.sex === "female" && outermost.garment === "bottom";

const carried = new Vector3();

/** A hand rests on whichever side of a thigh is uppermost, however the leg is turned. */
const trackThighTop = (skeleton, thigh, centre, front, radius) => (point, normal) => {
  carried.subVectors(skeleton.at[thigh + 1], skeleton.at[thigh]).normalize();
  normal.set(0, 2, 0).addScaledVector(carried, -2 * carried.y);
  normal.addScaledVector(carried.copy(front).applyQuaternion(skeleton.spin[thigh]), 0.7).normalize();
  skeleton.carry(thigh, centre, point).addScaledVector(normal, radius);
};

/** Returns a function that writes a landmark's posed point and outward normal. */
export function trackLandmark({ figure, skeleton, probe }, name, side) {
  const landmark = LANDMARKS[name];
  const start = rayStart(figure.body, landmark);
  if (name === "pocket" && showsHighWaist(figure)) start.y += HIGH_POCKET;
  const outward = new Vector3(...landmark.outward).normalize();
  if (landmark.limb && !landmark.areas) {
    const [from, to] = landmark.limb.map((joint) => figure.body.joints[`${joint}L`]);
    outward.projectOnPlane(to.clone().sub(from)).normalize();
  }
  if (side === "R") [start.x, outward.x] = [-start.x, -outward.x];
  const { distance, weights } = probe(start, outward, landmark.areas ?? [landmark.limb[0]]);
  if (landmark.staysOnTop) return trackThighTop(skeleton, BONE[`thigh${side}`], start, outward, distance);
  const rest = landmark.isOnHat
    ? furthestAbove(figure, start, outward)
    : start.addScaledVector(outward, distance);
  const bones = BONES.flatMap((_, bone) =>
    weights[bone] > 0.08 && !/[123][LR]$/.test(BONES[bone].name) ? [bone] : [],
  );
  const total = bones.reduce((sum, bone) => sum + weights[bone], 0);
  return (point, normal) => {
    point.set(0, 0, 0);
    normal.set(0, 0, 0);
    for (const bone of bones) {
      point.addScaledVector(skeleton.carry(bone, rest, carried), weights[bone] / total);
      normal.addScaledVector(carried.copy(outward).applyQuaternion(skeleton.spin[bone]), weights[bone]);
    }
    normal.normalize();
  };
}
