import { mix, smoothstep } from "../../draw/color.js";
import { slab, tube } from "../../mesh/shapes.js";
import { EAR } from "./ears.js";

const LENS_X = 33;

/** A rounded lens outline about its own centre, a little wider at the brow. */
const outline = (width, height, squareness) =>
  Array.from({ length: 14 }, (_, i) => {
    const [x, y] = [Math.cos, Math.sin].map((wave) => wave((i / 14) * Math.PI * 2));
    const reach = (Math.abs(x) ** squareness + Math.abs(y) ** squareness) ** (-1 / squareness);
    return [x * reach * width * (1 + y * 0.07), y * reach * height * (y > 0 ? 0.86 : 1.1) + x * 1.2];
  });

function tint(x, y) {
  const color = mix(0x2c2030, 0x7c5058, smoothstep(8, -24, y));
  const slant = x - y * 0.6;
  return (slant > -9 && slant < -3) || (slant > 0 && slant < 2) ? mix(color, 0xffe8dc, 0.26) : color;
}

function spectacles({ head, person }, { color, thickness, isTinted }) {
  const lens = outline(25, isTinted ? 20 : 18.5, person.sex === "male" ? 2.9 : 2.3);
  const depthAt = (x) => head.bridge + 8 - Math.abs(x) * 0.2;
  const bar = (points, options) =>
    tube(points, thickness, color, { sides: 5, casts: false, seam: "frame", ...options });
  const side = (sign) => {
    const rim = lens.map(([x, y]) => [sign * (LENS_X + x), y - 1, depthAt(LENS_X + x)]);
    const arm = [
      [58, 7, depthAt(58)],
      [63, 7, depthAt(63) - 6],
      [73, 8, -42],
      [EAR.x + 1, 7, EAR.z - 4],
    ];
    const glass = slab(
      lens.map(([x, y]) => [sign * x * 1.02, y]),
      1,
      tint,
      {
        at: [sign * LENS_X, -1, depthAt(LENS_X)],
        turn: sign * 11.3,
        casts: false,
      },
    );
    return [
      bar(rim, { closed: true }),
      bar(arm.map(([x, y, z]) => [sign * x, y, z])),
      ...(isTinted ? [glass] : []),
    ];
  };
  return [
    ...side(1),
    ...side(-1),
    bar([
      [-9, 4, depthAt(9)],
      [0, 6.5, depthAt(0)],
      [9, 4, depthAt(9)],
    ]),
  ];
}

export const glasses = (body) => spectacles(body, { color: 0x7c4430, thickness: 1.3 });
export const sunglasses = (body) => spectacles(body, { color: 0x48282a, thickness: 2.3, isTinted: true });
