// The bones that we pose, parents first, each with the joint of MakeHuman's rig that it turns about.
const TRUNK = [
  ["pelvis", null, "spine05"],
  ["waist", "pelvis", "spine04"],
  ["belly", "waist", "spine03"],
  ["ribs", "belly", "spine02"],
  ["chest", "ribs", "spine01"],
  ["neck", "chest", "neck01"],
  ["nape", "neck", "neck03"],
  ["head", "nape", "head"],
];

export const SIDES = ["L", "R"];
export const FINGERS = ["thumb", "index", "middle", "ring", "little"];
/** +x is a figure's own left. */
export const SIGN = { L: 1, R: -1 };

const limbs = (side) =>
  [
    ["collar", "chest", "clavicle"],
    ["shoulder", "collar", "shoulder01"],
    ["arm", "shoulder", "upperarm01"],
    ["armTwist", "arm", "upperarm02"],
    ["forearm", "armTwist", "lowerarm01"],
    ["forearmTwist", "forearm", "lowerarm02"],
    ["hand", "forearmTwist", "wrist"],
    ["thigh", "pelvis", "upperleg01"],
    ["shin", "thigh", "lowerleg01"],
    ["foot", "shin", "foot"],
    ["toes", "foot", "toe3-1"],
    ...FINGERS.flatMap((finger, index) =>
      [1, 2, 3].map((n) => [
        `${finger}${n}`,
        n === 1 ? "hand" : `${finger}${n - 1}`,
        `finger${index + 1}-${n}`,
      ]),
    ),
  ].map(([name, parent, joint]) => [
    name + side,
    TRUNK.some(([trunk]) => trunk === parent) ? parent : parent + side,
    `${joint}.${side}`,
  ]);

const ROWS = [...TRUNK, ...SIDES.flatMap(limbs)];

/** A bone's index by name, such as BONE.forearmL. */
export const BONE = Object.fromEntries(ROWS.map(([name], index) => [name, index]));
export const BONES = ROWS.map(([name, parent, joint]) => ({ name, parent: BONE[parent] ?? -1, joint }));

/** The summed weight, at one vertex of a mesh, of the bones whose names match. */
export function influence(pattern) {
  const matching = BONES.flatMap(({ name }, index) => (pattern.test(name) ? [index] : []));
  return ({ weights }, vertex) =>
    matching.reduce((sum, bone) => sum + weights[vertex * BONES.length + bone], 0);
}
