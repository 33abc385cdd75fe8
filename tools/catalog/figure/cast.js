// `age`, `muscle` and `weight` run from -1 (or 0 for age) to 1. `shape` adds MakeHuman targets.
const CAUCASIAN = { caucasian: 1 };
const AFRICAN = { african: 1 };
const ASIAN = { asian: 1 };
const MIXED = { caucasian: 0.55, african: 0.2, asian: 0.25 };

const woman = (height, origin, skin, more) => ({ sex: "female", height, origin, skin, ...more });
const man = (height, origin, skin, more) => ({ sex: "male", height, origin, skin, ...more });

export const CAST = {
  nia: woman(1.7, AFRICAN, 0x9c6242),
  mei: woman(1.62, ASIAN, 0xf2c9a4, { weight: -0.1 }),
  sofia: woman(1.66, MIXED, 0xdca276, { weight: 0.2 }),
  freya: woman(1.73, CAUCASIAN, 0xf7d0b6),
  priya: woman(1.64, MIXED, 0xc08454),
  zoe: woman(1.68, { african: 0.6, caucasian: 0.4 }, 0xb47850, { weight: 0.75 }),
  ruth: woman(1.65, CAUCASIAN, 0xf0c4a8, { age: 0.5, weight: 0.25 }),
  theo: man(1.83, AFRICAN, 0x8c563a, { muscle: 0.4 }),
  kenji: man(1.75, ASIAN, 0xeabf96),
  mateo: man(1.78, MIXED, 0xd0966a, { muscle: 0.2 }),
  finn: man(1.82, CAUCASIAN, 0xf4c8aa, { weight: -0.1 }),
  arjun: man(1.77, MIXED, 0xb67a4e),
  omar: man(1.8, MIXED, 0xcc9468, { weight: 0.7 }),
  walt: man(1.78, { african: 0.8, caucasian: 0.2 }, 0x9a6446, { age: 0.55, weight: 0.2 }),
};
