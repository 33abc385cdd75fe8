// Starting points for a body. The solver keeps near these angles while it meets the supports and contacts.
// `base` lays the body down ([forward, toward its left] degrees), `rests` are the parts that carry the weight,
// `weight` is the share over the left foot, and a leg's `foot` is flat, toes, tip, heel, rests or air.
const leg = (lift, out, knee, foot = "flat", more = {}) => ({ lift, out, knee, foot, toeOut: 9, ...more });
const both = (one) => ({ L: one, R: one });
const SEAT = ["seatL", "seatR"];
const BACK = { base: [-90, 0], rests: ["hips", "back", "head"], bend: 6, nod: 8, arms: "beside" };
const FRONT = { base: [90, 0], arms: "onForearm" };
const swing = (left, right) => ({ left, right });

const STANDING = {
  stand: { ...both(leg(1, 2.5, 4)), weight: 0.5 },
  relaxed: {
    L: leg(-1, -10, 2),
    R: leg(14, 15, 24, "flat", { toeOut: 20 }),
    bank: -7,
    side: 13,
    weight: 0.8,
  },
  wide: { ...both(leg(1, 11, 3, "flat", { toeOut: 14 })), weight: 0.5 },
  footForward: {
    L: leg(-4, -8, 2, "flat", { toeOut: 24 }),
    R: leg(20, 7, 10),
    bank: -5,
    side: 10,
    weight: 0.8,
  },
  kneePop: {
    L: leg(-1, -10, 1),
    R: leg(26, 10, 52, "toes", { toeOut: -4, point: 20 }),
    bank: -7,
    side: 13,
    weight: 0.88,
  },
  anklesCrossed: {
    L: leg(-4, -11, 2),
    R: leg(27, -19, 36, "toes", { toeOut: 22, point: 38 }),
    bank: -4,
    side: 8,
    weight: 0.85,
  },
  tiptoe: { ...both(leg(0, 1, 2, "toes", { point: 32 })), weight: 0.5 },
  heelFlick: { L: leg(2, -3, 4), R: leg(-6, 2, 92, "air", { point: 35 }), weight: 1 },
  footUp: { L: leg(4, 0, 4), R: leg(68, 8, 80), pitch: 6 },
  kneeLift: { L: leg(0, -3, 3), R: leg(88, 3, 95, "air", { point: 25 }), weight: 1 },
  tree: {
    L: leg(0, -4, 1),
    R: leg(24, 52, 132, "air", { toeOut: 70, point: 40 }),
    weight: 1,
    touch: ["heelR thighL"],
  },
  lunge: { L: leg(68, 5, 74), R: leg(-24, 5, 22, "toes", { point: -12 }), pitch: 8, bend: -8 },
  warrior: {
    L: leg(34, 56, 76, "flat", { toeOut: 62 }),
    R: leg(0, 40, 2, "flat", { toeOut: -5, roll: -20 }),
  },
  halfSquat: { ...both(leg(68, 14, 68, "flat", { toeOut: 14 })), pitch: 26, weight: 0.5 },
  hinge: { ...both(leg(72, 5, 22)), pitch: 55, weight: 0.5 },
  jump: {
    L: leg(28, 8, 105, "air", { point: 40 }),
    R: leg(8, 8, 85, "air", { point: 40 }),
    bend: -8,
    air: 32,
  },
  starJump: { ...both(leg(4, 27, 8, "air", { point: 40 })), air: 30 },
  leap: {
    L: leg(55, 4, 48, "air", { point: 35 }),
    R: leg(-28, 4, 50, "air", { point: 45 }),
    pitch: 8,
    air: 28,
  },
  piggyback: { ...both(leg(82, 34, 82, "air", { point: 25, toeOut: 18 })), pitch: 14, bend: 12, air: 62 },
};

