import { both, leg } from "./legs.js";

const BACK = { base: [-90, 0], rests: ["hips", "back", "head"], bend: 6, nod: 8, arms: "beside" };
const FRONT = { base: [90, 0], arms: "onForearm" };

const onKnee = (lift, knee, more) => leg(lift, 5, knee, "rests", { point: 55, toeOut: 0, ...more });
export const KNEELING = {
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
export const LYING = {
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
