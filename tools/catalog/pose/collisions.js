// Keeps bodies out of themselves, each other, the ground, furniture and props.
import { Vector3 } from "three";
import { gap, radiusAt } from "./hull.js";

const WEIGHT = 2.6;
const WATCHED_GAP = 0.012;
const TRUNK = ["seat", "hips", "belly", "ribs", "chest", "yoke"];
const HEAD = ["neck", "head", "jaw", "nose"];
const HAND = ["hand", "handEdge"];
const LEG = ["thigh", "shin", "foot"];

// Parts of one body that can meet, and how far flesh and cloth give between them, in metres.
const OWN_PAIRS = [
  [HAND, ["head"], 0.02],
  [HAND, [...TRUNK, ...HEAD, ...LEG], 0.002],
  [["forearm"], [...TRUNK, ...HEAD, ...LEG], 0.012],
  [["arm"], [...TRUNK, ...HEAD, ...LEG], 0.026],
  [["thigh"], ["ribs", "chest", "head", "jaw"], 0.04],
];
const OPPOSITE_PAIRS = [
  [[...HAND, "forearm"], [...HAND, "forearm", "arm", "shoulder"], 0.006],
  [["thigh"], ["thigh"], 0.04],
  [["shin", "foot"], LEG, 0.012],
];

// A calf flattens on the knee that it hangs over.
const STACKED_PAIRS = [[["shin"], ["thigh", "shin"], 0.03], ...OPPOSITE_PAIRS];

function ownGive({ stance }, one, other) {
  const opposite = stance.stacksKnees ? STACKED_PAIRS : OPPOSITE_PAIRS;
  const isOpposite = one.side && other.side && one.side !== other.side;
  const matches = ([first, second]) =>
    (first.includes(one.kind) && second.includes(other.kind)) ||
    (first.includes(other.kind) && second.includes(one.kind));
  return [...OWN_PAIRS, ...(isOpposite ? opposite : [])].find(matches)?.[2];
}

const softness = ({ kind }) =>
  ({ head: 0.008, thigh: 0.028, hips: 0.022, belly: 0.018, ribs: 0.012, chest: 0.008 })[kind] ?? 0.003;

function obstacle(actors, capsules, clearance, miss) {
  return {
    ...{ actors, capsules, clearance, miss, size: 1, weight: WEIGHT, tolerance: 2 },
    measure: (out) => void (out[0] = Math.min(0, clearance()) * 100 * WEIGHT),
  };
}

function betweenBodies(actors) {
  const all = actors.flatMap((actor) => actor.capsules.map((capsule) => ({ actor, capsule })));
  return all.flatMap(({ actor, capsule: one }, index) =>
    all.slice(0, index).flatMap(({ actor: owner, capsule: other }) => {
      const give = actor === owner ? ownGive(actor, one, other) : (softness(one) + softness(other)) * 0.7;
      const partner = HAND.includes(one.kind) && actor.arms[one.side].partner;
      const isClasp = partner?.actor === owner && partner.side === other.side && HAND.includes(other.kind);
      const isTucked = (who, { kind, side }) =>
        HAND.includes(kind) && ["tucked", "buried"].includes(who.arms[side].with);
      if (
        give === undefined ||
        isClasp ||
        (actor === owner && (isTucked(actor, one) || isTucked(owner, other)))
      )
        return [];
      const miss = `${actor.name}'s ${one.name} passes through ${owner.name}'s ${other.name}`;
      const farApart = (one.reach + other.reach + WATCHED_GAP) ** 2;
      const clearance = () =>
        one.middle.distanceToSquared(other.middle) > farApart ? 1 : gap(one, other) + give;
      return obstacle([actor, owner], [one, other], clearance, miss);
    }),
  );
}

const point = new Vector3();

function againstSolid(actor, capsule, solid) {
  const samples = Math.min(7, Math.ceil(capsule.restFrom.distanceTo(capsule.restTo) / capsule.toRadius));
  const give = softness(capsule);
  const clearance = () => {
    if (solid.distance(capsule.middle) > capsule.reach + WATCHED_GAP) return 1;
    let least = Infinity;
    for (let i = 0; i <= samples; i++)
      least = Math.min(
        least,
        solid.distance(point.lerpVectors(capsule.from, capsule.to, i / samples)) -
          radiusAt(capsule, i / samples),
      );
    return least + give;
  };
  const miss = `${actor.name}'s ${capsule.name} passes through the ${solid.name}`;
  const holding = solid.holder ? [solid.holder.hull[`hand${solid.side}`]] : [];
  return obstacle(solid.holder ? [actor, solid.holder] : [actor], [capsule, ...holding], clearance, miss);
}

/** Every pair that could collide, each a goal with a `clearance()` in metres. */
export function obstacles({ actors, things, props }) {
  const ground = { name: "ground", distance: ({ y }) => y };
  const solids = [ground, ...Object.values(things), ...Object.values(props)];
  const isGripping = (actor, { kind, side }, solid) =>
    [...HAND, "forearm"].includes(kind) &&
    ((solid.holder === actor && solid.side === side) || actor.arms[side].on === solid.name);
  const againstSolids = actors.flatMap((actor) =>
    actor.capsules.flatMap((capsule) =>
      solids
        .filter((solid) => !isGripping(actor, capsule, solid))
        .map((solid) => againstSolid(actor, capsule, solid)),
    ),
  );
  return [...betweenBodies(actors), ...againstSolids];
}

export const nearby = (pairs) => pairs.filter(({ clearance }) => clearance() < WATCHED_GAP);
