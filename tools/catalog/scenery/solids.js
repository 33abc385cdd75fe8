// Signed distances to the boxes and bars that furniture and props collide with.
import { Line3, Vector3 } from "three";
import { placement } from "../mesh/shapes.js";

const local = new Vector3();

/** Returns distance(point), for a point in the coordinates of the thing that owns the solid. */
export function distanceTo(solid) {
  if (solid.box) {
    const inverse = placement(solid).invert();
    const [width, height, depth] = solid.box;
    return (point) => {
      local.copy(point).applyMatrix4(inverse);
      const x = Math.abs(local.x) - width / 2;
      const y = Math.abs(local.y) - height / 2;
      const z = Math.abs(local.z) - depth / 2;
      return (
        local.set(Math.max(x, 0), Math.max(y, 0), Math.max(z, 0)).length() + Math.min(0, Math.max(x, y, z))
      );
    };
  }
  const line = new Line3(new Vector3(...solid.from), new Vector3(...solid.to).addScalar(1e-6));
  return (point) => line.closestPointToPoint(point, true, local).distanceTo(point) - solid.radius;
}

/** A piece of furniture or a prop at a position and rotation that can be moved, with distances in world space. */
export function solidBody(name, model, position, rotation) {
  const distances = (model.solids ?? []).map(distanceTo);
  const inverse = rotation.clone();
  const own = new Vector3();
  return {
    ...{ name, model, position, rotation },
    toWorld: (point, target = new Vector3()) => target.copy(point).applyQuaternion(rotation).add(position),
    distance(point) {
      own.subVectors(point, position).applyQuaternion(inverse.copy(rotation).conjugate());
      let least = Infinity;
      for (const distance of distances) least = Math.min(least, distance(own));
      return least;
    },
  };
}
