// Named things for an arm to do, in the same words that a plan can use itself.
const angles = (armOut, armForward, armTwist, elbow, palmDown = 15) => ({
  angles: { armOut, armForward, armTwist, elbow, palmDown },
});
const byFace = (at, shape, more) => ({
  near: "face",
  at,
  fingers: "up",
  palm: "forward",
  elbow: "down",
  shape,
  ...more,
});

export const GESTURES = {
  hang: angles(8, 1, -14, 16),
  beside: { on: "floor", upper: "down down down out", fore: "down down down down out" },
  swingForward: angles(10, 10, 2, 28),
  swingBack: angles(12, -17, -8, 16),
  pumpForward: { ...angles(6, 30, -22, 104, 5), shape: "curl" },
  pumpBack: { ...angles(14, -46, -8, 86, 5), shape: "curl" },
  float: { upper: "down down out", fore: "down out", palm: "down", shape: "soft" },
  out: {
    upper: "out out out out down",
    fore: "out out out out out up forward",
    palm: "forward up",
    shape: "open",
  },
  level: { upper: "out", fore: "out", palm: "down", shape: "flat" },
  up: { upper: "up up up out", fore: "up up up out", palm: "forward in", shape: "open" },
  cheer: { upper: "up out", fore: "up up up out", palm: "forward in", shape: "fist" },
  reach: { upper: "forward forward down", fore: "forward", palm: "up in", shape: "soft" },
  wave: { upper: "out down forward", fore: "up up up out", palm: "forward", shape: "open" },
  flex: { upper: "out out out out out forward", fore: "up up up up in", palm: "in down", shape: "fist" },
  guard: byFace([11, -17, 20], "fist", { palm: "in back" }),
  peace: byFace([16, -9, 6], "peace", { fingers: "up up up out" }),
  fingerHeart: byFace([17, -14, 10], "fingerHeart", { palm: "in back" }),
  thumbsUp: { at: [20, 2, 30], palm: "in back", fingers: "forward in", elbow: "down", shape: "thumbsUp" },
  shaka: { at: [26, 8, 22], palm: "back in", fingers: "in up", elbow: "down", shape: "shaka" },
  point: { upper: "out out forward", fore: "out out forward up", palm: "down forward", shape: "point" },
  shadeEyes: {
    near: "face",
    at: [7, 5, 7],
    palm: "down",
    fingers: "in in forward",
    elbow: "out",
    shape: "flat",
  },
  hatBrim: { near: "face", at: [15, 2, 3], palm: "in", fingers: "up", elbow: "out down", shape: "pinch" },
  present: { upper: "down down down out", fore: "out forward", palm: "up", shape: "soft" },
  pocket: { on: "pocket", with: "tucked", fingers: "down down in", elbow: "back out", shape: "pocket" },
  backPocket: { on: "backPocket", with: "tucked", fingers: "down", elbow: "back out", shape: "pocket" },
  forearmOnKnee: {
    rest: "knee",
    fore: "forward forward forward in in",
    palm: "down in back",
    fingers: "forward in down",
  },
  wristOnKnee: { rest: "kneecap", palm: "down", fingers: "forward down", fore: "forward forward forward in" },
  propBehind: { on: "floor", near: "hips", at: [25, 0, -30], fingers: "out back", isStraight: true },
  propBeside: { on: "floor", near: "hips", at: [40, 0, -8], fingers: "out", isStraight: true },
  propAhead: { on: "floor", upper: "floor", fingers: "heading", isStraight: true },
  onForearm: { rest: "floor", upper: "floor", fore: "heading", palm: "floor", shape: "soft" },
  onElbow: { rest: "floor", upper: "floor floor floor up", fore: "down", palm: "floor", shape: "soft" },
};

/** Things that both arms do together: [left, right]. */
export const PAIRED_GESTURES = {
  folded: [
    { on: "bicepsFar", with: "fingers", fingers: "in", ...angles(2, 30, -62, 104, 10), isSeeded: true },
    {
      near: "elbowFar",
      at: [7, 3, -3],
      palm: "back",
      shape: "soft",
      ...angles(2, 16, -66, 96, 10),
      isSeeded: true,
    },
  ],
  clasped: [
    { near: "hips", at: [1, -2, 19], palm: "back", fingers: "in down down" },
    { on: "handFar", fingers: "in down down" },
  ],
  behindBack: [
    { near: "hips", at: [2, 0, -19], palm: "back", ...angles(4, -30, -85, 50), isSeeded: true },
    {
      near: "hips",
      at: [3, 1, -23],
      palm: "back",
      ...angles(4, -34, -85, 50),
      isSeeded: true,
      shape: "curl",
    },
  ],
  prayer: Array(2).fill({
    at: [0.3, -2, 21],
    palm: "in",
    fingers: "up up up forward",
    shape: "flat",
    isExact: true,
  }),
  prayerOverhead: Array(2).fill({
    near: "face",
    at: [0.3, 36, -5],
    palm: "in",
    fingers: "up",
    shape: "flat",
    isExact: true,
  }),
  heart: Array(2).fill({
    at: [6.5, 2, 27],
    palm: "in",
    fingers: "up up in forward",
    elbow: "out down",
    shape: "halfHeart",
    isExact: true,
  }),
  hugKnees: [
    { on: "shin", fingers: "in", elbow: "out" },
    { on: "shin", fingers: "in", elbow: "out" },
  ],
};
