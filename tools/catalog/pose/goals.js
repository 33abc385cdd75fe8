// The kinds of goal that the solver understands. Residuals are in centimetres times a weight.
// A goal with a `miss` is a promise: the checks fail the plan when it ends further than `tolerance` cm from met.
import { Vector3 } from "three";

const FIRM = 2.5;
const offset = new Vector3();
const beyond = (value, half) => (value > half ? value - half : value < -half ? value + half : 0);

/** Keeps a ball (or a point, at radius 0) on a surface: anywhere on a patch, or near a landmark. */
export function restingGoal(actor, centre, radius, surface, miss, slide = 0.9) {
  return {
    ...{ actors: [actor, ...surface.actors], size: 4, miss, weight: FIRM, tolerance: 2.6 },
    measure(out) {
      surface.refresh();
      const height = offset.subVectors(centre(), surface.point).dot(surface.normal);
      out[0] = (height - radius) * 100 * FIRM;
      if (surface.half) {
        out[1] = beyond(offset.dot(surface.across), surface.half[0]) * 100 * FIRM;
        out[2] = beyond(offset.dot(surface.along), surface.half[1]) * 100 * FIRM;
        out[3] = 0;
      } else
        offset
          .addScaledVector(surface.normal, -height)
          .multiplyScalar(100 * slide)
          .toArray(out, 1);
    },
  };
}

/** Pulls the vector that `difference` returns to zero. */
export function vectorGoal(actors, weight, difference, more) {
  return {
    actors,
    size: 3,
    ...more,
    measure: (out) => difference(offset).multiplyScalar(weight).toArray(out),
  };
}

/** Brings two points together. */
export const meetingGoal = (actors, weight, one, other, miss, tolerance = 4) =>
  vectorGoal(actors, weight * 100, (result) => result.subVectors(one(), other()), {
    miss,
    weight,
    tolerance,
  });

/** Turns one unit vector toward another. */
export const facingGoal = (actors, weight, one, other) =>
  vectorGoal(actors, weight, (result) => result.subVectors(one(), other()));

/** Pulls one measure, in metres, to zero. */
export function scalarGoal(actors, weight, metres, miss) {
  return {
    actors,
    size: 1,
    miss,
    weight,
    tolerance: 2.6,
    measure: (out) => void (out[0] = metres() * 100 * weight),
  };
}

/** Returns a function for a rest-pose direction as a bone now turns it. */
export function turning({ skeleton }, bone, direction) {
  const result = new Vector3();
  return () => result.copy(direction).applyQuaternion(skeleton.spin[bone]);
}

/** Returns a function for a rest-pose point as a bone now carries it. */
export function riding({ skeleton }, bone, point) {
  const result = new Vector3();
  return () => skeleton.carry(bone, point, result);
}

export function opposite(surface) {
  const result = new Vector3();
  return () => (surface.refresh(), result.copy(surface.normal).negate());
}
