// `age`, `muscle` and `weight` run from -1 (or 0 for age) to 1. `shape` adds MakeHuman targets.
// `accent` colours their hats. `face` and `hair` are read by head/, in millimetres; `hair.tied` is the style when it is tied back.
import { FACES } from "./head/castFaces.js";

const CAUCASIAN = { caucasian: 1 };
const AFRICAN = { african: 0.85, caucasian: 0.15 };
const ASIAN = { asian: 0.85, caucasian: 0.15 };
const MIXED = { caucasian: 0.55, african: 0.2, asian: 0.25 };

const SHARED_SHAPE = {
  "neck/neck-scale-depth-less": 0.35,
  "neck/neck-double-less": 0.5,
  "nose/nose-point-up": 0.2,
  "torso/torso-muscle-dorsi-decr": 0.4,
  "torso/torso-scale-depth-decr": 0.15,
  "measure/measure-upperarm-decrease": 0.15,
  "armslegs/l-upperarm-shoulder-muscle-decr": 0.3,
  "armslegs/r-upperarm-shoulder-muscle-decr": 0.3,
};
const DEFAULTS = {
  female: {
    shape: { "head/head-oval": 0.15, "nose/nose-scale-horiz-decr": 0.3, "neck/neck-scale-horiz-less": 0.3 },
  },
  male: {
    shape: {
      "nose/nose-scale-vert-decr": 0.25,
      "nose/nose-scale-depth-decr": 0.15,
      "torso/torso-muscle-pectoral-decr": 0.35,
      "measure/measure-bust-decrease": 0.25,
      "chin/chin-width-max": 0.15,
      "neck/neck-scale-horiz-less": 0.2,
      "chin/chin-prominent-more": 0.2,
    },
  },
};

const member =
  (sex) =>
  (height, origin, skin, { shape, ...more }) => ({
    sex,
    height,
    origin,
    skin,
    shape: { ...SHARED_SHAPE, ...DEFAULTS[sex].shape, ...shape },
    ...more,
  });
const woman = member("female");
const man = member("male");

const BLACK = { color: 0x33252b, sheen: 0x7c6266 };
const BLUE_BLACK = { color: 0x2a2632, sheen: 0x666a88 };
const ESPRESSO = { color: 0x402a24, sheen: 0x8c6048 };

const FULL_FIGURE = {
  "torso/torso-scale-depth-decr": 0,
  "measure/measure-upperarm-decrease": 0,
  "torso/torso-scale-horiz-incr": 0.2,
  "measure/measure-waist-increase": 0.6,
  "measure/measure-thighcirc-increase": 0.35,
};

export const CAST = {
  nia: woman(1.7, AFRICAN, 0xa06644, {
    accent: 0xe0a030,
    hair: { style: "afro", ...BLACK },
    face: FACES.nia,
  }),
  mei: woman(1.62, ASIAN, 0xf4cca8, {
    weight: -0.1,
    accent: 0xc8483c,
    hair: { style: "bob", ...BLUE_BLACK },
    face: FACES.mei,
  }),
  sofia: woman(1.66, MIXED, 0xe0a87c, {
    weight: 0.2,
    accent: 0x2c6c70,
    hair: { style: "waves", tied: "bun", color: 0x5e3624, sheen: 0xb0744a },
    face: FACES.sofia,
  }),
  freya: woman(1.73, CAUCASIAN, 0xf8d4bc, {
    accent: 0x3c5c8c,
    hair: { style: "ponytail", tied: "bun", color: 0xd29c50, sheen: 0xfae2a4, shadow: 0x9c6430 },
    face: FACES.freya,
    shape: { "nose/nose-scale-depth-decr": 0.45 },
  }),
  priya: woman(1.64, MIXED, 0xc68a5a, {
    accent: 0xc85870,
    hair: { style: "braid", tied: "bun", ...BLACK },
    face: FACES.priya,
    shape: { "nose/nose-scale-depth-incr": 0.25 },
  }),
  zoe: woman(1.68, { african: 0.6, caucasian: 0.4 }, 0xb87c54, {
    weight: 0.75,
    accent: 0x3c8068,
    hair: { style: "topPuff", color: 0x502c22, sheen: 0xa4643e },
    face: FACES.zoe,
    shape: { "head/head-round": 0.3, ...FULL_FIGURE, "measure/measure-hips-increase": 0.45 },
  }),
  ruth: woman(1.65, CAUCASIAN, 0xf2c8ac, {
    age: 0.5,
    weight: 0.25,
    accent: 0x34507c,
    hair: { style: "sweptBob", color: 0xc8c4c8, sheen: 0xfcfaf6, shadow: 0x8c8490 },
    face: FACES.ruth,
  }),
  theo: man(1.83, AFRICAN, 0x986040, {
    muscle: 0.4,
    accent: 0xd07838,
    hair: { style: "fade", hairline: "linedUp", isFaded: true, ...BLACK },
    face: FACES.theo,
  }),
  kenji: man(1.75, ASIAN, 0xecc298, {
    accent: 0x4c7060,
    hair: { style: "curtains", ...BLUE_BLACK },
    face: FACES.kenji,
  }),
  mateo: man(1.78, MIXED, 0xd49a6e, {
    muscle: 0.2,
    accent: 0xb04838,
    hair: { style: "quiff", ...ESPRESSO },
    face: FACES.mateo,
  }),
  finn: man(1.82, CAUCASIAN, 0xf6ccb0, {
    weight: -0.1,
    accent: 0x30486c,
    hair: { style: "sidePart", color: 0xb05c2e, sheen: 0xec9c58, shadow: 0x74341e },
    face: FACES.finn,
  }),
  arjun: man(1.77, MIXED, 0xba7e52, {
    accent: 0xd8a038,
    hair: { style: "looseCurls", ...BLACK },
    face: FACES.arjun,
    shape: { "nose/nose-scale-depth-incr": 0.3 },
  }),
  omar: man(1.8, MIXED, 0xce966a, {
    weight: 0.7,
    accent: 0x5c7048,
    hair: { style: "slickBack", color: 0x362624, sheen: 0x78584c },
    face: FACES.omar,
    shape: FULL_FIGURE,
  }),
  walt: man(1.78, { african: 0.8, caucasian: 0.2 }, 0x9e6848, {
    age: 0.55,
    weight: 0.2,
    accent: 0x883840,
    hair: { style: "closeCrop", hairline: "receding", color: 0xa49e9c, sheen: 0xe8e4dc },
    face: FACES.walt,
  }),
};
