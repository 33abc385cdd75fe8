import { both, leg } from "./legs.js";

const SEAT = ["seatL", "seatR"];
const seated = (legs, more) => ({ ...legs, rests: SEAT, arms: "thigh", pitch: -8, bend: 10, ...more });
export const SITTING = {
  sit: seated({ L: leg(78, 7, 92), R: leg(74, 7, 74) }),
  sitForward: seated(both(leg(98, 17, 92, "flat", { toeOut: 12 })), {
    pitch: 14,
    bend: 22,
    arms: "forearmOnKnee",
  }),
  sitBack: seated({ L: leg(58, 10, 66), R: leg(54, 9, 44) }, { pitch: -24, bend: 12 }),
  legsCrossed: seated(
    { L: leg(74, -11, 84, "flat", { toeOut: 6 }), R: leg(102, -21, 86, "air", { point: 32, toeOut: 10 }) },
    { stacksKnees: true },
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
const tucked = (...angles) => ({ ...folded(...angles), foot: "side" });
const planted = (lift, out, knee) => leg(lift, out, knee, "flat", { isOnSeat: true });
const long = (lift, out, knee = 6) => leg(lift, out, knee, "heel", { point: 24, toeOut: 14, isOnSeat: true });
export const FLOOR_SITTING = {
  crossLegged: seated(
    { L: tucked(92, 42, 138, 66), R: tucked(88, 38, 122, 68) },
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