const LEANING = {
  leanSide: { L: leg(-2, -6, 2), R: leg(28, -22, 38, "toes", { toeOut: 22, point: 38 }), bank: 8, side: -4 },
  leanBack: { L: leg(8, 2, 3), R: leg(12, 5, 10, "flat", { toeOut: 18 }), pitch: -7, bend: 6 },
  leanFootUp: { L: leg(8, -1, 3), R: leg(42, 5, 100, "air", { point: 20 }), pitch: -7, bend: 7 },
  leanForward: { L: leg(24, 1, 3), R: leg(28, 2, 34, "toes", { point: 5 }), pitch: 28, bend: 16 },
  perch: { L: leg(22, 0, 4), R: leg(31, -13, 12, "heel", { point: 15 }), pitch: -2, bend: 6 },
  incline: { ...both(leg(0, 3, 2, "toes", { point: -18 })), pitch: 45 },
};

const WALKING = {
  stroll: {
    L: leg(17, 0, 6, "flat"),
    R: leg(-9, 0, 30, "toes", { point: 4 }),
    yaw: -3,
    twist: 4,
    ...swing("swingBack", "swingForward"),
  },
  walk: {
    L: leg(24, 0, 5, "heel", { point: 2 }),
    R: leg(-14, 0, 18, "toes", { point: 0 }),
    pitch: 2,
    yaw: -4,
    twist: 6,
    ...swing("swingBack", "swingForward"),
  },
  stride: {
    L: leg(31, 0, 4, "heel", { point: 4 }),
    R: leg(-19, 0, 16, "toes", { point: 2 }),
    pitch: 3,
    yaw: -5,
    twist: 8,
    ...swing("swingBack", "swingForward"),
  },
  catwalk: {
    L: leg(15, -11, 3),
    R: leg(-8, 3, 42, "toes", { point: 14 }),
    bank: -4,
    side: 7,
    twist: 6,
    ...swing("swingBack", "swingForward"),
  },
  midStep: {
    L: leg(-2, -3, 5),
    R: leg(26, 0, 58, "air", { point: 18 }),
    pitch: 2,
    ...swing("swingForward", "swingBack"),
  },
  run: {
    L: leg(66, 1, 84, "air", { point: 10 }),
    R: leg(-8, 1, 18, "toes", { point: 18 }),
    pitch: 10,
    twist: 14,
    ...swing("pumpBack", "pumpForward"),
  },
  climb: {
    L: leg(52, 2, 62),
    R: leg(-2, 2, 10, "toes", { point: 5 }),
    pitch: 7,
    ...swing("swingBack", "swingForward"),
  },
};

const seated = (legs, more) => ({ ...legs, rests: SEAT, arms: "thigh", pitch: -8, bend: 10, ...more });
const SITTING = {
  sit: seated({ L: leg(78, 7, 92), R: leg(74, 7, 74) }),
  sitForward: seated(both(leg(98, 17, 92, "flat", { toeOut: 12 })), {
    pitch: 14,
    bend: 22,
    arms: "forearmOnKnee",
  }),
  sitBack: seated({ L: leg(58, 10, 66), R: leg(54, 9, 44) }, { pitch: -24, bend: 12 }),
  legsCrossed: seated(
    { L: leg(74, -5, 88), R: leg(98, -17, 78, "air", { point: 28 }) },
    { touch: ["thighR kneeL"] },
  ),
  ankleOnKnee: seated(
    { L: leg(70, 6, 86), R: leg(88, 26, 100, "air", { toeOut: 72, point: 12 }) },
    { pitch: -15, touch: ["ankleR kneeL"] },
  ),
  sitLong: seated(
    { L: leg(56, -3, 22, "heel", { point: 22 }), R: leg(63, -10, 24, "air", { point: 25 }) },
    { pitch: -14, touch: ["ankleR ankleL"] },
  ),
  sitSlant: seated({
    L: leg(78, -8, 96, "toes", { toeOut: -24, point: 12 }),
    R: leg(78, 3, 92, "toes", { toeOut: 22, point: 14 }),
  }),
  dangle: seated({ L: leg(80, 4, 88, "air", { point: 28 }), R: leg(80, 4, 62, "air", { point: 28 }) }),
  sitKneeUp: seated(
    { L: leg(74, 8, 84), R: leg(125, 6, 142, "flat", { isOnSeat: true }) },
    { pitch: -16, bend: 20, right: "wristOnKnee" },
  ),
};

