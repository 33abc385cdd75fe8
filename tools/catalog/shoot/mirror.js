// A mirror selfie is drawn from the phone's reflection, behind the glass, and then flipped.
import { Matrix4, Vector3 } from "three";
import { transform } from "../mesh/mesh.js";
import { slab } from "../mesh/shapes.js";

const WALL = 0xf1e6d8;

function arch(halfWidth, halfHeight, radius) {
  const corner = (x, y, from, size) =>
    Array.from({ length: 25 }, (_, i) => {
      const angle = ((from + i / 24) * Math.PI) / 2;
      return [
        x * (halfWidth - size) + Math.cos(angle) * size,
        y * (halfHeight - size) + Math.sin(angle) * size,
      ];
    });
  return [
    ...corner(1, 1, 0, radius),
    ...corner(-1, 1, 1, radius),
    ...corner(-1, -1, 2, radius / 6),
    ...corner(1, -1, 3, radius / 6),
  ];
}

/** The mirror's frame and the wall around it, halfway between the lens and the phone. */
export function mirrorMeshes(camera, phone, { wood }) {
  const depth = phone.clone().sub(camera.eye).dot(camera.forward) / 2;
  const half = depth / camera.focal / 2;
  const glass = arch(half * 0.68, half * 0.95, half * 0.3);
  const rim = arch(half * 0.708, half * 0.978, half * 0.328);
  const placed = new Matrix4()
    .makeBasis(camera.right, camera.up, camera.forward.clone().negate())
    .setPosition(new Vector3().copy(camera.eye).addScaledVector(camera.forward, depth));
  return [
    slab(rim, half * 0.002, wood, { holes: [glass] }),
    slab(arch(half * 2, half * 2, 0.01), half * 0.001, WALL, { holes: [rim] }),
  ].map((mesh) => ({
    ...transform(mesh, placed),
    ink: "thing",
    casts: false,
  }));
}
