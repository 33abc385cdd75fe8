import { both, leg } from "./legs.js";

const swing = (left, right) => ({ left, right });

export const STANDING = {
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

export const LEANING = {
  leanSide: { L: leg(-2, -6, 2), R: leg(28, -22, 38, "toes", { toeOut: 22, point: 38 }), bank: 8, side: -4 },
  leanBack: { L: leg(8, 2, 3), R: leg(12, 5, 10, "flat", { toeOut: 18 }), pitch: -7, bend: 6 },
  leanFootUp: { L: leg(8, -1, 3), R: leg(42, 5, 100, "air", { point: 20 }), pitch: -7, bend: 7 },
  leanForward: { L: leg(24, 1, 3), R: leg(28, 2, 34, "toes", { point: 5 }), pitch: 28, bend: 16 },
  perch: { L: leg(22, 0, 4), R: leg(31, -13, 12, "heel", { point: 15 }), pitch: -2, bend: 6 },
  incline: { ...both(leg(0, 3, 2, "toes", { point: -18 })), pitch: 45 },
};

export const WALKING = {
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