const folded = (lift, out, knee, toeOut) =>
  leg(lift, out, knee, "rests", { toeOut, point: 30, isOnSeat: true });
const planted = (lift, out, knee) => leg(lift, out, knee, "flat", { isOnSeat: true });
const long = (lift, out, knee = 6) => leg(lift, out, knee, "heel", { point: 24, toeOut: 14, isOnSeat: true });
const FLOOR_SITTING = {
  crossLegged: seated(
    { L: folded(92, 42, 138, 66), R: folded(88, 38, 122, 68) },
    { pitch: -10, bend: 14, arms: "knee" },
  ),
  legsOut: seated({ L: long(60, 2), R: long(64, 3, 14) }, { pitch: -32, bend: 10, arms: "propBehind" }),
  kneesUp: seated(both(planted(112, 7, 112)), { pitch: -24, bend: 28, arms: "shin" }),
  oneKneeUp: seated(
    { L: long(64, 4), R: planted(108, 6, 110) },
    { pitch: -28, bend: 16, left: "propBehind", right: "wristOnKnee" },
  ),
  halfCrossed: seated(
    { L: folded(76, 42, 128, 66), R: planted(116, 10, 118) },
    { pitch: -20, bend: 22, left: "propBeside", right: "wristOnKnee" },
  ),
  sideSit: seated(
    { L: folded(78, 30, 128, 70), R: folded(62, 6, 132, -38) },
    { rests: ["seatL", "kneeL"], bank: 18, side: -12, left: "propBeside", right: "thigh" },
  ),
  straddle: seated(both(long(78, 36)), { pitch: -8, bend: 14 }),
};

const onKnee = (lift, knee, more) => leg(lift, 5, knee, "rests", { point: 55, toeOut: 0, ...more });
const KNEELING = {
  kneel: { ...both(onKnee(4, 96)), rests: ["kneeL", "kneeR"] },
  onHeels: { ...both(onKnee(66, 156)), pitch: -2, bend: 4, rests: ["kneeL", "kneeR"], arms: "thigh" },
  oneKnee: {
    L: leg(86, 8, 90),
    R: leg(-2, 4, 100, "tip", { point: -12, toeOut: 0 }),
    pitch: 2,
    rests: ["kneeR"],
  },
  kneeLow: {
    L: leg(120, 14, 130),
    R: leg(66, 10, 152, "toes", { point: -28 }),
    pitch: 6,
    bend: 18,
    rests: ["kneeR"],
  },
  lowLunge: { L: leg(104, 6, 98), R: onKnee(-26, 56), pitch: 12, bend: -16, rests: ["kneeR"] },
  crouch: {
    ...both(leg(108, 20, 150, "toes", { point: -26, toeOut: 14 })),
    pitch: 8,
    bend: 20,
    weight: 0.5,
    arms: "forearmOnKnee",
  },
  crouchSplit: {
    L: leg(122, 16, 136),
    R: leg(88, 20, 153, "toes", { point: -26, toeOut: 14 }),
    pitch: 8,
    bend: 20,
    weight: 0.42,
    left: "forearmOnKnee",
    right: "thigh",
  },
  squat: { ...both(leg(116, 26, 118, "flat", { toeOut: 18 })), pitch: 24, bend: 6, weight: 0.5 },
  allFours: { ...both(onKnee(82, 92)), pitch: 80, rests: ["kneeL", "kneeR"], arms: "propAhead" },
};

