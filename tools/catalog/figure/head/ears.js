import { mix, smoothstep } from "../../draw/color.js";
import { ball, group, ring } from "../../mesh/shapes.js";
import { stroke } from "./brush.js";
import { tonesOf } from "./tones.js";

const GOLD = 0xf0c050;
/** The middle of the left ear. */
export const EAR = { x: 72, y: -17, z: -77 };

function earPaint(person) {
  const { shade, line } = tonesOf(person);
  return (x, y, z, pixelSize) => {
    if (z < 0) return person.skin;
    const radius = Math.sqrt(x * x + (y - 0.08) ** 2);
    const px = pixelSize * 70;
    const warm = mix(person.skin, shade, smoothstep(0.7, 0.15, radius) * 0.8);
    const rim = stroke(warm, line, radius - 0.64, Math.min(0.07, 0.05 + y * 0.08 + x * 0.04), px, 0.7);
    return stroke(rim, line, Math.sqrt((x + 0.25) ** 2 + (y + 0.1) ** 2) - 0.3, (x + 0.2) * 0.25, px, 0.6);
  };
}

/** Plain shells in place of the modelled ears, whose folds would ink as scribble. */
export function ears({ person }) {
  const shell = ball(1, earPaint(person), { sides: 20, isSkin: true });
  const soft = new Float32Array(shell.positions.length / 3).fill(0.8);
  return [1, -1].flatMap((sign) => [
    ...group(
      { ...shell, soft },
      { scale: [sign * 15, 24, 5.5], turn: [12, sign * 58, sign * -10], at: [sign * EAR.x, EAR.y, EAR.z] },
    ),
    ...(person.face.hoops
      ? [
          ring(person.face.hoops, 1.3, GOLD, {
            turn: sign * 55,
            at: [sign * 71, -36 - person.face.hoops, -73],
          }),
        ]
      : []),
  ]);
}