const lyingLeg = (lift, out, knee, foot, point = 28) => leg(lift, out, knee, foot, { point, isOnSeat: true });
const PLANK = both(lyingLeg(2, 2, 1, "toes", -18));
const LYING = {
  back: { ...BACK, L: lyingLeg(0, -1, 5, "heel"), R: lyingLeg(3, 0, 12, "heel") },
  backKneeUp: { ...BACK, L: lyingLeg(0, 1, 5, "heel"), R: lyingLeg(48, 0, 104, "flat") },
  backKneesUp: { ...BACK, ...both(lyingLeg(50, 3, 106, "flat")) },
  recline: {
    ...BACK,
    L: lyingLeg(20, 1, 5, "heel"),
    R: lyingLeg(66, 2, 98, "flat"),
    pitch: 20,
    bend: 26,
    rests: ["seat"],
    arms: "onElbow",
  },
  lounge: {
    ...BACK,
    L: lyingLeg(30, 1, 6, "heel"),
    R: lyingLeg(72, 1, 88, "flat"),
    pitch: 30,
    bend: 12,
    rests: ["seat"],
  },
  bridge: {
    ...BACK,
    ...both(lyingLeg(-4, 4, 98, "flat")),
    pitch: -26,
    nod: 30,
    rests: ["shoulderL", "shoulderR", "head"],
  },
  boat: { ...BACK, ...both(lyingLeg(88, 0, 35, "air")), pitch: 36, bend: 12, rests: ["seat"] },
  front: {
    ...FRONT,
    L: lyingLeg(-6, 3, 6, "rests", 55),
    R: lyingLeg(-6, 3, 10, "rests", 55),
    pitch: -12,
    bend: -34,
    rests: ["hips", "kneeL", "kneeR"],
  },
  anklesUp: {
    ...FRONT,
    L: lyingLeg(-6, 4, 108, "air", 40),
    R: lyingLeg(-6, 4, 84, "air", 40),
    pitch: -12,
    bend: -34,
    rests: ["hips", "kneeL", "kneeR"],
  },
  cobra: {
    ...FRONT,
    ...both(lyingLeg(-22, 3, 4, "rests", 58)),
    pitch: -28,
    bend: -38,
    rests: ["thighL", "thighR"],
    arms: "propAhead",
  },
  plank: { ...FRONT, ...PLANK, pitch: -8 },
  highPlank: { ...FRONT, ...PLANK, pitch: -19, arms: "propAhead" },
  side: {
    base: [0, 90],
    L: lyingLeg(14, 14, 22, "rests"),
    R: lyingLeg(48, -26, 72, "rests"),
    bank: -16,
    side: -26,
    rests: ["hipL", "kneeL"],
    left: "onForearm",
    right: "outerThigh",
  },
  sidePlank: {
    base: [0, 90],
    L: lyingLeg(0, -2, 1, "rests", 0),
    R: lyingLeg(0, -4, 1, "air", 0),
    bank: -16,
    left: "onForearm",
    right: "hip",
  },
};

const tagged = (kind, stances) =>
  Object.entries(stances).map(([name, stance]) => [name, { kind, ...stance }]);
export const STANCES = Object.fromEntries([
  ...tagged("standing", STANDING),
  ...tagged("leaning", LEANING),
  ...tagged("walking", WALKING),
  ...tagged("sitting", { ...SITTING, ...FLOOR_SITTING }),
  ...tagged("kneeling", KNEELING),
  ...tagged("lying", LYING),
]);

const OTHER = { L: "R", R: "L" };
const swapSides = (text) => text.replace(/[LR]\b/g, (side) => OTHER[side]);

/** The same stance on the other side. */
export function flipped(stance) {
  const { L, R, left, right, base = [0, 0], weight, rests, touch } = stance;
  const negated = ["bank", "side", "yaw", "twist"].map((name) => [name, -(stance[name] ?? 0)]);
  return {
    ...stance,
    ...Object.fromEntries(negated),
    ...{ L: R, R: L, left: right, right: left, base: [base[0], -base[1]] },
    weight: weight === undefined ? undefined : 1 - weight,
    rests: rests?.map(swapSides),
    touch: touch?.map(swapSides),
  };
}
